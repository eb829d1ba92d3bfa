"""BM25 over what happens in each title: its whole text, and the guide's scenes one by one."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from nightreel.assistant.term_matrix import TermMatrix, build_count_matrix
from nightreel.assistant.terms import extract_terms, get_term_weight
from nightreel.index.arrays import FloatArray, IntArray
from nightreel.index.records import TitleRecord

BM25_K1 = 1.2
BM25_B = 0.85
BM25_K3 = 2.0
INDEXED_CAST_COUNT = 6


@dataclass(frozen=True)
class SceneMatch:
    """Scores for each subject, on a scale that grows with the square root of the query's length."""

    full_text: FloatArray
    full_text_coverage: FloatArray
    best_scene: FloatArray
    total_weight: float

    @property
    def coverage(self) -> float:
        """The share of the description's weight that the closest scene holds."""
        return float(self.best_scene.max(initial=0) / self.total_weight**0.5)


@dataclass(frozen=True)
class SceneIndex:
    full_texts: TermMatrix
    scenes: TermMatrix
    title_index_by_scene: IntArray

    def match_description(self, description: str) -> SceneMatch:
        counts = Counter(extract_terms(description))
        total_weight = max(sum(map(get_term_weight, counts)), 1)
        factors = {
            term: get_term_weight(term)
            * count
            * (BM25_K3 + 1)
            / (count + BM25_K3)
            / total_weight**0.5
            for term, count in counts.items()
            if get_term_weight(term) > 0
        }
        scene_scores = self.scenes.compute_sum(factors)
        best_scene = np.zeros(self.full_texts.row_count, dtype=np.float32)
        np.maximum.at(best_scene, self.title_index_by_scene, scene_scores)
        return SceneMatch(
            self.full_texts.compute_sum(factors),
            self.full_texts.compute_presence(factors) / np.float32(total_weight**0.5),
            best_scene,
            total_weight,
        )


def list_scenes(record: TitleRecord) -> list[str]:
    return [record.note.pitch, *record.note.scenes] if record.note else []


def build_full_text(record: TitleRecord) -> str:
    people = [*record.directors, *record.cast[:INDEXED_CAST_COUNT]]
    texts = [record.name, record.overview, record.plot, *record.keywords, *people]
    texts += [*list_scenes(record), *record.descriptors]
    texts += record.note.spoiler_descriptors if record.note else []
    return " ".join(filter(None, texts))


def build_bm25_matrix(records: Sequence[TitleRecord]) -> TermMatrix:
    matrix = build_count_matrix(map(build_full_text, records))
    counts = matrix.weights
    lengths = counts.sum(axis=1)
    # Weighted by length, so that titles without a plot do not make every plot look long.
    mean_length = max((lengths**2).sum() / max(lengths.sum(), 1), 1)
    norms = BM25_K1 * (1 - BM25_B + BM25_B * lengths / mean_length)
    counts.data *= (BM25_K1 + 1) / (counts.data + norms[counts.indices])
    return matrix


def build_scene_index(records: Sequence[TitleRecord]) -> SceneIndex:
    scenes = [(index, text) for index, record in enumerate(records) for text in list_scenes(record)]
    scene_matrix = build_count_matrix(text for _, text in scenes)
    scene_matrix.weights.data[:] = 1
    return SceneIndex(
        full_texts=build_bm25_matrix(records),
        scenes=scene_matrix,
        title_index_by_scene=np.array([index for index, _ in scenes], dtype=np.int32),
    )
