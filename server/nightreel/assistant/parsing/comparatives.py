"""Turns "shorter" or "older" into a bound at the median of the titles on show."""

from collections.abc import Sequence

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
from nightreel.recommendations.arrays import FloatArray, IntArray
from nightreel.recommendations.snapshot import CatalogueSnapshot

MINUTE_STEP = 5
MIN_SERIES_HOURS = 2
# With nothing on show, a comparative stands for one of the vocabulary's phrases.
PHRASE_BY_COMPARATIVE = {"shorter": "short", "longer": "long", "older": "old", "newer": "modern"}


def _find_median(values: FloatArray | IntArray, title_indices: Sequence[int]) -> int | None:
    known_values = [value for value in values[list(title_indices)].tolist() if not np.isnan(value)]
    return int(np.median(known_values)) if known_values else None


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


def resolve_comparative(
    comparative: str, snapshot: CatalogueSnapshot, shown_indices: Sequence[int]
) -> Criterion:
    if comparative in ("older", "newer"):
        if year := _find_median(snapshot.years, shown_indices):
            return build_era_before(year) if comparative == "older" else build_era_since(year + 1)
    else:
        is_shorter = comparative == "shorter"
        films = [index for index in shown_indices if snapshot.kinds.get_labels(index) != ["series"]]
        if minutes := _find_median(snapshot.runtimes, films):
            return _bound_film_length(minutes, is_shorter=is_shorter)
        if minutes := _find_median(snapshot.total_runtimes, shown_indices):
            return _bound_series_length(minutes, is_shorter=is_shorter)
    return get_criterion(PHRASE_BY_COMPARATIVE[comparative])
