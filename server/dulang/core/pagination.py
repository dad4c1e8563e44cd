"""Keyset pagination with opaque cursors."""

import base64
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cache
from typing import Annotated, Any, Generic, TypeVar

from pydantic import AfterValidator, AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from dulang.core.errors import InvalidInputError
from dulang.core.schemas import MAX_INTEGER, RequestModel, ResponseModel, reject_nul_character

MAX_PAGE_SIZE = 50

Row = TypeVar("Row")
Item = TypeVar("Item")

# A cursor is client input, so its values are limited to those that PostgreSQL accepts.
CURSOR_VALUE_TYPES: dict[type, Any] = {
    int: Annotated[int, Field(ge=-MAX_INTEGER, le=MAX_INTEGER)],
    str: Annotated[str, AfterValidator(reject_nul_character)],
    datetime: Annotated[AwareDatetime, AfterValidator(lambda value: value.astimezone(UTC))],
}


class PageParameters(RequestModel):
    """The base of a list route's query parameters: `Annotated[PageParameters, Query()]`."""

    cursor: str | None = Field(default=None, max_length=2000)
    limit: int = Field(default=20, ge=1, le=MAX_PAGE_SIZE)


class Page(ResponseModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


@dataclass(frozen=True)
class RowPage(Generic[Row]):
    rows: Sequence[Row]
    next_cursor: str | None

    def convert_rows(self, convert: Callable[[Row], Item]) -> Page[Item]:
        return Page(items=[convert(row) for row in self.rows], next_cursor=self.next_cursor)


def encode_cursor(values: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(values)).decode()


@cache
def _build_cursor_adapter(*value_types: type) -> TypeAdapter[tuple[Any, ...]]:
    field_types = tuple(CURSOR_VALUE_TYPES.get(type_, type_) for type_ in value_types)
    return TypeAdapter(tuple[field_types])  # type: ignore[valid-type]


def decode_cursor(cursor: str, value_types: Sequence[type]) -> tuple[Any, ...]:
    try:
        return _build_cursor_adapter(*value_types).validate_json(base64.urlsafe_b64decode(cursor))
    except (ValueError, OverflowError) as error:
        raise InvalidInputError(
            code="invalid_cursor",
            message="This list has changed. Refresh it and try again.",
            detail="query.cursor: not a cursor of this list",
        ) from error


async def fetch_page(
    session: AsyncSession,
    statement: Select[Row],
    *,
    sort_columns: Sequence[InstrumentedAttribute[Any]],
    is_descending: bool,
    parameters: PageParameters,
) -> RowPage[Row]:
    """Fetch one page of `statement`. `sort_columns` must be non-null and unique together."""
    if parameters.cursor:
        value_types = [column.type.python_type for column in sort_columns]
        last_key = decode_cursor(parameters.cursor, value_types)
        sort_key = tuple_(*sort_columns)
        statement = statement.where(sort_key < last_key if is_descending else sort_key > last_key)

    ordering = [column.desc() if is_descending else column.asc() for column in sort_columns]
    rows = (await session.scalars(statement.order_by(*ordering).limit(parameters.limit + 1))).all()
    if len(rows) <= parameters.limit:
        return RowPage(rows, next_cursor=None)

    page_rows = rows[: parameters.limit]
    next_key = [getattr(page_rows[-1], column.key) for column in sort_columns]
    return RowPage(page_rows, next_cursor=encode_cursor(next_key))
