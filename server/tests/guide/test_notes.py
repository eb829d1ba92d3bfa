"""The shipped guide, line by line."""

import re
from collections import Counter, defaultdict

import pytest

from nightreel.guide.reader import list_note_files, read_notes
from nightreel.guide.schemas import GuideNote

MAX_FILE_BYTES = 400_000


@pytest.fixture(scope="module")
def notes():
    return read_notes()


def list_repeats(values):
    return [value for value, count in Counter(values).items() if count > 1]


@pytest.mark.parametrize("path", list_note_files(), ids=lambda path: path.name)
def test_every_line_follows_the_schema(path):
    lines = path.read_bytes().splitlines()

    assert [GuideNote.model_validate_json(line, strict=True) for line in lines]


def test_every_file_is_small_enough_to_review():
    assert [path.name for path in list_note_files() if path.stat().st_size > MAX_FILE_BYTES] == []


def test_a_title_has_one_note(notes):
    assert list_repeats((note.name, note.year, note.kind) for note in notes) == []


def test_an_imdb_id_has_one_note(notes):
    assert list_repeats(note.imdb_id for note in notes if note.imdb_id) == []


def test_no_two_pitches_are_the_same(notes):
    assert list_repeats(note.pitch for note in notes) == []


def test_no_two_review_sentences_are_the_same(notes):
    reviews = [note.review for note in notes if note.review]

    sentences = [
        sentence
        for review in reviews
        for sentence in (review.summary, *review.strengths, *review.reservations)
    ]

    assert list_repeats(sentences) == []


def test_a_descriptor_has_one_spelling(notes):
    spellings_by_letters = defaultdict(set)
    for note in notes:
        for descriptor in note.descriptors + note.spoiler_descriptors:
            spellings_by_letters[re.sub(r"[^a-z0-9]", "", descriptor)].add(descriptor)

    assert [spellings for spellings in spellings_by_letters.values() if len(spellings) > 1] == []


def test_no_spoiler_descriptor_is_also_shown(notes):
    assert [
        note.name for note in notes if set(note.descriptors) & set(note.spoiler_descriptors)
    ] == []
