"""Writes fitted weights in the form that `nightreel.assistant.embeddings` reads."""

from collections.abc import Iterable, Mapping
from typing import Any

import numpy as np
from numpy.typing import NDArray

from nightreel.assistant.resources import DATA_DIRECTORY
from nightreel.index.arrays import FloatArray

MAX_BYTE_VALUE = 127

Arrays = dict[str, NDArray[Any]]


def encode_table(prefix: str, names: Iterable[str], vectors: FloatArray) -> Arrays:
    scales = np.abs(vectors).max(axis=1).clip(min=1e-9) / MAX_BYTE_VALUE
    return {
        f"{prefix}_names": np.frombuffer("\n".join(names).encode(), dtype=np.uint8),
        f"{prefix}_values": np.round(vectors / scales[:, np.newaxis]).astype(np.int8),
        f"{prefix}_scales": scales.astype(np.float32),
    }


def write_arrays(file_name: str, arrays: Mapping[str, NDArray[Any]]) -> None:
    np.savez_compressed(DATA_DIRECTORY / file_name, allow_pickle=False, **arrays)
