"""Finds the spans of a message that name a title, spelt well or not."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from nightreel.assistant.parsing.cues import NAME_CUES
from nightreel.assistant.parsing.people import find_full_names, has_person_cue
from nightreel.assistant.parsing.title_evidence import (
    DISPLAYED_TITLE,
    LIKING_LEAD,
    MIN_EVIDENCE,
    PLACEHOLDER_WORDS,
    QUESTION_LEAD,
    MessageLayout,
    find_leads,
)
from nightreel.assistant.parsing.topics import list_topic_positions
from nightreel.assistant.parsing.utterance import Span, Utterance
from nightreel.assistant.parsing.vocabulary import (
    find_correction,
    find_phrases,
    is_filler,
    list_content_positions,
)
from nightreel.assistant.request import TitleMention
from nightreel.assistant.retrieval.name_index import MIN_NAMESAKE_VOTE_SHARE, find_closest_key
from nightreel.assistant.terms import is_common_word
from nightreel.catalogue.names import ARTICLES, build_name_key
from nightreel.index.catalogue_index import CatalogueIndex

MAX_NAME_LENGTH = 24
MAX_MISSPELT_NAME_LENGTH = 10
MAX_FUZZY_SEARCH_COUNT = 4
MAX_YEAR_ERROR = 1
MIN_LONG_KEY_LENGTH = 12
YEAR_PATTERN = re.compile(r"(?:18|19|20)\d\d")
PLACE_PREPOSITIONS = ("in", "at", "on", "to", "about", "of", "the", "during", "around")
LIST_WORDS = ("and", "or", "than", "meets")


@dataclass(frozen=True)
class TitleMatch:
    span: Span
    mention: TitleMention | None
    """None when the catalogue lacks the title."""


class TitleFinder:
    def __init__(
        self, utterance: Utterance, snapshot: CatalogueIndex, shown_indices: Sequence[int] = ()
    ) -> None:
        self._shown_indices = shown_indices
        self._utterance = utterance
        self._snapshot = snapshot
        self._names = snapshot.assistant.names
        self._fuzzy_search_count = 0
        phrases = find_phrases(utterance)
        self._layout = MessageLayout(
            utterance=utterance,
            phrases=phrases,
            content_positions=frozenset(list_content_positions(utterance, phrases)),
            topic_positions=list_topic_positions(utterance),
            people=find_full_names(utterance, self._names),
            lead_by_position=find_leads(utterance),
        )

    def find_matches(self) -> list[TitleMatch]:
        matches: list[TitleMatch] = []
        leads = self._layout.lead_by_position
        for start in range(len(self._utterance.tokens)):
            if matches and start < matches[-1].span.end:
                continue
            match = (
                self._match_exactly(start)
                or self._match_misspelling(start)
                or self._match_unknown_name(start)
            )
            if match:
                matches.append(match)
                # The next item of a list is as likely to be a title as this one.
                end = match.span.end
                if self._utterance.get_word(end) in LIST_WORDS:
                    leads[end + 1] = max(leads.get(end + 1, 0), LIKING_LEAD)
        return matches

    def _get_key(self, span: Span) -> str:
        return build_name_key(self._utterance.get_source(span))

    def _read_year(self, position: int) -> tuple[int, int] | None:
        """Return the year in "(2021)", "2021" or "from 2021" at `position`, and where it ends."""
        position += self._utterance.get_word(position) == "from"
        word = self._utterance.get_word(position)
        if YEAR_PATTERN.fullmatch(word) and self._utterance.get_word(position + 1) != "s":
            return int(word), position + 1
        return None

    def _has_bracketed_year(self, position: int) -> bool:
        return (
            self._read_year(position) is not None and "(" in self._utterance.tokens[position].prefix
        )

    def _list_titles(self, span: Span, key: str) -> list[int]:
        """Keys have no article, so one that was typed puts The Room before Room."""
        snapshot, title_indices = self._snapshot, self._names.titles_by_key[key]
        article = self._utterance.get_word(span.start)
        min_vote_count = MIN_NAMESAKE_VOTE_SHARE * snapshot.titles.vote_counts[title_indices[0]]

        def has_article(index: int) -> bool:
            is_match = article in ARTICLES and snapshot.titles.names[index].lower().startswith(
                f"{article} "
            )
            return is_match and bool(snapshot.titles.vote_counts[index] >= min_vote_count)

        return sorted(title_indices, key=has_article, reverse=True)

    def _resolve_by_year(self, span: Span, title_indices: Sequence[int]) -> TitleMatch | None:
        """Match "Dune (1984)", "Dune from 1984" or "the 1984 Dune"."""
        year, end = self._read_year(span.end) or (None, span.end)
        if year is None and (earlier_year := self._read_year(span.start - 1)):
            year = earlier_year[0]
        is_name = (
            self._has_bracketed_year(span.end)
            or not self._layout.content_positions.isdisjoint(span.positions)
            or self._layout.lead_by_position.get(span.start, 0) >= LIKING_LEAD
        )
        if year is None or not is_name:
            return None
        errors = [abs(int(self._snapshot.titles.years[index]) - year) for index in title_indices]
        mention = TitleMention(title_indices[errors.index(min(errors))])
        return TitleMatch(Span(span.start, end), mention) if min(errors) <= MAX_YEAR_ERROR else None

    def _resolve_by_evidence(self, span: Span, key: str) -> TitleMatch | None:
        """A title on show is preferred to a better-known one of the same name."""
        snapshot, title_indices = self._snapshot, self._list_titles(span, key)
        shown_indices = [index for index in title_indices if index in self._shown_indices]
        best_index = (shown_indices or title_indices)[0]
        name_key = build_name_key(snapshot.titles.names[best_index])
        evidence = DISPLAYED_TITLE * bool(shown_indices) + self._layout.weigh_span(
            span,
            int(snapshot.titles.vote_counts[best_index]),
            is_full_name=name_key == key,
            is_surname=key in self._names.person_by_surname,
        )
        if evidence < MIN_EVIDENCE:
            return None
        others = (index for index in title_indices if index != best_index)
        namesakes = (
            index for index in others if build_name_key(snapshot.titles.names[index]) == name_key
        )
        return TitleMatch(span, TitleMention(best_index, tuple(namesakes)))

    def _resolve_key(self, span: Span, key: str) -> TitleMatch | None:
        match = self._resolve_by_year(span, self._list_titles(span, key))
        if match or self._has_bracketed_year(span.end):
            return match
        return self._resolve_by_evidence(span, key)

    def _match_exactly(self, start: int) -> TitleMatch | None:
        for end in range(min(start + MAX_NAME_LENGTH, len(self._utterance.tokens)), start, -1):
            span = Span(start, end)
            key = self._get_key(span)
            if (
                key in self._names.titles_by_key
                and self._utterance.is_available(span)
                and (match := self._resolve_key(span, key))
            ):
                return match
        return None

    def _list_name_ends(self, start: int) -> list[int]:
        """Return where a name that starts at `start` may end, nearest first."""
        utterance = self._utterance
        clause_end = min(utterance.find_clause_end(start), start + MAX_MISSPELT_NAME_LENGTH)
        phrase_starts = {match.span.start for match in self._layout.phrases}
        ends: list[int] = []
        for end in range(start + 1 + (utterance.get_word(start) in ARTICLES), clause_end):
            if self._has_bracketed_year(end):
                return [end] if self._is_capitalised(start) else [*ends, end]
            is_inside_name = self._is_capitalised(start) and any(
                token.is_capitalised for token in utterance.tokens[end : end + 2]
            )
            has_cue = utterance.matches_at(NAME_CUES["name_end"], end) or end in phrase_starts
            if has_cue and not is_inside_name:
                ends.append(end)
        return [*ends, clause_end]

    def _is_capitalised(self, start: int) -> bool:
        length = 1 + (self._utterance.get_word(start) in ARTICLES)
        return any(token.is_capitalised for token in self._utterance.tokens[start : start + length])

    def _can_be_name(self, span: Span) -> bool:
        """Return whether `span` could be a title, rather than a pronoun or a person."""
        if self._utterance.get_word(span.start) in PLACEHOLDER_WORDS:
            return self._is_capitalised(span.start)
        key = self._get_key(span)
        is_surname = not self._names.person_by_surname.keys().isdisjoint(
            [key, key.removesuffix("s")]
        )
        has_person = any(match.span.start in span.positions for match in self._layout.people)
        is_free = self._utterance.is_available(span) and not (is_surname or has_person)
        return is_free or self._has_bracketed_year(span.end)

    def _reads_as_name(self, span: Span) -> bool:
        """Everyday words, as in "Love Actually", need capitals, a year or a question after them."""
        first_position = span.start + (self._utterance.get_word(span.start) in ARTICLES)
        is_capitalised = self._is_capitalised(span.start)
        has_content = not self._layout.content_positions.isdisjoint(span.positions)
        has_phrase = any(match.span.start in span.positions for match in self._layout.phrases)
        return (
            (has_content and not is_filler(self._utterance.get_word(first_position)))
            or (is_capitalised and (has_content or not has_phrase))
            or self._has_bracketed_year(span.end)
            or self._utterance.matches_at(NAME_CUES["question_tail"], span.end)
        )

    def _has_rare_word(self, span: Span) -> bool:
        words = self._utterance.get_words(span)
        return any(
            not (is_filler(word) or is_common_word(word) or find_correction(word)) for word in words
        )

    def _match_misspelling(self, start: int) -> TitleMatch | None:
        lead = self._layout.lead_by_position.get(start, 0)
        is_whole_message = start == 0 and 1 not in self._layout.lead_by_position
        if not (lead or is_whole_message):
            return None
        for end in reversed(self._list_name_ends(start)[:2]):
            span = Span(start, end)
            key = self._get_key(span)
            has_content = not self._layout.content_positions.isdisjoint(span.positions)
            is_long = has_content and lead >= LIKING_LEAD and len(key) >= MIN_LONG_KEY_LENGTH
            is_plausible = is_long or self._has_rare_word(span)
            if (
                is_plausible
                and self._can_be_name(span)
                and self._fuzzy_search_count < MAX_FUZZY_SEARCH_COUNT
            ):
                self._fuzzy_search_count += 1
                closest_key = find_closest_key(key, self._names.title_keys)
                if closest_key and (match := self._resolve_key(span, closest_key)):
                    return match
        return None

    def _cut_at_known_title(self, span: Span) -> Span:
        """Shorten "The Holdovers and Amélie" to its first name, when the second is well known."""
        for position in span.positions[1:-1]:
            is_list_word = self._utterance.get_word(position) in LIST_WORDS
            if is_list_word and self._match_exactly(position + 1):
                return Span(span.start, position)
        return span

    def _is_proper_name(self, start: int) -> bool:
        """Return whether capitals mark a name at `start` that is not a place or a person."""
        utterance, span = self._utterance, Span(start, start + 2)
        return (
            self._layout.content_positions.issuperset(span.positions)
            and all(token.is_capitalised for token in utterance.tokens[span.start : span.end])
            and utterance.get_word(start - 1) not in PLACE_PREPOSITIONS
            and not has_person_cue(utterance, span)
        )

    def _match_unknown_name(self, start: int) -> TitleMatch | None:
        lead = self._layout.lead_by_position.get(start, 0)
        follows_like = lead > 0 and self._utterance.get_word(start - 1) == "like"
        is_named = self._is_capitalised(start) and (lead >= LIKING_LEAD or follows_like)
        is_named = is_named or self._is_proper_name(start)
        if lead < LIKING_LEAD and not is_named:
            return None
        span = self._cut_at_known_title(Span(start, self._list_name_ends(start)[0]))
        is_expected = lead >= QUESTION_LEAD or is_named or self._has_rare_word(span)
        if not (is_expected and self._can_be_name(span) and self._reads_as_name(span)):
            return None
        return TitleMatch(Span(start, span.end + self._has_bracketed_year(span.end)), None)
