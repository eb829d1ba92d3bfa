"""Weighs whether words that spell a title's name refer to that title.

Nearly every English word is a title in a large catalogue, so "giving up" must not become Up.
"""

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
YEAR_OR_QUOTES = 6.0
CAPITALS = 2.0
DISTINCTIVE_WORDS = 1.0
EVERYDAY_WORDS = -1.5
MODIFIER = -3.0
SHORTENED_NAME = -0.5
EVIDENCE_BY_MIN_VOTE_COUNT = {250_000: 1.5, 50_000: 1.0, 10_000: 0.5, 2_000: 0.0, 0: -0.5}
MIN_VOTE_COUNT_OVER_PERSON = 100_000

PLACEHOLDER_WORDS = frozenset(WORD_LISTS["placeholders"].split())


@dataclass(frozen=True)
class MessageLayout:
    """What is known about a message before its titles are."""

    utterance: Utterance
    phrases: list[PhraseMatch]
    content_positions: frozenset[int]
    people: list[PersonMatch]
    lead_by_position: dict[int, float]

    def is_quoted(self, span: Span) -> bool:
        tokens = self.utterance.tokens
        is_closed = span.end == len(tokens) or '"' in tokens[span.end].prefix
        return tokens[span.start].prefix.endswith('"') and is_closed

    def ends_name(self, position: int) -> bool:
        """Return whether a name can end before `position`, unlike "Alien" in "Alien Covenant"."""
        if position == len(self.utterance.tokens) or self.utterance.tokens[position].starts_clause:
            return True
        token = self.utterance.tokens[position]
        if self.utterance.matches_at(NAME_CUES["title_tail"], position):
            return True
        if any(match.span.start == position for match in self.phrases) and ":" not in token.prefix:
            return True
        is_sequel_number = token.word.isdigit() and len(token.word) == 1
        continues = token.is_capitalised or token.word == "of" or is_sequel_number
        return not continues and position not in self.content_positions

    def _splits_phrase(self, span: Span) -> bool:
        spans = [match.span for match in self.phrases] + [match.span for match in self.people]
        return any(
            other.start < edge < other.end for other in spans for edge in (span.start, span.end)
        )

    def _weigh_words(self, span: Span) -> float:
        words = [word for word in self.utterance.get_words(span) if word not in ARTICLES]
        content_words = [
            self.utterance.get_word(position)
            for position in span.positions
            if position in self.content_positions
        ]
        if content_words:
            is_distinctive = len(words) > 1 or not is_common_word(content_words[0])
            return DISTINCTIVE_WORDS * (is_distinctive + (len(content_words) > 2))
        groups = {
            match.span.start: match.criterion.group for match in self.phrases if match.criterion
        }
        is_criterion = any(groups.get(position, "topic") != "topic" for position in span.positions)
        is_modifier = groups.get(span.end) in ("kind", "genre")
        if is_modifier or (
            is_criterion and self.lead_by_position.get(span.start, 0) < QUESTION_LEAD
        ):
            return MODIFIER + (len(words) > 2) * DISTINCTIVE_WORDS
        return EVERYDAY_WORDS + (len(words) > 1) * DISTINCTIVE_WORDS / 2

    def weigh_span(
        self, span: Span, vote_count: int, *, is_full_name: bool, is_surname: bool
    ) -> float:
        """Return the evidence for a title at `span`, apart from any year that follows it."""
        tokens = self.utterance.tokens[span.start : span.end]
        if self.is_quoted(span):
            return YEAR_OR_QUOTES
        is_capitalised = any(token.is_capitalised for token in tokens)
        is_plain = self.content_positions.isdisjoint(span.positions) and not is_capitalised
        is_person = (
            any(match.span == span for match in self.people)
            and vote_count < MIN_VOTE_COUNT_OVER_PERSON
        )
        if (
            not self.ends_name(span.end)
            or (self._splits_phrase(span) and not is_capitalised)
            or any(match.span.start < span.start < match.span.end for match in self.people)
            or (
                is_plain
                and tokens[0].word in PLACEHOLDER_WORDS
                and (len(tokens) == 1 or vote_count < MIN_VOTE_COUNT_OVER_PERSON)
            )
            or is_person
            or (
                is_surname
                and has_person_cue(self.utterance, span)
                and vote_count < MIN_VOTE_COUNT_OVER_PERSON
            )
        ):
            return 0
        is_whole_message = len(tokens) == len(self.utterance.tokens)
        return (
            max(self.lead_by_position.get(span.start, 0), WHOLE_MESSAGE * is_whole_message)
            + TAIL * self.utterance.matches_at(NAME_CUES["title_tail"], span.end)
            + CAPITALS * is_capitalised
            + SHORTENED_NAME * (not is_full_name)
            + next(
                value for limit, value in EVIDENCE_BY_MIN_VOTE_COUNT.items() if vote_count >= limit
            )
            + self._weigh_words(span)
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
        if span.start in lead_by_position:
            lead_by_position[span.end] = lead_by_position.pop(span.start)
    return lead_by_position
