"""Imports a feed. The command line, provider uploads and the sample all use `import_feed`."""

import datetime
from collections.abc import Collection, Iterable
from dataclasses import dataclass, field
from pathlib import Path

from sqlalchemy import ColumnElement, Connection, TableClause, delete, func, select

from nightreel.catalogue import merging
from nightreel.catalogue.feed_reader import build_feed_error, parse_feed
from nightreel.catalogue.models import OfferRow, TitleRow
from nightreel.catalogue.platforms import PLATFORMS_BY_ID
from nightreel.catalogue.staging import feed_offers, feed_titles, stage_feed
from nightreel.catalogue.state import get_catalogue_state, increment_version, lock_catalogue
from nightreel.database import Base
from nightreel.guide.reader import NOTES_DIRECTORY
from nightreel.index.storage import IndexStorage


@dataclass(frozen=True)
class ImportOptions:
    # None is the operator, whose import replaces the sample and leaves providers' offers alone.
    provider_id: str | None = None
    # The platforms on which the feed may list offers. A provider's feed is their full snapshot.
    platform_ids: Collection[str] = frozenset(PLATFORMS_BY_ID)
    # Lets a provider's feed end more than half of the offers on its platforms.
    allow_mass_removal: bool = False
    is_sample: bool = False
    today: datetime.date = field(default_factory=datetime.date.today)
    guide_directory: Path = NOTES_DIRECTORY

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


def count_rows(
    connection: Connection, source: type[Base] | TableClause, *conditions: ColumnElement[bool]
) -> int:
    statement = select(func.count()).select_from(source).where(*conditions)
    return connection.execute(statement).scalar_one()


def end_missing_offers(connection: Connection, options: ImportOptions) -> int:
    if options.is_operator:
        return merging.delete_missing_offers(connection, OfferRow.provider_id.is_(None))
    scope = OfferRow.platform_id.in_(options.platform_ids)
    previous_count = count_rows(connection, OfferRow, scope)
    ended_count = merging.delete_missing_offers(connection, scope)
    if ended_count > previous_count / 2 and not options.allow_mass_removal:
        raise build_feed_error(
            f"The feed would end {ended_count:,} of the provider's {previous_count:,} offers. "
            "If that is intended, send it again with allowMassRemoval."
        )
    return ended_count


def import_feed(
    connection: Connection, lines: Iterable[str], options: ImportOptions
) -> ImportReport:
    """Merge a feed into the catalogue inside the caller's transaction.

    Readers see nothing until the caller commits. On `FeedError` the caller must roll back.
    """
    stage_feed(connection, parse_feed(lines, options.platform_ids), options.provider_id)
    lock_catalogue(connection)
    was_sample = get_catalogue_state(connection).is_sample
    if was_sample and options.is_operator:
        connection.execute(delete(TitleRow))

    previous_title_count = count_rows(connection, TitleRow)
    previous_offer_count = count_rows(connection, OfferRow)
    merging.adopt_existing_ids(connection)
    merging.merge_titles(connection)
    merging.date_new_offers(connection, options.provider_id, options.today)
    ended_offer_count = end_missing_offers(connection, options)
    merging.merge_offers(connection)
    kept_offer_count = previous_offer_count - ended_offer_count
    IndexStorage(options.guide_directory).replace_index(connection)

    is_sample = options.is_sample if options.is_operator else was_sample
    return ImportReport(
        catalogue_version=increment_version(connection, is_sample=is_sample),
        title_count=count_rows(connection, feed_titles),
        added_title_count=count_rows(connection, TitleRow) - previous_title_count,
        offer_count=count_rows(connection, feed_offers),
        added_offer_count=count_rows(connection, OfferRow) - kept_offer_count,
        ended_offer_count=ended_offer_count,
    )
