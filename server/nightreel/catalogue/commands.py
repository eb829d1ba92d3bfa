"""The `flask catalogue` commands."""

import sys
from collections.abc import Iterable, Iterator
from pathlib import Path
from typing import IO

import click
from flask import current_app
from flask.cli import AppGroup
from tqdm import tqdm

from nightreel.catalogue.feed_reader import FeedError, FeedLimits, read_lines
from nightreel.catalogue.importer import ImportOptions, import_feed
from nightreel.database import db, explain_database_errors

catalogue_commands = AppGroup("catalogue", help="Manage the catalogue.")


def track_progress(lines: Iterable[str], file: IO[bytes], byte_count: int) -> Iterator[str]:
    with tqdm(total=byte_count, desc="Reading", unit="B", unit_scale=True) as progress_bar:
        for line in lines:
            progress_bar.update(file.tell() - progress_bar.n)
            yield line
    tqdm.write("Merging and indexing...", file=sys.stderr)


@catalogue_commands.command("import")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
def import_file(file: Path) -> None:
    """Import a JSON Lines feed, which may be gzipped."""
    options = ImportOptions(guide_directory=current_app.config["GUIDE_DIRECTORY"])
    try:
        with explain_database_errors(), db.engine.begin() as connection, file.open("rb") as feed:
            lines = track_progress(read_lines(feed, FeedLimits()), feed, file.stat().st_size)
            report = import_feed(connection, lines, options)
    except FeedError as error:
        raise click.ClickException(f"The catalogue is unchanged.\n{error}") from None
    click.echo(
        f"Imported {report.title_count:,} titles ({report.added_title_count:,} new) and "
        f"{report.offer_count:,} offers ({report.added_offer_count:,} new, "
        f"{report.ended_offer_count:,} ended)."
    )
