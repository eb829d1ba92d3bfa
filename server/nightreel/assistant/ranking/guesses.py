"""Ranks titles against a remembered scene."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from nightreel.assistant.limits import build_criterion_mask
from nightreel.assistant.meaning import load_meaning_model
from nightreel.assistant.phrases import infer_tags
from nightreel.assistant.resources import read_toml
from nightreel.assistant.state import ConversationState, Criterion
from nightreel.assistant.subjects import SubjectFinder
from nightreel.index.arrays import BoolArray, FloatArray, IntArray
from nightreel.recommendations.selection import select_top
from nightreel.recommendations.viewer import Viewer

MAX_GUESS_COUNT = 3
MAX_REJECTED_COUNT = 60
MAX_LOG_VOTE_COUNT = 9.0
DEFAULT_POPULARITY = 0.8
MATCHED_HINT_TYPES = ("genre", "kind", "origin", "person")
BRIEF_FEATURES = ("full_text", "best_scene", "meaning", "tags", "popularity", "is_in_feed")
# The total term weight at which a description counts as half brief and half detailed.
HALF_BRIEF_TERM_WEIGHT = 25.0
MIN_CONFIDENT_MARGIN = 2.0
MAX_RUNNER_UP_GAP = 5.0
WEIGHT_BY_FEATURE: dict[str, float] = read_toml("scene_weights.toml")


@dataclass(frozen=True)
class Guesses:
    subject_indices: list[int]
    is_confident: bool


def compute_year_distances(years: IntArray, hints: list[Criterion]) -> FloatArray:
    eras = [hint for hint in hints if hint.type == "era"]
    first_year = min((era.minimum or 0 for era in eras), default=0)
    last_year = max((era.maximum or np.inf for era in eras), default=np.inf)
    distances = np.maximum(np.maximum(first_year - years, years - last_year), 0)
    return np.asarray(np.log1p(distances), dtype=np.float32)


def compute_scene_features(viewer: Viewer, state: ConversationState) -> dict[str, FloatArray]:
    """Return values for every subject. Memory is vague, so no hint rules one out."""
    titles, subjects, index = viewer.titles, viewer.catalogue.subjects, viewer.catalogue.assistant
    description, hints = state.scene_description or "", state.scene_hints
    match = index.scenes.match_description(description)

    def pad_values(values: FloatArray | BoolArray, default: float) -> FloatArray:
        """`default` stands for the subjects that are in no feed."""
        widths = (0, len(subjects.names) - titles.count)
        return np.pad(values.astype(np.float32), widths, constant_values=default)

    vector = load_meaning_model().embed_request([description], description)
    is_series = any(hint.value == "series" for hint in hints)
    features = {
        "full_text": match.full_text,
        "coverage": match.full_text_coverage**2,
        "best_scene": match.best_scene,
        "meaning": index.meanings.score_subjects(vector),
        "tags": pad_values(index.phrases.tags.compute_maximum(infer_tags(vector)), 0),
        "has_note": subjects.descriptors.is_present.astype(np.float32),
        "is_in_feed": pad_values(np.ones(titles.count, np.float32), 0),
        "year_distance": compute_year_distances(subjects.years, hints),
        "is_film": subjects.kinds.count_matches([] if is_series else ["movie"]),
        "log_votes": pad_values(np.log1p(titles.vote_counts), np.inf).clip(max=MAX_LOG_VOTE_COUNT),
        "popularity": pad_values(titles.popularity, DEFAULT_POPULARITY),
        "hints": np.zeros_like(match.full_text),
    }
    for hint in {hint.value: hint for hint in hints if hint.type in MATCHED_HINT_TYPES}.values():
        features["hints"] += pad_values(build_criterion_mask(viewer, hint), 0.5)
    brevity = np.float32(1 / (1 + (match.total_weight / HALF_BRIEF_TERM_WEIGHT) ** 2))
    return features | {f"brief_{name}": brevity * features[name] for name in BRIEF_FEATURES}


def rank_guesses(
    finder: SubjectFinder, state: ConversationState, proposed_indices: Sequence[int]
) -> Guesses:
    features = compute_scene_features(finder.viewer, state)
    scores = np.sum([weight * features[name] for name, weight in WEIGHT_BY_FEATURE.items()], axis=0)
    is_candidate = ~np.pad(finder.viewer.is_excluded, (0, len(scores) - finder.viewer.titles.count))
    rejected = finder.find_by_keys(state.shown_title_ids[-MAX_REJECTED_COUNT:])
    is_candidate[[subject.index for subject in rejected]] = False
    ranked = select_top(scores, is_candidate & (features["full_text"] > 0), MAX_GUESS_COUNT)
    proposed = [index for index in proposed_indices if is_candidate[index]]
    indices = list(dict.fromkeys(proposed + ranked))[:MAX_GUESS_COUNT]
    margins = -np.diff(scores[indices])
    if ranked and not proposed:
        indices = ranked[: 1 + int((margins.cumsum() <= MAX_RUNNER_UP_GAP).sum())]
    return Guesses(indices, is_confident=bool((margins[:1] >= MIN_CONFIDENT_MARGIN).all()))
