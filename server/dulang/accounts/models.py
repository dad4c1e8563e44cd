import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dulang.core.countries import Country
from dulang.core.database import Base
from dulang.restaurants.models import Restaurant


class Role(StrEnum):
    CUSTOMER = "customer"
    PARTNER = "partner"
    STAFF = "staff"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint(
            "(role = 'partner') = (partner_restaurant_id IS NOT NULL)", name="partner_restaurant"
        ),
        # Staff search for any part of these.
        Index(
            None,
            "email",
            "display_name",
            postgresql_using="gin",
            postgresql_ops={"email": "gin_trgm_ops", "display_name": "gin_trgm_ops"},
        ),
    )

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    # NULL until the user gives one, on first sign-in.
    display_name: Mapped[str | None]
    role: Mapped[Role] = mapped_column(default=Role.CUSTOMER, index=True)
    partner_restaurant_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("restaurants.id"), index=True
    )
    default_country: Mapped[Country | None]
    created_at: Mapped[datetime]

    partner_restaurant: Mapped[Restaurant | None] = relationship(lazy="raise")


class SignInCode(Base):
    """The one outstanding code of an email address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class UserSession(Base):
    """A token is valid only while its row exists, which makes it revocable."""

    __tablename__ = "user_sessions"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime] = mapped_column(index=True)

    user: Mapped[User] = relationship(lazy="raise")
