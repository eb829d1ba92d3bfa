"""Our own list of themes, the only subject matter that a reason may name."""

import tomllib
from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from importlib.resources import files

from nightreel.catalogue.names import split_words
from nightreel.index.records import TitleRecord


@dataclass(frozen=True)
class Theme:
    """One table of `themes.toml`, which documents the fields."""

    id: str
    topic: str
    genres: frozenset[str]
    phrases: tuple[str, ...]
    tags: tuple[str, ...]
    is_guarded: bool

    @property
    def terms(self) -> tuple[str, ...]:
        return self.phrases + self.tags


def _load_themes() -> dict[str, Theme]:
    tables = tomllib.loads(files(__package__).joinpath("themes.toml").read_text("utf-8"))
    return {
        theme_id: Theme(
            id=theme_id,
            topic=table["topic"],
            genres=frozenset(table.get("genres", ())),
            phrases=tuple(table["phrases"]),
            tags=tuple(table.get("tags", ())),
            is_guarded=table.get("is_guarded", False),
        )
        for theme_id, table in tables.items()
    }


THEMES = _load_themes()
MIN_EVIDENCE_COUNT = 2
MAX_STATED_THEME_COUNT = 2

_THEME_ID_BY_TERM = {term: theme.id for theme in THEMES.values() for term in theme.terms}
_THEME_ID_BY_PHRASE = {phrase: theme.id for theme in THEMES.values() for phrase in theme.phrases}
_PHRASE_FIRST_WORDS = {phrase.split()[0] for phrase in _THEME_ID_BY_PHRASE}
_MAX_PHRASE_WORD_COUNT = max(len(phrase.split()) for phrase in _THEME_ID_BY_PHRASE)


def find_overview_themes(overview: str) -> list[str]:
    """Return the ids of the themes with a phrase in `overview`, in order of appearance."""
    words = split_words(overview)
    phrases = (
        " ".join(words[start : start + length])
        for start, word in enumerate(words)
        if word in _PHRASE_FIRST_WORDS
        for length in range(1, _MAX_PHRASE_WORD_COUNT + 1)
    )
    return [_THEME_ID_BY_PHRASE[phrase] for phrase in phrases if phrase in _THEME_ID_BY_PHRASE]


def find_keyword_themes(keywords: Iterable[str]) -> list[str]:
    """Return the ids of the themes with a term that equals one of `keywords`."""
    terms = (" ".join(split_words(keyword)) for keyword in keywords)
    return [_THEME_ID_BY_TERM[term] for term in terms if term in _THEME_ID_BY_TERM]


def select_stated_themes(
    overview_themes: Sequence[str], keyword_themes: Sequence[str], genres: Sequence[str]
) -> list[str]:
    """Return the themes that a reason may name, best supported first.

    One mention can be in passing, so a theme needs a second one, or a genre that expects it.
    """
    evidence_counts = Counter([*keyword_themes, *overview_themes])
    for theme_id in evidence_counts:
        theme = THEMES[theme_id]
        is_possible_twist = theme.is_guarded and theme_id not in overview_themes
        if is_possible_twist or (theme.genres and theme.genres.isdisjoint(genres)):
            evidence_counts[theme_id] = 0
        elif theme.genres:
            evidence_counts[theme_id] += 1
    return [
        theme_id
        for theme_id, count in evidence_counts.most_common(MAX_STATED_THEME_COUNT)
        if count >= MIN_EVIDENCE_COUNT
    ]


def list_themes(record: TitleRecord) -> list[str]:
    return find_overview_themes(record.overview or "") + find_keyword_themes(record.keywords)


def list_stated_themes(record: TitleRecord) -> list[str]:
    overview_themes = find_overview_themes(record.overview or "")
    keyword_themes = find_keyword_themes(record.keywords)
    return select_stated_themes(overview_themes, keyword_themes, record.genres)
