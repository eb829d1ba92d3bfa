"""Judges whether a title has a quality that the viewer asks about, such as "slow" or "funny"."""

from nightreel.assistant.meaning import load_meaning_model
from nightreel.assistant.phrases import parse_phrase
from nightreel.assistant.replies.draft import ReplyContext
from nightreel.assistant.replies.reasons import find_matching_descriptor
from nightreel.assistant.subjects import Subject
from nightreel.prose import join_names

# The guide would have recorded a quality that this share of its notes has.
MIN_ROUTINE_SHARE = 0.015
MIN_TAG_WEIGHT = 0.5
MAX_UNLIKELY_RANK = 0.7
TRAIT_COUNT = 3


def rank_quality(context: ReplyContext, subject: Subject, text: str) -> float:
    """Return the share of the guide's titles that have less of the quality than `subject`."""
    vector = parse_phrase(text).vector
    (own_vector,) = context.viewer.catalogue.assistant.meanings.get_vectors([subject.index])
    return float((load_meaning_model().title_matrix @ vector < own_vector @ vector).mean())


def describe_traits(context: ReplyContext, subject: Subject, other: Subject | None = None) -> str:
    """Return the most defining descriptors that `other` lacks."""
    shared = other.note.descriptors if other else ()
    names = [name for name in subject.note.descriptors if name not in shared][:TRAIT_COUNT]
    return join_names(list(map(context.finder.table.format_descriptor, names)))


def judge_quality(context: ReplyContext, subject: Subject, text: str) -> str | None:
    """Return None when the guide gives no ground for an answer."""
    phrase = parse_phrase(text)
    if descriptor := find_matching_descriptor(subject, phrase):
        return f"As for “{text}”: yes, my notes on {subject.name} say “{descriptor}”."
    tags = context.viewer.catalogue.assistant.phrases.tags.compute_maximum(phrase.weight_by_tag)
    note_count = context.viewer.titles.descriptors.is_present.sum()
    is_routine = (tags > MIN_TAG_WEIGHT).sum() >= MIN_ROUTINE_SHARE * note_count
    traits = describe_traits(context, subject)
    if traits and is_routine and rank_quality(context, subject, text) <= MAX_UNLIKELY_RANK:
        return f"As for “{text}”: not by my notes, which have {subject.name} down for {traits}."
    return None
