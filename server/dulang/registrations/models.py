import uuid
from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Identity, Index, Text, Uuid, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dulang.accounts.models import User
from dulang.core.database import Base
from dulang.offerings.models import Animal, ServiceType
from dulang.payments.models import Invoice


class RegistrationState(StrEnum):
    PENDING_PAYMENT = "pending_payment"
    PAID = "paid"
    SCHEDULED = "scheduled"
    PERFORMED = "performed"
    DISTRIBUTED = "distributed"
    CANCELLED = "cancelled"
    REFUNDED = "refunded"


class Registration(Base):
    """Changed only while its invoice is locked."""

    __tablename__ = "registrations"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "state", "created_at", "id"),
        Index(None, "created_at", "id"),
    )

    id: Mapped[uuid.UUID] = mapped_column(ForeignKey("invoices.id"), primary_key=True)
    # NULL once the registrant's account is deleted.
    user_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    offering_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("service_offerings.id"))
    # Copied from the offering, which staff can edit later.
    service_type: Mapped[ServiceType]
    animal: Mapped[Animal]
    unit_price_cents: Mapped[int]

    shares: Mapped[int]
    on_behalf_of: Mapped[list[str]] = mapped_column(ARRAY(Text))
    intention_note: Mapped[str | None]
    consent_bandung: Mapped[bool]
    # The time at which the registrant appointed the farm as their agent (akad wakalah).
    wakalah_agreed_at: Mapped[datetime]

    state: Mapped[RegistrationState]
    scheduled_date: Mapped[date | None]
    cancel_reason: Mapped[str | None]
    proof_note: Mapped[str | None]
    proof_photo_ids: Mapped[list[uuid.UUID]] = mapped_column(ARRAY(Uuid), default=list)
    created_at: Mapped[datetime]

    invoice: Mapped[Invoice] = relationship(lazy="raise")
    user: Mapped[User | None] = relationship(lazy="raise")
    events: Mapped[list["RegistrationEvent"]] = relationship(
        order_by="RegistrationEvent.id", lazy="raise"
    )

    @property
    def has_proof(self) -> bool:
        return bool(self.proof_note or self.proof_photo_ids)

    @property
    def is_performed(self) -> bool:
        return self.state in (RegistrationState.PERFORMED, RegistrationState.DISTRIBUTED)


# The migration defines join_names, because array_to_string is not immutable and cannot be indexed.
JOINED_NAMES = func.join_names(Registration.on_behalf_of, type_=Text)
Index(
    "ix_registrations_names",
    JOINED_NAMES.label("names"),
    postgresql_using="gin",
    postgresql_ops={"names": "gin_trgm_ops"},
)


class RegistrationEvent(Base):
    """One state change, for the timeline."""

    __tablename__ = "registration_events"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    registration_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("registrations.id"), index=True)
    state: Mapped[RegistrationState]
    occurred_at: Mapped[datetime]
