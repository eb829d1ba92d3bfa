"""The `flask catalogue` commands."""

import sys
from collections.abc import Iterable, Iterator
from pathlib import Path
from typing import IO

import click
from flask import current_app
from flask.cli import AppGroup
from tqdm import tqdm

from nightreel.catalogue.feed_problems import FeedError, format_warnings
from nightreel.catalogue.feed_reader import FeedLimits, read_lines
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
@click.option("--dry-run", is_flag=True, help="Report the result and change nothing.")
@click.option(
    "--allow-mass-removal",
    is_flag=True,
    help="Let the feed end more than half of the operator's offers or titles.",
)
def import_file(file: Path, dry_run: bool, allow_mass_removal: bool) -> None:
    """Import a JSON Lines feed, which may be gzipped."""
    options = ImportOptions(allow_mass_removal=allow_mass_removal, is_dry_run=dry_run)
    try:
        with explain_database_errors(), db.engine.begin() as connection, file.open("rb") as feed:
            lines = track_progress(read_lines(feed, FeedLimits()), feed, file.stat().st_size)
            report = import_feed(connection, lines, options, current_app.config["GUIDE_DIRECTORY"])
    except (FeedError, OSError) as error:
        raise click.ClickException(f"The catalogue is unchanged.\n{error}") from None
    click.echo(
        f"{'Would import' if dry_run else 'Imported'} {report.title_count:,} titles "
        f"({report.added_title_count:,} new) and "
        f"{report.offer_count:,} offers ({report.added_offer_count:,} new, "
        f"{report.ended_offer_count:,} ended)."
    )
    for line in format_warnings(report.warnings):
        click.echo(line)
