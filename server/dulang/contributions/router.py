import uuid
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Form, Query, UploadFile
from fastapi.responses import FileResponse

from dulang.accounts.dependencies import CurrentUser
from dulang.contributions import service
from dulang.contributions.models import PhotoLabel
from dulang.contributions.schemas import ContributionCreation, ContributionResponse
from dulang.core.dependencies import Context, CurrentTime, DatabaseSession
from dulang.core.media import Visibility
from dulang.core.pagination import Page, PageParameters
from dulang.core.photos import read_uploaded_photo
from dulang.core.rate_limits import enforce_rate_limit

signed_in_router = APIRouter(prefix="/contributions", tags=["contributions"])


async def limit_upload_rate(user: CurrentUser, session: DatabaseSession, now: CurrentTime) -> None:
    """Count the request. This commits, so no connection is held while photos are decoded."""
    await enforce_rate_limit(
        session, limit=service.UPLOAD_RATE_LIMIT, subject=str(user.id), now=now
    )


@signed_in_router.post(
    "", status_code=HTTPStatus.CREATED, dependencies=[Depends(limit_upload_rate)]
)
async def create_contribution(
    body: ContributionCreation, user: CurrentUser, session: DatabaseSession, now: CurrentTime
) -> ContributionResponse:
    """Create a draft, which stays hidden until its photos arrive. Safe to repeat."""
    contribution = await service.create_draft(session, creation=body, user=user, now=now)
    return ContributionResponse.from_contribution(contribution, now)


@signed_in_router.post("/{contribution_id}/photos", dependencies=[Depends(limit_upload_rate)])
async def upload_contribution_photos(
    contribution_id: uuid.UUID,
    photos: list[UploadFile],
    labels: Annotated[list[PhotoLabel], Form()],
    user: CurrentUser,
    session: DatabaseSession,
    context: Context,
    now: CurrentTime,
) -> ContributionResponse:
    """Upload the whole set, with one `labels` part for each `photos` part. Safe to repeat."""
    service.check_photo_set(photo_count=len(photos), labels=labels)
    contents = [await read_uploaded_photo(photo) for photo in photos]
    contribution = await service.attach_photos(
        session,
        contribution_id=contribution_id,
        labelled_photos=list(zip(labels, contents, strict=True)),
        user=user,
        media_storage=context.media_storage,
        now=now,
    )
    return ContributionResponse.from_contribution(contribution, now)


@signed_in_router.get("")
async def list_contributions(
    parameters: Annotated[PageParameters, Query()],
    user: CurrentUser,
    session: DatabaseSession,
    now: CurrentTime,
) -> Page[ContributionResponse]:
    """List the user's contributions, newest first."""
    page = await service.list_own_contributions(session, user=user, parameters=parameters)
    return page.convert_rows(lambda row: ContributionResponse.from_contribution(row, now))


@signed_in_router.delete("/{contribution_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_contribution(
    contribution_id: uuid.UUID,
    user: CurrentUser,
    session: DatabaseSession,
    context: Context,
    now: CurrentTime,
) -> None:
    await service.delete_pending_contribution(
        session,
        contribution_id=contribution_id,
        user=user,
        media_storage=context.media_storage,
        now=now,
    )


@signed_in_router.get("/{contribution_id}/photos/{photo_id}", response_class=FileResponse)
async def get_contribution_photo(
    contribution_id: uuid.UUID,
    photo_id: uuid.UUID,
    user: CurrentUser,
    session: DatabaseSession,
    context: Context,
) -> FileResponse:
    await service.check_photo_access(
        session, contribution_id=contribution_id, photo_id=photo_id, user=user
    )
    return await context.media_storage.build_response(photo_id, Visibility.PRIVATE)
