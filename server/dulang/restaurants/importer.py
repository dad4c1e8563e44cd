"""Creates and updates restaurants from the rows of an import file."""

import asyncio
import uuid
from collections import defaultdict
from collections.abc import Callable, Iterable, Iterator, Mapping
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, Insert, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from dulang.history.models import ChangeSource, RecordType
from dulang.history.service import ChangeOrigin, RecordChange, build_history_insert
from dulang.restaurants.fields import get_audited_values
from dulang.restaurants.import_rows import COLUMN_NAMES, InvalidRowError, merge_row, parse_cells
from dulang.restaurants.models import Restaurant
from dulang.restaurants.storage import (
    build_complete_row,
    build_restaurant_insert,
    build_restaurant_upsert,
)
from dulang.tabular.reader import TableRow
from dulang.tabular.report import ImportReport

# An upsert replaces whole rows, so an update also reads the columns that no file sets.
STORED_COLUMN_NAMES = (
    *COLUMN_NAMES,
    "id",
    "photo_id",
    "is_partner",
    "accepting_orders",
    "is_edited_in_app",
    "is_archived",
    "version",
)

Values = Mapping[str, Any]
# A source_id, or a name and coordinates.
Identity = str | tuple[str, float | None, float | None]
# By line number.
ParsedRows = dict[int, Values]
Candidates = dict[Identity, list[Values]]


@dataclass(frozen=True)
class RowChange:
    line_number: int
    # Empty for a new restaurant.
    stored_values: Values
    complete_row: Values


@dataclass(frozen=True)
class BatchPlan:
    creation_count: int = 0
    creation_statements: list[Insert] = field(default_factory=list)
    # Their statements are built later, once the rows are locked.
    updates: list[RowChange] = field(default_factory=list)


async def import_restaurant_rows(
    session: AsyncSession,
    batches: Iterable[list[TableRow]],
    report: ImportReport,
    *,
    should_overwrite: bool,
    now: datetime,
) -> None:
    await RestaurantImporter(session, report, should_overwrite, now).import_batches(batches)


