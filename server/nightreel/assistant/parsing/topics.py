"""Criteria from the vocabulary, and free-text subjects such as "about a lighthouse keeper"."""

import re
from collections.abc import Sequence

from nightreel.assistant.parsing.cues import NEGATION_CUES, TOPIC_CUES
from nightreel.assistant.parsing.negation import is_negated
from nightreel.assistant.parsing.utterance import Span, Utterance
from nightreel.assistant.parsing.vocabulary import PhraseMatch, find_phrases, list_content_positions
from nightreel.assistant.request import Condition, Criterion
from nightreel.assistant.retrieval.text_index import TextIndex

# An unlisted adjective, as in "the sappiest film", is not a subject.
ADJECTIVE_PATTERN = re.compile(r"\w{3,}(?:iest|ish|ful|ous|able|ly|ed)")
QUALITY_PATTERN = re.compile(r"\w{3,}(?:y|ish|ful|ous|able|ive|ic|al|ed|ing|ge)")
FREE_TOPIC_LABEL = "on that subject"
# Inside "about ...", a word of another group is part of the subject: "about a dark secret".
GROUPS_INSIDE_TOPIC = ("topic", "genre", "origin", "platform", "kind")


def build_free_topic(words: Sequence[str]) -> Criterion:
    """The label leaves `words` out, since repeating them would confirm a detail of a plot."""
    text = " ".join(words)
    return Criterion(
        "topic", FREE_TOPIC_LABEL, (Condition(words=text),), negated_label=f"anything about {text}"
    )


def _find_topic_spans(utterance: Utterance, cue: str) -> list[Span]:
    spans = []
    for start in sorted(utterance.find_ends(TOPIC_CUES[cue])):
        clause_end = utterance.find_clause_end(start - 1)
        ends = (
            end for end in range(start, clause_end) if utterance.matches_at(TOPIC_CUES["end"], end)
        )
        spans.append(Span(start, next(ends, clause_end)))
    return spans


def _find_modifier_spans(utterance: Utterance, phrases: list[PhraseMatch]) -> list[Span]:
    """Return the words before a kind or genre, as in "a lighthouse film"."""
    return [
        Span(match.span.start - 1, match.span.start)
        for match in phrases
        if match.criterion
        and match.criterion.group in ("kind", "genre")
        and not utterance.tokens[match.span.start].starts_clause
        and not ADJECTIVE_PATTERN.fullmatch(utterance.get_word(match.span.start - 1))
    ]


def list_topic_positions(utterance: Utterance) -> frozenset[int]:
    spans = _find_topic_spans(utterance, "lead")
    return frozenset(position for span in spans for position in span.positions)


def consume_phrases(utterance: Utterance) -> list[tuple[Span, Criterion]]:
    topic_spans = _find_topic_spans(utterance, "lead")
    topic_positions = list_topic_positions(utterance)
    phrases = [
        match
        for match in find_phrases(utterance)
        if match.span.start not in topic_positions
        or len(match.span.positions) > 1
        or match.criterion is None
        or match.criterion.group in GROUPS_INSIDE_TOPIC
    ]
    topic_spans += _find_topic_spans(utterance, "weak_lead") + _find_modifier_spans(
        utterance, phrases
    )
    criteria = [(match.span, match.criterion) for match in phrases if match.criterion]
    utterance.consume([match.span for match in phrases])
    for topic_span in topic_spans:
        positions = [
            position
            for position in list_content_positions(utterance, [])
            if position in topic_span.positions
        ]
        if positions:
            span = Span(positions[0], positions[-1] + 1)
            criteria.append(
                (span, build_free_topic([utterance.get_word(position) for position in positions]))
            )
            utterance.consume([span])
    return criteria


def consume_negated_words(
    utterance: Utterance, texts: TextIndex
) -> tuple[list[tuple[Span, Criterion]], str]:
    """Return the subjects in "no clowns", and the first quality, as in "not cheesy"."""
    scope_starts = utterance.find_ends(NEGATION_CUES["subject_lead"])
    topics, qualities = [], []
    for position in list_content_positions(utterance, []):
        span, word = Span(position, position + 1), utterance.get_word(position)
        is_activity = utterance.get_word(position - 1) == "without" and word.endswith("ing")
        if is_negated(utterance, span, scope_starts) and not is_activity:
            if QUALITY_PATTERN.fullmatch(word):
                qualities.append(word)
            elif texts.build_subject_mask(word).any():
                topics.append((span, build_free_topic([word])))
    utterance.consume([span for span, _ in topics])
    return topics, next(iter(qualities), "")
