"""Reads a message's intent and spans from the network's probabilities."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from typing import cast

import numpy as np

from nightreel.assistant.terms import count_descriptions
from nightreel.assistant.understanding.features import mark_names
from nightreel.assistant.understanding.network import ReaderNetwork
from nightreel.assistant.understanding.reading import (
    SUGGESTION_INTENTS,
    TITLE_LABELS,
    MessageIntent,
    Reading,
    Span,
    SpanLabel,
)
from nightreel.assistant.understanding.tokens import Token, split_tokens
from nightreel.index.arrays import FloatArray

OUTSIDE_TAG = "O"
PROPER_PART_PATTERN = re.compile(r"\d|\d{4}|[A-Z][a-z]{2,}")
YEAR_PATTERN = re.compile(r"\(\d{4}\)")
# A long message has asides, and taking one for a filter costs more than missing a filter, whose
# words still count towards the score.
MIN_LONG_TOKEN_COUNT = 25
DOUBTED_LABELS = ("genre", "kind", "origin", "era", "time")
DOUBT_FACTOR = 0.5
# So does taking a word that this many descriptions use, such as "saw" or "her", for a title.
MIN_EVERYDAY_COUNT = 60
# Missing distress costs far more than mistaking it.
MIN_DISTRESS_PROBABILITY = 0.2
MAX_SPAN_COUNT = 30
MAX_SPAN_LENGTH = 200


def choose_intent(probabilities: Mapping[str, float]) -> MessageIntent:
    """The suggestion intents compete as one, since their messages are much alike."""
    if probabilities["distress"] >= MIN_DISTRESS_PROBABILITY:
        return "distress"
    best_intent = max(probabilities, key=probabilities.__getitem__)
    if sum(probabilities[intent] for intent in SUGGESTION_INTENTS) > probabilities[best_intent]:
        return max(sorted(SUGGESTION_INTENTS), key=probabilities.__getitem__)
    return cast(MessageIntent, best_intent)


def choose_tags(tags: Sequence[str], probabilities: FloatArray, tokens: list[Token]) -> list[str]:
    """Return each token's tag. "B-" and "I-" compete as one, and a known name is tagged whole."""
    labels = np.array([tag[2:] for tag in tags])
    scores = probabilities @ (labels[:, np.newaxis] == labels)
    mark_initials = "".join(mark[:1] or " " for mark in mark_names(tokens))
    if len(tokens) >= MIN_LONG_TOKEN_COUNT:
        is_everyday = [count_descriptions(token.stem) > MIN_EVERYDAY_COUNT for token in tokens]
        is_ambiguous = np.array([initial == "S" for initial in mark_initials]) & is_everyday
        scores[np.outer(is_ambiguous, np.isin(labels, TITLE_LABELS))] *= DOUBT_FACTOR**3
        scores[:, np.isin(labels, DOUBTED_LABELS)] *= DOUBT_FACTOR
    chosen = [tags[column] for column in (scores + probabilities / 1000).argmax(axis=1)]
    for start, end in (match.span() for match in re.finditer("BI+", mark_initials)):
        if any(tag[2:] in TITLE_LABELS for tag in chosen[start:end]):
            totals = scores[start:end].sum(axis=0) * np.isin(labels, TITLE_LABELS)
            label = labels[totals.argmax()]
            first_part = "I" if chosen[start].startswith("I") else "B"
            chosen[start:end] = [f"{first_part}-{label}"] + [f"I-{label}"] * (end - start - 1)
    return chosen


def extend_titles(tags: list[str], tokens: list[Token]) -> list[str]:
    """Run a title on over a following digit, year or capital, and over a year in brackets."""
    tags = list(tags)
    for index, token in enumerate(tokens[1:], start=1):
        label, following = tags[index - 1][2:], "".join(item.word for item in tokens[index:][:3])
        is_proper = bool(PROPER_PART_PATTERN.fullmatch(token.text))
        is_untagged_part = is_proper and tags[index] == OUTSIDE_TAG and tokens[index - 1].is_word
        count = 3 if YEAR_PATTERN.fullmatch(following) else int(is_untagged_part)
        if label in TITLE_LABELS:
            tags[index : index + count] = [f"I-{label}"] * count
    return tags


def trim_punctuation(indices: list[int], tokens: Sequence[Token]) -> list[int]:
    words = [index for index in indices if tokens[index].is_word or tokens[index].word in ")+"]
    is_empty = all(tokens[index].word in ("a", "an", "the", ")", "+") for index in words)
    return [] if is_empty else list(range(words[0], words[-1] + 1))


def collect_spans(text: str, tokens: Sequence[Token], tags: Sequence[str]) -> tuple[Span, ...]:
    """Group tokens by their tags: "B-label" begins a span, and "I-label" continues it."""
    groups: list[list[int]] = []
    for index, tag in enumerate(tags):
        if tag.startswith("I-") and index > 0 and tags[index - 1][2:] == tag[2:]:
            groups[-1].append(index)
        elif tag != OUTSIDE_TAG:
            groups.append([index])
    groups = [words for group in groups if (words := trim_punctuation(group, tokens))]
    spans, previous_end = [], 0
    for group in groups[:MAX_SPAN_COUNT]:
        gap = tokens[previous_end : group[0]]
        punctuation = [index for index, token in enumerate(gap) if not token.is_word]
        spans.append(
            Span(
                label=cast(SpanLabel, tags[group[0]][2:]),
                text=text[tokens[group[0]].start : tokens[group[-1]].end][:MAX_SPAN_LENGTH],
                prefix=" ".join(token.word for token in gap[max(punctuation, default=-1) + 1 :]),
                follows_span=previous_end > 0 and all(token.word == "-" for token in gap),
            )
        )
        previous_end = group[-1] + 1
    return tuple(spans)


@dataclass(frozen=True)
class MessageReader:
    network: ReaderNetwork

    def read_message(self, text: str) -> Reading:
        tokens = split_tokens(text)
        if not any(token.is_word for token in tokens):
            return Reading(text, "other")
        intent_probabilities, tag_probabilities = self.network.compute_probabilities(tokens)
        probabilities = dict(zip(self.network.intents, intent_probabilities.tolist(), strict=True))
        tags = choose_tags(self.network.tags, tag_probabilities, tokens)
        spans = collect_spans(text, tokens, extend_titles(tags, tokens))
        return Reading(text, choose_intent(probabilities), spans, probabilities["identify"])


@cache
def load_reader() -> MessageReader:
    return MessageReader(ReaderNetwork())
