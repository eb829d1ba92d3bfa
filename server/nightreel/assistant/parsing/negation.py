"""Decides which criteria a message negates, and which it offers as alternatives."""

from dataclasses import replace

from nightreel.assistant.parsing.cues import NEGATION_CUES
from nightreel.assistant.parsing.utterance import CONSUMED, Span, Utterance
from nightreel.assistant.parsing.vocabulary import WORD_LISTS, is_filler
from nightreel.assistant.request import Criterion

BOUNDARY_WORDS = frozenset(WORD_LISTS["negation_boundaries"].split())
LIST_WORDS = frozenset({"or", "nor", "and", "a", "an", "any", "anything", "too"})
MAX_SCOPE_LENGTH = 6
# A viewer's state or time limit is never what a negation applies to.
UNNEGATED_GROUPS = ("occasion", "arrival", "score")
# A title has one of each, so "films and series" means either.
EXCLUSIVE_GROUPS = ("kind", "era", "origin", "platform")
SUBJECT_GROUPS = frozenset({"kind", "genre", "mood", "topic"})


def is_negated(utterance: Utterance, span: Span, scope_starts: set[int]) -> bool:
    """Return whether only filler separates `span` from one of `scope_starts`."""
    for position in range(span.start, max(span.start - MAX_SCOPE_LENGTH, 0), -1):
        if utterance.tokens[position].starts_clause:
            return False
        if position in scope_starts:
            return True
        word = utterance.get_word(position - 1)
        if word == CONSUMED or word in BOUNDARY_WORDS or not is_filler(word):
            return False
    return False


def find_scope_starts(utterance: Utterance) -> set[int]:
    return utterance.find_ends(NEGATION_CUES["lead"])


def _continues_negation(
    utterance: Utterance, gap: Span, previous: Criterion, criterion: Criterion
) -> bool:
    """Return whether `criterion` is a further item, as in "no horror, war or gore"."""
    words = utterance.get_words(gap)
    if not LIST_WORDS.issuperset(words):
        return False
    if not words and utterance.tokens[gap.end].starts_clause:
        rest = utterance.get_words(Span(gap.end, len(utterance.tokens)))
        return previous.group == criterion.group and ("or" in rest or "nor" in rest)
    return bool({"or", "nor"} & set(words)) or (
        "and" in words and previous.group == criterion.group
    )


def _is_alternative(
    utterance: Utterance, gap: Span, previous: Criterion, criterion: Criterion
) -> bool:
    words = utterance.get_words(gap)
    if previous.is_negated or previous.is_preference or criterion.is_preference:
        return False
    are_directors = previous.list_labels("directors") and criterion.list_labels("directors")
    if are_directors or (previous.group == criterion.group and criterion.group in EXCLUSIVE_GROUPS):
        return "or" in words or "and" in words
    is_comparable = (
        previous.group == criterion.group or {previous.group, criterion.group} <= SUBJECT_GROUPS
    )
    return "or" in words and is_comparable


def _is_suffix(utterance: Utterance, gap: Span, previous: Criterion, criterion: Criterion) -> bool:
    """Return whether `criterion` only ends a negated phrase: "no war films", "not sci-fi heavy"."""
    is_adjacent = not gap.positions and not utterance.tokens[gap.end].starts_clause
    is_noun = criterion.group == "kind" or (previous.group, criterion.group) == ("genre", "mood")
    return previous.is_negated and is_adjacent and is_noun


def _is_negatable(criterion: Criterion) -> bool:
    is_time_limit = criterion.group == "runtime" and bool(criterion.any_of[0].at_most)
    return not is_time_limit and criterion.group not in UNNEGATED_GROUPS


def apply_connectives(
    utterance: Utterance, matches: list[tuple[Span, Criterion]]
) -> list[Criterion]:
    """Return the criteria in order of appearance. Their spans must be consumed already."""
    scope_starts = find_scope_starts(utterance)
    criteria: list[Criterion] = []
    previous_end = 0
    for span, criterion in sorted(matches, key=lambda match: match[0].start):
        gap, previous_end = Span(previous_end, span.start), span.end
        is_negative = is_negated(utterance, span, scope_starts)
        is_negative |= utterance.matches_at(NEGATION_CUES["tail"], span.end)
        is_alternative = False
        for previous in criteria[-1:]:
            is_negative |= previous.is_negated and _continues_negation(
                utterance, gap, previous, criterion
            )
            is_alternative = _is_alternative(utterance, gap, previous, criterion)
        if criteria and _is_suffix(utterance, gap, criteria[-1], criterion):
            continue
        if is_negative and _is_negatable(criterion):
            criteria.append(replace(criterion, is_negated=True))
        elif not (is_negative and criterion.is_preference):
            criteria.append(replace(criterion, is_alternative=is_alternative))
    return criteria
