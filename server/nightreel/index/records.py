"""The title rows from which the index is built."""

from collections.abc import Sequence
from dataclasses import dataclass, fields
from datetime import date
from itertools import starmap
from typing import Any

from sqlalchemy import Connection, select

from nightreel.catalogue.models import TitleRow
from nightreel.guide.schemas import GuideNote

FETCH_SIZE = 1_000
# A title's index is its position in this order.
TITLE_ORDER = (
    TitleRow.vote_count.desc().nulls_last(),
    TitleRow.rating.desc().nulls_last(),
    TitleRow.id,
)


@dataclass(frozen=True, slots=True)
class TitleRecord:
    id: str
    kind: str
    name: str
    year: int
    original_name: str | None = None
    imdb_id: str | None = None
    poster_url: str | None = None
    backdrop_url: str | None = None
    tint_color: str | None = None
    rating: float | None = None
    vote_count: int | None = None
    runtime_min: int | None = None
    total_runtime_min: int | None = None
    seasons: int | None = None
    language: str | None = None
    age_rating: str | None = None
    release_date: date | None = None
    overview: str | None = None
    plot: str | None = None
    review: dict[str, Any] | None = None
    trivia: str | None = None
    genres: Sequence[str] = ()
    moods: Sequence[str] = ()
    keywords: Sequence[str] = ()
    countries: Sequence[str] = ()
    directors: Sequence[str] = ()
    cast: Sequence[str] = ()
    alternative_names: Sequence[str] = ()
    episode_counts: Sequence[int] = ()
    trailer_url: str | None = None
    note: GuideNote | None = None

    @property
    def descriptors(self) -> Sequence[str]:
        return self.note.descriptors if self.note else ()


def read_title_ids(connection: Connection) -> Sequence[str]:
    """Return the ids in the order of the title indices."""
    return connection.scalars(select(TitleRow.id).order_by(*TITLE_ORDER)).all()


def read_title_records(connection: Connection) -> list[TitleRecord]:
    """Sort the ids alone, because a sort of whole rows spills to PostgreSQL's disk."""
    names = [field.name for field in fields(TitleRecord) if field.name != "note"]
    statement = select(*(getattr(TitleRow, name) for name in names))
    rows = connection.execute(statement.execution_options(yield_per=FETCH_SIZE))
    record_by_id = {record.id: record for record in starmap(TitleRecord, rows)}
    return [record_by_id[title_id] for title_id in read_title_ids(connection)]
