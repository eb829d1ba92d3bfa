"""Measure scene identification: `python -m evaluation.scenes SERVER_URL SCENES_FILE`.

Each line of the gzipped JSON Lines file holds a `query`, its `titleId` and perhaps a `headline`.
A description that is not answered with the `identify` intent counts as a miss.
"""

import argparse
from pathlib import Path
from statistics import fmean

from evaluation.datasets import read_rows
from evaluation.replies import ReplyFetcher, create_reply_fetcher


def report_success(fetch_reply: ReplyFetcher, name: str, scenes: list[tuple[str, str]]) -> None:
    is_recognised, is_first, is_guessed = [], [], []
    for text, title_id in scenes:
        reply = fetch_reply(text)
        guesses = reply.subject_title_ids if reply.intent == "identify" else []
        is_recognised.append(reply.intent == "identify")
        is_first.append(title_id in guesses[:1])
        is_guessed.append(title_id in guesses)
    print(
        f"{name}: Success@1 {fmean(is_first):.3f}, Success@3 {fmean(is_guessed):.3f}, "
        f"recognised {fmean(is_recognised):.3f} ({len(scenes)} descriptions)"
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("server_url", help="for example http://127.0.0.1:8000")
    parser.add_argument("scenes_file", type=Path)
    arguments = parser.parse_args()

    fetch_reply = create_reply_fetcher(arguments.server_url)
    rows = read_rows(arguments.scenes_file)
    for field in ("query", "headline"):
        scenes = [(row[field], row["titleId"]) for row in rows if row.get(field)]
        report_success(fetch_reply, field, scenes)


if __name__ == "__main__":
    main()
