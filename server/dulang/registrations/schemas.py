import uuid
from datetime import date, datetime
from typing import Annotated, Literal, Self

from pydantic import Field, field_validator, model_validator

from dulang.core.errors import FieldValueError
from dulang.core.pagination import PageParameters
from dulang.core.schemas import RequestModel, ResponseModel
from dulang.offerings.models import Animal, ServiceType
from dulang.payments.schemas import PaymentSummary
from dulang.registrations.models import RegistrationState

MAX_SHARE_COUNT = 7
MAX_BATCH_SIZE = 200

ProofNote = Annotated[str, Field(max_length=1000)]


class RegistrationRequest(RequestModel):
    offering_id: uuid.UUID
    shares: int = Field(ge=1, le=MAX_SHARE_COUNT)
    on_behalf_of: list[Annotated[str, Field(max_length=100)]] = Field(max_length=50)
    intention_note: str | None = Field(default=None, max_length=500)
    consent_bandung: bool
    expected_total_cents: int | None = Field(
        default=None, description="The total that the user saw. A different total is a 409."
    )

    @field_validator("on_behalf_of")
    @classmethod
    def drop_blank_names(cls, names: list[str]) -> list[str]:
        return [name for name in names if name]

    @model_validator(mode="after")
    def check_name_count(self) -> Self:
        name_count = len(self.on_behalf_of)
        detail = f"onBehalfOf has {name_count} names, expected 1 to shares={self.shares}"
        if name_count == 0:
            raise FieldValueError(message="Enter at least 1 name", detail=detail)
        if name_count > self.shares:
            noun = "name" if self.shares == 1 else "names"
            raise FieldValueError(message=f"At most {self.shares} {noun}", detail=detail)
        return self


class RegistrationEventResponse(ResponseModel):
    state: RegistrationState
    occurred_at: datetime


class RegistrationResponse(ResponseModel):
    id: uuid.UUID
    number: int
    user_id: uuid.UUID | None
    offering_id: uuid.UUID
    service_type: ServiceType
    animal: Animal
    shares: int
    on_behalf_of: list[str]
    intention_note: str | None
    consent_bandung: bool
    wakalah_agreed_at: datetime
    unit_price_cents: int
    total_cents: int
    state: RegistrationState
    can_cancel: bool
    scheduled_date: date | None
    cancel_reason: str | None
    proof_note: str | None
    proof_urls: list[str]
    timeline: list[RegistrationEventResponse]
    payment: PaymentSummary
    payment_ref: str | None
    created_at: datetime


class RegistrantSummary(ResponseModel):
    email: str
    display_name: str | None


class StaffRegistrationResponse(RegistrationResponse):
    registrant: RegistrantSummary | None
    proof_photo_ids: list[uuid.UUID] = Field(description="In the order of `proofUrls`.")


class RegistrationFilter(RequestModel):
    q: str = Field(default="", max_length=100, description="A number, or part of a name.")
    service_type: ServiceType | None = None
    state: RegistrationState | None = None


class RegistrationSearchParameters(RegistrationFilter, PageParameters):
    pass


class AdvanceRequest(RequestModel):
    ids: list[uuid.UUID] = Field(min_length=1, max_length=MAX_BATCH_SIZE)
    state: Literal["scheduled", "performed", "distributed"]
    scheduled_date: date | None = Field(default=None, description="Required for `scheduled`.")
    proof_note: ProofNote | None = Field(
        default=None, description="For `performed`: appended to each registration's proof note."
    )


class ScheduleUpdate(RequestModel):
    scheduled_date: date


class ProofNoteUpdate(RequestModel):
    proof_note: ProofNote


class StaffCancellation(RequestModel):
    reason: str = Field(min_length=1, max_length=300)
