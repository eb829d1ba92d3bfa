"""Combines a follow-up with the request that it refines."""

import re
from collections.abc import Sequence
from statistics import median

import numpy as np

from nightreel.assistant.parsing.durations import (
    build_minimum_length,
    build_time_limit,
    format_duration,
)
from nightreel.assistant.parsing.eras import build_era_before, build_era_since
from nightreel.assistant.parsing.message import ParsedMessage
from nightreel.assistant.parsing.vocabulary import get_criterion
from nightreel.assistant.request import Condition, Criterion, Request
from nightreel.catalogue.names import split_words
from nightreel.recommendations.snapshot import CatalogueSnapshot

SUBJECT_GROUPS = ("genre", "topic", "person")
# What still holds when the viewer moves to another genre without starting again.
LASTING_GROUPS = ("runtime", "platform")
DROP_PATTERN = re.compile(r"(?:drop|forget|remove|ignore) (.+)")
PHRASE_BY_COMPARATIVE = {"shorter": "short", "longer": "long", "older": "old", "newer": "modern"}


def _compare_length(
    comparative: str, snapshot: CatalogueSnapshot, shown: Sequence[int]
) -> Criterion | None:
    film_runtimes = [
        int(snapshot.runtimes[index])
        for index in shown
        if snapshot.kinds.get_first_label(index) != "series"
        and not np.isnan(snapshot.runtimes[index])
    ]
    if film_runtimes:
        minutes = int(median(film_runtimes))
        if comparative == "shorter":
            return build_time_limit(minutes - 1, f"under {format_duration(minutes)}")
        return build_minimum_length(minutes + 1, f"over {format_duration(minutes)}")
    totals = [
        total for total in snapshot.total_runtimes[list(shown)].tolist() if not np.isnan(total)
    ]
    if not totals:
        return None
    hours = max(int(median(totals)) // 60, 2)
    if comparative == "shorter":
        condition = Condition(has={"kinds": ["series"]}, at_most={"total_runtimes": hours * 60 - 1})
        return Criterion("runtime", f"under {hours} hours in all", (condition,))
    condition = Condition(has={"kinds": ["series"]}, at_least={"total_runtimes": (hours + 1) * 60})
    return Criterion("runtime", f"of {hours + 1} hours or more in all", (condition,))


def resolve_comparative(
    comparative: str, snapshot: CatalogueSnapshot, shown: Sequence[int]
) -> Criterion:
    """Turn "shorter" or "older" into a bound at the median of the `shown` titles."""
    criterion = None
    if comparative in ("shorter", "longer"):
        criterion = _compare_length(comparative, snapshot, shown)
    elif shown:
        year = int(median(snapshot.years[list(shown)].tolist()))
        criterion = build_era_before(year) if comparative == "older" else build_era_since(year + 1)
    return criterion or get_criterion(PHRASE_BY_COMPARATIVE[comparative])


def find_dropped_criteria(text: str, request: Request) -> list[Criterion]:
    """Return the criteria that a message such as "Drop “western”" names."""
    match = DROP_PATTERN.search(" ".join(split_words(text)))
    return [
        item
        for item in request.criteria
        if match and split_words(item.display_label) == match[1].split()
    ]


def starts_new_request(previous: Request, message: ParsedMessage) -> bool:
    """Return whether `message` replaces `previous` altogether."""
    groups = {item.group for item in message.criteria if not item.is_negated}
    names_subject = bool(groups & {*SUBJECT_GROUPS, "audience", "kind", "mood", "occasion"})
    if message.has_cue("reset"):
        return True
    if message.has_cue("restart"):
        return names_subject and not message.has_cue("refine")
    if message.has_cue("refine", "more") or message.comparatives:
        return False
    is_open_question = not message.criteria and not message.lifted_groups
    had_subject = bool(previous.subjects or previous.select_criteria(*SUBJECT_GROUPS))
    is_self_contained = len(groups) > 1 and bool(groups & {*SUBJECT_GROUPS, "kind"})
    return is_open_question or (
        had_subject and is_self_contained and len(groups - {*LASTING_GROUPS}) > 1
    )


def changes_subject(previous: Request, message: ParsedMessage) -> bool:
    """Return whether `message` moves on to another genre, person or kind, as "a western" does."""
    if message.has_cue("refine", "more") or message.comparatives:
        return False
    positives = [item for item in message.criteria if not item.is_negated]
    groups = {item.group for item in positives}
    has_special_kind = any(
        item.group == "kind" and not {"movie", "series"} & set(item.list_labels("kinds"))
        for item in positives
    )
    had_subject = bool(previous.subjects or previous.select_criteria(*SUBJECT_GROUPS, "kind"))
    had_genre = bool(previous.subjects or previous.select_criteria(*SUBJECT_GROUPS))
    return (
        (has_special_kind and had_subject)
        or ("genre" in groups and had_genre)
        or any(previous.select_criteria(group) for group in groups & {"topic", "person"})
    )


def _is_series_length(criterion: Criterion) -> bool:
    return criterion.group == "runtime" and criterion.list_labels("kinds") == ["series"]


def merge_criteria(
    earlier: Sequence[Criterion], later: Sequence[Criterion], message: ParsedMessage
) -> tuple[Criterion, ...]:
    """A later criterion replaces the earlier ones of its group, unless the message adds to them."""
    replaced_groups = {item.group for item in later if not item.is_negated}
    if message.has_cue("add"):
        replaced_groups -= {"genre", "mood", "topic", "person"}
    changes_kind = "kind" in replaced_groups
    later_labels = {item.label for item in later}
    kept = [
        item
        for item in earlier
        if item.group not in message.lifted_groups
        and item.label not in later_labels
        and (item.is_negated or item.group not in replaced_groups)
        and not (
            changes_kind
            and _is_series_length(item)
            and not any("series" in other.list_labels("kinds") for other in later)
        )
    ]
    return (*kept, *later)
