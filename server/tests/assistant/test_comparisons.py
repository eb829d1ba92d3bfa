"""Choices between titles, and further questions about one, on the sample catalogue."""

import pytest

from nightreel.guide.reader import read_notes

NOTE_BY_NAME = {note.name: note for note in read_notes()}


@pytest.mark.parametrize(
    ("text", "title_id"),
    [
        ("which is scarier, Coco or Hereditary?", "hereditary-2018"),
        ("which is less violent, Pulp Fiction or Groundhog Day?", "groundhog-day-1993"),
        ("which is shorter, The Godfather or Cats?", "cats-2019"),
        ("The Godfather or Coco for a seven year old?", "coco-2017"),
    ],
)
def test_what_is_asked_settles_a_comparison(chat, text, title_id):
    assert chat.send_message(text).subject_ids[0] == title_id


def test_a_follow_up_compares_the_same_titles(chat):
    reply = chat.send_messages("Hereditary or Groundhog Day?", "and which is less scary?")

    assert reply.subject_ids == ["groundhog-day-1993", "hereditary-2018"]


def test_a_further_question_does_not_repeat_the_review(chat):
    reply = chat.send_messages("is Tenet worth it?", "but is it really any good?")

    assert reply.subject_ids == ["tenet-2020"]
    assert NOTE_BY_NAME["Tenet"].review.summary not in reply.text


def test_a_disliked_title_is_not_the_subject_of_an_opinion(chat):
    reply = chat.send_message("I hated Inception, is Tenet any better?")

    assert reply.subject_ids == ["tenet-2020"]
    assert "Inception" in reply.text


def test_a_question_about_a_season_says_that_the_notes_cover_the_series(chat):
    reply = chat.send_messages("is there nudity in Bridgerton?", "what about season 2?")

    assert "series as a whole" in reply.text


def test_a_which_question_chooses_among_the_cards_on_show(chat):
    cards = chat.send_message("a thriller")

    reply = chat.send_message("which would you pick?")

    assert reply.intent == "opinion"
    assert set(reply.subject_ids) == set(cards.card_ids[:3])


def test_the_age_in_a_question_limits_the_alternatives(chat):
    reply = chat.send_messages(
        "is Pulp Fiction ok for a 9 year old?", "what could he watch instead"
    )

    assert reply.all_cards_satisfy(
        lambda title: NOTE_BY_NAME[title["name"]].advisories.min_age <= 9
    )
