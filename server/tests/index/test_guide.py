"""The guide's notes, as the import joins them and the routes serve them."""

import pytest

from nightreel.bootstrap import build_services
from nightreel.guide.schemas import GuideNote
from nightreel.index.ages import find_min_age
from nightreel.index.guide_join import join_notes
from tests.builders import build_advisories, build_note, build_title, encode_feed
from tests.index.builders import build_record, build_test_index
from tests.recommendations.api import fetch_json, list_ids

HEAT_NOTE = GuideNote.model_validate(build_note("heat", imdbId="tt1", alternativeNames=["Fuego"]))


def get_json(client, path, **query):
    return client.get(f"/api/v1{path}", query_string={"region": "US", **query}).json


@pytest.mark.parametrize(
    ("name", "fields", "is_joined"),
    [
        ("Heat", {"imdb_id": "tt1", "year": 1999}, True),
        ("Fuego", {"imdb_id": "tt1", "year": 1999}, True),
        ("Chaleur", {"imdb_id": "tt1"}, True),
        ("Jaws", {"imdb_id": "tt1", "year": 1975}, False),
        ("HEAT", {}, True),
        ("Heat", {"year": 1986}, False),
        ("Heat", {"kind": "series"}, False),
    ],
)
def test_joins_by_imdb_id_with_name_or_year_or_else_by_name_year_and_kind(name, fields, is_joined):
    records = join_notes([build_record(name, **fields)], [HEAT_NOTE])

    assert (records.titles[0].note is not None, not records.unjoined) == (is_joined, is_joined)


def test_a_namesake_does_not_share_the_note_of_a_title_with_its_imdb_id():
    records = join_notes([build_record("Heat"), build_record("Heat", imdb_id="tt1")], [HEAT_NOTE])

    assert [record.note for record in records.titles] == [None, HEAT_NOTE]


def test_the_feeds_own_fields_take_precedence():
    records = join_notes([build_record("Heat", moods=["cosy"])], [HEAT_NOTE])

    assert records.titles[0].moods == ["cosy"]


def test_a_note_whose_title_is_in_no_feed_can_be_a_seed():
    note = GuideNote.model_validate(build_note("heat", similar=["thief"]))
    catalogue = build_test_index(build_record("Up"), build_record("Thief"), notes=[note])

    scores = catalogue.likeness.score_subject(catalogue.subjects.names.index("Heat"))

    assert (len(scores), scores.argmax()) == (2, 1)


@pytest.mark.parametrize(
    ("age_rating", "guide_age", "expected_age"),
    [
        (None, None, None),
        ("Not Rated", None, None),
        ("G", None, 0),
        ("PG", None, 8),
        ("PG", 5, 5),
        ("PG", 13, 13),
        ("PG-13", 9, 13),
        ("R", 15, 17),
        ("MA15+", None, 15),
    ],
)
def test_the_minimum_age_is_never_below_a_restricted_rating(age_rating, guide_age, expected_age):
    advisories = build_advisories(minAge=guide_age)
    note = guide_age and GuideNote.model_validate(build_note("heat", advisories=advisories))

    assert find_min_age(build_record("Heat", age_rating=age_rating, note=note)) == expected_age


@pytest.mark.parametrize(
    "fields", [{"age_rating": "PG", "year": 1975}, {"age_rating": "G", "genres": ["horror"]}]
)
def test_a_doubtful_rating_without_a_note_counts_as_pg_13(fields):
    assert find_min_age(build_record("Jaws", **fields)) == 13


def test_details_hold_the_pitch_descriptors_and_advisories(load_guided_titles):
    note = build_note("heat", ["heist"])
    client = load_guided_titles([build_title("heat")], [note])

    details = get_json(client, "/titles/heat")

    for name in ("pitch", "descriptors", "advisories", "moods"):
        assert details[name] == note[name]


def test_details_of_a_title_without_a_note_are_empty(load_titles, client):
    load_titles(build_title("heat"))

    details = get_json(client, "/titles/heat")

    assert (details["pitch"], details["descriptors"], details["advisories"]) == (None, [], None)


def test_details_list_the_rest_of_the_franchise_by_year(load_guided_titles):
    years = {"alien": 1979, "alien-3": 1992, "aliens": 1986}
    client = load_guided_titles(
        [build_title("heat"), *(build_title(name, year=year) for name, year in years.items())],
        [build_note(name, year=year, franchise="Alien") for name, year in years.items()],
    )

    assert list_ids(get_json(client, "/titles/alien")["franchiseTitles"]) == ["aliens", "alien-3"]


@pytest.mark.parametrize("text", ["haus des geldes", "haus des gel", "la casa de papel"])
def test_search_finds_the_alternative_names_of_the_guide_and_the_feed(load_guided_titles, text):
    client = load_guided_titles(
        [build_title("money-heist", alternativeNames=["La casa de papel"]), build_title("heat")],
        [build_note("money-heist", alternativeNames=["Haus des Geldes"])],
    )

    assert list_ids(get_json(client, "/search", text=text)["items"]) == ["money-heist"]


def test_no_response_holds_scenes_or_spoiler_descriptors(load_guided_titles):
    spoilers = {"scenes": ["a sentinel"], "spoilerDescriptors": ["sentinel", "sentinel ending"]}
    client = load_guided_titles(
        [build_title(title_id, genres=["crime"]) for title_id in ("heat", "thief")],
        [build_note(title_id, **spoilers) for title_id in ("heat", "thief")],
    )
    digest = {"dates": ["2026-03-20"], "usedPickTitleIds": [], "usedStoryTitleIds": []}

    responses = [
        *(get_json(client, path) for path in ("/titles", "/titles/heat", "/titles/heat/similar")),
        *(
            fetch_json(client, f"/recommendations/{route}", likedTitleIds=["heat"])
            for route in ("home", "tonight")
        ),
        fetch_json(client, "/digests", body=digest, likedTitleIds=["heat"]),
    ]

    assert all("The pitch of" in str(response) for response in responses)
    assert "sentinel" not in str(responses)


def test_a_changed_guide_applies_without_a_new_feed(load_titles, settings, tmp_path):
    load_titles(build_title("heat"))
    (tmp_path / "notes.jsonl").write_bytes(encode_feed(build_note("heat")))

    services = build_services(settings.model_copy(update={"guide_directory": tmp_path}))

    assert services.catalogue.get_index().get_title(0, "US").pitch == "The pitch of Heat."


def test_the_digest_tells_the_guides_story_of_a_liked_title(load_guided_titles):
    client = load_guided_titles(
        [build_title("heat"), build_title("jaws", voteCount=900_000)],
        [build_note("heat", trivia="It was a remake."), build_note("jaws", trivia="It leaked.")],
    )
    body = {"dates": ["2026-03-20"], "usedPickTitleIds": [], "usedStoryTitleIds": []}

    [digest] = fetch_json(client, "/digests", body=body, likedTitleIds=["heat"])["items"]

    assert digest["story"]["text"] == "It was a remake."
