"""The assistant's part of the catalogue index."""

import json
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from nightreel.assistant.name_index import NamedSubject, NameIndex, build_name_index
from nightreel.assistant.phrase_index import PhraseIndex, build_phrase_index
from nightreel.assistant.resources import read_text
from nightreel.assistant.scene_index import SceneIndex, build_scene_index
from nightreel.index.arrays import FloatArray
from nightreel.index.guide_join import JoinedRecords
from nightreel.index.records import TitleRecord

ANSWER_COUNTS_FILE_NAME = "answer_counts.json"
WELL_KNOWN_VOTE_COUNT = 15_000
# Assumed for a title that no feed has, and that the guide reviews as one of the best known.
REVIEWED_VOTE_COUNT = 150_000


@dataclass(frozen=True)
class AssistantIndex:
    names: NameIndex
    phrases: PhraseIndex
    scenes: SceneIndex
    answer_counts: FloatArray
    """How many of the training requests each title answers: what film lovers tend to suggest."""


def count_votes(record: TitleRecord) -> int:
    if record.id:
        return record.vote_count or 0
    return REVIEWED_VOTE_COUNT if record.review else WELL_KNOWN_VOTE_COUNT


def list_named_subjects(records: Sequence[TitleRecord]) -> list[NamedSubject]:
    return [
        NamedSubject(
            index=index,
            name=record.name,
            year=record.year,
            other_names=[*filter(None, [record.original_name]), *record.alternative_names],
            franchise=record.note.franchise if record.note else None,
            is_well_known=bool(record.note) or count_votes(record) >= WELL_KNOWN_VOTE_COUNT,
        )
        for index, record in sorted(enumerate(records), key=lambda item: -count_votes(item[1]))
    ]


def count_answers(names: NameIndex, title_count: int) -> FloatArray:
    counts = np.zeros(len(names.years), dtype=np.float32)
    for name, count in json.loads(read_text(ANSWER_COUNTS_FILE_NAME)).items():
        counts[names.find_subjects(name)[:1]] += count
    return counts[:title_count]


def build_assistant_index(records: JoinedRecords) -> AssistantIndex:
    names = build_name_index(list_named_subjects(records.subjects))
    return AssistantIndex(
        names=names,
        answer_counts=count_answers(names, len(records.titles)),
        phrases=build_phrase_index(records.titles),
        scenes=build_scene_index(records.titles),
    )
