"""Names a request, a length or a title's offers in words."""

from collections.abc import Sequence

from nightreel.api.schemas import ViewerContext
from nightreel.assistant.parsing.durations import MINUTES_PER_HOUR, format_duration
from nightreel.assistant.parsing.topics import FREE_TOPIC_LABEL
from nightreel.assistant.request import Criterion, Group, Request
from nightreel.catalogue.platforms import PLATFORMS_BY_ID
from nightreel.catalogue.schemas import Availability, Title
from nightreel.prose import join_names

ADJECTIVE_GROUPS: tuple[Group, ...] = ("acclaim", "mood", "origin")
SUFFIX_GROUPS: tuple[Group, ...] = (
    "topic", "person", "runtime", "era", "audience", "certificate", "score", "platform", "arrival",
)  # fmt: skip
UNNAMED_HEAD = "something"
MAX_EXACT_TOTAL_MINUTES = 180


def _join_labels(criteria: Sequence[Criterion], labels: Sequence[str], separator: str) -> str:
    return "".join(
        (" or " if item.is_alternative else separator) * bool(position) + label
        for position, (item, label) in enumerate(zip(criteria, labels, strict=True))
    )


def _is_head_noun(criterion: Criterion) -> bool:
    """Return whether a genre reads best last, as "comedies" does in "crime comedies"."""
    return criterion.noun.endswith("s") and not criterion.noun.endswith(" stories")


def _describe_head(request: Request) -> str:
    adjectives = request.select_criteria(*ADJECTIVE_GROUPS)
    genres, kinds = request.select_criteria("genre"), request.select_criteria("kind")
    has_alternatives = any(item.is_alternative for item in (*adjectives, *genres))
    if not (genres or kinds):
        labels = [item.label for item in adjectives]
        qualities = (
            _join_labels(adjectives, labels, " and ") if has_alternatives else join_names(labels)
        )
        return f"{UNNAMED_HEAD} {qualities}".strip()
    criteria = (
        adjectives + (genres if has_alternatives else sorted(genres, key=_is_head_noun)) + kinds
    )
    ends_phrase = [item.is_alternative for item in criteria[1:]] + [True]
    labels = [
        (item.noun or f"{UNNAMED_HEAD} {item.label}") if is_last else item.label
        for item, is_last in zip(criteria, ends_phrase, strict=True)
    ]
    return _join_labels(criteria, labels, " ")


def _describe_suffix(request: Request, group: Group) -> str:
    """Return "with Al Pacino and Robert De Niro", without repeating a label or a preposition."""
    unique = list({item.label: item for item in request.select_criteria(group)}.values())
    criteria = [item for item in unique if item.label != FREE_TOPIC_LABEL] or unique
    labels = [item.label for item in criteria]
    shortened = [label.removeprefix(f"{labels[0].split()[0]} ") for label in labels[1:]]
    return _join_labels(criteria, labels[:1] + shortened, " and ")


def describe_criteria(request: Request) -> str:
    """Return "tense Korean thrillers from the 2000s", or "" when nothing is required."""
    suffixes = [_describe_suffix(request, group) for group in SUFFIX_GROUPS]
    description = " ".join(filter(None, [_describe_head(request), *suffixes]))
    return "" if description == UNNAMED_HEAD else description


def describe_exclusions(request: Request) -> str:
    return join_names([item.excluded_label for item in request.criteria if item.is_negated])


def describe_request(request: Request) -> str:
    wishes = describe_criteria(request) or UNNAMED_HEAD
    exclusions = describe_exclusions(request)
    return f"{wishes}, leaving out {exclusions}" if exclusions else wishes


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


def join_platform_names(offers: Sequence[Availability]) -> str:
    return join_names(
        list(dict.fromkeys(PLATFORMS_BY_ID[offer.platform_id].name for offer in offers))
    )