class RestaurantImporter:
    def __init__(
        self, session: AsyncSession, report: ImportReport, should_overwrite: bool, now: datetime
    ) -> None:
        self._session = session
        self._report = report
        self._should_overwrite = should_overwrite
        self._now = now
        # The line that matched or created each restaurant. A second such line is a duplicate.
        self._line_numbers: dict[uuid.UUID, int] = {}
        # The last batch's rows, which the next batch's query is too early to find.
        self._pending_rows: list[Values] = []

    async def import_batches(self, batches: Iterable[list[TableRow]]) -> None:
        parsed_batches = map(self._parse_rows, batches)
        parsed_rows = next(parsed_batches, None)
        plan = BatchPlan()
        while parsed_rows is not None:
            stored_rows = await self._fetch_candidates(list(parsed_rows.values()))
            # This batch is validated, and the next one read, while PostgreSQL stores the last.
            preparation = asyncio.create_task(
                asyncio.to_thread(self._prepare_batch, parsed_rows, stored_rows, parsed_batches)
            )
            await self._store_batch(plan)
            plan, parsed_rows = await preparation
        await self._store_batch(plan)

    def _prepare_batch(
        self,
        parsed_rows: ParsedRows,
        stored_rows: list[Values],
        parsed_batches: Iterator[ParsedRows],
    ) -> tuple[BatchPlan, ParsedRows | None]:
        candidates: Candidates = defaultdict(list)
        for values in stored_rows + self._pending_rows:
            _add_candidate(candidates, values)
        changes = self._plan_changes(parsed_rows, candidates)
        self._pending_rows = [change.complete_row for change in changes]

        creations = [change for change in changes if not change.stored_values]
        plan = BatchPlan(
            creation_count=len(creations),
            creation_statements=self._build_statements(creations, build_restaurant_insert),
            updates=[change for change in changes if change.stored_values],
        )
        return plan, next(parsed_batches, None)

    def _parse_rows(self, rows: list[TableRow]) -> ParsedRows:
        parsed_rows: ParsedRows = {}
        for row in rows:
            try:
                parsed_rows[row.line_number] = parse_cells(row)
            except InvalidRowError as error:
                self._reject_row(row.line_number, error)
        return parsed_rows

    def _plan_changes(self, parsed_rows: ParsedRows, candidates: Candidates) -> list[RowChange]:
        changes = []
        for line_number, cell_values in parsed_rows.items():
            try:
                if change := self._plan_change(line_number, cell_values, candidates):
                    changes.append(change)
            except InvalidRowError as error:
                self._reject_row(line_number, error)
        return changes

    def _reject_row(self, line_number: int, error: InvalidRowError) -> None:
        for column, reason in sorted(error.reasons_by_column.items()):
            self._report.reject_row(line_number, column, reason)

    async def _fetch_candidates(self, rows: list[Values]) -> list[Values]:
        """Return the stored restaurants that `rows` might match."""
        source_ids = [_get_source_id(row) for row in rows if "source_id" in row]
        latitudes = [row["lat"] for row in rows if "lat" in row]
        return await self._fetch_stored_values(
            _build_any_condition("source_id", source_ids) | _build_any_condition("lat", latitudes)
        )

    async def _fetch_stored_values(
        self, condition: ColumnElement[bool], *, for_update: bool = False
    ) -> list[Values]:
        # With an ORM attribute in the statement, a reference cycle would keep every row alive.
        columns = Restaurant.__table__.c
        statement = select(*columns[STORED_COLUMN_NAMES]).where(condition).order_by(columns.id)
        if for_update:
            statement = statement.with_for_update(key_share=True)
        rows = await self._session.execute(statement)
        return [dict(zip(STORED_COLUMN_NAMES, row, strict=True)) for row in rows.all()]

    def _match_restaurant(self, cell_values: Values, candidates: Candidates) -> Values:
        """Return the stored values that the row refers to, or {} for a new restaurant."""
        namesakes = candidates.get(_get_position_identity(cell_values), [])
        if source_id := _get_source_id(cell_values):
            # A restaurant that was stored without a source_id can be given one.
            matches = candidates.get(source_id) or [
                values
                for values in namesakes
                if values["source_id"] is None and values["id"] not in self._line_numbers
            ]
        else:
            matches = sorted(namesakes, key=lambda values: values["source_id"] is not None)

        for values in matches:
            if values["id"] not in self._line_numbers:
                return values
        if matches:
            reason = f"the same restaurant is on line {self._line_numbers[matches[0]['id']]}"
            raise InvalidRowError({"source_id" if source_id else "name": reason})
        return {}

    def _plan_change(
        self, line_number: int, cell_values: Values, candidates: Candidates
    ) -> RowChange | None:
        stored_values = self._match_restaurant(cell_values, candidates)
        new_values, warnings = merge_row(cell_values, stored_values, self._now)
        restaurant_id = stored_values.get("id") or uuid.uuid4()
        self._line_numbers[restaurant_id] = line_number
        row = {**stored_values, **new_values, "id": restaurant_id}
        _add_candidate(candidates, row)

        is_unchanged = new_values.items() <= stored_values.items()
        if not is_unchanged and self._is_protected(stored_values):
            self._report.skip_edited_row(line_number)
            return None
        for column, reason in warnings.items():
            self._report.add_warning(line_number, column, reason)
        if is_unchanged:
            self._report.unchanged_count += 1
            return None
        row |= {"version": stored_values.get("version", 0) + 1, "updated_at": self._now}
        return RowChange(line_number, stored_values, build_complete_row(row))

    def _is_protected(self, stored_values: Values) -> bool:
        return bool(stored_values.get("is_edited_in_app")) and not self._should_overwrite

    async def _store_batch(self, plan: BatchPlan) -> None:
        locked_updates = await self._lock_updated_rows(plan.updates)
        update_statements = self._build_statements(locked_updates, build_restaurant_upsert)
        for statement in plan.creation_statements + update_statements:
            await self._session.execute(statement)
        self._report.created_count += plan.creation_count
        self._report.updated_count += len(locked_updates)

    async def _lock_updated_rows(self, updates: list[RowChange]) -> list[RowChange]:
        """Return the `updates` whose restaurants nobody has changed, and reject the others.

        Only these rows are locked, so that a long import does not block others' orders.
        """
        if not updates:
            return []
        condition = _build_any_condition("id", [update.stored_values["id"] for update in updates])
        locked_rows = await self._fetch_stored_values(condition, for_update=True)
        current_rows = {values["id"]: values for values in locked_rows}
        locked_updates = []
        for update in updates:
            if current_rows.get(update.stored_values["id"]) == update.stored_values:
                locked_updates.append(update)
            else:
                reason = "the restaurant changed during the import; import the file again"
                self._report.reject_row(update.line_number, None, reason)
        return locked_updates

    def _build_statements(
        self, changes: list[RowChange], build_statement: Callable[[list[Values]], Insert]
    ) -> list[Insert]:
        """Return the statements that store `changes` and their history."""
        if not changes:
            return []
        statement = build_statement([change.complete_row for change in changes])
        history_statement = build_history_insert(
            record_type=RecordType.RESTAURANT,
            changes=map(_build_record_change, changes),
            origin=ChangeOrigin(ChangeSource.IMPORT),
            now=self._now,
        )
        return [statement] if history_statement is None else [statement, history_statement]


def _build_record_change(change: RowChange) -> RecordChange:
    return RecordChange(
        record_id=str(change.complete_row["id"]),
        old_values=get_audited_values(change.stored_values),
        new_values=get_audited_values(change.complete_row),
    )


def _build_any_condition(column_name: str, values: list[Any]) -> ColumnElement[bool]:
    column = Restaurant.__table__.c[column_name]
    return column == any_(literal(values, ARRAY(column.type)))


def _get_source_id(values: Values) -> str:
    return " ".join((values.get("source_id") or "").split())


def _get_position_identity(values: Values) -> Identity:
    return " ".join(values.get("name", "").casefold().split()), values.get("lat"), values.get("lng")


def _add_candidate(candidates: Candidates, values: Values) -> None:
    candidates[_get_position_identity(values)].append(values)
    if source_id := values["source_id"]:
        candidates[source_id].append(values)
