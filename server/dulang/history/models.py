import uuid
from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import ForeignKey, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dulang.accounts.models import User
from dulang.core.database import Base


class RecordType(StrEnum):
    RESTAURANT = "restaurant"
    PRODUCT = "product"
    USER = "user"


class ChangeSource(StrEnum):
    APP = "app"
    IMPORT = "import"
    COMMAND = "command"


class HistoryEntry(Base):
    """One change to a Halal status, a certificate or a role."""

    __tablename__ = "history_entries"
    __table_args__ = (Index(None, "record_type", "record_id", "id"),)

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    record_type: Mapped[RecordType]
    # A restaurant's or a user's id, or a product's barcode.
    record_id: Mapped[str]
    source: Mapped[ChangeSource]
    # NULL for imports and commands, and once the author's account is deleted.
    author_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # [{"field": "certifier", "old_value": null, "new_value": "MUIS"}, ...]
    changes: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    created_at: Mapped[datetime]

    author: Mapped[User | None] = relationship(lazy="raise")
