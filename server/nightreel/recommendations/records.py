"""The catalogue rows from which a snapshot is built."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import date


@dataclass(frozen=True, slots=True)
class OfferRecord:
    """A subscription or free offer. Rent and buy offers never reach the snapshot."""

    platform_id: str
    region: str
    is_in_bundle: bool = False
    added_on: date | None = None
    leaving_on: date | None = None


@dataclass(frozen=True, slots=True)
class TitleRecord:
    id: str
    kind: str
    name: str
    year: int
    original_name: str | None = None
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
    genres: Sequence[str] = ()
    moods: Sequence[str] = ()
    keywords: Sequence[str] = ()
    countries: Sequence[str] = ()
    directors: Sequence[str] = ()
    cast: Sequence[str] = ()
    has_trivia: bool = False
    has_backdrop: bool = False
    offers: Sequence[OfferRecord] = ()


RecordReader = Callable[[], Iterable[TitleRecord]]
"""Streams every title. Each call yields the same titles in the same order."""
