"""Measure suggestions: `python -m evaluation.requests SERVER_URL REQUESTS_FILE`.

Each line of the gzipped JSON Lines file holds a request's `text` and its `answerTitleIds`. The
server answers with whatever it is configured with, so this also scores a language model.
"""

import argparse
from pathlib import Path
from statistics import fmean

from evaluation.datasets import read_rows
from evaluation.replies import create_reply_fetcher

SHOWN_CARD_COUNT = 3


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("server_url", help="for example http://127.0.0.1:8000")
    parser.add_argument("requests_file", type=Path)
    arguments = parser.parse_args()

    fetch_reply = create_reply_fetcher(arguments.server_url)
    rows = read_rows(arguments.requests_file)
    replies = [fetch_reply(row["text"]) for row in rows]
    hits = [
        any(card.title_id in row["answerTitleIds"] for card in reply.cards[:SHOWN_CARD_COUNT])
        for row, reply in zip(rows, replies, strict=True)
        if len(row["answerTitleIds"]) >= SHOWN_CARD_COUNT
    ]
    print(f"Hit@3 {fmean(hits):.3f} on {len(hits)} requests with three or more answers")
    print(
        f"Of all {len(rows)} rows, "
        f"{fmean(len(reply.cards) >= SHOWN_CARD_COUNT for reply in replies):.3f} got three cards, "
        f"and {fmean(reply.intent == 'identify' for reply in replies):.3f} were read as a scene"
    )


if __name__ == "__main__":
    main()
