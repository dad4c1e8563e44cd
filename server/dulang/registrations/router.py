import uuid
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Query
from fastapi.responses import FileResponse

from dulang.accounts.dependencies import CurrentUser
from dulang.core.dependencies import Context, CurrentTime, DatabaseSession
from dulang.core.media import Visibility
from dulang.core.pagination import Page, PageParameters
from dulang.payments.dependencies import IdempotencyKey, require_payment_provider
from dulang.registrations import creation, proof, queries, transitions
from dulang.registrations.models import Registration
from dulang.registrations.responses import build_registration_response
from dulang.registrations.schemas import RegistrationRequest, RegistrationResponse

signed_in_router = APIRouter(tags=["registrations"])


@signed_in_router.post(
    "/registrations",
    status_code=HTTPStatus.CREATED,
    dependencies=[Depends(require_payment_provider)],
)
async def create_registration(
    body: RegistrationRequest,
    idempotency_key: IdempotencyKey,
    user: CurrentUser,
    session: DatabaseSession,
    now: CurrentTime,
) -> RegistrationResponse:
    """Create an unpaid registration. Sending it records the user's akad wakalah."""
    registration_id = await creation.create_registration(
        session, user=user, request=body, idempotency_key=idempotency_key, now=now
    )
    registration = await queries.get_registration(session, registration_id=registration_id)
    return build_registration_response(registration)


@signed_in_router.get("/registrations")
async def list_registrations(
    parameters: Annotated[PageParameters, Query()], user: CurrentUser, session: DatabaseSession
) -> Page[RegistrationResponse]:
    is_own = Registration.user_id == user.id
    page = await queries.list_registrations(session, is_own, parameters=parameters)
    return page.convert_rows(build_registration_response)


@signed_in_router.get("/registrations/{registration_id}")
async def get_registration(
    registration_id: uuid.UUID, user: CurrentUser, session: DatabaseSession
) -> RegistrationResponse:
    registration = await queries.get_registration(
        session, registration_id=registration_id, owner=user
    )
    return build_registration_response(registration)


@signed_in_router.post("/registrations/{registration_id}/cancel")
async def cancel_registration(
    registration_id: uuid.UUID, user: CurrentUser, session: DatabaseSession, now: CurrentTime
) -> RegistrationResponse:
    registration = await queries.lock_registration(
        session, registration_id=registration_id, owner=user
    )
    await transitions.cancel_registration(session, registration=registration, reason=None, now=now)
    return build_registration_response(registration)


@signed_in_router.get(
    "/registrations/{registration_id}/proof/{photo_id}", response_class=FileResponse
)
async def get_proof_photo(
    registration_id: uuid.UUID,
    photo_id: uuid.UUID,
    user: CurrentUser,
    session: DatabaseSession,
    context: Context,
) -> FileResponse:
    await proof.check_photo_access(
        session, registration_id=registration_id, photo_id=photo_id, user=user
    )
    return await context.media_storage.build_response(photo_id, Visibility.PRIVATE)
