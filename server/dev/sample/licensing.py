"""The rules in licensing.toml, which decide where the sample titles stream."""

import tomllib
from pathlib import Path

from pydantic import BaseModel, ConfigDict

from nightreel.catalogue.platforms import PLATFORMS_BY_ID

LICENSING_PATH = Path(__file__).with_name("licensing.toml")


class LicensingModel(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


class PlatformProfile(LicensingModel):
    genre: str | None = None
    film_share: float = 0
    other_share: float = 0
    excluded_languages: tuple[str, ...] = ()


class ExclusiveGroup(LicensingModel):
    platform_id: str
    licensee_ids_by_region: dict[str, str] = {}
    title_ids: tuple[str, ...]

    def find_platform_id(self, region: str) -> str | None:
        """Return the only platform that streams the group in `region`, if there is one."""
        platform_id = self.licensee_ids_by_region.get(region, self.platform_id)
        return platform_id if region in PLATFORMS_BY_ID[platform_id].regions else None


class Licensing(LicensingModel):
    platforms: dict[str, PlatformProfile]
    exclusives: tuple[ExclusiveGroup, ...]


LICENSING = Licensing.model_validate(tomllib.loads(LICENSING_PATH.read_text(encoding="utf-8")))
