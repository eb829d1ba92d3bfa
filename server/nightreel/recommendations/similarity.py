"""How well each title follows on from a given one."""

import numpy as np

from nightreel.index.arrays import BoolArray, FloatArray
from nightreel.index.catalogue_index import CatalogueIndex
from nightreel.recommendations.selection import select_top

# Likeness says what a title is about. These terms add who tends to watch it: viewers of one title
# favour others of its era, fame and standing.
ERA_WEIGHT = 0.19
ERA_SCALE = 0.2
POPULARITY_WEIGHT = 0.35
POPULARITY_GAP_WEIGHT = 0.5
RATING_WEIGHT = 0.2
RATING_GAP_WEIGHT = 0.2
# They weed out chance resemblances, of which a small catalogue has few.
FULL_AUDIENCE_TITLE_COUNT = 20_000
AUDIENCE_EXPONENT = 0.25

NO_SHARED_GENRE_PENALTY = 0.15
SHORTLIST_SIZE = 10
SHORTLIST_LIKENESS_WEIGHT = 1.5


def _score_audience(catalogue: CatalogueIndex, seed_index: int) -> FloatArray:
    popularity, ratings = catalogue.titles.popularity, catalogue.titles.rating_scores
    scores = (
        ERA_WEIGHT
        * np.exp(-np.abs(catalogue.titles.eras - catalogue.titles.eras[seed_index]) / ERA_SCALE)
        + POPULARITY_WEIGHT * popularity
        - POPULARITY_GAP_WEIGHT * np.abs(popularity - popularity[seed_index])
        + RATING_WEIGHT * ratings
        - RATING_GAP_WEIGHT * np.abs(ratings - ratings[seed_index])
    )
    size_factor = min(catalogue.titles.count / FULL_AUDIENCE_TITLE_COUNT, 1) ** AUDIENCE_EXPONENT
    return np.asarray(size_factor * scores, dtype=np.float32)


def score_similarity(
    catalogue: CatalogueIndex, seed_index: int, mask: BoolArray | None = None
) -> FloatArray:
    """Score every title as a follow-up to `seed_index`, which itself scores minus infinity.

    Likeness and shared audience pick a shortlist from `mask` (by default, from all titles).
    Likeness then counts for more within it, so that the closest titles lead.
    """
    likeness = catalogue.likeness.score_title(seed_index)
    scores = likeness + _score_audience(catalogue, seed_index)
    has_shared_genre = catalogue.titles.genres.build_mask(
        catalogue.titles.genres.get_labels(seed_index)
    )
    scores[~has_shared_genre] -= NO_SHARED_GENRE_PENALTY
    scores[seed_index] = -np.inf
    if mask is None:
        mask = np.ones(catalogue.titles.count, dtype=np.bool_)
    if shortlist := select_top(scores, mask, SHORTLIST_SIZE):
        extra_likeness = likeness[shortlist] - likeness[shortlist].min()
        scores[shortlist] += SHORTLIST_LIKENESS_WEIGHT * extra_likeness
    return scores


def build_related_mask(catalogue: CatalogueIndex, seed_index: int) -> BoolArray:
    """Return which other titles share a genre, theme or person with `seed_index`."""
    mask = np.zeros(catalogue.titles.count, dtype=np.bool_)
    for column in (
        catalogue.titles.genres,
        catalogue.titles.themes,
        catalogue.titles.directors,
        catalogue.titles.cast,
    ):
        mask |= column.build_mask(column.get_labels(seed_index))
    mask[seed_index] = False
    return mask
