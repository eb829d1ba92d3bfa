import gzip
import io
import math

import pytest

from nightreel.catalogue.feed_lines import EXPECTATION_BY_FIELD
from nightreel.catalogue.feed_parser import FeedParser
from nightreel.catalogue.feed_problems import MAX_WARNING_GROUP_COUNT, FeedError
from nightreel.catalogue.feed_reader import FeedLimits, read_lines
from nightreel.catalogue.feed_schemas import FeedOffer, FeedTitle, Review
from tests.builders import TODAY, build_offer, build_title, encode_feed, format_day


def parse_feed(content, platform_ids=None, **limits):
    """Return the titles and the warnings."""
    parser = FeedParser(platform_ids, TODAY)
    titles = list(parser.parse_lines(read_lines(io.BytesIO(content), FeedLimits(**limits))))
    return titles, parser.warning_log.list_warnings()


def read_feed(content, **limits):
    return parse_feed(content, **limits)[0]


def encode_title(**fields):
    return encode_feed(build_title("heat", **fields))


def build_offer_fields(**fields):
    return {"availability": [build_offer(**fields)]}


def encode_windows(*windows):
    """Each window is its first and last day, as offsets from today."""
    return encode_title(
        availability=[
            build_offer(addedOn=format_day(first), leavingOn=format_day(last))
            for first, last in windows
        ]
    )


def read_problems(content, **limits):
    with pytest.raises(FeedError) as raised:
        read_feed(content, **limits)
    return raised.value.problems


CLEAN_FEED = encode_feed(build_title("amelie", name="Amélie"), build_title("heat"))


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"\xef\xbb\xbf" + CLEAN_FEED, id="BOM"),
        pytest.param(CLEAN_FEED.replace(b"\n", b"\r\n"), id="CRLF"),
        pytest.param(b"\n" + CLEAN_FEED.replace(b"\n", b"\n \n"), id="blank lines"),
        pytest.param(CLEAN_FEED.rstrip(), id="no final newline"),
        pytest.param(gzip.compress(b"\xef\xbb\xbf" + CLEAN_FEED), id="gzip"),
    ],
)
def test_reads_a_variant_like_the_clean_file(content):
    assert read_feed(content) == read_feed(CLEAN_FEED)


def test_treats_null_empty_and_unknown_fields_as_absent():
    title = build_title("heat", genres=None, posterUrl="", cast=[" "], studio="Warner")

    assert read_feed(encode_feed(title)) == read_feed(encode_feed(build_title("heat")))


def test_reads_an_offer_that_is_listed_twice_once():
    (title,) = read_feed(encode_feed(build_title("heat", availability=[build_offer()] * 2)))

    assert len(title.availability) == 1


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"name": None}, "name"),
        ({"name": math.nan}, "name"),
        ({"name": "A\0B"}, "name"),
        ({"kind": "podcast"}, "kind"),
        ({"year": "unknown"}, "year"),
        ({"id": "a,b"}, "id"),
        ({"id": "first"}, "id"),
        ({"availability": "netflix"}, "availability"),
    ],
)
def test_names_the_line_and_field_that_make_a_line_invalid(fields, expected_field):
    content = b"\n" + encode_feed(build_title("first"), build_title("second", **fields))

    problem, summary = read_problems(content)

    assert (problem.line_number, problem.field) == (3, expected_field)
    assert summary.message == "1 of 2 lines are invalid, which is more than 1%."


