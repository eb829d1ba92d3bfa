"""Weighs whether words that spell a title's name refer to that title.

Nearly every English word is a title in a large catalogue, so "giving up" must not become Up.
"""

import math
from collections.abc import Sequence
from dataclasses import dataclass

from nightreel.assistant.parsing.cues import NAME_CUES
from nightreel.assistant.parsing.people import PersonMatch, has_person_cue
from nightreel.assistant.parsing.utterance import Span, Utterance
from nightreel.assistant.parsing.vocabulary import WORD_LISTS, PhraseMatch
from nightreel.assistant.terms import is_common_word
from nightreel.catalogue.names import ARTICLES

MIN_EVIDENCE = 2.5

QUESTION_LEAD = 3.0
LIKING_LEAD = 2.5
WEAK_LEAD = 1.5
TAIL = 1.5
WHOLE_MESSAGE = 2.5
OPEN_ENDING = -1.5
VETO = -math.inf
DISPLAYED_TITLE = 1.5
CAPITALS = 2.0
DISTINCTIVE_WORDS = 1.0
COMMON_WORDS = -1.5
COMMON_EXPRESSION = -0.5
MODIFIER = -3.0
SHORTENED_NAME = -0.5
POPULARITY_BY_MIN_VOTE_COUNT = {250_000: 1.5, 50_000: 1.0, 10_000: 0.5, 2_000: 0.0, 0: -0.5}
MIN_FAMOUS_VOTE_COUNT = 100_000

PLACEHOLDER_WORDS = frozenset(WORD_LISTS["placeholders"].split())


