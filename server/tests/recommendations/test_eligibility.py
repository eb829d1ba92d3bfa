"""Properties of every route that suggests titles, against an independent statement of the rule."""

from itertools import product

import pytest
from hypothesis import given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from nightreel.bootstrap import build_services
from nightreel.database import create_unpooled_engine
from tests.builders import build_context, build_offer, build_title, format_day
from tests.recommendations.api import list_ids, list_suggested_ids
from tests.support import create_migrated_database, import_titles, open_app

SENTINEL = "xylophagous"
PLATFORM_IDS = ["netflix", "prime-video"]
SKY_PLATFORM_IDS = {"netflix"}
OFFER_DATES = [
    {"addedOn": format_day(-400)},
    {"addedOn": format_day(1)},
    {"addedOn": format_day(-5), "leavingOn": format_day()},
]
AGE_BY_RATING = {"TV-Y7": 7, "PG-13": 13, "R": 17, "Not Rated": None, None: None}
TITLES = [
    build_title(
        f"title-{number}",
        kind=["movie", "series", "comedy", "movie"][number % 4],
        genres=["comedy", "thriller"][: 1 + number % 2],
        rating=8,
        moods=[["thrilling"], ["funny"], []][number // 3 % 3],
        ageRating=list(AGE_BY_RATING)[number % 5],
        runtimeMin=[None, 85, 90, 91, 120, 150, 30][number % 7],
        releaseDate="2000-03-20",
        keywords=[SENTINEL],
        plot=f"The {SENTINEL} ending.",
        availability=[build_offer(platform_id, region=region, offerType=offer_type, **dates)],
    )
    for number, (platform_id, region, offer_type, dates) in enumerate(
        product(PLATFORM_IDS, ["US", "GB"], ["subscription", "free", "rent", "buy"], OFFER_DATES)
    )
]
FIELDS_BY_ROUTE = {"tonight": {}, "movie-night": {"seed": 1}}

id_lists = st.lists(st.sampled_from([*list_ids(TITLES), "unknown"]), max_size=12)
requests = st.fixed_dictionaries(
    {
        "excludedTitleIds": id_lists,
        "context": st.builds(
            build_context,
            likedTitleIds=id_lists,
            watchedTitleIds=id_lists,
            platformIds=st.lists(st.sampled_from([*PLATFORM_IDS, "hulu"]), unique=True),
            region=st.sampled_from(["US", "GB", "FR"]),
            bundleRoute=st.booleans(),
            date=st.integers(-1, 2).map(format_day),
        ),
    }
)
suggestion_filters = st.fixed_dictionaries(
    {},
    optional={
        "viewerAge": st.integers(0, 18),
        "maxRuntimeMin": st.sampled_from([90, 120]),
        "kind": st.sampled_from(["movie", "series"]),
        "mood": st.sampled_from(["funny", "thrilling"]),
    },
)


@pytest.fixture(scope="module")
def client():
    with create_migrated_database() as settings:
        import_titles(create_unpooled_engine(settings.database_url), TITLES)
        with open_app(settings, build_services(settings)) as app:
            yield app.test_client()


def is_counted(offer, context, date):
    is_bundled = (
        offer["region"] == "GB"
        and offer["offerType"] == "subscription"
        and offer["platformId"] in SKY_PLATFORM_IDS
    )
    return (
        offer["offerType"] in ("subscription", "free")
        and offer["region"] == context["region"]
        and offer["addedOn"] <= date <= offer.get("leavingOn", date)
        and (
            offer["platformId"] in context["platformIds"] or (context["bundleRoute"] and is_bundled)
        )
    )


def find_eligible_ids(request, date=None):
    context = request["context"]
    available_ids = {
        title["id"]
        for title in TITLES
        if is_counted(title["availability"][0], context, date or context["date"])
    }
    return available_ids.difference(
        context["watchedTitleIds"], context["likedTitleIds"], request["excludedTitleIds"]
    )


def post_request(client, path, request):
    response = client.post(f"/api/v1{path}", json=request)
    assert response.status_code == 200
    assert SENTINEL not in response.text
    return response.json


@hypothesis_settings(max_examples=40)
@given(request_body=requests, route=st.sampled_from(list(FIELDS_BY_ROUTE)))
def test_suggestions_are_exactly_the_eligible_titles(client, request_body, route):
    batch = post_request(client, f"/recommendations/{route}", request_body | FIELDS_BY_ROUTE[route])

    assert sorted(list_suggested_ids(batch["items"])) == sorted(find_eligible_ids(request_body))


def passes_filters(title, filters):
    limits = {"viewerAge": AGE_BY_RATING[title["ageRating"]], "maxRuntimeMin": title["runtimeMin"]}
    return (
        all(
            limits[name] is not None and limits[name] <= filters[name]
            for name in limits.keys() & filters
        )
        and filters.get("kind", title["kind"]) == title["kind"]
        and ("mood" not in filters or filters["mood"] in title["moods"])
    )


@hypothesis_settings(max_examples=80)
@given(route=st.sampled_from(list(FIELDS_BY_ROUTE)), filters=suggestion_filters)
def test_suggestions_and_their_count_are_exactly_the_titles_that_pass(client, route, filters):
    request = {"context": build_context(platformIds=PLATFORM_IDS), "excludedTitleIds": []}
    passing_ids = {title["id"] for title in TITLES if passes_filters(title, filters)}
    expected_ids = sorted(passing_ids & find_eligible_ids(request))

    body = {**request, **FIELDS_BY_ROUTE[route], "filters": filters}
    batch = post_request(client, f"/recommendations/{route}", body)

    assert sorted(list_suggested_ids(batch["items"])) == expected_ids
    assert batch["totalCount"] == len(expected_ids)


@hypothesis_settings(max_examples=40)
@given(request_body=requests)
def test_home_and_its_pages_hold_only_eligible_titles(client, request_body):
    home = post_request(client, "/recommendations/home", request_body)
    pages = [
        post_request(client, "/recommendations/rows", {**request_body, "rowId": row_id, "page": 1})
        for row_id in list_ids(home["rows"])
    ]

    titles = home["featured"] + [title for row in home["rows"] + pages for title in row["items"]]
    assert set(list_ids(titles)) <= find_eligible_ids(request_body)


@hypothesis_settings(max_examples=40)
@given(request_body=requests)
def test_digest_picks_are_eligible_on_their_own_date(client, request_body):
    dates = [format_day(offset) for offset in range(-1, 3)]
    fields = {"dates": dates, "usedPickTitleIds": [], "usedStoryTitleIds": []}

    digests = post_request(client, "/digests", {**request_body, **fields})["items"]

    for digest in digests:
        eligible_ids = find_eligible_ids(request_body, digest["date"])
        assert set(list_suggested_ids(digest["picks"])) <= eligible_ids
        assert len(digest["picks"]) == min(len(eligible_ids), 3)
