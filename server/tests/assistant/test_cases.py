"""Requests as people write them, on the sample catalogue."""

import pytest

from nightreel.guide.reader import read_notes
from tests.assistant.chat import SHOWN_CARD_COUNT, Chat

NOTE_BY_IDENTITY = {(note.name, note.year): note for note in read_notes()}


def find_note(title):
    return NOTE_BY_IDENTITY[title["name"], title["year"]]


def test_a_vague_limit_does_not_loosen_an_earlier_one(chat):
    reply = chat.send_messages("I've got 90 minutes", "something short")

    assert reply.all_cards_satisfy(lambda title: title["runtimeMin"] <= 90)


def test_a_limit_holds_after_a_greeting_and_thirty_messages(chat):
    reply = chat.send_messages("hi", "I've got 90 minutes", *["thanks"] * 30, "more")

    assert reply.all_cards_satisfy(lambda title: title["runtimeMin"] <= 90)


@pytest.mark.parametrize(
    "texts",
    [["a weekend series with 30 minute episodes"], ["a weekend series", "with 30 minute episodes"]],
)
def test_a_weekend_and_an_episode_limit_both_hold(chat, texts):
    assert chat.send_messages(*texts).all_cards_satisfy(
        lambda title: (
            title["runtimeMin"] <= 30 and (title["totalRuntimeMin"] <= 900 or title["seasons"] <= 2)
        )
    )


def test_a_request_after_the_scene_prompt_is_not_a_scene(chat):
    reply = chat.send_messages("Name a film from one scene", "I've got 90 minutes")

    assert reply.intent == "recommend"


def test_a_skipped_guess_is_not_named_again(sample_client):
    chat = Chat(sample_client, excluded_title_ids=["groundhog-day-1993"])

    reply = chat.send_messages("the one where a man relives the same day", "he is a weatherman")

    assert chat.state["focusKeys"]
    assert "Groundhog" not in reply.text


@pytest.mark.parametrize(
    ("text", "title_id"),
    [
        ("a creature bursts out of a man's chest", "alien-1979"),
        ("a girl's parents turn into pigs", "spirited-away-2001"),
    ],
)
def test_a_bare_scene_is_identified(chat, text, title_id):
    assert chat.send_message(text).subject_ids[0] == title_id


def test_a_described_kind_of_plot_gets_suggestions_without_the_liked_title(chat):
    reply = chat.send_message(
        "Films shot in one room? I liked Jaws and want more where nobody can leave"
    )

    assert reply.intent == "similar"
    assert reply.all_cards_satisfy(lambda title: title["id"] != "jaws-1975")


def test_two_platforms_are_alternatives(chat):
    reply = chat.send_message("I have Hulu and Netflix, any good horror?")

    platforms = [
        {offer["platformId"] for offer in title["availability"]} & {"hulu", "netflix"}
        for title in reply.card_titles
    ]
    assert all(platforms)
    assert set().union(*platforms) == {"hulu", "netflix"}


def test_a_bereaved_viewer_gets_westerns_of_any_year_gently(chat):
    reply = chat.send_message("my gran died last year and we used to watch westerns")

    assert reply.text.startswith("I’m sorry")
    assert [chip["type"] for chip in reply.limit_chips] == ["genre"]
    assert reply.all_cards_satisfy(lambda title: "western" in title["genres"])


def test_an_aside_sets_no_limit(chat):
    reply = chat.send_message("been scrolling for 40 minutes, nothing over two hours")

    assert [(chip["minimum"], chip["maximum"]) for chip in reply.chips] == [(None, 120)]


@pytest.mark.parametrize(
    ("text", "notice"),
    [
        ("a crime series with no sexual violence", "sexual violence"),
        ("I'm tired of stories about dead children", "harm to a child"),
    ],
)
def test_unwanted_content_is_excluded(chat, text, notice):
    assert chat.send_message(text).all_cards_satisfy(
        lambda title: notice not in find_note(title).advisories.notices
    )


