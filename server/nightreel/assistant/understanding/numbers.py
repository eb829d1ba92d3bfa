"""Spells the numbers of a tagged span in digits."""

import re

from nightreel.catalogue.names import NUMBER_WORDS, transliterate_text

MAX_DIGIT_COUNT = 4
TENS_WORDS = ("twenty", "thirty", "forty", "fifty", "sixty", "seventy", "eighty", "ninety")
DIGITS_BY_WORD = {
    **{word: str(value) for value, word in enumerate(NUMBER_WORDS.split(), start=1)},
    **{word: f"{tens}0" for tens, word in enumerate(TENS_WORDS, start=2)},
    **{f"{word[:-1]}ies": f"{tens}0s" for tens, word in enumerate(TENS_WORDS, start=2)},
    "noughties": "2000s",
    "aughts": "2000s",
    "hundred": "100",
}
WORD_PATTERN = re.compile(rf"\d{{1,{MAX_DIGIT_COUNT}}}(?:\.\d\d?)?[a-z]*|[a-z]+")


def normalise_numbers(text: str) -> str:
    """Return lower-case words: "Forty-five mins+" gives "45 mins plus"."""
    text = transliterate_text(text).lower().replace("'", "").replace("+", " plus ")
    words = [DIGITS_BY_WORD.get(word, word) for word in WORD_PATTERN.findall(text)]
    return re.sub(r"\b([2-9])0 ([1-9])\b", r"\1\2", " ".join(words))
