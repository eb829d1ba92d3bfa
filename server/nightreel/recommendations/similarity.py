"""How well each title follows on from a given one."""

import numpy as np

from nightreel.recommendations.arrays import BoolArray, FloatArray
from nightreel.recommendations.snapshot import CatalogueSnapshot

# Likeness says what a title is about. These terms add who tends to watch it: viewers of one title
# favour others of its era, fame and standing.
ERA_WEIGHT = 0.19
ERA_SCALE = 0.2
POPULARITY_WEIGHT = 0.35
POPULARITY_GAP_WEIGHT = 0.5
RATING_WEIGHT = 0.2
RATING_GAP_WEIGHT = 0.2
NO_SHARED_GENRE_PENALTY = 0.15


def score_similarity(snapshot: CatalogueSnapshot, seed_index: int) -> FloatArray:
    """Score every title as a follow-up to `seed_index`, which itself scores minus infinity."""
    popularity, ratings = snapshot.popularity, snapshot.rating_scores
    has_shared_genre = snapshot.genres.build_mask(snapshot.genres.get_labels(seed_index))
    scores = snapshot.features.score_catalogue([seed_index])[:, 0]
    scores += ERA_WEIGHT * np.exp(-np.abs(snapshot.eras - snapshot.eras[seed_index]) / ERA_SCALE)
    scores += POPULARITY_WEIGHT * popularity
    scores -= POPULARITY_GAP_WEIGHT * np.abs(popularity - popularity[seed_index])
    scores += RATING_WEIGHT * ratings
    scores -= RATING_GAP_WEIGHT * np.abs(ratings - ratings[seed_index])
    scores -= NO_SHARED_GENRE_PENALTY * ~has_shared_genre
    scores[seed_index] = -np.inf
    return scores


def build_related_mask(snapshot: CatalogueSnapshot, seed_index: int) -> BoolArray:
    """Return which other titles share a genre, theme or person with `seed_index`."""
    mask = np.zeros(snapshot.title_count, dtype=np.bool_)
    for column in (snapshot.genres, snapshot.themes, snapshot.directors, snapshot.cast):
        mask |= column.build_mask(column.get_labels(seed_index))
    mask[seed_index] = False
    return mask
