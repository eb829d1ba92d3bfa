"""Imports a feed. The command line, provider uploads and the sample all use `apply_feed`."""

import datetime
from collections.abc import Collection, Iterable
from dataclasses import dataclass, field, replace
from pathlib import Path

from sqlalchemy import Connection, delete, func, select

from nightreel.catalogue.feed_parser import FeedParser
from nightreel.catalogue.feed_problems import FeedWarning, build_feed_error
from nightreel.catalogue.linking import RecordKey
from nightreel.catalogue.merging import merge_titles, read_records
from nightreel.catalogue.models import OPERATOR_SOURCE_ID, PlatformSourceRow, TitleRow
from nightreel.catalogue.offer_merging import merge_offers, set_provider_platforms
from nightreel.catalogue.staging import delete_records, store_records
from nightreel.catalogue.state import get_catalogue_state, increment_version, lock_catalogue
from nightreel.guide.reader import NOTES_DIRECTORY
from nightreel.index.storage import IndexStorage, invalidate_index, invalidate_offer_index


@dataclass(frozen=True)
class ImportOptions:
    # None is the operator, whose import replaces the sample.
    provider_id: str | None = None
    # The provider's platforms, of which its feed is the full snapshot.
    platform_ids: Collection[str] = ()
    # Lets a feed end more than half of its source's offers, or of the operator's titles.
    allow_mass_removal: bool = False
    is_dry_run: bool = False
    is_sample: bool = False
    today: datetime.date = field(default_factory=datetime.date.today)

    @property
    def is_operator(self) -> bool:
        return self.provider_id is None


@dataclass(frozen=True)
class ImportReport:
    catalogue_version: int
    title_count: int
    added_title_count: int
    offer_count: int
    added_offer_count: int
    ended_offer_count: int
    skipped_line_count: int
    warnings: list[FeedWarning]


def count_titles(connection: Connection) -> int:
    return connection.execute(select(func.count()).select_from(TitleRow)).scalar_one()


def check_removal(noun: str, ended_count: int, previous_count: int, options: ImportOptions) -> None:
    if ended_count > previous_count / 2 and not options.allow_mass_removal:
        owner, flag = (
            ("operator", "--allow-mass-removal")
            if options.is_operator
            else ("provider", "allowMassRemoval")
        )
        raise build_feed_error(
            f"The feed would end {ended_count:,} of the {owner}'s {previous_count:,} {noun}. "
            f"If that is intended, send it again with {flag}."
        )


def merge_feed(
    connection: Connection, lines: Iterable[str], options: ImportOptions
) -> ImportReport:
    source_id = options.provider_id or OPERATOR_SOURCE_ID
    was_sample = get_catalogue_state(connection).is_sample
    if not options.is_operator:
        set_provider_platforms(connection, source_id, options.platform_ids)
    elif was_sample:
        connection.execute(delete(TitleRow))
        connection.execute(delete(PlatformSourceRow))
    previous_title_count = count_titles(connection)
    previous_records = read_records(connection)

    parser = FeedParser(None if options.is_operator else options.platform_ids, options.today)
    unlisted_ids = store_records(connection, source_id, parser.parse_lines(lines))
    deleted_ids = unlisted_ids - parser.skipped_ids
    delete_records(connection, source_id, deleted_ids)
    deleted_keys = {RecordKey(source_id, record_id) for record_id in deleted_ids}
    titles = merge_titles(connection, previous_records, deleted_keys)
    offers = merge_offers(connection, source_id, options.today)

    title_ids = {
        title_id
        for title_id, group in titles.groups_by_id.items()
        for record in group
        if record.key.source_id == source_id
    }
    check_removal("offers", offers.ended_count, offers.previous_count, options)
    if options.is_operator:
        previous_ids = {r.title_id for r in previous_records.values() if r.key[0] == source_id}
        check_removal("titles", len(previous_ids - title_ids), len(previous_ids), options)

    if titles.changed_count:
        invalidate_index(connection)
    else:
        invalidate_offer_index(connection)
    is_sample = options.is_sample if options.is_operator else was_sample
    return ImportReport(
        catalogue_version=increment_version(connection, is_sample=is_sample),
        title_count=len(title_ids),
        added_title_count=count_titles(connection) - previous_title_count,
        offer_count=offers.current_count,
        added_offer_count=offers.added_count,
        ended_offer_count=offers.ended_count,
        skipped_line_count=parser.skipped_line_count,
        warnings=parser.warning_log.list_warnings(),
    )


def apply_feed(
    connection: Connection, lines: Iterable[str], options: ImportOptions
) -> ImportReport:
    """Merge a feed inside the caller's transaction. A `FeedError` or a dry run changes nothing.

    The caller runs `IndexStorage.ensure_index` before it commits, once for any number of feeds.
    """
    lock_catalogue(connection)
    with connection.begin_nested() as savepoint:
        report = merge_feed(connection, lines, options)
        if not options.is_dry_run:
            return report
        savepoint.rollback()
    return replace(report, catalogue_version=get_catalogue_state(connection).version)


def import_feed(
    connection: Connection,
    lines: Iterable[str],
    options: ImportOptions,
    guide_directory: Path = NOTES_DIRECTORY,
) -> ImportReport:
    """Merge and index one feed. Readers see nothing until the caller commits."""
    report = apply_feed(connection, lines, options)
    if not options.is_dry_run:
        IndexStorage(guide_directory).ensure_index(connection)
    return report
