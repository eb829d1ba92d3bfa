"""Time limits: "an hour and a half", "under 2h", "a series for the weekend"."""

import re
from dataclasses import replace

from nightreel.assistant.parsing.cues import compile_cue
from nightreel.assistant.parsing.utterance import Span, Utterance
from nightreel.assistant.request import Condition, Criterion

MINUTES_PER_HOUR = 60
WEEKEND_MINUTES = 900
WEEKEND_SEASON_COUNT = 2
EVENING_MINUTES = 360
# A longer limit cannot mean one episode, so it applies to a whole series.
MAX_EPISODE_MINUTES = 150

_MINUTE_UNIT = "(?:minutes?|mins?|m)"
_UNDER = "(?P<under>under|less than|shorter than|below)"
_OVER = "(?:over|more than|longer than|at least|above)"
_LINK = "(?:want|need|have|do|go|be|it|to|much|any|anything|something|thats|<media>)"
_NEGATION = (
    rf"(?P<negation>(?:no|not|nothing|dont|cant|isnt|without)(?: {_LINK})* (?={_OVER})"
    r"|nothing (?=under))"
)
_MINIMUM = r"(?:between )?(?P<minimum>\d{1,3}) (?:and|to)(?! a half)"
_HOURS = (
    r"(?P<hours>\d{1,2}(?:\.\d{1,2})?|an|one|a couple(?: of)?|a few|(?=hour))"
    r"(?P<half> and a half)? ?(?:hours?|hrs?|h)\b"
    r"(?:(?P<trailing_half> and a half)|(?P<or_two> or 2)"
    rf"|(?: and)? (?P<extra_minutes>[0-5]?\d)(?: {_MINUTE_UNIT})?\b(?! (?:s|years?)\b))?"
)
# "Forty five" is two tokens, 40 and 5.
_MINUTES = rf"(?P<minutes>\d{{1,4}})(?:(?<=0) (?P<units>\d))?(?: ish)? {_MINUTE_UNIT}"
DURATION_PATTERN = compile_cue(
    rf"{_NEGATION}?(?:(?:{_UNDER}|(?P<over>{_OVER})|{_MINIMUM}) )?(?:about |around |roughly )?"
    rf"(?:(?P<half_hour>half (?:an )?hour)|{_HOURS}|{_MINUTES})"
    r"(?P<or_more> or (?:more|longer|over)| plus)?(?: or (?:less|shorter|under)| long)?"
)
HOURS_BY_WORD = {"": 1, "an": 1, "one": 1, "a couple": 2, "a couple of": 2, "a few": 3}
SEASON_PATTERN = compile_cue(
    rf"{_NEGATION}?(?:(?:{_UNDER}|(?P<over>{_OVER})) )?(?P<count>\d{{1,2}}) seasons"
)
TOTAL_PATTERN = compile_cue("finish|total|in all|altogether|get through|whole thing|binge")
SERIES_PATTERN = compile_cue(
    r"series|miniseries|shows?(?! me| us)|tv|binge\w*|box ?set|finish|get through"
)
WEEKEND_PATTERN = compile_cue("weekend|(?:in|over) (?:2|a few|a couple of) days")
EVENING_PATTERN = compile_cue(
    "(?:in|over) (?:one|a|an|a single) (?:night|evening|day|sitting|go)",
    "(?<=finish )(?:tonight|today)",
)

WEEKEND_SERIES = Criterion(
    "runtime",
    "to finish in a weekend",
    (
        Condition(has={"kinds": ["series"]}, at_most={"total_runtimes": WEEKEND_MINUTES}),
        Condition(has={"kinds": ["series"]}, at_most={"season_counts": 1}),
        Condition(has={"kinds": ["series"]}, at_most={"season_counts": WEEKEND_SEASON_COUNT}),
    ),
)


def format_duration(minutes: int) -> str:
    """Return "95 minutes", "2 hours" or "2 hours 35 minutes"."""
    hours, remainder = divmod(minutes, MINUTES_PER_HOUR)
    if hours < 2:
        return "1 minute" if minutes == 1 else f"{minutes} minutes"
    return f"{hours} hours {format_duration(remainder)}" if remainder else f"{hours} hours"


def build_time_limit(minutes: int, label: str, *, is_total: bool = False) -> Criterion:
    """Limit a film's runtime, and a series' episode or, with `is_total`, all of its episodes."""
    if not is_total and minutes <= MAX_EPISODE_MINUTES:
        return Criterion("runtime", label, (Condition(at_most={"runtimes": minutes}),))
    film = Condition(lacks={"kinds": ["series"]}, at_most={"runtimes": minutes})
    series = Condition(has={"kinds": ["series"]}, at_most={"total_runtimes": minutes})
    return Criterion("runtime", label, (film, series))


def build_minimum_length(minutes: int, label: str) -> Criterion:
    return Criterion("runtime", label, (Condition(at_least={"runtimes": minutes}),))


def _read_minutes(match: re.Match[str]) -> int:
    if match["half_hour"]:
        return MINUTES_PER_HOUR // 2
    if match["minutes"]:
        return int(match["minutes"]) + int(match["units"] or 0)
    hours = HOURS_BY_WORD.get(match["hours"]) or float(match["hours"])
    hours += bool(match["or_two"])
    hours += 0.5 if match["half"] or match["trailing_half"] else 0
    return round(hours * MINUTES_PER_HOUR) + int(match["extra_minutes"] or 0)


def _build_duration_criterion(match: re.Match[str], *, is_total: bool) -> Criterion:
    minutes = _read_minutes(match)
    duration = format_duration(minutes)
    is_reversed = bool(match["negation"])
    if match["under" if is_reversed else "over"] or match["or_more"]:
        return build_minimum_length(minutes, f"of {duration} or more")
    if match["under"]:
        return build_time_limit(minutes - 1, f"under {duration}", is_total=is_total)
    limit = build_time_limit(minutes, f"of {duration} or less", is_total=is_total)
    if not match["minimum"]:
        return limit
    minimum = int(match["minimum"]) * (1 if match["minutes"] else MINUTES_PER_HOUR)
    conditions = tuple(replace(item, at_least={"runtimes": minimum}) for item in limit.any_of)
    return Criterion("runtime", f"between {format_duration(minimum)} and {duration}", conditions)


def _build_season_criterion(match: re.Match[str]) -> Criterion:
    count = int(match["count"])
    if match["over"] and not match["negation"]:
        condition = Condition(has={"kinds": ["series"]}, at_least={"season_counts": count})
        return Criterion("runtime", f"of {count} seasons or more", (condition,))
    limit = count - 1 if match["under"] else count
    condition = Condition(has={"kinds": ["series"]}, at_most={"season_counts": limit})
    return Criterion("runtime", f"of no more than {limit} season{'s' * (limit != 1)}", (condition,))


def consume_durations(utterance: Utterance) -> list[tuple[Span, Criterion]]:
    is_total = bool(TOTAL_PATTERN.search(utterance.text))
    criteria = [
        (span, _build_duration_criterion(match, is_total=is_total))
        for match, span in utterance.consume_matches(DURATION_PATTERN)
    ]
    if not criteria and SERIES_PATTERN.search(utterance.text):
        evening = build_time_limit(EVENING_MINUTES, "to finish in one sitting", is_total=True)
        for pattern, criterion in ((WEEKEND_PATTERN, WEEKEND_SERIES), (EVENING_PATTERN, evening)):
            criteria += [(span, criterion) for _, span in utterance.consume_matches(pattern)]
    return criteria + [
        (span, _build_season_criterion(match))
        for match, span in utterance.consume_matches(SEASON_PATTERN)
    ]
