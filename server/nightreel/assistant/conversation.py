"""Applies one message to the conversation's state, and decides what it asks for."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from statistics import median_low
from typing import get_args

from nightreel.assistant.criteria import CriteriaBuilder, build_person
from nightreel.assistant.merging import (
    DURATION_TYPES,
    drop_named,
    drop_subject,
    has_subject,
    merge_criteria,
)
from nightreel.assistant.references import ReferenceResolver
from nightreel.assistant.state import (
    MAX_BOUND,
    MAX_CRITERION_COUNT,
    MAX_DESCRIPTION_LENGTH,
    MAX_FOCUS_COUNT,
    MAX_REMEMBERED_TITLE_COUNT,
    ConversationState,
    Criterion,
)
from nightreel.assistant.subjects import Subject, SubjectFinder
from nightreel.assistant.terms import count_descriptions, extract_terms
from nightreel.assistant.turns import (
    ChatTurn,
    ListTurn,
    QuestionIntent,
    QuestionTurn,
    SceneTurn,
    SuggestionTurn,
    Turn,
)
from nightreel.assistant.understanding.reading import SUGGESTION_INTENTS, Reading, Span
from nightreel.catalogue.names import build_name_key, split_words

QUESTION_INTENTS: dict[str, QuestionIntent] = {name: name for name in get_args(QuestionIntent)}
ELLIPSIS_WORDS = frozenset({"and", "what", "how", "about", "ok", "okay", "then", "so"})
LIKING_WORDS = frozenset({"loved", "love", "liked", "enjoyed", "adored", "fan", "if"})
CAST_WORDS = frozenset({"actor", "actress", "actors", "cast", "star", "stars", "lead"})
NEW_SCENE_WORDS = frozenset({"another", "different", "next"})
CREDIT_WORDS = frozenset({"with", "by", "starring", "from", "featuring"})
LIKENESS_WORDS = frozenset({"similar", "style", "vein", "esque"})
DETERMINERS = frozenset({"a", "an", "any", "some", "best"})
MIN_SCENE_WORD_COUNT = 4
MIN_SCENE_PROBABILITY = 0.1
MIN_SCENE_COVERAGE = 0.75
# A long message has asides, so a limit in it needs this probability.
MIN_RAMBLING_WORD_COUNT = 25
MIN_LIMIT_PROBABILITY = 0.6
SAME_CAST_COUNT = 3


def append_ids(title_ids: list[str], subjects: Sequence[Subject]) -> list[str]:
    added_ids = [subject.title.id for subject in subjects if subject.title]
    return list(dict.fromkeys(title_ids + added_ids))[-MAX_REMEMBERED_TITLE_COUNT:]


def build_seed(subject: Subject, *, is_negated: bool = False) -> Criterion:
    label = f"{'Not like' if is_negated else 'Like'} {subject.name}"
    return Criterion(type="title", label=label, value=subject.key, is_negated=is_negated)


def is_everyday_phrase(text: str) -> bool:
    return text.islower() and all(map(count_descriptions, extract_terms(text)))


def is_franchise_request(span: Span, subject: Subject) -> bool:
    """Tell "a Star Wars film" from "I loved Star Wars"."""
    is_franchise = build_name_key(span.text) == build_name_key(subject.note.franchise or "")
    return is_franchise and span.prefix.rpartition(" ")[2] in DETERMINERS


def is_example_person(span: Span, has_seeds: bool) -> bool:
    """Tell "in the style of Lynch" and "Nolan's Memento" from "like Heat but with Denzel"."""
    words = span.prefix.split()
    is_required = not CREDIT_WORDS.isdisjoint(words[-1:])
    is_example = has_seeds or not LIKENESS_WORDS.isdisjoint(words[-3:])
    return span.label == "person" and is_example and not is_required


@dataclass
class Conversation:
    finder: SubjectFinder
    state: ConversationState
    cards: Sequence[Subject] = ()
    """The latest suggestions that the viewer saw."""

    @property
    def _resolver(self) -> ReferenceResolver:
        return ReferenceResolver(
            self.finder, self.cards, self.finder.find_by_keys(self.state.focus_keys)
        )

    def record_cards(self, title_ids: list[str]) -> None:
        """Take note of the cards of one of the assistant's messages."""
        subjects = self.finder.find_by_keys(title_ids)
        if len(subjects) > 1 or (subjects and not self.state.focus_keys):
            self.cards = subjects
        if self.state.scene_description is None:
            self.state.shown_title_ids = append_ids(self.state.shown_title_ids, subjects)

    def resume_with_cards(self, title_ids_by_message: list[list[str]]) -> None:
        """The state already accounts for every message but the last reply's cards."""
        *earlier, latest = title_ids_by_message[:-1] or [[]]
        lists = [title_ids for title_ids in earlier if len(title_ids) > 1]
        self.cards = self.finder.find_by_keys(lists[-1] if lists else [])
        self.record_cards(latest)

    def apply_reading(self, reading: Reading) -> Turn:
        reading = self._apply_context(reading)
        relaxable_type, self.state.relaxable_type = self.state.relaxable_type, None
        named = self._resolver.resolve_spans(reading.select_spans("seen", "disliked")).subjects
        self.state.named_title_ids = append_ids(self.state.named_title_ids, named)
        is_recalling = self.state.scene_description is not None
        match reading.intent:
            case "identify" | "identify_start":
                return self._apply_clue(reading)
            case "more" | "no" if is_recalling:
                guesses = self._resolver.focus or self.cards
                self.state.shown_title_ids = append_ids(self.state.shown_title_ids, guesses)
                return SceneTurn()
            case "yes" if relaxable_type:
                types = DURATION_TYPES if relaxable_type in DURATION_TYPES else {relaxable_type}
                self.state.criteria = [
                    item for item in self.state.criteria if item.type not in types
                ]
                return SuggestionTurn(is_follow_up=True)
            case "recommend" | "restart" | "refine" | "more":
                return self._apply_request(reading)
            case "list_pick" | "list_leaving" | "list_continue" | "list_save":
                return self._apply_list_request(reading)
            case intent if intent in QUESTION_INTENTS:
                return self._apply_question(reading, QUESTION_INTENTS[intent])
        if reading.intent in ("yes", "thanks"):
            self.state.scene_description = None
        return ChatTurn(reading.intent, was_recalling=is_recalling)

    def _apply_context(self, reading: Reading) -> Reading:
        """Correct an intent that only the conversation so far can settle."""
        words = split_words(reading.text)
        description = self.state.scene_description
        is_clue = description == "" and len(words) >= MIN_SCENE_WORD_COUNT
        is_clue &= all(span.label == "want" for span in reading.spans)
        if reading.intent in ("recommend", "other") and (is_clue or self._is_known_scene(reading)):
            return replace(reading, intent="identify")
        if description and reading.intent == "refine":
            return replace(reading, intent="identify")
        mentions = reading.select_spans("title", "ref")
        other_words = set(words).difference(*(split_words(span.text) for span in mentions))
        question = QUESTION_INTENTS.get(self.state.last_question or "")
        if question and mentions and other_words and other_words <= ELLIPSIS_WORDS:
            return replace(reading, intent=question)
        eras, focus = reading.select_spans("era"), self._resolver.focus
        if question and reading.intent in SUGGESTION_INTENTS and eras and len(focus) == 1:
            name = f"{focus[0].name} {eras[0].text}"
            if self.finder.find_by_name(name):
                return Reading(reading.text, question, (Span("title", name),))
        return reading

    def _is_known_scene(self, reading: Reading) -> bool:
        """A bare scene can read like a wish for a subject, until the guide has that very scene."""
        if reading.scene_probability < MIN_SCENE_PROBABILITY:
            return False
        scenes = self.finder.viewer.catalogue.assistant.scenes
        return scenes.match_description(reading.text).coverage >= MIN_SCENE_COVERAGE

    def _build_criteria(self, spans: Sequence[Span], min_probability: float = 0) -> list[Criterion]:
        titles = [subject.title for subject in self.cards if subject.title]
        runtimes = [title.runtime_min for title in titles if title.runtime_min]
        limits = self.state.select_criteria("runtime")
        return CriteriaBuilder(
            find_person=self.finder.find_person,
            current_year=self.finder.viewer.context.date.year,
            latest_year=self.finder.latest_year,
            typical_minutes=median_low(runtimes) if runtimes else None,
            typical_year=median_low([title.year for title in titles]) if titles else None,
            maximum_minutes=limits[0].maximum if limits else None,
            min_probability=min_probability,
        ).build_criteria(list(spans))

    def _relabel_name(self, span: Span) -> Span:
        """The tagger cannot always tell a title from a person or a subject, but the index can."""
        if span.label == "want" and (person := self.finder.find_person(span.text)):
            is_full_name = split_words(person) == split_words(span.text) and " " in person
            return replace(span, label="person") if is_full_name else span
        if span.label not in ("title", "person"):
            return span
        is_title = self._resolver.resolve_name(span.text)
        is_person = self.finder.find_person(span.text)
        if is_title and is_franchise_request(span, is_title[0]):
            return replace(span, label="want")
        if is_title and (span.label == "title" or not is_person):
            return replace(span, label="title")
        if is_person:
            return replace(span, label="person")
        return replace(span, label="want") if is_everyday_phrase(span.text) else span

    def _list_same_people(self, span: Span, sources: Sequence[Subject]) -> list[Criterion]:
        title = next((subject.title for subject in sources if subject.title), None)
        if title is None:
            return []
        words = set(split_words(span.text))
        is_cast = words & CAST_WORDS or (
            "director" not in words and self.state.last_question == "cast"
        )
        cast_count = SAME_CAST_COUNT if words & {"cast", "actors", "stars"} else 1
        return list(map(build_person, title.cast[:cast_count] if is_cast else title.directors))

    def _apply_request(self, reading: Reading) -> SuggestionTurn:
        state, resolver = self.state, self._resolver
        reading = replace(reading, spans=tuple(map(self._relabel_name, reading.spans)))
        # In "those are too dark", the titles on show are no examples.
        references = [
            span
            for span in reading.select_spans("ref")
            if reading.intent != "refine" or "like" in span.prefix
        ]
        liked = resolver.resolve_spans(reading.select_spans("title") + references)
        word_count = len(split_words(reading.text))
        examples = [span for span in reading.spans if is_example_person(span, bool(liked.subjects))]
        criteria = self._build_criteria(
            [span for span in reading.spans if span not in examples],
            MIN_LIMIT_PROBABILITY if word_count >= MIN_RAMBLING_WORD_COUNT else 0,
        )
        if not liked.subjects:
            criteria += [
                build_seed(item)
                for span in examples
                for item in self.finder.list_best_known(span.text)
            ]
        sources = liked.subjects
        if same_spans := reading.select_spans("same"):
            sources = sources or resolver.resolve_reference("it")
            criteria += self._list_same_people(same_spans[0], sources)
        elif reading.intent != "more":
            seen = resolver.resolve_spans(reading.select_spans("seen")).subjects
            # What the viewer has already seen of a subject is an example of it.
            is_example = reading.intent != "refine" and has_subject(criteria)
            criteria += map(build_seed, liked.subjects + (seen if is_example else []))
        disliked = resolver.resolve_spans(reading.select_spans("disliked")).subjects
        criteria += [build_seed(subject, is_negated=True) for subject in disliked]
        state.named_title_ids = append_ids(state.named_title_ids, sources)

        is_new_subject = reading.intent == "recommend" and (
            has_subject(criteria) or liked.unknown_names
        )
        previous = [] if reading.intent == "restart" else state.criteria
        for span in reading.select_spans("drop"):
            previous = drop_named(previous, span.text)
        if is_new_subject and has_subject(previous):
            previous = drop_subject(previous)
        is_follow_up = bool(previous or self.cards) and reading.intent in ("refine", "more")
        if reading.intent == "restart" or state.scene_description is not None:
            state.shown_title_ids = []
        if not is_follow_up:
            state.word_count = min(word_count, MAX_BOUND)
        state.criteria = merge_criteria(previous, criteria)
        state.scene_description, state.focus_keys, state.last_question = None, [], None
        people = reading.select_spans("person")
        return SuggestionTurn(
            is_follow_up=is_follow_up,
            is_repeat=is_follow_up and state.criteria == previous,
            is_viewer_low=bool(reading.select_spans("low")),
            named_subjects=liked.subjects,
            unknown_names=liked.unknown_names
            + [span.text for span in people if not self.finder.find_person(span.text)],
        )

    def _apply_clue(self, reading: Reading) -> SceneTurn:
        state = self.state
        is_new_scene = not NEW_SCENE_WORDS.isdisjoint(split_words(reading.text)[:3])
        if state.scene_description is None or is_new_scene or reading.intent == "identify_start":
            state.scene_description, state.scene_hints, state.shown_title_ids = "", [], []
        if reading.intent == "identify":
            description = f"{state.scene_description} {reading.text}".strip()
            state.scene_description = description[-MAX_DESCRIPTION_LENGTH:]
            hints = self._build_criteria(reading.select_spans("era", "genre", "kind", "person"))
            state.scene_hints = (state.scene_hints + hints)[-MAX_CRITERION_COUNT:]
        state.last_question = None
        return SceneTurn()

    def _apply_question(self, reading: Reading, intent: QuestionIntent) -> QuestionTurn:
        resolver = self._resolver
        spans = reading.select_spans("title", "ref")
        # In "I loved Inception, is Tenet good?" only the second title is in question.
        liked_spans = [span for span in spans if LIKING_WORDS & set(span.prefix.split()[-3:])]
        asked_spans = [span for span in spans if span not in liked_spans] or spans
        asked = resolver.resolve_spans(asked_spans)
        subjects = asked.subjects[:MAX_FOCUS_COUNT]
        if not spans:
            is_choice = intent == "opinion" and len(resolver.focus) != 1
            subjects = resolver.resolve_reference("those" if is_choice else "it")
        visible_keys = {subject.key for subject in (*self.cards, *resolver.focus)}
        if subjects:
            self.state.focus_keys = [subject.key for subject in subjects]
            self.state.last_question = intent
        return QuestionTurn(
            intent=intent,
            subjects=subjects,
            unknown_names=asked.unknown_names,
            liked_subjects=resolver.resolve_spans(
                [span for span in liked_spans if span not in asked_spans]
            ).subjects,
            topics=[span.text for span in reading.select_spans("avoid", "less", "want")],
            audience=self._build_criteria(reading.select_spans("age", "company")),
            visible_keys=visible_keys,
        )

    def _apply_list_request(self, reading: Reading) -> ListTurn:
        if reading.intent == "list_pick":
            criteria = self._build_criteria(reading.spans)
            self.state.criteria = merge_criteria(drop_subject(self.state.criteria), criteria)
        if reading.intent != "list_save":
            self.state.focus_keys, self.state.scene_description = [], None
            return ListTurn(reading.intent)
        spans = reading.select_spans("title", "ref") or [Span("ref", "it")]
        mentions = self._resolver.resolve_spans(spans)
        return ListTurn(reading.intent, mentions.subjects[:MAX_FOCUS_COUNT], mentions.unknown_names)
