"""Inserts any number of rows with one prepared statement."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any

from pydantic_core import to_json
from sqlalchemy import ARRAY, JSON, ColumnElement, Enum, Text, cast, func, literal, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.types import TypeEngine

from dulang.core.database import Base


def build_bulk_insert(
    model: type[Base], column_names: Sequence[str], rows: Sequence[Mapping[str, Any]]
) -> Insert:
    """Return the INSERT of `rows`, in their order. A name that a row lacks is NULL.

    Each column is one JSON array. PostgreSQL reads these faster than an object for each row, and
    unlike array parameters they leave the driver nothing to encode while the connection waits.
    A JSON column's values must be objects or lists.
    """
    columns = [
        _expand_values(model.__table__.c[name].type, [row.get(name) for row in rows])
        for name in column_names
    ]
    return insert(model).from_select(column_names, select(*columns))


def _expand_values(column_type: TypeEngine[Any], values: list[Any]) -> ColumnElement[Any]:
    if isinstance(column_type, ARRAY):
        values = [None if texts is None else _format_text_array(texts) for texts in values]
    elif isinstance(column_type, Enum):
        # to_json takes many times as long on a StrEnum member as on its text.
        values = [None if member is None else str(member) for member in values]
    json_array = cast(literal(to_json(values).decode(), Text), JSON)
    return cast(func.json_array_elements_text(json_array), column_type)


def _format_text_array(texts: Iterable[str]) -> str:
    elements = ['"' + text.replace("\\", "\\\\").replace('"', '\\"') + '"' for text in texts]
    return "{" + ",".join(elements) + "}"
