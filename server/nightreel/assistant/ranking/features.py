"""The features of the titles that might answer a request. `training.fit_ranking` weighs them."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from nightreel.assistant.ranking.preferences import WantedPhrase
from nightreel.assistant.subjects import Subject
from nightreel.index.arrays import BoolArray, FloatArray
from nightreel.index.catalogue_index import CatalogueIndex
from nightreel.recommendations.selection import select_top

POOL_SIZE = 400
MAX_SEED_COUNT = 8
FEEDBACK_TITLE_COUNT = 12
# Keeps one unmatched phrase from zeroing the geometric mean of all phrases.
MATCH_FLOOR = 0.1
POOL_QUALITY_WEIGHT = 0.35

PHRASE_FEATURES = ("tags", "tag_terms", "text_terms", "meaning")

Features = dict[str, FloatArray]


@dataclass(frozen=True)
class Pool:
    title_indices: NDArray[np.intp]
    features: Features
    """One value for each of `title_indices`. The first word of a name is its group."""
    strengths: list[FloatArray]
    """How well every title of the catalogue matches each wanted phrase."""


def compute_phrase_features(
    catalogue: CatalogueIndex, wanted: Sequence[WantedPhrase]
) -> tuple[Features, list[FloatArray]]:
    index = catalogue.assistant.phrases
    matches = [index.match_phrase(item.phrase) for item in wanted]
    strengths = [match.strength for match in matches]
    weights = np.array([item.weight for item in wanted], dtype=np.float32)
    shares = weights / weights.sum()
    features = {
        f"phrase_{name}": shares @ np.array([getattr(match, name) for match in matches])
        for name in PHRASE_FEATURES
    }
    blends = np.array(strengths) + np.array([match.meaning for match in matches])
    features["phrase_all"] = np.exp(shares @ np.log(blends / 2 + MATCH_FLOOR)) - MATCH_FLOOR
    features["phrase_first"] = blends[0] * weights[0]
    # Several phrases are more evidence than one, though each title matches fewer of them.
    scale = np.float32(weights.sum() ** 0.5)
    return {name: values * scale for name, values in features.items()}, strengths


def compute_seed_features(catalogue: CatalogueIndex, seeds: Sequence[Subject]) -> Features:
    likeness, titles = catalogue.likeness, catalogue.titles
    scorers = {
        "seed_categories": likeness.score_categories,
        "seed_feed_text": likeness.score_feed_text,
        "seed_descriptors": likeness.score_descriptors,
        "seed_topics": likeness.score_topics,
        "seed_links": likeness.score_links,
        "seed_two_step_links": likeness.score_two_step_links,
    }
    scale = np.float32(len(seeds) ** -0.5)
    features = {
        name: np.sum([score_subject(seed.index) for seed in seeds], axis=0) * scale
        for name, score_subject in scorers.items()
    }
    distances = np.abs(titles.years - np.median([seed.year for seed in seeds]))
    features["seed_year_distance"] = np.log1p(distances / 10, dtype=np.float32)
    kinds = [kind for seed in seeds for kind in catalogue.subjects.kinds.get_labels(seed.index)]
    features["seed_kind"] = titles.kinds.count_matches(kinds)
    franchises = [seed.note.franchise for seed in seeds if seed.note.franchise]
    features["seed_franchise"] = titles.franchises.count_matches(franchises)
    return features


def estimate_fit(features: Features, title_count: int) -> FloatArray:
    """Return an unfitted sum that is good enough to choose the pool."""
    names = ("phrase_all", "phrase_meaning", "seed_descriptors", "seed_topics", "seed_links")
    return sum(
        (features[name] for name in names if name in features), np.zeros(title_count, np.float32)
    )


def compute_feedback_features(catalogue: CatalogueIndex, fit: FloatArray) -> Features:
    """Score likeness to the best matches, whether or not the viewer can watch those."""
    titles, phrases = catalogue.titles, catalogue.assistant.phrases
    best_indices = select_top(
        fit + POOL_QUALITY_WEIGHT * titles.quality, fit > 0, FEEDBACK_TITLE_COUNT
    )
    weights = titles.build_mask(best_indices).astype(np.float32)
    links = sum(map(catalogue.likeness.score_links, best_indices), np.zeros_like(weights))
    return {
        "feedback_meaning": phrases.score_embedding(phrases.embed_titles(weights)),
        "feedback_links": np.sqrt(links),
    }


def compute_prior_features(catalogue: CatalogueIndex) -> Features:
    titles = catalogue.titles
    link_counts = np.diff(catalogue.likeness.links.indptr[: titles.count + 1])
    return {
        "prior_popularity": titles.popularity,
        "prior_rating": titles.rating_scores,
        "prior_link_count": np.log1p(link_counts, dtype=np.float32),
        "prior_answer_count": np.log1p(catalogue.assistant.answer_counts),
        "prior_is_must_see": titles.verdicts.count_matches(["must-see"]),
        "prior_is_panned": titles.verdicts.count_matches(["mixed", "skip"]),
    }


def build_pool(
    catalogue: CatalogueIndex,
    wanted: Sequence[WantedPhrase],
    seeds: Sequence[Subject],
    candidates: BoolArray,
    base_scores: FloatArray,
) -> Pool:
    """`base_scores`, from 0 to 1, orders the titles that fit equally well."""
    titles = catalogue.titles
    features, strengths = compute_phrase_features(catalogue, wanted) if wanted else ({}, [])
    if seeds:
        features |= compute_seed_features(catalogue, seeds[:MAX_SEED_COUNT])
    else:
        features["kind_is_film"] = titles.kinds.count_matches(["movie"])
    fit = estimate_fit(features, titles.count)
    features |= compute_feedback_features(catalogue, fit) | compute_prior_features(catalogue)
    pool_scores = fit + POOL_QUALITY_WEIGHT * (base_scores + features["feedback_links"])
    indices = np.array(select_top(pool_scores, candidates, POOL_SIZE), dtype=np.intp)
    features = {name: values[indices] for name, values in features.items()}
    if wanted and seeds:
        features["joint_meaning"] = features["phrase_meaning"] * features["seed_topics"]
    return Pool(indices, features, strengths)
