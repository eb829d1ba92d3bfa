"""Name normalisation, shared by search, the assistant and history matching."""

import re
import unicodedata

from anyascii import anyascii

ARTICLES = frozenset({"the", "a", "an"})

NUMBER_WORDS = (
    "one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen "
    "sixteen seventeen eighteen nineteen twenty"
)
ROMAN_NUMERALS = "i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx"
DIGITS_BY_NUMERAL = {
    numeral: str(value)
    for numerals in (NUMBER_WORDS, ROMAN_NUMERALS)
    for value, numeral in enumerate(numerals.split(), start=1)
}

NON_ASCII_PATTERN = re.compile(r"[^\x00-\x7f]")
# Apostrophes are deleted, and all other punctuation separates words.
SEPARATOR_TABLE = str.maketrans(
    {chr(code): " " for code in range(128) if not chr(code).isalnum()} | dict.fromkeys("'`")
)


def transliterate_character(match: re.Match[str]) -> str:
    character = match[0]
    # anyascii would spell an emoji out as words. The acute accent is a common apostrophe.
    is_symbol = unicodedata.category(character)[0] == "S" and character != "\N{ACUTE ACCENT}"
    return " " if is_symbol else anyascii(character)


def transliterate_text(text: str) -> str:
    return text if text.isascii() else NON_ASCII_PATTERN.sub(transliterate_character, text)


def split_words(text: str) -> list[str]:
    """Return lower-case ASCII words: "Léon & Ocean's II" gives leon, and, oceans, ii."""
    return transliterate_text(text).lower().replace("&", " and ").translate(SEPARATOR_TABLE).split()


def convert_numerals(words: list[str]) -> list[str]:
    """Replace number words and Roman numerals with digits.

    A leading single letter is a word, as in "I, Robot" and "X-Men".
    """
    return [
        word if index == 0 and len(word) == 1 else DIGITS_BY_NUMERAL.get(word, word)
        for index, word in enumerate(words)
    ]


def strip_article(words: list[str]) -> list[str]:
    return words[1:] if len(words) > 1 and words[0] in ARTICLES else words


def normalize_name(text: str) -> str:
    """Return the comparable form of a name: "Rocky: Part II" gives "rocky part 2"."""
    return " ".join(convert_numerals(split_words(text)))


def build_name_key(text: str) -> str:
    """Return `normalize_name` without a leading article or spaces: "WALL·E" gives "walle"."""
    return "".join(strip_article(convert_numerals(split_words(text))))
