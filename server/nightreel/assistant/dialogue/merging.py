"""Folds a message's criteria into those of the active request."""

from nightreel.assistant.lexicon import CONTENT_TOPICS, GENRES, KINDS, LIMIT_NAMES, ORIGINS
from nightreel.assistant.state import MAX_CRITERION_COUNT, Criterion, CriterionType
from nightreel.assistant.terms import extract_terms, is_content_term

# What a request is about, as opposed to the viewer's circumstances.
SUBJECT_TYPES: frozenset[CriterionType] = frozenset({"genre", "quality", "title", "person"})
SUBJECT_DETAIL_TYPES: frozenset[CriterionType] = frozenset(
    {"era", "origin", "kind", "weekend", "seasons", "total_runtime", "arrival", "departure"}
)
DURATION_TYPES: frozenset[CriterionType] = frozenset(
    {"runtime", "total_runtime", "seasons", "weekend"}
)


def has_subject(criteria: list[Criterion]) -> bool:
    return any(item.type in SUBJECT_TYPES and not item.is_negated for item in criteria)


def drop_subject(criteria: list[Criterion]) -> list[Criterion]:
    """Keep the viewer's circumstances: time, age, company, platform and all that is ruled out."""
    dropped_types = SUBJECT_TYPES | SUBJECT_DETAIL_TYPES
    return [item for item in criteria if item.is_negated or item.type not in dropped_types]


def list_values(text: str) -> set[str]:
    sections = (GENRES, KINDS, ORIGINS, CONTENT_TOPICS)
    return {entry.id for section in sections if (entry := section.find_entry(text))}


def drop_named(criteria: list[Criterion], text: str) -> list[Criterion]:
    """Remove the criteria that `text` names by their value, or else by their type."""
    values, terms = list_values(text), set(filter(is_content_term, extract_terms(text)))
    remaining = [
        item
        for item in criteria
        if values.isdisjoint([item.value, *item.value.split()])
        and terms.isdisjoint(extract_terms(item.label))
    ]
    entry = LIMIT_NAMES.find_entry(text)
    if len(remaining) < len(criteria) or entry is None:
        return remaining
    types = DURATION_TYPES if entry.id == "runtime" else {entry.id}
    return [item for item in criteria if item.type not in types]


def is_replaced(old: Criterion, new: Criterion) -> bool:
    if old.type == new.type and new.value in (old.value, *old.value.split()):
        return True
    if old.is_negated or new.is_negated:
        return False
    is_film_after_series = new.type == "kind" and new.value != "series"
    if is_film_after_series and old.type in DURATION_TYPES - {"runtime"}:
        return True
    return old.type == new.type and old.is_limit


def narrow_era(old_eras: list[Criterion], new: Criterion) -> Criterion:
    """An open era such as "older" keeps the other bound of the active one, if any year is left."""
    if new.type != "era" or len(old_eras) != 1 or None not in (new.minimum, new.maximum):
        return new
    old = old_eras[0]
    minimum, maximum = new.minimum or old.minimum, new.maximum or old.maximum
    if minimum is None or maximum is None or minimum > maximum:
        return new
    if maximum > (old.maximum or maximum) or minimum < (old.minimum or minimum):
        return new
    return Criterion(type="era", label=f"{minimum} to {maximum}", minimum=minimum, maximum=maximum)


def merge_criteria(old_criteria: list[Criterion], new_criteria: list[Criterion]) -> list[Criterion]:
    """A new limit replaces those of its type, and a new preference adds to the old ones."""
    old_eras = [item for item in old_criteria if item.type == "era"]
    added = list({item.label: narrow_era(old_eras, item) for item in new_criteria}.values())
    kept = [old for old in old_criteria if not any(is_replaced(old, new) for new in added)]
    criteria = kept + added
    while len(criteria) > MAX_CRITERION_COUNT:
        criteria.remove(next((item for item in criteria if not item.is_limit), criteria[-1]))
    return criteria
