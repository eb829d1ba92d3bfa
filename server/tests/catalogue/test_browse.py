import pytest

from tests.builders import build_note, build_offer, build_title, format_day


@pytest.fixture
def browse(list_ids):
    return lambda **parameters: list_ids("/titles", date=format_day(), **parameters)


def build_offered_title(title_id, platform_id="netflix", **offer_fields):
    return build_title(title_id, availability=[build_offer(platform_id, **offer_fields)])


def test_lists_the_best_known_titles_first(load_titles, browse):
    load_titles(
        build_title("unrated"), build_title("cult", voteCount=5), build_title("hit", voteCount=99)
    )

    assert browse() == ["hit", "cult", "unrated"]


def test_combines_decade_and_genre(load_titles, browse):
    load_titles(
        *(
            build_title(f"h{year}", year=year, genres=["horror"])
            for year in (1969, 1970, 1979, 1980)
        ),
        build_title("comedy", year=1975, genres=["comedy"]),
    )

    assert browse(decade=1970, genre="horror") == ["h1970", "h1979"]


def test_combines_kind_and_language(load_titles, browse):
    load_titles(
        build_title("dark", kind="series", language="de"),
        build_title("fargo", kind="series", language="en"),
        build_title("m", language="de"),
    )

    assert browse(kind="series", language="de") == ["dark"]


@pytest.mark.parametrize(
    ("band", "expected_ids"),
    [("under-90", ["r089"]), ("90-120", ["r090", "r120"]), ("over-120", ["r121"])],
)
def test_puts_each_known_runtime_in_one_band(load_titles, browse, band, expected_ids):
    load_titles(
        *(build_title(f"r{minutes:03}", runtimeMin=minutes) for minutes in (89, 90, 120, 121)),
        build_title("unknown"),
    )

    assert browse(runtimeBand=band) == expected_ids


def test_filters_before_paging(load_titles, get_json):
    load_titles(
        *(build_title(f"drama-{index}", genres=["drama"], voteCount=9) for index in range(30)),
        *(build_title(f"horror-{index}", genres=["horror"]) for index in range(25)),
    )

    pages = [get_json("/titles", genre="horror", page=page) for page in (1, 2, 3)]

    assert [(len(page["items"]), page["hasMore"], page["totalCount"]) for page in pages] == [
        (20, True, 25),
        (5, False, 25),
        (0, False, 25),
    ]
    assert len({title["id"] for page in pages for title in page["items"]}) == 25


def test_merges_the_viewers_platforms(load_titles, browse):
    load_titles(*(build_offered_title(name, name) for name in ("hulu", "mubi", "netflix")))

    assert browse(platformIds="netflix,hulu") == ["hulu", "netflix"]


def test_lists_unavailable_titles_without_a_platform_filter(load_titles, browse):
    load_titles(build_title("lost", availability=[]))

    assert browse() == ["lost"]


def test_ignores_an_offer_in_another_region(load_titles, browse):
    load_titles(build_offered_title("alien", region="US"))

    assert browse(region="GB", platformIds="netflix") == []


def test_counts_subscription_and_free_offers_only(load_titles, browse):
    offer_types = ("subscription", "free", "rent", "buy")
    load_titles(*(build_offered_title(name, "prime-video", offerType=name) for name in offer_types))

    assert browse(platformIds="prime-video") == ["free", "subscription"]


def test_counts_an_offer_from_its_first_day_to_its_last(load_titles, browse):
    load_titles(
        build_offered_title("added-today", addedOn=format_day()),
        build_offered_title("added-tomorrow", addedOn=format_day(1)),
        build_offered_title("leaves-today", leavingOn=format_day()),
        build_offered_title("left-yesterday", leavingOn=format_day(-1)),
    )

    assert browse(platformIds="netflix") == ["added-today", "leaves-today"]


def test_keeps_a_title_whose_other_offer_is_current(load_titles, browse):
    offers = [build_offer("netflix", leavingOn=format_day(-1)), build_offer("hulu")]
    load_titles(build_title("alien", availability=offers))

    assert browse(platformIds="netflix,hulu") == ["alien"]


