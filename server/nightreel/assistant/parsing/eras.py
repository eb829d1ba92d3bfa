"""Release years: "the 70s", "before 1990", "the last five years"."""

import re

from nightreel.assistant.parsing.cues import compile_cue
from nightreel.assistant.parsing.utterance import Span, Utterance
from nightreel.assistant.parsing.vocabulary import WORD_LISTS
from nightreel.assistant.request import Condition, Criterion

DECADE_BY_WORD: dict[str, int] = WORD_LISTS["decades"]
# "The 20s" are the 2020s, and "the 30s" the 1930s.
FIRST_TWENTIETH_CENTURY_DECADE = 30
OFFSETS_BY_PART = {None: (0, 9), "early": (0, 4), "mid": (3, 7), "late": (5, 9)}
APPROXIMATE_YEAR_MARGIN = 2
RECENT_YEAR_COUNT = 4

_PERIOD = rf"(?:(?:early|mid|late) )?(?:(?:19|20)?\d0 s|(?:19|20)\d\d|{'|'.join(DECADE_BY_WORD)})\b"
ERA_PATTERN = compile_cue(
    r"(?<!my )(?<!their )(?<!his )(?<!her )(?<!our )(?<!born in )"
    r"(?:(?P<before>before|pre|older than|earlier than|prior to) |(?P<until>until|up to) "
    r"|(?P<after>after|post|newer than|later than) |(?P<since>since) |(?P<around>around|circa) "
    rf"|(?P<between>between) )?(?:the )?(?P<first>{_PERIOD})"
    rf"(?: (?:(?(between)and|to) |until |through )?(?:the )?(?P<last>{_PERIOD}))?"
    r"(?:(?P<onwards> onwards?| (?:or|and) (?:later|newer|after))"
    r"|(?P<backwards> (?:or|and) (?:earlier|older|before)))?"
)
SETTING_PATTERN = compile_cue(rf"(?:set|takes? place) (?:in|during) (?:the )?(?P<period>{_PERIOD})")
RELATIVE_PATTERN = compile_cue(
    r"(?:last|past) (?:(?P<count>\d{1,2}|few|couple of|couple|one) )?(?P<unit>year|decade)s?",
    r"this (?P<current>year|decade)s?",
)
COUNT_BY_WORD = {None: 1, "one": 1, "couple": 2, "couple of": 2, "few": 4}
RECENT_PATTERN = compile_cue(
    r"(?<!more )recent|latest|newest|(?:came out|released) recently",
    r"new(?= (?:\w+ )?(?:<media>|releases?|sci fi|action)| with| from| by)",
)


def build_era(first_year: int | None, last_year: int | None, label: str) -> Criterion:
    condition = Condition(
        at_least={} if first_year is None else {"years": first_year},
        at_most={} if last_year is None else {"years": last_year},
    )
    return Criterion("era", label, (condition,))


def build_era_before(year: int) -> Criterion:
    return build_era(None, year - 1, f"from before {year}")


def build_era_since(year: int) -> Criterion:
    return build_era(year, None, f"from {year} onwards")


def _read_period(text: str) -> tuple[int, int, str]:
    """Return the first year, the last year and the name of a year or decade."""
    words = text.split()
    part = words.pop(0) if words[0] in OFFSETS_BY_PART else None
    year = DECADE_BY_WORD.get(words[0]) or int(words[0])
    if words[0].isdigit() and len(words) == 1:
        return year, year, str(year)
    if year < 100:
        year += 1900 if year >= FIRST_TWENTIETH_CENTURY_DECADE else 2000
    first_offset, last_offset = OFFSETS_BY_PART[part]
    return (
        year + first_offset,
        year + last_offset,
        f"the {part} {year}s" if part else f"the {year}s",
    )


def _build_absolute_era(match: re.Match[str]) -> Criterion:
    first_year, last_year, name = _read_period(match["first"])
    if match["last"]:
        other_first_year, other_last_year, other_name = _read_period(match["last"])
        years = (first_year, last_year, other_first_year, other_last_year)
        return build_era(min(years), max(years), f"from {name} to {other_name}")
    if match["before"]:
        return build_era_before(first_year)
    if match["until"] or match["backwards"]:
        return build_era_before(last_year + 1)
    if match["after"]:
        return build_era_since(last_year + 1)
    if match["since"] or match["onwards"]:
        return build_era_since(first_year)
    if match["around"]:
        margin = APPROXIMATE_YEAR_MARGIN
        return build_era(first_year - margin, last_year + margin, f"from around {name}")
    return build_era(first_year, last_year, f"from {name}")


def _build_relative_era(match: re.Match[str], current_year: int) -> Criterion:
    if match["current"]:
        return build_era_since(
            current_year // 10 * 10 if match["current"] == "decade" else current_year
        )
    count = COUNT_BY_WORD.get(match["count"]) or int(match["count"])
    return build_era_since(current_year - count * (10 if match["unit"] == "decade" else 1))


def _build_setting(match: re.Match[str]) -> Criterion:
    first_year, _, name = _read_period(match["period"])
    conditions = (Condition(words=f"{first_year // 10}0s"), Condition(words=str(first_year)))
    return Criterion("topic", f"set in {name}", conditions)


def consume_eras(
    utterance: Utterance, current_year: int, newest_year: int
) -> list[tuple[Span, Criterion]]:
    """`newest_year` is that of the catalogue's newest title, from which "recent" counts back."""
    recent = build_era_since(min(current_year, newest_year) - RECENT_YEAR_COUNT)
    consume = utterance.consume_matches
    return [
        *((span, _build_setting(match)) for match, span in consume(SETTING_PATTERN)),
        *((span, _build_absolute_era(match)) for match, span in consume(ERA_PATTERN)),
        *(
            (span, _build_relative_era(match, current_year))
            for match, span in consume(RELATIVE_PATTERN)
        ),
        *((span, recent) for _, span in consume(RECENT_PATTERN)),
    ]
