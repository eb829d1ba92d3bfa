"""Fit the assistant's term weights: `python -m evaluation.fit_term_weights SCENE_TRAIN_FILE`.

A term's weight is the Robertson-Spärck Jones log odds ratio between its rate in the right plot,
given that a description uses it, and its rate in any plot. Nothing is learnt per title.
"""

import argparse
import math
from collections import Counter
from pathlib import Path

from evaluation.datasets import read_rows
from nightreel import assistant
from nightreel.assistant.terms import WEIGHTS_FILE_NAME, extract_terms

OUTPUT_PATH = Path(assistant.__file__).parent / "data" / WEIGHTS_FILE_NAME
HEADER = """\
# term, weight, number of training descriptions that use it
# Written by `python -m evaluation.fit_term_weights` from Reddit-TOMT (Bhargav et al.) and
# Wikipedia plots (CC BY-SA).
"""
PRIOR_MATCH_RATE = 0.2
PRIOR_STRENGTH = 10
# The odds of a term in nearly every plot, such as "the", are too unstable to compare.
MAX_RATE = 0.9
MIN_DESCRIPTION_COUNT = 3
MIN_PLOT_COUNT = 8


def compute_log_odds(probability: float) -> float:
    capped = min(probability, MAX_RATE)
    return math.log(capped / (1 - capped))


def compute_weight(match_count: int, description_count: int, plot_rate: float) -> float:
    prior_rate = PRIOR_MATCH_RATE + (1 - PRIOR_MATCH_RATE) * plot_rate
    match_rate = (match_count + PRIOR_STRENGTH * prior_rate) / (description_count + PRIOR_STRENGTH)
    return max(0, compute_log_odds(match_rate) - compute_log_odds(plot_rate))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("scene_train_file", type=Path)
    rows = read_rows(parser.parse_args().scene_train_file)

    terms_by_plot = {row["plot"]: set(extract_terms(row["plot"])) for row in rows}
    plot_counts = Counter(term for terms in terms_by_plot.values() for term in terms)
    description_counts: Counter[str] = Counter()
    match_counts: Counter[str] = Counter()
    for row in rows:
        terms = set(extract_terms(row["query"]))
        description_counts.update(terms)
        match_counts.update(terms & terms_by_plot[row["plot"]])

    lines = []
    for term in sorted(description_counts | plot_counts):
        count = description_counts[term]
        if count >= MIN_DESCRIPTION_COUNT or plot_counts[term] >= MIN_PLOT_COUNT:
            plot_rate = (plot_counts[term] + 0.5) / (len(terms_by_plot) + 1)
            lines.append(
                f"{term}\t{compute_weight(match_counts[term], count, plot_rate):.2f}\t{count}\n"
            )
    OUTPUT_PATH.write_text(HEADER + "".join(lines), encoding="utf-8")
    print(f"Wrote {len(lines)} term weights to {OUTPUT_PATH}")


if __name__ == "__main__":
    main()
