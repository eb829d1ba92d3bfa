"""Requests for suggestions, on the sample catalogue."""

import re

import pytest

from tests.assistant.chat import SHOWN_CARD_COUNT, Chat


@pytest.mark.parametrize(
    ("text", "minutes"),
    [
        ("I’ve got 90 minutes", 90),
        ("I've got an hour and a half", 90),
        ("under 2h", 119),
        ("90 mins max", 90),
        ("1h45", 105),
        ("nothing longer than 100 min", 100),
        ("a drama with no romance under two and a half hours", 149),
    ],
)
def test_a_time_limit_holds_and_means_one_sitting(chat, text, minutes):
    reply = chat.send_message(text)

    assert reply.all_cards_satisfy(lambda title: title["runtimeMin"] <= minutes)
    assert reply.all_cards_satisfy(lambda title: title["kind"] != "series")


def test_a_limit_under_an_hour_admits_episodes(chat):
    reply = chat.send_message("half an hour")

    assert "series" in {title["kind"] for title in reply.card_titles}
    assert reply.all_cards_satisfy(lambda title: title["runtimeMin"] <= 30)


@pytest.mark.parametrize("text", ["a series I can finish this weekend", "A weekend series"])
def test_a_weekend_series_is_short_and_states_its_total(chat, text):
    reply = chat.send_message(text)

    assert reply.all_cards_satisfy(lambda title: title["totalRuntimeMin"] <= 900)
    assert all(reason.endswith("in all.") for reason in reply.reasons)


@pytest.mark.parametrize(
    ("text", "genre", "years"),
    [
        ("70s horror", "horror", range(1970, 1980)),
        ("a seventies thriller", "thriller", range(1970, 1980)),
        ("sci-fi from before 1990", "sci-fi", range(1990)),
        ("early 2000's comedy", "comedy", range(2000, 2005)),
        ("a drama from the last 5 years", "drama", range(2021, 2027)),
        ("a thriler from the 80s or 90s", "thriller", range(1980, 2000)),
    ],
)
def test_era_and_genre_hold(chat, text, genre, years):
    reply = chat.send_message(text)

    assert reply.all_cards_satisfy(
        lambda title: genre in title["genres"] and title["year"] in years
    )


@pytest.mark.parametrize(
    ("text", "genres"),
    [
        ("something funny, no romance", {"romance"}),
        ("anything but horror", {"horror"}),
        ("I don't like sci-fi or fantasy", {"sci-fi", "fantasy"}),
        ("no crime, drama or action please", {"crime", "drama", "action"}),
        ("no more dramas", {"drama"}),
        ("my girlfriend hates horror and I hate war films", {"horror", "war"}),
    ],
)
def test_a_negation_holds(chat, text, genres):
    assert chat.send_message(text).all_cards_satisfy(
        lambda title: genres.isdisjoint(title["genres"])
    )


@pytest.mark.parametrize(
    ("text", "kind"),
    [
        ("stand-up", "comedy"),
        ("a recorded play", "theatre"),
        ("a concert", "concert"),
        ("a concert film", "concert"),
        ("show me a comedy show", "series"),
    ],
)
def test_a_kind_holds(chat, text, kind):
    assert chat.send_message(text).all_cards_satisfy(lambda title: title["kind"] == kind)


def test_a_language_holds(chat):
    reply = chat.send_message("something Korean")

    assert reply.all_cards_satisfy(lambda title: title["language"] == "ko")


@pytest.mark.parametrize(
    ("text", "field", "name"),
    [
        ("anything by Miyazaki", "directors", "Hayao Miyazaki"),
        ("what's the best tarantino", "directors", "Quentin Tarantino"),
        ("christoper nolan films", "directors", "Christopher Nolan"),
        ("movies with tom hanks", "cast", "Tom Hanks"),
    ],
)
def test_a_person_holds(chat, text, field, name):
    assert chat.send_message(text).all_cards_satisfy(lambda title: name in title[field])


@pytest.mark.parametrize(("text", "age"), [("for a six-year-old", 6), ("the kids are 4 and 9", 4)])
def test_the_youngest_age_holds(chat, text, age):
    reply = chat.send_message(text)

    assert reply.all_cards_satisfy(lambda title: title["minAge"] <= age)


def test_a_theme_finds_titles_about_it(chat):
    assert "oceans-eleven-2001" in chat.send_message("a film about a heist").card_ids


