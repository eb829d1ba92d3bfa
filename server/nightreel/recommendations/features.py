"""Content features of titles. The dot product of two titles' features is their likeness."""

import re
from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

import numpy as np
from scipy.sparse import csc_array, csr_array, diags_array, hstack
from Stemmer import Stemmer

from nightreel.recommendations.arrays import FloatArray
from nightreel.recommendations.columns import LabelColumn, LabelColumnBuilder
from nightreel.recommendations.records import TitleRecord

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


@dataclass(frozen=True)
class FeatureGroup:
    weight: float
    """What the group adds to the likeness of two titles whose labels are identical."""
    uses_idf: bool
    """Whether rare labels count for more than common ones."""
    is_text: bool = False
    """Whether the labels are words, of which the most common carry no meaning."""


FEATURE_GROUPS = {
    "genres": FeatureGroup(weight=0.22, uses_idf=True),
    "moods": FeatureGroup(weight=0.18, uses_idf=True),
    "themes": FeatureGroup(weight=0.06, uses_idf=True),
    "keywords": FeatureGroup(weight=0.28, uses_idf=True),
    "story": FeatureGroup(weight=0.80, uses_idf=True, is_text=True),
    "name": FeatureGroup(weight=0.08, uses_idf=True, is_text=True),
    "directors": FeatureGroup(weight=0.12, uses_idf=False),
    "cast": FeatureGroup(weight=0.13, uses_idf=False),
    "countries": FeatureGroup(weight=0.04, uses_idf=True),
    "audience": FeatureGroup(weight=0.04, uses_idf=False),
    "kind": FeatureGroup(weight=0.20, uses_idf=False),
    "medium": FeatureGroup(weight=0.10, uses_idf=False),
}

_STEMMER = Stemmer("english", maxCacheSize=0)


@dataclass(frozen=True)
class FeatureMatrix:
    """Titles by features, stored for access along both axes."""

    by_title: csr_array
    by_feature: csc_array

    def score_catalogue(self, title_index: int) -> FloatArray:
        """Return the likeness of every title to `title_index`."""
        span = slice(self.by_title.indptr[title_index], self.by_title.indptr[title_index + 1])
        likeness = self.by_feature[:, self.by_title.indices[span]] @ self.by_title.data[span]
        return np.asarray(likeness, dtype=np.float32)

    def score_pairs(self, row_indices: Sequence[int], column_indices: Sequence[int]) -> FloatArray:
        """Return the likeness of each of `row_indices` to each of `column_indices`."""
        likeness = self.by_title[list(row_indices)] @ self.by_title[list(column_indices)].T
        return np.asarray(likeness.toarray(), dtype=np.float32)


def _stem_words(text: str) -> list[str]:
    return list(_STEMMER.stemWords(dict.fromkeys(WORD_PATTERN.findall(text.lower()))))


def _list_labels(record: TitleRecord, theme_ids: Sequence[str]) -> Mapping[str, Sequence[str]]:
    return {
        "genres": record.genres,
        "moods": record.moods,
        "themes": theme_ids,
        "keywords": [keyword.lower() for keyword in record.keywords],
        "story": _stem_words(f"{record.overview or ''} {record.plot or ''}"),
        "name": _stem_words(record.name),
        "directors": record.directors,
        "cast": record.cast[:LEAD_CAST_COUNT],
        "countries": record.countries,
        "audience": [AUDIENCE_BY_AGE_RATING.get(record.age_rating or "", "")],
        "kind": [record.kind],
        "medium": ["animated" if "animation" in record.genres else "live-action"],
    }


def _weight_column(column: LabelColumn, group: FeatureGroup) -> csr_array:
    """Scale each title's labels so that a dot product is `group.weight` times the cosine."""
    title_count, label_count = column.matrix.shape
    label_weights = (
        np.log1p(title_count / column.title_counts) if group.uses_idf else np.ones(label_count)
    )
    if group.is_text:
        label_weights[column.title_counts > MAX_WORD_SHARE * title_count + WORD_COUNT_MARGIN] = 0
    norms = np.sqrt(column.matrix @ label_weights**2)
    title_weights = np.sqrt(group.weight) / np.where(norms > 0, norms, 1)
    weighted = csr_array(diags_array(title_weights) @ column.matrix @ diags_array(label_weights))
    # A label of a single title adds nothing to any pair.
    is_kept = (column.title_counts > 1) & (label_weights > 0)
    return weighted[:, np.flatnonzero(is_kept)].astype(np.float32)


class FeatureMatrixBuilder:
    def __init__(self) -> None:
        self._builders: defaultdict[str, LabelColumnBuilder] = defaultdict(LabelColumnBuilder)

    def add_title(self, record: TitleRecord, theme_ids: Sequence[str]) -> None:
        for group_name, labels in _list_labels(record, theme_ids).items():
            self._builders[group_name].add_title(labels)

    def build_matrix(self) -> FeatureMatrix:
        blocks = [
            _weight_column(self._builders[group_name].build_column(), group)
            for group_name, group in FEATURE_GROUPS.items()
        ]
        by_title = csr_array(hstack(blocks, format="csr"))
        return FeatureMatrix(by_title=by_title, by_feature=by_title.tocsc())
