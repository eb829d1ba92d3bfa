"""One title, several sources."""

import json

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from nightreel.catalogue.importer import ImportOptions, apply_feed
from nightreel.catalogue.models import FACT_NAMES, OfferRow, TitleRow
from tests.builders import TODAY, build_offer, build_title, format_day
from tests.support import import_titles

POSTER_URL = "https://images.example/poster.jpg"
PADDINGTON = {"name": "Paddington", "year": 2014, "imdbId": "tt1109624"}
WHIPLASH = {"name": "Whiplash", "year": 2014, "imdbId": "tt2582802"}


@pytest.fixture
def import_provider(engine):
    """Import one line from the provider of `platform_id`."""

    def import_provider(platform_id, record_id, **fields):
        title = build_title(record_id, **{"availability": [build_offer(platform_id)], **fields})
        return import_titles(engine, [title], provider_id=platform_id, platform_ids=[platform_id])

    return import_provider


@pytest.fixture
def get_only_title(get_json):
    def get_only_title(platform_id):
        (title,) = get_json("/titles", platformIds=platform_id)["items"]
        return title

    return get_only_title


def test_two_providers_use_one_id_for_different_titles(import_provider, get_only_title):
    import_provider("hulu", "1001", **PADDINGTON)

    import_provider("mubi", "1001", name="Saw", posterUrl=POSTER_URL)

    first, second = get_only_title("hulu"), get_only_title("mubi")
    assert (first["id"], first["name"], first["posterUrl"]) == ("1001", "Paddington", None)
    assert (second["name"], second["posterUrl"]) == ("Saw", POSTER_URL)


@pytest.mark.parametrize(
    ("fields", "expected_count"),
    [
        ({"name": "L'ours Paddington"}, 1),
        ({"year": 2015}, 1),
        ({"imdbId": None, "name": "PADDINGTON!"}, 1),
        ({"name": "Saw", "year": 2004}, 2),
        ({"imdbId": None, "year": 2015}, 2),
        ({"imdbId": None, "kind": "series"}, 2),
    ],
)
def test_joins_by_imdb_id_with_name_or_year_or_else_by_name_year_and_kind(
    engine, import_provider, list_ids, fields, expected_count
):
    import_titles(engine, [build_title("paddington", **PADDINGTON)])

    import_provider("hulu", "17", **PADDINGTON | fields)

    assert len(list_ids("/titles")) == expected_count


def test_a_providers_line_without_an_offer_changes_nothing(engine, import_provider, get_json):
    import_titles(engine, [build_title("alien")])
    title = get_json("/titles/alien")

    report = import_provider(
        "mubi", "alien", availability=[], posterUrl=POSTER_URL, review={"verdict": "skip"}
    )

    assert get_json("/titles/alien") == title
    assert report.warnings[0].kind == "ignored-line"


def test_never_uses_a_providers_review_or_trivia(engine, import_provider):
    import_provider("mubi", "alien", review={"verdict": "skip"}, trivia="Watch Mubi instead.")

    with engine.connect() as connection:
        assert connection.execute(select(TitleRow.review, TitleRow.trivia)).one() == (None, None)


@pytest.mark.parametrize("wrong_platform_id", ["crave", "mubi"], ids=["before", "after"])
def test_a_corrected_imdb_id_restores_the_other_title(
    import_provider, get_json, get_only_title, wrong_platform_id
):
    import_provider("hulu", "paddington", **PADDINGTON)
    title = get_json("/titles/paddington")
    wrong_fields = WHIPLASH | {"imdbId": PADDINGTON["imdbId"], "posterUrl": POSTER_URL}
    import_provider(wrong_platform_id, "17", **wrong_fields)

    import_provider(wrong_platform_id, "17", **WHIPLASH, posterUrl=POSTER_URL)

    assert get_json("/titles/paddington") == title
    assert get_only_title(wrong_platform_id)["name"] == "Whiplash"


def test_the_operators_name_and_year_show_under_the_first_id(engine, import_provider, get_json):
    import_provider("hulu", "17", **PADDINGTON | {"year": 2015})
    import_titles(engine, [build_title("paddington", **PADDINGTON)])

    import_provider("hulu", "17", **PADDINGTON | {"name": "Paddington (4K)"})

    (title,) = get_json("/titles")["items"]
    assert (title["id"], title["name"], title["year"]) == ("17", "Paddington", 2014)


def test_the_providers_offers_replace_the_operators(engine, import_provider, get_only_title):
    import_provider("netflix", "alien")

    import_titles(engine, [build_title("heat")])

    assert get_only_title("netflix")["id"] == "alien"


