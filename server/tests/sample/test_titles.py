import pytest

from dev.app import ARTWORK_DIRECTORY
from dev.sample import read_title_records
from nightreel.catalogue.feed_schemas import FeedTitle
from nightreel.guide.reader import read_notes
from nightreel.index.guide_join import join_notes
from nightreel.index.records import TitleRecord


def list_failing_ids(titles, predicate):
    return [title.id for title in titles if not predicate(title)]


def test_the_feed_reader_accepts_all_220_titles(sample_titles):
    assert len(sample_titles) == 220


def test_no_record_has_a_field_that_the_importer_would_ignore():
    feed_fields = {field.alias for field in FeedTitle.model_fields.values()}

    assert {name for record in read_title_records() for name in record} <= feed_fields


@pytest.mark.parametrize(
    "field_name",
    ["overview", "tint_color", "rating", "runtime_min", "language", "genres", "directors", "cast"],
)
def test_every_title_has_the_fields_of_the_detail_screen(sample_titles, field_name):
    assert list_failing_ids(sample_titles, lambda title: getattr(title, field_name)) == []


def test_plots_have_80_to_120_words(sample_titles):
    assert list_failing_ids(sample_titles, lambda title: 80 <= len(title.plot.split()) <= 120) == []


def test_titles_have_8_to_12_keywords(sample_titles):
    assert list_failing_ids(sample_titles, lambda title: 8 <= len(set(title.keywords)) <= 12) == []


def test_the_guide_has_a_review_of_every_title(sample_titles):
    records = [
        TitleRecord(title.id, title.kind, title.name, title.year, imdb_id=title.imdb_id)
        for title in sample_titles
    ]

    titles = join_notes(records, read_notes()).titles

    assert list_failing_ids(titles, lambda title: title.review) == []


def test_only_series_have_seasons(sample_titles):
    def has_consistent_seasons(title):
        return (title.kind == "series") == (title.seasons is not None)

    assert list_failing_ids(sample_titles, has_consistent_seasons) == []


def test_every_series_has_an_episode_count_per_season(sample_titles):
    def has_count_per_season(title):
        return len(title.episode_counts) == (title.seasons or 0)

    assert list_failing_ids(sample_titles, has_count_per_season) == []


def test_every_series_has_a_total_runtime(sample_titles):
    series = [title for title in sample_titles if title.kind == "series"]

    assert list_failing_ids(series, lambda title: title.total_runtime_min) == []


def test_release_dates_fall_in_the_release_year(sample_titles):
    dated_titles = [title for title in sample_titles if title.release_date]

    assert list_failing_ids(dated_titles, lambda title: title.release_date.year == title.year) == []


def test_imdb_ids_are_unique(sample_titles):
    imdb_ids = [title.imdb_id for title in sample_titles if title.imdb_id]

    assert len(set(imdb_ids)) == len(imdb_ids)


def test_image_urls_and_artwork_files_correspond_one_to_one(sample_titles):
    image_urls = {url for title in sample_titles for url in (title.poster_url, title.backdrop_url)}
    file_urls = {
        f"/artwork/{path.relative_to(ARTWORK_DIRECTORY).as_posix()}"
        for path in ARTWORK_DIRECTORY.glob("*/*.webp")
    }

    assert image_urls == file_urls
