"""Counts the terms of many documents at once."""

from collections.abc import Callable, Iterable, Sequence

import numpy as np
from scipy.sparse import csr_array

from nightreel.index.columns import build_label_column, encode_labels


def count_terms(
    words_by_document: Iterable[Iterable[str]],
    stem_words: Callable[[Sequence[str]], Iterable[str | None]],
) -> tuple[list[str], csr_array]:
    """Return the terms, and a matrix of their counts by document.

    `stem_words` gets each distinct word once, and returns its term, or None to ignore it.
    """
    words, codes, offsets = encode_labels(words_by_document)
    shape = (len(offsets) - 1, len(words))
    occurrences = csr_array((np.ones(len(codes), dtype=np.float32), codes, offsets), shape=shape)
    terms = build_label_column([term] for term in stem_words(words))
    return terms.labels, csr_array(occurrences @ terms.matrix)
