"""BM25 over the text of every title."""

from array import array
from collections import Counter, defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import count

import numpy as np
from scipy.sparse import csc_array, csr_array

from nightreel.assistant.terms import extract_terms, get_term_weight
from nightreel.index.arrays import BoolArray, FloatArray
from nightreel.index.records import TitleRecord

BM25_K1 = 1.2
BM25_B = 0.85
BM25_K3 = 2.0
INDEXED_CAST_COUNT = 6
# A subject of more terms is a description: a title need not match every one of them.
MAX_EXACT_TERM_COUNT = 2
MIN_SUBJECT_COVERAGE = 0.65


@dataclass(frozen=True)
class TextMatches:
    scores: FloatArray
    coverage: FloatArray
    """The share of the query's weight that each title matches, from 0 to 1."""


@dataclass(frozen=True)
class TextIndex:
    column_by_term: dict[str, int]
    full_text: csc_array
    """Titles by terms: the BM25 term frequency factor of the summary, plot and credits."""
    summaries: csc_array
    """Titles by terms: whether the overview or a keyword has the term."""

    def match_text(self, text: str) -> TextMatches:
        """Score every title, on a scale that grows with the square root of the query's length."""
        term_counts = Counter(extract_terms(text))
        total_weight = max(sum(map(get_term_weight, term_counts)), 1)
        terms = [term for term in term_counts if term in self.column_by_term]
        weights = np.array([get_term_weight(term) for term in terms], dtype=np.float32)
        counts = np.array([term_counts[term] for term in terms], dtype=np.float32)
        columns = self.full_text[:, [self.column_by_term[term] for term in terms]]
        scores = columns @ (weights * counts * (BM25_K3 + 1) / (counts + BM25_K3))
        columns.data[:] = 1
        return TextMatches(
            scores=np.asarray(scores / total_weight**0.5, dtype=np.float32),
            coverage=np.asarray(columns @ weights / total_weight, dtype=np.float32),
        )

    def build_subject_mask(self, words: str) -> BoolArray:
        """Return which titles are about `words`, as opposed to mentioning them in passing."""
        terms = set(extract_terms(words))
        if len(terms) > MAX_EXACT_TERM_COUNT:
            return self.match_text(words).coverage >= MIN_SUBJECT_COVERAGE
        columns = [self.column_by_term[term] for term in terms if term in self.column_by_term]
        return np.asarray(self.summaries[:, columns].sum(axis=1) >= max(len(terms), 1))


def _saturate_counts(counts: csr_array) -> csc_array:
    lengths = counts.sum(axis=1)
    # Weighted by length, so that titles without a plot do not make every plot look long.
    mean_length = max((lengths**2).sum() / max(lengths.sum(), 1), 1)
    norms = BM25_K1 * (1 - BM25_B + BM25_B * lengths / mean_length)
    counts.data *= (BM25_K1 + 1) / (counts.data + np.repeat(norms, np.diff(counts.indptr)))
    return counts.tocsc()


class _CountMatrixBuilder:
    def __init__(self) -> None:
        self._columns, self._counts, self._offsets = array("i"), array("f"), array("i", [0])

    def add_row(self, columns: Iterable[int]) -> None:
        counts = Counter(columns)
        self._columns.extend(counts)
        self._counts.extend(counts.values())
        self._offsets.append(len(self._columns))

    def build_matrix(self, column_count: int) -> csr_array:
        arrays = (
            np.array(self._counts, np.float32),
            np.array(self._columns, np.int32),
            np.array(self._offsets, np.int32),
        )
        return csr_array(arrays, shape=(len(self._offsets) - 1, column_count))


class TextIndexBuilder:
    """Accumulates one title at a time, so that the catalogue can be streamed."""

    def __init__(self) -> None:
        self._column_by_term: defaultdict[str, int] = defaultdict(count().__next__)
        self._full_text = _CountMatrixBuilder()
        self._summaries = _CountMatrixBuilder()

    def _list_columns(self, *texts: str | None) -> list[int]:
        terms = extract_terms(" ".join(filter(None, texts)))
        return list(map(self._column_by_term.__getitem__, terms))

    def add_title(self, record: TitleRecord) -> None:
        people = [*record.directors, *record.cast[:INDEXED_CAST_COUNT]]
        summary = self._list_columns(record.overview, *record.keywords)
        self._summaries.add_row(summary)
        self._full_text.add_row(summary + self._list_columns(record.name, record.plot, *people))

    def build_index(self) -> TextIndex:
        term_count = len(self._column_by_term)
        return TextIndex(
            column_by_term=dict(self._column_by_term),
            full_text=_saturate_counts(self._full_text.build_matrix(term_count)),
            summaries=csc_array(self._summaries.build_matrix(term_count), dtype=np.bool_),
        )
