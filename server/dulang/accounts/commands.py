import uuid
from typing import Annotated

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from dulang.accounts.models import Role
from dulang.core.clock import SystemClock
from dulang.core.commands import exit_with_error, run_in_transaction
from dulang.core.errors import FieldValueError

commands = typer.Typer()


@commands.command()
def grant_role(
    email: str,
    role: Role,
    restaurant_id: Annotated[
        uuid.UUID | None, typer.Option(help="The partner's restaurant.")
    ] = None,
) -> None:
    """Give ROLE to the account of EMAIL, creating the account if it does not exist."""
    from dulang.accounts.roles import assign_role
    from dulang.accounts.schemas import RoleAssignment, normalize_email
    from dulang.accounts.service import get_or_create_user
    from dulang.history.models import ChangeSource
    from dulang.history.service import ChangeOrigin

    try:
        normalized_email = normalize_email(email)
    except FieldValueError as error:
        exit_with_error(f"EMAIL={email!r} is invalid: {error}")

    async def assign_role_to_email(session: AsyncSession) -> None:
        now = SystemClock().get_time()
        user = await get_or_create_user(session, email=normalized_email, now=now)
        await assign_role(
            session,
            user_id=user.id,
            assignment=RoleAssignment(role=role, partner_restaurant_id=restaurant_id),
            origin=ChangeOrigin(ChangeSource.COMMAND),
            now=now,
        )

    run_in_transaction(assign_role_to_email)
    typer.echo(f"{normalized_email} now has the role {role}.")
