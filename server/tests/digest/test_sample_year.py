from datetime import date, timedelta
from itertools import pairwise

from dev.sample import build_sample_feed
from tests.recommendations.api import fetch_json
from tests.support import import_titles

LEAP_YEAR_DATES = [date(2028, 1, 1) + timedelta(days=offset) for offset in range(366)]


def fetch_sample_year(client, engine):
    import_titles(engine, build_sample_feed(LEAP_YEAR_DATES[0]), today=LEAP_YEAR_DATES[0])

    digests = []
    for start in range(0, len(LEAP_YEAR_DATES), 31):
        body = {
            "dates": [day.isoformat() for day in LEAP_YEAR_DATES[start : start + 31]],
            "usedPickTitleIds": [digest["picks"][0]["title"]["id"] for digest in digests],
            "usedStoryTitleIds": [digest["story"]["title"]["id"] for digest in digests],
        }
        digests += fetch_json(client, "/digests", body=body)["items"]
    return digests


def test_the_sample_gives_three_sections_on_all_366_dates(client, engine):
    digests = fetch_sample_year(client, engine)

    complete_dates = [
        digest["date"]
        for digest in digests
        if digest["picks"] and digest["anniversary"] and digest["story"]
    ]
    assert complete_dates == [day.isoformat() for day in LEAP_YEAR_DATES]


def test_the_sample_never_repeats_an_anniversary_on_the_next_day(client, engine):
    digests = fetch_sample_year(client, engine)

    repeated_dates = [
        digest["date"]
        for previous, digest in pairwise(digests)
        if previous["anniversary"]["title"]["id"] == digest["anniversary"]["title"]["id"]
    ]
    assert repeated_dates == []
