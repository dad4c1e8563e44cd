"""What automatic processing tells a reviewer about a contribution's photos."""

from dataclasses import dataclass
from enum import StrEnum
from pathlib import Path

from dulang.core.schemas import ResponseModel
from dulang.ingredients.schemas import IngredientCheck


@dataclass(frozen=True)
class LabelledPhoto:
    """`label` is a contribution photo's label: front, ingredients, logo or other."""

    path: Path
    label: str


class OcrStatus(StrEnum):
    READ = "read"
    NOTHING_READABLE = "nothing_readable"
    FAILED = "failed"
    UNAVAILABLE = "unavailable"


class SuggestedStatus(StrEnum):
    """The product statuses except `certified`, for which a photo's text is no evidence."""

    LIKELY_HALAL = "likely_halal"
    DOUBTFUL = "doubtful"
    LIKELY_NOT_HALAL = "likely_not_halal"
    UNKNOWN = "unknown"


class PhotoHints(ResponseModel):
    photo_index: int
    text: str
    is_blurred: bool
    duplicate_of_index: int | None


class MachineHints(ResponseModel):
    """For staff only. The spans of `ingredient_check` are offsets in `ingredient_text`."""

    ocr_status: OcrStatus
    ingredient_text: str
    ingredient_check: IngredientCheck
    photos: list[PhotoHints]
    suggested_status: SuggestedStatus
