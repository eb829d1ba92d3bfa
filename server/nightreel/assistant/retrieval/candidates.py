"""Finds the titles that may be suggested for a request, or the reason why there are none."""

from dataclasses import dataclass, replace
from itertools import combinations
from typing import Literal

import numpy as np

from nightreel.assistant.request import Criterion, Group, Request
from nightreel.assistant.retrieval.grading import grade_criterion
from nightreel.index.arrays import BoolArray, FloatArray
from nightreel.recommendations.viewer import Viewer

SITTING_MINUTES = 60
POOR_RATING = 5.5
MAX_RELAXED_CLAUSE_COUNT = 3
# What a viewer is most likely to give up comes first.
RELAXATION_ORDER: tuple[Group, ...] = (
    "platform", "arrival", "acclaim", "score", "runtime", "era", "mood", "origin", "kind", "topic",
    "genre", "person", "certificate", "audience", "occasion",
)  # fmt: skip


@dataclass(frozen=True)
class Clause:
    """Criteria joined by "or", with each title's best grade among them."""

    criteria: tuple[Criterion, ...]
    grades: FloatArray

    @property
    def mask(self) -> BoolArray:
        return self.grades > 0


@dataclass(frozen=True)
class Candidates:
    mask: BoolArray
    clauses: list[Clause]


@dataclass(frozen=True)
class Shortfall:
    cause: Literal["exhausted", "watched", "elsewhere", "absent"]
    relaxable: Criterion | None
    """The criterion to offer to drop."""
    is_sufficient: bool = True
    """Dropping it alone gives results."""


def _counts_series(request: Request, criterion: Criterion) -> bool:
    """A time limit means one sitting: a series counts if asked for, or under an hour."""
    limit = criterion.any_of[0].at_most.get("runtimes", SITTING_MINUTES)
    is_requested = request.names_kind("series") or "series" in criterion.list_labels("kinds")
    return is_requested or limit < SITTING_MINUTES


def _build_clauses(viewer: Viewer, request: Request) -> list[Clause]:
    clauses: list[Clause] = []
    for criterion in request.criteria:
        grades = grade_criterion(viewer, criterion, request.criteria)
        if (
            criterion.group == "runtime"
            and not criterion.is_negated
            and not _counts_series(request, criterion)
        ):
            grades *= ~viewer.titles.kinds.build_mask(["series"])
        if criterion.is_alternative and clauses:
            previous = clauses.pop()
            clauses.append(
                Clause((*previous.criteria, criterion), np.maximum(previous.grades, grades))
            )
        else:
            clauses.append(Clause((criterion,), grades))
    return clauses


def _list_requirements(clauses: list[Clause]) -> list[Clause]:
    return [clause for clause in clauses if not clause.criteria[0].is_preference]


def _intersect_clauses(mask: BoolArray, clauses: list[Clause]) -> BoolArray:
    return np.asarray(np.logical_and.reduce([mask, *(clause.mask for clause in clauses)]))


def _build_scope_mask(viewer: Viewer, request: Request) -> BoolArray:
    """Return the titles that are related to a seed, or all titles when there is none."""
    if not request.subjects:
        return np.ones(viewer.titles.count, dtype=np.bool_)
    masks = [
        viewer.titles.build_mask(
            viewer.catalogue.find_similar(index, np.ones(viewer.titles.count, np.bool_)).tolist()
        )
        for index in request.subject_indices
    ]
    is_seed = viewer.titles.build_mask(request.subject_indices)
    return np.asarray(np.logical_or.reduce(masks) & ~is_seed)


def _build_unrejected_mask(viewer: Viewer, request: Request) -> BoolArray:
    return viewer.is_eligible & ~viewer.titles.build_mask(list(request.rejected_indices))


def retrieve_candidates(viewer: Viewer, request: Request) -> Candidates:
    clauses = _build_clauses(viewer, request)
    mask = _build_scope_mask(viewer, request) & _build_unrejected_mask(viewer, request)
    mask = _intersect_clauses(mask, _list_requirements(clauses))
    preferences = [clause.mask for clause in clauses if clause.criteria[0].is_preference]
    for preference in (*preferences, ~(viewer.titles.ratings < POOR_RATING)):
        if (mask & preference).any():
            mask &= preference
    return Candidates(mask, clauses)


def _find_relaxation(mask: BoolArray, requirements: list[Clause]) -> tuple[Criterion | None, bool]:
    """Return a criterion of the smallest set whose removal gives results, and if it is alone."""
    ordered = sorted(
        requirements,
        key=lambda clause: (
            clause.criteria[0].is_negated,
            RELAXATION_ORDER.index(clause.criteria[0].group),
        ),
    )
    for count in range(1, MAX_RELAXED_CLAUSE_COUNT + 1):
        for dropped in combinations(range(min(len(ordered), len(RELAXATION_ORDER))), count):
            kept = [clause for position, clause in enumerate(ordered) if position not in dropped]
            if _intersect_clauses(mask, kept).any():
                return ordered[dropped[0]].criteria[0], count == 1
    return (ordered[0].criteria[0] if ordered else None), False


def explain_shortfall(viewer: Viewer, request: Request, candidates: Candidates) -> Shortfall:
    requirements = _list_requirements(candidates.clauses)
    scope = _build_scope_mask(viewer, request)
    is_match = _intersect_clauses(scope, requirements)
    shortfall = Shortfall(
        "absent", *_find_relaxation(scope & _build_unrejected_mask(viewer, request), requirements)
    )
    if (is_match & viewer.is_eligible).any():
        return replace(shortfall, cause="exhausted")
    if (is_match & viewer.catalogue.offers.build_playable_mask(viewer.context)).any():
        return replace(shortfall, cause="watched")
    return replace(shortfall, cause="elsewhere") if is_match.any() else shortfall
