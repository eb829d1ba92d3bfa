"""The assistant's indexes, built and swapped with the catalogue snapshot."""

from dataclasses import dataclass

from nightreel.assistant.retrieval.name_index import NameIndex, build_name_index
from nightreel.assistant.retrieval.text_index import TextIndex, TextIndexBuilder
from nightreel.recommendations.records import RecordReader
from nightreel.recommendations.snapshot import CatalogueSnapshot


@dataclass(frozen=True)
class AssistantIndex:
    names: NameIndex
    texts: TextIndex


def build_assistant_index(
    snapshot: CatalogueSnapshot, read_records: RecordReader
) -> AssistantIndex:
    texts, original_names = TextIndexBuilder(), []
    for record in read_records():
        texts.add_title(record)
        original_names.append(record.original_name)
    return AssistantIndex(build_name_index(snapshot, original_names), texts.build_index())


def get_name_index(snapshot: CatalogueSnapshot) -> NameIndex:
    return snapshot.get_extension(build_assistant_index).names


def get_text_index(snapshot: CatalogueSnapshot) -> TextIndex:
    return snapshot.get_extension(build_assistant_index).texts
