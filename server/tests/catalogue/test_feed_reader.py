import gzip
import io

import pytest

from nightreel.catalogue.feed_reader import FeedError, FeedLimits, parse_feed, read_lines
from nightreel.catalogue.platforms import PLATFORMS_BY_ID
from tests.builders import build_offer, build_title, encode_feed


def read_feed(content, **limits):
    return list(parse_feed(read_lines(io.BytesIO(content), FeedLimits(**limits)), PLATFORMS_BY_ID))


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
        ({"name": "A\0B"}, "name"),
        ({"kind": "podcast"}, "kind"),
        ({"year": "unknown"}, "year"),
        ({"rating": 11}, "rating"),
        ({"id": "a,b"}, "id"),
        ({"id": "first"}, "id"),
        ({"releaseDate": "25/05/1979"}, "releaseDate"),
        ({"posterUrl": "javascript:alert(1)"}, "posterUrl"),
        ({"availability": [build_offer("blockbuster")]}, "availability.0.platformId"),
        ({"availability": [build_offer(url="http://example.com")]}, "availability.0.url"),
        ({"availability": [build_offer(deepLinkUrl="hulu://1")]}, "availability.0.deepLinkUrl"),
        ({"availability": [build_offer(), build_offer(addedOn="2020-01-01")]}, "availability"),
        (
            {"availability": [build_offer(addedOn="2020-01-02", leavingOn="2020-01-01")]},
            "availability.0",
        ),
    ],
)
def test_names_the_line_and_field_of_an_invalid_value(fields, expected_field):
    content = b"\n" + encode_feed(build_title("first"), build_title("second", **fields))

    (problem,) = read_problems(content)

    assert (problem.line_number, problem.field) == (3, expected_field)


def test_reports_several_invalid_lines_at_once():
    problems = read_problems(b"{\n" + CLEAN_FEED + b"[]\n")

    assert [problem.line_number for problem in problems] == [1, 4]


def test_stops_after_twenty_problems():
    assert len(read_problems(b"{}\n" * 100)) == 20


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
