"""The assistant's part of the catalogue index."""

from collections.abc import Sequence
from dataclasses import dataclass

from nightreel.assistant.meaning_index import MeaningIndex, build_meaning_index
from nightreel.assistant.name_index import NamedSubject, NameIndex, build_name_index
from nightreel.assistant.phrase_index import PhraseIndex, build_phrase_index
from nightreel.assistant.scene_index import SceneIndex, build_scene_index
from nightreel.index.guide_join import JoinedRecords
from nightreel.index.records import TitleRecord

WELL_KNOWN_VOTE_COUNT = 15_000
# Assumed for a title that no feed has, and that the guide reviews as one of the best known.
REVIEWED_VOTE_COUNT = 150_000


@dataclass(frozen=True)
class AssistantIndex:
    names: NameIndex
    phrases: PhraseIndex
    scenes: SceneIndex
    meanings: MeaningIndex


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


def build_assistant_index(records: JoinedRecords) -> AssistantIndex:
    return AssistantIndex(
        names=build_name_index(list_named_subjects(records.subjects)),
        meanings=build_meaning_index(records),
        phrases=build_phrase_index(records.titles),
        scenes=build_scene_index(records.subjects),
    )
