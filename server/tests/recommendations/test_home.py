from collections import Counter

import pytest

from tests.builders import build_offer, build_title, format_day
from tests.recommendations.api import fetch_json, list_ids, post_request

ACCLAIMED = {"rating": 8.5, "voteCount": 100_000}


def fetch_rows(client, **arguments):
    return {
        row["id"]: row for row in fetch_json(client, "/recommendations/home", **arguments)["rows"]
    }


def fetch_page(client, row_id, page=1, **context):
    body = {"rowId": row_id, "page": page}
    return fetch_json(client, "/recommendations/rows", body=body, **context)


def build_dated_title(title_id, **offer_fields):
    return build_title(title_id, availability=[build_offer(**offer_fields)])


def test_an_empty_catalogue_gives_an_empty_home(client):
    assert fetch_json(client, "/recommendations/home") == {"featured": [], "rows": []}


def test_a_viewer_without_platforms_gets_an_empty_home(client, load_titles):
    load_titles(build_title("alien", **ACCLAIMED))

    home = fetch_json(client, "/recommendations/home", platformIds=[])

    assert home == {"featured": [], "rows": []}


def test_leaves_out_empty_rows(client, load_titles):
    load_titles(build_title("alien", **ACCLAIMED))

    assert list(fetch_rows(client)) == ["top-rated:movie"]


def test_the_new_row_holds_the_last_30_days_newest_first(client, load_titles):
    load_titles(
        build_dated_title("day-30", addedOn=format_day(-30)),
        build_dated_title("day-31", addedOn=format_day(-31)),
        build_dated_title("today", addedOn=format_day()),
        build_dated_title("tomorrow", addedOn=format_day(1)),
    )

    assert list_ids(fetch_rows(client)["new"]["items"]) == ["today", "day-30"]


def test_an_arrival_on_another_platform_is_not_new(client, load_titles):
    offers = [build_offer(addedOn=format_day(-90)), build_offer("hulu", addedOn=format_day(-1))]
    load_titles(build_title("alien", availability=offers))

    assert "new" not in fetch_rows(client)


def test_an_arrival_on_a_second_of_the_viewers_platforms_is_not_new(client, load_titles):
    offers = [build_offer(addedOn=format_day(-90)), build_offer("hulu", addedOn=format_day(-1))]
    load_titles(build_title("alien", availability=offers))

    assert "new" not in fetch_rows(client, platformIds=["netflix", "hulu"])


def test_the_leaving_row_is_ordered_by_the_last_day(client, load_titles):
    load_titles(
        build_dated_title("in-30-days", leavingOn=format_day(30)),
        build_dated_title("in-31-days", leavingOn=format_day(31)),
        build_dated_title("today", leavingOn=format_day()),
        build_dated_title("yesterday", leavingOn=format_day(-1)),
    )

    assert list_ids(fetch_rows(client)["leaving-soon"]["items"]) == ["today", "in-30-days"]


def test_a_title_that_stays_on_another_of_the_platforms_is_not_leaving(client, load_titles):
    offers = [build_offer(leavingOn=format_day(2)), build_offer("hulu")]
    load_titles(build_title("alien", availability=offers))

    assert "leaving-soon" not in fetch_rows(client, platformIds=["netflix", "hulu"])


def test_the_stage_row_holds_comedy_theatre_and_concerts(client, load_titles):
    kinds = ["comedy", "concert", "theatre"]
    load_titles(*(build_title(kind, kind=kind) for kind in [*kinds, "movie", "series"]))

    assert sorted(list_ids(fetch_rows(client)["live-on-stage"]["items"])) == kinds


def test_a_liked_title_seeds_a_row_of_related_titles(client, load_titles):
    load_titles(
        build_title("alien", genres=["horror"], availability=[]),
        build_title("the-thing", genres=["horror"]),
        build_title("notting-hill", genres=["romance"]),
    )

    row = fetch_rows(client, likedTitleIds=["alien"])["because-you-liked:alien"]

    assert row["heading"] == "Because you liked Alien"
    assert row["seedTitle"]["id"] == "alien"
    assert list_ids(row["items"]) == ["the-thing"]


def test_the_latest_like_seeds_the_first_row(client, load_titles):
    load_titles(*(build_title(f"film-{number}", genres=["drama"]) for number in range(10)))

    rows = fetch_rows(client, likedTitleIds=["film-7", "film-1", "film-2", "film-3"])

    assert next(iter(rows)) == "because-you-liked:film-7"


