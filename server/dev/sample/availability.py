"""Generates invented offers. They are deterministic: only their dates depend on `today`."""

import datetime
import random
from collections import defaultdict
from collections.abc import Iterator, Sequence
from itertools import chain

from dev.sample.licensing import LICENSING, PlatformProfile
from nightreel.catalogue.feed_schemas import FeedOffer, FeedTitle
from nightreel.catalogue.platforms import PLATFORMS_BY_ID, REGIONS
from nightreel.catalogue.schemas import OfferType
from nightreel.recommendations.rows import STAGE_KINDS

# In each run of 4 licensed titles, the first arrived recently and the second leaves soon.
SCHEDULE_CYCLE_LENGTH = 4
ARRIVAL_INDEX = 0
DEPARTURE_INDEX = 1
MAX_RECENT_DAYS = 29
MAX_AGE_DAYS = 365

STORE_OFFER_TYPES: dict[str, OfferType] = {"prime-video": "rent", "apple-tv-plus": "buy"}
STORE_SHARE = 0.3

TitleOffer = tuple[str, FeedOffer]


def select_title_ids(titles: Sequence[FeedTitle], share: float, seed: str) -> list[str]:
    """Return `share` of the ids, in an order that depends only on `seed` and each id."""
    title_ids = sorted(
        (title.id for title in titles),
        key=lambda title_id: random.Random(f"{seed}/{title_id}").random(),
    )
    return title_ids[: round(len(title_ids) * share)]


def select_licensed_title_ids(
    titles: Sequence[FeedTitle], profile: PlatformProfile, seed: str
) -> Iterator[str]:
    """Select from each group of kinds separately, so that chance leaves no group empty."""
    candidates = [
        title
        for title in titles
        if title.language not in profile.excluded_languages
        and profile.genre in (None, *title.genres)
    ]
    for kinds, share in (
        (("movie",), profile.film_share),
        (("series",), profile.other_share),
        (("documentary",), profile.other_share),
        (STAGE_KINDS, profile.other_share),
    ):
        group_titles = [title for title in candidates if title.kind in kinds]
        yield from select_title_ids(group_titles, share, seed)


def build_streaming_offer(platform_id: str, region: str) -> FeedOffer:
    offer_type: OfferType = "free" if PLATFORMS_BY_ID[platform_id].is_free else "subscription"
    return FeedOffer(platform_id=platform_id, region=region, offer_type=offer_type)


def schedule_offer(offer: FeedOffer, index: int, today: datetime.date) -> FeedOffer:
    """Date the offer of the title at `index` in its platform's selection."""
    generator = random.Random(f"{offer.platform_id}/{offer.region}/{index}")
    recent_interval = datetime.timedelta(days=generator.randint(1, MAX_RECENT_DAYS))
    age = datetime.timedelta(days=generator.randint(2 * MAX_RECENT_DAYS, MAX_AGE_DAYS))
    cycle_index = index % SCHEDULE_CYCLE_LENGTH
    return offer.model_copy(
        update={
            "added_on": today - (recent_interval if cycle_index == ARRIVAL_INDEX else age),
            "leaving_on": today + recent_interval if cycle_index == DEPARTURE_INDEX else None,
        }
    )


def generate_exclusive_offers(region: str) -> Iterator[TitleOffer]:
    for group in LICENSING.exclusives:
        if platform_id := group.find_platform_id(region):
            offer = build_streaming_offer(platform_id, region)
            yield from ((title_id, offer) for title_id in group.title_ids)


def generate_licensed_offers(
    titles: Sequence[FeedTitle], region: str, today: datetime.date
) -> Iterator[TitleOffer]:
    for platform_id, profile in LICENSING.platforms.items():
        if region not in PLATFORMS_BY_ID[platform_id].regions:
            continue
        title_ids = select_licensed_title_ids(titles, profile, f"{platform_id}/{region}")
        offer = build_streaming_offer(platform_id, region)
        for index, title_id in enumerate(title_ids):
            yield title_id, schedule_offer(offer, index, today)


def generate_store_offers(titles: Sequence[FeedTitle], region: str) -> Iterator[TitleOffer]:
    films = [title for title in titles if title.kind == "movie"]
    for platform_id, offer_type in STORE_OFFER_TYPES.items():
        offer = FeedOffer(platform_id=platform_id, region=region, offer_type=offer_type)
        for title_id in select_title_ids(films, STORE_SHARE, f"{offer_type}/{region}"):
            yield title_id, offer


def build_offers_by_title_id(
    titles: Sequence[FeedTitle], today: datetime.date
) -> dict[str, list[FeedOffer]]:
    """Return the offers in all regions. A title with no offer maps to an empty list."""
    exclusive_ids = {title_id for group in LICENSING.exclusives for title_id in group.title_ids}
    licensed_titles = [title for title in titles if title.id not in exclusive_ids]
    offers_by_title_id: dict[str, list[FeedOffer]] = defaultdict(list)
    for region in REGIONS:
        for title_id, offer in chain(
            generate_exclusive_offers(region.code),
            generate_licensed_offers(licensed_titles, region.code, today),
            generate_store_offers(licensed_titles, region.code),
        ):
            offers_by_title_id[title_id].append(offer)
    return offers_by_title_id
