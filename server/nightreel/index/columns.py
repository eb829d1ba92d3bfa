"""Columns of variable-length values, held in arrays so that they can be memory-mapped."""

from array import array
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cached_property
from itertools import count

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csc_array, csr_array

from nightreel.index.arrays import BoolArray, FloatArray, IntArray


@dataclass(frozen=True)
class BytesColumn:
    """One byte string per title: `content[offsets[i]:offsets[i + 1]]` for title `i`."""

    content: NDArray[np.uint8]
    offsets: NDArray[np.int64]

    def get_value(self, title_index: int) -> bytes:
        return self.content[self.offsets[title_index] : self.offsets[title_index + 1]].tobytes()


def build_bytes_column(values: Sequence[bytes]) -> BytesColumn:
    offsets = np.cumsum([0, *map(len, values)], dtype=np.int64)
    return BytesColumn(np.frombuffer(b"".join(values), dtype=np.uint8), offsets)


@dataclass(frozen=True)
class LabelColumn:
    """Any number of labels (genres, people, countries) per title."""

    labels: list[str]
    codes: IntArray
    """Every title's label codes in their original order, concatenated."""
    offsets: IntArray
    """The codes of title `i` are `codes[offsets[i]:offsets[i + 1]]`."""
    matrix: csc_array
    """Titles by label codes, with 1 where the title has the label."""

    @cached_property
    def code_by_label(self) -> dict[str, int]:
        """Built on first use, since a column of people is large and rarely searched."""
        return {label: code for code, label in enumerate(self.labels)}

    @property
    def title_counts(self) -> IntArray:
        """The number of titles with each of `labels`."""
        return np.diff(self.matrix.indptr).astype(np.int32, copy=False)

    @property
    def is_present(self) -> BoolArray:
        return np.diff(self.offsets) > 0

    def get_labels(self, title_index: int) -> list[str]:
        codes = self.codes[self.offsets.item(title_index) : self.offsets.item(title_index + 1)]
        return [self.labels[code] for code in codes.tolist()]

    def get_first_label(self, title_index: int) -> str | None:
        return next(iter(self.get_labels(title_index)), None)

    def get_title_indices(self, label: str) -> NDArray[np.intp]:
        """Return the titles with `label` in ascending order, which is most voted first."""
        code = self.code_by_label.get(label)
        span = slice(0) if code is None else slice(*self.matrix.indptr[code : code + 2])
        return self.matrix.indices[span].astype(np.intp)

    def list_owners(self) -> NDArray[np.intp]:
        """Return the title index of each element of `codes`."""
        return np.repeat(np.arange(len(self.offsets) - 1), np.diff(self.offsets))

    def list_positions(self) -> NDArray[np.intp]:
        """Return the position of each element of `codes` among its title's labels."""
        return np.arange(len(self.codes)) - self.offsets[self.list_owners()]

    def count_titles(self, label: str) -> int:
        return len(self.get_title_indices(label))

    def count_matches(self, labels: Iterable[str]) -> FloatArray:
        """Return how many of `labels` each title has."""
        match_counts = np.zeros(len(self.offsets) - 1, dtype=np.float32)
        for label in set(labels):
            match_counts[self.get_title_indices(label)] += 1
        return match_counts

    def build_mask(self, labels: Iterable[str]) -> BoolArray:
        """Return which titles have at least one of `labels`."""
        mask = np.zeros(len(self.offsets) - 1, dtype=np.bool_)
        for label in labels:
            mask[self.get_title_indices(label)] = True
        return mask

    def list_labels_by_count(self) -> list[str]:
        """Return the labels by decreasing title count, and then alphabetically."""
        return [label for _, label in sorted(zip(-self.title_counts, self.labels, strict=True))]


def encode_labels(labels_by_row: Iterable[Iterable[str]]) -> tuple[list[str], IntArray, IntArray]:
    """Return the `labels`, `codes` and `offsets` of a `LabelColumn`, keeping repeated labels."""
    code_by_label: defaultdict[str, int] = defaultdict(count().__next__)
    codes, offsets = array("i"), array("i", [0])
    for labels in labels_by_row:
        codes.fromlist(list(map(code_by_label.__getitem__, labels)))
        offsets.append(len(codes))
    return list(code_by_label), np.asarray(codes, np.int32), np.asarray(offsets, np.int32)


def build_label_column(labels_by_title: Iterable[Iterable[str | None]]) -> LabelColumn:
    """Blank and repeated labels are dropped."""
    labels, codes, offsets = encode_labels(
        filter(None, dict.fromkeys(title_labels)) for title_labels in labels_by_title
    )
    matrix = csr_array(
        (np.ones(len(codes), dtype=np.float32), codes, offsets),
        shape=(len(offsets) - 1, len(labels)),
    )
    return LabelColumn(labels, codes, offsets, matrix.tocsc())
