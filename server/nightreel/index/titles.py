"""Every title's fields, as columns. A title is addressed by its index: 0 is the most voted."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from nightreel.catalogue.schemas import Title, TitleMetadata, TitleSort
from nightreel.index.ages import find_min_age
from nightreel.index.arrays import BoolArray, DateArray, FloatArray, IntArray
from nightreel.index.columns import BytesColumn, LabelColumn, build_bytes_column, build_label_column
from nightreel.index.priors import score_popularity, score_quality, score_rating
from nightreel.index.records import TitleRecord

MAX_CAST_COUNT = 6
ADVISORY_NAMES = ("violence", "gore", "scares", "sex", "language")


@dataclass(frozen=True, eq=False, repr=False)
class TitleTable:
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
    min_ages: FloatArray
    # From 0 to 3, under each of `ADVISORY_NAMES`.
    advisory_levels: dict[str, FloatArray]
    # From 0 to 1; see `priors`.
    quality: FloatArray
    popularity: FloatArray
    rating_scores: FloatArray
    has_trivia: BoolArray
    has_backdrop: BoolArray
    kinds: LabelColumn
    languages: LabelColumn
    age_ratings: LabelColumn
    genres: LabelColumn
    moods: LabelColumn
    countries: LabelColumn
    directors: LabelColumn
    # The first `MAX_CAST_COUNT` of each title. `PeopleIndex` has them all.
    cast: LabelColumn
    descriptors: LabelColumn
    notices: LabelColumn
    franchises: LabelColumn
    verdicts: LabelColumn
    # The title indices in each order but "popular", which is the order of the indices.
    order_by_sort: dict[TitleSort, NDArray[np.intp]]
    # The JSON of each `Title`, with no offers.
    metadata: BytesColumn

    @property
    def count(self) -> int:
        return len(self.ids)

    def find_indices(self, title_ids: Iterable[str]) -> list[int]:
        """Return the indices of `title_ids` in order, without unknown ids and duplicates."""
        indices = map(self.index_by_id.get, dict.fromkeys(title_ids))
        return [index for index in indices if index is not None]

    def build_mask(self, title_indices: list[int]) -> BoolArray:
        mask = np.zeros(self.count, dtype=np.bool_)
        mask[title_indices] = True
        return mask


def serialize_metadata(record: TitleRecord) -> bytes:
    metadata = TitleMetadata.model_validate(record, from_attributes=True)
    del metadata.cast[MAX_CAST_COUNT:]
    metadata.pitch = record.note.pitch if record.note else None
    metadata.min_age = find_min_age(record)
    return Title(**vars(metadata), availability=[]).model_dump_json().encode()


def build_advisory_column(records: Sequence[TitleRecord], name: str) -> FloatArray:
    levels = [record.note and getattr(record.note.advisories, name) for record in records]
    return np.array(levels, dtype=np.float32)


def build_title_table(records: Sequence[TitleRecord]) -> TitleTable:
    years = np.array([record.year for record in records], dtype=np.int32)
    ratings = np.array([record.rating for record in records], dtype=np.float32)
    vote_counts = np.array([record.vote_count or 0 for record in records], dtype=np.int32)
    runtimes = np.array([record.runtime_min for record in records], dtype=np.float32)
    release_dates = np.array([record.release_date for record in records], dtype="datetime64[D]")
    notes = [record.note for record in records]
    verdicts = [record.review["verdict"] if record.review else None for record in records]
    return TitleTable(
        ids=[record.id for record in records],
        index_by_id={record.id: index for index, record in enumerate(records)},
        names=[record.name for record in records],
        years=years,
        vote_counts=vote_counts,
        ratings=ratings,
        runtimes=runtimes,
        total_runtimes=np.array([record.total_runtime_min for record in records], dtype=np.float32),
        season_counts=np.array([record.seasons for record in records], dtype=np.float32),
        release_dates=release_dates,
        quality=score_quality(ratings, vote_counts, verdicts),
        popularity=score_popularity(vote_counts),
        rating_scores=score_rating(ratings, vote_counts),
        has_trivia=np.array([bool(record.trivia) for record in records], dtype=np.bool_),
        has_backdrop=np.array([bool(record.backdrop_url) for record in records], dtype=np.bool_),
        kinds=build_label_column([record.kind] for record in records),
        languages=build_label_column([record.language] for record in records),
        age_ratings=build_label_column([record.age_rating] for record in records),
        genres=build_label_column(record.genres for record in records),
        moods=build_label_column(record.moods for record in records),
        countries=build_label_column(record.countries for record in records),
        directors=build_label_column(record.directors for record in records),
        cast=build_label_column(record.cast[:MAX_CAST_COUNT] for record in records),
        descriptors=build_label_column(record.descriptors for record in records),
        notices=build_label_column(note.advisories.notices if note else () for note in notes),
        franchises=build_label_column([note.franchise] if note else () for note in notes),
        verdicts=build_label_column([verdict] for verdict in verdicts),
        min_ages=np.array(list(map(find_min_age, records)), dtype=np.float32),
        advisory_levels={name: build_advisory_column(records, name) for name in ADVISORY_NAMES},
        order_by_sort={
            "rating": np.argsort(-ratings, kind="stable"),
            "newest": np.lexsort((np.datetime64(0, "D") - release_dates, -years)),
            "shortest": np.argsort(runtimes, kind="stable"),
        },
        metadata=build_bytes_column(list(map(serialize_metadata, records))),
    )
