from http import HTTPStatus

from fastapi import APIRouter

from dulang.accounts import codes, deletion, service, sessions
from dulang.accounts.dependencies import CurrentSession, CurrentUser
from dulang.accounts.schemas import (
    CodeRequest,
    CodeVerification,
    DeletionPreview,
    ProfileUpdate,
    SessionResponse,
    UserResponse,
)
from dulang.core.dependencies import ClientAddress, Context, CurrentTime, DatabaseSession

public_router = APIRouter(tags=["accounts"])
signed_in_router = APIRouter(tags=["accounts"])


@public_router.post("/auth/request-code", status_code=HTTPStatus.NO_CONTENT)
async def request_code(
    body: CodeRequest,
    client_address: ClientAddress,
    session: DatabaseSession,
    context: Context,
    now: CurrentTime,
) -> None:
    """Email a sign-in code. The reply is the same whether or not the address has an account."""
    await codes.send_code(
        session,
        email=body.email,
        client_address=client_address,
        mailer=context.mailer,
        secret_key=context.settings.secret_key,
        now=now,
    )


@public_router.post("/auth/verify")
async def verify_code(
    body: CodeVerification, session: DatabaseSession, context: Context, now: CurrentTime
) -> SessionResponse:
    """Exchange a code for a session token. The first verified code creates the account."""
    secret_key = context.settings.secret_key
    await codes.consume_code(
        session, email=body.email, code=body.code, secret_key=secret_key, now=now
    )
    user = await service.get_or_create_user(session, email=body.email, now=now)
    token = sessions.create_token(session, user=user, secret_key=secret_key, now=now)
    return SessionResponse(token=token, user=UserResponse.model_validate(user))


@signed_in_router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(user_session: CurrentSession, session: DatabaseSession) -> None:
    await session.delete(user_session)


@signed_in_router.get("/me")
async def get_profile(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@signed_in_router.patch("/me")
async def update_profile(body: ProfileUpdate, user: CurrentUser) -> UserResponse:
    service.update_profile(user, body)
    return UserResponse.model_validate(user)


@signed_in_router.get("/me/deletion-preview")
async def get_deletion_preview(
    user: CurrentUser, session: DatabaseSession, now: CurrentTime
) -> DeletionPreview:
    """List what is still in progress, and what deleting the account would do to it."""
    notices = await deletion.list_deletion_notices(session, user=user, now=now)
    return DeletionPreview(notices=notices)


@signed_in_router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(
    user: CurrentUser, session: DatabaseSession, context: Context, now: CurrentTime
) -> None:
    await deletion.delete_account(session, user=user, media_storage=context.media_storage, now=now)
