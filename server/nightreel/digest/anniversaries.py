"""Finds each date's anniversary: a release on that day, else that week, month or year."""

import calendar
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta

import numpy as np
from babel.dates import format_date

from nightreel.api.scheduling import yield_to_other_requests
from nightreel.digest.sections import SectionDraft
from nightreel.index.arrays import DateArray, FloatArray, IntArray
from nightreel.index.catalogue_index import CatalogueIndex
from nightreel.recommendations.reasons import describe_title
from nightreel.recommendations.selection import add_noise, select_top
from nightreel.recommendations.viewer import Viewer

WEEK_RADIUS_DAYS = 3
MEAN_DAYS_IN_YEAR = 365.2425
# Calendar days are numbered as in a leap year, so that 29 February has a number of its own.
DAYS_IN_LEAP_YEAR = 366
MONTH_START_DAYS = np.cumsum([0, 31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30], dtype=np.int32)

FILM_BONUS = 0.3
LIKED_BONUS = 0.2
ROUND_AGE_BONUS = 0.05
YEAR_ONLY_NOISE = 0.3
# Scores span less than 2, so a fresh release from this month beats a repeat from this week.
WEEK_BONUS = 2
REPEAT_PENALTY = 4
# Outweighs the rest, so a title falls on consecutive days only when the month has no other.
CONSECUTIVE_PENALTY = 200
ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class _Anniversary:
    title_index: int
    label_prefix: str
    age: int


def _score_titles(viewer: Viewer) -> FloatArray:
    scores = viewer.titles.quality.copy()
    scores[viewer.titles.kinds.build_mask(["movie"])] += FILM_BONUS
    scores[viewer.liked_indices] += LIKED_BONUS
    scores[viewer.is_excluded] = -np.inf
    return scores


def _number_calendar_days(dates: DateArray) -> IntArray:
    month_starts = dates.astype("datetime64[M]")
    start_days = MONTH_START_DAYS[month_starts.astype(np.int32) % 12]
    return np.asarray(start_days + (dates - month_starts).astype(np.int32), dtype=np.int32)


def _list_adjacent_titles(plan: dict[date, _Anniversary], day: date) -> list[int]:
    """Return the title indices planned for the day before `day` and the day after."""
    return [plan[other].title_index for other in (day - ONE_DAY, day + ONE_DAY) if other in plan]


def _plan_month(
    catalogue: CatalogueIndex, title_scores: FloatArray, year: int, month: int
) -> dict[date, _Anniversary]:
    """Spread the releases over a whole month, so that no date depends on which were requested."""
    days = [date(year, month, number + 1) for number in range(calendar.monthrange(year, month)[1])]
    title_indices = np.flatnonzero(~np.isnat(catalogue.titles.release_dates))
    # Days from the first of the month to each anniversary, negative just before it.
    offsets = _number_calendar_days(catalogue.titles.release_dates[title_indices])
    offsets += WEEK_RADIUS_DAYS - MONTH_START_DAYS[month - 1]
    offsets = offsets % DAYS_IN_LEAP_YEAR - WEEK_RADIUS_DAYS
    is_nearby = offsets < len(days) + WEEK_RADIUS_DAYS
    title_indices, offsets = title_indices[is_nearby], offsets[is_nearby]

    elapsed_days = np.datetime64(days[0]) - catalogue.titles.release_dates[title_indices]
    ages = np.rint((elapsed_days.astype(np.int32) + offsets) / MEAN_DAYS_IN_YEAR).astype(np.int32)
    scores = title_scores[title_indices]
    scores[ages % 5 == 0] += ROUND_AGE_BONUS
    scores[ages < 1] = -np.inf
    is_this_month = (offsets >= 0) & (offsets < len(days))

    plan = {}
    # Exact days go first, so that the other days prefer titles that have no day of their own.
    for offset, day in enumerate(days):
        for best in select_top(scores, offsets == offset, 1):
            plan[day] = _Anniversary(int(title_indices[best]), "On this day ·", int(ages[best]))
            scores[best] -= REPEAT_PENALTY
    for day in sorted(set(days).difference(plan)):
        is_this_week = np.abs(offsets - (day.day - 1)) <= WEEK_RADIUS_DAYS
        day_scores = np.where(is_this_week, scores + WEEK_BONUS, scores)
        day_scores[np.isin(title_indices, _list_adjacent_titles(plan, day))] -= CONSECUTIVE_PENALTY
        if day in (days[0], days[-1]):
            # The adjacent month is planned separately, and may use its own titles a day away.
            day_scores[~is_this_month] -= CONSECUTIVE_PENALTY
        for best in select_top(day_scores, is_this_week | is_this_month, 1):
            label_prefix = "This week in" if is_this_week[best] else "This month in"
            plan[day] = _Anniversary(int(title_indices[best]), label_prefix, int(ages[best]))
            scores[best] -= REPEAT_PENALTY
    return plan


def _draft_dated_section(catalogue: CatalogueIndex, anniversary: _Anniversary) -> SectionDraft:
    title_index = anniversary.title_index
    release_date: date = catalogue.titles.release_dates[title_index].item()
    release_day = format_date(release_date, "d MMMM y", locale="en_GB")
    return SectionDraft(
        title_index,
        label=f"{anniversary.label_prefix} {release_date.year}",
        headline=f"{catalogue.titles.names[title_index]} turns {anniversary.age}",
        text=f"It came out on {release_day}. {describe_title(catalogue, title_index)}",
    )


def _draft_year_section(
    catalogue: CatalogueIndex, title_scores: FloatArray, day: date
) -> SectionDraft | None:
    scores = add_noise(title_scores, YEAR_ONLY_NOISE, seed=day.toordinal())
    for title_index in select_top(scores, catalogue.titles.years < day.year, 1):
        year = int(catalogue.titles.years[title_index])
        return SectionDraft(
            title_index,
            label=f"Back in {year}",
            headline=f"{catalogue.titles.names[title_index]} turns {day.year - year} this year",
            text=describe_title(catalogue, title_index),
        )
    return None


def find_anniversaries(viewer: Viewer, dates: Sequence[date]) -> list[SectionDraft | None]:
    """Return one anniversary per date, or None where no title is a year old."""
    catalogue, scores = viewer.catalogue, _score_titles(viewer)
    plan: dict[date, _Anniversary] = {}
    for year, month in {(day.year, day.month) for day in dates}:
        yield_to_other_requests()
        plan |= _plan_month(catalogue, scores, year, month)
    return [
        _draft_dated_section(catalogue, plan[day])
        if day in plan
        else _draft_year_section(catalogue, scores, day)
        for day in dates
    ]
