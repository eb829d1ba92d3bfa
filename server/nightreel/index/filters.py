"""The browse filters, as masks over all titles."""

from collections.abc import Callable
from typing import Any

import numpy as np

from nightreel.catalogue.schemas import BrowseFilters, RuntimeBand
from nightreel.index.arrays import BoolArray
from nightreel.index.titles import TitleTable

# The inclusive bounds, in minutes.
RUNTIMES_BY_BAND: dict[RuntimeBand, tuple[float, float]] = {
    "under-90": (0, 89),
    "90-120": (90, 120),
    "over-120": (121, np.inf),
}


def build_runtime_mask(titles: TitleTable, band: RuntimeBand) -> BoolArray:
    minimum, maximum = RUNTIMES_BY_BAND[band]
    return (minimum <= titles.runtimes) & (titles.runtimes <= maximum)


MASK_BUILDER_BY_FILTER: dict[str, Callable[[TitleTable, Any], BoolArray]] = {
    "kind": lambda titles, kind: titles.kinds.build_mask([kind]),
    "genre": lambda titles, genre: titles.genres.build_mask([genre]),
    "decade": lambda titles, decade: titles.years // 10 == decade // 10,
    "language": lambda titles, language: titles.languages.build_mask([language]),
    "runtime_band": build_runtime_mask,
}


def build_filter_mask(titles: TitleTable, filters: BrowseFilters) -> BoolArray:
    """Raise `KeyError` for a field of `BrowseFilters` without a mask builder, even if unset."""
    mask = np.ones(titles.count, dtype=np.bool_)
    for name in BrowseFilters.model_fields:
        build_mask, value = MASK_BUILDER_BY_FILTER[name], getattr(filters, name)
        if value is not None:
            mask &= build_mask(titles, value)
    return mask
