"""Turns "shorter" or "older" into a bound, relative to the titles on show."""

from collections.abc import Sequence
from dataclasses import replace

import numpy as np

from nightreel.assistant.parsing.durations import (
    MINUTES_PER_HOUR,
    build_minimum_length,
    build_time_limit,
    format_duration,
)
from nightreel.assistant.parsing.eras import build_era_before, build_era_since
from nightreel.assistant.parsing.vocabulary import get_criterion
from nightreel.assistant.request import Condition, Criterion
from nightreel.index.arrays import FloatArray, IntArray
from nightreel.index.catalogue_index import CatalogueIndex

MINUTE_STEP = 5
MIN_SERIES_HOURS = 2
# With nothing on show, a comparative stands for one of the vocabulary's phrases.
PHRASE_BY_COMPARATIVE = {"shorter": "short", "longer": "long", "older": "old", "newer": "modern"}


def _list_bounds(
    values: FloatArray | IntArray, title_indices: Sequence[int], *, is_lower: bool
) -> list[int]:
    """Return the median of the titles' known values, then the loosest of those values."""
    known = [value for value in values[list(title_indices)].tolist() if not np.isnan(value)]
    return [int(np.median(known)), int(max(known) if is_lower else min(known))] if known else []


def _bound_film_length(minutes: int, *, is_shorter: bool) -> Criterion:
    if is_shorter:
        minutes = minutes - minutes % MINUTE_STEP or minutes
        return build_time_limit(minutes - 1, f"under {format_duration(minutes)}")
    minutes += -minutes % MINUTE_STEP
    return build_minimum_length(minutes + 1, f"over {format_duration(minutes)}")


def _bound_series_length(minutes: int, *, is_shorter: bool) -> Criterion:
    hours = max(minutes // MINUTES_PER_HOUR, MIN_SERIES_HOURS) + (not is_shorter)
    bound = hours * MINUTES_PER_HOUR
    if is_shorter:
        condition = Condition(has={"kinds": ["series"]}, at_most={"total_runtimes": bound - 1})
        return Criterion("runtime", f"under {hours} hours in all", (condition,))
    condition = Condition(has={"kinds": ["series"]}, at_least={"total_runtimes": bound})
    return Criterion("runtime", f"of {hours} hours or more in all", (condition,))


def _list_criteria(
    comparative: str, snapshot: CatalogueIndex, shown: Sequence[int]
) -> list[Criterion]:
    is_lower = comparative in ("older", "shorter")
    if comparative in ("older", "newer"):
        years = _list_bounds(snapshot.titles.years, shown, is_lower=is_lower)
        return [build_era_before(year) if is_lower else build_era_since(year + 1) for year in years]
    films = [index for index in shown if snapshot.titles.kinds.get_labels(index) != ["series"]]
    if runtimes := _list_bounds(snapshot.titles.runtimes, films, is_lower=is_lower):
        return [_bound_film_length(minutes, is_shorter=is_lower) for minutes in runtimes]
    totals = _list_bounds(snapshot.titles.total_runtimes, shown, is_lower=is_lower)
    return [_bound_series_length(minutes, is_shorter=is_lower) for minutes in totals]


def resolve_comparative(
    comparative: str, snapshot: CatalogueIndex, shown_indices: Sequence[int]
) -> Criterion:
    """A title must beat one of those on show, and ranks first if it beats their median."""
    criteria = _list_criteria(comparative, snapshot, shown_indices)
    if not criteria:
        return get_criterion(PHRASE_BY_COMPARATIVE[comparative])
    preferred, required = criteria
    return replace(required, any_of=preferred.any_of + required.any_of)
