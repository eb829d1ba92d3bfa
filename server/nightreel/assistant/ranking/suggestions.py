"""Orders the titles that pass a request's limits."""

import json
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

import numpy as np

from nightreel.assistant.limits import WEEKEND_MINUTES
from nightreel.assistant.phrase_index import parse_phrase
from nightreel.assistant.ranking.features import MAX_SEED_COUNT, Features, Pool, build_pool
from nightreel.assistant.ranking.occasions import find_occasion
from nightreel.assistant.ranking.preferences import list_unwanted_phrases, list_wanted_phrases
from nightreel.assistant.resources import read_text
from nightreel.assistant.schemas import MAX_CARD_COUNT
from nightreel.assistant.state import ConversationState
from nightreel.assistant.subjects import SubjectFinder
from nightreel.index.arrays import BoolArray, FloatArray
from nightreel.index.titles import TitleTable
from nightreel.recommendations.selection import add_noise

WEIGHTS_FILE_NAME = "ranking_weights.json"
# The requests on which the weights are fitted have no viewer, so these are set by hand. Like the
# fitted scores, they are log odds.
TASTE_WEIGHT = 3.0
OPEN_REQUEST_WEIGHT = 8.0
OPEN_REQUEST_NOISE = 1.0
OCCASION_WEIGHT = 2.0
UNWANTED_PHRASE_WEIGHT = 8.0
DISLIKED_TITLE_WEIGHT = 3.0
AWKWARD_CONTENT_WEIGHT = 2.5
KNOWN_TOTAL_WEIGHT = 100.0
SAME_FRANCHISE_PENALTY = 2.5
SAME_DECADE_PENALTY = 0.15
SAME_POPULARITY_PENALTY = 0.1
POPULARITY_BAND_COUNT = 6
SHORTLIST_SIZE = 40
# On a short request, fit comes before fame. In a long one the tagged phrases are noisier, and
# people answer with better-known titles. The values for long requests are tuned on real ones.
SHORT_WORD_COUNT = 10
LONG_WORD_COUNT = 25
FACTORS_BY_GROUP = {
    "phrase": (1.3, 0.95),
    "phrase_beside_seeds": (1, 0.5),
    "seed": (1.2, 1.3),
    "prior": (0.7, 0.8),
}
LONG_REQUEST_WEIGHTS = {"prior_popularity": 3.0, "prior_answer_count": 0.55, "prior_rating": -0.6}
MIN_MATCH_STRENGTH = 0.3
CHECKED_CARD_COUNT = 3


@dataclass(frozen=True)
class Ranking:
    title_indices: list[int]
    unmatched_phrases: list[str]
    """The viewer's phrases, when the first titles match none of them."""
    occasion_remark: str | None


@cache
def load_weights() -> dict[str, float]:
    weights: dict[str, float] = json.loads(read_text(WEIGHTS_FILE_NAME))
    return weights


def score_features(features: Features, word_count: int) -> FloatArray:
    length = float(np.interp(word_count, (SHORT_WORD_COUNT, LONG_WORD_COUNT), (0, 1)))
    scores = np.zeros_like(features["prior_rating"])
    for name, values in features.items():
        group = name.partition("_")[0]
        group = "phrase_beside_seeds" if group == "phrase" and "seed_links" in features else group
        short_factor, long_factor = FACTORS_BY_GROUP.get(group, (1, 1))
        weight = load_weights()[name] * (short_factor + length * (long_factor - short_factor))
        scores += (weight + length * LONG_REQUEST_WEIGHTS.get(name, 0)) * values
    return scores


