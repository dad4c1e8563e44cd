import uuid
from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, Computed, Text
from sqlalchemy.dialects.postgresql import ARRAY, INT4MULTIRANGE, JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from dulang.core.countries import Country
from dulang.core.database import Base
from dulang.restaurants.hours import WeeklyHours


class HalalType(StrEnum):
    CERTIFIED = "certified"
    MUSLIM_FRIENDLY = "muslim_friendly"


class Restaurant(Base):
    """Written only through dulang.restaurants.storage, which computes the derived columns."""

    __tablename__ = "restaurants"
    __table_args__ = (
        CheckConstraint("halal_type <> 'certified' OR certifier IS NOT NULL", name="has_certifier"),
    )
    # Returns the generated columns from each INSERT and UPDATE, so reading them needs no query.
    __mapper_args__ = {"eager_defaults": True}  # noqa: RUF012

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    name: Mapped[str]
    local_name: Mapped[str | None]
    country: Mapped[Country]
    city: Mapped[str | None]
    address: Mapped[str | None]
    lat: Mapped[float]
    lng: Mapped[float]
    timezone: Mapped[str]
    phone: Mapped[str | None]
    cuisines: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    # NULL when the hours are unknown.
    hours: Mapped[WeeklyHours | None] = mapped_column(JSONB(none_as_null=True))
    photo_id: Mapped[uuid.UUID | None]

    halal_type: Mapped[HalalType]
    certifier: Mapped[str | None]
    certificate_number: Mapped[str | None]
    cert_expiry: Mapped[date | None]
    muslim_owned: Mapped[bool | None]
    serves_alcohol: Mapped[bool | None]
    whole_menu_halal: Mapped[bool | None]
    verified_at: Mapped[datetime | None]

    is_partner: Mapped[bool] = mapped_column(default=False)
    accepting_orders: Mapped[bool] = mapped_column(default=False)

    data_source: Mapped[str | None]
    source_id: Mapped[str | None] = mapped_column(unique=True)
    # An import skips a restaurant that staff or a partner edited, unless told to overwrite it.
    is_edited_in_app: Mapped[bool] = mapped_column(default=False)
    is_archived: Mapped[bool] = mapped_column(default=False)
    version: Mapped[int] = mapped_column(default=1)
    updated_at: Mapped[datetime]

    # Derived columns.
    cert_expires_at: Mapped[datetime | None]
    sort_name: Mapped[str] = mapped_column(Text(collation="C"))
    name_terms: Mapped[str] = mapped_column(TSVECTOR, deferred=True, deferred_raiseload=True)
    search_terms: Mapped[str] = mapped_column(TSVECTOR, deferred=True, deferred_raiseload=True)
    open_minutes: Mapped[str] = mapped_column(
        INT4MULTIRANGE, deferred=True, deferred_raiseload=True
    )
    accepts_pre_orders: Mapped[bool] = mapped_column(
        Computed(
            "country = 'SG' AND is_partner AND accepting_orders AND NOT is_archived", persisted=True
        )
    )
