import uuid

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dulang.core.errors import NotFoundError, check_version
from dulang.core.pagination import PageParameters, RowPage, fetch_page
from dulang.offerings.models import ServiceOffering
from dulang.offerings.schemas import OfferingFields, OfferingUpdate


async def list_offerings(
    session: AsyncSession, *, include_inactive: bool, parameters: PageParameters
) -> RowPage[ServiceOffering]:
    statement = select(ServiceOffering)
    if not include_inactive:
        statement = statement.filter_by(active=True)
    return await fetch_page(
        session,
        statement,
        sort_columns=[ServiceOffering.type, ServiceOffering.animal, ServiceOffering.id],
        is_descending=False,
        parameters=parameters,
    )


async def get_offering(
    session: AsyncSession, *, offering_id: uuid.UUID, for_update: bool = False
) -> ServiceOffering:
    offering = await session.get(ServiceOffering, offering_id, with_for_update=for_update)
    if offering is None:
        raise NotFoundError(
            code="offering_not_found",
            message="This service is no longer offered.",
            detail=f"no offering with id={offering_id}",
        )
    return offering


async def create_offering(session: AsyncSession, *, fields: OfferingFields) -> ServiceOffering:
    offering = ServiceOffering(**fields.model_dump())
    session.add(offering)
    await session.flush()
    return offering


async def update_offering(
    session: AsyncSession, *, offering_id: uuid.UUID, update: OfferingUpdate
) -> ServiceOffering:
    offering = await get_offering(session, offering_id=offering_id, for_update=True)
    check_version(stored_version=offering.version, expected_version=update.version)
    for field_name, value in update:
        setattr(offering, field_name, value)
    offering.version += 1
    return offering
