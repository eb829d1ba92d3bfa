"""Streams and validates a JSON Lines feed."""

import gzip
import io
import zlib
from collections.abc import Collection, Iterable, Iterator, Sequence
from dataclasses import dataclass
from typing import IO

from pydantic import ValidationError
from pydantic_core import ErrorDetails

from nightreel.api.errors import format_field_path
from nightreel.catalogue.feed_schemas import FeedTitle

GZIP_MAGIC_NUMBER = b"\x1f\x8b"
MAX_PROBLEM_COUNT = 20


@dataclass(frozen=True)
class FeedLimits:
    max_file_bytes: int = 2 * 1024**3
    max_expanded_characters: int = 2 * 1024**3
    max_line_characters: int = 1024**2
    max_line_count: int = 2_000_000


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


def open_text(file: IO[bytes], limits: FeedLimits) -> IO[str]:
    if file.seek(0, io.SEEK_END) > limits.max_file_bytes:
        raise build_feed_error(f"The file exceeds the limit of {limits.max_file_bytes:,} bytes.")
    file.seek(0)
    is_compressed = file.read(len(GZIP_MAGIC_NUMBER)) == GZIP_MAGIC_NUMBER
    file.seek(0)
    if is_compressed:
        return gzip.open(file, "rt", encoding="utf-8-sig")
    return io.TextIOWrapper(file, encoding="utf-8-sig")


def limit_lines(text: IO[str], limits: FeedLimits) -> Iterator[str]:
    character_count = 0
    line_count = 0
    while line := text.readline(limits.max_line_characters + 1):
        character_count += len(line)
        line_count += 1
        if len(line) > limits.max_line_characters:
            raise build_feed_error(
                f"The line exceeds the limit of {limits.max_line_characters:,} characters. "
                "A feed has one JSON object per line.",
                line_count,
            )
        if character_count > limits.max_expanded_characters:
            raise build_feed_error(
                f"The expanded feed exceeds the limit of {limits.max_expanded_characters:,} "
                "characters."
            )
        if line_count > limits.max_line_count:
            raise build_feed_error(
                f"The feed exceeds the limit of {limits.max_line_count:,} lines."
            )
        yield line


def read_lines(file: IO[bytes], limits: FeedLimits) -> Iterator[str]:
    """Yield the lines of a seekable, optionally gzipped UTF-8 file, and close it."""
    try:
        with open_text(file, limits) as text:
            yield from limit_lines(text, limits)
    except UnicodeDecodeError:
        raise build_feed_error("The file is not UTF-8 text. Save it as UTF-8.") from None
    except (EOFError, gzip.BadGzipFile, zlib.error):
        raise build_feed_error("The gzip file is truncated or corrupt.") from None


def describe_error(detail: ErrorDetails) -> str:
    if detail["type"] == "json_invalid":
        # The JSON parser sees one line at a time, so its own line number is always 1.
        return f"{detail['msg'].replace('line 1 ', '')}. A feed has one JSON object per line."
    if detail["type"].startswith("date_from"):
        return "Input should be a date in the form YYYY-MM-DD"
    return detail["msg"]


def list_line_problems(error: ValidationError, line_number: int) -> list[FeedProblem]:
    return [
        FeedProblem(describe_error(detail), line_number, format_field_path(detail))
        for detail in error.errors()
    ]


def list_foreign_offers(
    title: FeedTitle, line_number: int, platform_ids: Collection[str]
) -> list[FeedProblem]:
    return [
        FeedProblem(
            f"This provider may not change offers on '{offer.platform_id}'",
            line_number,
            f"availability.{index}.platformId",
        )
        for index, offer in enumerate(title.availability)
        if offer.platform_id not in platform_ids
    ]


def parse_feed(lines: Iterable[str], platform_ids: Collection[str]) -> Iterator[FeedTitle]:
    """Yield the titles, or raise `FeedError` listing the invalid lines.

    An offer on a platform outside `platform_ids` is invalid.
    """
    problems: list[FeedProblem] = []
    line_numbers_by_id: dict[str, int] = {}
    for line_number, line in enumerate(lines, start=1):
        if len(problems) >= MAX_PROBLEM_COUNT:
            break
        if not (content := line.strip()):
            continue
        try:
            title = FeedTitle.model_validate_json(content)
        except ValidationError as error:
            problems.extend(list_line_problems(error, line_number))
            continue
        first_line_number = line_numbers_by_id.setdefault(title.id, line_number)
        if first_line_number != line_number:
            message = f"'{title.id}' is already on line {first_line_number}"
            problems.append(FeedProblem(message, line_number, "id"))
        problems.extend(list_foreign_offers(title, line_number, platform_ids))
        if not problems:
            yield title
    if problems:
        raise FeedError(problems[:MAX_PROBLEM_COUNT])
    if not line_numbers_by_id:
        raise build_feed_error("The feed has no titles.")
