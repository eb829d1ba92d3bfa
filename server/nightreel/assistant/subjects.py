"""The titles that a conversation can be about: the catalogue's, and those only in the guide."""

import re
from collections.abc import Collection, Iterable
from dataclasses import dataclass, field, replace

from nightreel.assistant.name_index import NameIndex, find_closest_key
from nightreel.assistant.terms import extract_terms
from nightreel.catalogue.schemas import Title
from nightreel.index.people import build_person_key, find_key_range
from nightreel.index.subjects import PublicNote, SubjectTable
from nightreel.recommendations.viewer import Viewer

# A namesake with fewer votes is too obscure to mention.
MIN_NAMESAKE_VOTE_COUNT = 50_000
BEST_KNOWN_TITLE_COUNT = 2
SUFFIX_PATTERN = re.compile(r"(['’]s| brothers| sisters)$", re.IGNORECASE)


@dataclass(frozen=True)
class Subject:
    index: int
    name: str
    year: int
    note: PublicNote
    title: Title | None
    """None when no feed has it."""
    namesake_year: int | None = None
    """The year of another well-known title that the viewer's words could have meant."""

    @property
    def key(self) -> str:
        """Identifies the subject in every catalogue version."""
        return self.title.id if self.title else f"{self.name} ({self.year})"

    @property
    def moods(self) -> list[str]:
        return self.title.moods if self.title else []


@dataclass(frozen=True)
class SubjectFinder:
    viewer: Viewer
    _subject_by_index: dict[int, Subject] = field(default_factory=dict)

    @property
    def table(self) -> SubjectTable:
        return self.viewer.catalogue.subjects

    @property
    def names(self) -> NameIndex:
        return self.viewer.catalogue.assistant.names

    @property
    def latest_year(self) -> int:
        """The year from which "recent" counts back."""
        today = self.viewer.context.date
        return min(int(self.viewer.titles.years.max(initial=0)) or today.year, today.year)

    def get_subject(self, index: int) -> Subject:
        if index not in self._subject_by_index:
            self._subject_by_index[index] = Subject(
                index=index,
                name=self.table.names[index],
                year=int(self.table.years[index]),
                note=self.table.get_note(index),
                title=self.viewer.get_title(index) if index < self.viewer.titles.count else None,
            )
        return self._subject_by_index[index]

    def find_by_keys(self, keys: Iterable[str]) -> list[Subject]:
        index_by_id = self.viewer.titles.index_by_id
        subjects = (
            self.get_subject(index_by_id[key]) if key in index_by_id else self.find_by_name(key)
            for key in keys
            if key in index_by_id or key.endswith(")")
        )
        return [subject for subject in subjects if subject]

    def find_by_name(self, text: str, preferred_indices: Collection[int] = ()) -> Subject | None:
        indices = self.names.find_subjects(text)
        if preferred := [index for index in indices if index in preferred_indices]:
            return self.get_subject(preferred[0])
        if not indices:
            return None
        subject, *others = map(self.get_subject, indices[:2])
        namesake_years = [
            other.year
            for other in others
            if other.name == subject.name
            and other.title
            and (other.title.vote_count or 0) >= MIN_NAMESAKE_VOTE_COUNT
        ]
        return replace(subject, namesake_year=namesake_years[0]) if namesake_years else subject

    def find_person(self, text: str) -> str | None:
        """Accept a full name, a famous surname, or a misspelling of either."""
        people = self.viewer.catalogue.people
        key = build_person_key(SUFFIX_PATTERN.sub("", text))
        if people.find_person(key.decode()) is None:
            span = find_key_range(people.search_keys, key[:1], is_prefix=True)
            famous_keys = people.search_keys[span].astype(str).tolist()
            is_famous = key.decode() in famous_keys
            key = key if is_famous else (find_closest_key(key.decode(), famous_keys) or "").encode()
        indices = people.search_people(key.decode(), allows_partial_name=True)
        return people.names.get_value(indices[0]).decode() if indices else None

    def is_indexed_phrase(self, text: str) -> bool:
        """Return whether some title's descriptors or text have every word of `text`."""
        terms = self.viewer.catalogue.assistant.phrases.text_terms.column_by_term
        return all(term in terms for term in extract_terms(text))

    def list_best_known(self, person_name: str) -> list[Subject]:
        people = self.viewer.catalogue.people
        index = people.find_person(self.find_person(person_name) or "")
        title_indices = [] if index is None else people.get_title_indices(index)
        return list(map(self.get_subject, title_indices[:BEST_KNOWN_TITLE_COUNT]))

    def list_shared_descriptors(self, subject: Subject, other: Subject) -> list[str]:
        descriptors = self.table.list_shared_descriptors(subject.index, other.index)
        return list(map(self.table.format_descriptor, descriptors))
