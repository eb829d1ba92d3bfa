"""One-line reasons for a suggestion. They name only genres, moods, people and our own themes."""

import numpy as np

from nightreel.assistant.traits import SharedTraits, describe_traits, find_shared_traits
from nightreel.index.catalogue_index import CatalogueIndex
from nightreel.prose import add_article, capitalise_first, end_sentence, join_names

MAX_NAME_COUNT = 2
MIN_RESEMBLANCE = 0.38
MIN_QUOTED_RATING = 7.0


def _describe_people(catalogue: CatalogueIndex, title_index: int) -> str:
    """Return "from Michael Mann" or "with Robin Williams", or "" for a title without credits."""
    directors = catalogue.titles.directors.get_labels(title_index)
    cast = catalogue.titles.cast.get_labels(title_index)
    is_film = catalogue.titles.kinds.get_first_label(title_index) in ("movie", "documentary")
    if cast and not (is_film and directors):
        return f"with {cast[0]}"
    return f"from {join_names(directors[:MAX_NAME_COUNT])}" if directors else ""


def _describe_shared_people(traits: SharedTraits) -> str:
    if traits.directors:
        return f"from {join_names(traits.directors[:MAX_NAME_COUNT])}"
    return f"with {join_names(traits.cast[:MAX_NAME_COUNT])}" if traits.cast else ""


def _describe_resemblance(catalogue: CatalogueIndex, title_index: int, seed_index: int) -> str:
    """Return a noun phrase that is true of both titles, or "" when they share no trait."""
    traits = find_shared_traits(catalogue, title_index, seed_index)
    if shared_people := _describe_shared_people(traits):
        return describe_traits(traits, shared_people)
    if not (traits.themes or traits.moods or traits.genres):
        return ""
    phrase = describe_traits(traits)
    own_people = _describe_people(catalogue, title_index)
    is_specific = traits.themes or traits.moods
    return phrase if is_specific or not own_people else f"{phrase}, this time {own_people}"


def describe_similarity(catalogue: CatalogueIndex, title_index: int, seed_index: int) -> str | None:
    """Say what `title_index` shares with `seed_index`, or return None when it shares nothing."""
    phrase = _describe_resemblance(catalogue, title_index, seed_index)
    if not phrase:
        return None
    return end_sentence(f"Like {catalogue.titles.names[seed_index]}, it’s {add_article(phrase)}")


def describe_merits(catalogue: CatalogueIndex, title_index: int) -> str:
    """Describe a title by its own traits, and by its rating where that is good."""
    traits = find_shared_traits(catalogue, title_index, title_index)
    credit = (
        _describe_people(catalogue, title_index) or f"from {catalogue.titles.years[title_index]}"
    )
    phrase = add_article(describe_traits(traits, credit))
    rating = catalogue.titles.ratings[title_index]
    rating_sentence = f" Rated {rating:.1f}." if rating >= MIN_QUOTED_RATING else ""
    return f"{end_sentence(capitalise_first(phrase))}{rating_sentence}"


def find_closest_likes(
    catalogue: CatalogueIndex, title_indices: list[int], liked_indices: list[int]
) -> list[int | None]:
    """For each title, return the liked title that it most resembles, or None if none is close."""
    if not liked_indices:
        return [None] * len(title_indices)
    likeness = catalogue.likeness.estimate_pairs(title_indices, liked_indices)
    likeness[np.equal.outer(title_indices, liked_indices)] = 0
    return [
        liked_indices[int(row.argmax())] if row.max() >= MIN_RESEMBLANCE else None
        for row in likeness
    ]


def find_closest_liked(
    catalogue: CatalogueIndex, title_index: int, liked_indices: list[int]
) -> int | None:
    return find_closest_likes(catalogue, [title_index], liked_indices)[0]


def describe_suggestions(
    catalogue: CatalogueIndex, title_indices: list[int], liked_indices: list[int]
) -> list[str]:
    """Tie each title to a liked title that it resembles, or else describe it on its own."""

    def describe_title(title_index: int, liked_index: int | None) -> str:
        if liked_index is not None and (
            phrase := _describe_resemblance(catalogue, title_index, liked_index)
        ):
            liked_name = catalogue.titles.names[liked_index]
            return end_sentence(f"You liked {liked_name}, and this is another {phrase}")
        return describe_merits(catalogue, title_index)

    closest_likes = find_closest_likes(catalogue, title_indices, liked_indices)
    return list(map(describe_title, title_indices, closest_likes))


def describe_suggestion(
    catalogue: CatalogueIndex, title_index: int, liked_indices: list[int]
) -> str:
    return describe_suggestions(catalogue, [title_index], liked_indices)[0]
