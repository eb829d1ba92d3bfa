"""The matrices behind likeness. Each has one row per subject."""

import re
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass

import numpy as np
from scipy.sparse import csr_array, diags_array, hstack
from Stemmer import Stemmer

from nightreel.catalogue.names import build_name_key
from nightreel.index.ages import find_min_age
from nightreel.index.arrays import FloatArray
from nightreel.index.columns import build_label_column
from nightreel.index.records import TitleRecord
from nightreel.index.subjects import SubjectTable
from nightreel.index.term_counts import count_terms

LEAD_CAST_COUNT = 5
WORD_PATTERN = re.compile(r"\w{3,}")
# A word is ignored when it occurs in more than this share of the titles, plus this margin.
MAX_WORD_SHARE = 0.02
WORD_COUNT_MARGIN = 10
AGE_BAND_YEARS = 6

# The weights of a note's eight `similar` titles, and of a link in the opposite direction.
LINK_WEIGHTS = np.linspace(1, 0.65, 8)
REVERSE_LINK_WEIGHT = 0.7
# Sources disagree on a release year by one.
YEAR_OFFSETS = (0, -1, 1)

_STEMMER = Stemmer("english", maxCacheSize=0)


@dataclass(frozen=True)
class FeatureGroup:
    weight: float
    """What the group adds to the likeness of two titles whose labels are identical."""
    list_labels: Callable[[TitleRecord], Iterable[str]]
    uses_idf: bool = True
    """Whether rare labels count for more than common ones."""
    is_text: bool = False
    """Whether the labels are words. They are stemmed, and the most common are ignored."""


def _list_words(*texts: str | None) -> list[str]:
    return WORD_PATTERN.findall(" ".join(filter(None, texts)).lower())


def _list_age_bands(title: TitleRecord) -> list[str]:
    min_age = find_min_age(title)
    return [] if min_age is None else [str(min(min_age // AGE_BAND_YEARS, 2))]


# Labels that many titles share. They are reduced to one dense vector per subject.
CATEGORY_GROUPS = (
    FeatureGroup(0.16, lambda title: title.genres),
    FeatureGroup(0.12, lambda title: title.moods),
    FeatureGroup(0.05, lambda title: title.countries),
    FeatureGroup(0.03, _list_age_bands),
    FeatureGroup(0.14, lambda title: [title.kind]),
    FeatureGroup(0.06, lambda title: [str("animation" in title.genres)] if title.genres else []),
)
# Labels that few titles share, for which a sparse product is cheap.
FEED_GROUPS = (
    FeatureGroup(0.10, lambda title: map(str.lower, title.keywords)),
    FeatureGroup(0.70, lambda title: _list_words(title.overview, title.plot), is_text=True),
    FeatureGroup(0.04, lambda title: _list_words(title.name), is_text=True),
    FeatureGroup(0.08, lambda title: title.directors, uses_idf=False),
    FeatureGroup(0.10, lambda title: title.cast[:LEAD_CAST_COUNT], uses_idf=False),
)


def _normalize_rows(matrix: csr_array) -> csr_array:
    """Scale each row to length 1, then drop the columns that no two rows share."""
    norms = np.sqrt(matrix.multiply(matrix).sum(axis=1))
    normalized = csr_array(diags_array(1 / np.where(norms > 0, norms, 1)) @ matrix)
    return normalized[:, np.flatnonzero(matrix.count_nonzero(axis=0) > 1)].astype(np.float32)


def _build_presence_matrix(records: Sequence[TitleRecord], group: FeatureGroup) -> csr_array:
    labels_by_title = map(group.list_labels, records)
    if not group.is_text:
        return build_label_column(labels_by_title).matrix.tocsr()
    _, matrix = count_terms(labels_by_title, _STEMMER.stemWords)
    matrix.data[:] = 1
    return matrix


def _build_group_matrix(records: Sequence[TitleRecord], group: FeatureGroup) -> csr_array:
    presence = _build_presence_matrix(records, group)
    counts = presence.count_nonzero(axis=0)
    label_weights = np.log1p(len(records) / counts) if group.uses_idf else np.ones(len(counts))
    if group.is_text:
        label_weights[counts > MAX_WORD_SHARE * len(records) + WORD_COUNT_MARGIN] = 0
    matrix = _normalize_rows(csr_array(presence @ diags_array(label_weights)))
    return csr_array(matrix * group.weight**0.5, dtype=np.float32)


def build_group_matrix(records: Sequence[TitleRecord], groups: Sequence[FeatureGroup]) -> csr_array:
    """The dot product of two rows is the sum, over `groups`, of its weight times the cosine."""
    return csr_array(hstack([_build_group_matrix(records, group) for group in groups]))


def build_descriptor_matrix(subjects: SubjectTable) -> csr_array:
    column = subjects.descriptors
    arrays = (subjects.descriptor_weights, column.codes, column.offsets)
    return _normalize_rows(csr_array(arrays, shape=column.matrix.shape, copy=True))


def reduce_dimensions(matrix: csr_array, dimension_count: int) -> FloatArray:
    """Return the rows of a truncated SVD, whose dot products approximate those of `matrix`."""
    # Imported here, since it would add 10 MB to every web process.
    from scipy.sparse.linalg import svds

    if min(matrix.shape) <= dimension_count:
        _, _, basis = np.linalg.svd(matrix.toarray(), full_matrices=False)
    else:
        _, _, basis = svds(matrix, dimension_count, rng=np.random.default_rng(0))
    return np.ascontiguousarray(matrix @ basis.T, dtype=np.float32)


def build_link_matrix(records: Sequence[TitleRecord]) -> csr_array:
    """Return the notes' `similar` links between subjects, in both directions, from 0 to 1."""
    index_by_identity: dict[tuple[str, int], int] = {}
    for index, record in enumerate(records):
        for name in (record.name, *record.alternative_names):
            index_by_identity.setdefault((build_name_key(name), record.year), index)
    sources, targets, weights = [], [], []
    for index, record in enumerate(records):
        similar_titles = record.note.similar if record.note else []
        for similar, weight in zip(similar_titles, LINK_WEIGHTS, strict=False):
            key = build_name_key(similar.name)
            found = (index_by_identity.get((key, similar.year + offset)) for offset in YEAR_OFFSETS)
            target = next((target for target in found if target not in (None, index)), None)
            if target is not None:
                sources.append(index)
                targets.append(target)
                weights.append(weight)
    coordinates = (np.array(sources, dtype=np.int32), np.array(targets, dtype=np.int32))
    links = csr_array((np.array(weights), coordinates), shape=(len(records), len(records)))
    both_directions = (links + REVERSE_LINK_WEIGHT * links.T) / (1 + REVERSE_LINK_WEIGHT)
    return csr_array(both_directions, dtype=np.float32)


def build_two_step_matrix(links: csr_array) -> csr_array:
    """Return the cosine of two subjects' links, so that a much-linked title gains nothing."""
    normalized = _normalize_rows(links)
    cosines = csr_array(normalized @ normalized.T)
    return csr_array(cosines - diags_array(cosines.diagonal()), dtype=np.float32)
