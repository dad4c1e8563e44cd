"""Builds tsquery text, and the conditions that match it. Terms need no escaping."""

from collections.abc import Iterable
from typing import Any

from sqlalchemy import ColumnElement, Text, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import TSQUERY

from dulang.restaurants.models import Restaurant

PREFIX_SUFFIX = ":*"

# The terms of which a match must have at least one.
Operand = list[str]


def get_prefix_operand(term: str) -> Operand:
    return [term + PREFIX_SUFFIX]


def has_only_whole_terms(operand: Operand) -> bool:
    return not any(term.endswith(PREFIX_SUFFIX) for term in operand)


def format_tsquery(operands: Iterable[Operand], *, country: str = "") -> str:
    """Require every operand. Pass `country` to match the result of `get_indexed_terms`."""
    # PostgreSQL stops at the first operand that fails, so the shortest come first.
    return "&".join(
        f"({'|'.join(country + term for term in operand)})" for operand in sorted(operands, key=len)
    )


def get_indexed_terms(column: Any) -> ColumnElement[Any]:
    """Return the GIN index's form of `column`, in which each term starts with the country."""
    return func.prefix_terms(Restaurant.country, column)


def match_terms(column: Any, parameter_name: str) -> ColumnElement[bool]:
    query = select(cast(bindparam(parameter_name, type_=Text), TSQUERY)).scalar_subquery()
    condition: ColumnElement[bool] = column.bool_op("@@")(query)
    return condition
