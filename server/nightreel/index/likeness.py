"""How alike two titles are: a weighted sum of cosines, one per group of features."""

import re
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csc_array, csr_array, diags_array, hstack
from scipy.sparse.linalg import svds
from Stemmer import Stemmer

from nightreel.index.arrays import FloatArray
from nightreel.index.columns import build_label_column
from nightreel.index.records import TitleRecord
from nightreel.recommendations.themes import list_themes

EMBEDDING_SIZE = 64
LEAD_CAST_COUNT = 5
WORD_PATTERN = re.compile(r"\w{3,}")
# A word is ignored when it occurs in more than this share of the titles, plus this margin.
MAX_WORD_SHARE = 0.03
WORD_COUNT_MARGIN = 10

AUDIENCE_BY_AGE_RATING = {
    **dict.fromkeys(("G", "PG", "TV-Y", "TV-Y7", "TV-Y7-FV", "TV-G", "TV-PG"), "everyone"),
    **dict.fromkeys(("PG-13", "TV-14"), "teenagers"),
    **dict.fromkeys(("R", "NC-17", "TV-MA"), "adults"),
}

_STEMMER = Stemmer("english", maxCacheSize=0)

TitleIndices = list[int] | NDArray[np.intp]


@dataclass(frozen=True)
class FeatureGroup:
    weight: float
    """What the group adds to the likeness of two titles whose labels are identical."""
    list_labels: Callable[[TitleRecord], Iterable[str | None]]
    uses_idf: bool = True
    """Whether rare labels count for more than common ones."""
    is_text: bool = False
    """Whether the labels are words, of which the most common are ignored."""


def _stem_words(*texts: str | None) -> list[str]:
    words = WORD_PATTERN.findall(" ".join(filter(None, texts)).lower())
    return list(_STEMMER.stemWords(dict.fromkeys(words)))


# Labels that many titles share. They are reduced to one dense vector per title.
BROAD_GROUPS = (
    FeatureGroup(0.22, lambda title: title.genres),
    FeatureGroup(0.18, lambda title: title.moods),
    FeatureGroup(0.06, list_themes),
    FeatureGroup(0.04, lambda title: title.countries),
    FeatureGroup(0.04, lambda title: [AUDIENCE_BY_AGE_RATING.get(title.age_rating or "")]),
    FeatureGroup(0.20, lambda title: [title.kind]),
    FeatureGroup(0.10, lambda title: [str("animation" in title.genres)]),
)
# Labels that few titles share, for which a sparse product is cheap.
SPECIFIC_GROUPS = (
    FeatureGroup(0.28, lambda title: map(str.lower, title.keywords)),
    FeatureGroup(0.80, lambda title: _stem_words(title.overview, title.plot), is_text=True),
    FeatureGroup(0.08, lambda title: _stem_words(title.name), is_text=True),
    FeatureGroup(0.12, lambda title: title.directors, uses_idf=False),
    FeatureGroup(0.13, lambda title: title.cast[:LEAD_CAST_COUNT], uses_idf=False),
)


@dataclass(frozen=True)
class LikenessIndex:
    embeddings: FloatArray
    """Titles by at most `EMBEDDING_SIZE` dimensions, from `BROAD_GROUPS`."""
    features_by_title: csr_array
    """Titles by the labels of `SPECIFIC_GROUPS`."""
    titles_by_feature: csc_array

    def score_title(self, title_index: int) -> FloatArray:
        """Return the likeness of every title to `title_index`."""
        features = self.features_by_title
        span = slice(features.indptr[title_index], features.indptr[title_index + 1])
        scores = self.titles_by_feature[:, features.indices[span]] @ features.data[span]
        return np.asarray(scores + self.embeddings @ self.embeddings[title_index], dtype=np.float32)

    def score_pairs(self, row_indices: TitleIndices, column_indices: TitleIndices) -> FloatArray:
        """Return the likeness of each of `row_indices` to each of `column_indices`."""
        scores = self.features_by_title[row_indices] @ self.features_by_title[column_indices].T
        return np.asarray(self.estimate_pairs(row_indices, column_indices) + scores.toarray())

    def estimate_pairs(self, row_indices: TitleIndices, column_indices: TitleIndices) -> FloatArray:
        """Like `score_pairs`, from the embeddings alone, at a fraction of its cost."""
        return self.embeddings[row_indices] @ self.embeddings[column_indices].T


def _build_group_matrix(records: Sequence[TitleRecord], group: FeatureGroup) -> csr_array:
    """Scale each title's labels so that a dot product is `group.weight` times the cosine."""
    column = build_label_column(map(group.list_labels, records))
    counts = column.title_counts
    label_weights = np.log1p(len(records) / counts) if group.uses_idf else np.ones(len(counts))
    if group.is_text:
        label_weights[counts > MAX_WORD_SHARE * len(records) + WORD_COUNT_MARGIN] = 0
    norms = np.sqrt(column.matrix @ label_weights**2)
    title_weights = np.sqrt(group.weight) / np.where(norms > 0, norms, 1)
    weighted = csr_array(diags_array(title_weights) @ column.matrix @ diags_array(label_weights))
    # A label of a single title adds nothing to any pair.
    return weighted[:, np.flatnonzero((counts > 1) & (label_weights > 0))].astype(np.float32)


def _build_matrix(records: Sequence[TitleRecord], groups: Sequence[FeatureGroup]) -> csr_array:
    return csr_array(hstack([_build_group_matrix(records, group) for group in groups]))


def _reduce_dimensions(matrix: csr_array) -> FloatArray:
    """Return the rows of a truncated SVD, whose dot products approximate those of `matrix`."""
    if min(matrix.shape) <= EMBEDDING_SIZE:
        vectors, values, _ = np.linalg.svd(matrix.toarray(), full_matrices=False)
    else:
        vectors, values, _ = svds(matrix, EMBEDDING_SIZE, rng=np.random.default_rng(0))
    return np.ascontiguousarray(vectors * values, dtype=np.float32)


def build_likeness_index(records: Sequence[TitleRecord]) -> LikenessIndex:
    features = _build_matrix(records, SPECIFIC_GROUPS)
    embeddings = _reduce_dimensions(_build_matrix(records, BROAD_GROUPS))
    return LikenessIndex(embeddings, features, features.tocsc())
