import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dulang.core.database import Base


class InvoiceKind(StrEnum):
    ORDER = "order"
    REGISTRATION = "registration"


class InvoiceState(StrEnum):
    OPEN = "open"
    PAID = "paid"
    CLOSED = "closed"


class PaymentState(StrEnum):
    PENDING = "pending"
    DECLINED = "declined"
    SUCCEEDED = "succeeded"


class RefundState(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"


class RefundReason(StrEnum):
    CANCELLED = "cancelled"
    DUPLICATE_PAYMENT = "duplicate_payment"
    LATE_PAYMENT = "late_payment"
    WRONG_AMOUNT = "wrong_amount"


class Invoice(Base):
    """What is due for an order or a registration, whose primary key is this row's id.

    Its row lock guards the order or registration, the payments and the refunds.
    """

    __tablename__ = "invoices"
    __table_args__ = (
        CheckConstraint("amount_cents > 0", name="positive_amount"),
        Index(None, "due_at", postgresql_where=text("state = 'open'")),
    )

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    # The short order or registration number that people quote.
    number: Mapped[int] = mapped_column(Identity(start=1001), unique=True)
    kind: Mapped[InvoiceKind]
    user_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    amount_cents: Mapped[int]
    state: Mapped[InvoiceState] = mapped_column(default=InvoiceState.OPEN)
    due_at: Mapped[datetime]

    # Every use of an invoice reads its payments.
    payments: Mapped[list["Payment"]] = relationship(
        back_populates="invoice", order_by="Payment.attempt_number", lazy="selectin"
    )

    @property
    def title(self) -> str:
        return f"{self.kind.capitalize()} {self.number}"

    @property
    def applied_payment(self) -> "Payment | None":
        return next((payment for payment in self.payments if payment.is_applied), None)

    def is_payable(self, now: datetime) -> bool:
        return self.state is InvoiceState.OPEN and now < self.due_at


class IdempotencyRecord(Base):
    """The invoice that a request with an Idempotency-Key header created."""

    __tablename__ = "idempotency_records"

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[str] = mapped_column(primary_key=True)
    request_hash: Mapped[str]
    invoice_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("invoices.id"))


class Payment(Base):
    """One attempt to pay an invoice. Once it succeeds, its amount is the amount received."""

    __tablename__ = "payments"
    __table_args__ = (
        UniqueConstraint("invoice_id", "attempt_number"),
        Index(None, "invoice_id", unique=True, postgresql_where=text("is_applied")),
    )

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    invoice_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("invoices.id"))
    attempt_number: Mapped[int]
    # NULL until the provider has created the intent.
    intent_id: Mapped[str | None]
    checkout_url: Mapped[str | None]
    state: Mapped[PaymentState] = mapped_column(default=PaymentState.PENDING)
    # True for the one payment that paid the invoice. Any other that succeeds is refunded.
    is_applied: Mapped[bool] = mapped_column(default=False)
    amount_cents: Mapped[int]
    currency: Mapped[str]
    created_at: Mapped[datetime]

    invoice: Mapped[Invoice] = relationship(back_populates="payments", lazy="raise")
    refund: Mapped["Refund | None"] = relationship(back_populates="payment", lazy="joined")


class Refund(Base):
    """The full refund of a payment. It is owed for as long as it is pending."""

    __tablename__ = "refunds"
    __table_args__ = (Index(None, "next_attempt_at", postgresql_where=text("state = 'pending'")),)

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    payment_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("payments.id"), unique=True)
    reason: Mapped[RefundReason]
    state: Mapped[RefundState] = mapped_column(default=RefundState.PENDING)
    amount_cents: Mapped[int]
    currency: Mapped[str]
    failure_count: Mapped[int] = mapped_column(default=0)
    last_error: Mapped[str | None]
    next_attempt_at: Mapped[datetime]
    created_at: Mapped[datetime]
    refunded_at: Mapped[datetime | None]

    payment: Mapped[Payment] = relationship(back_populates="refund", lazy="raise")


class WebhookEvent(Base):
    """A provider event that has been processed."""

    __tablename__ = "webhook_events"

    id: Mapped[str] = mapped_column(primary_key=True)
    payment_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("payments.id"))
    received_at: Mapped[datetime]
