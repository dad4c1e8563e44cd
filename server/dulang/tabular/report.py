"""What an import did with each row."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from enum import StrEnum


class IssueKind(StrEnum):
    REJECTED = "rejected"
    SKIPPED = "skipped"
    WARNING = "warning"


@dataclass(frozen=True, slots=True)
class RowIssue:
    kind: IssueKind
    line_number: int
    column: str | None
    reason: str


@dataclass
class ImportReport:
    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    issues: list[RowIssue] = field(default_factory=list)

    def reject_row(self, line_number: int, column: str | None, reason: str) -> None:
        """Record why a row is invalid. Call it once for each invalid cell."""
        self.issues.append(RowIssue(IssueKind.REJECTED, line_number, column, reason))

    def skip_edited_row(self, line_number: int) -> None:
        reason = "the record was edited in the app; pass --overwrite to replace the edits"
        self.issues.append(RowIssue(IssueKind.SKIPPED, line_number, None, reason))

    def add_warning(self, line_number: int, column: str | None, reason: str) -> None:
        self.issues.append(RowIssue(IssueKind.WARNING, line_number, column, reason))

    def count_rows(self, kind: IssueKind) -> int:
        return len({issue.line_number for issue in self.issues if issue.kind is kind})

    def format_issues(self) -> Iterator[str]:
        for issue in sorted(self.issues, key=lambda issue: issue.line_number):
            column = f", column {issue.column!r}" if issue.column else ""
            yield f"{issue.kind}: line {issue.line_number}{column}: {issue.reason}"

    def format_summary(self) -> str:
        return (
            f"{self.created_count:,} created, {self.updated_count:,} updated, "
            f"{self.unchanged_count:,} unchanged, {self.count_rows(IssueKind.SKIPPED):,} skipped, "
            f"{self.count_rows(IssueKind.REJECTED):,} rejected, "
            f"{self.count_rows(IssueKind.WARNING):,} with warnings"
        )
