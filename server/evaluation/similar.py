"""Measure similar titles through HTTP: `python -m evaluation.similar SERVER_URL LABELS_FILE`.

Each line of the gzipped JSON Lines file holds a `titleId` and its `relevantTitleIds`.
"""

import argparse
import math
from collections.abc import Collection, Sequence
from pathlib import Path
from statistics import fmean, stdev

import httpx

from evaluation.client import create_client
from evaluation.datasets import read_rows

CUTOFF = 10


def compute_ndcg(ranked_ids: Sequence[str], relevant_ids: Collection[str]) -> float:
    """Return nDCG at `CUTOFF` with binary relevance."""
    discounts = [1 / math.log2(rank + 1) for rank in range(1, CUTOFF + 1)]
    gain = sum(
        discount
        for discount, title_id in zip(discounts, ranked_ids, strict=False)
        if title_id in relevant_ids
    )
    return gain / sum(discounts[: len(relevant_ids)])


def fetch_similar_ids(client: httpx.Client, title_id: str) -> list[str]:
    response = client.get(f"/api/v1/titles/{title_id}/similar", params={"region": "US"})
    return [title["id"] for title in response.raise_for_status().json()["items"]]


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("server_url", help="for example http://127.0.0.1:8000")
    parser.add_argument("labels_file", type=Path)
    arguments = parser.parse_args()

    with create_client(arguments.server_url) as client:
        scores = [
            compute_ndcg(fetch_similar_ids(client, row["titleId"]), row["relevantTitleIds"])
            for row in read_rows(arguments.labels_file)
        ]
    standard_error = stdev(scores) / math.sqrt(len(scores))
    print(
        f"nDCG@{CUTOFF} {fmean(scores):.3f} "
        f"(standard error {standard_error:.3f}, {len(scores)} titles)"
    )


if __name__ == "__main__":
    main()
