"""Finds the title that a viewer named.

A subject is a catalogue title, by its index, or after those a guide note that no feed has.
"""

import re
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from rapidfuzz import fuzz, process

from nightreel.assistant.terms import count_descriptions, extract_terms
from nightreel.catalogue.names import build_name_key, normalize_name
from nightreel.index.key_table import KeyTable, build_key_table

MIN_TYPO_SIMILARITY = 86
MIN_TYPO_LENGTH = 5
MAX_YEAR_DIFFERENCE = 1
# A single word that more descriptions use is too common to stand for a longer name.
MAX_PARTIAL_WORD_COUNT = 20
YEAR_PATTERN = re.compile(r"(?P<name>.+?)\W+(?:from )?(?P<year>(?:19|20)\d\d)\W*")


@dataclass(frozen=True)
class NamedSubject:
    index: int
    name: str
    year: int
    other_names: Sequence[str]
    franchise: str | None
    is_well_known: bool


@dataclass(frozen=True)
class NameIndex:
    years: list[int]
    subjects_by_key: KeyTable
    """Best known first."""
    well_known_keys_by_initial: dict[str, list[str]]
    well_known_lines: str
    """One line for each well-known name, best known first: its words between spaces, a tab and
    its subject index."""

    def find_subjects(self, text: str) -> list[int]:
        """Return the subjects with that name, and that year if `text` ends with one."""
        if subjects := self.subjects_by_key.get_values(build_name_key(text)):
            return subjects
        if match := YEAR_PATTERN.fullmatch(text):
            year = int(match["year"])
            subjects = self.find_subjects(match["name"])
            subjects = sorted(subjects, key=lambda index: self.years[index] != year)
            return [
                index for index in subjects if abs(self.years[index] - year) <= MAX_YEAR_DIFFERENCE
            ][:1]
        return self._find_by_part(text) or self._find_misspelt(build_name_key(text))

    def _find_by_part(self, text: str) -> list[int]:
        """Find "My Neighbor Totoro" from "totoro"."""
        terms = extract_terms(text)
        is_distinctive = any(count_descriptions(term) <= MAX_PARTIAL_WORD_COUNT for term in terms)
        if not is_distinctive and len(terms) < 3:
            return []
        position = self.well_known_lines.find(f" {normalize_name(text)} ")
        if position < 0:
            return []
        line = self.well_known_lines[position : self.well_known_lines.index("\n", position)]
        return [int(line.partition("\t")[2])]

    def _find_misspelt(self, key: str) -> list[int]:
        match = find_closest_key(key, self.well_known_keys_by_initial.get(key[:1], []))
        # "Toy Story 3" is not a misspelling of "Toy Story 2".
        is_same_number = match and re.findall(r"\d", match) == re.findall(r"\d", key)
        return self.subjects_by_key.get_values(match) if match and is_same_number else []


def find_closest_key(key: str, keys: Sequence[str]) -> str | None:
    match = process.extractOne(key, keys, scorer=fuzz.ratio, score_cutoff=MIN_TYPO_SIMILARITY)
    return match[0] if match and len(key) >= MIN_TYPO_LENGTH else None


def group_by_initial(keys: Iterable[str]) -> dict[str, list[str]]:
    keys_by_initial = defaultdict(list)
    for key in filter(None, dict.fromkeys(keys)):
        keys_by_initial[key[0]].append(key)
    return dict(keys_by_initial)


def list_short_names(subject: NamedSubject) -> list[str]:
    parts = subject.name.split(": ") if ": " in subject.name else []
    return [*subject.other_names, *parts]


def build_name_index(subjects: Sequence[NamedSubject]) -> NameIndex:
    """`subjects` come best known first."""
    well_known = [subject for subject in subjects if subject.is_well_known]
    well_known_names = [(subject.name, subject) for subject in well_known]
    # A franchise's name means its first title.
    by_year = sorted(well_known, key=lambda subject: subject.year)
    well_known_names += [(subject.franchise, subject) for subject in by_year if subject.franchise]
    well_known_names += [(name, item) for item in well_known for name in list_short_names(item)]
    other_names = [
        (name, subject)
        for subject in subjects
        if not subject.is_well_known
        for name in (subject.name, *subject.other_names)
    ]
    pairs = ((build_name_key(name), item.index) for name, item in well_known_names + other_names)
    return NameIndex(
        years=[subject.year for subject in sorted(subjects, key=lambda subject: subject.index)],
        subjects_by_key=build_key_table((key, index) for key, index in pairs if key),
        well_known_keys_by_initial=group_by_initial(
            build_name_key(name) for name, _ in well_known_names
        ),
        well_known_lines="".join(
            f" {normalize_name(subject.name)} \t{subject.index}\n" for subject in well_known
        ),
    )
