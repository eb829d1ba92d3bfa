"""An immutable, columnar copy of one catalogue version. Titles are addressed by index."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass, field
from typing import TypeVar, cast

from nightreel.recommendations.arrays import BoolArray, DateArray, FloatArray, IntArray
from nightreel.recommendations.columns import LabelColumn
from nightreel.recommendations.features import FeatureMatrix
from nightreel.recommendations.offers import OfferTable
from nightreel.recommendations.records import RecordReader

Extension = TypeVar("Extension")

ExtensionBuilder = Callable[["CatalogueSnapshot", RecordReader], Extension]
"""Builds a feature's own index with the snapshot. It and its result must be picklable."""


@dataclass(frozen=True, eq=False, repr=False)
class CatalogueSnapshot:
    version: int
    ids: list[str]
    index_by_id: dict[str, int]
    names: list[str]
    years: IntArray
    # 0 where unknown.
    vote_counts: IntArray
    # NaN or NaT where unknown, which fails every comparison.
    ratings: FloatArray
    runtimes: FloatArray
    total_runtimes: FloatArray
    season_counts: FloatArray
    release_dates: DateArray
    # From 0 to 1; see `priors`.
    quality: FloatArray
    popularity: FloatArray
    rating_scores: FloatArray
    eras: FloatArray
    has_trivia: BoolArray
    has_backdrop: BoolArray
    kinds: LabelColumn
    languages: LabelColumn
    age_ratings: LabelColumn
    genres: LabelColumn
    moods: LabelColumn
    countries: LabelColumn
    directors: LabelColumn
    cast: LabelColumn
    themes: LabelColumn
    # The subset of `themes` that a reason may name without spoiling the title.
    stated_themes: LabelColumn
    features: FeatureMatrix
    offers_by_region: dict[str, OfferTable]
    extensions: dict[ExtensionBuilder[object], object] = field(default_factory=dict)

    @property
    def title_count(self) -> int:
        return len(self.ids)

    def find_indices(self, title_ids: Iterable[str]) -> list[int]:
        """Return the indices of `title_ids` in order, without unknown ids and duplicates."""
        known_ids = (title_id for title_id in title_ids if title_id in self.index_by_id)
        return [self.index_by_id[title_id] for title_id in dict.fromkeys(known_ids)]

    def get_extension(self, builder: ExtensionBuilder[Extension]) -> Extension:
        """Return what `builder` built for this snapshot."""
        return cast(Extension, self.extensions[builder])
