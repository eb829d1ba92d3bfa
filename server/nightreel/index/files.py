"""Writes the index to a directory, and maps it from there."""

from collections.abc import Sequence
from pathlib import Path

from sqlalchemy import Connection

from nightreel.assistant.catalogue_index import AssistantIndex, build_assistant_index
from nightreel.catalogue.state import CatalogueState
from nightreel.index.catalogue_index import CatalogueIndex
from nightreel.index.likeness import LikenessIndex, build_likeness_index
from nightreel.index.mapped_files import read_mapped_file, write_mapped_file
from nightreel.index.offers import OfferIndex, build_offer_index
from nightreel.index.records import TitleRecord
from nightreel.index.search import SearchIndex, write_search_index
from nightreel.index.titles import TitleTable, build_title_table

TITLES_FILE_NAME = "titles.bin"
LIKENESS_FILE_NAME = "likeness.bin"
ASSISTANT_FILE_NAME = "assistant.bin"
OFFERS_FILE_NAME = "offers.bin"


def write_title_files(directory: Path, records: Sequence[TitleRecord]) -> None:
    """Write the parts that depend on the titles. None of them depends on an offer."""
    write_search_index(directory, records)
    titles = build_title_table(records)
    write_mapped_file(directory / TITLES_FILE_NAME, titles)
    write_mapped_file(directory / LIKENESS_FILE_NAME, build_likeness_index(records))
    write_mapped_file(directory / ASSISTANT_FILE_NAME, build_assistant_index(titles, records))


def write_offer_file(directory: Path, connection: Connection) -> None:
    write_mapped_file(directory / OFFERS_FILE_NAME, build_offer_index(connection))


def open_index(directory: Path, state: CatalogueState) -> CatalogueIndex:
    """`directory` may be deleted afterwards."""
    return CatalogueIndex(
        state=state,
        titles=read_mapped_file(directory / TITLES_FILE_NAME, TitleTable),
        offers=read_mapped_file(directory / OFFERS_FILE_NAME, OfferIndex),
        search=SearchIndex(directory),
        likeness=read_mapped_file(directory / LIKENESS_FILE_NAME, LikenessIndex),
        assistant=read_mapped_file(directory / ASSISTANT_FILE_NAME, AssistantIndex),
    )
