import datetime
from collections import Counter

import pytest

from dev.sample import build_sample_feed
from dev.sample.availability import build_offers_by_title_id
from dev.sample.licensing import LICENSING
from nightreel.catalogue.platforms import INCLUDED_OFFER_TYPES, PLATFORMS_BY_ID, REGIONS
from tests.builders import TODAY

REGION_CODES = [region.code for region in REGIONS]
MIN_PLATFORM_TITLE_COUNT = 5


@pytest.fixture(scope="module")
def offers(sample_titles):
    return [offer for title in sample_titles for offer in title.availability]


def list_platform_ids(titles, title_id, region):
    title = next(title for title in titles if title.id == title_id)
    return [offer.platform_id for offer in title.availability if offer.region == region]


def list_day_offsets(titles, today):
    return [
        (title_id, offer.platform_id, offer.region, date - today)
        for title_id, offers in build_offers_by_title_id(titles, today).items()
        for offer in offers
        for date in (offer.added_on, offer.leaving_on)
        if date
    ]


def test_the_same_date_gives_the_same_feed():
    assert list(build_sample_feed(TODAY)) == list(build_sample_feed(TODAY))


def test_offer_dates_move_with_today(sample_titles):
    later_date = TODAY + datetime.timedelta(days=400)

    assert list_day_offsets(sample_titles, later_date) == list_day_offsets(sample_titles, TODAY)


def test_every_offer_is_current(offers):
    assert all(
        (offer.added_on or TODAY) <= TODAY <= (offer.leaving_on or TODAY) for offer in offers
    )


def test_offers_have_no_invented_links(offers):
    assert {(offer.url, offer.deep_link_url) for offer in offers} == {(None, None)}


def test_all_offer_types_occur(offers):
    assert {offer.offer_type for offer in offers} == {"subscription", "free", "rent", "buy"}


def test_a_free_broadcaster_has_only_free_offers(offers):
    assert {offer.offer_type for offer in offers if offer.platform_id == "bbc-iplayer"} == {"free"}


def test_each_platform_streams_titles_in_exactly_its_regions(offers):
    title_counts = Counter(
        (offer.platform_id, offer.region)
        for offer in offers
        if offer.offer_type in INCLUDED_OFFER_TYPES
    )
    expected_keys = {
        (platform.id, region)
        for platform in PLATFORMS_BY_ID.values()
        for region in platform.regions
    }

    assert set(title_counts) == expected_keys
    assert min(title_counts.values()) >= MIN_PLATFORM_TITLE_COUNT


@pytest.mark.parametrize("region", REGION_CODES)
def test_some_titles_have_no_offer_in_a_region(sample_titles, region):
    assert any(
        all(offer.region != region for offer in title.availability) for title in sample_titles
    )


def test_each_exclusive_is_a_sample_title_in_one_group(sample_titles):
    title_ids = [title_id for group in LICENSING.exclusives for title_id in group.title_ids]

    assert len(set(title_ids)) == len(title_ids)
    assert set(title_ids) <= {title.id for title in sample_titles}


@pytest.mark.parametrize("region", REGION_CODES)
def test_an_original_stays_on_its_own_platform(sample_titles, region):
    assert list_platform_ids(sample_titles, "stranger-things-2016", region) == ["netflix"]


def test_an_original_moves_to_the_licensee_where_its_platform_is_absent(sample_titles):
    assert list_platform_ids(sample_titles, "succession-2018", "CA") == ["crave"]


def test_an_original_is_unavailable_without_its_platform_or_a_licensee(sample_titles):
    assert list_platform_ids(sample_titles, "fawlty-towers-1975", "FR") == []
