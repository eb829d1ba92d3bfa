"""What an import reports about a feed: problems refuse it, and warnings do not."""

import dataclasses
import re
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal

MAX_PROBLEM_COUNT = 20
MAX_EXAMPLE_COUNT = 5
# Past this number of groups, further fields are counted under their kind alone.
MAX_WARNING_GROUP_COUNT = 100
LIST_INDEX_PATTERN = re.compile(r"\.[0-9]+\b")

WarningKind = Literal[
    "skipped-line", "ignored-line", "dropped-offer", "dropped-value", "unknown-field"
]


@dataclass(frozen=True)
class FeedProblem:
    message: str
    line_number: int | None = None
    field: str | None = None

    def __str__(self) -> str:
        location = [f"line {self.line_number}" if self.line_number else None, self.field]
        return ": ".join(filter(None, [", ".join(filter(None, location)), self.message]))


class FeedError(Exception):
    """The feed was refused. The caller's transaction must be rolled back."""

    def __init__(self, problems: Sequence[FeedProblem]) -> None:
        super().__init__(problems)
        self.problems = problems

    def __str__(self) -> str:
        return "\n".join(map(str, self.problems))


def build_feed_error(message: str, line_number: int | None = None) -> FeedError:
    return FeedError([FeedProblem(message, line_number)])


@dataclass
class FeedWarning:
    """All warnings of one kind about one field."""

    kind: WarningKind
    field: str | None
    count: int = 0
    examples: list[FeedProblem] = dataclasses.field(default_factory=list)


class WarningLog:
    def __init__(self) -> None:
        self._groups: dict[tuple[WarningKind, str | None], FeedWarning] = {}

    def add_warning(self, kind: WarningKind, problem: FeedProblem) -> None:
        field = problem.field and LIST_INDEX_PATTERN.sub("", problem.field)
        if (kind, field) not in self._groups and len(self._groups) >= MAX_WARNING_GROUP_COUNT:
            field = None
        group = self._groups.setdefault((kind, field), FeedWarning(kind, field))
        group.count += 1
        if len(group.examples) < MAX_EXAMPLE_COUNT:
            group.examples.append(problem)

    def list_warnings(self) -> list[FeedWarning]:
        return list(self._groups.values())


def format_warnings(warnings: Sequence[FeedWarning]) -> list[str]:
    lines = []
    for warning in warnings:
        subject = f" ({warning.field})" if warning.field else ""
        lines.append(f"{warning.count:,} × {warning.kind.replace('-', ' ')}{subject}")
        lines.extend(f"  {example}" for example in warning.examples)
    return lines
