"""Vectors looked up by name, from the NumPy archives in `data`."""

from collections.abc import Iterable, Mapping
from functools import cache
from typing import Any

import numpy as np
from numpy.typing import NDArray

from nightreel.assistant.resources import read_arrays
from nightreel.index.arrays import FloatArray

WORD_VECTORS_FILE_NAME = "word_vectors.npz"


class EmbeddingTable:
    """Each vector is stored as bytes and a scale. An unknown name has a vector of zeros."""

    def __init__(self, arrays: Mapping[str, NDArray[Any]], prefix: str) -> None:
        names = arrays[f"{prefix}_names"].tobytes().decode().split("\n")
        self.row_by_name = {name: row for row, name in enumerate(names, start=1)}
        self._values = np.pad(arrays[f"{prefix}_values"], ((1, 0), (0, 0)))
        self._scales = np.pad(arrays[f"{prefix}_scales"], (1, 0))

    def find_rows(self, names: Iterable[str]) -> list[int]:
        return [self.row_by_name.get(name, 0) for name in names]

    def get_vectors(self, names: Iterable[str]) -> FloatArray:
        rows = self.find_rows(names)
        return np.asarray(self._values[rows] * self._scales[rows, np.newaxis])


@cache
def load_word_vectors() -> EmbeddingTable:
    """GloVe's vectors for English words, most frequent first."""
    return EmbeddingTable(read_arrays(WORD_VECTORS_FILE_NAME), "word")


def normalise_rows(vectors: FloatArray) -> FloatArray:
    norms = np.linalg.norm(vectors, axis=-1, keepdims=True)
    return np.asarray(vectors / np.maximum(norms, 1e-9), dtype=np.float32)
