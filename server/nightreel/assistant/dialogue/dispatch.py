"""Decides what a message asks for."""

from nightreel.assistant.dialogue import turns
from nightreel.assistant.dialogue.conversation import Conversation, append_ids
from nightreel.assistant.dialogue.corrections import correct_intent
from nightreel.assistant.dialogue.merging import DURATION_TYPES, drop_subject, merge_criteria
from nightreel.assistant.dialogue.questions import apply_question
from nightreel.assistant.dialogue.requests import apply_request
from nightreel.assistant.state import MAX_CRITERION_COUNT, MAX_DESCRIPTION_LENGTH, MAX_FOCUS_COUNT
from nightreel.assistant.understanding.reading import Reading, Span
from nightreel.catalogue.names import split_words

NEW_SCENE_WORDS = frozenset({"another", "different", "next"})


def apply_clue(conversation: Conversation, reading: Reading) -> turns.SceneTurn:
    state = conversation.state
    is_new_scene = not NEW_SCENE_WORDS.isdisjoint(split_words(reading.text)[:3])
    if state.scene_description is None or is_new_scene or reading.intent == "identify_start":
        state.scene_description, state.scene_hints, state.shown_title_ids = "", [], []
    if reading.intent == "identify":
        description = f"{state.scene_description} {reading.text}".strip()
        state.scene_description = description[-MAX_DESCRIPTION_LENGTH:]
        spans = reading.select_spans("era", "genre", "kind", "origin", "person")
        hints = conversation.build_criteria(spans)
        state.scene_hints = (state.scene_hints + hints)[-MAX_CRITERION_COUNT:]
    state.last_question = None
    return turns.SceneTurn()


def apply_list_request(conversation: Conversation, reading: Reading) -> turns.ListTurn:
    if reading.intent == "list_pick":
        conversation.state.request_text = ""
        criteria = conversation.build_criteria(reading.spans)
        previous = drop_subject(conversation.state.criteria)
        conversation.state.criteria = merge_criteria(previous, criteria)
    if reading.intent != "list_save":
        conversation.state.focus_keys, conversation.state.scene_description = [], None
        return turns.ListTurn(reading.intent)
    spans = reading.select_spans("title", "ref") or [Span("ref", "it")]
    mentions = conversation.resolver.resolve_spans(spans)
    subjects = mentions.subjects[:MAX_FOCUS_COUNT]
    return turns.ListTurn(reading.intent, subjects, mentions.unknown_names)


def apply_reading(conversation: Conversation, reading: Reading) -> turns.Turn:
    state, reading = conversation.state, correct_intent(conversation, reading)
    relaxable_type, conversation.state.relaxable_type = conversation.state.relaxable_type, None
    named = conversation.resolver.resolve_spans(reading.select_spans("seen", "disliked")).subjects
    conversation.state.named_title_ids = append_ids(conversation.state.named_title_ids, named)
    is_recalling = conversation.state.scene_description is not None
    match reading.intent:
        case "identify" | "identify_start":
            return apply_clue(conversation, reading)
        case "more" | "no" if is_recalling:
            guesses = conversation.resolver.focus or conversation.cards
            state.shown_title_ids = append_ids(state.shown_title_ids, guesses)
            return turns.SceneTurn()
        case "yes" if relaxable_type:
            types = DURATION_TYPES if relaxable_type in DURATION_TYPES else {relaxable_type}
            state.criteria = [item for item in state.criteria if item.type not in types]
            return turns.SuggestionTurn(is_follow_up=True)
        case "recommend" | "restart" | "refine" | "more":
            return apply_request(conversation, reading)
        case "list_pick" | "list_leaving" | "list_continue" | "list_save":
            return apply_list_request(conversation, reading)
        case intent if intent in turns.QUESTION_INTENTS:
            return apply_question(conversation, reading, turns.QUESTION_INTENTS[intent])
    if reading.intent in ("yes", "thanks"):
        conversation.state.scene_description = None
    return turns.ChatTurn(reading.intent, was_recalling=is_recalling)
