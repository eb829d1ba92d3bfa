"""Ranks the titles that are similar to a given one."""

from nightreel.index.arrays import BoolArray, FloatArray
from nightreel.index.catalogue_index import CatalogueIndex

# Quality orders titles of nearly equal likeness.
QUALITY_WEIGHT = 0.08
# Below this likeness, a title that shares no genre with the seed is unrelated.
MIN_CROSS_GENRE_LIKENESS = 0.55


def score_similarity(catalogue: CatalogueIndex, seed_index: int) -> tuple[FloatArray, BoolArray]:
    """Return every title's score, and the mask of the other titles that are related at all."""
    titles = catalogue.titles
    likeness = catalogue.likeness.score_subject(seed_index)
    is_related = titles.genres.build_mask(titles.genres.get_labels(seed_index))
    is_related |= likeness >= MIN_CROSS_GENRE_LIKENESS
    is_related[seed_index] = False
    return likeness + QUALITY_WEIGHT * titles.quality, is_related