@pytest.mark.parametrize(
    ("region", "bundle_route", "expected_ids"),
    [("GB", True, ["in-gb"]), ("GB", False, []), ("US", True, [])],
)
def test_adds_the_bundles_platforms_where_it_is_sold(
    load_titles, browse, region, bundle_route, expected_ids
):
    load_titles(build_offered_title("in-gb", region="GB"), build_offered_title("in-us"))

    assert browse(region=region, platformIds="mubi", bundleRoute=bundle_route) == expected_ids


def test_offers_the_filter_values_that_occur(load_titles, get_json):
    load_titles(
        build_title("oldboy", year=2003, genres=["thriller", "action"], language="ko"),
        build_title("jaws", year=1975, genres=["thriller"], language="xx"),
    )

    assert get_json("/filters") == {
        "moods": [],
        "genres": ["thriller", "action"],
        "decades": [2000, 1970],
        "languages": [{"code": "ko", "name": "Korean"}],
    }


def test_runs_no_query_per_row(load_titles, browse, record_queries):
    load_titles(*(build_title(f"title-{index}") for index in range(20)))
    browse()

    with record_queries() as statements:
        browse()

    assert len(statements) == 1


@pytest.mark.parametrize("path", ["/titles", "/titles/alien/similar"])
def test_refuses_an_unknown_filter(client, path):
    response = client.get(f"/api/v1{path}?region=US&colour=red")

    assert (response.status_code, response.json["error"]["fields"][0]["field"]) == (422, "colour")


@pytest.mark.parametrize(
    ("sort", "expected_ids"),
    [
        ("popular", ["hit", "classic", "recent", "obscure", "bare"]),
        ("rating", ["obscure", "classic", "hit", "recent", "bare"]),
        ("newest", ["recent", "obscure", "hit", "bare", "classic"]),
        ("shortest", ["obscure", "classic", "recent", "hit", "bare"]),
    ],
)
def test_sorts_with_unknown_values_last(load_titles, browse, sort, expected_ids):
    load_titles(
        build_title("hit", voteCount=900_000, rating=8, runtimeMin=150, releaseDate="2000-01-01"),
        build_title("classic", voteCount=90_000, rating=9, runtimeMin=95, year=1950),
        build_title("recent", voteCount=9_000, rating=6, runtimeMin=100, year=2020),
        build_title("obscure", voteCount=9, rating=9.9, runtimeMin=60, releaseDate="2000-06-01"),
        build_title("bare"),
    )

    assert browse(sort=sort) == expected_ids


def test_a_rating_from_few_votes_does_not_lead_a_long_list(load_titles, browse):
    obscure_titles = [build_title(f"obscure-{n}", rating=9.9, voteCount=9) for n in range(100)]
    load_titles(build_title("hit", rating=8, voteCount=900_000), *obscure_titles)

    assert browse(sort="rating")[0] == "hit"


def test_an_age_limit_excludes_unknown_suitability(load_titles, browse):
    load_titles(
        build_title("for-all", ageRating="G"),
        build_title("for-teens", ageRating="PG-13"),
        build_title("for-adults", ageRating="R"),
        build_title("unrated"),
    )

    assert browse(viewerAge=13) == ["for-all", "for-teens"]


def test_filters_by_mood(load_titles, browse):
    load_titles(build_title("heat", moods=["tense"]), build_title("up", moods=["moving"]))

    assert browse(mood="tense") == ["heat"]


@pytest.mark.parametrize(
    ("query", "expected_ids"),
    [
        ("descriptor=Los Angeles", ["heat"]),
        ("collection=heists", ["heat"]),
        ("descriptor=betrayal", []),
        ("collection=unknown", []),
    ],
)
def test_filters_by_spoiler_free_descriptors(load_guided_titles, query, expected_ids):
    note = build_note("heat", ["heist", "los angeles"], spoilerDescriptors=["betrayal"])
    client = load_guided_titles([build_title("heat"), build_title("up")], [note])

    page = client.get(f"/api/v1/titles?region=US&{query}").json

    assert [title["id"] for title in page["items"]] == expected_ids
