import pickle

import pytest
from sqlalchemy import update

from nightreel.catalogue.models import IndexChunkRow
from nightreel.index.files import TITLES_FILE_NAME
from nightreel.index.loader import IndexLoader
from nightreel.index.mapped_files import read_mapped_file, write_mapped_file
from nightreel.index.storage import IndexStorage
from nightreel.index.throttle import Throttle
from tests.builders import build_offer, build_title
from tests.support import import_titles


@pytest.fixture
def loader(engine, settings, load_titles):
    """A loader that serves a catalogue of Alien, while the database holds one of Heat."""
    load_titles(build_title("alien"))
    loader = IndexLoader(engine, IndexStorage(settings.guide_directory), check_interval_seconds=1)
    loader.get_index()
    load_titles(build_title("heat"))
    return loader


def test_serves_the_loaded_version_without_a_query(loader, record_queries):
    with record_queries() as statements:
        assert loader.get_index().titles.ids == ["alien"]

    assert statements == []


def test_a_refresh_replaces_every_part(loader):
    loader.refresh_index()

    catalogue = loader.get_index()
    assert (catalogue.titles.ids, catalogue.search.search_text("heat", 1)) == (["heat"], [0])


def test_a_change_to_offers_alone_keeps_the_title_indexes(engine, loader):
    previous = loader.refresh_index()
    import_titles(engine, [build_title("heat", availability=[build_offer("hulu")])])

    catalogue = loader.refresh_index()

    assert catalogue.search is previous.search
    assert catalogue.get_title(0, "US").availability[0].platform_id == "hulu"


def test_a_request_keeps_its_version_across_a_refresh(loader):
    catalogue = loader.get_index()

    loader.refresh_index()

    assert catalogue.get_title(0, "US").id == "alien"


def test_keeps_the_previous_version_when_a_load_fails(engine, loader):
    with engine.begin() as connection:
        statement = update(IndexChunkRow).filter_by(file_name=TITLES_FILE_NAME)
        connection.execute(statement.values(content=b"damaged"))

    with pytest.raises(EOFError):
        loader.refresh_index()

    assert loader.get_index().titles.ids == ["alien"]


def test_maps_arrays_instead_of_copying_them(loader):
    assert not loader.get_index().titles.years.flags.writeable


def test_refuses_a_file_that_names_a_function(tmp_path):
    write_mapped_file(tmp_path / "index.bin", [len])

    with pytest.raises(pickle.UnpicklingError, match=r"builtins\.len"):
        read_mapped_file(tmp_path / "index.bin", list, Throttle())
