"""Corrects a reading where only the conversation or the catalogue can settle it."""

from dataclasses import replace

from nightreel.assistant.dialogue.conversation import Conversation
from nightreel.assistant.dialogue.turns import QUESTION_INTENTS
from nightreel.assistant.lexicon import SYNONYMS
from nightreel.assistant.subjects import Subject
from nightreel.assistant.terms import count_descriptions, extract_terms
from nightreel.assistant.understanding.reading import SUGGESTION_INTENTS, Reading, Span
from nightreel.catalogue.names import build_name_key, split_words

ELLIPSIS_WORDS = frozenset({"and", "what", "how", "about", "ok", "okay", "then", "so"})
DETERMINERS = frozenset({"a", "an", "any", "some", "best"})
MIN_SCENE_WORD_COUNT = 4
MIN_SCENE_PROBABILITY = 0.1
MIN_SCENE_COVERAGE = 0.8


def is_known_scene(conversation: Conversation, reading: Reading) -> bool:
    """A bare scene can read like a wish for a subject, until the guide has that very scene."""
    is_long_enough = len(extract_terms(reading.text)) >= MIN_SCENE_WORD_COUNT
    if reading.scene_probability < MIN_SCENE_PROBABILITY or not is_long_enough:
        return False
    scenes = conversation.finder.viewer.catalogue.assistant.scenes
    return scenes.match_description(reading.text).coverage >= MIN_SCENE_COVERAGE


def correct_intent(conversation: Conversation, reading: Reading) -> Reading:
    """Correct an intent that only the conversation so far can settle."""
    words = split_words(reading.text)
    description = conversation.state.scene_description
    is_clue = description == "" and len(words) >= MIN_SCENE_WORD_COUNT
    is_clue &= all(span.label == "want" for span in reading.spans)
    if reading.intent in ("recommend", "other") and (
        is_clue or is_known_scene(conversation, reading)
    ):
        return replace(reading, intent="identify")
    may_be_clue = reading.scene_probability >= MIN_SCENE_PROBABILITY
    if description and (
        reading.intent == "refine" or (reading.intent == "recommend" and may_be_clue)
    ):
        return replace(reading, intent="identify")
    is_content = conversation.state.last_question == "content"
    mentions = reading.select_spans("title", "ref", "avoid" if is_content else "ref")
    other_words = set(words).difference(*(split_words(span.text) for span in mentions))
    question = QUESTION_INTENTS.get(conversation.state.last_question or "")
    if question and mentions and other_words and other_words <= ELLIPSIS_WORDS:
        return replace(reading, intent=question)
    eras, focus = reading.select_spans("era"), conversation.resolver.focus
    if question and reading.intent in SUGGESTION_INTENTS and eras and len(focus) == 1:
        name = f"{focus[0].name} {eras[0].text}"
        if conversation.finder.find_by_name(name):
            return Reading(reading.text, question, (Span("title", name),))
    return reading


def is_everyday_phrase(text: str) -> bool:
    return text.islower() and all(map(count_descriptions, extract_terms(text)))


def is_franchise_request(span: Span, subject: Subject) -> bool:
    """Tell "a Star Wars film" from "I loved Star Wars"."""
    is_franchise = build_name_key(span.text) == build_name_key(subject.note.franchise or "")
    return is_franchise and span.prefix.rpartition(" ")[2] in DETERMINERS


def correct_label(conversation: Conversation, span: Span) -> Span:
    """The tagger cannot always tell a title from a person or a subject, but the index can."""
    first_word, _, rest = span.text.lower().partition(" ")
    is_negated = first_word in ("no", "nothing") and not SYNONYMS.find_entry(span.text)
    if span.label == "want" and is_negated and rest:
        return replace(span, label="avoid", text=rest)
    if (
        span.label == "drop"
        and not conversation.state.criteria
        and conversation.finder.find_person(span.text)
    ):
        return replace(span, label="person")
    if span.label == "want" and (person := conversation.finder.find_person(span.text)):
        is_full_name = split_words(person) == split_words(span.text) and " " in person
        is_unknown_word = (
            not conversation.finder.is_indexed_phrase(span.text) and " " not in span.text
        )
        return replace(span, label="person") if is_full_name or is_unknown_word else span
    if span.label not in ("title", "person"):
        return span
    is_title = conversation.resolver.resolve_name(span.text)
    is_person = conversation.finder.find_person(span.text)
    if is_title and is_franchise_request(span, is_title[0]):
        return replace(span, label="want")
    if is_title and (span.label == "title" or not is_person):
        return replace(span, label="title")
    if is_person:
        return replace(span, label="person")
    return replace(span, label="want") if is_everyday_phrase(span.text) else span
