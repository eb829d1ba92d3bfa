import re

import pytest
from hypothesis import given
from hypothesis import strategies as st

from nightreel.catalogue.names import build_name_key, normalize_name


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Léon: The Professional", "leon the professional"),
        ("Le\u0301on", "leon"),
        ("Ocean’s Eleven", "oceans 11"),
        ("Rocky\u00a0II", "rocky 2"),
        ("Mission: Impossible – Fallout", "mission impossible fallout"),
        ("Fast & Furious", "fast and furious"),
        ("I, Robot", "i robot"),
        ("Jaws 🦈", "jaws"),
    ],
)
def test_normalizes_a_name(name, expected):
    assert normalize_name(name) == expected


@pytest.mark.parametrize(
    ("name", "expected"), [("WALL·E", "walle"), ("The Godfather", "godfather"), ("The", "the")]
)
def test_name_key_drops_spaces_and_a_leading_article(name, expected):
    assert build_name_key(name) == expected


@given(st.text())
def test_a_normalized_name_is_lower_case_ascii_words(text):
    assert re.fullmatch(r"([a-z0-9]+( [a-z0-9]+)*)?", normalize_name(text))


@given(st.text())
def test_normalizing_twice_changes_nothing(text):
    assert normalize_name(normalize_name(text)) == normalize_name(text)
