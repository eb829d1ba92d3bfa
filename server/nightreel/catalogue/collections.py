"""Reference data: the collections. A title is in one when a label is among its descriptors."""

import tomllib
from pathlib import Path

from nightreel.api.schemas import ApiModel

COLLECTIONS_PATH = Path(__file__).with_name("collections.toml")


class CollectionDefinition(ApiModel):
    name: str
    tagline: str | None = None
    labels: list[str]


COLLECTIONS_BY_ID = {
    collection_id: CollectionDefinition.model_validate(fields)
    for collection_id, fields in tomllib.loads(COLLECTIONS_PATH.read_text("utf-8")).items()
}
