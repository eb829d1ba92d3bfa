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
        subject = self.get_subject(indices[0])
        namesake = self.find_namesake(subject) if len(indices) > 1 else None
        return replace(subject, namesake_year=namesake.year if namesake else None)

    def find_namesake(self, subject: Subject) -> Subject | None:
        """Return another title of the same name that is well known enough to have a review."""
        others = map(self.get_subject, self.names.find_subjects(subject.name)[:2])
        namesakes = (item for item in others if item.name == subject.name and item.note.review)
        return next((item for item in namesakes if item.index != subject.index), None)

    def find_person(self, text: str) -> str | None:
        """Accept a full name, one famous name, "Nic Cage", or a misspelling."""
        people = self.viewer.catalogue.people
        key = build_person_key(SUFFIX_PATTERN.sub("", text)).decode()
        index = people.find_person(key) if " " in key else None
        if index is None and key:
            first, _, rest = key.partition(" ")
            span = find_key_range(people.search_keys, key[:2].encode(), is_prefix=True)
            keys = [item.decode() for item in people.search_keys[span].tolist()]
            # "Nic Cage" shortens a first name, and "Denzel" omits a surname.
            start, end = (first, f" {rest} ") if rest else (f"{first} ", " ")
            matches = {k for k in keys if f"{k} ".startswith(start) and f"{k} ".endswith(end)}
            matches = matches or {find_closest_key(key, keys) or ""}
            indices = people.search_person_indices[span][[item in matches for item in keys]]
            index = max(indices.tolist(), key=people.vote_counts.__getitem__, default=None)
        return None if index is None else people.names.get_value(index).decode()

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
