"""Builds an index without a database. Keyword arguments are `TitleRecord` fields."""

from pathlib import Path
from tempfile import TemporaryDirectory

from nightreel.catalogue.state import CatalogueState
from nightreel.index.files import OFFERS_FILE_NAME, open_index, write_title_files
from nightreel.index.mapped_files import write_mapped_file
from nightreel.index.offers import OfferIndex
from nightreel.index.records import TitleRecord
from nightreel.index.throttle import Throttle


def build_record(name, **fields):
    return TitleRecord(**{"id": name, "name": name, "kind": "movie", "year": 2000, **fields})


def build_test_index(*records, notes=()):
    with TemporaryDirectory(ignore_cleanup_errors=True) as directory:
        write_title_files(Path(directory), records, notes)
        write_mapped_file(Path(directory) / OFFERS_FILE_NAME, OfferIndex(len(records), {}, {}))
        return open_index(Path(directory), CatalogueState(version=1, is_sample=False), Throttle())
