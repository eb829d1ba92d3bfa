"""Joins a catalogue's subjects to the meaning model, so that a refit needs no import."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cached_property

import numpy as np
from numpy.typing import NDArray

from nightreel.assistant.meaning import format_note_key, load_meaning_model
from nightreel.index.arrays import FloatArray
from nightreel.index.guide_join import JoinedRecords


@dataclass(frozen=True)
class MeaningIndex:
    title_count: int
    note_keys: Sequence[str]
    """For each subject. It is empty without a note, and such a subject scores 0."""

    @cached_property
    def _rows(self) -> NDArray[np.intp]:
        return np.array(load_meaning_model().titles.find_rows(self.note_keys), dtype=np.intp)

    @cached_property
    def answer_counts(self) -> FloatArray:
        """How many of the training requests each title answers: what film lovers suggest."""
        return load_meaning_model().answer_counts[self._rows[: self.title_count]]

    def get_vectors(self, subject_indices: Iterable[int]) -> FloatArray:
        return load_meaning_model().title_matrix[self._rows[list(subject_indices)]]

    def score_subjects(self, vector: FloatArray) -> FloatArray:
        """Return each subject's cosine with the unit `vector`."""
        return np.asarray((load_meaning_model().title_matrix @ vector).take(self._rows))

    def score_titles(self, vector: FloatArray) -> FloatArray:
        return self.score_subjects(vector)[: self.title_count]


def build_meaning_index(records: JoinedRecords) -> MeaningIndex:
    keys = [format_note_key(record.note) if record.note else "" for record in records.subjects]
    return MeaningIndex(len(records.titles), keys)