def test_ignores_a_liked_id_that_the_catalogue_lacks(client, load_titles):
    load_titles(build_title("alien", **ACCLAIMED))

    assert list(fetch_rows(client, likedTitleIds=["unknown"])) == ["top-rated:movie"]


def test_a_high_rating_from_few_votes_does_not_lead_top_rated(client, load_titles):
    load_titles(
        build_title("obscure", rating=9.9, voteCount=12),
        build_title("poor", rating=4, voteCount=500_000),
        build_title("proven", **ACCLAIMED),
    )

    assert list_ids(fetch_page(client, "top-rated:movie")["items"]) == ["proven", "obscure"]


def test_rows_share_no_title_while_the_catalogue_has_others(client, load_titles):
    load_titles(*(build_title(f"film-{n}", genres=["comedy"], **ACCLAIMED) for n in range(80)))

    rows = fetch_rows(client, likedTitleIds=["film-0", "film-1"])

    counts = Counter(title["id"] for row in rows.values() for title in row["items"])
    assert len(rows) >= 3
    assert max(counts.values()) == 1


def test_features_titles_with_a_backdrop_first(client, load_titles):
    load_titles(
        build_title("plain", **ACCLAIMED),
        build_title("pictured", backdropUrl="https://example.com/backdrop.jpg", **ACCLAIMED),
    )

    featured = fetch_json(client, "/recommendations/home")["featured"]

    assert list_ids(featured) == ["pictured", "plain"]


def test_pages_cover_a_row_exactly_once(client, load_titles):
    title_ids = [f"special-{number:02}" for number in range(40)]
    load_titles(*(build_title(title_id, kind="comedy") for title_id in title_ids))

    first_page, second_page = (fetch_page(client, "live-on-stage", page) for page in (1, 2))

    assert fetch_rows(client)["live-on-stage"]["hasMore"]
    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    assert sorted(list_ids(first_page["items"] + second_page["items"])) == title_ids


@pytest.mark.parametrize("row_id", ["", "popular", "top-rated:puppets", "because-you-liked:x"])
def test_an_unknown_row_is_not_found(client, row_id):
    response = post_request(client, "/recommendations/rows", body={"rowId": row_id, "page": 1})

    assert (response.status_code, response.json["error"]["code"]) == (404, "row_not_found")


def test_the_query_count_does_not_grow_with_the_rows(client, load_titles, record_queries):
    load_titles(*(build_title(f"film-{n}", genres=["comedy"], **ACCLAIMED) for n in range(80)))
    fetch_rows(client)

    with record_queries() as empty_home_statements:
        fetch_rows(client, platformIds=[])
    with record_queries() as full_home_statements:
        fetch_rows(client, likedTitleIds=["film-0", "film-1"])

    assert len(full_home_statements) == len(empty_home_statements)


def test_has_at_most_two_top_rated_rows(client, load_titles):
    kinds = ("movie", "series", "documentary")
    load_titles(
        *(
            build_title(f"{kind}-{number}", kind=kind, genres=["comedy", "crime"], **ACCLAIMED)
            for kind in kinds
            for number in range(20)
        )
    )

    rows = fetch_rows(client, likedTitleIds=["documentary-0"])

    assert [row["kind"] for row in rows.values()].count("top-rated") == 2


@pytest.mark.parametrize(
    ("context", "expected_id", "expected_mood"),
    [
        ({"weekday": "friday"}, "mood:friday", "thrilling"),
        ({"weekday": "sunday", "season": "winter"}, "mood:winter-evening", "cosy"),
        ({"weather": "light rain, 9°C"}, "mood:rain", "cosy"),
        ({"date": "2026-10-30"}, "mood:halloween", "scary"),
        ({"date": "2026-12-18"}, "mood:friday", "thrilling"),
    ],
    ids=["weekday", "season", "weather", "date", "too few titles for the date"],
)
def test_opens_with_a_mood_row_for_the_day(
    client, load_titles, context, expected_id, expected_mood
):
    moods = ("thrilling", "cosy", "scary")
    load_titles(*(build_title(f"{mood}-{n}", moods=[mood]) for mood in moods for n in range(5)))

    row = next(iter(fetch_rows(client, **context).values()))

    assert row["id"] == expected_id
    assert {mood for title in row["items"] for mood in title["moods"]} == {expected_mood}
