import uuid
from datetime import date
from enum import StrEnum

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dulang.core.database import Base


class ServiceType(StrEnum):
    QURBAN = "qurban"
    AQIQAH = "aqiqah"
    NAZAR = "nazar"


class Animal(StrEnum):
    GOAT = "goat"
    SHEEP = "sheep"
    COW_SHARE = "cow_share"


ANIMAL_LABELS = {Animal.GOAT: "Goat", Animal.SHEEP: "Sheep", Animal.COW_SHARE: "Cow share (1/7)"}


class ServiceOffering(Base):
    __tablename__ = "service_offerings"
    __table_args__ = (
        CheckConstraint(
            "type <> 'qurban' OR (season_start IS NOT NULL AND season_end IS NOT NULL)",
            name="qurban_has_season",
        ),
    )

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    type: Mapped[ServiceType]
    animal: Mapped[Animal]
    description: Mapped[str]
    price_cents: Mapped[int]
    season_start: Mapped[date | None]
    season_end: Mapped[date | None]
    active: Mapped[bool]
    version: Mapped[int] = mapped_column(default=1)
