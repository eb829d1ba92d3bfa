"""Ranks titles against a remembered scene."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from nightreel.assistant.limits import build_criterion_mask
from nightreel.assistant.state import ConversationState, Criterion
from nightreel.index.arrays import FloatArray
from nightreel.index.titles import TitleTable
from nightreel.recommendations.selection import select_top
from nightreel.recommendations.viewer import Viewer

MAX_GUESS_COUNT = 3
MAX_LOG_VOTE_COUNT = 9.0
# The total term weight at which a description counts as half brief and half detailed.
HALF_BRIEF_TERM_WEIGHT = 25.0
MIN_CONFIDENT_MARGIN = 1.2
MAX_RUNNER_UP_GAP = 5.0
# Coefficients of a log-linear model of which title is meant, tuned on the development scenes.
# A brief description is usually of a famous moment, so its features have weights of their own.
WEIGHT_BY_FEATURE = {
    "full_text": 3.0,
    "coverage": 4.0,
    "note": -0.7,
    "year_distance": -0.9,
    "genre": 2.0,
    "kind": 1.5,
    "origin": 2.0,
    "person": 2.0,
    "is_film": 1.9,
    "log_votes": 0.6,
    "popularity": -2.3,
    "brief_full_text": -0.8,
    "brief_note": 1.4,
    "brief_best_scene": 2.7,
    "brief_popularity": 5.8,
}


@dataclass(frozen=True)
class Guesses:
    title_indices: list[int]
    is_confident: bool


def compute_year_distances(titles: TitleTable, eras: list[Criterion]) -> FloatArray:
    first_year = min((era.minimum or 0 for era in eras), default=0)
    last_year = max((era.maximum or np.inf for era in eras), default=np.inf)
    distances = np.maximum(np.maximum(first_year - titles.years, titles.years - last_year), 0)
    return np.asarray(np.log1p(distances), dtype=np.float32)


def compute_scene_features(viewer: Viewer, state: ConversationState) -> dict[str, FloatArray]:
    """Memory is vague, so no hint rules a title out."""
    titles, index = viewer.titles, viewer.catalogue.assistant
    description = state.scene_description or ""
    match = index.scenes.match_description(description)
    hint_values = {hint.value for hint in state.scene_hints}
    features = {
        "full_text": match.full_text,
        "coverage": match.full_text_coverage**2,
        "note": match.note,
        "best_scene": match.best_scene,
        "year_distance": compute_year_distances(
            titles, [hint for hint in state.scene_hints if hint.type == "era"]
        ),
        "is_film": titles.kinds.count_matches([] if "series" in hint_values else ["movie"]),
        "log_votes": np.minimum(np.log1p(titles.vote_counts, dtype=np.float32), MAX_LOG_VOTE_COUNT),
        "popularity": titles.popularity,
    }
    for hint_type in ("genre", "kind", "origin", "person"):
        features[hint_type] = np.zeros(titles.count, dtype=np.float32)
        for hint in {
            hint.value: hint for hint in state.scene_hints if hint.type == hint_type
        }.values():
            features[hint_type] += build_criterion_mask(viewer, hint)
    brevity = np.float32(1 / (1 + (match.total_weight / HALF_BRIEF_TERM_WEIGHT) ** 2))
    for name in ("full_text", "note", "best_scene", "popularity"):
        features[f"brief_{name}"] = brevity * features[name]
    return features


def rank_guesses(
    viewer: Viewer, state: ConversationState, proposed_indices: Sequence[int]
) -> Guesses:
    titles = viewer.titles
    features = compute_scene_features(viewer, state)
    scores = np.sum([weight * features[name] for name, weight in WEIGHT_BY_FEATURE.items()], axis=0)
    is_rejected = titles.build_mask(titles.find_indices(state.shown_title_ids))
    is_candidate = ~is_rejected & ~viewer.is_excluded
    ranked = select_top(scores, is_candidate & (features["full_text"] > 0), MAX_GUESS_COUNT)
    proposed = [index for index in proposed_indices if is_candidate[index]]
    title_indices = list(dict.fromkeys(proposed + ranked))[:MAX_GUESS_COUNT]
    margins = -np.diff(scores[title_indices])
    if ranked and not proposed:
        min_score = scores[ranked[0]] - MAX_RUNNER_UP_GAP
        title_indices = [index for index in ranked if scores[index] >= min_score]
    return Guesses(title_indices, is_confident=bool((margins[:1] >= MIN_CONFIDENT_MARGIN).all()))
