"""A message as a sequence of tokens that the parsers consume piece by piece."""

import re
from bisect import bisect_left
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import accumulate

from nightreel.assistant.resources import read_toml
from nightreel.catalogue.names import transliterate_text

REPLACEMENTS: dict[str, str] = read_toml("words.toml")["replacements"]
CONSUMED = "_"

TOKEN_PATTERN = re.compile(r"\d+(?:\.\d+)?|[A-Za-z]+(?:'[A-Za-z]+)*|&")
CLAUSE_BREAK_PATTERN = re.compile(r"[,.;!?\n]| - ")
SENTENCE_BREAK_PATTERN = re.compile(r"[.!?\n]")


@dataclass
class Token:
    word: str
    """Lower case with `REPLACEMENTS` applied, or a marker once it is consumed."""
    start_offset: int
    end_offset: int
    prefix: str
    """The punctuation and spaces before the token."""
    starts_clause: bool
    is_capitalised: bool
    """It has a capital that the start of a sentence does not explain."""

    @property
    def is_consumed(self) -> bool:
        return self.word == CONSUMED or self.word.isupper()


@dataclass(frozen=True)
class Span:
    start: int
    end: int

    @property
    def positions(self) -> range:
        return range(self.start, self.end)


def _split_tokens(source: str) -> Iterator[Token]:
    has_lower_case = not source.isupper()
    previous_end = 0
    for match in TOKEN_PATTERN.finditer(source):
        prefix, text = source[previous_end : match.start()], match[0]
        word = text.lower().replace("'", "").replace("&", "and")
        starts_sentence = previous_end == 0 or bool(SENTENCE_BREAK_PATTERN.search(prefix))
        is_pronoun = text.partition("'")[0] == "I"
        yield Token(
            word=REPLACEMENTS.get(word, word),
            start_offset=match.start(),
            end_offset=match.end(),
            prefix=prefix,
            starts_clause=previous_end == 0 or bool(CLAUSE_BREAK_PATTERN.search(prefix)),
            is_capitalised=has_lower_case
            and text[0].isupper()
            and not (starts_sentence or is_pronoun),
        )
        previous_end = match.end()


class Utterance:
    """Patterns run on `text`: the words joined by spaces, with " , " between clauses.

    Digits and letters are separate tokens, so "1h30" is "1 h 30" and "70's" is "70 s".
    """

    def __init__(self, message: str) -> None:
        self._source = transliterate_text(message)
        self.tokens = list(_split_tokens(self._source))
        self.text = ""
        self._offsets: list[int] = []
        self._render_text()

    def _render_text(self) -> None:
        parts = [
            f"{', ' * (token.starts_clause and position > 0)}{token.word} "
            for position, token in enumerate(self.tokens)
        ]
        self.text = "".join(parts).rstrip()
        ends = accumulate(map(len, parts))
        self._offsets = [
            end - len(token.word) - 1 for end, token in zip(ends, self.tokens, strict=True)
        ]

    def get_word(self, position: int) -> str:
        """Return the word at `position`, or "" outside the message."""
        return self.tokens[position].word if 0 <= position < len(self.tokens) else ""

    def get_words(self, span: Span) -> list[str]:
        return [token.word for token in self.tokens[span.start : span.end]]

    def get_source(self, span: Span) -> str:
        """Return `span` as the viewer typed it."""
        return self._source[
            self.tokens[span.start].start_offset : self.tokens[span.end - 1].end_offset
        ]

    def is_available(self, span: Span) -> bool:
        tokens = self.tokens[span.start : span.end]
        return span.end <= len(self.tokens) and not any(token.is_consumed for token in tokens)

    def find_clause_end(self, position: int) -> int:
        later_positions = range(position + 1, len(self.tokens))
        return next(
            (end for end in later_positions if self.tokens[end].starts_clause), len(self.tokens)
        )

    def find_matches(self, pattern: re.Pattern[str]) -> list[tuple[re.Match[str], Span]]:
        return [
            (match, Span(*(bisect_left(self._offsets, offset) for offset in match.span())))
            for match in pattern.finditer(self.text)
        ]

    def find_ends(self, pattern: re.Pattern[str]) -> set[int]:
        """Return the positions that directly follow a match of `pattern`."""
        matches = (pattern.match(self.text, offset) for offset in self._offsets)
        return {bisect_left(self._offsets, match.end()) for match in matches if match}

    def matches_at(self, pattern: re.Pattern[str], position: int) -> bool:
        return position < len(self.tokens) and bool(
            pattern.match(self.text, self._offsets[position])
        )

    def replace_word(self, position: int, word: str) -> None:
        self.tokens[position].word = word
        self._render_text()

    def consume(self, spans: Sequence[Span], marker: str = CONSUMED) -> None:
        """Hide `spans` from later parsers. Patterns can refer to an upper-case `marker`."""
        for span in spans:
            for position in span.positions:
                self.tokens[position].word = marker
                self.tokens[position].starts_clause &= position == span.start
        if spans:
            self._render_text()

    def consume_matches(
        self, pattern: re.Pattern[str], marker: str = CONSUMED
    ) -> list[tuple[re.Match[str], Span]]:
        matches = self.find_matches(pattern)
        self.consume([span for _, span in matches], marker)
        return matches
