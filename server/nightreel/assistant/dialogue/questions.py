"""Finds what a question is about."""

from nightreel.assistant.dialogue.conversation import Conversation
from nightreel.assistant.dialogue.merging import merge_criteria
from nightreel.assistant.dialogue.turns import QuestionIntent, QuestionTurn, Topic
from nightreel.assistant.lexicon import find_content_topic
from nightreel.assistant.state import MAX_FOCUS_COUNT
from nightreel.assistant.understanding.reading import TITLE_LABELS, Reading, Span
from nightreel.catalogue.names import split_words

LIKING_WORDS = frozenset({"loved", "love", "liked", "enjoyed", "adored", "fan", "if"})
VERSION_WORDS = frozenset({"original", "remake", "version", "uk", "us", "british", "american"})
CHOICE_WORDS = frozenset({"or", "vs", "than", "as", "which"})
SEASON_WORDS = frozenset({"season", "seasons"})


def select_asked_spans(reading: Reading, has_focus: bool) -> list[Span]:
    spans = reading.select_spans("title", "ref")
    # In "I loved Inception, is Tenet good?" only the second title is in question.
    asked = [span for span in spans if LIKING_WORDS.isdisjoint(span.prefix.split()[-3:])] or spans
    # In "the second one, where is it?" the pronoun adds no title.
    named = [span for span in asked if span.text.lower() != "it" or span.label != "ref"]
    # In "I hated Tenet, is it me?" the verdict's title is the one in question.
    judged = [] if asked and has_focus else reading.select_spans("seen", "disliked")
    return named or judged or asked


def list_topics(reading: Reading, intent: QuestionIntent) -> list[Topic]:
    """A question about content may name a topic in passing, as in "for a grieving child"."""
    unwanted_labels = ("less",) if intent == "content" else ("less", "avoid")
    spans = reading.select_spans("avoid", "less", "want")
    is_least = "least" in split_words(reading.text)
    topics = [Topic(span.text, not (is_least or span.label in unwanted_labels)) for span in spans]
    content = find_content_topic(reading.remove_spans(*TITLE_LABELS, "avoid", "less", "want"))
    return topics + ([Topic(content.id, True)] if content and intent == "content" else [])


def apply_question(
    conversation: Conversation, reading: Reading, intent: QuestionIntent
) -> QuestionTurn:
    resolver, words = conversation.resolver, set(split_words(reading.text))
    spans = select_asked_spans(reading, bool(resolver.focus or conversation.cards))
    asked = resolver.resolve_spans(spans)
    subjects = asked.subjects[:MAX_FOCUS_COUNT]
    if not spans:
        is_choice = "which" in words or (intent == "opinion" and not resolver.focus)
        subjects = resolver.resolve_reference("those" if is_choice else "it")
    is_version_choice = len(subjects) == 1 and words & VERSION_WORDS and words & CHOICE_WORDS
    if intent == "opinion" and is_version_choice:
        subjects += filter(None, [conversation.finder.find_namesake(subjects[0])])
    keys = [subject.key for subject in subjects]
    is_same = (intent, keys) == (conversation.state.last_question, conversation.state.focus_keys)
    visible_keys = {subject.key for subject in (*conversation.cards, *resolver.focus)}
    if subjects:
        conversation.state.focus_keys, conversation.state.last_question = keys, intent
    audience = conversation.build_criteria(reading.select_spans("age", "company"))
    ages = [item for item in audience if item.type == "age"]
    conversation.state.criteria = merge_criteria(conversation.state.criteria, ages)
    liked, disliked = (
        [item for item in resolver.resolve_spans(others).subjects if item not in subjects]
        for others in (reading.select_spans("title", "seen"), reading.select_spans("disliked"))
    )
    return QuestionTurn(
        intent="opinion" if intent == "content" and "which" in words and len(keys) > 1 else intent,
        subjects=subjects,
        unknown_names=asked.unknown_names,
        liked_subjects=liked,
        disliked_subjects=disliked,
        topics=list_topics(reading, intent),
        is_repeat=is_same and len(keys) == 1 and not reading.select_spans("title"),
        is_time_short=bool(reading.select_spans("time")),
        names_season=not SEASON_WORDS.isdisjoint(words),
        audience=audience,
        visible_keys=visible_keys,
    )
