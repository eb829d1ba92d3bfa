"""Reference data: regions, platforms and bundles.

The `markPath` values in platforms.json come from Simple Icons 16.42.0 (CC0 1.0). The marks are
their owners' trademarks.
"""

from pathlib import Path
from urllib.parse import quote

from nightreel.api.schemas import ApiModel
from nightreel.catalogue.schemas import Bundle, Platform, Region

PLATFORMS_PATH = Path(__file__).with_name("platforms.json")

# The offer types that a viewer can play without paying per title.
INCLUDED_OFFER_TYPES = ("subscription", "free")
BUNDLED_OFFER_TYPE = "subscription"


class PlatformDefinition(Platform):
    search_url: str

    def build_search_url(self, title_name: str) -> str:
        return self.search_url.format(name=quote(title_name, safe=""))


class ReferenceData(ApiModel):
    regions: list[Region]
    bundles: list[Bundle]
    platforms: list[PlatformDefinition]


_reference_data = ReferenceData.model_validate_json(PLATFORMS_PATH.read_bytes())

REGIONS = _reference_data.regions
BUNDLES_BY_REGION = {bundle.region: bundle for bundle in _reference_data.bundles}
PLATFORMS_BY_ID = {platform.id: platform for platform in _reference_data.platforms}


def list_platforms(region: str | None) -> list[Platform]:
    """Return the platforms of `region` in display order, or all platforms for None."""
    return [
        platform
        for platform in PLATFORMS_BY_ID.values()
        if region is None or region in platform.regions
    ]


def find_bundle_id(platform_id: str, region: str, offer_type: str) -> str | None:
    """Return the id of the bundle that includes an offer."""
    bundle = BUNDLES_BY_REGION.get(region)
    if bundle and offer_type == BUNDLED_OFFER_TYPE and platform_id in bundle.platform_ids:
        return bundle.id
    return None
