"""Measure matching through HTTP: `python -m evaluation.history SERVER_URL FEED_FILE --seed N`.

The rows are drawn from the feed. Against a server that lacks those titles, every match is wrong,
which measures false matches.
"""

import argparse
import csv
import time
from collections import Counter
from collections.abc import Sequence
from pathlib import Path

import httpx

from evaluation.client import create_client
from evaluation.datasets import read_rows
from evaluation.history_export import ExportRow, generate_export
from nightreel.history.schemas import (
    MAX_QUERY_COUNT,
    TitleMatch,
    TitleMatchList,
    TitleMatchRequest,
)

OUTCOMES = ("matched", "wrong", "needs a choice", "not found")


def fetch_matches(client: httpx.Client, rows: Sequence[ExportRow]) -> list[TitleMatch]:
    matches = []
    for start in range(0, len(rows), MAX_QUERY_COUNT):
        queries = [row.query for row in rows[start : start + MAX_QUERY_COUNT]]
        body = TitleMatchRequest(region="US", queries=queries).model_dump()
        response = client.post("/api/v1/titles/matches", json=body).raise_for_status()
        matches += TitleMatchList.model_validate_json(response.content).items
    return matches


def classify_match(row: ExportRow, match: TitleMatch) -> str:
    if not match.candidates:
        return "not found"
    if not match.is_confident or len(match.candidates) > 1:
        return "needs a choice"
    return "matched" if match.candidates[0].id == row.title_id else "wrong"


def write_imdb_ratings(rows: Sequence[ExportRow], path: Path) -> None:
    """Write the one format that can hold both rows with an id and rows without."""
    with path.open("w", encoding="utf-8", newline="") as file:
        writer = csv.writer(file)
        writer.writerow(["Const", "Your Rating", "Title", "Year"])
        for index, row in enumerate(rows):
            writer.writerow([row.query.imdb_id, index % 10 + 1, row.query.name, row.query.year])


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("server_url", help="for example http://127.0.0.1:8000")
    parser.add_argument("feed_file", type=Path)
    parser.add_argument("--seed", type=int, required=True)
    parser.add_argument("--row-count", type=int, default=5000)
    parser.add_argument("--output", type=Path, help="also write the export as a CSV file")
    parser.add_argument("--verbose", action="store_true", help="list the rows that did not match")
    arguments = parser.parse_args()

    rows = generate_export(read_rows(arguments.feed_file), arguments.row_count, arguments.seed)
    if arguments.output:
        write_imdb_ratings(rows, arguments.output)
    with create_client(arguments.server_url) as client:
        start_time = time.perf_counter()
        matches = fetch_matches(client, rows)
        elapsed_seconds = time.perf_counter() - start_time

    outcomes = list(map(classify_match, rows, matches))
    if arguments.verbose:
        for row, match, outcome in zip(rows, matches, outcomes, strict=True):
            if outcome != "matched":
                candidates = [(title.name, title.year) for title in match.candidates]
                print(outcome, row.query, row.differences, candidates, sep="\t")
    counts = Counter(outcomes)
    for outcome in OUTCOMES:
        print(f"{outcome}: {counts[outcome]} ({counts[outcome] / len(rows):.2%})")
    print(f"{len(rows)} rows in {elapsed_seconds:.1f} s")


if __name__ == "__main__":
    main()
