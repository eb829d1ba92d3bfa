"""Measure the guide through HTTP: `python -m evaluation.guide SERVER_URL [SEEDS_FILE]`.

Each line of the seeds file holds a title and its expected matches, all as "Name Year":
`Heat 1995 => Thief 1981; Collateral 2004`.
"""

import argparse
import re
from collections import Counter
from pathlib import Path
from statistics import fmean
from typing import Any

import httpx

from evaluation.client import create_client
from nightreel.api.schemas import PAGE_SIZE
from nightreel.catalogue.names import build_name_key
from nightreel.guide.reader import read_notes

COVERED_TITLE_COUNT = 5_000
SIMILAR_TITLE_COUNT = 10
SEED_PATTERN = re.compile(r"(?P<seed>.+) => (?P<matches>.+)")


def fetch_json(client: httpx.Client, path: str, **query: str | int) -> dict[str, Any]:
    response = client.get(f"/api/v1{path}", params={"region": "US", **query})
    body: dict[str, Any] = response.raise_for_status().json()
    return body


def print_coverage(client: httpx.Client) -> None:
    pages = range(1, COVERED_TITLE_COUNT // PAGE_SIZE + 1)
    details = [
        fetch_json(client, f"/titles/{title['id']}")
        for page in pages
        for title in fetch_json(client, "/titles", page=page)["items"]
    ]
    noted = [
        item for item in details if item["pitch"] and item["descriptors"] and item["advisories"]
    ]
    print(f"With a pitch, descriptors and advisories: {len(noted)} of {len(details)} titles")
    print(f"Distinct pitches: {len({item['pitch'] for item in noted})}")

    notes = read_notes()
    note_by_pitch = {note.pitch: note for note in notes}
    leak_count = sum(
        any(scene in str(item) for scene in note.scenes)
        or any(label.lower() in note.spoiler_descriptors for label in item["descriptors"])
        for item in noted
        for note in [note_by_pitch[item["pitch"]]]
    )
    print(f"With the text of a scene, or a spoiler descriptor: {leak_count}")
    print("Verdicts:", dict(Counter(note.review.verdict for note in notes if note.review)))


def is_named(title: dict[str, Any], name_and_year: str) -> bool:
    name, _, year = name_and_year.rpartition(" ")
    keys = map(build_name_key, (title["name"], *title["alternativeNames"]))
    return abs(title["year"] - int(year)) <= 1 and build_name_key(name) in keys


def find_title_id(client: httpx.Client, name_and_year: str) -> str | None:
    titles = fetch_json(client, "/search", text=name_and_year)["items"]
    return next((title["id"] for title in titles if is_named(title, name_and_year)), None)


def print_similar_hits(client: httpx.Client, seeds_path: Path) -> None:
    hit_counts = []
    for line in SEED_PATTERN.finditer(seeds_path.read_text(encoding="utf-8")):
        if not (seed_id := find_title_id(client, line["seed"])):
            print(f"Not in the catalogue: {line['seed']}")
            continue
        titles = fetch_json(client, f"/titles/{seed_id}/similar")["items"][:SIMILAR_TITLE_COUNT]
        matches = line["matches"].split("; ")
        hit_counts.append(sum(any(is_named(title, name) for name in matches) for title in titles))
    print(f"Expected matches in the first ten: {fmean(hit_counts):.2f} ({len(hit_counts)} seeds)")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("server_url", help="for example http://127.0.0.1:8000")
    parser.add_argument("seeds_file", type=Path, nargs="?")
    arguments = parser.parse_args()

    with create_client(arguments.server_url) as client:
        print_coverage(client)
        if arguments.seeds_file:
            print_similar_hits(client, arguments.seeds_file)


if __name__ == "__main__":
    main()
