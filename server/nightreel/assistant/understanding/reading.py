"""What a message says. `training/README.md` defines each intent and label."""

import re
from dataclasses import dataclass
from typing import Literal

MessageIntent = Literal[
    "recommend", "restart", "refine", "more", "identify", "identify_start", "opinion", "content",
    "director", "cast", "runtime", "year", "rating", "language", "awards", "trivia", "premise",
    "where", "ending", "why", "other_fact",
    "list_pick", "list_leaving", "list_continue", "list_save", "yes",
    "no", "greeting", "thanks", "help", "distress", "other",
]  # fmt: skip
SpanLabel = Literal[
    "title", "seen", "disliked", "ref", "person", "same", "genre", "kind", "origin", "platform",
    "time", "era", "age", "company", "want", "avoid", "less", "drop", "low",
]  # fmt: skip

TITLE_LABELS: tuple[SpanLabel, ...] = ("title", "seen", "disliked")
# The meaning model would take these spans for wishes.
NON_WISH_LABELS: tuple[SpanLabel, ...] = (
    *TITLE_LABELS, "ref", "person", "same", "platform", "time", "avoid", "less", "drop",
)  # fmt: skip
SUGGESTION_INTENTS: frozenset[MessageIntent] = frozenset({"recommend", "restart", "refine"})


@dataclass(frozen=True)
class Span:
    label: SpanLabel
    text: str
    prefix: str = ""
    """The words between the previous span or punctuation mark and this span."""
    follows_span: bool = False
    """Only spaces or a hyphen separate it from the previous span."""


@dataclass(frozen=True)
class Reading:
    text: str
    intent: MessageIntent
    spans: tuple[Span, ...] = ()
    scene_probability: float = 0

    def select_spans(self, *labels: SpanLabel) -> list[Span]:
        return [span for span in self.spans if span.label in labels]

    def remove_spans(self, *labels: SpanLabel) -> str:
        """Return the text without those spans."""
        texts = "|".join(re.escape(span.text) for span in self.select_spans(*labels))
        return re.sub(rf"(?<!\w)(?:{texts})(?!\w)", "", self.text)
