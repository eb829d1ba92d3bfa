"""Conversations of several messages, on the sample catalogue."""

from itertools import pairwise

import pytest

from tests.assistant.chat import SHOWN_CARD_COUNT, Chat
from tests.builders import build_title


def find_shown_maximum(reply, field):
    return max(title[field] for title in reply.card_titles[:SHOWN_CARD_COUNT])


@pytest.fixture
def refined_replies(client, load_titles):
    """The best-rated comedies are the longest and newest, so that no refinement runs out."""
    load_titles(
        *(
            build_title(
                f"{genre}-{minutes}-{year}",
                genres=[genre],
                runtimeMin=minutes,
                year=year,
                rating=round(minutes / 30 + (year - 1950) / 15, 1),
                voteCount=100_000,
            )
            for genre in ("comedy", "drama")
            for minutes in range(80, 140, 10)
            for year in range(1960, 2020, 10)
        )
    )
    return list(map(Chat(client).send_message, ["a comedy", "shorter", "older", "more"]))


def test_constraints_carry_over_through_refinements(refined_replies):
    comedies, shorter, older, more = refined_replies

    for reply in (older, more):
        assert reply.all_cards_satisfy(
            lambda title: (
                "comedy" in title["genres"]
                and title["runtimeMin"] < find_shown_maximum(comedies, "runtimeMin")
                and title["year"] < find_shown_maximum(shorter, "year")
            )
        )


def test_no_shown_card_repeats(refined_replies):
    shown_ids = [item for reply in refined_replies for item in reply.card_ids[:SHOWN_CARD_COUNT]]

    assert len(shown_ids) == len(set(shown_ids)) == 12


def test_an_ordinal_refers_to_the_latest_cards(chat):
    cards = chat.send_messages("a comedy", "more")

    assert chat.send_message("is the second one any good?").subject_ids == [cards.card_ids[1]]
    assert chat.send_message("and the third?").subject_ids == [cards.card_ids[2]]


def test_a_question_does_not_end_the_search(chat):
    reply = chat.send_messages("70s horror", "who directed the first one?", "more")

    assert reply.all_cards_satisfy(
        lambda title: "horror" in title["genres"] and title["year"] < 1980
    )


def test_a_pronoun_refers_to_the_title_in_question(chat):
    assert chat.send_messages("is Heat good?", "who's in it?").subject_ids == ["heat-1995"]


def test_the_same_director_is_resolved(chat):
    reply = chat.send_messages("who directed Parasite?", "what else has he done")

    assert reply.all_cards_satisfy(lambda title: "Bong Joon-ho" in title["directors"])
    assert "parasite-2019" not in reply.card_ids


def test_a_year_picks_the_other_title_of_that_name(chat):
    assert chat.send_messages("is Dune good?", "I meant the 1984 one").subject_ids == ["dune-1984"]


def test_a_new_request_drops_the_old_constraints(chat):
    reply = chat.send_messages("70s horror", "actually, a cartoon for the kids")

    assert reply.all_cards_satisfy(lambda title: {"animation", "family"} <= set(title["genres"]))
    assert any(title["year"] >= 1980 for title in reply.card_titles)


def test_a_time_limit_outlasts_a_change_of_genre(chat):
    reply = chat.send_messages("a comedy under 100 minutes", "a thriller")

    assert reply.all_cards_satisfy(
        lambda title: "thriller" in title["genres"] and title["runtimeMin"] < 100
    )


def test_yes_accepts_the_offer_to_relax(chat):
    offer = chat.send_message("a western under an hour")
    reply = chat.send_message("yes please")

    assert offer.text.endswith("Shall I drop “Under 60 minutes”?")
    assert reply.all_cards_satisfy(lambda title: "western" in title["genres"])


def test_a_title_that_the_viewer_has_seen_stays_out_of_later_requests(chat):
    reply = chat.send_messages("I loved Whiplash", "actually, something about jazz")

    assert reply.all_cards_satisfy(lambda title: title["id"] != "whiplash-2014")


def test_the_original_request_and_skips_hold_after_thirty_messages(sample_client):
    chat = Chat(sample_client, excluded_title_ids=["alien-1979"])

    reply = chat.send_messages("70s horror", *["thanks"] * 15, "more")

    assert reply.all_cards_satisfy(
        lambda title: "horror" in title["genres"] and title["year"] < 1980
    )
    assert "alien-1979" not in reply.card_ids


EXPECTED_INTENTS_BY_PROMPT_START = {
    "Is ": {"opinion"},
    "Tell me about": {"opinion"},
    "Wh": {"fact"},
    "Something like": {"similar"},
    "None of": {"identify"},
    "That’s the one": {"chat"},
    "": {"recommend", "similar"},
}


@pytest.mark.parametrize(
    "text",
    [
        "Surprise me",
        "I’ve got 90 minutes",
        "A weekend series",
        "a recent drama",
        "a western",
        "something like Dune",
        "is Dune good?",
        "should I watch Cats?",
        "heat or collateral?",
        "who directed Heat?",
        "the one where a man relives the same day",
        "a 1940s Korean western under an hour",
        "a funny Korean western",
        "a western about chess",
        "a western about lighthouses",
        "a concert without music",
        "a comedy starring Zorblax Quill",
        "hi",
    ],
)
def test_every_prompt_is_understood(sample_client, text):
    first = Chat(sample_client).send_message(text)
    assert first.prompts

    for prompt in first.prompts:
        reply = Chat(sample_client).send_messages(text, prompt)

        expected = next(
            item
            for start, item in EXPECTED_INTENTS_BY_PROMPT_START.items()
            if prompt.startswith(start)
        )
        assert reply.intent in expected, prompt
        assert "can’t find" not in reply.text, prompt
        assert "didn’t" not in reply.text.split(".")[0], prompt
        assert (reply.text, reply.card_ids) != (first.text, first.card_ids), prompt


def test_a_shown_title_can_be_turned_down_by_name(chat):
    reply = chat.send_messages("a film about space", "not the empire strikes back")

    assert "Space" in [chip["label"] for chip in reply.chips]
    assert reply.all_cards_satisfy(lambda title: title["id"] != "the-empire-strikes-back-1980")


def test_a_stage_kind_replaces_a_documentary(chat):
    reply = chat.send_messages("a documentary", "make it a concert")

    assert reply.all_cards_satisfy(lambda title: title["kind"] == "concert")


def test_a_further_question_does_not_repeat_the_card(chat):
    first, second = map(chat.send_message, ["is Heat good?", "who's in it?"])

    assert (first.card_ids, second.card_ids) == (["heat-1995"], [])


def test_consecutive_replies_are_worded_differently(chat):
    texts = [chat.send_message(text).text for text in ["a drama", *["more"] * 6]]

    assert all(earlier != later for earlier, later in pairwise(texts))
