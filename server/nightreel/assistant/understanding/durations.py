"""Reads a span that was tagged as a time limit: "under 2h", "an hour and a half", "shorter"."""

import re
from dataclasses import dataclass
from typing import Literal

from nightreel.assistant.understanding.numbers import normalise_numbers

SHORT_MINUTES = 100
LONG_MINUTES = 140
SHORT_EPISODE_MINUTES = 35
ONE_SITTING_MINUTES = 360
# A bare number up to this one counts hours.
MAX_BARE_HOURS = 9

HOURS_PATTERN = re.compile(
    r"(?P<hours>\d+(?:\.\d+)?|\ban?|couple|few)?(?P<half> and a half)?(?: of| ish| plus)? ?"
    r"(?<![a-z])(?:hours?|hrs?|h)(?![a-z])"
    r"(?:(?P<trailing_half> (?:and )?a half)| ?(?:and )?(?P<minutes>[0-5]?\d)(?!\d| ?h| or))?"
)
RANGE_PATTERN = re.compile(r"(\d+)(?: min\w*)? (?:(?:to|and|or) )?(\d{2,})")
HOURS_BY_WORD = {None: 1, "a": 1, "an": 1, "couple": 2, "few": 3}
NEGATIONS = frozenset({"no", "not", "nothing", "dont", "cant", "never", "isnt", "wont", "too"})
MINIMUM_WORDS = frozenset({"over", "more", "longer", "least", "plus", "above", "minimum", "long"})
STRICT_MAXIMUM_WORDS = frozenset({"under", "below", "sub", "less", "shorter"})
TOTAL_WORDS = frozenset({"total", "finish", "binge", "altogether", "whole", "through"})
SITTING_WORDS = frozenset({"sitting", "go", "night", "evening", "day", "tonight", "afternoon"})

DurationScope = Literal["runtime", "episode", "total", "seasons", "weekend"]


@dataclass(frozen=True)
class Duration:
    scope: DurationScope
    minimum: int | None = None
    maximum: int | None = None
    is_strict: bool = False
    """The viewer said "under", so `maximum` is one less than their number."""
    is_vague: bool = False
    """The viewer gave no number, so it must not loosen an earlier limit."""


def read_minutes(text: str) -> int | None:
    if re.search(r"(?<!and a )half (?:an )?h", text):
        return 30
    if "hour or 2" in text:
        return 120
    if match := HOURS_PATTERN.search(text):
        hours = HOURS_BY_WORD.get(match["hours"]) or float(match["hours"])
        hours += 0.5 if match["half"] or match["trailing_half"] else 0
        return round(hours * 60) + int(match["minutes"] or 0)
    if numbers := re.findall(r"\d+(?:\.\d+)?", text):
        number = float(numbers[-1])
        return round(number * 60 if number <= MAX_BARE_HOURS and "min" not in text else number)
    return None


def build_bounds(scope: DurationScope, value: int, words: list[str], is_negated: bool) -> Duration:
    # "90 minutes long" and "2 hours or less" give no direction before their number.
    is_minimum = not (MINIMUM_WORDS - {"long"}).isdisjoint(words)
    is_strict = not STRICT_MAXIMUM_WORDS.isdisjoint(words[:-1])
    if is_strict if is_negated else is_minimum:
        return Duration(scope, minimum=value)
    return Duration(scope, maximum=value - is_strict, is_strict=is_strict)


def parse_duration(text: str, prefix: str, typical_minutes: int | None) -> Duration:
    """`typical_minutes` is the runtime of the titles on show, to which "shorter" refers."""
    text = normalise_numbers(text.removesuffix(" one"))
    words = [*prefix.split()[-3:], *text.split()]
    is_negated = not NEGATIONS.isdisjoint(words)
    if "weekend" in words or "days" in words:
        return Duration("weekend")
    if "season" in text:
        count = re.search(r"\d+", text)
        count_value = int(count[0]) if count else 2 if "couple" in words else 1
        return build_bounds("seasons", count_value, words, is_negated)
    is_episode = any(word.startswith(("episode", "eps")) for word in words)
    if not SITTING_WORDS.isdisjoint(words) and not re.search(r"min|h(ou)?r|\dh", text):
        return Duration("total", maximum=ONE_SITTING_MINUTES, is_vague=True)
    scope: DurationScope = "episode" if is_episode else "runtime"
    if not is_episode and not TOTAL_WORDS.isdisjoint(words):
        scope = "total"
    if (match := RANGE_PATTERN.search(text)) and 10 <= int(match[1]) < int(match[2]):
        return Duration(scope, minimum=int(match[1]), maximum=int(match[2]))
    if minutes := read_minutes(text):
        return build_bounds(scope, minutes, words, is_negated)
    is_comparison = not {"shorter", "longer", "quicker", "too"}.isdisjoint(words)
    reference = typical_minutes if is_comparison else None
    if not {"long", "longer", "epic"}.isdisjoint(words) and not is_negated:
        return Duration(scope, minimum=reference + 1 if reference else LONG_MINUTES, is_vague=True)
    default = SHORT_EPISODE_MINUTES if is_episode else SHORT_MINUTES
    return Duration(scope, maximum=reference - 1 if reference else default, is_vague=True)
