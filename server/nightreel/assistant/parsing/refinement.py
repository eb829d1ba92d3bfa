"""Combines a follow-up with the request that it refines."""

import re
from collections.abc import Sequence
from dataclasses import replace

from nightreel.assistant.parsing.parsed_message import ParsedMessage
from nightreel.assistant.request import Criterion, Group, Request
from nightreel.catalogue.names import split_words

SUBJECT_GROUPS: tuple[Group, ...] = ("genre", "topic", "person")
# What still holds when the viewer moves to another subject without starting again.
LASTING_GROUPS: tuple[Group, ...] = ("runtime", "platform", "audience", "certificate")
ADDITIVE_GROUPS = frozenset({"genre", "mood", "topic", "person"})
STAGE_KINDS = frozenset({"comedy", "theatre", "concert"})
DROP_PATTERN = re.compile(r"(?:drop|forget|remove|ignore) (.+)")


def parse_relaxation(message: ParsedMessage, previous: Request | None) -> Request | None:
    """Repeat `previous` without the criterion that a message such as "Drop “western”" names."""
    match = DROP_PATTERN.search(" ".join(split_words(message.text)))
    if previous is None or match is None:
        return None
    kept = [
        item for item in previous.criteria if split_words(item.display_label) != match[1].split()
    ]
    if len(kept) == len(previous.criteria):
        return None
    return replace(
        previous,
        criteria=_clear_dangling_alternatives(kept, previous.criteria),
        unknown_title="",
        is_follow_up=True,
    )


def _clear_dangling_alternatives(
    kept: Sequence[Criterion], original: Sequence[Criterion]
) -> tuple[Criterion, ...]:
    """Clear `is_alternative` on each criterion whose predecessor is not in `kept`."""
    return tuple(
        replace(
            item, is_alternative=item.is_alternative and original[original.index(item) - 1] in kept
        )
        for item in kept
    )


def _is_series_length(criterion: Criterion) -> bool:
    return criterion.group == "runtime" and criterion.list_labels("kinds") == ["series"]


def _is_refinement(message: ParsedMessage) -> bool:
    return message.has_cue("refine", "more") or bool(message.comparatives or message.lifted_groups)


def _starts_new_request(previous: Request, message: ParsedMessage) -> bool:
    if message.has_cue("reset"):
        return True
    if message.has_cue("restart") and not message.has_cue("refine"):
        return bool(message.groups & {*SUBJECT_GROUPS, "audience", "kind", "mood", "occasion"})
    if _is_refinement(message) or message.names_title or message.unknown_quality:
        return False
    had_subject = bool(previous.subjects or previous.select_criteria(*SUBJECT_GROUPS))
    is_complete = len(message.groups) > 1 and not message.groups.isdisjoint(SUBJECT_GROUPS)
    return not message.criteria or (had_subject and is_complete and "audience" in message.groups)


def _changes_subject(previous: Request, message: ParsedMessage) -> bool:
    """Return whether `message` moves on to another genre, person or kind, as "a western" does."""
    if _is_refinement(message):
        return False
    had_subject = bool(previous.subjects or previous.select_criteria(*SUBJECT_GROUPS))
    kinds = [
        item
        for item in (*previous.criteria, *message.criteria)
        if item.group == "kind" and not item.is_negated
    ]
    involves_stage = any(STAGE_KINDS.intersection(item.list_labels("kinds")) for item in kinds)
    if involves_stage and message.groups & {"kind", "genre"}:
        return True
    is_replaced = any(
        previous.select_criteria(group) for group in message.groups & {"topic", "person"}
    )
    is_complete = len(message.groups) > 1 or message.has_cue("desire", "recommend")
    names_subject = "genre" in message.groups or (
        is_complete and bool(message.groups & {*ADDITIVE_GROUPS, "kind", "occasion"})
    )
    return is_replaced or (had_subject and names_subject)


def inherit_request(
    previous: Request | None, message: ParsedMessage, *, has_new_seed: bool
) -> Request:
    """Return the part of `previous` that still holds after `message`."""
    if previous is None or _starts_new_request(previous, message):
        return Request("recommend")
    # After a question about a title, only a refinement such as "something lighter" starts from it.
    is_unanswered = bool(previous.subjects) and not previous.rejected_indices
    if is_unanswered and not (_is_refinement(message) or message.has_cue("contrast")):
        return Request("recommend")
    if not (has_new_seed or _changes_subject(previous, message)):
        return replace(previous, is_follow_up=not is_unanswered)
    lasting = tuple(
        item
        for item in previous.criteria
        if item.is_negated or (item.group in LASTING_GROUPS and not _is_series_length(item))
    )
    is_about_card = has_new_seed and not message.mentions
    rejected_indices = previous.rejected_indices if is_about_card else frozenset()
    return Request("recommend", lasting, rejected_indices=rejected_indices)


def _overrides_criterion(earlier: Criterion, later: Criterion) -> bool:
    """Return whether `later` has the conditions of `earlier`, or an incompatible kind."""
    if earlier.any_of == later.any_of:
        return True
    if earlier.is_negated or later.is_negated:
        return False
    earlier_kinds, later_kinds = set(earlier.list_labels("kinds")), set(later.list_labels("kinds"))
    if _is_series_length(earlier):
        return later.group == "kind" and "series" not in later_kinds
    is_stage_change = bool(STAGE_KINDS & (earlier_kinds ^ later_kinds))
    return bool(earlier_kinds and later_kinds) and is_stage_change


def merge_criteria(
    earlier: Sequence[Criterion], later: Sequence[Criterion], message: ParsedMessage
) -> tuple[Criterion, ...]:
    """A later criterion replaces the earlier ones of its group, unless the message adds to them."""
    replaced_groups = {item.group for item in later if not item.is_negated}
    if message.has_cue("add"):
        replaced_groups -= ADDITIVE_GROUPS
    kept = [
        item
        for item in earlier
        if item.group not in message.lifted_groups
        and (item.is_negated or item.group not in replaced_groups)
        and not any(_overrides_criterion(item, other) for other in later)
    ]
    return (*_clear_dangling_alternatives(kept, earlier), *later)
