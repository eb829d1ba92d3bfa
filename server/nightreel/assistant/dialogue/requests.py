"""Applies a request for suggestions."""

from collections.abc import Sequence
from dataclasses import replace

from nightreel.assistant.dialogue import merging
from nightreel.assistant.dialogue.conversation import Conversation, append_ids
from nightreel.assistant.dialogue.corrections import correct_label
from nightreel.assistant.dialogue.criteria import build_person
from nightreel.assistant.dialogue.references import Mentions
from nightreel.assistant.dialogue.turns import SuggestionTurn
from nightreel.assistant.state import MAX_REQUEST_LENGTH, Criterion
from nightreel.assistant.subjects import Subject
from nightreel.assistant.understanding.reading import NON_WISH_LABELS, Reading, Span
from nightreel.catalogue.names import split_words

CAST_WORDS = frozenset(
    {"actor", "actress", "actors", "cast", "star", "stars", "lead", "guy", "woman"}
)
ALTERNATIVE_WORDS = frozenset({"instead", "like", "similar"})
CREDIT_WORDS = frozenset({"with", "by", "starring", "from", "featuring"})
CREW_WORDS = frozenset({"written", "wrote", "writer", "score", "scored", "shot", "produced"})
LIKENESS_WORDS = frozenset({"similar", "style", "vein", "esque", "vibe", "feel", "energy"})
SAME_CAST_COUNT = 3
MIN_CONTEXT_WORD_COUNT = 6


def build_seed(subject: Subject, *, is_negated: bool = False) -> Criterion:
    label = f"{'Not like' if is_negated else 'Like'} {subject.name}"
    return Criterion(type="title", label=label, value=subject.key, is_negated=is_negated)


def is_example_person(span: Span, has_seeds: bool) -> bool:
    """Tell "in the style of Lynch" and "Nolan's Memento" from "like Heat but with Denzel"."""
    words = span.prefix.split()
    is_required = not CREDIT_WORDS.isdisjoint(words[-1:])
    is_example = has_seeds or not LIKENESS_WORDS.isdisjoint(words[-3:])
    return span.label == "person" and is_example and not is_required


def list_same_people(
    conversation: Conversation, span: Span, sources: Sequence[Subject]
) -> list[Criterion]:
    title = next((subject.title for subject in sources if subject.title), None)
    words = set(split_words(span.text))
    if title is None or words & LIKENESS_WORDS:
        return list(map(build_seed, sources))
    is_cast = words & CAST_WORDS or (
        "director" not in words and conversation.state.last_question == "cast"
    )
    cast_count = SAME_CAST_COUNT if words & {"cast", "actors", "stars"} else 1
    return list(map(build_person, title.cast[:cast_count] if is_cast else title.directors))


def read_request(conversation: Conversation, reading: Reading) -> tuple[list[Criterion], Mentions]:
    """Return the message's criteria, and the titles that it gives as examples."""
    state, resolver = conversation.state, conversation.resolver
    # In "those are too dark", the titles on show are no examples.
    references = [
        span
        for span in reading.select_spans("ref")
        if reading.intent != "refine" or "like" in span.prefix
    ]
    liked = resolver.resolve_spans(reading.select_spans("title") + references)
    examples = [span for span in reading.spans if is_example_person(span, bool(liked.subjects))]
    spans = [span for span in reading.spans if span not in examples]
    criteria = conversation.build_criteria(spans, liked.subjects)
    if not liked.subjects:
        criteria += [
            build_seed(item)
            for span in examples
            for item in conversation.finder.list_best_known(span.text)
        ]
    sources = liked.subjects
    if same_spans := reading.select_spans("same"):
        sources = sources or resolver.resolve_reference("it")
        criteria += list_same_people(conversation, same_spans[0], sources)
    elif reading.intent != "more":
        seen = resolver.resolve_spans(reading.select_spans("seen")).subjects
        # What the viewer has already seen of a subject is an example of it.
        is_example = reading.intent != "refine" and (
            merging.has_subject(criteria) or not conversation.cards
        )
        criteria += map(build_seed, liked.subjects + (seen if is_example else []))
    # After a question or a guess, "something else" means something else of that title's kind.
    is_alike = not ALTERNATIVE_WORDS.isdisjoint(split_words(reading.text))
    is_alternative = resolver.focus and (is_alike or reading.intent in ("refine", "more"))
    if is_alternative and not merging.has_subject(state.criteria + criteria):
        sources = list(resolver.focus[:1])
        criteria += map(build_seed, sources)
    disliked = resolver.resolve_spans(reading.select_spans("disliked")).subjects
    criteria += [build_seed(subject, is_negated=True) for subject in disliked]
    state.named_title_ids = append_ids(state.named_title_ids, sources)
    return criteria, liked


def extract_wish_context(reading: Reading) -> str:
    """A few words with no wish among them, such as "surprise me", are not to be taken literally."""
    has_wish = any(span.label not in NON_WISH_LABELS for span in reading.spans)
    is_telling = has_wish or len(reading.text.split()) >= MIN_CONTEXT_WORD_COUNT
    return reading.remove_spans(*NON_WISH_LABELS)[:MAX_REQUEST_LENGTH] if is_telling else ""


def apply_request(conversation: Conversation, reading: Reading) -> SuggestionTurn:
    state = conversation.state
    spans = tuple(correct_label(conversation, reading, span) for span in reading.spans)
    reading = replace(reading, spans=spans)
    criteria, liked = read_request(conversation, reading)
    has_subject = merging.has_subject(criteria) or liked.unknown_names
    is_new_subject = reading.intent == "recommend" and has_subject
    previous = [] if reading.intent == "restart" else state.criteria
    for span in reading.select_spans("drop"):
        previous, state.request_text = merging.drop_named(previous, span.text), ""
    if is_new_subject and merging.has_subject(previous):
        previous = merging.drop_subject(previous)
    is_follow_up = (
        bool(previous or conversation.cards) and reading.intent != "restart" and not is_new_subject
    )
    if reading.intent == "restart" or state.scene_description is not None:
        state.shown_title_ids = []
    if not is_follow_up:
        state.request_text = extract_wish_context(reading)
    state.criteria = merging.merge_criteria(previous, criteria)
    state.scene_description, state.focus_keys, state.last_question = None, [], None
    people = reading.select_spans("person")
    return SuggestionTurn(
        is_follow_up=is_follow_up,
        is_repeat=is_follow_up and state.criteria == previous,
        is_viewer_low=bool(reading.select_spans("low")),
        asks_for_crew=bool(people) and not CREW_WORDS.isdisjoint(split_words(reading.text)),
        named_subjects=liked.subjects,
        unknown_names=liked.unknown_names
        + [span.text for span in people if not conversation.finder.find_person(span.text)],
    )
