"""The assistant's part of the catalogue index."""

from collections.abc import Sequence
from dataclasses import dataclass

from nightreel.assistant.retrieval.name_index import NameIndex, build_name_index
from nightreel.assistant.retrieval.text_index import TextIndex, TextIndexBuilder
from nightreel.index.records import TitleRecord
from nightreel.index.titles import TitleTable


@dataclass(frozen=True)
class AssistantIndex:
    names: NameIndex
    texts: TextIndex


def build_assistant_index(titles: TitleTable, records: Sequence[TitleRecord]) -> AssistantIndex:
    texts = TextIndexBuilder()
    for record in records:
        texts.add_title(record)
    original_names = [record.original_name for record in records]
    return AssistantIndex(build_name_index(titles, original_names), texts.build_index())
