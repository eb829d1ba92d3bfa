"""Writes the index to a directory, and maps it from there."""

from collections.abc import Sequence
from pathlib import Path

from sqlalchemy import Connection

from nightreel.assistant.catalogue_index import AssistantIndex, build_assistant_index
from nightreel.catalogue.state import CatalogueState
from nightreel.guide.schemas import GuideNote
from nightreel.index.catalogue_index import CatalogueIndex
from nightreel.index.guide_join import JoinedRecords, join_notes
from nightreel.index.likeness import LikenessIndex, build_likeness_index
from nightreel.index.mapped_files import read_mapped_file, write_mapped_file
from nightreel.index.memory import release_free_memory
from nightreel.index.offers import OfferIndex, build_offer_index
from nightreel.index.people import PeopleIndex, build_people_index
from nightreel.index.records import TitleRecord
from nightreel.index.search import SearchIndex, write_search_index
from nightreel.index.subjects import SubjectTable, build_subject_table
from nightreel.index.throttle import Throttle
from nightreel.index.titles import TitleTable, build_title_table

TITLES_FILE_NAME = "titles.bin"
SUBJECTS_FILE_NAME = "subjects.bin"
PEOPLE_FILE_NAME = "people.bin"
LIKENESS_FILE_NAME = "likeness.bin"
ASSISTANT_FILE_NAME = "assistant.bin"
OFFERS_FILE_NAME = "offers.bin"


def write_titles_and_people(directory: Path, records: JoinedRecords) -> None:
    titles = build_title_table(records.titles)
    write_mapped_file(directory / TITLES_FILE_NAME, titles)
    write_mapped_file(directory / PEOPLE_FILE_NAME, build_people_index(titles, records.titles))


def write_subjects_and_likeness(directory: Path, records: JoinedRecords) -> None:
    subjects = build_subject_table(records.subjects)
    write_mapped_file(directory / SUBJECTS_FILE_NAME, subjects)
    likeness = build_likeness_index(records.subjects, subjects, len(records.titles))
    write_mapped_file(directory / LIKENESS_FILE_NAME, likeness)


def write_title_files(
    directory: Path, feed_records: Sequence[TitleRecord], notes: Sequence[GuideNote]
) -> None:
    """Write the parts that depend on the titles and the guide. None depends on an offer.

    Each part is freed before the next is built, and the largest comes first.
    """
    records = join_notes(feed_records, notes)
    write_mapped_file(directory / ASSISTANT_FILE_NAME, build_assistant_index(records))
    release_free_memory()
    write_subjects_and_likeness(directory, records)
    release_free_memory()
    write_titles_and_people(directory, records)
    release_free_memory()
    write_search_index(directory, records.titles)


def write_offer_file(directory: Path, connection: Connection) -> None:
    write_mapped_file(directory / OFFERS_FILE_NAME, build_offer_index(connection))


def open_index(directory: Path, state: CatalogueState, throttle: Throttle) -> CatalogueIndex:
    """`directory` may be deleted afterwards."""
    return CatalogueIndex(
        state=state,
        titles=read_mapped_file(directory / TITLES_FILE_NAME, TitleTable, throttle),
        subjects=read_mapped_file(directory / SUBJECTS_FILE_NAME, SubjectTable, throttle),
        people=read_mapped_file(directory / PEOPLE_FILE_NAME, PeopleIndex, throttle),
        offers=read_mapped_file(directory / OFFERS_FILE_NAME, OfferIndex, throttle),
        search=SearchIndex(directory),
        likeness=read_mapped_file(directory / LIKENESS_FILE_NAME, LikenessIndex, throttle),
        assistant=read_mapped_file(directory / ASSISTANT_FILE_NAME, AssistantIndex, throttle),
    )
