from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, Index, Text, text
from sqlalchemy.dialects.postgresql import JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from dulang.core.database import Base


class ProductStatus(StrEnum):
    CERTIFIED = "certified"
    LIKELY_HALAL = "likely_halal"
    DOUBTFUL = "doubtful"
    LIKELY_NOT_HALAL = "likely_not_halal"
    UNKNOWN = "unknown"


class Product(Base):
    __tablename__ = "products"
    __table_args__ = (
        CheckConstraint("(status = 'certified') = (certifier IS NOT NULL)", name="has_certifier"),
        CheckConstraint("(status = 'unknown') = (reviewed_at IS NULL)", name="has_review"),
        Index(None, "sort_name", "barcode"),
        Index(
            "ix_products_unreviewed",
            "sort_name",
            "barcode",
            postgresql_where=text("reviewed_at IS NULL"),
        ),
        Index(None, "search_terms", postgresql_using="gin"),
    )

    # The key from normalize_barcode. The C collation lets the index serve prefix searches.
    barcode: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    name: Mapped[str]
    brand: Mapped[str | None]
    # As printed on the label, because the ingredient check needs the punctuation.
    ingredient_text: Mapped[str | None]

    status: Mapped[ProductStatus] = mapped_column(default=ProductStatus.UNKNOWN)
    # [{"ingredient": "Gelatine", "note": "The source is not stated."}, ...]
    reasons: Mapped[list[dict[str, str]]] = mapped_column(JSONB, default=list)
    confidence_note: Mapped[str | None]
    certifier: Mapped[str | None]
    cert_expiry: Mapped[date | None]
    reviewed_at: Mapped[datetime | None]

    data_source: Mapped[str | None]
    # An import skips a product that staff saved, unless told to overwrite it.
    is_edited_in_app: Mapped[bool] = mapped_column(default=False)
    version: Mapped[int] = mapped_column(default=1)
    updated_at: Mapped[datetime]

    # Derived by search.compute_search_columns.
    sort_name: Mapped[str] = mapped_column(Text(collation="C"))
    search_terms: Mapped[str] = mapped_column(TSVECTOR, deferred=True, deferred_raiseload=True)
