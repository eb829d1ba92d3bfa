"""Tests every title against a criterion."""

from collections.abc import Sequence

import numpy as np

from nightreel.api.schemas import ViewerContext
from nightreel.assistant.request import Condition, Criterion, LabelField, NumberField
from nightreel.catalogue.platforms import BUNDLES_BY_REGION
from nightreel.index.arrays import BoolArray, FloatArray
from nightreel.index.columns import LabelColumn
from nightreel.recommendations.viewer import Viewer

VIEWER_FIELDS = ("days_since_arrival", "days_until_leaving")


def list_own_platform_ids(context: ViewerContext) -> list[str]:
    bundle = BUNDLES_BY_REGION.get(context.region) if context.bundle_route else None
    return [*context.platform_ids, *(bundle.platform_ids if bundle else [])]


def _get_column(viewer: Viewer, field_name: LabelField) -> LabelColumn:
    source = viewer.catalogue.assistant if field_name.endswith("themes") else viewer.titles
    column: LabelColumn = getattr(source, field_name)
    return column


def _get_numbers(viewer: Viewer, field_name: NumberField) -> FloatArray:
    source = viewer if field_name in VIEWER_FIELDS else viewer.titles
    return np.asarray(getattr(source, field_name), dtype=np.float32)


def _build_condition_mask(viewer: Viewer, condition: Condition) -> BoolArray:
    snapshot = viewer.catalogue
    mask = np.ones(snapshot.titles.count, dtype=np.bool_)
    for field_name, labels in condition.has.items():
        mask &= _get_column(viewer, field_name).build_mask(labels)
    for field_name, labels in condition.has_all.items():
        mask &= _get_column(viewer, field_name).count_matches(labels) == len(labels)
    for field_name, labels in condition.only.items():
        column = _get_column(viewer, field_name)
        mask &= column.is_present & (column.count_matches(labels) == np.diff(column.offsets))
    for field_name, labels in condition.lacks.items():
        mask &= ~_get_column(viewer, field_name).build_mask(labels)
    for number_field, minimum in condition.at_least.items():
        mask &= _get_numbers(viewer, number_field) >= np.float32(minimum)
    for number_field, maximum in condition.at_most.items():
        mask &= _get_numbers(viewer, number_field) <= np.float32(maximum)
    if condition.present:
        mask &= _get_column(viewer, condition.present).is_present
    if condition.missing:
        mask &= ~_get_column(viewer, condition.missing).is_present
    if condition.words:
        mask &= snapshot.assistant.texts.build_subject_mask(condition.words)
    if condition.title_indices:
        mask &= snapshot.titles.build_mask(list(condition.title_indices))
    if condition.platform_id:
        platform_ids = {condition.platform_id}.intersection(list_own_platform_ids(viewer.context))
        scope = {"platform_ids": list(platform_ids), "bundle_route": False}
        mask &= snapshot.offers.build_playable_mask(viewer.context.model_copy(update=scope))
    return mask


def _grade_negation(
    viewer: Viewer, criterion: Criterion, requested: Sequence[Criterion]
) -> FloatArray:
    spared = [condition for item in requested if not item.is_negated for condition in item.any_of]
    first, *others = (*criterion.any_of, *criterion.negated_any_of)
    conditions = [first, *(condition for condition in others if condition not in spared)]
    masks = [_build_condition_mask(viewer, condition) for condition in conditions]
    return np.asarray(~np.logical_or.reduce(masks), dtype=np.float32)


def grade_criterion(
    viewer: Viewer, criterion: Criterion, requested: Sequence[Criterion] = ()
) -> FloatArray:
    """Return 0 for a title that fails `criterion`, and up to 1 by the first condition it meets.

    A negation spares what is also `requested`, so that "horror, but not scary" is answerable.
    """
    if criterion.is_negated:
        return _grade_negation(viewer, criterion, requested)
    grades = np.zeros(viewer.titles.count, dtype=np.float32)
    # Conditions for titles without moods or a language rank among themselves.
    for missing in {condition.missing for condition in criterion.any_of}:
        conditions = [condition for condition in criterion.any_of if condition.missing == missing]
        for rank, condition in enumerate(conditions, start=1):
            np.maximum(
                grades, _build_condition_mask(viewer, condition) / np.float32(rank), out=grades
            )
    return grades
