"""Sentences that several handlers share."""

import re
from collections.abc import Sequence

from nightreel.assistant.replies.draft import ReplyContext
from nightreel.assistant.resources import read_toml
from nightreel.assistant.subjects import Subject
from nightreel.prose import join_names

WORDINGS: dict[str, dict[str, list[str]]] = read_toml("wordings.toml")
MAX_PREMISE_LENGTH = 160
SENTENCE_END_PATTERN = re.compile(r"(?<=[a-z]{3}[.!?])\s")


def describe_unknown_names(names: Sequence[str]) -> str:
    quoted_names = join_names([f"“{name}”" for name in names[:3]])
    return f"I can’t find {quoted_names} in the catalogue, and I won’t bluff."


def describe_premise(subject: Subject) -> str:
    """Return the guide's pitch, or else the opening of the feed's overview."""
    if subject.note.pitch:
        return subject.note.pitch
    overview = subject.title and subject.title.overview
    sentence = SENTENCE_END_PATTERN.split(overview or "", maxsplit=1)[0]
    if len(sentence) <= MAX_PREMISE_LENGTH:
        return sentence
    return sentence[:MAX_PREMISE_LENGTH].rpartition(" ")[0].rstrip(",;:") + "…"


def describe_namesake(subject: Subject) -> str:
    if subject.namesake_year is None:
        return ""
    return f"That’s {subject.name} from {subject.year}, not the {subject.namesake_year} one."


def describe_access(context: ReplyContext, subject: Subject) -> str:
    """Say why `subject` has no card."""
    if subject.title and subject.title.id in context.viewer.context.watched_title_ids:
        return "You’ve seen it, according to your journal."
    if not subject.title or not context.viewer.is_playable[subject.index]:
        return "Not on your platforms just now, though."
    return ""


def format_likeness_prompt(subject: Subject) -> str:
    return f"Something like {subject.name} ({subject.year})"
