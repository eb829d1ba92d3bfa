"""What every reply about a named title says: which title is meant, and if it can be watched."""

from nightreel.assistant.composition.draft import ReplyContext, TitleDetails
from nightreel.assistant.retrieval.name_index import MIN_NAMESAKE_VOTE_SHARE
from nightreel.assistant.trait_reasons import describe_merits


def _find_notable_namesake(context: ReplyContext) -> int | None:
    vote_counts = context.viewer.titles.vote_counts
    for subject in context.request.subjects[:1]:
        for index in subject.namesake_indices:
            if vote_counts[index] >= MIN_NAMESAKE_VOTE_SHARE * vote_counts[subject.title_index]:
                return index
    return None


def describe_assumption(context: ReplyContext) -> str:
    """Say which of several titles with one name the reply is about."""
    if context.request.is_follow_up or (other_index := _find_notable_namesake(context)) is None:
        return ""
    snapshot, index = context.viewer.catalogue, context.request.subject_indices[0]
    return context.phrases.render_phrase(
        "subject.assumption",
        title=snapshot.titles.names[index],
        year=snapshot.titles.years[index],
        other_year=snapshot.titles.years[other_index],
    )


def list_namesake_prompts(context: ReplyContext, entry: str) -> list[str]:
    if context.request.is_follow_up or (index := _find_notable_namesake(context)) is None:
        return []
    snapshot = context.viewer.catalogue
    return context.phrases.list_prompts(
        entry, title=f"{snapshot.titles.names[index]} ({snapshot.titles.years[index]})"
    )


def is_watched(context: ReplyContext, details: TitleDetails) -> bool:
    viewer = context.viewer.context
    return (
        details.title.id in viewer.watched_title_ids or details.title.id in viewer.liked_title_ids
    )


def describe_status(context: ReplyContext, details: TitleDetails) -> str:
    """Explain why the title has no card."""
    if is_watched(context, details):
        return context.phrases.render_phrase("subject.watched")
    if not context.viewer.catalogue.offers.build_playable_mask(context.viewer.context)[
        details.index
    ]:
        return context.phrases.render_phrase("subject.unavailable")
    return ""


def build_subject_cards(context: ReplyContext, subjects: list[TitleDetails]) -> dict[int, str]:
    """A further question about the same title does not repeat its card."""
    if context.request.is_follow_up:
        return {}
    return {
        details.index: describe_merits(context.viewer.catalogue, details.index)
        for details in subjects
        if context.viewer.is_eligible[details.index]
    }