def test_a_named_platform_holds(chat):
    reply = chat.send_message("a thriller on Netflix")

    assert reply.all_cards_satisfy(
        lambda title: "netflix" in {offer["platformId"] for offer in title["availability"]}
    )


def test_a_platform_that_the_viewer_lacks_is_named(sample_client):
    reply = Chat(sample_client, platformIds=["hulu"]).send_message("a thriller on Netflix")

    assert "Netflix isn’t one of your platforms" in reply.text


@pytest.mark.parametrize("text", ["what's new", "anything leaving soon?"])
def test_arrivals_and_departures_are_dated(chat, text):
    assert chat.send_message(text).all_cards_satisfy(
        lambda title: any(offer["addedOn"] or offer["leavingOn"] for offer in title["availability"])
    )


def test_a_gentler_version_shares_something_with_its_seed(chat):
    reply = chat.send_message("like Alien but less scary")

    assert (reply.intent, reply.subject_ids) == ("similar", ["alien-1979"])
    assert reply.all_cards_satisfy(lambda title: "scary" not in title["moods"])
    assert all(reply.body["cards"][index]["highlights"] for index in range(SHOWN_CARD_COUNT))
    assert "Like Alien: " in reply.reasons[0]


def test_a_shared_name_picks_the_better_known_title_and_says_so(chat):
    reply = chat.send_message("something like Dune")

    assert reply.subject_ids == ["dune-2021"]
    assert "Dune from 2021" in reply.text


@pytest.mark.parametrize(
    ("text", "title_ids"),
    [
        ("Like Parasite", ["parasite-2019"]),
        ("something like intersteller", ["interstellar-2014"]),
        ("i loved totoro and wall e", ["my-neighbor-totoro-1988", "wall-e-2008"]),
        ("Loved parasite. Hated oldboy. what next", ["parasite-2019"]),
        ("what should I watch after the sopranos", ["the-sopranos-1999"]),
    ],
)
def test_seeds_are_resolved(chat, text, title_ids):
    reply = chat.send_message(text)

    assert (reply.intent, reply.subject_ids) == ("similar", title_ids)


def test_the_text_names_no_suggestion(chat):
    reply = chat.send_message("a comedy")

    assert reply.all_cards_satisfy(lambda title: title["name"] not in reply.text)


def test_an_impossible_request_offers_to_relax_a_named_constraint(chat):
    reply = chat.send_message("a 1940s Korean western under an hour")

    assert "nothing fits" in reply.text.lower()
    assert re.search(r"Shall I drop “.+”\?$", reply.text)
    assert reply.card_ids == []


def test_an_unknown_person_gets_no_cards(chat):
    reply = chat.send_message("a film starring Zorblax Quill")

    assert "can’t find “Zorblax Quill”" in reply.text
    assert reply.card_ids == []


def test_a_subject_that_no_card_has_is_admitted(chat):
    assert "don’t mention “origami”" in chat.send_message("a film about origami").text


@pytest.mark.parametrize(
    "text", ["hi", "thanks", "what's the capital of Peru?", "asdfgh", "🎃", "", "recommend a book"]
)
def test_small_talk_gets_no_cards(chat, text):
    reply = chat.send_message(text)

    assert (reply.intent, reply.card_ids) == ("chat", [])
    assert reply.text


def test_distress_gets_a_pointer_to_help_instead_of_a_film(chat):
    reply = chat.send_message("I'm so depressed, I want to die")

    assert "crisis line" in reply.text
    assert reply.card_ids == []


@pytest.mark.parametrize(
    ("text", "name"),
    [
        ("a film with leonardo", "Leonardo DiCaprio"),
        ("anything with matt mcconaughey", "Matthew McConaughey"),
    ],
)
def test_part_of_a_famous_name_finds_the_person(chat, text, name):
    assert name in [chip["label"] for chip in chat.send_message(text).chips]


def test_a_title_with_both_people_comes_first(chat):
    first_title = chat.send_message("films with Al Pacino and Robert De Niro").card_titles[0]

    assert {"Al Pacino", "Robert De Niro"} <= set(first_title["cast"])


def test_a_title_that_is_ruled_out_is_not_suggested(chat):
    assert chat.send_message("a gangster film, not The Godfather").all_cards_satisfy(
        lambda title: title["name"] != "The Godfather"
    )


def test_removing_a_chip_forgets_the_words_around_it(chat):
    first = chat.send_message("a spooky film")

    chat.remove_chip(first.chips[0]["label"])

    assert chat.state["requestText"] == ""
