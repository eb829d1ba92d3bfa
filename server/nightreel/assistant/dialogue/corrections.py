"""Corrects a reading where only the conversation or the catalogue can settle it."""

from dataclasses import replace

from nightreel.assistant.dialogue.conversation import Conversation
from nightreel.assistant.dialogue.questions import SEASON_WORDS
from nightreel.assistant.dialogue.turns import QUESTION_INTENTS
from nightreel.assistant.lexicon import GENRES, ORIGINS
from nightreel.assistant.subjects import Subject
from nightreel.assistant.terms import build_phrase_key, count_descriptions, extract_terms
from nightreel.assistant.understanding.features import load_known_phrases
from nightreel.assistant.understanding.reading import (
    SUGGESTION_INTENTS,
    TITLE_LABELS,
    Reading,
    Span,
)
from nightreel.catalogue.names import build_name_key, split_words

ELLIPSIS_WORDS = frozenset({"and", "what", "how", "about", "ok", "okay", "then", "so"})
DETERMINERS = frozenset({"a", "an", "any", "some", "best"})
MAX_BRIEF_WORD_COUNT = 5
MIN_SCENE_WORD_COUNT = 4
MIN_SCENE_PROBABILITY = 0.02
MIN_SCENE_COVERAGE = 0.55
# The corpus has many more long requests than long recollections, which the network so underrates.
MIN_POST_WORD_COUNT = 25
MIN_POST_PROBABILITY = 0.005


def is_known_scene(conversation: Conversation, reading: Reading) -> bool:
    """A bare scene can read like a wish for a subject, until the guide has that very scene."""
    word_count = len(extract_terms(reading.text))
    if word_count >= MIN_POST_WORD_COUNT:
        return reading.scene_probability >= MIN_POST_PROBABILITY
    if reading.scene_probability < MIN_SCENE_PROBABILITY or word_count < MIN_SCENE_WORD_COUNT:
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
    shown = conversation.resolver.focus or conversation.cards
    has_title = bool(reading.select_spans(*TITLE_LABELS))
    if reading.intent == "premise" and may_be_clue and not (has_title or shown):
        return replace(reading, intent="identify")
    is_choice = reading.intent in (*SUGGESTION_INTENTS, "more") and "which" in words[:3]
    is_choice &= len(shown) > 1 and not (has_title or reading.select_spans("genre", "person"))
    if reading.intent in ("director", "cast") and "else" in words and has_title:
        spans = (*reading.spans, Span("same", reading.intent))
        return replace(reading, intent="recommend", spans=spans)
    if is_choice or (reading.intent == "why" and has_title and not shown):
        return replace(reading, intent="opinion")
    is_content = conversation.state.last_question == "content"
    mentions = reading.select_spans("title", "ref", "avoid" if is_content else "ref")
    other_words = set(words).difference(*(split_words(span.text) for span in mentions))
    question = QUESTION_INTENTS.get(conversation.state.last_question or "")
    is_ellipsis = mentions and other_words and other_words <= ELLIPSIS_WORDS
    is_about_season = "about" in words[:3] and not SEASON_WORDS.isdisjoint(words)
    if question and (is_ellipsis or is_about_season):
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


def is_person_name(conversation: Conversation, text: str, person: str) -> bool:
    """The guide has subjects, such as Stephen King, to whom no credits do justice."""
    if build_phrase_key(text) in load_known_phrases().class_by_descriptor:
        return False
    is_full_name = split_words(person) == split_words(text) and " " in person
    return is_full_name or not conversation.finder.is_indexed_phrase(text)


def correct_label(conversation: Conversation, reading: Reading, span: Span) -> Span:
    """The tagger cannot always tell a title from a person or a subject, but the index can."""
    is_brief = len(reading.text.split()) <= MAX_BRIEF_WORD_COUNT
    if span.label not in ("want", "title", "person"):
        return span
    if span.label == "want" and is_brief and GENRES.find_exact_entry(span.text):
        return replace(span, label="genre")
    if span.label == "want" and reading.intent == "refine" and ORIGINS.find_exact_entry(span.text):
        return replace(span, label="origin")
    person = conversation.finder.find_person(span.text)
    if span.label == "want":
        is_name = person and is_person_name(conversation, span.text, person)
        return replace(span, label="person") if is_name else span
    is_title = conversation.resolver.resolve_name(span.text)
    if is_title and is_franchise_request(span, is_title[0]):
        return replace(span, label="want")
    if is_title and (span.label == "title" or not person):
        return replace(span, label="title")
    if person:
        return replace(span, label="person")
    return replace(span, label="want") if is_everyday_phrase(span.text) else span
