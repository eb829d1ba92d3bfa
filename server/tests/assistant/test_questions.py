"""Opinions, facts and remembered scenes, on the sample catalogue."""

import pytest

from dev.sample import read_title_records
from nightreel.guide.reader import read_notes
from tests.assistant.chat import Chat

NOTE_BY_NAME = {note.name: note for note in read_notes()}
RECORD_BY_ID = {record["id"]: record for record in read_title_records()}


def test_an_opinion_has_a_strength_a_reservation_and_an_audience(chat):
    review = NOTE_BY_NAME["Tenet"].review

    reply = chat.send_message("is Tenet worth it?")

    assert (reply.intent, reply.subject_ids) == ("opinion", ["tenet-2020"])
    for part in (review.strengths[0], review.reservations[0], review.audience):
        assert part in reply.text


def test_an_opinion_holds_the_parts_of_its_card(chat):
    review = NOTE_BY_NAME["Tenet"].review

    opinion = chat.send_message("is Tenet worth it?").body["opinion"]

    assert (opinion["verdict"], opinion["reservation"]) == (review.verdict, review.reservations[0])


def test_a_bad_title_gets_a_plain_no(chat):
    assert "I’d skip it" in chat.send_message("should I watch Cats?").text


def test_an_opinion_relates_the_title_to_a_liked_one(sample_client):
    chat = Chat(sample_client, likedTitleIds=["arrival-2016"])

    assert "Arrival" in chat.send_message("Is Dune (2021) worth my evening?").text


def test_the_prompt_of_title_detail_resolves_every_sample_title(sample_client):
    for title_id, record in RECORD_BY_ID.items():
        text = f"Is {record['name']} ({record['year']}) worth my evening?"

        reply = Chat(sample_client).send_message(text)

        assert (reply.intent, reply.subject_ids) == ("opinion", [title_id])


def test_a_watched_subject_is_answered_without_a_card(sample_client):
    reply = Chat(sample_client, watchedTitleIds=["heat-1995"]).send_message("is Heat good?")

    assert "You’ve seen it" in reply.text
    assert (reply.subject_ids, reply.card_ids) == (["heat-1995"], [])


def test_an_unavailable_subject_is_answered_without_a_card(sample_client):
    reply = Chat(sample_client, platformIds=[]).send_message("is Heat good?")

    assert "Not on your platforms" in reply.text
    assert (reply.subject_ids, reply.card_ids) == (["heat-1995"], [])


def test_two_titles_are_compared(chat):
    reply = chat.send_message("cats or hamilton?")

    assert "Hamilton" in reply.text.split(".")[0]


@pytest.mark.parametrize("text", ["how does Fight Club end?", "what's the twist in fight club"])
def test_an_ending_is_not_spoiled(chat, text):
    reply = chat.send_message(text)

    assert "spoil" in reply.text
    assert reply.subject_ids == ["fight-club-1999"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("who directed Heat?", "Michael Mann"),
        ("who's in pulp fiction", "John Travolta"),
        ("how long is the godfather", "2 hours 55 minutes"),
        ("when did jaws come out and who directed it", "Steven Spielberg"),
        ("what's the shining about", NOTE_BY_NAME["The Shining"].pitch),
        ("can my 10 year old watch jaws", "I wouldn’t"),
        ("is hereditary scary", "strong scares"),
        ("did spielberg direct jaws", "directed by Steven Spielberg"),
        ("is tom hanks in heat", "Heat stars Al Pacino"),
        ("who composed the music for interstellar", "don’t have that on record"),
    ],
)
def test_a_fact_is_stated(chat, text, expected):
    reply = chat.send_message(text)

    assert reply.intent == "fact"
    assert expected in reply.text


@pytest.mark.parametrize("name", ["Zorblax 9", "Toy Story 9", "Alien Zorblax", "Halloween (1931)"])
def test_an_unknown_title_is_not_mistaken_for_a_known_one(chat, name):
    reply = chat.send_message(f"is {name} good?")

    assert "can’t find" in reply.text
    assert name in reply.text
    assert (reply.subject_ids, reply.card_ids) == ([], [])


@pytest.mark.parametrize(
    ("text", "title_id"),
    [
        ("the one where a man relives the same day", "groundhog-day-1993"),
        ("whats that film with the spinning top at the end", "inception-2010"),
        ("a woman floats on a door and the guy freezes", "titanic-1997"),
    ],
)
def test_a_scene_is_identified(chat, text, title_id):
    reply = chat.send_message(text)

    assert reply.intent == "identify"
    assert title_id in reply.subject_ids[:3]


def test_the_scene_prompt_invites_a_description(chat):
    invitation = chat.send_message("Name a film from one scene")
    guess = chat.send_message("parents turn into pigs")

    assert (invitation.intent, invitation.subject_ids) == ("identify", [])
    assert guess.subject_ids[0] == "spirited-away-2001"


def test_an_unsure_guess_asks_for_another_detail(chat):
    assert "detail" in chat.send_message("what's that movie with the robot").text


def test_the_next_message_adds_to_the_description(chat):
    reply = chat.send_messages("what's that movie with the robot", "he collects rubbish")

    assert reply.subject_ids[0] == "wall-e-2008"


def test_rejected_guesses_do_not_return(chat):
    first_keys = chat.send_message("what's that movie with the robot").body["state"]["focusKeys"]
    second_keys = chat.send_message("None of those").body["state"]["focusKeys"]

    assert second_keys
    assert set(first_keys).isdisjoint(second_keys)


def test_a_scene_from_a_title_that_no_feed_has_is_named_from_the_guide(chat):
    reply = chat.send_message("the one where a Scottish rebel with a blue face shouts freedom")

    assert "Braveheart (1995)" in reply.text
