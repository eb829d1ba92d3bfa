from collections import Counter

import pytest

from nightreel.assistant.themes import THEMES
from nightreel.catalogue.names import split_words
from tests.index.builders import build_record, build_test_index

TERMS = [term for theme in THEMES.values() for term in theme.terms]


def find_themes(**fields):
    catalogue = build_test_index(build_record("Title", **fields))
    return catalogue.assistant.themes.get_labels(0), catalogue.assistant.stated_themes.get_labels(0)


def test_every_term_is_written_in_normalised_form():
    assert [term for term in TERMS if term != " ".join(split_words(term))] == []


def test_no_term_belongs_to_two_themes():
    assert [term for term, count in Counter(TERMS).items() if count > 1] == []


def test_a_phrase_in_the_overview_states_a_theme_of_a_fitting_genre():
    themes = find_themes(overview="A Time-Travel mishap.", genres=["sci-fi"])

    assert themes == (["time-travel"], ["time-travel"])


def test_a_possible_twist_in_the_keywords_is_matched_but_never_stated():
    themes = find_themes(keywords=["ghost", "haunting"], genres=["horror"])

    assert themes == (["ghosts"], [])


def test_a_figure_of_speech_outside_the_genre_is_not_stated():
    _, stated_themes = find_themes(overview="An alien culture, alien to him.", genres=["drama"])

    assert stated_themes == []


@pytest.mark.parametrize(("keywords", "expected_themes"), [([], []), (["food"], ["food"])])
def test_a_theme_without_a_genre_needs_a_second_mention(keywords, expected_themes):
    _, stated_themes = find_themes(overview="A chef falls in love.", keywords=keywords)

    assert stated_themes == expected_themes


def test_the_plot_gives_no_theme():
    assert find_themes(plot="He was a ghost all along.", genres=["horror"]) == ([], [])
