import uuid
from datetime import date, datetime
from typing import Self

from pydantic import Field, model_validator

from dulang.core.errors import FieldValueError
from dulang.core.schemas import RequestModel, ResponseModel, Version
from dulang.offerings.models import Animal, ServiceOffering, ServiceType
from dulang.offerings.season import SeasonState, get_season_state

MAX_SHARE_PRICE_CENTS = 1_000_000


class OfferingFields(RequestModel):
    type: ServiceType
    animal: Animal
    description: str = Field(max_length=500)
    price_cents: int = Field(gt=0, le=MAX_SHARE_PRICE_CENTS)
    season_start: date | None
    season_end: date | None
    active: bool

    @model_validator(mode="after")
    def check_season(self) -> Self:
        if self.type is ServiceType.QURBAN and not (self.season_start and self.season_end):
            raise FieldValueError(
                message="Qurban needs the first and the last day of its season",
                detail="type=qurban requires seasonStart and seasonEnd",
            )
        if self.season_start and self.season_end and self.season_end < self.season_start:
            raise FieldValueError(
                message="The season can't end before it starts",
                detail=f"seasonEnd={self.season_end} precedes seasonStart={self.season_start}",
            )
        return self


class OfferingUpdate(OfferingFields):
    version: Version


class OfferingResponse(ResponseModel):
    id: uuid.UUID
    type: ServiceType
    animal: Animal
    description: str
    price_cents: int
    season_start: date | None
    season_end: date | None
    season_state: SeasonState
    active: bool
    version: int


def build_offering_response(offering: ServiceOffering, now: datetime) -> OfferingResponse:
    return OfferingResponse(
        id=offering.id,
        type=offering.type,
        animal=offering.animal,
        description=offering.description,
        price_cents=offering.price_cents,
        season_start=offering.season_start,
        season_end=offering.season_end,
        season_state=get_season_state(offering, now),
        active=offering.active,
        version=offering.version,
    )
