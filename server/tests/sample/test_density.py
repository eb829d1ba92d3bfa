"""Any two major platforms must have enough titles for every row of Home, in every region."""

import datetime
from itertools import combinations

import pytest

from dev.sample.availability import STAGE_KINDS
from nightreel.catalogue.platforms import INCLUDED_OFFER_TYPES, REGIONS, list_platforms
from tests.builders import TODAY

MAJOR_PLATFORM_IDS = {
    "netflix",
    "prime-video",
    "disney-plus",
    "hbo-max",
    "hulu",
    "paramount-plus",
    "apple-tv-plus",
}
MIN_ROW_SIZE = 6
RECENT_INTERVAL = datetime.timedelta(days=30)


def is_new(_title, offers):
    return all(offer.added_on and offer.added_on >= TODAY - RECENT_INTERVAL for offer in offers)


def is_leaving_soon(_title, offers):
    return all(offer.leaving_on and offer.leaving_on <= TODAY + RECENT_INTERVAL for offer in offers)


def is_live_on_stage(title, _offers):
    return title.kind in STAGE_KINDS


def is_top_rated(title, _offers):
    return title.rating >= 8


def is_series(title, _offers):
    return title.kind == "series"


def is_documentary(title, _offers):
    return title.kind == "documentary"


def count_row_titles(titles, region, platform_ids, predicate):
    title_count = 0
    for title in titles:
        offers = [
            offer
            for offer in title.availability
            if offer.region == region
            and offer.platform_id in platform_ids
            and offer.offer_type in INCLUDED_OFFER_TYPES
        ]
        if offers and predicate(title, offers):
            title_count += 1
    return title_count


@pytest.mark.parametrize(
    "predicate",
    [is_new, is_leaving_soon, is_live_on_stage, is_top_rated, is_series, is_documentary],
)
@pytest.mark.parametrize("region", [region.code for region in REGIONS])
def test_any_two_major_platforms_fill_the_row(sample_titles, region, predicate):
    platform_ids = MAJOR_PLATFORM_IDS & {platform.id for platform in list_platforms(region)}

    title_counts = {
        pair: count_row_titles(sample_titles, region, pair, predicate)
        for pair in combinations(sorted(platform_ids), 2)
    }

    assert min(title_counts.values()) >= MIN_ROW_SIZE, title_counts
