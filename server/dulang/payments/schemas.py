import uuid
from datetime import datetime
from typing import Self

from pydantic import AliasPath, Field, model_validator

from dulang.core.schemas import RequestModel, ResponseModel
from dulang.payments.models import Invoice, InvoiceKind, PaymentState, RefundReason, RefundState


class IntentRequest(RequestModel):
    order_id: uuid.UUID | None = None
    registration_id: uuid.UUID | None = None

    @model_validator(mode="after")
    def check_target(self) -> Self:
        self.get_target()
        return self

    def get_target(self) -> tuple[InvoiceKind, uuid.UUID]:
        if self.order_id and not self.registration_id:
            return InvoiceKind.ORDER, self.order_id
        if self.registration_id and not self.order_id:
            return InvoiceKind.REGISTRATION, self.registration_id
        raise ValueError("exactly one of orderId and registrationId is required")


class IntentResponse(ResponseModel):
    id: str = Field(validation_alias="intent_id")
    checkout_url: str
    amount_cents: int
    currency: str


class RefundResponse(ResponseModel):
    id: uuid.UUID
    state: RefundState
    reason: RefundReason
    amount_cents: int
    currency: str
    created_at: datetime
    refunded_at: datetime | None


class PaymentSummary(ResponseModel):
    """The payer's view of an order's or a registration's payments."""

    state: PaymentState | None = Field(
        description="`succeeded` once paid, else the latest attempt's state; null before any."
    )
    due_at: datetime = Field(description="The time at which it is cancelled if still unpaid.")
    refunds: list[RefundResponse]


class StaffRefundResponse(RefundResponse):
    failure_count: int
    last_error: str | None
    next_attempt_at: datetime


class StaffPaymentResponse(ResponseModel):
    id: uuid.UUID
    intent_id: str | None
    state: PaymentState
    amount_cents: int
    currency: str
    created_at: datetime
    refund: StaffRefundResponse | None


class PurchaseReference(ResponseModel):
    """The order or registration that a refund belongs to."""

    id: uuid.UUID
    kind: InvoiceKind
    number: int


class FailingRefundResponse(StaffRefundResponse):
    purchase: PurchaseReference = Field(validation_alias=AliasPath("payment", "invoice"))


def build_payment_summary(invoice: Invoice) -> PaymentSummary:
    refunds = [payment.refund for payment in invoice.payments if payment.refund]
    return PaymentSummary(
        state=_get_payment_state(invoice),
        due_at=invoice.due_at,
        refunds=[RefundResponse.model_validate(refund) for refund in refunds],
    )


def get_payment_reference(invoice: Invoice) -> str | None:
    """Return the provider's id of the payment that paid `invoice`: the API's `paymentRef`."""
    return invoice.applied_payment.intent_id if invoice.applied_payment else None


def _get_payment_state(invoice: Invoice) -> PaymentState | None:
    if invoice.applied_payment:
        return PaymentState.SUCCEEDED
    states = [payment.state for payment in invoice.payments if payment.intent_id]
    if not states:
        return None
    # A payment that succeeded without paying the invoice is refunded, so it counts as declined.
    return PaymentState.PENDING if states[-1] is PaymentState.PENDING else PaymentState.DECLINED
