"""Recognises a request for suggestions, and what it keeps of the one before."""

from collections.abc import Sequence
from dataclasses import replace

from nightreel.assistant.parsing.comparatives import resolve_comparative
from nightreel.assistant.parsing.parsed_message import ParsedMessage
from nightreel.assistant.parsing.people import build_person_criterion
from nightreel.assistant.parsing.refinement import inherit_request, merge_criteria
from nightreel.assistant.request import Criterion, Request, TitleMention
from nightreel.index.catalogue_index import CatalogueIndex

# Small talk that is answered even when it holds a word of the vocabulary.
OVERRIDING_CHAT_TOPICS = ("distress", "identity", "app", "off_topic", "rewatch", "complaint")
OPENING_CHAT_TOPICS = ("", "greeting", "wellbeing")


def _asks_for_suggestions(message: ParsedMessage) -> bool:
    groups = {item.group for item in message.criteria}
    is_request = message.makes_request or message.has_cue(
        "more", "reset", "media", "seen", "novelty"
    )
    is_about_viewing = is_request or len(groups) > 1 or bool(groups & {"genre", "person"})
    if message.has_cue("pronoun") and message.has_cue("opinion") and not message.makes_request:
        return False
    if message.has_cue("question") and message.unparsed_words and not is_about_viewing:
        return False
    if (
        groups - {"kind"}
        or message.comparatives
        or message.lifted_groups
        or message.unknown_quality
    ):
        return True
    if message.chat_topic not in OPENING_CHAT_TOPICS:
        return message.has_cue("recommend", "more")
    if message.unparsed_words and not groups:
        return message.has_cue("recommend", "media", "seen", "open_request")
    return is_request or bool(groups)


def _find_implied_people(
    message: ParsedMessage, snapshot: CatalogueIndex, focus_indices: Sequence[int]
) -> list[Criterion]:
    """Resolve "the same director" or "what else has she been in?" against the title in focus."""
    is_actor = message.has_cue("same_actor")
    if "person" in message.groups or not (is_actor or message.has_cue("same_director")):
        return []
    column = snapshot.titles.cast if is_actor else snapshot.titles.directors
    names = filter(None, map(column.get_first_label, focus_indices[:1]))
    return [build_person_criterion(name, is_director=not is_actor) for name in names]


def parse_search(
    message: ParsedMessage,
    subjects: tuple[TitleMention, ...],
    previous: Request | None,
    snapshot: CatalogueIndex,
    focus_indices: Sequence[int],
) -> Request | None:
    """`previous` is the latest request for suggestions."""
    named_indices = [subject.title_index for subject in subjects]
    focus_indices = named_indices or focus_indices
    if people := _find_implied_people(message, snapshot, focus_indices):
        has_person = previous is not None and previous.select_criteria("person") and not subjects
        if not has_person:
            criteria = (*people, *message.criteria)
            return Request("recommend", criteria, rejected_indices=frozenset(focus_indices))
    has_name = bool(subjects or message.unknown_title or message.unknown_person)
    if message.chat_topic in OVERRIDING_CHAT_TOPICS or not (
        has_name or _asks_for_suggestions(message)
    ):
        return None

    is_seen_only = message.has_cue("seen") and not message.has_cue("liking", "similar")
    seeds = tuple(item for item in subjects if not (item.is_negated or is_seen_only))
    unknown_title = "" if is_seen_only else message.unknown_title
    base = inherit_request(previous, message, has_new_seed=bool(seeds or unknown_title))
    bounds = [resolve_comparative(name, snapshot, focus_indices) for name in message.comparatives]
    criteria = merge_criteria(base.criteria, [*message.criteria, *bounds], message)
    # Without its title, "a film like Zorblax" has nothing left to go on.
    needs_seed = unknown_title and all(item.group == "kind" for item in criteria)
    namesake_indices = [index for item in subjects for index in item.namesake_indices]
    return replace(
        base,
        intent="similar" if seeds or base.subjects or needs_seed else "recommend",
        criteria=criteria,
        subjects=seeds or base.subjects,
        unknown_title=unknown_title,
        unknown_person=message.unknown_person,
        avoids_taste=base.avoids_taste or message.has_cue("novelty"),
        unknown_quality=message.unknown_quality,
        is_unclear=bool(message.unparsed_words) and not (message.groups - {"kind"} or has_name),
        rejected_indices=base.rejected_indices.union(named_indices, namesake_indices),
    )
