"""The rule-based parsers of tagged durations, eras and ages."""

import pytest

from nightreel.assistant.lexicon import MAX_SEARCHED_WORD_COUNT, find_content_topic
from nightreel.assistant.understanding.ages import parse_age
from nightreel.assistant.understanding.durations import parse_duration
from nightreel.assistant.understanding.eras import Era, YearReference, parse_era


@pytest.mark.parametrize(
    ("text", "minimum", "maximum"),
    [
        ("90 minutes", None, 90),
        ("ninety mins max", None, 90),
        ("an hour and a half", None, 90),
        ("one and a half hours", None, 90),
        ("1.5 hrs", None, 90),
        ("1h45", None, 105),
        ("1 hour 40", None, 100),
        ("under 2h", None, 119),
        ("2 hours or less", None, 120),
        ("2 hours long", None, 120),
        ("nothing over two hours", None, 120),
        ("no more than 100", None, 100),
        ("half an hour", None, 30),
        ("forty-five minutes", None, 45),
        ("a couple of hours", None, 120),
        ("an hour or two", None, 120),
        ("90-120 minutes", 90, 120),
        ("over 3 hours", 180, None),
        ("3+ hours", 180, None),
        ("nothing under two hours", 120, None),
        ("short", None, 100),
        ("short one", None, 100),
        ("not too long", None, 100),
        ("long", 140, None),
    ],
)
def test_a_duration_has_bounds_in_minutes(text, minimum, maximum):
    duration = parse_duration(text, "", None)

    assert (duration.minimum, duration.maximum) == (minimum, maximum)


def test_a_negation_before_the_span_reverses_a_duration():
    assert parse_duration("over two hours", "but nothing", None).maximum == 120


def test_shorter_is_measured_against_the_titles_on_show():
    assert parse_duration("shorter", "", 130).maximum == 129


@pytest.mark.parametrize(
    ("text", "scope"),
    [
        ("30 minute episodes", "episode"),
        ("finish this weekend", "weekend"),
        ("one season", "seasons"),
        ("6 hours in total", "total"),
        ("finish in one sitting", "total"),
    ],
)
def test_a_duration_has_a_scope(text, scope):
    assert parse_duration(text, "", None).scope == scope


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("70s", Era(1970, 1979)),
        ("seventies", Era(1970, 1979)),
        ("early 2000's", Era(2000, 2004)),
        ("80s/90s", Era(1980, 1999)),
        ("1994", Era(1994, 1994)),
        ("before 1990", Era(None, 1989)),
        ("before the 80s", Era(None, 1979)),
        ("pre-1970s", Era(None, 1969)),
        ("1990 or earlier", Era(None, 1990)),
        ("after 2010", Era(2011, None)),
        ("2015+", Era(2015, None)),
        ("nothing before 2000", Era(2000, None)),
        ("last five years", Era(2022, None)),
        ("recent", Era(2017, None)),
        ("nothing too old", Era(2000, None)),
        ("this century", Era(2000, None)),
        ("whenever", None),
    ],
)
def test_an_era_has_bounds_in_years(text, expected):
    assert parse_era(text, "", YearReference(2027, 2022)) == expected


def test_older_is_measured_against_the_titles_on_show():
    assert parse_era("older", "", YearReference(2027, 2022, 2009)) == Era(None, 2008)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("six-year-old", 6),
        ("4 and 9", 4),
        ("8yo", 8),
        ("18 month old", 1),
        ("kids", 8),
        ("my teenager", 14),
        ("PG-13", 13),
        ("PG", 10),
        ("75 year old", None),
        ("8th grade", 13),
    ],
)
def test_an_age_is_the_youngest_viewers(text, expected):
    assert parse_age(text) == expected


def test_the_lexicon_searches_only_the_start_of_a_long_text():
    assert find_content_topic("gore " + "1 " * MAX_SEARCHED_WORD_COUNT).id == "gore"
    assert find_content_topic("1 " * MAX_SEARCHED_WORD_COUNT + "gore") is None
