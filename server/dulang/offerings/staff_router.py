import uuid
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from dulang.core.dependencies import CurrentTime, DatabaseSession
from dulang.core.pagination import Page, PageParameters
from dulang.offerings import service
from dulang.offerings.schemas import (
    OfferingFields,
    OfferingResponse,
    OfferingUpdate,
    build_offering_response,
)

router = APIRouter(tags=["offerings"])


@router.get("/offerings")
async def list_all_offerings(
    parameters: Annotated[PageParameters, Query()], session: DatabaseSession, now: CurrentTime
) -> Page[OfferingResponse]:
    page = await service.list_offerings(session, include_inactive=True, parameters=parameters)
    return page.convert_rows(lambda offering: build_offering_response(offering, now))


@router.post("/offerings", status_code=HTTPStatus.CREATED)
async def create_offering(
    body: OfferingFields, session: DatabaseSession, now: CurrentTime
) -> OfferingResponse:
    return build_offering_response(await service.create_offering(session, fields=body), now)


@router.get("/offerings/{offering_id}")
async def get_offering(
    offering_id: uuid.UUID, session: DatabaseSession, now: CurrentTime
) -> OfferingResponse:
    offering = await service.get_offering(session, offering_id=offering_id)
    return build_offering_response(offering, now)


@router.put("/offerings/{offering_id}")
async def update_offering(
    offering_id: uuid.UUID, body: OfferingUpdate, session: DatabaseSession, now: CurrentTime
) -> OfferingResponse:
    """Replace the offering's fields. Existing registrations keep their own copies."""
    offering = await service.update_offering(session, offering_id=offering_id, update=body)
    return build_offering_response(offering, now)
