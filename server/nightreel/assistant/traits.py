"""The traits of a title that a reason may name, and their wording."""

from dataclasses import dataclass

from nightreel.assistant.themes import THEMES
from nightreel.index.catalogue_index import CatalogueIndex
from nightreel.index.columns import LabelColumn
from nightreel.index.features import LEAD_CAST_COUNT

MAX_MOOD_COUNT = 2

NOUN_BY_KIND = {
    "comedy": "comedy special",
    "concert": "concert film",
    "theatre": "stage production",
    "documentary": "documentary",
}
PLAIN_NOUN_BY_KIND = {"movie": "film", "series": "series"}
# In both tables the first entry that applies is used.
NOUN_BY_GENRES: dict[tuple[str, ...], str] = {
    ("documentary",): "documentary",
    ("reality",): "reality show",
    ("musical",): "musical",
    ("western",): "western",
    ("sci-fi", "horror"): "horror",
    ("thriller",): "thriller",
    ("adventure",): "adventure",
    ("comedy", "drama"): "comedy drama",
    ("comedy",): "comedy",
    ("mystery",): "mystery",
    ("drama",): "drama",
    ("fantasy",): "fantasy",
    ("romance",): "romance",
}
MODIFIER_BY_GENRE = {
    "animation": "animated",
    "sci-fi": "sci-fi",
    "horror": "horror",
    "war": "war",
    "crime": "crime",
    "fantasy": "fantasy",
    "sport": "sports",
    "romance": "romantic",
    "biography": "biographical",
    "history": "historical",
    "music": "music",
    "action": "action",
    "family": "family",
}
# A mood that a genre implies is left out, which avoids "a funny comedy".
IMPLIED_MOOD_BY_GENRE = {
    "comedy": "funny",
    "romance": "romantic",
    "thriller": "thrilling",
    "horror": "scary",
}


@dataclass(frozen=True)
class SharedTraits:
    """`kind` is None when the kinds differ. Lists keep the order of the first title."""

    kind: str | None
    directors: list[str]
    cast: list[str]
    themes: list[str]
    moods: list[str]
    genres: list[str]


def find_shared_traits(
    catalogue: CatalogueIndex, title_index: int, other_index: int
) -> SharedTraits:
    """Return what two titles have in common. A title shares all of its traits with itself."""

    def intersect_labels(column: LabelColumn, limit: int | None = None) -> list[str]:
        other_labels = column.get_labels(other_index)[:limit]
        return [label for label in column.get_labels(title_index)[:limit] if label in other_labels]

    return SharedTraits(
        kind=next(iter(intersect_labels(catalogue.titles.kinds)), None),
        directors=intersect_labels(catalogue.titles.directors),
        cast=intersect_labels(catalogue.titles.cast, LEAD_CAST_COUNT),
        themes=intersect_labels(catalogue.assistant.stated_themes),
        moods=intersect_labels(catalogue.titles.moods),
        genres=intersect_labels(catalogue.titles.genres),
    )


def _name_genres(traits: SharedTraits, topic: str) -> str:
    if traits.kind in NOUN_BY_KIND:
        return NOUN_BY_KIND[traits.kind]
    genres = set(traits.genres)
    noun = next((noun for key, noun in NOUN_BY_GENRES.items() if genres.issuperset(key)), "")
    # A modifier that the noun or topic repeats is left out: no "war drama about the Cold War".
    used_words = f"{noun} {topic}".lower().split()
    modifiers = [
        word
        for genre, word in MODIFIER_BY_GENRE.items()
        if genre in genres and genre not in used_words
    ]
    if noun:
        return " ".join([*modifiers[:1], noun])
    return " ".join([*modifiers[:2], PLAIN_NOUN_BY_KIND.get(traits.kind or "", "story")])


def describe_traits(traits: SharedTraits, credit: str = "") -> str:
    """Return a noun phrase without an article: "tense thriller from Michael Mann, about a heist".

    `credit` is a phrase such as "from Michael Mann".
    """
    topic = THEMES[traits.themes[0]].topic if traits.themes else ""
    implied_moods = {IMPLIED_MOOD_BY_GENRE.get(genre) for genre in traits.genres}
    moods = [mood for mood in traits.moods if mood not in implied_moods][:MAX_MOOD_COUNT]
    details = ", ".join(filter(None, [credit, topic and f"about {topic}"]))
    return " ".join(filter(None, [", ".join(moods), _name_genres(traits, topic), details]))
