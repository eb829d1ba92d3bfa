"""The sample catalogue as a feed."""

import datetime
import json
from collections.abc import Iterator
from pathlib import Path
from typing import Any

from dev.sample.availability import build_offers_by_title_id
from nightreel.catalogue.feed_schemas import FeedTitle

TITLES_DIRECTORY = Path(__file__).with_name("titles")


def read_title_records() -> list[dict[str, Any]]:
    return [
        json.loads(line)
        for path in sorted(TITLES_DIRECTORY.glob("*.jsonl"))
        for line in path.read_text(encoding="utf-8").splitlines()
    ]


def build_sample_feed(today: datetime.date) -> Iterator[dict[str, Any]]:
    """Yield JSON-serialisable feed records with artwork, and offers dated relative to `today`."""
    records = read_title_records()
    titles = [FeedTitle.model_validate(record) for record in records]
    offers_by_title_id = build_offers_by_title_id(titles, today)
    for record in records:
        title_id = record["id"]
        yield record | {
            "posterUrl": f"/artwork/posters/{title_id}.webp",
            "backdropUrl": f"/artwork/backdrops/{title_id}.webp",
            "availability": [
                offer.model_dump(mode="json", by_alias=True, exclude_none=True)
                for offer in offers_by_title_id[title_id]
            ],
        }
