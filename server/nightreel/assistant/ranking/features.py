"""The features of the titles that might answer a request. `training.fit_ranking` weighs them."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from nightreel.assistant.embeddings import normalise_rows
from nightreel.assistant.ranking.preferences import Preferences, WantedPhrase
from nightreel.assistant.subjects import Subject
from nightreel.index.arrays import BoolArray, FloatArray
from nightreel.index.catalogue_index import CatalogueIndex
from nightreel.recommendations.selection import select_top

POOL_SIZE = 400
FEEDBACK_TITLE_COUNT = 12
POOL_QUALITY_WEIGHT = 0.35
RARE_MATCH_COUNT = 10

Features = dict[str, FloatArray]


@dataclass(frozen=True)
class Pool:
    title_indices: NDArray[np.intp]
    features: Features
    """One value for each of `title_indices`."""
    strengths: FloatArray
    """How well every title of the catalogue matches each wanted phrase."""


def compute_phrase_features(
    catalogue: CatalogueIndex, wanted: Sequence[WantedPhrase], strengths: FloatArray
) -> Features:
    meanings = catalogue.assistant.meanings
    cosines = np.array([meanings.score_titles(item.phrase.vector) for item in wanted])
    weights = np.array([item.weight for item in wanted], dtype=np.float32)
    shares = weights / weights.sum()
    # The fewer titles have a phrase's own words, the more it says that one does.
    rarities = 1 / np.sqrt(1 + (strengths**2).sum(axis=1) / RARE_MATCH_COUNT)
    features = {
        "phrase_strength": shares @ strengths,
        "phrase_rare": (shares * rarities) @ strengths,
        "phrase_without_note": shares @ strengths * ~catalogue.titles.descriptors.is_present,
        "phrase_meaning": shares @ cosines,
        "phrase_first": strengths[0] * weights[0],
    }
    # Several phrases are more evidence than one, though each title matches fewer of them.
    return {name: values * np.float32(weights.sum() ** 0.5) for name, values in features.items()}


def compute_seed_features(catalogue: CatalogueIndex, seeds: Sequence[Subject]) -> Features:
    likeness, titles = catalogue.likeness, catalogue.titles
    scorers = {
        "seed_categories": likeness.score_categories,
        "seed_feed_text": likeness.score_feed_text,
        "seed_topics": likeness.score_topics,
        "seed_links": likeness.score_links,
        "seed_two_step_links": likeness.score_two_step_links,
    }
    features = {
        name: np.sum([score_subject(seed.index) for seed in seeds], axis=0) / len(seeds) ** 0.5
        for name, score_subject in scorers.items()
    }
    kinds = [kind for seed in seeds for kind in catalogue.subjects.kinds.get_labels(seed.index)]
    features["seed_kind"] = titles.kinds.count_matches(kinds)
    franchises = [seed.note.franchise for seed in seeds if seed.note.franchise]
    features["seed_franchise"] = titles.franchises.count_matches(franchises)
    return features


def estimate_fit(features: Features) -> FloatArray:
    """Return an unfitted sum that is good enough to choose the pool."""
    names = (
        "phrase_meaning",
        "phrase_rare",
        "phrase_without_note",
        "seed_categories",
        "seed_links",
    )
    return sum((features[name] for name in names if name in features), 2 * features["gist_meaning"])


def compute_feedback_features(catalogue: CatalogueIndex, fit: FloatArray) -> Features:
    """Score likeness to the best matches, whether or not the viewer can watch those."""
    titles, meanings = catalogue.titles, catalogue.assistant.meanings
    scores = fit + POOL_QUALITY_WEIGHT * titles.quality
    best_indices = select_top(scores, fit > 0, FEEDBACK_TITLE_COUNT)
    centre = normalise_rows(meanings.get_vectors(best_indices).sum(axis=0))
    links = sum(map(catalogue.likeness.score_links, best_indices), np.zeros_like(fit))
    return {"feedback_meaning": meanings.score_titles(centre), "feedback_links": np.sqrt(links)}


def compute_prior_features(catalogue: CatalogueIndex) -> Features:
    titles = catalogue.titles
    return {
        "prior_popularity": titles.popularity,
        "prior_rating": titles.rating_scores,
        "prior_answer_count": np.log1p(catalogue.assistant.meanings.answer_counts),
        "prior_has_note": titles.descriptors.is_present.astype(np.float32),
        "prior_is_panned": titles.verdicts.count_matches(["mixed", "skip"]),
    }


def build_pool(
    catalogue: CatalogueIndex,
    preferences: Preferences,
    candidates: BoolArray,
    base_scores: FloatArray,
) -> Pool:
    """`base_scores`, from 0 to 1, orders the titles that fit equally well."""
    titles, index = catalogue.titles, catalogue.assistant
    wanted, seeds, gist = preferences.wanted, preferences.seeds, preferences.gist
    strengths = np.array([index.phrases.match_phrase(item.phrase) for item in wanted])
    features = compute_phrase_features(catalogue, wanted, strengths) if wanted else {}
    features["gist_meaning"] = index.meanings.score_titles(gist.vector)
    features["gist_tags"] = np.sqrt(index.phrases.tags.compute_sum(gist.weight_by_tag))
    if seeds:
        features |= compute_seed_features(catalogue, seeds)
    else:
        features["kind_is_film"] = titles.kinds.count_matches(["movie"])
    fit = estimate_fit(features)
    features |= compute_feedback_features(catalogue, fit) | compute_prior_features(catalogue)
    pool_scores = fit + POOL_QUALITY_WEIGHT * (base_scores + features["feedback_links"])
    indices = np.array(select_top(pool_scores, candidates, POOL_SIZE), dtype=np.intp)
    return Pool(indices, {name: values[indices] for name, values in features.items()}, strengths)
