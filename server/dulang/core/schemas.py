"""Base classes and field types of the API's camelCase schemas."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, field_validator
from pydantic.alias_generators import to_camel

MAX_INTEGER = 2**31 - 1

# The row version that an edit is based on; see errors.check_version.
Version = Annotated[int, Field(ge=0, le=MAX_INTEGER)]


def reject_nul_character(text: str) -> str:
    """Reject U+0000, which PostgreSQL cannot store or compare."""
    if "\0" in text:
        raise ValueError("text must not contain U+0000")
    return text


class RequestModel(BaseModel):
    """A request body or a set of query parameters. Text is trimmed and safe to store."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
    )

    @field_validator("*")
    @classmethod
    def check_text(cls, value: object) -> object:
        for item in value if isinstance(value, list) else [value]:
            if isinstance(item, str):
                reject_nul_character(item)
        return value


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )
