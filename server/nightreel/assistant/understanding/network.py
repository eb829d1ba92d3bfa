"""A bidirectional LSTM that classifies a message and tags its tokens.

It computes what `training.reader_network` does, so that the server needs no PyTorch.
"""

from collections.abc import Sequence

import numpy as np
from scipy.special import expit, softmax

from nightreel.assistant.embeddings import EmbeddingTable, load_word_vectors
from nightreel.assistant.resources import read_arrays
from nightreel.assistant.understanding.features import extract_token_features
from nightreel.assistant.understanding.tokens import Token
from nightreel.index.arrays import FloatArray

NETWORK_FILE_NAME = "reader_network.npz"
LAYER_COUNT = 2


class ReaderNetwork:
    def __init__(self) -> None:
        self._arrays = read_arrays(NETWORK_FILE_NAME)
        self._features = EmbeddingTable(self._arrays, "feature")
        self.intents: list[str] = self._arrays["intents"].tolist()
        self.tags: list[str] = self._arrays["tags"].tolist()

    def _run_direction(self, inputs: FloatArray, name: str) -> FloatArray:
        projections = inputs @ self._arrays[f"encoder.weight_ih_{name}"].T
        projections += self._arrays[f"encoder.bias_ih_{name}"]
        projections += self._arrays[f"encoder.bias_hh_{name}"]
        recurrent_weights = self._arrays[f"encoder.weight_hh_{name}"]
        hidden = cell = np.zeros(recurrent_weights.shape[1], dtype=np.float32)
        outputs = []
        for projection in projections:
            gates = (projection + recurrent_weights @ hidden).reshape(4, -1)
            input_gate, forget_gate, _, output_gate = expit(gates)
            cell = forget_gate * cell + input_gate * np.tanh(gates[2])
            hidden = output_gate * np.tanh(cell)
            outputs.append(hidden)
        return np.array(outputs)

    def _classify(self, inputs: FloatArray, name: str) -> FloatArray:
        logits = inputs @ self._arrays[f"{name}.weight"].T + self._arrays[f"{name}.bias"]
        return np.asarray(softmax(logits, axis=-1))

    def compute_probabilities(self, tokens: Sequence[Token]) -> tuple[FloatArray, FloatArray]:
        """Return the probability of each of `intents`, and each token's of each of `tags`."""
        names = [name for features in extract_token_features(tokens) for name in features]
        vectors = self._features.get_vectors(names)
        states = np.hstack(
            [
                vectors.reshape(len(tokens), -1, vectors.shape[1]).sum(axis=1),
                load_word_vectors().get_vectors(token.word for token in tokens),
            ]
        )
        for layer in range(LAYER_COUNT):
            forward = self._run_direction(states, f"l{layer}")
            backward = self._run_direction(states[::-1], f"l{layer}_reverse")[::-1]
            states = np.hstack([forward, backward])
        summary = np.concatenate([states.max(axis=0), states.mean(axis=0)])
        return self._classify(summary, "intent_layer"), self._classify(states, "tag_layer")
