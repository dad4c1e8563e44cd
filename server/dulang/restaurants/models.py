import uuid
from datetime import date, datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import CheckConstraint, Computed, Index, Text, column, func, text
from sqlalchemy.dialects.postgresql import ARRAY, INT4MULTIRANGE, JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column
from sqlalchemy.types import UserDefinedType

from dulang.core.countries import Country
from dulang.core.database import Base
from dulang.restaurants.hours import WeeklyHours


class HalalType(StrEnum):
    CERTIFIED = "certified"
    MUSLIM_FRIENDLY = "muslim_friendly"


class Cube(UserDefinedType[str]):
    """The type of PostgreSQL's cube extension."""

    cache_ok = True

    def get_col_spec(self, **_: Any) -> str:
        return "cube"


def _declare_search_column(*arguments: Any) -> Mapped[Any]:
    """Declare a column that is used only inside SQL and is never loaded."""
    return mapped_column(*arguments, deferred=True, deferred_raiseload=True)


class Restaurant(Base):
    """Written only through dulang.restaurants.storage, which computes the derived columns."""

    __tablename__ = "restaurants"
    __table_args__ = (
        CheckConstraint("halal_type <> 'certified' OR certifier IS NOT NULL", name="has_certifier"),
        # With the country in each term, a lookup reads none of the other countries' entries.
        Index(
            "ix_restaurants_country_terms",
            text("prefix_terms(country::text, search_terms)"),
            text("prefix_terms(country::text, name_terms)"),
            postgresql_using="gin",
        ),
        # The first key separates the countries, and the Halal types within each country.
        # Each branch has a signature of its terms, so a scan by distance skips those without a
        # match. strip() changes no value; only a condition that repeats it can use this key.
        Index(
            "ix_restaurants_position_terms",
            func.get_partition_key(column("country"), column("halal_type")),
            "position",
            func.strip(column("search_terms")).label("terms"),
            postgresql_using="gist",
            postgresql_ops={"terms": "tsvector_ops(siglen=256)"},
            postgresql_where=text("NOT is_archived"),
        ),
        # A map that is filtered by Halal type reads only this index.
        Index(
            None,
            "lat",
            "lng",
            "country",
            "is_archived",
            postgresql_include=["halal_type", "certified_until"],
        ),
        Index(None, "country", "sort_name", "id", "certified_until"),
        Index(None, "country", postgresql_where=text("accepts_pre_orders")),
        Index(None, "sort_name", "id"),
        Index(None, "sort_name", postgresql_where=text("is_partner")),
        Index(None, "cert_expires_at", "id", postgresql_where=text("cert_expires_at IS NOT NULL")),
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
    accepts_pre_orders: Mapped[bool] = mapped_column(
        Computed(
            "country = 'SG' AND is_partner AND accepting_orders AND NOT is_archived", persisted=True
        )
    )
    name_terms: Mapped[str] = _declare_search_column(TSVECTOR)
    search_terms: Mapped[str] = _declare_search_column(TSVECTOR)
    # Minutes since Monday 00:00, local time.
    open_minutes: Mapped[str] = _declare_search_column(INT4MULTIRANGE)
    # Later than the current time exactly when the status is "certified".
    certified_until: Mapped[datetime] = _declare_search_column(
        Computed(
            "CASE WHEN halal_type = 'certified' THEN coalesce(cert_expires_at, 'infinity') "
            "ELSE '-infinity' END",
            persisted=True,
        )
    )
    # A point on the unit sphere. Straight-line distance sorts like great-circle distance.
    position: Mapped[str] = _declare_search_column(
        Cube,
        Computed(
            "cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])", persisted=True
        ),
    )
