"""Reads a span that was tagged as an era: "the 70s", "before 1990", "older"."""

import re
from dataclasses import dataclass

from nightreel.assistant.understanding.durations import NEGATIONS
from nightreel.assistant.understanding.numbers import normalise_numbers

# "The 20s" are the 2020s, and "the 30s" the 1930s.
FIRST_TWENTIETH_CENTURY_YEAR = 30
OFFSETS_BY_PART = {"": (0, 9), "early": (0, 4), "mid": (3, 7), "late": (5, 9)}
APPROXIMATE_YEAR_MARGIN = 2
RECENT_YEAR_COUNT = 5
FIRST_MODERN_YEAR = 2000
LAST_OLD_YEAR = 1979

PERIOD_PATTERN = re.compile(r"(?:(early|mid|late) )?\b((?:19|20)?\d\d)( ?s|ies)?\b")
RELATIVE_PATTERN = re.compile(r"(?:last|past|this) (?:(\d+|few|couple)(?: of)? )?(year|decade)")
COUNT_BY_WORD = {None: 1, "couple": 2, "few": 4}
BEFORE_WORDS = frozenset({"before", "pre", "older", "earlier", "prior", "until"})
AFTER_WORDS = frozenset({"after", "post", "newer", "later", "since", "onwards", "onward", "plus"})
OLD_WORDS = frozenset({"old", "older", "earlier", "classic", "vintage", "ancient", "golden"})
RECENT_WORDS = frozenset({"recent", "recently", "new", "newer", "newish", "latest", "current"})


@dataclass(frozen=True)
class Era:
    first_year: int | None = None
    last_year: int | None = None


@dataclass(frozen=True)
class YearReference:
    current_year: int
    latest_year: int
    """That of the catalogue's newest title, from which "recent" counts back."""
    typical_year: int | None = None
    """That of the titles on show, to which "older" refers."""


def read_period(part: str, digits: str, decade_suffix: str) -> tuple[int, int]:
    year = int(digits)
    if year < 100:
        year += 1900 if year >= FIRST_TWENTIETH_CENTURY_YEAR else 2000
    first_offset, last_offset = OFFSETS_BY_PART[part] if decade_suffix or part else (0, 0)
    return year + first_offset, year + last_offset


def parse_absolute_era(periods: list[tuple[int, int]], words: list[str], is_negated: bool) -> Era:
    first_year, last_year = min(periods)[0], max(periods)[1]
    is_before, is_after = not BEFORE_WORDS.isdisjoint(words), not AFTER_WORDS.isdisjoint(words)
    if len(periods) > 1 or is_before == is_after:
        margin = APPROXIMATE_YEAR_MARGIN if {"around", "circa", "ish"} & set(words) else 0
        return Era(first_year - margin, last_year + margin)
    # A direction that follows the year includes it: "1990 or earlier".
    is_inclusive = is_negated or not words[-1][0].isdigit() or {"since", "until"} & set(words)
    if is_before != is_negated:
        return Era(last_year=last_year if is_inclusive else first_year - 1)
    return Era(first_year=first_year if is_inclusive else last_year + 1)


def parse_era(text: str, prefix: str, years: YearReference) -> Era | None:
    latest_year, typical_year = years.latest_year, years.typical_year
    text = normalise_numbers(text)
    words = [*prefix.split()[-3:], *text.split()]
    is_negated = not NEGATIONS.isdisjoint(words)
    if match := RELATIVE_PATTERN.search(text):
        count = 0 if match[0] == "this year" else COUNT_BY_WORD.get(match[1]) or int(match[1])
        return Era(first_year=years.current_year - count * (10 if match[2] == "decade" else 1))
    if "century" in words or "millennium" in words:
        is_previous = "20th" in words or "last" in words
        return Era(last_year=FIRST_MODERN_YEAR - 1) if is_previous else Era(FIRST_MODERN_YEAR)
    if periods := [read_period(*groups) for groups in PERIOD_PATTERN.findall(text)]:
        return parse_absolute_era(periods, words, is_negated)
    is_old, is_recent = not OLD_WORDS.isdisjoint(words), not RECENT_WORDS.isdisjoint(words)
    if not (is_old or is_recent or "modern" in words):
        return None
    reference = typical_year if {"older", "newer", "earlier", "more", "too"} & set(words) else None
    if is_old != is_negated:
        default_year = LAST_OLD_YEAR if is_old and "older" not in words else FIRST_MODERN_YEAR - 1
        return Era(last_year=reference - 1 if reference else default_year)
    default_year = latest_year - RECENT_YEAR_COUNT if is_recent else FIRST_MODERN_YEAR
    return Era(first_year=min(reference + 1, latest_year) if reference else default_year)
