"""A linear classifier and linear-chain tagger over the weights that `training` fits."""

import json
from collections.abc import Mapping, Sequence
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

TRANSITION_PREFIX = "previous="
UNKNOWN_FEATURE_ROW = 0


def read_weights(path: Path) -> tuple[list[str], str, NDArray[np.float32]]:
    """Return the labels, the JSON list of the features, and a row of zeros plus one per feature.

    The features are one string because the parsed keys would keep all the parser's memory in use.
    """
    weights_by_feature: dict[str, dict[str, float]] = json.loads(path.read_bytes())
    labels = sorted({label for row in weights_by_feature.values() for label in row})
    column_by_label = {label: column for column, label in enumerate(labels)}
    weights = np.zeros((len(weights_by_feature) + 1, len(labels)), np.float32)
    for row, weight_by_label in enumerate(weights_by_feature.values(), start=1):
        for label, weight in weight_by_label.items():
            weights[row, column_by_label[label]] = weight
    return labels, json.dumps(list(weights_by_feature)), weights


class LinearModel:
    """Reads a JSON object of each feature's weight for each label."""

    def __init__(self, path: Path) -> None:
        self.labels, features_json, self._weights = read_weights(path)
        features: list[str] = json.loads(features_json)
        self._row_by_feature = {name: row for row, name in enumerate(features, start=1)}
        transitions = self._get_weights([TRANSITION_PREFIX + label for label in self.labels])
        self._transition_odds = np.exp(transitions, dtype=np.float64)

    def _get_weights(self, features: Sequence[str]) -> NDArray[np.float32]:
        rows = [self._row_by_feature.get(name, UNKNOWN_FEATURE_ROW) for name in features]
        return self._weights[rows]

    def compute_probabilities(self, features: Mapping[str, float]) -> dict[str, float]:
        scores = np.array(list(features.values())) @ self._get_weights(list(features))
        odds = np.exp(scores - scores.max())
        return dict(zip(self.labels, (odds / odds.sum()).tolist(), strict=True))

    def compute_marginals(self, sequence: Sequence[Sequence[str]]) -> NDArray[np.float64]:
        """Return each item's probability of each of `labels`, by the forward-backward algorithm."""
        scores = np.array([self._get_weights(item).sum(axis=0) for item in sequence], np.float64)
        odds = np.exp(scores - scores.max(axis=1, keepdims=True))
        forward, backward = odds.copy(), np.ones_like(odds)
        for index in range(1, len(odds)):
            forward[index] *= forward[index - 1] @ self._transition_odds
            forward[index] /= forward[index].sum()
            backward[-index - 1] = self._transition_odds @ (odds[-index] * backward[-index])
            backward[-index - 1] /= backward[-index - 1].sum()
        marginals = forward * backward
        return np.asarray(marginals / marginals.sum(axis=1, keepdims=True))
