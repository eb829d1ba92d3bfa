"""A lookup by string, held in arrays so that it can be memory-mapped. A dict cannot be."""

import hashlib
from collections.abc import Iterable
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from nightreel.index.arrays import IntArray


def hash_key(key: str) -> int:
    """Among a million keys, two have the same 64 bits in one build of 30 million."""
    return int.from_bytes(hashlib.blake2b(key.encode(), digest_size=8).digest(), signed=True)


@dataclass(frozen=True)
class KeyTable:
    hashes: NDArray[np.int64]
    """Sorted, with one element for each of `values`."""
    values: IntArray

    def __contains__(self, key: str) -> bool:
        return bool(self.get_values(key))

    def get_values(self, key: str) -> list[int]:
        key_hash = hash_key(key)
        span = slice(
            self.hashes.searchsorted(key_hash), self.hashes.searchsorted(key_hash, "right")
        )
        return list(self.values[span].tolist())


def build_key_table(pairs: Iterable[tuple[str, int]]) -> KeyTable:
    """A key's values keep their order, without duplicates."""
    unique_pairs = dict.fromkeys(pairs)
    hashes = np.array([hash_key(key) for key, _ in unique_pairs], dtype=np.int64)
    values = np.array([value for _, value in unique_pairs], dtype=np.int32)
    order = np.argsort(hashes, kind="stable")
    return KeyTable(hashes[order], values[order])
