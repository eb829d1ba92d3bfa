"""References to earlier titles: "the second one", "it", "the 1984 one"."""

from collections.abc import Sequence
from dataclasses import replace

from nightreel.assistant.parsing.cues import REFERENCE_CUES
from nightreel.assistant.parsing.parsed_message import ParsedMessage
from nightreel.assistant.parsing.utterance import Utterance
from nightreel.assistant.request import Request, TitleMention
from nightreel.index.catalogue_index import CatalogueIndex

POSITION_BY_CUE = {"first": 0, "second": 1, "third": 2, "last": -1}


def consume_card_positions(utterance: Utterance) -> tuple[int, ...]:
    positions = []
    for cue, pattern in REFERENCE_CUES.items():
        for _, span in utterance.consume_matches(pattern, "REF"):
            positions.append((span.start, POSITION_BY_CUE[cue]))
    return tuple(position for _, position in sorted(positions))


def _refers_to_focus(message: ParsedMessage) -> bool:
    is_question = bool(message.fact_topic) or message.has_cue("opinion", "compare")
    if message.has_cue("pronoun"):
        return is_question or message.has_cue("similar", "yes_no_question")
    if message.has_cue("similar_to_focus"):
        return True
    has_subject = message.criteria or message.unparsed_words or message.has_cue("recommend")
    return is_question and not has_subject


def find_subjects(
    message: ParsedMessage, listed_indices: Sequence[int], focus_indices: Sequence[int]
) -> tuple[TitleMention, ...]:
    """Return the titles that `message` names or points at."""
    if message.names_title:
        count = len(listed_indices)
        indices = [
            listed_indices[item] for item in message.card_positions if -count <= item < count
        ]
        return (*message.mentions, *map(TitleMention, indices))
    if not _refers_to_focus(message):
        return ()
    indices = list(listed_indices if message.has_cue("compare") else focus_indices[:1])
    return tuple(map(TitleMention, indices))


def parse_namesake_choice(
    message: ParsedMessage, previous: Request, snapshot: CatalogueIndex
) -> Request | None:
    """Repeat `previous` for "the 1984 one" or "the other one", after a name that titles share."""
    if not (previous.subjects and message.has_cue("namesake")) or message.card_positions:
        return None
    # "The old one" means the other one, whatever its year.
    has_year = any(character.isdigit() for character in message.text)
    eras = [item.any_of[0] for item in message.criteria if item.group == "era" and has_year]
    for index in previous.subjects[0].namesake_indices:
        year = snapshot.titles.years[index]
        if all(
            era.at_least.get("years", 0) <= year <= era.at_most.get("years", year) for era in eras
        ):
            return replace(previous, subjects=(TitleMention(index),), is_follow_up=False)
    return None
