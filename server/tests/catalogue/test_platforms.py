import pytest

from nightreel.catalogue.platforms import PLATFORMS_BY_ID


def compute_contrast_with_white(color):
    channels = [int(color[index : index + 2], 16) / 255 for index in (1, 3, 5)]
    red, green, blue = [
        value / 12.92 if value <= 0.04045 else ((value + 0.055) / 1.055) ** 2.4
        for value in channels
    ]
    return 1.05 / (0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05)


def test_every_region_has_platforms(get_json, list_ids):
    codes = {region["code"] for region in get_json("/regions")["items"]}

    assert codes == {"US", "GB", "CA", "AU", "DE", "FR", "IT", "ES", "IN"}
    assert all(len(list_ids("/platforms", region=code)) >= 6 for code in codes)


def test_lists_only_the_platforms_of_the_region(list_ids):
    platform_ids = list_ids("/platforms", region="GB")

    assert "bbc-iplayer" in platform_ids
    assert "hulu" not in platform_ids


def test_lists_every_platform_without_a_region(client):
    assert len(client.get("/api/v1/platforms").json["items"]) == len(PLATFORMS_BY_ID)


def test_an_unsupported_region_has_no_platforms(get_json):
    assert get_json("/platforms", region="JP") == {"items": [], "bundle": None}


@pytest.mark.parametrize(("region", "expected_name"), [("GB", "Sky"), ("US", None)])
def test_offers_the_sky_bundle_in_the_united_kingdom_only(get_json, region, expected_name):
    bundle = get_json("/platforms", region=region)["bundle"]

    assert (bundle and bundle["name"]) == expected_name


def test_every_platform_has_an_https_search_page_for_a_name():
    urls = [platform.build_search_url("Heat") for platform in PLATFORMS_BY_ID.values()]

    assert [url for url in urls if not (url.startswith("https://") and "Heat" in url)] == []


def test_white_text_is_legible_on_every_platform_color():
    colors = [
        color
        for platform in PLATFORMS_BY_ID.values()
        for color in (platform.color, platform.gradient_end_color)
    ]

    assert [color for color in colors if compute_contrast_with_white(color) < 4.5] == []
