"""The fitted meaning model, without a catalogue or a database."""

import pytest

from nightreel.assistant.meaning import format_note_key, load_meaning_model
from nightreel.guide.reader import read_notes


@pytest.fixture(scope="module")
def model():
    return load_meaning_model()


def test_every_note_has_a_vector(model):
    keys = set(map(format_note_key, read_notes()))

    assert keys - model.titles.row_by_name.keys() == set()


@pytest.mark.parametrize(
    ("text", "descriptor"),
    [
        ("hungover", "easy watch"),
        ("make me sob", "tearjerker"),
        ("rich people against poor people", "class divide"),
    ],
)
def test_a_wish_implies_a_descriptor_that_it_does_not_name(model, text, descriptor):
    assert descriptor in model.infer_descriptors(model.embed_request([text], text))


@pytest.mark.parametrize("text", ["", "?!", "xqzvvk", "映画"])
def test_a_text_without_known_words_has_a_unit_vector(model, text):
    vector = model.embed_request([text], text)

    assert vector @ vector == pytest.approx(1, abs=1e-4)
