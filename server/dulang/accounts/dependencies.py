"""Authentication and role checks. The role is read from the database on each request."""

import uuid
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from dulang.accounts.models import Role, User, UserSession
from dulang.accounts.sessions import authenticate_token
from dulang.core.dependencies import Context, CurrentTime, DatabaseSession
from dulang.core.errors import ForbiddenError

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_current_session(
    credentials: Credentials, session: DatabaseSession, context: Context, now: CurrentTime
) -> UserSession:
    token = credentials.credentials if credentials else ""
    return await authenticate_token(
        session, token=token, secret_key=context.settings.secret_key, now=now
    )


CurrentSession = Annotated[UserSession, Depends(get_current_session)]


async def get_current_user(user_session: CurrentSession) -> User:
    return user_session.user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def require_partner(user: CurrentUser) -> uuid.UUID:
    """Return the id of the partner's restaurant. A constraint ensures only partners have one."""
    if user.partner_restaurant_id is None:
        raise _build_role_error(user, Role.PARTNER)
    return user.partner_restaurant_id


async def require_staff(user: CurrentUser) -> User:
    if user.role is not Role.STAFF:
        raise _build_role_error(user, Role.STAFF)
    return user


def _build_role_error(user: User, required_role: Role) -> ForbiddenError:
    return ForbiddenError(
        code="wrong_role",
        message="Your account doesn't have access to this.",
        detail=f"route requires role={required_role}, but the user has role={user.role}",
    )


PartnerRestaurantId = Annotated[uuid.UUID, Depends(require_partner)]
StaffUser = Annotated[User, Depends(require_staff)]
