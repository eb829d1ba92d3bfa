"""Measure parsing: `python -m evaluation.request_parsing SERVER_URL REQUESTS_FILE CATALOGUE_FILE`.

A reply restates the request that it understood, so a labelled genre, year or person counts as
parsed when the reply's text names it. A title counts as resolved when it is a subject of the reply.
Labels that the catalogue lacks, such as the genre "short" or the year "first", are left out.
"""

import argparse
import re
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from statistics import fmean
from typing import Any

from evaluation.datasets import read_rows
from evaluation.replies import DATE, create_reply_fetcher
from nightreel.assistant.schemas import AssistantReply
from nightreel.catalogue.names import build_name_key, normalize_name

# A pattern of labels that name one of the catalogue's genres, and the pattern of its restatement.
GENRE_PATTERNS = {
    "comed|funny": "comed|funny",
    "thriller|suspense": "thriller",
    "^action": "action",
    "sci": "sci-fi",
    "fantas": "fantas",
    "adventure": "adventure",
    "horror|scary": "horror|scary",
    "western|cowboy": "western",
    "^documentar": "documentar",
    "drama": "drama",
    "^war|military": r"\bwar\b",
    "biogra|biopic": "biographical|life stories",
    "crime": "crime",
    "animat|cartoon": "animat",
    "myster": "myster|detective",
    "roman|love": "roman",
    "family|child|kid": "children",
    "musical": "musical",
    "sport": "sport",
    "histor": "histor",
}
RELATIVE_YEAR_PATTERN = re.compile(r"(last|past|this) (?:(\d+) )?(year|decade)")
ABSOLUTE_YEAR_PATTERN = re.compile(r"(after )?(\d{4}|\d0(?= ?s))")
DATED_NAME_PATTERN = re.compile(r"(.+?)\s*(?:\((\d{4})\))?\s*")


@dataclass(frozen=True)
class CatalogueNames:
    person_keys: set[str]
    years_by_title_key: dict[str, list[int]]


def read_catalogue_names(path: Path) -> CatalogueNames:
    names = CatalogueNames(set(), defaultdict(list))
    for title in read_rows(path):
        people = title.get("directors", []) + title.get("cast", [])
        names.person_keys.update(map(build_name_key, people))
        names.years_by_title_key[build_name_key(title["name"])].append(title["year"])
    return names


def find_expected_year(label: str) -> str | None:
    """Return the digits that a restatement of `label` holds."""
    if match := RELATIVE_YEAR_PATTERN.search(normalize_name(label)):
        count = 0 if match[1] == "this" else int(match[2] or 1)
        return str(DATE.year - count * (10 if match[3] == "decade" else 1))
    if match := ABSOLUTE_YEAR_PATTERN.search(label):
        return str(int(match[2]) + bool(match[1]))
    return None


def check_slots(
    slots: dict[str, list[str]], reply: AssistantReply, names: CatalogueNames
) -> Iterator[tuple[str, bool]]:
    for label in slots.get("genre", []):
        patterns = [named for genre, named in GENRE_PATTERNS.items() if re.search(genre, label)]
        if patterns:
            yield "genres", all(re.search(pattern, reply.text.lower()) for pattern in patterns)
    for label in slots.get("year", []):
        if year := find_expected_year(label):
            yield "years", year in reply.text
    for key in map(build_name_key, slots.get("actor", []) + slots.get("director", [])):
        if key in names.person_keys:
            yield "people", key in build_name_key(reply.text) and "can’t find" not in reply.text


def check_titles(
    labels: list[str], reply: AssistantReply, names: CatalogueNames
) -> Iterator[tuple[str, bool]]:
    subjects = [title for title in reply.titles if title.id in reply.subject_title_ids]
    for match in filter(None, map(DATED_NAME_PATTERN.fullmatch, labels)):
        key = build_name_key(match[1])
        years = names.years_by_title_key.get(key, [])
        # Sources disagree by a year on when a title came out.
        expected_years = [year for year in years if abs(year - int(match[2] or year)) <= 1]
        if expected_years:
            found_years = [title.year for title in subjects if build_name_key(title.name) == key]
            yield "titles", not set(found_years).isdisjoint(expected_years)


def check_row(
    row: dict[str, Any], reply: AssistantReply, names: CatalogueNames
) -> list[tuple[str, bool]]:
    slots = row.get("slots", {})
    titles = row.get("mentionedTitles", []) + slots.get("title", [])
    return [*check_slots(slots, reply, names), *check_titles(titles, reply, names)]


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("server_url", help="for example http://127.0.0.1:8000")
    parser.add_argument("requests_file", type=Path)
    parser.add_argument("catalogue_file", type=Path)
    arguments = parser.parse_args()

    fetch_reply = create_reply_fetcher(arguments.server_url)
    names = read_catalogue_names(arguments.catalogue_file)
    results_by_slot: defaultdict[str, list[bool]] = defaultdict(list)
    for row in read_rows(arguments.requests_file):
        for slot, is_correct in check_row(row, fetch_reply(row["text"]), names):
            results_by_slot[slot].append(is_correct)
    for slot, results in sorted(results_by_slot.items()):
        print(f"{slot}: {fmean(results):.3f} ({sum(results)} of {len(results)})")


if __name__ == "__main__":
    main()
