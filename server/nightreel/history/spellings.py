"""The forms under which two services list the same name."""

import re

from nightreel.catalogue.names import build_name_key, convert_numerals, split_words

TRAILING_ARTICLE_PATTERN = re.compile(r",\s*(the|an?)\s*$", re.IGNORECASE)
QUALIFIER_PATTERN = re.compile(r"\s\((?P<qualifier>[^()]*)\)\s*$")
SUBTITLE_PATTERN = re.compile(r":\s|\s[-\N{EN DASH}\N{EM DASH}]\s")
EPISODE_NUMBER_PATTERN = re.compile(
    r"(?<=:)\sEpisode [0-9IVX]+\s?[-:\N{EN DASH}\N{EM DASH}]", re.IGNORECASE
)
YEAR_PATTERN = re.compile(r"(18|19|20)[0-9]{2}")
NUMBER_PATTERN = re.compile(r"[0-9]+")

FULL_WORDS = {"vol": "volume", "pt": "part", "vs": "versus", "dr": "doctor", "mr": "mister"}
ABBREVIATIONS = {word: abbreviation for abbreviation, word in FULL_WORDS.items()}
# "Rocky: Part II" and "Rocky 2" are one film.
OPTIONAL_WORDS = frozenset({"the", "a", "an", "and", "part", "volume", "chapter", "episode"})
# A catalogue tells a remake from its original as in "The Office (U.S.)".
COUNTRY_QUALIFIERS = ("us", "uk", "au")


def build_key(name: str) -> str:
    """Return the index key of `name`, reading "Matrix, The" as "The Matrix"."""
    return build_name_key(TRAILING_ARTICLE_PATTERN.sub("", name))


def build_loose_key(name: str) -> str:
    """Return a key without articles, abbreviations or the word before a sequel's number."""
    words = [FULL_WORDS.get(word, word) for word in convert_numerals(split_words(name))]
    return "".join(word for word in words if word not in OPTIONAL_WORDS)


def list_respellings(name: str) -> set[str]:
    """Return the other forms of `name` that a title with the same loose key may have."""
    words = split_words(name)
    forms = [
        [FULL_WORDS.get(word, word) for word in words],
        [ABBREVIATIONS.get(word, word) for word in words],
        [word for word in words if word not in OPTIONAL_WORDS],
        *([*words, country] for country in COUNTRY_QUALIFIERS),
    ]
    return {" ".join(form) for form in forms if form and form != words}


def split_qualifier(name: str) -> tuple[str, int | None]:
    """Return `name` without a final "(U.S.)" or "(1984)", and the year if that is one."""
    match = QUALIFIER_PATTERN.search(name)
    if not match:
        return name, None
    qualifier = match["qualifier"]
    return name[: match.start()], int(qualifier) if YEAR_PATTERN.fullmatch(qualifier) else None


def strip_episode_number(name: str) -> str:
    """Read "Star Wars: Episode VIII - The Last Jedi" as "Star Wars: The Last Jedi"."""
    return EPISODE_NUMBER_PATTERN.sub("", name)


def strip_subtitle(name: str) -> str:
    return SUBTITLE_PATTERN.split(name, maxsplit=1)[0]


def list_numbers(name: str) -> list[str]:
    """Return the numbers in `name`, which tell a film from its sequels."""
    return NUMBER_PATTERN.findall(" ".join(convert_numerals(split_words(name))))
