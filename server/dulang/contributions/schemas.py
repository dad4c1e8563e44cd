import uuid
from datetime import datetime
from typing import Self

from pydantic import Field, field_validator

from dulang.contributions.models import Contribution, ContributionState, HintsState, PhotoLabel
from dulang.core.errors import FieldValueError
from dulang.core.schemas import RequestModel, ResponseModel
from dulang.hints.schemas import MachineHints
from dulang.products.barcodes import Barcode
from dulang.products.schemas import MAX_NOTE_LENGTH, ProductEdit, StaffProductResponse


class ContributionCreation(RequestModel):
    id: uuid.UUID
    barcode: Barcode


class ContributionPhotoResponse(ResponseModel):
    url: str = Field(description="Relative to the API; needs the owner's or a staff token.")
    label: PhotoLabel


class ContributionResponse(ResponseModel):
    id: uuid.UUID
    barcode: str
    product_name: str | None
    photos: list[ContributionPhotoResponse]
    state: ContributionState
    reviewer_note: str | None
    created_at: datetime

    @classmethod
    def from_contribution(
        cls, contribution: Contribution, now: datetime, **subclass_fields: object
    ) -> Self:
        return cls(
            id=contribution.id,
            barcode=contribution.barcode,
            product_name=contribution.product.name if contribution.product else None,
            photos=[
                ContributionPhotoResponse(
                    url=f"/contributions/{contribution.id}/photos/{photo.id}", label=photo.label
                )
                for photo in contribution.photos
            ],
            state=contribution.get_state(now),
            reviewer_note=contribution.reviewer_note,
            created_at=contribution.submitted_at,
            **subclass_fields,
        )


class ReviewQueueItem(ContributionResponse):
    is_claimed_by_other: bool


class ContributionReview(ContributionResponse):
    hints_state: HintsState
    machine_hints: MachineHints | None
    product: StaffProductResponse | None
    next_contribution_id: uuid.UUID | None


class ContributionApproval(RequestModel):
    product: ProductEdit
    note: str | None = Field(default=None, max_length=MAX_NOTE_LENGTH)


class ContributionRejection(RequestModel):
    note: str = Field(max_length=MAX_NOTE_LENGTH)

    @field_validator("note")
    @classmethod
    def require_note(cls, note: str) -> str:
        if not note:
            raise FieldValueError(
                message="Tell the contributor why.", detail="note must not be blank"
            )
        return note


class ReviewDecisionResponse(ResponseModel):
    next_contribution_id: uuid.UUID | None