def test_a_dropped_genre_gives_way_to_the_new_subject(chat):
    reply = chat.send_messages("a western", "forget westerns, spies")

    assert [chip["label"] for chip in reply.chips] == ["Spies"]


@pytest.mark.parametrize(
    "text",
    [
        "a film about cancel culture",
        "a comedy that won't remind me of work",
        "a film about a flight",
    ],
)
def test_a_subject_gets_suggestions(chat, text):
    reply = chat.send_message(text)

    assert reply.intent == "recommend"
    assert len(reply.card_ids) >= SHOWN_CARD_COUNT


@pytest.mark.parametrize(
    ("text", "descriptors"),
    [
        ("a cosy murder mystery", {"cosy mystery", "whodunit"}),
        ("looks gorgeous, never mind the plot", {"visually stunning", "beautiful cinematography"}),
        ("queer romance", {"queer romance", "queer"}),
    ],
)
def test_the_first_card_is_known_for_what_was_asked(chat, text, descriptors):
    first_title = chat.send_message(text).card_titles[0]

    assert descriptors & set(find_note(first_title).descriptors)


def test_a_reason_highlights_what_the_seed_shares(chat):
    reply = chat.send_message("something like Parasite")

    highlights = {text.lower() for text in reply.body["cards"][0]["highlights"]}
    assert highlights
    assert highlights <= set(NOTE_BY_IDENTITY["Parasite", 2019].descriptors)
    assert highlights <= set(find_note(reply.card_titles[0]).descriptors)


def test_a_seed_that_no_feed_has_is_taken_from_the_guide(chat):
    reply = chat.send_message("something like Braveheart")

    assert "Braveheart isn’t in the catalogue" in reply.text
    assert (reply.intent, len(reply.card_ids)) == ("similar", 8)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("is Coco too sad for a grieving child?", "bereavement"),
        ("can I watch Bridgerton with my mum?", "sexual content"),
        ("are there spiders in Heat?", "I don’t know"),
    ],
)
def test_a_content_question_is_answered_from_the_advisories(chat, text, expected):
    assert expected in chat.send_message(text).text


def test_the_twist_of_the_title_in_question_is_not_spoiled(chat):
    reply = chat.send_messages("is Parasite good?", "what's the twist?")

    assert "never spoil" in reply.text
    assert reply.subject_ids == ["parasite-2019"]


@pytest.mark.parametrize(
    ("text", "action"),
    [
        ("pick from my watchlist", "pick"),
        ("what's leaving soon on my list?", "leaving"),
        ("what series should I carry on with?", "continue"),
    ],
)
def test_a_request_about_the_viewers_lists_goes_to_the_phone(chat, text, action):
    assert chat.send_message(text).body["listRequest"]["action"] == action


def test_a_watchlist_pick_defines_its_content_and_origin_limits(chat):
    reply = chat.send_message("pick something Korean from my watchlist, no gore")

    list_request = reply.body["listRequest"]
    assert list_request["contentTopics"] == [{"id": "gore", "scales": ["gore"], "notices": []}]
    assert [origin["languages"] for origin in list_request["origins"]] == [["ko"]]


def test_saving_the_second_one_names_that_card(chat):
    cards = chat.send_message("a comedy")

    reply = chat.send_message("add the second one to my watchlist")

    assert reply.body["listRequest"]["action"] == "save"
    assert reply.body["listRequest"]["titleIds"] == [cards.card_ids[1]]


def test_removing_a_chip_lifts_only_that_limit(chat):
    chat.send_message("70s horror")

    reply = chat.remove_chip("1970s")

    assert reply.all_cards_satisfy(lambda title: "horror" in title["genres"])
    assert any(title["year"] >= 1980 for title in reply.card_titles)


def test_a_conversation_without_a_state_resumes_from_its_messages(chat):
    chat.send_messages("a comedy", "from the 90s")
    chat.state = None

    assert chat.send_message("under two hours").all_cards_satisfy(
        lambda title: "comedy" in title["genres"] and 1990 <= title["year"] < 2000
    )
