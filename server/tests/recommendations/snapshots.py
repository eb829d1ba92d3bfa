"""Builds snapshots without a database. Keyword arguments are `TitleRecord` fields."""

from nightreel.recommendations.records import TitleRecord
from nightreel.recommendations.snapshot_builder import build_snapshot


def build_record(name, **fields):
    return TitleRecord(**{"id": name, "name": name, "kind": "movie", "year": 2000, **fields})


def build_test_snapshot(*records):
    return build_snapshot(lambda: records)


def count_plot_words(_snapshot, read_records):
    """An extension builder, which a child process must be able to import."""
    return [len((record.plot or "").split()) for record in read_records()]
