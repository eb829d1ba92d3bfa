"""Mails each finished import's report to its provider."""

import datetime
import logging
import uuid

from flask_mail import Message
from pydantic import TypeAdapter
from sqlalchemy import Connection, and_, func, select, update

from nightreel.catalogue.feed_problems import FeedProblem, FeedWarning, format_warnings
from nightreel.database import db
from nightreel.feeds.mailer import Mailer
from nightreel.feeds.models import ImportRow
from nightreel.feeds.providers import get_provider
from nightreel.feeds.schemas import FeedImport

RETRY_PERIOD = datetime.timedelta(days=1)
WARNING_LIST = TypeAdapter(list[FeedWarning])

is_report_due = and_(
    ImportRow.mailed_at.is_(None), ImportRow.finished_at > func.now() - RETRY_PERIOD
)

logger = logging.getLogger(__name__)


def describe_result(feed_import: FeedImport) -> list[str]:
    if summary := feed_import.summary:
        warnings = WARNING_LIST.validate_python(summary.model_dump(by_alias=False)["warnings"])
        return [
            *(["This was a dry run. The catalogue is unchanged.", ""] * feed_import.is_dry_run),
            f"Titles: {summary.title_count:,} ({summary.added_title_count:,} new)",
            f"Offers: {summary.offer_count:,} ({summary.added_offer_count:,} new, "
            f"{summary.ended_offer_count:,} ended)",
            f"Catalogue version: {summary.catalogue_version}",
            *(["", "Warnings:", *format_warnings(warnings)] if warnings else []),
        ]
    lines = ["The catalogue is unchanged.", ""]
    lines.extend(str(FeedProblem(**dict(problem))) for problem in feed_import.problems)
    return lines


def format_report(feed_import: FeedImport) -> str:
    upload_time = feed_import.created_at.astimezone(datetime.UTC)
    heading = f"Import {feed_import.id}, uploaded {upload_time:%Y-%m-%d %H:%M} UTC"
    return "\n".join([heading, "", *describe_result(feed_import), ""])


def send_report(connection: Connection, mailer: Mailer, import_id: uuid.UUID) -> None:
    """Do nothing if another worker is sending the report or has sent it."""
    statement = select(ImportRow).where(ImportRow.id == import_id, is_report_due)
    row = connection.execute(statement.with_for_update(skip_locked=True)).first()
    if row is None:
        return
    mailer.send_message(
        Message(
            subject=f"Nightreel feed {'dry run' if row.is_dry_run else 'import'} {row.status}",
            recipients=[get_provider(connection, row.provider_id).email],
            body=format_report(FeedImport.model_validate(row)),
        )
    )
    connection.execute(update(ImportRow).filter_by(id=import_id).values(mailed_at=func.now()))


def send_due_reports(mailer: Mailer) -> None:
    """A report that cannot be sent stays due for `RETRY_PERIOD`."""
    with db.engine.connect() as connection:
        statement = select(ImportRow.id).where(is_report_due).order_by(ImportRow.finished_at)
        import_ids = connection.scalars(statement).all()
    for import_id in import_ids:
        try:
            with db.engine.begin() as connection:
                send_report(connection, mailer, import_id)
        # SMTPException is an OSError.
        except OSError as error:
            logger.error("The report of import %s was not sent: %r", import_id, error)
