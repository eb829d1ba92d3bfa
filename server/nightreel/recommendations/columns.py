"""A compact column of labels (genres, people, countries), any number of them per title."""

from array import array
from collections.abc import Iterable
from dataclasses import dataclass

import numpy as np
from scipy.sparse import csc_array, csr_array

from nightreel.recommendations.arrays import BoolArray, FloatArray, IntArray


@dataclass(frozen=True)
class LabelColumn:
    labels: list[str]
    code_by_label: dict[str, int]
    codes: IntArray
    """Every title's label codes in feed order, concatenated."""
    offsets: IntArray
    """The codes of title `i` are `codes[offsets[i]:offsets[i + 1]]`."""
    matrix: csc_array
    """Titles by labels, with 1 where the title has the label."""

    @property
    def title_counts(self) -> IntArray:
        """The number of titles with each of `labels`."""
        return np.diff(self.matrix.indptr).astype(np.int32, copy=False)

    @property
    def is_present(self) -> BoolArray:
        return np.diff(self.offsets) > 0

    def get_labels(self, title_index: int) -> list[str]:
        codes = self.codes[self.offsets[title_index] : self.offsets[title_index + 1]]
        return [self.labels[code] for code in codes.tolist()]

    def get_first_label(self, title_index: int) -> str | None:
        return next(iter(self.get_labels(title_index)), None)

    def count_matches(self, labels: Iterable[str]) -> FloatArray:
        """Return how many of `labels` each title has."""
        match_counts = np.zeros(len(self.offsets) - 1, dtype=np.float32)
        for label in set(labels):
            match_counts[self._get_title_indices(label)] += 1
        return match_counts

    def build_mask(self, labels: Iterable[str]) -> BoolArray:
        """Return which titles have at least one of `labels`."""
        return self.count_matches(labels) > 0

    def _get_title_indices(self, label: str) -> IntArray:
        code = self.code_by_label.get(label)
        if code is None:
            return np.empty(0, dtype=np.int32)
        title_indices = self.matrix.indices[self.matrix.indptr[code] : self.matrix.indptr[code + 1]]
        return title_indices.astype(np.int32, copy=False)


class LabelColumnBuilder:
    """Accumulates one title at a time, so that the catalogue can be streamed."""

    def __init__(self) -> None:
        self._code_by_label: dict[str, int] = {}
        self._codes = array("i")
        self._offsets = array("i", [0])

    def add_title(self, labels: Iterable[str]) -> None:
        """Append the next title's labels, without blanks and duplicates."""
        for label in dict.fromkeys(labels):
            if label:
                self._codes.append(self._code_by_label.setdefault(label, len(self._code_by_label)))
        self._offsets.append(len(self._codes))

    def build_column(self) -> LabelColumn:
        codes = np.array(self._codes, dtype=np.int32)
        offsets = np.array(self._offsets, dtype=np.int32)
        matrix = csr_array(
            (np.ones(len(codes), dtype=np.float32), codes, offsets),
            shape=(len(offsets) - 1, len(self._code_by_label)),
        )
        return LabelColumn(
            labels=list(self._code_by_label),
            code_by_label=self._code_by_label,
            codes=codes,
            offsets=offsets,
            matrix=matrix.tocsc(),
        )
