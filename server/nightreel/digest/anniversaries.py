"""Finds each date's anniversary: a release on that day, else that week, month or year."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

import numpy as np
from babel.dates import format_date

from nightreel.digest.sections import SectionDraft
from nightreel.recommendations.arrays import BoolArray, FloatArray, IntArray
from nightreel.recommendations.reasons import describe_merits
from nightreel.recommendations.selection import add_noise, select_top
from nightreel.recommendations.snapshot import CatalogueSnapshot
from nightreel.recommendations.viewer import Viewer

WEEK_RADIUS_DAYS = 3
DAYS_IN_YEAR = 365.2425
# Calendar days are numbered as in a leap year, so that 29 February has a number of its own.
LEAP_YEAR = 2000
DAYS_IN_LEAP_YEAR = 366
MONTH_START_DAYS = np.cumsum([0, 31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30], dtype=np.int32)

FILM_BONUS = 0.3
LIKED_BONUS = 0.2
ROUND_AGE_BONUS = 0.05
REPEAT_PENALTY = 2
YEAR_ONLY_NOISE = 0.3


@dataclass(frozen=True)
class _Releases:
    """One element per title with a release date."""

    title_indices: IntArray
    months: IntArray
    calendar_days: IntArray
    ordinals: IntArray


def _list_releases(snapshot: CatalogueSnapshot) -> _Releases:
    title_indices = np.flatnonzero(~np.isnat(snapshot.release_dates)).astype(np.int32)
    dates = snapshot.release_dates[title_indices]
    month_starts = dates.astype("datetime64[M]")
    month_indices = month_starts.astype(np.int32) % 12
    return _Releases(
        title_indices=title_indices,
        months=month_indices + 1,
        calendar_days=MONTH_START_DAYS[month_indices] + (dates - month_starts).astype(np.int32),
        ordinals=dates.astype(np.int32) + date(1970, 1, 1).toordinal(),
    )


def _score_titles(viewer: Viewer) -> FloatArray:
    snapshot = viewer.snapshot
    scores = snapshot.quality.copy()
    scores[snapshot.kinds.build_mask(["movie"])] += FILM_BONUS
    scores[viewer.liked_indices] += LIKED_BONUS
    scores[viewer.is_excluded] = -np.inf
    return scores


class _AnniversaryFinder:
    def __init__(self, viewer: Viewer) -> None:
        self._snapshot = viewer.snapshot
        self._releases = _list_releases(viewer.snapshot)
        self._scores = _score_titles(viewer)

    def find_on_day(self, day: date) -> SectionDraft | None:
        return self._find_release(day, self._measure_distances(day) == 0, "On this day · {year}")

    def find_nearby(self, day: date) -> SectionDraft | None:
        is_this_week = self._measure_distances(day) <= WEEK_RADIUS_DAYS
        is_this_month = self._releases.months == day.month
        return (
            self._find_release(day, is_this_week, "This week in {year}")
            or self._find_release(day, is_this_month, "This month in {year}")
            or self._find_year(day)
        )

    def _measure_distances(self, day: date) -> IntArray:
        """Return the days between `day` and each release's anniversary, across New Year too."""
        calendar_day = day.replace(year=LEAP_YEAR).timetuple().tm_yday - 1
        distances = np.abs(self._releases.calendar_days - calendar_day)
        return np.asarray(np.minimum(distances, DAYS_IN_LEAP_YEAR - distances), dtype=np.int32)

    def _find_release(self, day: date, mask: BoolArray, label: str) -> SectionDraft | None:
        title_indices = self._releases.title_indices[mask]
        ages = np.rint((day.toordinal() - self._releases.ordinals[mask]) / DAYS_IN_YEAR)
        scores = self._scores[title_indices]
        scores[ages % 5 == 0] += ROUND_AGE_BONUS
        for best in select_top(scores, ages >= 1, 1):
            title_index = int(title_indices[best])
            release_date: date = self._snapshot.release_dates[title_index].item()
            return self._draft_section(
                title_index,
                label.format(year=release_date.year),
                f"turns {ages[best]:.0f}",
                f"It came out on {format_date(release_date, 'd MMMM y', locale='en_GB')}.",
            )
        return None

    def _find_year(self, day: date) -> SectionDraft | None:
        scores = add_noise(self._scores, YEAR_ONLY_NOISE, seed=day.toordinal())
        for title_index in select_top(scores, self._snapshot.years < day.year, 1):
            year = int(self._snapshot.years[title_index])
            predicate = f"turns {day.year - year} this year"
            opening = f"It came out in {year}."
            return self._draft_section(title_index, f"Back in {year}", predicate, opening)
        return None

    def _draft_section(
        self, title_index: int, label: str, predicate: str, opening: str
    ) -> SectionDraft:
        self._scores[title_index] -= REPEAT_PENALTY
        headline = f"{self._snapshot.names[title_index]} {predicate}"
        text = f"{opening} {describe_merits(self._snapshot, title_index)}"
        return SectionDraft(title_index, label, headline, text)


def find_anniversaries(viewer: Viewer, dates: Sequence[date]) -> list[SectionDraft | None]:
    """Return one anniversary per date, or None where no title is a year old."""
    finder = _AnniversaryFinder(viewer)
    # Exact days go first, so that a nearby day prefers a title that has no day of its own.
    exact_sections = [finder.find_on_day(day) for day in dates]
    return [
        section or finder.find_nearby(day)
        for day, section in zip(dates, exact_sections, strict=True)
    ]
