import uuid
from collections.abc import Sequence

from sqlalchemy import ColumnElement, Select, any_, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from dulang.accounts.models import User
from dulang.core.pagination import PageParameters, RowPage, fetch_page
from dulang.payments.invoices import build_not_found_error, lock_invoices
from dulang.payments.models import Invoice
from dulang.registrations.models import JOINED_NAMES, Registration, RegistrationState
from dulang.registrations.schemas import RegistrationFilter

MAX_NUMBER_DIGIT_COUNT = 9
STATES_AWAITING_STAFF = [
    RegistrationState.PAID,
    RegistrationState.SCHEDULED,
    RegistrationState.PERFORMED,
]


def select_registrations(*conditions: ColumnElement[bool]) -> Select[Registration]:
    return (
        select(Registration)
        .where(*conditions)
        .options(
            joinedload(Registration.invoice, innerjoin=True),
            joinedload(Registration.user),
            selectinload(Registration.events),
        )
    )


async def get_registration(
    session: AsyncSession, *, registration_id: uuid.UUID, owner: User | None = None
) -> Registration:
    """Return the registration. With an `owner`, another user's registration is not found."""
    statement = select_registrations(Registration.id == registration_id)
    if owner:
        statement = statement.where(Registration.user_id == owner.id)
    registration = await session.scalar(statement)
    if registration is None:
        raise build_not_found_error(registration_id)
    return registration


async def lock_registrations(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> Sequence[Registration]:
    """Lock the matching registrations' invoices, then read them."""
    matching_ids = select(Registration.id).where(*conditions)
    await lock_invoices(session, Invoice.id.in_(matching_ids))
    statement = select_registrations(*conditions).execution_options(populate_existing=True)
    return (await session.scalars(statement)).all()


async def lock_registration(
    session: AsyncSession, *, registration_id: uuid.UUID, owner: User | None = None
) -> Registration:
    owner_conditions = [Registration.user_id == owner.id] if owner else []
    registrations = await lock_registrations(
        session, Registration.id == registration_id, *owner_conditions
    )
    if not registrations:
        raise build_not_found_error(registration_id)
    return registrations[0]


async def list_registrations(
    session: AsyncSession, *conditions: ColumnElement[bool], parameters: PageParameters
) -> RowPage[Registration]:
    return await fetch_page(
        session,
        select_registrations(*conditions),
        sort_columns=[Registration.created_at, Registration.id],
        is_descending=True,
        parameters=parameters,
    )


def build_filter_conditions(filters: RegistrationFilter) -> list[ColumnElement[bool]]:
    conditions = []
    if filters.service_type:
        conditions.append(Registration.service_type == filters.service_type)
    if filters.state:
        conditions.append(Registration.state == filters.state)
    if filters.q:
        conditions.append(_build_search_condition(filters.q))
    return conditions


def _build_search_condition(query: str) -> ColumnElement[bool]:
    if query.isdecimal() and len(query) <= MAX_NUMBER_DIGIT_COUNT:
        return Registration.id.in_(select(Invoice.id).filter_by(number=int(query)))
    registrant_ids = select(User.id).where(User.display_name.icontains(query, autoescape=True))
    # Unlike IN, ANY(ARRAY(...)) lets PostgreSQL use an index on each side of the OR.
    is_registrant = Registration.user_id == any_(func.array(registrant_ids.scalar_subquery()))
    return JOINED_NAMES.icontains(query, autoescape=True) | is_registrant


async def count_registrations_awaiting_staff(session: AsyncSession) -> int:
    statement = select(func.count()).where(Registration.state.in_(STATES_AWAITING_STAFF))
    return (await session.scalars(statement)).one()
