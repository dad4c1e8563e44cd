"""Session tokens: a signed JWT that names a row of user_sessions (`jti`) and its user (`sub`)."""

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
    claims = {"jti": str(user_session.id), "sub": str(user.id)}
    return jwt.encode(claims, secret_key.get_secret_value(), TOKEN_ALGORITHM)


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
    if user_session is not None:
        return user_session
    # Tokens issued by earlier versions have no `sub` claim.
    if "sub" in claims and await session.get(User, uuid.UUID(claims["sub"])) is None:
        raise UnauthorizedError(
            code="account_deleted",
            message="Your account was deleted.",
            detail=f"no user with id={claims['sub']}",
        )
    raise _build_session_error("session is expired or revoked")


def _build_session_error(detail: str) -> UnauthorizedError:
    return UnauthorizedError(code="sign_in_required", message="Please sign in.", detail=detail)
