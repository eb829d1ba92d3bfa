"""Directors and cast members. Spellings that differ in case, accents or punctuation are one."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csr_array

from nightreel.catalogue.names import split_words
from nightreel.catalogue.schemas import Person, PersonRole
from nightreel.index.arrays import IntArray
from nightreel.index.columns import BytesColumn, build_bytes_column, build_label_column
from nightreel.index.records import TitleRecord
from nightreel.index.titles import TitleTable

KEY_BYTES = 24
LEAD_CAST_COUNT = 4
MAX_RESULT_COUNT = 3
MIN_PREFIX_LENGTH = 4
# Part of a name finds only people with this many votes, and this share of the best match's.
MIN_VOTE_COUNT = 20_000
MIN_VOTE_SHARE = 0.1

KeyArray = NDArray[np.bytes_]


def build_person_key(name: str) -> bytes:
    return " ".join(split_words(name)).encode()[:KEY_BYTES]


def find_key_range(keys: KeyArray, key: bytes, *, is_prefix: bool) -> slice:
    last_key = key.ljust(KEY_BYTES, b"~") if is_prefix else key
    return slice(keys.searchsorted(key), keys.searchsorted(last_key, side="right"))


@dataclass(frozen=True)
class PeopleIndex:
    """A person's index is the position of their key in the sorted `keys`."""

    keys: KeyArray
    names: BytesColumn
    vote_counts: NDArray[np.float64]
    """The votes of the titles that each person directed or led."""
    credits: csr_array
    """People by titles."""
    directed_counts: IntArray
    cast_counts: IntArray
    search_keys: KeyArray
    """The sorted keys of the full name and surnames of each person with `MIN_VOTE_COUNT`."""
    search_person_indices: NDArray[np.intp]

    def find_person(self, name: str) -> int | None:
        key = build_person_key(name)
        span = find_key_range(self.keys, key, is_prefix=False)
        return int(span.start) if key and span.start < span.stop else None

    def get_title_indices(self, person_index: int) -> list[int]:
        """Return the person's titles, most voted first."""
        span = slice(*self.credits.indptr[person_index : person_index + 2])
        return sorted(self.credits.indices[span].tolist())

    def get_person(self, person_index: int, titles: TitleTable) -> Person:
        counts: dict[PersonRole, int] = {
            "director": self.directed_counts[person_index],
            "cast": self.cast_counts[person_index],
        }
        title_indices = self.get_title_indices(person_index)
        return Person(
            name=self.names.get_value(person_index).decode(),
            roles=sorted(filter(counts.get, counts), key=counts.__getitem__, reverse=True),
            title_count=len(title_indices),
            known_for=titles.names[title_indices[0]],
        )

    def search_people(self, text: str, *, allows_partial_name: bool) -> list[int]:
        """Find a full name, or else the best-known people by surname or the start of a name."""
        person_index = self.find_person(text) if len(text.split()) > 1 else None
        if person_index is not None:
            return [person_index]
        key = build_person_key(text)
        if not (key and allows_partial_name):
            return []
        span = find_key_range(self.search_keys, key, is_prefix=len(key) >= MIN_PREFIX_LENGTH)
        votes = {i: self.vote_counts[i] for i in self.search_person_indices[span].tolist()}
        best = sorted(votes, key=votes.__getitem__, reverse=True)[:MAX_RESULT_COUNT]
        return [index for index in best if votes[index] >= MIN_VOTE_SHARE * votes[best[0]]]


def list_search_keys(name: str) -> set[bytes]:
    """The last two words cover "De Niro" and "del Toro"."""
    words = name.removesuffix(" Jr.").split()
    return set(map(build_person_key, (name, " ".join(words[-1:]), " ".join(words[-2:]))))


def build_people_index(titles: TitleTable, records: Sequence[TitleRecord]) -> PeopleIndex:
    directors, cast = titles.directors, build_label_column(record.cast for record in records)
    labels = directors.labels + cast.labels
    all_keys = np.array(list(map(build_person_key, labels)), dtype=f"S{KEY_BYTES}")
    keys, label_indices, person_by_label = np.unique(all_keys, True, True)
    names = [labels[index] for index in label_indices.tolist()]

    director_indices = person_by_label[directors.codes]
    cast_indices = person_by_label[len(directors.labels) + cast.codes]
    person_indices = np.concatenate([director_indices, cast_indices])
    title_indices = np.concatenate([directors.list_owners(), cast.list_owners()])
    is_lead = np.concatenate([directors.list_positions(), cast.list_positions()]) < LEAD_CAST_COUNT
    votes = titles.vote_counts[title_indices] * is_lead
    vote_counts = np.bincount(person_indices, votes, len(keys)).astype(np.float64)

    search_entries = sorted(
        (key, index)
        for index in np.flatnonzero(vote_counts >= MIN_VOTE_COUNT).tolist()
        for key in list_search_keys(names[index])
    )
    return PeopleIndex(
        keys=keys,
        names=build_bytes_column([name.encode() for name in names]),
        vote_counts=vote_counts,
        credits=csr_array(
            (np.ones(len(person_indices), dtype=np.bool_), (person_indices, title_indices)),
            shape=(len(keys), titles.count),
        ),
        directed_counts=np.bincount(director_indices, minlength=len(keys)).astype(np.int32),
        cast_counts=np.bincount(cast_indices, minlength=len(keys)).astype(np.int32),
        search_keys=np.array([key for key, _ in search_entries], dtype=keys.dtype),
        search_person_indices=np.array([index for _, index in search_entries], dtype=np.intp),
    )