@pytest.mark.parametrize(
    ("fields", "clean_fields"),
    [
        ({"genres": ["Drama", "Sci Fi"]}, {"genres": ["drama", "sci-fi"]}),
        ({"kind": "Movie", "language": "EN"}, {"language": "en"}),
        ({"id": 1001, "name": 1917}, {"id": "1001", "name": "1917"}),
        ({"id": 1001.0, "ageRating": 15}, {"id": "1001", "ageRating": "15"}),
        ({"overview": " ", "rating": math.nan, "imdbId": math.nan}, {}),
        ({"genres": ["Crime", "crime"], "cast": ["A", "A"]}, {"genres": ["crime"], "cast": ["A"]}),
        ({"name": "Red\tHeat\n 2"}, {"name": "Red Heat 2"}),
        ({"countries": ["gb", "SU"]}, {"countries": ["GB", "SU"]}),
        ({"releaseDate": "1995-12-15T23:30:00-08:00"}, {"releaseDate": "1995-12-15"}),
        (build_offer_fields(platformId="Netflix", region="us"), {}),
    ],
)
def test_reads_another_spelling_without_a_warning(fields, clean_fields):
    assert parse_feed(encode_title(**fields)) == (read_feed(encode_title(**clean_fields)), [])


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"runtimeMin": 0}, "runtimeMin"),
        ({"seasons": True}, "seasons"),
        ({"rating": 11}, "rating"),
        ({"voteCount": "12.000"}, "voteCount"),
        ({"language": "eng"}, "language"),
        ({"vote_count": -1}, "vote_count"),
        ({"releaseDate": "25/05/1979"}, "releaseDate"),
        ({"releaseDate": 0}, "releaseDate"),
        ({"posterUrl": "javascript:alert(1)"}, "posterUrl"),
        ({"posterUrl": "/\\other.example/a.png"}, "posterUrl"),
        ({"genres": ["heist"]}, "genres"),
        ({"countries": ["UK"]}, "countries"),
        ({"episodeCounts": [8, 0, 8]}, "episodeCounts"),
        ({"review": {"verdict": "good"}}, "review.verdict"),
        (build_offer_fields(url="http://example.com"), "availability.url"),
        (build_offer_fields(url="https://mubi.com@other.example/"), "availability.url"),
        (build_offer_fields(deepLinkUrl="https://mubi.com@a.example"), "availability.deepLinkUrl"),
        (build_offer_fields(deepLinkUrl="hulu://1"), "availability.deepLinkUrl"),
        (build_offer_fields(leavingOn="9999-12-31"), "availability.leavingOn"),
    ],
)
def test_drops_an_invalid_optional_value_with_a_warning(fields, expected_field):
    titles, (warning,) = parse_feed(encode_title(**fields))

    assert titles == read_feed(encode_title())
    assert (warning.kind, warning.field) == ("dropped-value", expected_field)
    assert warning.examples[0].message.startswith("Expected ")


def test_keeps_the_valid_items_of_a_list():
    (title,) = read_feed(encode_title(genres=["heist", "crime", 7, "drama"]))

    assert title.genres == ["crime", "drama"]


def test_keeps_the_leaving_date_of_an_offer_whose_dates_are_reversed():
    (title,) = read_feed(
        encode_title(**build_offer_fields(addedOn=format_day(1), leavingOn=format_day()))
    )

    assert (title.availability[0].added_on, title.availability[0].leaving_on) == (None, TODAY)


@pytest.mark.parametrize(
    ("offer", "expected_message"),
    [
        (build_offer(region="UK"), 'Expected an ISO 3166-1 code such as GB, not "UK".'),
        (build_offer("blockbuster"), 'Expected an id from /api/v1/platforms, not "blockbuster".'),
        (build_offer(offerType="tvod"), "Expected one of subscription, free, rent, buy, not"),
        (build_offer(region="GB", type="rent"), "belongs in offerType"),
        (build_offer(region="GB", access="buy"), "belongs in offerType"),
        (build_offer(region="GB", model="Rent"), "belongs in offerType"),
        (build_offer(region="GB", price=3.99), "belongs in offerType"),
        (build_offer("hulu"), "does not supply 'hulu'"),
        ("netflix", "offer objects"),
    ],
)
def test_drops_an_invalid_offer_and_keeps_the_others(offer, expected_message):
    titles, (warning,) = parse_feed(encode_title(availability=[offer, build_offer()]), ["netflix"])

    assert titles == read_feed(encode_title())
    assert warning.kind == "dropped-offer"
    assert expected_message in warning.examples[0].message


