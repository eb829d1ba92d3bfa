"""Reads a message with the fitted intent classifier and span tagger."""

import json
import re
from collections.abc import Mapping, Sequence
from functools import cache
from pathlib import Path
from typing import cast

import numpy as np
from numpy.typing import NDArray

from nightreel.assistant.resources import DATA_DIRECTORY
from nightreel.assistant.understanding.features import (
    KnownPhrases,
    MarkedMessage,
    extract_intent_features,
    extract_token_features,
    mark_message,
)
from nightreel.assistant.understanding.linear_model import LinearModel
from nightreel.assistant.understanding.reading import (
    SUGGESTION_INTENTS,
    TITLE_LABELS,
    MessageIntent,
    Reading,
    Span,
    SpanLabel,
)
from nightreel.assistant.understanding.tokens import Token

INTENT_FILE_NAME = "intent_weights.json"
SPAN_FILE_NAME = "span_weights.json"
PHRASE_FILE_NAME = "known_phrases.json"
OUTSIDE_TAG = "O"
# Missing a wish costs more than weighing a stray word.
OUTSIDE_DISCOUNT = 0.7
# A request with none of these tags gets a second, more willing search for wishes.
SUBJECT_TAGS = frozenset({"B-want", "B-title", "B-genre", "B-person", "B-same", "B-ref", "B-low"})
SUBJECTLESS_DISCOUNT = 0.12
YEAR_PATTERN = re.compile(r"\(\d{4}\)")
MAX_SPAN_COUNT = 30
MAX_SPAN_LENGTH = 200


def choose_intent(probabilities: Mapping[str, float]) -> MessageIntent:
    """The suggestion intents compete as one, since their messages are much alike."""
    best_intent = max(probabilities, key=probabilities.__getitem__)
    if sum(probabilities[intent] for intent in SUGGESTION_INTENTS) > probabilities[best_intent]:
        return max(sorted(SUGGESTION_INTENTS), key=probabilities.__getitem__)
    return cast(MessageIntent, best_intent)


def choose_tags(
    tags: Sequence[str], marginals: NDArray[np.float64], outside_discount: float
) -> tuple[list[str], list[float]]:
    """Return each token's tag, and the probability of its label. "B-" and "I-" compete as one."""
    labels = np.array([tag[2:] for tag in tags])
    label_marginals = marginals @ (labels[:, np.newaxis] == labels)
    scores = label_marginals * np.where(labels == "", outside_discount, 1) + marginals / 1000
    columns = scores.argmax(axis=1)
    return [tags[column] for column in columns], label_marginals[
        range(len(columns)), columns
    ].tolist()


def extend_titles(tags: list[str], message: MarkedMessage) -> list[str]:
    """Run a title on to the end of a known name, and over a following year, number or capital."""
    tags = list(tags)
    for index, token in enumerate(message.tokens[1:], start=1):
        label = tags[index - 1][2:]
        is_known_part = message.name_marks[index].startswith("I")
        is_proper = token.word.isdigit() or (token.text.istitle() and len(token.text) > 2)
        is_untagged_part = (
            is_proper and tags[index] == OUTSIDE_TAG and message.tokens[index - 1].is_word
        )
        if label not in TITLE_LABELS:
            continue
        if YEAR_PATTERN.fullmatch("".join(item.word for item in message.tokens[index : index + 3])):
            tags[index : index + 3] = [f"I-{label}"] * 3
        elif is_known_part or is_untagged_part:
            tags[index] = f"I-{label}"
    return tags


def trim_punctuation(indices: list[int], tokens: Sequence[Token]) -> list[int]:
    words = [index for index in indices if tokens[index].is_word or tokens[index].word in ")+"]
    return list(range(words[0], words[-1] + 1)) if words and tokens[words[0]].is_word else []


def collect_spans(
    text: str, tokens: Sequence[Token], tags: Sequence[str], probabilities: Sequence[float]
) -> tuple[Span, ...]:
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
                probability=max(probabilities[index] for index in group),
            )
        )
        previous_end = group[-1] + 1
    return tuple(spans)


@cache
def load_reader() -> "MessageReader":
    return MessageReader(DATA_DIRECTORY)


class MessageReader:
    def __init__(self, directory: Path) -> None:
        self._phrases = KnownPhrases(**json.loads((directory / PHRASE_FILE_NAME).read_bytes()))
        self._intent_model = LinearModel(directory / INTENT_FILE_NAME)
        self._span_model = LinearModel(directory / SPAN_FILE_NAME)

    def read_message(self, text: str) -> Reading:
        message = mark_message(text, self._phrases)
        if not any(token.is_word for token in message.tokens):
            return Reading(text, "other")
        features = extract_intent_features(message)
        probabilities = self._intent_model.compute_probabilities(features)
        intent = choose_intent(probabilities)
        marginals = self._span_model.compute_marginals(extract_token_features(message, intent))
        labels = self._span_model.labels
        tags, tag_probabilities = choose_tags(labels, marginals, OUTSIDE_DISCOUNT)
        if intent == "recommend" and SUBJECT_TAGS.isdisjoint(tags):
            is_wish = [label[2:] in ("", "want") for label in labels]
            wishes, _ = choose_tags(labels, marginals * is_wish, SUBJECTLESS_DISCOUNT)
            tags = [
                wish if tag == OUTSIDE_TAG else tag for tag, wish in zip(tags, wishes, strict=True)
            ]
        spans = collect_spans(text, message.tokens, extend_titles(tags, message), tag_probabilities)
        return Reading(text, intent, spans, probabilities["identify"])
