"""Behaviour that needs titles which the sample lacks."""

import pytest

from tests.assistant.chat import Chat
from tests.builders import build_note, build_offer, build_title, format_day


@pytest.fixture
def chat(client):
    return Chat(client, platformIds=["netflix"])


def test_an_unknown_runtime_never_fits(chat, load_titles):
    load_titles(build_title("timed", runtimeMin=80), build_title("untimed"))

    assert chat.send_message("90 minutes").card_ids == ["timed"]


def test_a_weekend_series_with_a_known_total_ranks_first(chat, load_titles):
    load_titles(
        build_title("untimed", kind="series", seasons=2, rating=9.5, voteCount=900_000),
        build_title("timed", kind="series", seasons=3, totalRuntimeMin=600, rating=6.5),
        build_title("endless", kind="series", seasons=3, totalRuntimeMin=901),
    )

    reply = chat.send_message("a series I can finish this weekend")

    assert reply.card_ids == ["timed", "untimed"]
    assert [reason.endswith("in all.") for reason in reply.reasons] == [True, False]


def test_a_missing_language_falls_back_to_countries(chat, load_titles):
    load_titles(
        build_title("unlabelled", countries=["KR"]),
        build_title("in-english", countries=["KR"], language="en"),
    )

    assert chat.send_message("something Korean").card_ids == ["unlabelled"]


def test_missing_moods_fall_back_to_genres(chat, load_titles):
    load_titles(build_title("farce", genres=["comedy"]), build_title("dirge", genres=["drama"]))

    assert chat.send_message("something funny").card_ids[0] == "farce"


@pytest.mark.parametrize("text", ["I feel like giving up on today", "it is raining"])
def test_everyday_words_are_a_mood_rather_than_titles(chat, load_titles, text):
    names = ("up", "it", "today", "giving-up", "raining")
    famous_titles = [build_title(name, voteCount=1_000_000, genres=["horror"]) for name in names]
    load_titles(*famous_titles, build_title("comfort", moods=["cosy", "feel-good"]))

    reply = chat.send_message(text)

    assert (reply.intent, reply.subject_ids, reply.card_ids[0]) == ("recommend", [], "comfort")


def test_an_everyday_word_is_a_title_where_one_must_follow(chat, load_titles):
    load_titles(build_title("up", voteCount=1_000_000, directors=["Pete Docter"]))

    assert "Pete Docter" in chat.send_message("who directed up").text


def test_a_franchise_means_its_titles(load_guided_titles):
    client = load_guided_titles(
        [build_title("stardust", voteCount=700_000), build_title("goblet", voteCount=600_000)],
        [build_note("stardust"), build_note("goblet", franchise="Harry Potter")],
    )

    assert Chat(client).send_message("a harry potter film").card_ids[0] == "goblet"


def test_an_opinion_without_a_review_rests_on_the_figures(chat, load_titles):
    load_titles(build_title("zorblax", rating=4.1, voteCount=52_300))

    text = chat.send_message("is Zorblax good?").text

    assert "I’d skip it" in text
    assert "4.1 out of 10" in text


def test_a_title_with_no_figures_gets_no_verdict(chat, load_titles):
    load_titles(build_title("zorblax"))

    assert "can’t honestly call Zorblax" in chat.send_message("is Zorblax good?").text


@pytest.mark.parametrize(
    ("offer", "expected"),
    [
        (build_offer("netflix"), "is streaming on Netflix"),
        (build_offer("hulu"), "streaming on Hulu. Not on your platforms"),
        (build_offer("netflix", offerType="rent"), "only to rent or buy"),
        (build_offer("netflix", leavingOn=format_day(-1)), "can’t see Jaws streaming"),
        (build_offer("netflix", leavingOn=format_day(3)), "until 23 March"),
    ],
)
def test_where_to_watch_follows_the_offers(chat, load_titles, offer, expected):
    load_titles(build_title("jaws", availability=[offer]))

    assert expected in chat.send_message("where can I watch Jaws?").text


def test_the_weather_is_mentioned_only_when_it_changes_the_pick(client, load_titles):
    outcomes = set()
    for cosy_rating in (5.5, 7, 7.4, 7.8, 8.2, 9):
        load_titles(
            build_title("bleak", rating=8.0, voteCount=50_000, moods=["dark"]),
            build_title("snug", rating=cosy_rating, voteCount=50_000, moods=["cosy"]),
        )
        dry, wet = (Chat(client, weather=text).send_message("surprise me") for text in ("", "rain"))
        outcomes.add((dry.card_ids != wet.card_ids, "wet Friday" in wet.text))

    assert outcomes == {(False, False), (True, True)}


def test_an_import_reaches_the_next_reply(chat, load_titles):
    load_titles(build_title("before"))
    chat.send_message("hi")

    load_titles(build_title("zorblax"))

    assert chat.send_message("is Zorblax good?").subject_ids == ["zorblax"]


@pytest.mark.parametrize("text", ["a comedy", "is Heat good?", "the one with the robot", "shorter"])
def test_an_empty_catalogue_gets_a_reply_without_cards(chat, text):
    reply = chat.send_message(text)

    assert reply.text
    assert reply.card_ids == []