def score_aversions(finder: SubjectFinder, state: ConversationState) -> FloatArray:
    catalogue, titles = finder.viewer.catalogue, finder.viewer.titles
    penalties = np.zeros(titles.count, dtype=np.float32)
    for phrase in list_unwanted_phrases(state):
        match = catalogue.assistant.phrases.match_phrase(phrase)
        penalties += UNWANTED_PHRASE_WEIGHT * (match.strength + match.meaning / 4)
    disliked = state.select_criteria("title", is_negated=True)[:MAX_SEED_COUNT]
    for subject in finder.find_by_keys(criterion.value for criterion in disliked):
        penalties += DISLIKED_TITLE_WEIGHT * catalogue.likeness.score_descriptors(subject.index)
    if any(company.value == "parents" for company in state.select_criteria("company")):
        for scale in ("sex", "gore"):
            levels = np.nan_to_num(titles.advisory_levels[scale], nan=2)
            penalties += AWKWARD_CONTENT_WEIGHT * np.maximum(levels - 1, 0)
    return penalties


def select_mixed(titles: TitleTable, pool: Pool, scores: FloatArray) -> list[int]:
    """Take the best title in turn, after penalising those that resemble the ones already taken."""
    positions = np.argsort(-scores, kind="stable")[:SHORTLIST_SIZE]
    indices, scores = pool.title_indices[positions], scores[positions].copy()
    franchises = np.array(
        [titles.franchises.get_first_label(index) or str(index) for index in indices]
    )
    groups = (
        (franchises, SAME_FRANCHISE_PENALTY),
        (titles.years[indices] // 10, SAME_DECADE_PENALTY),
        (np.floor(titles.popularity[indices] * POPULARITY_BAND_COUNT), SAME_POPULARITY_PENALTY),
    )
    selected = []
    for _ in range(min(MAX_CARD_COUNT, len(indices))):
        best = int(scores.argmax())
        selected.append(int(indices[best]))
        scores[best] = -np.inf
        for values, penalty in groups:
            scores -= penalty * (values == values[best])
    return selected


def rank_suggestions(
    finder: SubjectFinder,
    state: ConversationState,
    candidates: BoolArray,
    proposed_indices: Sequence[int],
) -> Ranking:
    viewer, titles = finder.viewer, finder.viewer.titles
    wanted = list_wanted_phrases(state)
    seeds = finder.find_by_keys(criterion.value for criterion in state.select_criteria("title"))
    is_open = not seeds and not state.select_criteria("quality", "company", "age")
    taste_weight = OPEN_REQUEST_WEIGHT if is_open else TASTE_WEIGHT * bool(viewer.liked_indices)
    adjustments = taste_weight * viewer.scores - score_aversions(finder, state)
    base_scores = viewer.scores
    if state.select_criteria("weekend"):
        bonus = KNOWN_TOTAL_WEIGHT * (titles.total_runtimes <= WEEKEND_MINUTES).astype(np.float32)
        adjustments, base_scores = adjustments + bonus, base_scores + bonus
    pool = build_pool(viewer.catalogue, wanted, seeds, candidates, base_scores)
    scores = adjustments[pool.title_indices]
    scores += score_features(pool.features, state.word_count)

    remark = None
    if is_open:
        scores = add_noise(scores, OPEN_REQUEST_NOISE, viewer.today)
    if is_open and not state.criteria and (occasion := find_occasion(viewer.context)):
        match = viewer.catalogue.assistant.phrases.match_phrase(parse_phrase(occasion.phrase))
        first_position = scores.argmax()
        scores += OCCASION_WEIGHT * match.strength[pool.title_indices]
        if scores.argmax() != first_position:
            remark = occasion.remark.format(weekday=viewer.context.weekday.title())

    proposed = [index for index in proposed_indices if candidates[index]]
    indices = list(dict.fromkeys(proposed + select_mixed(titles, pool, scores)))[:MAX_CARD_COUNT]
    unmatched_phrases = [
        item.text
        for item, strengths in zip(wanted, pool.strengths, strict=True)
        if item.text and strengths[indices[:CHECKED_CARD_COUNT]].max() < MIN_MATCH_STRENGTH
    ]
    is_off_subject = len(unmatched_phrases) == len(state.select_criteria("quality"))
    return Ranking(
        indices, unmatched_phrases if is_off_subject and not (proposed or seeds) else [], remark
    )
