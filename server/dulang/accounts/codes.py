"""Issues and checks emailed sign-in codes.

These functions commit on purpose: an attempt must stay counted when the request fails, and no
database connection may be held during hashing or SMTP delivery.
"""

import asyncio
import logging
import secrets
from datetime import datetime, timedelta

from passlib.hash import pbkdf2_sha256
from pydantic import SecretStr
from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dulang.accounts.models import SignInCode
from dulang.core.errors import InvalidInputError, ServiceUnavailableError
from dulang.core.mailer import Email, MailDeliveryError, Mailer
from dulang.core.rate_limits import RateLimit, enforce_rate_limit, reset_rate_limit

logger = logging.getLogger(__name__)

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5

HOURLY_LIMIT_MESSAGE = "Too many codes were requested. Please try again in an hour."
CLIENT_LIMIT = RateLimit("codes_per_client", 60, timedelta(hours=1), HOURLY_LIMIT_MESSAGE)
ADDRESS_LIMIT = RateLimit("codes_per_address", 10, timedelta(hours=1), HOURLY_LIMIT_MESSAGE)
COOLDOWN_LIMIT = RateLimit(
    "code_cooldown",
    1,
    timedelta(seconds=30),
    "Please wait 30 seconds before asking for a new code.",
)


async def send_code(
    session: AsyncSession,
    *,
    email: str,
    client_address: str,
    mailer: Mailer,
    secret_key: SecretStr,
    now: datetime,
) -> None:
    """Email a new code to `email`, which cancels its previous code."""
    await enforce_rate_limit(session, limit=CLIENT_LIMIT, subject=client_address, now=now)
    await enforce_rate_limit(session, limit=COOLDOWN_LIMIT, subject=email, now=now)
    await enforce_rate_limit(session, limit=ADDRESS_LIMIT, subject=email, now=now)

    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": await asyncio.to_thread(pbkdf2_sha256.hash, _add_pepper(code, secret_key)),
        "attempt_count": 0,
        "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    await session.commit()

    try:
        await mailer.send_email(_build_code_email(email, code))
    except MailDeliveryError as error:
        logger.error("sign-in code not sent: %s", error)
        await reset_rate_limit(session, limit=COOLDOWN_LIMIT, subject=email)
        await session.commit()
        raise ServiceUnavailableError(
            code="email_not_sent",
            message="We couldn't send the email. Check the address and try again.",
            detail=str(error),
        ) from error


async def consume_code(
    session: AsyncSession, *, email: str, code: str, secret_key: SecretStr, now: datetime
) -> None:
    """Use up the code of `email`, or raise InvalidInputError if `code` is not that code."""
    # One statement checks and counts, so concurrent guesses cannot exceed the limit.
    code_hash = await session.scalar(
        update(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.expires_at > now,
            SignInCode.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode.code_hash)
    )
    await session.commit()
    if code_hash is None:
        raise _build_expired_code_error()

    if not await asyncio.to_thread(pbkdf2_sha256.verify, _add_pepper(code, secret_key), code_hash):
        raise InvalidInputError(
            code="wrong_code",
            message="That code isn't right. Check the email and try again.",
            detail="body.code does not match the outstanding code",
        )

    # Of two concurrent correct entries, only one deletes the row.
    deleted_email = await session.scalar(
        delete(SignInCode).filter_by(email=email, code_hash=code_hash).returning(SignInCode.email)
    )
    if deleted_email is None:
        raise _build_expired_code_error()


def _add_pepper(code: str, secret_key: SecretStr) -> str:
    """Prefix the secret key, since a stolen hash of six digits alone is quick to reverse."""
    return secret_key.get_secret_value() + code


def _build_expired_code_error() -> InvalidInputError:
    return InvalidInputError(
        code="expired_code",
        message="That code no longer works. Ask for a new one.",
        detail=f"no unexpired, unused code with fewer than {MAX_ATTEMPT_COUNT} attempts",
    )


def _build_code_email(recipient: str, code: str) -> Email:
    return Email(
        recipient=recipient,
        subject=f"{code} is your Dulang code",
        heading="Your sign-in code",
        code=code,
        paragraphs=[
            f"Enter this code in the Dulang app within {CODE_LIFETIME_MINUTES} minutes. "
            "It works once.",
            "If you didn't ask for it, you can ignore this email. We will never ask you for it.",
        ],
    )
