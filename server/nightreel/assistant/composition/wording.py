"""Names a request, a length or a title's offers in words."""

from collections.abc import Sequence

from nightreel.api.schemas import ViewerContext
from nightreel.assistant.parsing.durations import MINUTES_PER_HOUR, format_duration
from nightreel.assistant.request import Criterion, Group, Request
from nightreel.catalogue.platforms import PLATFORMS_BY_ID
from nightreel.catalogue.schemas import Availability, Title
from nightreel.recommendations.traits import join_names

ADJECTIVE_GROUPS: tuple[Group, ...] = ("acclaim", "mood", "origin")
SUFFIX_GROUPS: tuple[Group, ...] = (
    "topic",
    "person",
    "era",
    "audience",
    "score",
    "runtime",
    "platform",
    "arrival",
)
MAX_EXACT_TOTAL_MINUTES = 180


def _join_labels(criteria: Sequence[Criterion], labels: Sequence[str], separator: str) -> str:
    return "".join(
        (" or " if item.is_alternative else separator) * bool(position) + label
        for position, (item, label) in enumerate(zip(criteria, labels, strict=True))
    )


def _describe_head(request: Request) -> str:
    adjectives = request.select_criteria(*ADJECTIVE_GROUPS)
    nouns = request.select_criteria("genre") + request.select_criteria("kind")
    if not nouns:
        return f"something {_join_labels(adjectives, [item.label for item in adjectives], ' and ')}".strip()
    criteria = adjectives + nouns
    is_last = [item.is_alternative for item in criteria[1:]] + [True]
    labels = [
        item.noun if last and item.noun else item.label
        for item, last in zip(criteria, is_last, strict=True)
    ]
    return _join_labels(criteria, labels, " ")


def describe_request(request: Request) -> str:
    """Return "tense Korean thrillers from the 2000s, with no romance", or "" for an open request."""
    parts = [_describe_head(request)]
    for group in SUFFIX_GROUPS:
        criteria = request.select_criteria(group)
        parts.append(_join_labels(criteria, [item.label for item in criteria], " and "))
    description = " ".join(dict.fromkeys(filter(None, parts)))
    if negations := [item.display_label for item in request.criteria if item.is_negated]:
        return f"{description} with {join_names(negations)}"
    return "" if description == "something" else description


def describe_total(minutes: int) -> str:
    if minutes <= MAX_EXACT_TOTAL_MINUTES:
        return format_duration(minutes)
    return f"about {round(minutes / MINUTES_PER_HOUR)} hours"


def describe_seasons(season_count: int) -> str:
    return "one season" if season_count == 1 else f"{season_count} seasons"


def list_current_offers(title: Title, context: ViewerContext) -> list[Availability]:
    return [
        offer
        for offer in title.availability
        if (offer.added_on or context.date) <= context.date <= (offer.leaving_on or context.date)
    ]


def is_subscribed(offer: Availability, context: ViewerContext) -> bool:
    return offer.platform_id in context.platform_ids or (
        context.bundle_route and offer.via_bundle_id is not None
    )


def name_platforms(offers: Sequence[Availability]) -> str:
    return join_names(
        list(dict.fromkeys(PLATFORMS_BY_ID[offer.platform_id].name for offer in offers))
    )
