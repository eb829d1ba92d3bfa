"""Ranks titles against a remembered scene."""

from dataclasses import dataclass
from typing import Literal

import numpy as np

from nightreel.assistant.request import Group, LabelField, Request
from nightreel.index.arrays import FloatArray
from nightreel.index.catalogue_index import CatalogueIndex
from nightreel.recommendations.selection import select_top

MAX_GUESS_COUNT = 3
# Coefficients of a log-linear model of which title is meant, tuned on the development scenes.
TEXT_WEIGHT = 2.9
YEAR_DISTANCE_WEIGHT = 0.8
GENRE_WEIGHT = 1.4
KIND_WEIGHT = 0.9
PERSON_WEIGHT = 3.0
FAME_WEIGHT = 0.5
MAX_FAME = 9.0
# The lead of the first guess over the second.
MIN_CERTAIN_MARGIN = 4.0
MIN_LIKELY_MARGIN = 1.5
MIN_CERTAIN_COVERAGE = 0.6
MIN_LIKELY_COVERAGE = 0.4
MAX_RUNNER_UP_GAP = 5.0

Confidence = Literal["certain", "likely", "unsure"]


@dataclass(frozen=True)
class Guesses:
    title_indices: list[int]
    confidence: Confidence


def _score_years(snapshot: CatalogueIndex, request: Request) -> FloatArray:
    """Penalise titles outside the years mentioned. Memory is vague, so none is ruled out."""
    bounds = [item.any_of[0] for item in request.select_criteria("era")]
    years = snapshot.titles.years
    first_year = min((bound.at_least.get("years", 0) for bound in bounds), default=0)
    last_year = max((bound.at_most.get("years", np.inf) for bound in bounds), default=np.inf)
    distances = np.maximum(np.maximum(first_year - years, years - last_year), 0)
    return np.asarray(-np.log1p(distances), dtype=np.float32)


def _list_labels(request: Request, group: Group, *field_names: LabelField) -> list[str]:
    criteria = request.select_criteria(group)
    return [label for item in criteria for name in field_names for label in item.list_labels(name)]


def _score_hints(snapshot: CatalogueIndex, request: Request) -> FloatArray:
    people = _list_labels(request, "person", "cast", "directors")
    # Most half-remembered titles are films, whether or not the description says so.
    kinds = _list_labels(request, "kind", "kinds")
    kind_matches = snapshot.titles.kinds.count_matches(kinds) + snapshot.titles.kinds.count_matches(
        ["movie", *kinds]
    )
    scores = (
        PERSON_WEIGHT
        * (snapshot.titles.cast.build_mask(people) | snapshot.titles.directors.build_mask(people))
        + YEAR_DISTANCE_WEIGHT * _score_years(snapshot, request)
        + GENRE_WEIGHT
        * snapshot.titles.genres.count_matches(_list_labels(request, "genre", "genres"))
        + KIND_WEIGHT * kind_matches
        + FAME_WEIGHT * np.minimum(np.log1p(snapshot.titles.vote_counts), MAX_FAME)
    )
    return np.asarray(scores, dtype=np.float32)


def rank_guesses(snapshot: CatalogueIndex, request: Request) -> Guesses:
    matches = snapshot.assistant.texts.match_text(request.description)
    scores = TEXT_WEIGHT * matches.scores + _score_hints(snapshot, request)
    is_candidate = (matches.scores > 0) & ~snapshot.titles.build_mask(
        list(request.rejected_indices)
    )
    title_indices = select_top(scores, is_candidate, MAX_GUESS_COUNT)
    if not title_indices:
        return Guesses([], "unsure")
    best, *others = title_indices
    margin = scores[best] - scores[others[0]] if others else MIN_CERTAIN_MARGIN
    if margin < MIN_LIKELY_MARGIN or matches.coverage[best] < MIN_LIKELY_COVERAGE:
        return Guesses(title_indices, "unsure")
    plausible = [
        index for index in title_indices if scores[best] - scores[index] <= MAX_RUNNER_UP_GAP
    ]
    is_certain = margin >= MIN_CERTAIN_MARGIN and matches.coverage[best] >= MIN_CERTAIN_COVERAGE
    return Guesses(plausible, "certain" if is_certain else "likely")
