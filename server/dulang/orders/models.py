import uuid
from datetime import datetime, timedelta
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dulang.accounts.models import User
from dulang.core.database import Base
from dulang.payments.models import Invoice
from dulang.restaurants.models import Restaurant

PAYMENT_TIMEOUT = timedelta(minutes=10)
ACCEPT_TIMEOUT = timedelta(minutes=15)
PICKUP_GRACE_PERIOD = timedelta(hours=2)


class OrderState(StrEnum):
    PENDING_PAYMENT = "pending_payment"
    PAID = "paid"
    ACCEPTED = "accepted"
    REJECTED = "rejected"
    READY = "ready"
    COLLECTED = "collected"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


ACTIVE_STATES = (OrderState.PENDING_PAYMENT, OrderState.PAID, OrderState.ACCEPTED, OrderState.READY)


class CancellationCause(StrEnum):
    CUSTOMER = "customer"
    RESTAURANT = "restaurant"
    PAYMENT_TIMEOUT = "payment_timeout"


class Order(Base):
    """Changed only while its invoice is locked. The invoice holds its number and total."""

    __tablename__ = "orders"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "restaurant_id", "state", "pickup_at"),
        Index(None, "restaurant_id", "paid_at", "id"),
        Index(None, "created_at", "id"),
        Index(None, "paid_at", postgresql_where=text("state = 'paid'")),
    )

    id: Mapped[uuid.UUID] = mapped_column(ForeignKey("invoices.id"), primary_key=True)
    user_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    restaurant_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("restaurants.id"))
    state: Mapped[OrderState]
    pickup_at: Mapped[datetime]
    pickup_code: Mapped[str]
    # The restaurant's reason for rejecting or cancelling.
    reject_reason: Mapped[str | None]
    cancellation_cause: Mapped[CancellationCause | None]
    paid_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    invoice: Mapped[Invoice] = relationship(lazy="raise")
    user: Mapped[User | None] = relationship(lazy="raise")
    restaurant: Mapped[Restaurant] = relationship(lazy="raise")
    items: Mapped[list["OrderLine"]] = relationship(order_by="OrderLine.position", lazy="raise")
    timeline: Mapped[list["OrderTransition"]] = relationship(
        order_by="OrderTransition.position", lazy="raise"
    )

    @property
    def accept_by(self) -> datetime | None:
        is_waiting = self.state is OrderState.PAID
        return self.paid_at + ACCEPT_TIMEOUT if self.paid_at and is_waiting else None

    def has_missed_accept_deadline(self, now: datetime) -> bool:
        return self.accept_by is not None and self.accept_by <= now

    def is_overdue(self, now: datetime) -> bool:
        return self.state is OrderState.READY and self.pickup_at + PICKUP_GRACE_PERIOD <= now


class OrderLine(Base):
    """A copy of a menu item at checkout, which outlives edits and deletion of the item."""

    __tablename__ = "order_lines"

    order_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("orders.id"), primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    menu_item_id: Mapped[uuid.UUID]
    name: Mapped[str]
    qty: Mapped[int]
    unit_price_cents: Mapped[int]
    note: Mapped[str]

    @property
    def total_cents(self) -> int:
        return self.qty * self.unit_price_cents


class OrderTransition(Base):
    __tablename__ = "order_transitions"

    order_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("orders.id"), primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    state: Mapped[OrderState]
    created_at: Mapped[datetime]
