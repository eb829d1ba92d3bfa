"""Stemmed terms, and how much each one says about a title when a viewer uses it."""

from functools import cache

import Stemmer

from nightreel.assistant.resources import read_text
from nightreel.catalogue.names import split_words

WEIGHTS_FILE_NAME = "term_weights.tsv"
# What the fit gives a term that occurs in no training description and in one plot.
RARE_TERM_WEIGHT = 6.2
MIN_COMMON_TERM_COUNT = 3

_STEMMER = Stemmer.Stemmer("english", 100_000)


def extract_terms(text: str) -> list[str]:
    terms: list[str] = _STEMMER.stemWords([word for word in split_words(text) if len(word) > 1])
    return terms


@cache
def _load_statistics() -> dict[str, tuple[float, int]]:
    lines = read_text(WEIGHTS_FILE_NAME).splitlines()
    rows = (line.split("\t") for line in lines if not line.startswith("#"))
    return {term: (float(weight), int(count)) for term, weight, count in rows}


def get_term_weight(term: str) -> float:
    return _load_statistics().get(term, (RARE_TERM_WEIGHT, 0))[0]


def is_common_word(word: str) -> bool:
    """Return whether `word` is everyday English, and so neither a misspelling nor a rare name."""
    _, description_count = _load_statistics().get(_STEMMER.stemWord(word), (0, 0))
    return description_count >= MIN_COMMON_TERM_COUNT


def is_dictionary_word(word: str) -> bool:
    """Return whether `word` is known at all, however rare."""
    return _STEMMER.stemWord(word) in _load_statistics()
