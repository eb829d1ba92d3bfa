"""Loads the sample catalogue through the real importer."""

import datetime
import json
from collections.abc import Iterator, Sequence
from pathlib import Path

from sqlalchemy import Connection

from dev.sample import build_sample_feed
from nightreel.catalogue.feed_reader import FeedLimits, read_lines
from nightreel.catalogue.importer import ImportOptions, import_feed
from nightreel.catalogue.state import get_catalogue_state, lock_catalogue


def read_sample_lines(today: datetime.date, extra_paths: Sequence[Path]) -> Iterator[str]:
    yield from map(json.dumps, build_sample_feed(today))
    for path in extra_paths:
        yield from read_lines(path.open("rb"), FeedLimits())


def load_sample(
    connection: Connection,
    today: datetime.date,
    guide_directory: Path,
    extra_paths: Sequence[Path] = (),
) -> bool:
    """Load the sample dated relative to `today`, and return False if a real catalogue exists."""
    lock_catalogue(connection)
    state = get_catalogue_state(connection)
    if state.version > 0 and not state.is_sample:
        return False
    options = ImportOptions(is_sample=True, today=today)
    import_feed(connection, read_sample_lines(today, extra_paths), options, guide_directory)
    return True
