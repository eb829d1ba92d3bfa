"""Orders the titles that pass a request's limits."""

import json
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from nightreel.assistant.limits import WEEKEND_MINUTES
from nightreel.assistant.phrases import parse_phrase
from nightreel.assistant.ranking.features import RARE_MATCH_COUNT, Features, Pool, build_pool
from nightreel.assistant.ranking.occasions import find_occasion
from nightreel.assistant.ranking.preferences import MAX_SEED_COUNT, Preferences
from nightreel.assistant.resources import read_text
from nightreel.assistant.schemas import MAX_CARD_COUNT
from nightreel.assistant.state import ConversationState
from nightreel.assistant.subjects import SubjectFinder
from nightreel.index.arrays import BoolArray, FloatArray
from nightreel.index.titles import TitleTable
from nightreel.recommendations.selection import add_noise

WEIGHTS_FILE_NAME = "ranking_weights.json"
WEIGHTS: dict[str, list[float]] = json.loads(read_text(WEIGHTS_FILE_NAME))
# The requests on which the weights are fitted have no viewer, so these are set by hand. Like the
# fitted scores, they are log odds.
TASTE_WEIGHT = 3.0
OPEN_REQUEST_WEIGHT = 8.0
OPEN_REQUEST_NOISE = 1.0
OCCASION_WEIGHT = 2.0
UNWANTED_PHRASE_WEIGHT = 8.0
DISLIKED_TITLE_WEIGHT = 3.0
AWKWARD_CONTENT_WEIGHT = 2.5
BILLING_WEIGHT = 1.5
LEAD_COUNT = 3
KNOWN_TOTAL_WEIGHT = 100.0
SAME_FRANCHISE_PENALTY = 2.5
SAME_DECADE_PENALTY = 0.15
SAME_POPULARITY_PENALTY = 0.1
POPULARITY_BAND_COUNT = 6
SHORTLIST_SIZE = 40
# A feature has one weight for short requests and one for long, with a blend in between.
SHORT_WORD_COUNT = 6
LONG_WORD_COUNT = 30
# On a short request, fit comes before fame. People answer a long one with better-known titles
# than the corpus does, so those additions are tuned on real requests.
SHORT_PRIOR_FACTOR = 0.7
LONG_REQUEST_WEIGHTS = {"prior_popularity": 1.0, "prior_answer_count": 0.15}
MIN_MATCH_STRENGTH = 0.5
MAX_SUBJECT_WORD_COUNT = 2
CHECKED_CARD_COUNT = 3


@dataclass(frozen=True)
class Ranking:
    title_indices: list[int]
    unmatched_phrases: list[str]
    """The viewer's phrases, when the first titles match none of them."""
    occasion_remark: str | None


def measure_length(state: ConversationState) -> float:
    """Return 0 for a short request, and 1 for a long one."""
    word_count = len(state.request_text.split()) + 2 * len(state.select_criteria("title"))
    return float(np.interp(word_count, (SHORT_WORD_COUNT, LONG_WORD_COUNT), (0, 1)))


def score_features(features: Features, length: float) -> FloatArray:
    scores = np.zeros_like(features["prior_rating"])
    for name, values in features.items():
        short_weight, long_weight = WEIGHTS[name]
        short_weight *= SHORT_PRIOR_FACTOR if name.startswith("prior") else 1
        long_weight += LONG_REQUEST_WEIGHTS.get(name, 0)
        scores += (short_weight + length * (long_weight - short_weight)) * values
    return scores


def score_aversions(
    finder: SubjectFinder, state: ConversationState, preferences: Preferences
) -> FloatArray:
    catalogue, titles = finder.viewer.catalogue, finder.viewer.titles
    penalties = np.zeros(titles.count, dtype=np.float32)
    gist = preferences.gist
    for phrase in preferences.unwanted:
        match = catalogue.assistant.phrases.match_phrase(phrase)
        # In "scary, but no jump scares", what the two phrases share is not unwanted.
        vector = phrase.vector - (phrase.vector @ gist.vector).clip(min=0) * gist.vector
        meaning = np.maximum(catalogue.assistant.meanings.score_titles(vector), 0)
        penalties += UNWANTED_PHRASE_WEIGHT * (match**2 + meaning / 2)
    disliked = state.select_criteria("title", is_negated=True)[:MAX_SEED_COUNT]
    for subject in finder.find_by_keys(criterion.value for criterion in disliked):
        penalties += DISLIKED_TITLE_WEIGHT * catalogue.likeness.score_descriptors(subject.index)
    if any(company.value == "parents" for company in state.select_criteria("company")):
        for scale in ("sex", "gore"):
            levels = np.nan_to_num(titles.advisory_levels[scale], nan=2)
            penalties += AWKWARD_CONTENT_WEIGHT * np.maximum(levels - 1, 0)
    return penalties


