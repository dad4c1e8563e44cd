"""Session tokens: a signed JWT that names a row of user_sessions."""

import uuid
from datetime import datetime, timedelta

import jwt
from pydantic import SecretStr
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from dulang.accounts.models import User, UserSession
from dulang.core.errors import UnauthorizedError

SESSION_LIFETIME = timedelta(days=30)
TOKEN_ALGORITHM = "HS256"


def create_token(session: AsyncSession, *, user: User, secret_key: SecretStr, now: datetime) -> str:
    user_session = UserSession(id=uuid.uuid4(), user_id=user.id, expires_at=now + SESSION_LIFETIME)
    session.add(user_session)
    return jwt.encode({"jti": str(user_session.id)}, secret_key.get_secret_value(), TOKEN_ALGORITHM)


async def authenticate_token(
    session: AsyncSession, *, token: str, secret_key: SecretStr, now: datetime
) -> UserSession:
    """Return the live session of `token` with its user loaded, or raise UnauthorizedError."""
    try:
        claims = jwt.decode(token, secret_key.get_secret_value(), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise _build_session_error("bearer token is missing or invalid") from error

    user_session = await session.scalar(
        select(UserSession)
        .where(UserSession.id == uuid.UUID(claims["jti"]), UserSession.expires_at > now)
        .options(joinedload(UserSession.user, innerjoin=True))
    )
    if user_session is None:
        raise _build_session_error("session is expired or revoked")
    return user_session


def _build_session_error(detail: str) -> UnauthorizedError:
    return UnauthorizedError(code="sign_in_required", message="Please sign in.", detail=detail)