@pytest.mark.parametrize(
    ("windows", "expected_window"),
    [([(-9, -1), (5, 9), (-3, 2)], (-3, 2)), ([(20, 30), (-9, -1), (5, 9)], (5, 9))],
    ids=["current", "next"],
)
def test_keeps_one_window_of_an_offer(windows, expected_window):
    titles, (warning,) = parse_feed(encode_windows(*windows))

    assert (titles, warning.count) == (read_feed(encode_windows(expected_window)), 2)


@pytest.mark.parametrize(
    "windows",
    [[(-3, 2), (3, 9), (10, 30)], [(1, 30), (-3, 2)]],
    ids=["adjacent", "overlapping"],
)
def test_joins_the_windows_of_an_offer_that_is_renewed_without_a_gap(windows):
    assert parse_feed(encode_windows(*windows)) == (read_feed(encode_windows((-3, 30))), [])


def test_reads_a_repeated_line_once():
    titles, (warning,) = parse_feed(encode_title() * 2)

    assert (len(titles), str(warning.examples[0])) == (1, "line 2, id: Repeats line 1.")


def test_counts_warnings_by_kind_and_field_with_a_few_examples():
    titles = [build_title(f"title-{index}", studio="Fox", genres=["a", "b"]) for index in range(9)]

    _, warnings = parse_feed(encode_feed(*titles))

    assert [(item.kind, item.field, item.count, len(item.examples)) for item in warnings] == [
        ("unknown-field", "studio", 9, 5),
        ("dropped-value", "genres", 18, 5),
    ]


def test_limits_the_number_of_warning_groups():
    _, warnings = parse_feed(encode_title(**{f"field{index}": 1 for index in range(500)}))

    assert len(warnings) == MAX_WARNING_GROUP_COUNT + 1
    assert sum(warning.count for warning in warnings) == 500


def test_describes_every_field_in_words():
    models = (FeedTitle, FeedOffer, Review)

    aliases = {field.alias for model in models for field in model.model_fields.values()}

    assert aliases == EXPECTATION_BY_FIELD.keys()


def test_refuses_a_file_that_ends_in_the_middle_of_a_line():
    content = encode_feed(*(build_title(f"title-{index}") for index in range(200)))

    (problem,) = read_problems(content[:-3])

    assert str(problem) == "line 200: The file ends in the middle of a line."


def test_reports_several_invalid_lines_at_once():
    problems = read_problems(b"{\n" + CLEAN_FEED + b"[]\n")

    assert [problem.line_number for problem in problems] == [1, 4, None]


def test_lists_twenty_invalid_lines_and_the_total():
    assert len(read_problems(b"{}\n" * 100)) == 21


@pytest.mark.parametrize(
    ("content", "limits", "expected_cause"),
    [
        (b"\n", {}, "no titles"),
        (gzip.compress(CLEAN_FEED)[:-12], {}, "truncated"),
        (CLEAN_FEED.decode().encode("utf-16"), {}, "not UTF-8"),
        (CLEAN_FEED.decode().encode("cp1252"), {}, "not UTF-8"),
        (CLEAN_FEED, {"max_file_bytes": 99}, "99 bytes"),
        (gzip.compress(CLEAN_FEED), {"max_expanded_characters": 99}, "99 characters"),
        (CLEAN_FEED, {"max_line_characters": 99}, "99 characters"),
        (CLEAN_FEED, {"max_line_count": 1}, "1 lines"),
    ],
    ids=["empty", "gzip", "UTF-16", "cp1252", "size", "expanded size", "line size", "line count"],
)
def test_names_the_cause_when_it_refuses_a_file(content, limits, expected_cause):
    (problem,) = read_problems(content, **limits)

    assert expected_cause in problem.message
