"""Inserts any number of rows with one prepared statement."""

from collections.abc import Callable, Iterable, Mapping, Sequence
from typing import Any

from pydantic_core import to_json
from sqlalchemy import ARRAY, JSON, ColumnElement, Text, cast, func, literal, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.types import TypeEngine

from dulang.core.database import Base


def build_bulk_insert(
    model: type[Base], column_names: Sequence[str], rows: Sequence[Mapping[str, Any]]
) -> Insert:
    """Return the INSERT of `rows`, in their order. A name that a row lacks is NULL.

    Each column is one text array, which PostgreSQL reads about twice as fast as JSON rows.
    The values are formatted here, so a caller can prepare a statement while another one runs.
    """
    columns = [
        _unnest_values(model.__table__.c[name].type, [row.get(name) for row in rows])
        for name in column_names
    ]
    return insert(model).from_select(column_names, select(*columns))


def _unnest_values(column_type: TypeEngine[Any], values: list[Any]) -> ColumnElement[Any]:
    format_value = _get_formatter(column_type)
    texts = [None if value is None else format_value(value) for value in values]
    return cast(func.unnest(literal(texts, ARRAY(Text, dimensions=1))), column_type)


def _get_formatter(column_type: TypeEngine[Any]) -> Callable[[Any], str]:
    if isinstance(column_type, JSON):
        return _format_json
    return _format_text_array if isinstance(column_type, ARRAY) else str


def _format_json(value: object) -> str:
    return to_json(value).decode()


def _format_text_array(texts: Iterable[str]) -> str:
    elements = ['"' + text.replace("\\", "\\\\").replace('"', '\\"') + '"' for text in texts]
    return "{" + ",".join(elements) + "}"
