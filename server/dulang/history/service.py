import uuid
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import Insert, delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from dulang.core.bulk import build_bulk_insert
from dulang.core.pagination import RowPage, fetch_page
from dulang.history.models import ChangeSource, HistoryEntry, RecordType
from dulang.history.schemas import HistoryParameters


@dataclass(frozen=True)
class ChangeOrigin:
    source: ChangeSource
    author_id: uuid.UUID | None = None


@dataclass(frozen=True)
class RecordChange:
    """A record's audited fields before and after a write. A new record has no `old_values`."""

    record_id: str
    old_values: Mapping[str, object]
    new_values: Mapping[str, object]


async def record_changes(
    session: AsyncSession,
    *,
    record_type: RecordType,
    changes: Iterable[RecordChange],
    origin: ChangeOrigin,
    now: datetime,
) -> None:
    """Add a history entry for each record that has a field whose value differs."""
    statement = build_history_insert(
        record_type=record_type, changes=changes, origin=origin, now=now
    )
    if statement is not None:
        await session.execute(statement)


def build_history_insert(
    *, record_type: RecordType, changes: Iterable[RecordChange], origin: ChangeOrigin, now: datetime
) -> Insert | None:
    """Return the statement of `record_changes`, or None when no value differs."""
    entries = [
        {
            "record_type": record_type,
            "record_id": change.record_id,
            "source": origin.source,
            "author_id": origin.author_id,
            "changes": field_changes,
            "created_at": now,
        }
        for change in changes
        if (field_changes := _list_field_changes(change))
    ]
    return build_bulk_insert(HistoryEntry, list(entries[0]), entries) if entries else None


def _list_field_changes(change: RecordChange) -> list[dict[str, object]]:
    return [
        {"field": field, "old_value": change.old_values.get(field), "new_value": new_value}
        for field, new_value in change.new_values.items()
        if new_value != change.old_values.get(field)
    ]


async def list_entries(
    session: AsyncSession, *, parameters: HistoryParameters
) -> RowPage[HistoryEntry]:
    statement = (
        select(HistoryEntry)
        .filter_by(record_type=parameters.record_type, record_id=parameters.record_id)
        .options(joinedload(HistoryEntry.author))
    )
    return await fetch_page(
        session,
        statement,
        sort_columns=[HistoryEntry.id],
        is_descending=True,
        parameters=parameters,
    )


async def delete_entries(session: AsyncSession, *, record_type: RecordType, record_id: str) -> None:
    await session.execute(
        delete(HistoryEntry).filter_by(record_type=record_type, record_id=record_id)
    )