@dataclass(frozen=True)
class MessageLayout:
    """What is known about a message before its titles are."""

    utterance: Utterance
    phrases: list[PhraseMatch]
    content_positions: frozenset[int]
    topic_positions: frozenset[int]
    """The positions inside a subject, as in "about surviving in the wild"."""
    people: list[PersonMatch]
    lead_by_position: dict[int, float]

    def _is_quoted(self, span: Span) -> bool:
        tokens = self.utterance.tokens
        is_closed = span.end == len(tokens) or '"' in tokens[span.end].prefix
        return tokens[span.start].prefix.endswith('"') and is_closed

    def _starts_longer_name(self, span: Span) -> bool:
        """Return whether filler links `span` to more of a name, as in "Puss in Boots"."""
        utterance = self.utterance
        is_everyday = all(map(is_common_word, utterance.get_words(span)))
        next_positions = range(span.end + 1, min(span.end + 3, utterance.find_clause_end(span.end)))
        has_more = not self.content_positions.isdisjoint(next_positions)
        return is_everyday and has_more

    def _is_predicate(self, span: Span) -> bool:
        """Return whether one word follows `span` in a question such as "is Tenet pretentious?"."""
        is_question = self.utterance.get_word(span.start - 1) in ("is", "was")
        is_opening = is_question and self.utterance.tokens[span.start - 1].starts_clause
        return is_opening and self.utterance.find_clause_end(span.start) == span.end + 1

    def _weigh_ending(self, span: Span) -> float:
        """Penalise a span that the next word continues, as "Covenant" does "Alien"."""
        utterance, position = self.utterance, span.end
        if position == len(utterance.tokens) or utterance.tokens[position].starts_clause:
            return 0
        if utterance.matches_at(NAME_CUES["title_tail"], position):
            return TAIL
        token = utterance.tokens[position]
        if any(match.span.start == position for match in self.phrases) and ":" not in token.prefix:
            return 0
        if token.is_capitalised or utterance.matches_at(NAME_CUES["continuation"], position):
            return VETO
        if utterance.matches_at(NAME_CUES["name_end"], position) or self._is_predicate(span):
            return 0
        if position not in self.content_positions:
            return VETO if self._starts_longer_name(span) else 0
        return OPEN_ENDING if len(span.positions) > 1 and is_common_word(token.word) else VETO

    def _splits_match(self, span: Span, matches: Sequence[PhraseMatch | PersonMatch]) -> bool:
        edges = (span.start, span.end)
        return any(match.span.start < edge < match.span.end for match in matches for edge in edges)

    def _weigh_words(self, span: Span) -> float:
        words = [word for word in self.utterance.get_words(span) if word not in ARTICLES]
        content_positions = sorted(self.content_positions.intersection(span.positions))
        if content_positions:
            is_rare = not is_common_word(self.utterance.get_word(content_positions[0]))
            return DISTINCTIVE_WORDS * ((len(words) > 1 or is_rare) + (len(words) > 2))
        name_span = Span(span.end - len(words), span.end)
        if len(words) > 1 and not any(match.span == name_span for match in self.phrases):
            return COMMON_EXPRESSION
        group_by_start = {
            match.span.start: match.criterion.group for match in self.phrases if match.criterion
        }
        is_criterion = group_by_start.get(name_span.start, "topic") != "topic"
        is_questioned = self.lead_by_position.get(span.start, 0) >= QUESTION_LEAD
        if group_by_start.get(span.end) in ("kind", "genre"):
            return MODIFIER - TAIL
        return MODIFIER if is_criterion and not is_questioned else COMMON_WORDS

    def _has_better_reading(self, span: Span, vote_count: int, *, is_surname: bool) -> bool:
        """Return whether `span` is better read as a person, a phrase or an everyday expression."""
        tokens = self.utterance.tokens[span.start : span.end]
        is_capitalised = any(token.is_capitalised for token in tokens)
        is_famous = vote_count >= MIN_FAMOUS_VOTE_COUNT
        if self._splits_match(span, self.people) or (
            self._splits_match(span, self.phrases) and not is_capitalised
        ):
            return True
        if span.start in self.topic_positions and not is_capitalised:
            return True
        is_plain = self.content_positions.isdisjoint(span.positions) and not is_capitalised
        if is_plain and tokens[0].word in PLACEHOLDER_WORDS:
            return len(tokens) == 1 or not is_famous
        is_person = any(match.span == span for match in self.people)
        return not is_famous and (
            is_person or (is_surname and has_person_cue(self.utterance, span))
        )

    def weigh_span(
        self, span: Span, vote_count: int, *, is_full_name: bool, is_surname: bool
    ) -> float:
        """Return the evidence for a title at `span`, apart from any year that follows it."""
        if self._is_quoted(span):
            return MIN_EVIDENCE
        if self._has_better_reading(span, vote_count, is_surname=is_surname):
            return VETO
        tokens = self.utterance.tokens[span.start : span.end]
        is_whole_message = len(tokens) == len(self.utterance.tokens)
        return (
            max(self.lead_by_position.get(span.start, 0), WHOLE_MESSAGE * is_whole_message)
            + CAPITALS * any(token.is_capitalised for token in tokens)
            + SHORTENED_NAME * (not is_full_name)
            + next(
                value
                for limit, value in POPULARITY_BY_MIN_VOTE_COUNT.items()
                if vote_count >= limit
            )
            + self._weigh_words(span)
            + self._weigh_ending(span)
        )


def find_leads(utterance: Utterance) -> dict[int, float]:
    """Return, by position, the evidence from the words before it that a title starts there."""
    leads = {"weak_lead": WEAK_LEAD, "liking_lead": LIKING_LEAD, "question_lead": QUESTION_LEAD}
    lead_by_position = {
        position: evidence
        for cue, evidence in leads.items()
        for position in utterance.find_ends(NAME_CUES[cue])
    }
    for _, span in utterance.find_matches(NAME_CUES["lead_suffix"]):
        lead = max(lead_by_position.pop(span.start, 0), LIKING_LEAD)
        lead_by_position[span.end] = max(lead_by_position.get(span.end, 0), lead)
    return lead_by_position
