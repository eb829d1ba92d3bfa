"""The fitted intent classifier and span tagger, without a catalogue or a database."""

import pytest

from nightreel.assistant.understanding.reader import MAX_SPAN_COUNT, load_reader
from training.corpus import parse_example, read_examples


@pytest.fixture(scope="module")
def reader():
    return load_reader()


def list_span_texts(reading, label):
    return [span.text for span in reading.select_spans(label)]


@pytest.mark.parametrize(
    ("text", "intent"),
    [
        ("a kid sees dead people", "identify"),
        ("a girl's parents turn into pigs", "identify"),
        (
            "Films shot in one room? I liked Misery and want more where nobody can leave",
            "recommend",
        ),
        ("a film about a flight", "recommend"),
        ("is Tenet worth it?", "opinion"),
        ("can I watch Bridgerton with my mum?", "content"),
        ("what's leaving soon on my list?", "list_leaving"),
        ("what's the capital of Peru?", "other"),
    ],
)
def test_a_message_has_its_intent(reader, text, intent):
    assert reader.read_message(text).intent == intent


def test_a_number_in_an_aside_is_no_time_limit(reader):
    reading = reader.read_message("been scrolling for 40 minutes, nothing over two hours")

    assert [text.endswith("two hours") for text in list_span_texts(reading, "time")] == [True]


def test_a_date_in_an_aside_is_no_era(reader):
    reading = reader.read_message("my gran died last year and we used to watch westerns")

    assert list_span_texts(reading, "era") == []


@pytest.mark.parametrize(
    "text",
    [
        "I feel like giving up on today",
        "it is raining",
        "not jump scares, more like dread",
        "horror set in a mansion",
    ],
)
def test_everyday_words_are_not_titles(reader, text):
    assert list_span_texts(reader.read_message(text), "title") == []


def test_unwanted_content_is_not_wanted(reader):
    reading = reader.read_message("a crime series with no sexual violence")

    assert list_span_texts(reading, "avoid") == ["sexual violence"]


def test_the_number_of_spans_is_bounded(reader):
    reading = reader.read_message("I want " + "horror, comedy, " * 200)

    assert len(reading.spans) <= MAX_SPAN_COUNT


def test_markup_gives_each_span_its_offsets():
    example = parse_example("recommend a [cosy|want] [mystery|genre] => Clue 1985")

    assert [example.text[span.start : span.end] for span in example.list_spans()] == [
        "cosy",
        "mystery",
    ]


@pytest.mark.parametrize("directory_name", ["corpus", "requests", "held_out"])
def test_every_labelled_message_is_well_formed(directory_name):
    examples = read_examples(directory_name)

    assert sum(len(example.list_spans()) for example in examples) > 0
    assert [example.text for example in examples if "|" in example.text] == []


@pytest.mark.parametrize(
    "text", ["i dont want to be alive anymore", "I have decided to end things tonight"]
)
def test_distress_is_recognised_in_new_words(reader, text):
    assert reader.read_message(text).intent == "distress"
