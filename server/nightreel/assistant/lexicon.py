"""Finds what a phrase names in `data/lexicon.toml`: a genre, a kind, an origin and so on."""

from collections.abc import Iterable
from typing import Generic, Literal, TypeVar

from pydantic import BaseModel, Field
from rapidfuzz import fuzz, process

from nightreel.assistant.resources import read_toml
from nightreel.assistant.terms import build_phrase_key, count_descriptions
from nightreel.catalogue.platforms import PLATFORMS_BY_ID
from nightreel.guide.schemas import ContentNotice

MIN_TYPO_SIMILARITY = 82
MIN_TYPO_LENGTH = 5
MAX_SEARCHED_WORD_COUNT = 40

ContentScale = Literal["violence", "gore", "scares", "sex", "language"]


class Entry(BaseModel):
    id: str
    label: str = ""
    phrases: str = ""

    @property
    def name(self) -> str:
        return self.label or self.id


class Kind(Entry):
    kind: str | None = None
    """For a subtype such as "sitcom", the kind that it belongs to."""
    genre: str | None = None


class Origin(Entry):
    languages: list[str] = Field(default_factory=list)
    countries: list[str] = Field(default_factory=list)
    is_complement: bool = False


class ContentTopic(Entry):
    scales: list[ContentScale] = Field(default_factory=list)
    notices: list[ContentNotice] = Field(default_factory=list)
    is_adult: bool = True


class Company(Entry):
    descriptor: str


EntryType = TypeVar("EntryType", bound=Entry)


class Section(Generic[EntryType]):
    def __init__(self, entries: Iterable[EntryType]) -> None:
        self.entry_by_id = {entry.id: entry for entry in entries}
        self.entry_by_key = {
            build_phrase_key(phrase): entry
            for entry in self.entry_by_id.values()
            for phrase in (entry.id, *entry.phrases.split(","))
            if phrase
        }

    def find_exact_entry(self, text: str) -> EntryType | None:
        return self.entry_by_key.get(build_phrase_key(text))

    def find_entry(self, text: str) -> EntryType | None:
        """Return the entry of the longest phrase in `text`, or else of a misspelt word."""
        stems = build_phrase_key(text).split()[:MAX_SEARCHED_WORD_COUNT]
        for length in range(len(stems), 0, -1):
            for start in range(len(stems) - length + 1):
                if entry := self.entry_by_key.get(" ".join(stems[start : start + length])):
                    return entry
        for stem in stems:
            if len(stem) >= MIN_TYPO_LENGTH and count_descriptions(stem) == 0:
                keys = list(self.entry_by_key)
                if match := process.extractOne(
                    stem, keys, scorer=fuzz.ratio, score_cutoff=MIN_TYPO_SIMILARITY
                ):
                    return self.entry_by_key[match[0]]
        return None


_TABLES = read_toml("lexicon.toml")

GENRES = Section(map(Entry.model_validate, _TABLES["genres"]))
KINDS = Section(map(Kind.model_validate, _TABLES["kinds"]))
ORIGINS = Section(map(Origin.model_validate, _TABLES["origins"]))
CONTENT_TOPICS = Section(map(ContentTopic.model_validate, _TABLES["content_topics"]))
AVAILABILITY_CHANGES = Section(map(Entry.model_validate, _TABLES["availability_changes"]))
COMPANY = Section(map(Company.model_validate, _TABLES["company"]))
LIMIT_NAMES = Section(map(Entry.model_validate, _TABLES["limit_names"]))
PLATFORMS = Section(
    Entry(
        id=platform.id,
        label=platform.name,
        phrases=f"{platform.name},{_TABLES['platform_phrases'].get(platform.id, '')}",
    )
    for platform in PLATFORMS_BY_ID.values()
)

WORD_CLASS_BY_KEY = {
    build_phrase_key(phrase): word_class
    for word_class, phrases in _TABLES["word_classes"].items()
    for phrase in phrases.split(",")
}
SECTION_BY_KEY = {
    key: section_name
    for section_name, keys in (
        ("company", COMPANY.entry_by_key),
        ("content", CONTENT_TOPICS.entry_by_key),
        ("platform", PLATFORMS.entry_by_key),
        ("origin", ORIGINS.entry_by_key),
        ("genre", GENRES.entry_by_key),
        ("kind", KINDS.entry_by_key),
    )
    for key in keys
}


def find_content_topic(text: str) -> ContentTopic | None:
    topic = CONTENT_TOPICS.find_entry(text)
    return topic if topic and (topic.scales or topic.notices) else None
