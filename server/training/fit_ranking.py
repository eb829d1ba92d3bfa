"""Fit the ranking weights: `python -m training.fit_ranking`.

`DATABASE_URL` must name a database that holds a large catalogue. The weights maximise the
probability of each request's answers under a softmax over its pool.
"""

import datetime
import json
from collections.abc import Iterator
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from scipy.optimize import minimize
from scipy.special import log_softmax

from nightreel.api.schemas import RecommendationRequest, ViewerContext
from nightreel.assistant.dialogue.conversation import Conversation
from nightreel.assistant.dialogue.dispatch import apply_reading
from nightreel.assistant.limits import build_limit_masks
from nightreel.assistant.ranking.features import Features, build_pool
from nightreel.assistant.ranking.preferences import read_preferences
from nightreel.assistant.ranking.suggestions import WEIGHTS_FILE_NAME, measure_length
from nightreel.assistant.resources import DATA_DIRECTORY
from nightreel.assistant.state import ConversationState
from nightreel.assistant.subjects import SubjectFinder
from nightreel.assistant.understanding.reader import load_reader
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
    length: float
    answer_shares: Vector


def build_samples(catalogue: CatalogueIndex, examples: list[Example]) -> Iterator[Sample]:
    """Every title is a candidate, whether or not it streams."""
    titles = catalogue.titles
    viewer = Viewer(catalogue, RecommendationRequest(context=CONTEXT, excluded_title_ids=[]))
    for example in examples:
        finder, state = SubjectFinder(viewer), ConversationState()
        apply_reading(Conversation(finder, state), load_reader().read_message(example.text))
        state.criteria = [item for item in state.criteria if item.type != "platform"]
        is_named = titles.build_mask(titles.find_indices(state.named_title_ids))
        candidates = build_limit_masks(viewer, state).combine_limits() & ~is_named
        pool = build_pool(catalogue, read_preferences(finder, state), candidates, titles.quality)
        answers = filter(None, map(finder.find_by_name, example.answers))
        is_answer = np.isin(pool.title_indices, [answer.index for answer in answers])
        if is_answer.any():
            yield Sample(pool.features, measure_length(state), is_answer / is_answer.sum())


def fit_weights(samples: list[Sample]) -> dict[str, list[float]]:
    """Return each feature's weight for a short request and for a long one."""
    names = sorted({name for sample in samples for name in sample.features})
    matrices = []
    for sample in samples:
        matrix = np.array([sample.features.get(name, 0 * sample.answer_shares) for name in names])
        matrices.append(np.vstack([matrix, matrix * (sample.length - 0.5)]))

    def compute_loss(weights: Vector) -> tuple[float, Vector]:
        loss, gradient = 0.0, np.zeros_like(weights)
        for matrix, sample in zip(matrices, samples, strict=True):
            log_probabilities = log_softmax(weights @ matrix)
            loss -= float(sample.answer_shares @ log_probabilities)
            gradient += matrix @ (np.exp(log_probabilities) - sample.answer_shares)
        penalty = L2_PENALTY * float(weights @ weights)
        return loss / len(samples) + penalty, gradient / len(samples) + 2 * L2_PENALTY * weights

    result = minimize(compute_loss, np.zeros(2 * len(names)), jac=True, method="L-BFGS-B")
    print(f"Loss {result.fun:.3f} on {len(samples)} requests")
    means, slopes = result.x.reshape(2, -1)
    pairs = np.column_stack([means - slopes / 2, means + slopes / 2])
    return dict(zip(names, pairs.round(3).tolist(), strict=True))


def fit_ranking(catalogue: CatalogueIndex) -> None:
    examples = [example for example in read_examples("requests") if example.is_reserved]
    weights = fit_weights(list(build_samples(catalogue, examples)))
    lines = [f"  {json.dumps(name)}: {pair}" for name, pair in weights.items()]
    (DATA_DIRECTORY / WEIGHTS_FILE_NAME).write_text("{\n" + ",\n".join(lines) + "\n}\n")


if __name__ == "__main__":
    fit_ranking(build_services(load_settings()).catalogue.get_index())
