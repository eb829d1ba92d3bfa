"""Streams the lines of a feed file, within limits."""

import gzip
import io
import zlib
from collections.abc import Iterator
from dataclasses import dataclass
from typing import IO

from nightreel.catalogue.feed_problems import build_feed_error

GZIP_MAGIC_NUMBER = b"\x1f\x8b"


@dataclass(frozen=True)
class FeedLimits:
    max_file_bytes: int = 2 * 1024**3
    max_expanded_characters: int = 2 * 1024**3
    max_line_characters: int = 1024**2
    max_line_count: int = 2_000_000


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
