"""The filters of Browse, Tonight and movie night, as masks over all titles."""

from collections.abc import Callable
from typing import Any

import numpy as np

from nightreel.api.schemas import ApiModel
from nightreel.catalogue.collections import COLLECTIONS_BY_ID
from nightreel.catalogue.schemas import RuntimeBand
from nightreel.index.arrays import BoolArray
from nightreel.index.catalogue_index import CatalogueIndex

# The inclusive bounds, in minutes.
RUNTIMES_BY_BAND: dict[RuntimeBand, tuple[float, float]] = {
    "under-90": (0, 89),
    "90-120": (90, 120),
    "over-120": (121, np.inf),
}


def build_runtime_mask(catalogue: CatalogueIndex, band: RuntimeBand) -> BoolArray:
    minimum, maximum = RUNTIMES_BY_BAND[band]
    return (minimum <= catalogue.titles.runtimes) & (catalogue.titles.runtimes <= maximum)


def build_decade_mask(catalogue: CatalogueIndex, first_year: int) -> BoolArray:
    return (first_year <= catalogue.titles.years) & (catalogue.titles.years < first_year + 10)


def build_person_mask(catalogue: CatalogueIndex, name: str) -> BoolArray:
    person_index = catalogue.people.find_person(name)
    title_indices = [] if person_index is None else catalogue.people.get_title_indices(person_index)
    return catalogue.titles.build_mask(title_indices)


def build_collection_mask(catalogue: CatalogueIndex, collection_id: str) -> BoolArray:
    collection = COLLECTIONS_BY_ID.get(collection_id)
    return catalogue.titles.descriptors.build_mask(collection.labels if collection else [])


# An unknown age or runtime is NaN, which fails its comparison.
MASK_BUILDER_BY_FILTER: dict[str, Callable[[CatalogueIndex, Any], BoolArray]] = {
    "kind": lambda catalogue, kind: catalogue.titles.kinds.build_mask([kind]),
    "genre": lambda catalogue, genre: catalogue.titles.genres.build_mask([genre]),
    "mood": lambda catalogue, mood: catalogue.titles.moods.build_mask([mood]),
    "decade": build_decade_mask,
    "language": lambda catalogue, language: catalogue.titles.languages.build_mask([language]),
    "descriptor": lambda catalogue, text: catalogue.titles.descriptors.build_mask([text.lower()]),
    "viewer_age": lambda catalogue, age: catalogue.titles.min_ages <= age,
    "max_runtime_min": lambda catalogue, minutes: catalogue.titles.runtimes <= minutes,
    "runtime_band": build_runtime_mask,
    "person": build_person_mask,
    "collection": build_collection_mask,
}


def build_filter_mask(
    catalogue: CatalogueIndex, filter_model: type[ApiModel], values: ApiModel
) -> BoolArray:
    """Apply every field of `filter_model`. One without a mask builder raises, even when unset."""
    mask = np.ones(catalogue.titles.count, dtype=np.bool_)
    for name in filter_model.model_fields:
        build_mask, value = MASK_BUILDER_BY_FILTER[name], getattr(values, name)
        if value is not None:
            mask &= build_mask(catalogue, value)
    return mask
