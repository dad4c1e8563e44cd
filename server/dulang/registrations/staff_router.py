import uuid
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, File, Query, Response, UploadFile

from dulang.core.dependencies import Context, CurrentTime, DatabaseSession
from dulang.core.pagination import Page
from dulang.core.photos import read_uploaded_photo
from dulang.registrations import export, fulfilment, proof, queries, transitions
from dulang.registrations.responses import build_staff_response
from dulang.registrations.schemas import (
    AdvanceRequest,
    ProofNoteUpdate,
    RegistrationFilter,
    RegistrationSearchParameters,
    ScheduleUpdate,
    StaffCancellation,
    StaffRegistrationResponse,
)

MAX_UPLOAD_PHOTO_COUNT = 5

router = APIRouter(prefix="/registrations", tags=["registrations"])


class CsvResponse(Response):
    media_type = "text/csv"


@router.get("")
async def search_registrations(
    parameters: Annotated[RegistrationSearchParameters, Query()], session: DatabaseSession
) -> Page[StaffRegistrationResponse]:
    conditions = queries.build_filter_conditions(parameters)
    page = await queries.list_registrations(session, *conditions, parameters=parameters)
    return page.convert_rows(build_staff_response)


@router.get("/export", response_class=CsvResponse)
async def export_farm_list(
    filters: Annotated[RegistrationFilter, Query()], session: DatabaseSession
) -> CsvResponse:
    return CsvResponse(await export.export_farm_list(session, filters=filters))


@router.post("/advance", status_code=HTTPStatus.NO_CONTENT)
async def advance_registrations(
    body: AdvanceRequest, session: DatabaseSession, context: Context, now: CurrentTime
) -> None:
    """Move one or many registrations to their next state. If one cannot move, none does."""
    await fulfilment.advance_registrations(
        session, request=body, media_storage=context.media_storage, now=now
    )


@router.get("/{registration_id}")
async def get_registration_as_staff(
    registration_id: uuid.UUID, session: DatabaseSession
) -> StaffRegistrationResponse:
    registration = await queries.get_registration(session, registration_id=registration_id)
    return build_staff_response(registration)


@router.put("/{registration_id}/schedule")
async def reschedule_registration(
    registration_id: uuid.UUID, body: ScheduleUpdate, session: DatabaseSession, now: CurrentTime
) -> StaffRegistrationResponse:
    registration = await fulfilment.reschedule_registration(
        session, registration_id=registration_id, scheduled_date=body.scheduled_date, now=now
    )
    return build_staff_response(registration)


@router.post("/{registration_id}/cancel")
async def cancel_registration_as_staff(
    registration_id: uuid.UUID, body: StaffCancellation, session: DatabaseSession, now: CurrentTime
) -> StaffRegistrationResponse:
    registration = await queries.lock_registration(session, registration_id=registration_id)
    await transitions.cancel_registration(
        session, registration=registration, reason=body.reason, now=now
    )
    return build_staff_response(registration)


@router.put("/{registration_id}/proof-note")
async def set_proof_note(
    registration_id: uuid.UUID, body: ProofNoteUpdate, session: DatabaseSession
) -> StaffRegistrationResponse:
    registration = await proof.set_note(
        session, registration_id=registration_id, note=body.proof_note
    )
    return build_staff_response(registration)


@router.post("/{registration_id}/proof")
async def add_proof_photos(
    registration_id: uuid.UUID,
    photos: Annotated[list[UploadFile], File(min_length=1, max_length=MAX_UPLOAD_PHOTO_COUNT)],
    session: DatabaseSession,
    context: Context,
) -> StaffRegistrationResponse:
    registration = await proof.add_photos(
        session,
        registration_id=registration_id,
        photos=[await read_uploaded_photo(photo) for photo in photos],
        media_storage=context.media_storage,
    )
    return build_staff_response(registration)


@router.delete("/{registration_id}/proof/{photo_id}")
async def remove_proof_photo(
    registration_id: uuid.UUID, photo_id: uuid.UUID, session: DatabaseSession, context: Context
) -> StaffRegistrationResponse:
    registration = await proof.remove_photo(
        session,
        registration_id=registration_id,
        photo_id=photo_id,
        media_storage=context.media_storage,
    )
    return build_staff_response(registration)
