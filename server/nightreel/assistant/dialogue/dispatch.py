"""Decides what a message asks for."""

from nightreel.assistant.dialogue.conversation import Conversation, append_ids
from nightreel.assistant.dialogue.corrections import correct_intent
from nightreel.assistant.dialogue.merging import (
    DURATION_TYPES,
    drop_subject,
    merge_criteria,
)
from nightreel.assistant.dialogue.requests import apply_request
from nightreel.assistant.dialogue.turns import (
    QUESTION_INTENTS,
    ChatTurn,
    ListTurn,
    QuestionIntent,
    QuestionTurn,
    SceneTurn,
    SuggestionTurn,
    Turn,
)
from nightreel.assistant.state import (
    MAX_CRITERION_COUNT,
    MAX_DESCRIPTION_LENGTH,
    MAX_FOCUS_COUNT,
)
from nightreel.assistant.understanding.reading import Reading, Span
from nightreel.catalogue.names import split_words

LIKING_WORDS = frozenset({"loved", "love", "liked", "enjoyed", "adored", "fan", "if"})
NEW_SCENE_WORDS = frozenset({"another", "different", "next"})


def apply_clue(conversation: Conversation, reading: Reading) -> SceneTurn:
    state = conversation.state
    is_new_scene = not NEW_SCENE_WORDS.isdisjoint(split_words(reading.text)[:3])
    if state.scene_description is None or is_new_scene or reading.intent == "identify_start":
        state.scene_description, state.scene_hints, state.shown_title_ids = "", [], []
    if reading.intent == "identify":
        description = f"{state.scene_description} {reading.text}".strip()
        state.scene_description = description[-MAX_DESCRIPTION_LENGTH:]
        hints = conversation.build_criteria(
            reading.select_spans("era", "genre", "kind", "origin", "person")
        )
        state.scene_hints = (state.scene_hints + hints)[-MAX_CRITERION_COUNT:]
    state.last_question = None
    return SceneTurn()


def apply_question(
    conversation: Conversation, reading: Reading, intent: QuestionIntent
) -> QuestionTurn:
    resolver = conversation.resolver
    spans = reading.select_spans("title", "ref")
    # In "I loved Inception, is Tenet good?" only the second title is in question.
    liked_spans = [span for span in spans if LIKING_WORDS & set(span.prefix.split()[-3:])]
    asked_spans = [span for span in spans if span not in liked_spans] or spans
    # In "the second one, where is it?" the pronoun adds no title.
    asked_spans = [
        span for span in asked_spans if span.text.lower() != "it" or span.label != "ref"
    ] or asked_spans
    asked = resolver.resolve_spans(asked_spans)
    subjects = asked.subjects[:MAX_FOCUS_COUNT]
    if not spans:
        is_choice = intent == "opinion" and len(resolver.focus) != 1
        subjects = resolver.resolve_reference("those" if is_choice else "it")
    visible_keys = {subject.key for subject in (*conversation.cards, *resolver.focus)}
    if subjects:
        conversation.state.focus_keys = [subject.key for subject in subjects]
        conversation.state.last_question = intent
    return QuestionTurn(
        intent=intent,
        subjects=subjects,
        unknown_names=asked.unknown_names,
        liked_subjects=resolver.resolve_spans(
            [span for span in liked_spans if span not in asked_spans]
        ).subjects,
        topics=[span.text for span in reading.select_spans("avoid", "less", "want")],
        audience=conversation.build_criteria(reading.select_spans("age", "company")),
        visible_keys=visible_keys,
    )


def apply_list_request(conversation: Conversation, reading: Reading) -> ListTurn:
    if reading.intent == "list_pick":
        criteria = conversation.build_criteria(reading.spans)
        conversation.state.criteria = merge_criteria(
            drop_subject(conversation.state.criteria), criteria
        )
    if reading.intent != "list_save":
        conversation.state.focus_keys, conversation.state.scene_description = [], None
        return ListTurn(reading.intent)
    spans = reading.select_spans("title", "ref") or [Span("ref", "it")]
    mentions = conversation.resolver.resolve_spans(spans)
    return ListTurn(reading.intent, mentions.subjects[:MAX_FOCUS_COUNT], mentions.unknown_names)


def apply_reading(conversation: Conversation, reading: Reading) -> Turn:
    reading = correct_intent(conversation, reading)
    relaxable_type, conversation.state.relaxable_type = conversation.state.relaxable_type, None
    named = conversation.resolver.resolve_spans(reading.select_spans("seen", "disliked")).subjects
    conversation.state.named_title_ids = append_ids(conversation.state.named_title_ids, named)
    is_recalling = conversation.state.scene_description is not None
    match reading.intent:
        case "identify" | "identify_start":
            return apply_clue(conversation, reading)
        case "more" | "no" if is_recalling:
            guesses = conversation.resolver.focus or conversation.cards
            conversation.state.shown_title_ids = append_ids(
                conversation.state.shown_title_ids, guesses
            )
            return SceneTurn()
        case "yes" if relaxable_type:
            types = DURATION_TYPES if relaxable_type in DURATION_TYPES else {relaxable_type}
            conversation.state.criteria = [
                item for item in conversation.state.criteria if item.type not in types
            ]
            return SuggestionTurn(is_follow_up=True)
        case "recommend" | "restart" | "refine" | "more":
            return apply_request(conversation, reading)
        case "list_pick" | "list_leaving" | "list_continue" | "list_save":
            return apply_list_request(conversation, reading)
        case intent if intent in QUESTION_INTENTS:
            return apply_question(conversation, reading, QUESTION_INTENTS[intent])
    if reading.intent in ("yes", "thanks"):
        conversation.state.scene_description = None
    return ChatTurn(reading.intent, was_recalling=is_recalling)
