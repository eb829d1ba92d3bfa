"""Splits a message into tokens, and marks those that a word list knows."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from itertools import islice

from nightreel.assistant.terms import stem_words
from nightreel.catalogue.names import split_words

MAX_TOKEN_COUNT = 300
MAX_WORD_LENGTH = 30
MAX_PHRASE_WORD_COUNT = 10
TOKEN_PATTERN = re.compile(r"[^\W_]+(?:['’][^\W_]+)*|[^\w\s]")


@dataclass(frozen=True)
class Token:
    text: str
    start: int
    end: int
    word: str
    """Lower-case ASCII, or the character itself for punctuation."""
    stem: str

    @property
    def is_word(self) -> bool:
        return self.word.isalnum()


def split_tokens(text: str) -> list[Token]:
    """Return the first `MAX_TOKEN_COUNT` tokens."""
    matches = list(islice(TOKEN_PATTERN.finditer(text), MAX_TOKEN_COUNT))
    words = ["".join(split_words(match[0][:MAX_WORD_LENGTH])) or match[0] for match in matches]
    return [
        Token(match[0], match.start(), match.end(), word, stem)
        for match, word, stem in zip(matches, words, stem_words(words), strict=True)
    ]


def mark_phrases(words: Sequence[str], class_by_phrase: Mapping[str, str]) -> list[str]:
    """Return for each word the position and class of the longest known phrase that holds it.

    The position is "S" for a single word, otherwise "B" then "I". Other words get "".
    """
    marks = [""] * len(words)
    indices = [index for index, word in enumerate(words) if word.isalnum()]
    start = 0
    while start < len(indices):
        phrase, length, phrase_class = "", 0, None
        for count, index in enumerate(indices[start : start + MAX_PHRASE_WORD_COUNT], start=1):
            phrase = f"{phrase} {words[index]}" if phrase else words[index]
            if found_class := class_by_phrase.get(phrase):
                length, phrase_class = count, found_class
        if phrase_class:
            first_index, end_index = indices[start], indices[start + length - 1] + 1
            marks[first_index:end_index] = [f"I{phrase_class}"] * (end_index - first_index)
            marks[first_index] = f"{'S' if length == 1 else 'B'}{phrase_class}"
        start += max(length, 1)
    return marks
