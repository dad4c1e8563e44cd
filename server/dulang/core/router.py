import uuid
from http import HTTPStatus

from fastapi import APIRouter
from fastapi.responses import FileResponse, Response
from sqlalchemy import select

from dulang.core.dependencies import Context, DatabaseSession
from dulang.core.media import Visibility
from dulang.core.schemas import ResponseModel

public_router = APIRouter(tags=["core"])


class HealthResponse(ResponseModel):
    are_payments_available: bool


@public_router.get("/health")
async def get_health(session: DatabaseSession, context: Context) -> HealthResponse:
    """Answer 200 while the database is reachable."""
    await session.execute(select(1))
    return HealthResponse(are_payments_available=context.payment_provider is not None)


@public_router.head("/health", include_in_schema=False)
async def check_reachability() -> Response:
    """Answer the app's connectivity probe without using the database."""
    return Response(status_code=HTTPStatus.OK)


@public_router.get("/photos/{photo_id}", response_class=FileResponse)
async def get_public_photo(photo_id: uuid.UUID, context: Context) -> FileResponse:
    return await context.media_storage.build_response(photo_id, Visibility.PUBLIC)
