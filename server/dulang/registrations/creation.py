import uuid
from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dulang.accounts.models import User
from dulang.core.errors import ConflictError, InvalidInputError
from dulang.offerings.models import ServiceOffering, ServiceType
from dulang.offerings.season import SeasonState, get_season_state
from dulang.offerings.service import get_offering
from dulang.payments.invoices import PurchaseRequest, create_invoice, find_replayed_invoice_id
from dulang.payments.models import InvoiceKind
from dulang.payments.money import format_money
from dulang.registrations.models import Registration, RegistrationEvent, RegistrationState
from dulang.registrations.schemas import RegistrationRequest

PAYMENT_TIMEOUT = timedelta(minutes=30)


async def create_registration(
    session: AsyncSession,
    *,
    user: User,
    request: RegistrationRequest,
    idempotency_key: str,
    now: datetime,
) -> uuid.UUID:
    """Return the new registration's id, or the existing one's if `request` is a repeat."""
    purchase = PurchaseRequest(InvoiceKind.REGISTRATION, user.id, idempotency_key, request)
    if replayed_id := await find_replayed_invoice_id(session, request=purchase):
        return replayed_id

    offering = await get_offering(session, offering_id=request.offering_id)
    total_cents = offering.price_cents * request.shares
    _check_open(offering, now)
    _check_consent(offering, request)
    _check_total(total_cents, request)

    invoice = await create_invoice(
        session, request=purchase, amount_cents=total_cents, due_at=now + PAYMENT_TIMEOUT
    )
    state = RegistrationState.PENDING_PAYMENT
    session.add(
        Registration(
            id=invoice.id,
            user_id=user.id,
            offering_id=offering.id,
            service_type=offering.type,
            animal=offering.animal,
            unit_price_cents=offering.price_cents,
            shares=request.shares,
            on_behalf_of=request.on_behalf_of,
            intention_note=request.intention_note or None,
            consent_bandung=request.consent_bandung,
            wakalah_agreed_at=now,
            state=state,
            events=[RegistrationEvent(state=state, occurred_at=now)],
            created_at=now,
        )
    )
    return invoice.id


def _check_open(offering: ServiceOffering, now: datetime) -> None:
    season_state = get_season_state(offering, now)
    if not offering.active or season_state is not SeasonState.OPEN:
        raise ConflictError(
            code="registration_closed",
            message="Registration closed",
            detail=f"offering id={offering.id} has active={offering.active}, "
            f"seasonState={season_state}",
        )


def _check_consent(offering: ServiceOffering, request: RegistrationRequest) -> None:
    if offering.type is not ServiceType.NAZAR and not request.consent_bandung:
        raise InvalidInputError(
            code="consent_required",
            message="Please agree to the distribution in Bandung",
            detail=f"type={offering.type} requires body.consentBandung=true",
        )


def _check_total(total_cents: int, request: RegistrationRequest) -> None:
    if request.expected_total_cents not in (None, total_cents):
        raise ConflictError(
            code="price_changed",
            message=f"The price has changed. The total is now {format_money(total_cents)}.",
            detail=f"body.expectedTotalCents={request.expected_total_cents} differs from "
            f"totalCents={total_cents}",
        )
