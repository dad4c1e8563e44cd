from dulang.payments.schemas import build_payment_summary, get_payment_reference
from dulang.registrations.models import Registration, RegistrationState
from dulang.registrations.schemas import RegistrationResponse, StaffRegistrationResponse
from dulang.registrations.transitions import is_transition_allowed


def build_registration_response(registration: Registration) -> RegistrationResponse:
    """Build the registrant's view, which holds no proof until the rite is performed."""
    values = _get_response_values(registration)
    if not registration.is_performed:
        values |= {"proof_note": None, "proof_urls": []}
    return RegistrationResponse.model_validate(values)


def build_staff_response(registration: Registration) -> StaffRegistrationResponse:
    values = _get_response_values(registration) | {"registrant": registration.user}
    return StaffRegistrationResponse.model_validate(values)


def _get_response_values(registration: Registration) -> dict[str, object]:
    invoice = registration.invoice
    column_names = Registration.__table__.columns.keys()
    return {name: getattr(registration, name) for name in column_names} | {
        "number": invoice.number,
        "total_cents": invoice.amount_cents,
        "can_cancel": is_transition_allowed(registration, RegistrationState.CANCELLED),
        "proof_urls": [
            f"/registrations/{registration.id}/proof/{photo_id}"
            for photo_id in registration.proof_photo_ids
        ],
        "timeline": registration.events,
        "payment": build_payment_summary(invoice),
        "payment_ref": get_payment_reference(invoice),
    }
