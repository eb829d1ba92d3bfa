import pytest

from nightreel.assistant.trait_reasons import (
    describe_merits,
    describe_similarity,
    describe_suggestions,
)
from tests.index.builders import build_record, build_test_index


def describe_pair(seed_fields, title_fields):
    catalogue = build_test_index(
        build_record("Heat", **seed_fields), build_record("Other", **title_fields)
    )
    return describe_similarity(catalogue, 1, 0)


def test_names_only_the_traits_that_both_titles_have():
    reason = describe_pair(
        {"genres": ["crime", "thriller"], "moods": ["tense", "epic"]},
        {"genres": ["thriller", "sci-fi"], "moods": ["dark", "tense"]},
    )

    assert reason == "Like Heat, it’s a tense thriller."


def test_names_a_shared_director_and_theme():
    fields = {"genres": ["thriller"], "directors": ["Michael Mann"], "overview": "One last heist."}

    assert describe_pair(fields, fields) == (
        "Like Heat, it’s a thriller from Michael Mann, about a heist."
    )


def test_names_a_shared_lead_without_doubling_a_full_stop():
    fields = {"genres": ["adventure"], "cast": ["Robert Downey Jr."]}

    assert describe_pair(fields, fields) == "Like Heat, it’s an adventure with Robert Downey Jr."


def test_adds_the_director_when_only_a_genre_is_shared():
    reason = describe_pair({"genres": ["drama"]}, {"genres": ["drama"], "directors": ["Mira Nair"]})

    assert reason == "Like Heat, it’s a drama, this time from Mira Nair."


def test_does_not_call_a_series_a_film():
    reason = describe_pair({"genres": ["sci-fi"]}, {"genres": ["sci-fi"], "kind": "series"})

    assert reason == "Like Heat, it’s a sci-fi story."


def test_gives_no_reason_when_nothing_is_shared():
    assert describe_pair({"genres": ["crime"]}, {"genres": ["romance"]}) is None


@pytest.mark.parametrize(
    ("fields", "expected_reason"),
    [
        ({}, "A film from 2000."),
        ({"genres": ["comedy"], "moods": ["funny", "cosy"]}, "A cosy comedy from 2000."),
        ({"genres": ["horror", "sci-fi"], "rating": 8.5}, "A sci-fi horror from 2000. Rated 8.5."),
        ({"genres": ["drama"], "rating": 4.1}, "A drama from 2000."),
        ({"kind": "comedy", "directors": ["A"], "cast": ["Bo"]}, "A comedy special with Bo."),
    ],
)
def test_describes_a_title_on_its_own(fields, expected_reason):
    catalogue = build_test_index(build_record("Title", **fields))

    assert describe_merits(catalogue, 0) == expected_reason


def test_does_not_credit_a_like_that_the_title_barely_resembles():
    catalogue = build_test_index(
        build_record("Heat", genres=["crime", "thriller", "drama"]),
        build_record("Atonement", genres=["romance", "war", "drama"]),
    )

    assert describe_suggestions(catalogue, [1], liked_indices=[0]) == ["A war drama from 2000."]
