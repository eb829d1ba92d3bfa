"""One vector space for requests, descriptors and the guide's titles.

`training.fit_meaning` places a request near the descriptors and titles that answer it, so that
"hungover" finds "easy watch" although no note uses the word.
"""

from collections import defaultdict
from collections.abc import Sequence
from functools import cache
from itertools import pairwise

import numpy as np
from scipy.special import softmax

from nightreel.assistant.embeddings import EmbeddingTable, load_word_vectors, normalise_rows
from nightreel.assistant.resources import read_arrays
from nightreel.assistant.terms import stem_words
from nightreel.catalogue.names import split_words
from nightreel.guide.schemas import GuideNote
from nightreel.index.arrays import FloatArray, sort_best

MODEL_FILE_NAME = "meaning_model.npz"
MAX_WORD_COUNT = 200
CONTEXT_WEIGHT = 0.6
# A word of this rank by frequency counts half as much as a rare one.
HALF_WEIGHT_RANK = 800
LOGIT_SCALE = 16
INFERRED_DESCRIPTOR_COUNT = 12


def format_note_key(note: GuideNote) -> str:
    return f"{note.name} ({note.year}) {note.kind}"


def average_word_vectors(words: Sequence[str]) -> FloatArray:
    table = load_word_vectors()
    ranks = np.array(table.find_rows(words), dtype=np.float32)
    return normalise_rows(ranks / (ranks + HALF_WEIGHT_RANK) @ table.get_vectors(words))


def extract_text_features(
    wishes: Sequence[str], context: str
) -> tuple[dict[str, float], FloatArray]:
    """Return the weight of each stem and pair of stems, and the word vectors of both arguments."""
    weight_by_name: dict[str, float] = defaultdict(float)
    averages = []
    for texts, weight in ((wishes, 1.0), ([context], CONTEXT_WEIGHT)):
        word_lists = [split_words(text)[:MAX_WORD_COUNT] for text in texts]
        words = [word for word_list in word_lists for word in word_list]
        for stems in map(stem_words, word_lists):
            for name in (*stems, *map(" ".join, pairwise(stems))):
                weight_by_name[name] += weight / len(words) ** 0.5
        averages.append(average_word_vectors(words))
    return weight_by_name, np.concatenate(averages)


class MeaningModel:
    def __init__(self) -> None:
        arrays = read_arrays(MODEL_FILE_NAME)
        self.titles = EmbeddingTable(arrays, "title")
        """By `format_note_key`."""
        self.title_matrix = self.titles.get_vectors(["", *self.titles.row_by_name])
        self.answer_counts: FloatArray = np.pad(arrays["answer_counts"], (1, 0))
        """For each row of `titles`, how many of the training requests it answers."""
        self._features = EmbeddingTable(arrays, "feature")
        descriptors = EmbeddingTable(arrays, "descriptor")
        self._descriptors = list(descriptors.row_by_name)
        self._descriptor_vectors = descriptors.get_vectors(self._descriptors)
        self._weights = {name: array for name, array in arrays.items() if "." in name}

    def _apply_layer(self, name: str, inputs: FloatArray) -> FloatArray:
        return np.asarray(self._weights[f"{name}.weight"] @ inputs + self._weights[f"{name}.bias"])

    def embed_request(
        self, wishes: Sequence[str], context: str = "", seed_vectors: FloatArray | None = None
    ) -> FloatArray:
        """`context` is the message around `wishes`, and `seed_vectors` are its example titles."""
        weight_by_name, word_vectors = extract_text_features(wishes, context)
        weights = np.array(list(weight_by_name.values()), dtype=np.float32)
        vector = weights @ self._features.get_vectors(weight_by_name)
        hidden = np.maximum(self._apply_layer("hidden_layer", word_vectors), 0)
        vector += self._apply_layer("output_layer", hidden)
        if seed_vectors is not None:
            vector += self._weights["seed_layer.weight"] @ normalise_rows(seed_vectors.sum(axis=0))
        return normalise_rows(vector)

    def infer_descriptors(self, vector: FloatArray) -> dict[str, float]:
        """Return the most probable descriptors, in order, with their probabilities."""
        logits = LOGIT_SCALE * (self._descriptor_vectors @ vector)
        probabilities = softmax(logits + self._weights["descriptor.bias"])
        rows = sort_best(np.arange(len(logits)), probabilities, INFERRED_DESCRIPTOR_COUNT)
        return {self._descriptors[row]: float(probabilities[row]) for row in rows}


@cache
def load_meaning_model() -> MeaningModel:
    return MeaningModel()
