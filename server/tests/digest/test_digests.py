import pytest

from tests.builders import build_offer, build_title, format_day
from tests.recommendations.api import fetch_json, list_suggested_ids, post_request

TRIVIA = "The shark kept breaking down."


def build_body(dates, used_picks=(), used_stories=()):
    return {"dates": dates, "usedPickTitleIds": used_picks, "usedStoryTitleIds": used_stories}


def fetch_digests(client, day_count=1, *, dates=None, used_picks=(), used_stories=(), **arguments):
    dates = dates or [format_day(offset) for offset in range(day_count)]
    body = build_body(dates, used_picks, used_stories)
    return fetch_json(client, "/digests", body=body, **arguments)["items"]


def fetch_anniversary(client, date):
    anniversary = fetch_digests(client, dates=[date])[0]["anniversary"]
    return anniversary and (anniversary["label"], anniversary["headline"])


def list_pick_ids(digests):
    return [digest["picks"][0]["title"]["id"] for digest in digests]


def list_story_ids(digests):
    return [digest["story"]["title"]["id"] for digest in digests]


def build_films(count, **fields):
    return [build_title(f"film-{number}", **fields) for number in range(count)]


def build_release(title_id, release_date):
    return build_title(title_id, year=int(release_date[:4]), releaseDate=release_date)


def test_an_empty_catalogue_gives_empty_sections(client):
    expected_digest = {"date": format_day(), "picks": [], "anniversary": None, "story": None}

    assert fetch_digests(client) == [expected_digest]


def test_no_dates_give_no_digests(client):
    assert fetch_json(client, "/digests", body=build_body([])) == {"items": []}


def test_refuses_more_than_31_dates(client):
    dates = [format_day(offset) for offset in range(32)]

    response = post_request(client, "/digests", body=build_body(dates))

    assert response.status_code == 422
    assert "31" in response.json["error"]["message"]


def test_picks_and_alternates_are_all_distinct_while_titles_remain(client, load_titles):
    load_titles(*build_films(12))

    digests = fetch_digests(client, 3)

    suggested_ids = list_suggested_ids(pick for digest in digests for pick in digest["picks"])
    assert len(set(suggested_ids)) == 9


def test_a_used_pick_returns_only_after_the_others(client, load_titles):
    load_titles(build_title("best", rating=9, voteCount=900_000), *build_films(2))

    pick_ids = list_pick_ids(fetch_digests(client, 3, used_picks=["best"]))

    assert sorted(pick_ids[:2]) == ["film-0", "film-1"]


def test_picks_still_vary_once_every_title_is_used(client, load_titles):
    films = build_films(10)
    load_titles(*films)
    used_ids = [film["id"] for film in films]

    daily_digests = [
        fetch_digests(client, dates=[format_day(offset)], used_picks=used_ids)[0]
        for offset in range(5)
    ]

    assert len(set(list_pick_ids(daily_digests))) > 1


def test_a_title_is_not_picked_after_it_leaves(client, load_titles):
    load_titles(build_title("alien", availability=[build_offer(leavingOn=format_day())]))

    digests = fetch_digests(client, 2)

    assert [list_suggested_ids(digest["picks"]) for digest in digests] == [["alien"], []]


@pytest.mark.parametrize(
    ("release_date", "date", "expected_anniversary"),
    [
        ("1979-05-25", "2026-05-25", ("On this day · 1979", "Alien turns 47")),
        ("1979-05-25", "2026-05-22", ("This week in 1979", "Alien turns 47")),
        ("1979-05-25", "2026-05-21", ("This month in 1979", "Alien turns 47")),
        ("1979-05-25", "2026-09-01", ("Back in 1979", "Alien turns 47 this year")),
        ("1979-12-30", "2027-01-01", ("This week in 1979", "Alien turns 47")),
        ("1940-03-01", "2026-03-01", ("On this day · 1940", "Alien turns 86")),
        ("1980-02-29", "2028-02-29", ("On this day · 1980", "Alien turns 48")),
        ("1980-02-29", "2026-03-01", ("This week in 1980", "Alien turns 46")),
        ("2026-05-25", "2026-05-25", None),
    ],
)
def test_words_an_anniversary_by_its_distance(
    client, load_titles, release_date, date, expected_anniversary
):
    load_titles(build_release("alien", release_date))

    assert fetch_anniversary(client, date) == expected_anniversary


def test_an_anniversary_states_the_release_date(client, load_titles):
    load_titles(build_release("alien", "1979-05-25"))

    [digest] = fetch_digests(client, dates=["2026-05-24"])

    assert digest["anniversary"]["text"].startswith("It came out on 25 May 1979.")


def test_an_anniversary_does_not_depend_on_the_other_requested_dates(client, load_titles):
    load_titles(*(build_release(f"film-{year}", f"{year}-05-25") for year in range(1980, 1984)))
    dates = ["2026-05-22", "2026-05-23", "2026-05-24"]

    together = [digest["anniversary"] for digest in fetch_digests(client, dates=dates)]
    apart = [fetch_digests(client, dates=[date])[0]["anniversary"] for date in dates]

    assert together == apart


def test_the_day_before_an_anniversary_takes_another_title(client, load_titles):
    load_titles(build_release("alien", "1979-05-25"), build_release("jaws", "1975-05-27"))

    digests = fetch_digests(client, dates=["2026-05-24", "2026-05-25"])

    assert [digest["anniversary"]["title"]["id"] for digest in digests] == ["jaws", "alien"]


def test_tells_the_trivia_of_a_liked_title(client, load_titles):
    load_titles(build_title("jaws", trivia=TRIVIA), *build_films(2, trivia="Another story."))

    story = fetch_digests(client, likedTitleIds=["jaws"])[0]["story"]

    assert (story["label"], story["text"]) == ("Behind a film you liked", TRIVIA)
    assert story["likedTitleId"] == "jaws"


def test_tells_the_trivia_of_the_pick_when_no_liked_title_has_any(client, load_titles):
    load_titles(build_title("liked"), *build_films(5, trivia=TRIVIA))

    digests = fetch_digests(client, 3, likedTitleIds=["liked"])

    assert list_story_ids(digests) == list_pick_ids(digests)
    assert digests[0]["story"]["label"] == "Behind the scenes"


def test_stories_do_not_repeat_while_others_remain(client, load_titles):
    load_titles(build_title("jaws", trivia=TRIVIA), *build_films(3))

    digests = fetch_digests(client, 3, likedTitleIds=["jaws"], used_stories=["jaws"])

    assert sorted(list_story_ids(digests)) == ["film-0", "film-1", "film-2"]


def test_an_excluded_title_gives_neither_the_story_nor_the_anniversary(client, load_titles):
    load_titles(
        build_title("jaws", trivia=TRIVIA, rating=9, releaseDate="2000-03-20"),
        build_title("heat", releaseDate="2000-03-22"),
    )

    [digest] = fetch_digests(client, excluded=["jaws"])

    assert digest["story"]["title"]["id"] == "heat"
    assert digest["anniversary"]["title"]["id"] == "heat"


def test_reads_trivia_from_the_index(client, load_titles, record_queries):
    load_titles(*build_films(31, trivia=TRIVIA))
    fetch_digests(client)

    with record_queries() as statements:
        fetch_digests(client, 31)

    assert not any("trivia" in statement for statement in statements)
