"""Request and response bodies of the ingredient check."""

from enum import StrEnum

from pydantic import ConfigDict, Field

from dulang.core.schemas import RequestModel, ResponseModel

MAX_INGREDIENT_TEXT_LENGTH = 10_000


class FlagSeverity(StrEnum):
    PROHIBITED = "prohibited"
    DOUBTFUL = "doubtful"


class TextSpan(ResponseModel):
    """Offsets in UTF-16 code units, as JavaScript's `slice` takes them. `end` is exclusive."""

    start: int
    end: int


class IngredientFlag(ResponseModel):
    ingredient: str
    note: str
    severity: FlagSeverity
    spans: list[TextSpan]


class IngredientCheck(ResponseModel):
    """`flags` can be non-empty while `is_recognized` is false: only part of the text was known."""

    flags: list[IngredientFlag]
    is_recognized: bool


class IngredientCheckRequest(RequestModel):
    # Trimming would shift the spans against the text that the client holds.
    model_config = ConfigDict(str_strip_whitespace=False)

    text: str = Field(max_length=MAX_INGREDIENT_TEXT_LENGTH)
