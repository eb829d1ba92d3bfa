"""Tells the description of a half-remembered title from a request, and adds to it."""

import re
from collections.abc import Sequence
from dataclasses import replace

from nightreel.assistant.parsing.cues import MESSAGE_CUES
from nightreel.assistant.parsing.parsed_message import ParsedMessage
from nightreel.assistant.parsing.utterance import Utterance
from nightreel.assistant.parsing.vocabulary import find_phrases, list_content_positions
from nightreel.assistant.request import Request

# How many story words make a description, by how little else suggests one.
MIN_LONG_WORD_COUNT = 14
MIN_UNCUED_WORD_COUNT = 5
MIN_STORY_WORD_COUNT = 3
MIN_NARRATIVE_WORD_COUNT = 2
MAX_DESCRIPTION_LENGTH = 10_000
# A remembered line may be all filler: "I'll be back".
QUOTATION_PATTERN = re.compile(r'["“]')
HINT_GROUPS = frozenset({"era", "person", "topic", "origin"})


def count_story_words(utterance: Utterance) -> int:
    phrases = find_phrases(utterance)
    others = [item for item in phrases if not item.criterion or item.criterion.group != "topic"]
    return len(list_content_positions(utterance, others))


def is_long_description(utterance: Utterance) -> bool:
    if count_story_words(utterance) < MIN_LONG_WORD_COUNT:
        return False
    has_memory_cue = bool(MESSAGE_CUES["memory"].search(utterance.text))
    return has_memory_cue or not MESSAGE_CUES["recommend"].search(utterance.text)


def _is_description(message: ParsedMessage) -> bool:
    word_count = message.story_word_count
    is_comparison = message.has_cue("similar", "liking", "compare", "seen")
    if message.names_title and (message.asks_question or is_comparison):
        return message.has_cue("narrative", "memory") and word_count >= MIN_UNCUED_WORD_COUNT
    if message.has_cue("memory"):
        word_count += MIN_NARRATIVE_WORD_COUNT * bool(QUOTATION_PATTERN.search(message.text))
        return word_count > 0 and (
            not message.has_cue("identify") or word_count >= MIN_NARRATIVE_WORD_COUNT
        )
    if message.has_cue("recommend", "desire"):
        return False
    if message.has_cue("narrative"):
        return word_count >= MIN_NARRATIVE_WORD_COUNT
    is_story = message.has_cue("story")
    is_personal = message.has_cue("first_person") and ("occasion" in message.groups or not is_story)
    if message.has_cue("question") or message.chat_topic or is_personal:
        return False
    is_plain_story = is_story and not message.has_cue("request")
    return word_count >= (MIN_STORY_WORD_COUNT if is_plain_story else MIN_UNCUED_WORD_COUNT)


def _adds_detail(message: ParsedMessage, previous: Request) -> bool:
    if _is_description(message):
        return not (previous.description and message.has_cue("new_description", "reset"))
    is_fact_question = message.fact_topic and (message.mentions or not message.unparsed_words)
    is_other_intent = message.has_cue("recommend", "reset", "similar", "opinion", "identify")
    if message.chat_topic or message.card_positions or is_fact_question or is_other_intent:
        return False
    if not previous.description or message.has_cue("rejection"):
        return True
    if message.makes_request or message.has_cue("yes_no_question", "restart"):
        return False
    return (
        message.has_cue("recollection")
        or bool(message.unparsed_words)
        or message.groups <= HINT_GROUPS
    )


def parse_identification(
    message: ParsedMessage, previous: Request, guessed_indices: Sequence[int]
) -> Request | None:
    if previous.intent == "identify" and _adds_detail(message, previous):
        is_rejection = message.has_cue("rejection") and bool(previous.description)
        has_detail = message.story_word_count or message.criteria or message.mentions
        detail = message.text if has_detail else ""
        return replace(
            previous,
            criteria=previous.criteria + message.criteria,
            description=f"{previous.description} {detail}".strip()[-MAX_DESCRIPTION_LENGTH:],
            rejected_indices=previous.rejected_indices.union(
                guessed_indices if is_rejection else ()
            ),
        )
    if _is_description(message):
        return Request("identify", criteria=message.criteria, description=message.text)
    return Request("identify") if message.has_cue("identify") and not message.mentions else None