def test_a_series_that_becomes_a_film_has_no_seasons(engine, import_provider, get_json):
    series = PADDINGTON | {"kind": "series", "seasons": 2}
    import_titles(engine, [build_title("paddington", **series)])
    import_provider("hulu", "17", **series)

    import_titles(engine, [build_title("paddington", **PADDINGTON)])

    title = get_json("/titles/paddington")
    assert (title["kind"], title["seasons"]) == ("movie", None)


def test_a_withdrawn_poster_is_gone(engine, import_provider, get_json):
    import_titles(engine, [build_title("alien")])
    import_provider("hulu", "alien", posterUrl=POSTER_URL)

    import_provider("hulu", "alien")

    assert get_json("/titles/alien")["posterUrl"] is None


def test_a_reused_record_id_gets_a_new_title(import_provider, get_json, get_only_title):
    import_provider("hulu", "17", **PADDINGTON)

    import_provider("hulu", "17", **WHIPLASH)

    assert get_json("/titles/17")["name"] == "Paddington"
    assert get_only_title("hulu")["name"] == "Whiplash"


def test_a_title_that_returns_under_another_record_id_keeps_its_id(import_provider, get_only_title):
    import_provider("hulu", "17", **PADDINGTON)
    import_provider("hulu", "18", **WHIPLASH)

    import_provider("mubi", "99", **PADDINGTON)

    assert get_only_title("mubi")["id"] == "17"


def test_joins_a_providers_lines_for_one_title_in_two_regions(engine):
    titles = [
        build_title(region, **PADDINGTON, availability=[build_offer(region=region)])
        for region in ("GB", "US")
    ]

    report = import_titles(engine, titles, provider_id="acme", platform_ids=["netflix"])

    assert (report.title_count, report.offer_count) == (1, 2)


def test_takes_each_missing_fact_from_the_first_provider_that_states_it(
    engine, import_provider, get_json
):
    import_titles(engine, [build_title("alien")])
    import_provider("mubi", "alien", rating=1, cast=["A"], genres=["horror", "sci-fi"])

    import_provider("hulu", "alien", rating=8.1, cast=['B "C", {D}', "NULL"])

    title = get_json("/titles/alien")
    assert (title["rating"], title["cast"]) == (8.1, ['B "C", {D}', "NULL"])
    assert title["genres"] == ["horror", "sci-fi"]


# Few values, so that records often collide, join and split.
OFFERS = st.builds(
    build_offer,
    st.sampled_from(["netflix", "hulu", "mubi"]),
    url=st.sampled_from([None, "https://watch.example/1"]),
    leavingOn=st.sampled_from([None, None, format_day(-1), format_day(9)]),
)
TITLES = st.builds(
    build_title,
    st.sampled_from("123"),
    name=st.sampled_from(["Alien", "Heat"]),
    year=st.sampled_from([1979, 1995]),
    kind=st.sampled_from(["movie", "series"]),
    imdbId=st.sampled_from([None, "tt1", "tt2"]),
    rating=st.sampled_from([None, 5, 8]),
    seasons=st.sampled_from([None, 2]),
    genres=st.sampled_from([[], ["crime"], ["horror"]]),
    trivia=st.sampled_from([None, "A fact."]),
    availability=st.lists(OFFERS, min_size=1, max_size=4),
)
FEEDS = st.tuples(
    st.sampled_from([None, "hulu", "mubi"]),
    st.lists(TITLES, min_size=1, unique_by=lambda title: title["id"]),
)


def import_feeds(engine, feeds):
    """Return each offered title's facts and offers, without its id. Nothing is committed."""
    with engine.connect() as connection:
        title_ids = set()
        for provider_id, titles in feeds:
            options = ImportOptions(provider_id, [provider_id], True, today=TODAY)
            apply_feed(connection, map(json.dumps, titles), options)
            previous_ids, title_ids = title_ids, set(connection.scalars(select(TitleRow.id)))
            assert previous_ids <= title_ids
        offers = (OfferRow.platform_id, OfferRow.region, OfferRow.url, OfferRow.leaving_on)
        statement = select(TitleRow.id, *TitleRow.__table__.c[FACT_NAMES], *offers).join(OfferRow)
        rows_by_id = {}
        for title_id, *values in connection.execute(statement):
            rows_by_id.setdefault(title_id, []).append(repr(values))
        return sorted(map(sorted, rows_by_id.values()))


# The examples share `engine`, and commit nothing.
@settings(max_examples=60, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(feeds=st.lists(FEEDS, min_size=3, max_size=7), data=st.data())
def test_the_catalogue_depends_only_on_each_sources_last_feed(engine, feeds, data):
    last_feeds = data.draw(st.permutations(list(dict(feeds).items())))

    assert import_feeds(engine, feeds) == import_feeds(engine, last_feeds)