def score_billing(finder: SubjectFinder, state: ConversationState, pool: Pool) -> FloatArray:
    """Favour titles with more of the wanted people, and then those that they direct or lead."""
    names = {criterion.value for criterion in state.select_criteria("person")}
    counts = np.zeros(len(pool.title_indices), dtype=np.float32)
    for position, index in enumerate(pool.title_indices[:SHORTLIST_SIZE].tolist() if names else []):
        title = finder.viewer.get_title(index)
        leads = title.directors + title.cast[:LEAD_COUNT]
        counts[position] = len(names & {*leads}) + 2 * len(names & {*leads, *title.cast})
    return BILLING_WEIGHT * counts


def select_mixed(titles: TitleTable, pool: Pool, scores: FloatArray) -> list[int]:
    """Take the best title in turn, after penalising those that resemble the ones already taken."""
    positions = np.argsort(-scores, kind="stable")[:SHORTLIST_SIZE]
    indices, scores = pool.title_indices[positions], scores[positions].copy()
    franchises = [titles.franchises.get_first_label(index) or str(index) for index in indices]
    groups = (
        (np.array(franchises), SAME_FRANCHISE_PENALTY),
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


def is_uncovered(text: str, strengths: FloatArray, indices: list[int]) -> bool:
    """The guide has other words for a long or a common wish, so only a rare subject counts."""
    is_match = strengths >= MIN_MATCH_STRENGTH
    is_rare = len(text.split()) <= MAX_SUBJECT_WORD_COUNT and is_match.sum() < RARE_MATCH_COUNT
    return bool(is_rare and not is_match[indices].any())


def rank_suggestions(
    finder: SubjectFinder,
    state: ConversationState,
    preferences: Preferences,
    candidates: BoolArray,
    proposed_indices: Sequence[int],
) -> Ranking:
    viewer, titles = finder.viewer, finder.viewer.titles
    wanted, seeds = preferences.wanted, preferences.seeds
    length = measure_length(state)
    is_open = not (seeds or length or state.select_criteria("quality", "company", "age"))
    taste_weight = OPEN_REQUEST_WEIGHT if is_open else TASTE_WEIGHT * bool(viewer.liked_indices)
    adjustments = taste_weight * viewer.scores - score_aversions(finder, state, preferences)
    base_scores = viewer.scores
    if state.select_criteria("weekend"):
        bonus = KNOWN_TOTAL_WEIGHT * (titles.total_runtimes <= WEEKEND_MINUTES).astype(np.float32)
        adjustments, base_scores = adjustments + bonus, base_scores + bonus
    pool = build_pool(viewer.catalogue, preferences, candidates, base_scores)
    scores = adjustments[pool.title_indices] + score_billing(finder, state, pool)
    scores += score_features(pool.features, length)

    remark = None
    if is_open:
        scores = add_noise(scores, OPEN_REQUEST_NOISE, viewer.today)
    if is_open and not state.criteria and (occasion := find_occasion(viewer.context)):
        match = viewer.catalogue.assistant.phrases.match_phrase(parse_phrase(occasion.phrase))
        first_position = scores.argmax()
        scores += OCCASION_WEIGHT * match[pool.title_indices]
        if scores.argmax() != first_position:
            remark = occasion.remark.format(weekday=viewer.context.weekday.title())

    proposed = [index for index in proposed_indices if candidates[index]]
    indices = list(dict.fromkeys(proposed + select_mixed(titles, pool, scores)))[:MAX_CARD_COUNT]
    unmatched_phrases = [
        item.text
        for item, strengths in zip(wanted, pool.strengths, strict=True)
        if item.text and is_uncovered(item.text, strengths, indices[:CHECKED_CARD_COUNT])
    ]
    is_off_subject = len(unmatched_phrases) == len(state.select_criteria("quality"))
    is_off_subject &= not (proposed or seeds)
    return Ranking(indices, unmatched_phrases if is_off_subject else [], remark)
