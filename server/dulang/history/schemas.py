from datetime import datetime

from pydantic import Field

from dulang.core.pagination import PageParameters
from dulang.core.schemas import ResponseModel
from dulang.history.models import ChangeSource, RecordType


class HistoryParameters(PageParameters):
    record_type: RecordType
    record_id: str = Field(max_length=64)


class FieldChange(ResponseModel):
    field: str
    old_value: str | bool | None
    new_value: str | bool | None


class HistoryAuthor(ResponseModel):
    email: str
    display_name: str | None


class HistoryEntryResponse(ResponseModel):
    id: int
    source: ChangeSource
    author: HistoryAuthor | None
    changes: list[FieldChange]
    created_at: datetime
