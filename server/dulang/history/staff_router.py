from typing import Annotated

from fastapi import APIRouter, Query

from dulang.core.dependencies import DatabaseSession
from dulang.core.pagination import Page
from dulang.history import service
from dulang.history.schemas import HistoryEntryResponse, HistoryParameters

router = APIRouter(tags=["history"])


@router.get("/history")
async def list_history_entries(
    parameters: Annotated[HistoryParameters, Query()], session: DatabaseSession
) -> Page[HistoryEntryResponse]:
    """List one record's changes, newest first."""
    page = await service.list_entries(session, parameters=parameters)
    return page.convert_rows(HistoryEntryResponse.model_validate)
