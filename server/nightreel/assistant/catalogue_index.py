"""The assistant's part of the catalogue index."""

from dataclasses import dataclass

from nightreel.assistant.retrieval.name_index import NameIndex, build_name_index
from nightreel.assistant.retrieval.text_index import TextIndex, TextIndexBuilder
from nightreel.assistant.themes import list_stated_themes, list_themes
from nightreel.index.columns import LabelColumn, build_label_column
from nightreel.index.guide_join import JoinedRecords
from nightreel.index.titles import TitleTable


@dataclass(frozen=True)
class AssistantIndex:
    names: NameIndex
    texts: TextIndex
    themes: LabelColumn
    stated_themes: LabelColumn


def build_assistant_index(titles: TitleTable, joined: JoinedRecords) -> AssistantIndex:
    records = joined.titles
    texts = TextIndexBuilder()
    for record in records:
        texts.add_title(record)
    original_names = [record.original_name for record in records]
    return AssistantIndex(
        build_name_index(titles, original_names),
        texts.build_index(),
        build_label_column(map(list_themes, records)),
        build_label_column(map(list_stated_themes, records)),
    )
