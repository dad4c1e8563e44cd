import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dulang.core.database import Base
from dulang.products.models import Product
from dulang.restaurants.models import Restaurant


class ReportReason(StrEnum):
    WRONG_HALAL_STATUS = "wrong_halal_status"
    CLOSED = "closed"
    WRONG_HOURS = "wrong_hours"
    WRONG_LOCATION = "wrong_location"
    WRONG_INGREDIENTS = "wrong_ingredients"
    WRONG_NAME = "wrong_name"
    OTHER = "other"


class ReportState(StrEnum):
    OPEN = "open"
    RESOLVED = "resolved"
    DISMISSED = "dismissed"


class Report(Base):
    """An error that a user found in a listing. Nothing identifies the reporter."""

    __tablename__ = "reports"
    __table_args__ = (
        CheckConstraint("num_nonnulls(restaurant_id, barcode) = 1", name="has_one_listing"),
        Index(None, "state", "created_at", "id"),
    )

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    restaurant_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("restaurants.id"))
    barcode: Mapped[str | None] = mapped_column(ForeignKey("products.barcode"))
    reason: Mapped[ReportReason]
    message: Mapped[str | None]
    state: Mapped[ReportState] = mapped_column(default=ReportState.OPEN)
    created_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]

    restaurant: Mapped[Restaurant | None] = relationship(lazy="raise")
    product: Mapped[Product | None] = relationship(lazy="raise")
