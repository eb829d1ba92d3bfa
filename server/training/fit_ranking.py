"""Fit the ranking weights: `python -m training.fit_ranking`.

`DATABASE_URL` must name a database that holds a large catalogue. The weights maximise the
probability of each request's answers under a softmax over its pool.
"""

import datetime
import json
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from scipy.optimize import minimize
from scipy.special import log_softmax

from nightreel.api.schemas import RecommendationRequest, ViewerContext
from nightreel.assistant.catalogue_index import ANSWER_COUNTS_FILE_NAME
from nightreel.assistant.dialogue.conversation import Conversation
from nightreel.assistant.dialogue.dispatch import apply_reading
from nightreel.assistant.limits import build_limit_masks
from nightreel.assistant.ranking.features import Features, build_pool
from nightreel.assistant.ranking.preferences import list_wanted_phrases
from nightreel.assistant.ranking.suggestions import WEIGHTS_FILE_NAME
from nightreel.assistant.resources import DATA_DIRECTORY
from nightreel.assistant.state import ConversationState
from nightreel.assistant.subjects import SubjectFinder
from nightreel.assistant.understanding.reader import collect_spans
from nightreel.assistant.understanding.reading import Reading
from nightreel.assistant.understanding.tokens import split_tokens
from nightreel.bootstrap import build_services
from nightreel.index.catalogue_index import CatalogueIndex
from nightreel.recommendations.viewer import Viewer
from nightreel.settings import load_settings
from training.corpus import Example, read_examples

L2_PENALTY = 0.0005
CONTEXT = ViewerContext(
    liked_title_ids=[],
    watched_title_ids=[],
    platform_ids=[],
    region="US",
    bundle_route=False,
    date=datetime.date.today(),
    weekday="monday",
    season="spring",
)

Vector = NDArray[np.float64]


@dataclass(frozen=True)
class Sample:
    features: Features
    answer_shares: Vector


def build_samples(catalogue: CatalogueIndex, examples: list[Example]) -> Iterator[Sample]:
    """Every title with a note is a candidate, whether or not it streams."""
    titles = catalogue.titles
    viewer = Viewer(catalogue, RecommendationRequest(context=CONTEXT, excluded_title_ids=[]))
    for example in examples:
        finder, state, tokens = (
            SubjectFinder(viewer),
            ConversationState(),
            split_tokens(example.text),
        )
        spans = collect_spans(example.text, tokens, example.tag_tokens(tokens), [1] * len(tokens))
        apply_reading(Conversation(finder, state), Reading(example.text, example.intent, spans))
        state.criteria = [item for item in state.criteria if item.type != "platform"]
        is_named = titles.build_mask(titles.find_indices(state.named_title_ids))
        candidates = (
            build_limit_masks(viewer, state).combine_limits()
            & ~is_named
            & titles.descriptors.is_present
        )
        seeds = finder.find_by_keys(item.value for item in state.select_criteria("title"))
        pool = build_pool(catalogue, list_wanted_phrases(state), seeds, candidates, titles.quality)
        answers = filter(None, map(finder.find_by_name, example.answers))
        is_answer = np.isin(pool.title_indices, [answer.index for answer in answers])
        # A request's own answers must not count towards the prior that predicts them.
        counts = catalogue.assistant.answer_counts[pool.title_indices]
        pool.features["prior_answer_count"] = np.log1p(np.maximum(counts - is_answer, 0))
        if is_answer.any():
            yield Sample(pool.features, is_answer / is_answer.sum())


def fit_weights(samples: list[Sample]) -> dict[str, float]:
    names = sorted({name for sample in samples for name in sample.features})
    matrices = [
        np.array([sample.features.get(name, 0 * sample.answer_shares) for name in names])
        for sample in samples
    ]

    def compute_loss(weights: Vector) -> tuple[float, Vector]:
        loss, gradient = 0.0, np.zeros(len(names))
        for matrix, sample in zip(matrices, samples, strict=True):
            log_probabilities = log_softmax(weights @ matrix)
            loss -= float(sample.answer_shares @ log_probabilities)
            gradient += matrix @ (np.exp(log_probabilities) - sample.answer_shares)
        penalty = L2_PENALTY * float(weights @ weights)
        return loss / len(samples) + penalty, gradient / len(samples) + 2 * L2_PENALTY * weights

    result = minimize(compute_loss, np.zeros(len(names)), jac=True, method="L-BFGS-B")
    return dict(zip(names, result.x.round(3).tolist(), strict=True))


def main() -> None:
    examples = read_examples("requests")
    counts = Counter(answer for example in examples for answer in example.answers)
    counts_json = json.dumps(counts, indent=0, sort_keys=True, ensure_ascii=False)
    (DATA_DIRECTORY / ANSWER_COUNTS_FILE_NAME).write_text(counts_json + "\n", "utf-8")
    catalogue = build_services(load_settings()).catalogue.get_index()
    samples = list(build_samples(catalogue, examples))
    weights = fit_weights(samples)
    (DATA_DIRECTORY / WEIGHTS_FILE_NAME).write_text(json.dumps(weights, indent=2) + "\n")
    print(f"Fitted {len(weights)} weights on {len(samples)} requests")


if __name__ == "__main__":
    main()
