"""What the network is told about each token, besides its word vector."""

import json
import math
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache

from nightreel.assistant.lexicon import SECTION_BY_KEY, WORD_CLASS_BY_KEY
from nightreel.assistant.resources import read_text
from nightreel.assistant.terms import count_descriptions
from nightreel.assistant.understanding.tokens import Token, mark_phrases

PHRASE_FILE_NAME = "known_phrases.json"
AFFIX_LENGTH = 3


@dataclass(frozen=True)
class KnownPhrases:
    """Titles, people and descriptors, each with a class that says what it is or how well known."""

    class_by_name: Mapping[str, str]
    class_by_descriptor: Mapping[str, str]


@cache
def load_known_phrases() -> KnownPhrases:
    return KnownPhrases(**json.loads(read_text(PHRASE_FILE_NAME)))


def mark_names(tokens: Sequence[Token]) -> list[str]:
    return mark_phrases([token.word for token in tokens], load_known_phrases().class_by_name)


def describe_shape(token: Token) -> str:
    if token.word[0].isdigit():
        return "".join("9" if character.isdigit() else "a" for character in token.word[:5])
    if not token.is_word:
        return "punctuation"
    return "upper" if token.text.isupper() else "capital" if token.text[0].isupper() else "lower"


def extract_token_features(tokens: Sequence[Token]) -> list[list[str]]:
    """Every token has the same number of features, and the first two are its word and stem."""
    stems = [token.stem for token in tokens]
    name_marks = mark_names(tokens)
    descriptor_marks = mark_phrases(stems, load_known_phrases().class_by_descriptor)
    lexicon_marks = mark_phrases(stems, SECTION_BY_KEY)
    word_classes = mark_phrases(stems, WORD_CLASS_BY_KEY)
    is_cased = any(token.text[0].isupper() for token in tokens[1:])
    return [
        [
            f"word={token.word}",
            f"stem={token.stem}",
            f"prefix={token.word[:AFFIX_LENGTH]}",
            f"suffix={token.word[-AFFIX_LENGTH:]}",
            f"shape={describe_shape(token)} {is_cased}",
            f"name={name_marks[index]} {int(math.log1p(count_descriptions(token.stem)) / 2)}",
            f"descriptor={descriptor_marks[index]}",
            f"lexicon={lexicon_marks[index]}",
            f"class={word_classes[index]}",
        ]
        for index, token in enumerate(tokens)
    ]
