"""One-line reasons for a suggestion, from the guide's spoiler-free fields and the credits."""

from dataclasses import dataclass

import numpy as np

from nightreel.index.catalogue_index import CatalogueIndex
from nightreel.index.columns import LabelColumn
from nightreel.index.titles import TitleTable
from nightreel.prose import end_sentence, join_names

MAX_NAME_COUNT = 2
MIN_DESCRIPTOR_COUNT = 2
MAX_DESCRIPTOR_COUNT = 3
# From this `estimate_pairs` value, a reason may compare a title with a liked one.
MIN_COMPARED_LIKENESS = 0.6
MIN_QUOTED_RATING = 7.0

NOUN_BY_KIND = {
    "movie": "film",
    "series": "series",
    "documentary": "documentary",
    "comedy": "comedy special",
    "concert": "concert film",
    "theatre": "stage production",
}


@dataclass(frozen=True)
class Reason:
    text: str
    liked_title_id: str | None = None


def _describe_credits(titles: TitleTable, title_index: int) -> str:
    text = f"A {titles.years[title_index]} {NOUN_BY_KIND[titles.kinds.get_labels(title_index)[0]]}"
    for preposition, column in (("from", titles.directors), ("with", titles.cast)):
        if names := column.get_labels(title_index)[:MAX_NAME_COUNT]:
            text += f" {preposition} {join_names(names)}"
    rating = titles.ratings[title_index]
    return end_sentence(text) + (f" Rated {rating:.1f}." if rating >= MIN_QUOTED_RATING else "")


def describe_title(catalogue: CatalogueIndex, title_index: int) -> str:
    """Return the pitch, or the credits of a title without a note."""
    pitch = catalogue.subjects.get_note(title_index).pitch
    return pitch or _describe_credits(catalogue.titles, title_index)


def describe_merits(catalogue: CatalogueIndex, title_index: int) -> str:
    """Return the summary of a favourable review, or else describe the title."""
    endorsement = catalogue.subjects.endorsements.get_value(title_index).decode()
    return endorsement or describe_title(catalogue, title_index)


def _list_shared_labels(column: LabelColumn, title_index: int, other_index: int) -> list[str]:
    other_labels = column.get_labels(other_index)
    return [label for label in column.get_labels(title_index) if label in other_labels]


def _compare_with_like(
    catalogue: CatalogueIndex, title_index: int, liked_index: int, likeness: float
) -> str | None:
    """Say what the two titles share, or return None when that is too little."""
    titles, subjects = catalogue.titles, catalogue.subjects
    opening = f"You liked {titles.names[liked_index]}, and this"
    if _list_shared_labels(titles.franchises, title_index, liked_index):
        return f"{opening} comes from the same world."
    if directors := _list_shared_labels(titles.directors, title_index, liked_index):
        return end_sentence(f"{opening} is also from {join_names(directors[:MAX_NAME_COUNT])}")
    if likeness < MIN_COMPARED_LIKENESS:
        return None
    descriptors = subjects.list_shared_descriptors(title_index, liked_index)[:MAX_DESCRIPTOR_COUNT]
    if len(descriptors) < MIN_DESCRIPTOR_COUNT:
        return None
    shared = ", ".join(map(subjects.format_descriptor, descriptors))
    return end_sentence(f"{opening} is in the same vein: {shared}")


def describe_suggestions(
    catalogue: CatalogueIndex, title_indices: list[int], liked_indices: list[int]
) -> list[Reason]:
    """Compare each title with the closest liked title, or else describe it on its own."""
    if not liked_indices:
        return [Reason(describe_merits(catalogue, index)) for index in title_indices]
    likeness = catalogue.likeness.estimate_pairs(liked_indices, title_indices)
    closest_indices = np.take(liked_indices, likeness.argmax(axis=0)).tolist()
    pairs = zip(title_indices, closest_indices, likeness.max(axis=0).tolist(), strict=True)
    return [
        Reason(text, catalogue.titles.ids[liked_index])
        if (text := _compare_with_like(catalogue, title_index, liked_index, pair_likeness))
        else Reason(describe_merits(catalogue, title_index))
        for title_index, liked_index, pair_likeness in pairs
    ]
