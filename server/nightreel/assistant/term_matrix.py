"""A sparse matrix of documents by terms, whose columns are looked up by term."""

import math
from array import array
from collections.abc import Iterable, Iterator, Mapping
from dataclasses import dataclass
from itertools import count

import numpy as np
from scipy.sparse import csc_array, csr_array

from nightreel.assistant.terms import convert_to_terms
from nightreel.catalogue.names import split_words
from nightreel.index.arrays import FloatArray, IntArray
from nightreel.index.key_table import KeyTable, build_key_table
from nightreel.index.term_counts import count_terms


@dataclass(frozen=True)
class TermMatrix:
    column_by_term: KeyTable
    weights: csc_array

    @property
    def row_count(self) -> int:
        return int(self.weights.shape[0])

    def _get_span(self, term: str) -> slice:
        for column in self.column_by_term.get_values(term):
            return slice(*self.weights.indptr[column : column + 2])
        return slice(0, 0)

    def _scale_columns(self, factors: Mapping[str, float]) -> Iterator[tuple[IntArray, FloatArray]]:
        for term, factor in factors.items():
            span = self._get_span(term)
            yield self.weights.indices[span], self.weights.data[span] * np.float32(factor)

    def compute_idf(self, term: str) -> float:
        span = self._get_span(term)
        return math.log1p((self.row_count + 1) / (span.stop - span.start + 1))

    def compute_sum(self, factors: Mapping[str, float]) -> FloatArray:
        """Return each row's sum of its weight for a term times that term's factor."""
        scores = np.zeros(self.row_count, dtype=np.float32)
        for rows, values in self._scale_columns(factors):
            scores[rows] += values
        return scores

    def compute_presence(self, factors: Mapping[str, float]) -> FloatArray:
        """Like `compute_sum`, with every weight taken as 1."""
        scores = np.zeros(self.row_count, dtype=np.float32)
        for term, factor in factors.items():
            scores[self.weights.indices[self._get_span(term)]] += factor
        return scores

    def compute_maximum(self, factors: Mapping[str, float]) -> FloatArray:
        scores = np.zeros(self.row_count, dtype=np.float32)
        for rows, values in self._scale_columns(factors):
            scores[rows] = np.maximum(scores[rows], values)
        return scores


def build_term_matrix(rows: Iterable[Mapping[str, float]]) -> TermMatrix:
    column_by_term: dict[str, int] = {}
    columns, weights, offsets = array("i"), array("f"), array("i", [0])
    for row in rows:
        columns.extend([column_by_term.setdefault(term, len(column_by_term)) for term in row])
        weights.extend(row.values())
        offsets.append(len(columns))
    arrays = (
        np.array(weights, np.float32),
        np.array(columns, np.int32),
        np.array(offsets, np.int32),
    )
    shape = (len(offsets) - 1, len(column_by_term))
    matrix = csr_array(arrays, shape=shape).tocsc()
    return TermMatrix(build_key_table(column_by_term.items()), matrix)


def build_count_matrix(texts: Iterable[str]) -> TermMatrix:
    """Return how often each of `texts` has each term of `extract_terms`."""
    terms, counts = count_terms(map(split_words, texts), convert_to_terms)
    return TermMatrix(build_key_table(zip(terms, count())), counts.tocsc())
