"""Builds a snapshot in one pass over a stream of titles."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from typing import Any

import numpy as np

from nightreel.recommendations.columns import LabelColumnBuilder
from nightreel.recommendations.features import FeatureMatrixBuilder
from nightreel.recommendations.offers import OfferTablesBuilder
from nightreel.recommendations.priors import (
    score_eras,
    score_popularity,
    score_quality,
    score_rating,
)
from nightreel.recommendations.records import RecordReader, TitleRecord
from nightreel.recommendations.snapshot import CatalogueSnapshot, ExtensionBuilder
from nightreel.recommendations.themes import (
    find_keyword_themes,
    find_overview_themes,
    select_stated_themes,
)

SCALAR_FIELDS = (
    "id",
    "name",
    "year",
    "rating",
    "vote_count",
    "runtime_min",
    "total_runtime_min",
    "seasons",
    "release_date",
    "has_trivia",
    "has_backdrop",
)


def _list_labels(record: TitleRecord) -> Mapping[str, Sequence[str]]:
    overview_themes = find_overview_themes(record.overview or "")
    keyword_themes = find_keyword_themes(record.keywords)
    return {
        "kinds": [record.kind],
        "languages": [record.language or ""],
        "age_ratings": [record.age_rating or ""],
        "genres": record.genres,
        "moods": record.moods,
        "countries": record.countries,
        "directors": record.directors,
        "cast": record.cast,
        "themes": overview_themes + keyword_themes,
        "stated_themes": select_stated_themes(overview_themes, keyword_themes, record.genres),
    }


def build_snapshot(
    read_records: RecordReader,
    extension_builders: Sequence[ExtensionBuilder[object]] = (),
    version: int = 0,
) -> CatalogueSnapshot:
    values: dict[str, list[Any]] = {field_name: [] for field_name in SCALAR_FIELDS}
    columns: defaultdict[str, LabelColumnBuilder] = defaultdict(LabelColumnBuilder)
    features = FeatureMatrixBuilder()
    offers = OfferTablesBuilder()
    for title_index, record in enumerate(read_records()):
        for field_name, field_values in values.items():
            field_values.append(getattr(record, field_name))
        labels_by_column = _list_labels(record)
        for column_name, labels in labels_by_column.items():
            columns[column_name].add_title(labels)
        features.add_title(record, labels_by_column["themes"])
        offers.add_offers(title_index, record.offers)

    years = np.array(values["year"], dtype=np.int32)
    ratings = np.array(values["rating"], dtype=np.float32)
    vote_counts = np.array([count or 0 for count in values["vote_count"]], dtype=np.int32)
    snapshot = CatalogueSnapshot(
        version=version,
        ids=values["id"],
        index_by_id={title_id: index for index, title_id in enumerate(values["id"])},
        names=values["name"],
        years=years,
        vote_counts=vote_counts,
        ratings=ratings,
        runtimes=np.array(values["runtime_min"], dtype=np.float32),
        total_runtimes=np.array(values["total_runtime_min"], dtype=np.float32),
        season_counts=np.array(values["seasons"], dtype=np.float32),
        release_dates=np.array(values["release_date"], dtype="datetime64[D]"),
        quality=score_quality(ratings, vote_counts),
        popularity=score_popularity(vote_counts),
        rating_scores=score_rating(ratings, vote_counts),
        eras=score_eras(years),
        has_trivia=np.array(values["has_trivia"], dtype=np.bool_),
        has_backdrop=np.array(values["has_backdrop"], dtype=np.bool_),
        kinds=columns["kinds"].build_column(),
        languages=columns["languages"].build_column(),
        age_ratings=columns["age_ratings"].build_column(),
        genres=columns["genres"].build_column(),
        moods=columns["moods"].build_column(),
        countries=columns["countries"].build_column(),
        directors=columns["directors"].build_column(),
        cast=columns["cast"].build_column(),
        themes=columns["themes"].build_column(),
        stated_themes=columns["stated_themes"].build_column(),
        features=features.build_matrix(),
        offers_by_region=offers.build_tables(),
    )
    for build_extension in extension_builders:
        snapshot.extensions[build_extension] = build_extension(snapshot, read_records)
    return snapshot
