"""The line on each card that says why the title is there."""

from nightreel.assistant.composition.draft import ReplyContext, TitleDetails
from nightreel.assistant.composition.wording import describe_seasons, describe_total
from nightreel.assistant.themes import THEMES
from nightreel.assistant.trait_reasons import (
    describe_merits,
    describe_similarity,
    describe_suggestion,
    find_closest_likes,
)
from nightreel.assistant.traits import SharedTraits, find_shared_traits
from nightreel.prose import capitalise_first, join_names

MAX_REASON_LENGTH = 170
MIN_SHARED_MOOD_COUNT = 2


def _join_parts(*parts: str) -> str:
    return " ".join(filter(None, parts))


def _get_summary(details: TitleDetails) -> str:
    return (details.review.summary if details.review else None) or ""


def _describe_length(context: ReplyContext, details: TitleDetails) -> str:
    """Say how a series meets a time limit."""
    title = details.title
    limits = context.request.select_criteria("runtime")
    if title.kind != "series" or not limits:
        return ""
    if title.runtime_min and all("runtimes" in item.at_most for item in limits[0].any_of):
        return context.phrases.render_phrase("reason.episodes", minutes=title.runtime_min)
    if title.total_runtime_min:
        return f"{capitalise_first(describe_total(title.total_runtime_min))} in all."
    return f"{capitalise_first(describe_seasons(title.seasons))}." if title.seasons else ""


def _describe_credit(context: ReplyContext, details: TitleDetails, reason: str) -> str:
    """Name the requested person, unless `reason` does."""
    cast = context.viewer.titles.cast.get_labels(details.index)
    for criterion in context.request.select_criteria("person"):
        for name in criterion.list_labels("directors") + criterion.list_labels("cast"):
            if name.split()[-1] not in reason and name in (*details.title.directors, *cast):
                return f"From {name}." if name in details.title.directors else f"With {name}."
    return ""


def _build_similar_reason(context: ReplyContext, details: TitleDetails) -> str:
    """Return "" for a title that shares nothing that can be named."""
    snapshot, seed_indices = context.viewer.catalogue, context.request.subject_indices
    likeness = snapshot.likeness.estimate_pairs([details.index], seed_indices)[0]
    closest_first = (seed_indices[position] for position in (-likeness).argsort())
    reasons = (describe_similarity(snapshot, details.index, index) for index in closest_first)
    shared = next(filter(None, reasons), "")
    summary, length = _get_summary(details), _describe_length(context, details)
    has_room = len(shared + summary + length) < MAX_REASON_LENGTH
    return shared and _join_parts(shared, summary if has_room else "", length)


def _describe_bond(traits: SharedTraits) -> str:
    """Name the most telling thing that two titles share, or return "" for a mere genre."""
    if traits.directors:
        return f"from {traits.directors[0]}"
    if traits.themes:
        return f"about {THEMES[traits.themes[0]].topic}"
    if traits.cast:
        return f"got {traits.cast[0]} in it"
    moods = traits.moods[:MIN_SHARED_MOOD_COUNT]
    return join_names(moods) if len(moods) == MIN_SHARED_MOOD_COUNT else ""


def _build_own_reason(context: ReplyContext, details: TitleDetails, liked_index: int | None) -> str:
    snapshot, summary = context.viewer.catalogue, _get_summary(details)
    if liked_index is None:
        reason = summary or describe_merits(snapshot, details.index)
    elif summary:
        shared = _describe_bond(find_shared_traits(snapshot, details.index, liked_index))
        title = snapshot.titles.names[liked_index]
        reason = (
            f"{summary} {context.phrases.render_phrase('reason.liked', title=title, shared=shared)}"
        )
    else:
        reason = describe_suggestion(snapshot, details.index, [liked_index])
    return _join_parts(
        _describe_credit(context, details, reason), reason, _describe_length(context, details)
    )


def _find_related_likes(context: ReplyContext, title_indices: list[int]) -> dict[int, int]:
    """Map the first suggestion that has a bond with a liked title to that title."""
    snapshot = context.viewer.catalogue
    closest_likes = find_closest_likes(snapshot, title_indices, context.viewer.liked_indices)
    for index, liked_index in zip(title_indices, closest_likes, strict=True):
        if liked_index is not None and _describe_bond(
            find_shared_traits(snapshot, index, liked_index)
        ):
            return {index: liked_index}
    return {}


def build_reasons(context: ReplyContext, suggestions: list[TitleDetails]) -> dict[int, str]:
    if context.request.subjects:
        reasons = {item.index: _build_similar_reason(context, item) for item in suggestions}
        return {index: reason for index, reason in reasons.items() if reason}
    likes = _find_related_likes(context, [item.index for item in suggestions])
    return {
        item.index: _build_own_reason(context, item, likes.get(item.index)) for item in suggestions
    }
