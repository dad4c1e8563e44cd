from typing import Annotated

from fastapi import APIRouter, Query

from dulang.core.dependencies import CurrentTime, DatabaseSession
from dulang.core.pagination import Page, PageParameters
from dulang.offerings import service
from dulang.offerings.schemas import OfferingResponse, build_offering_response

public_router = APIRouter(tags=["offerings"])


@public_router.get("/offerings")
async def list_active_offerings(
    parameters: Annotated[PageParameters, Query()], session: DatabaseSession, now: CurrentTime
) -> Page[OfferingResponse]:
    """List the active offerings, in and out of season."""
    page = await service.list_offerings(session, include_inactive=False, parameters=parameters)
    return page.convert_rows(lambda offering: build_offering_response(offering, now))
