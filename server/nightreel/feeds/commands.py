"""The `flask providers` commands."""

import re
from collections.abc import Iterator
from contextlib import contextmanager

import click
from flask.cli import AppGroup
from sqlalchemy import Connection, select

from nightreel.catalogue.platforms import PLATFORMS_BY_ID
from nightreel.database import db, explain_database_errors
from nightreel.feeds import providers
from nightreel.feeds.models import TokenRow
from nightreel.settings import EMAIL_PATTERN

PROVIDER_ID_PATTERN = r"[a-z0-9][a-z0-9-]{0,39}"
MAX_TOKEN_ID = 2**31 - 1

provider_commands = AppGroup("providers", help="Manage feed providers and their tokens.")


@contextmanager
def open_transaction() -> Iterator[Connection]:
    try:
        with explain_database_errors(), db.engine.begin() as connection:
            yield connection
    except providers.ProviderError as error:
        raise click.ClickException(str(error)) from None


@provider_commands.command("save")
@click.argument("provider_id")
@click.option("--email", required=True, help="The address that receives import reports.")
@click.option(
    "--platform",
    "platform_ids",
    multiple=True,
    type=click.Choice(sorted(PLATFORMS_BY_ID)),
    metavar="ID",
    help="A platform whose offers the provider supplies. Repeat it for several.",
)
def save_provider(provider_id: str, email: str, platform_ids: tuple[str, ...]) -> None:
    """Add a provider, or replace its address and platforms."""
    if not re.fullmatch(PROVIDER_ID_PATTERN, provider_id):
        raise click.UsageError("PROVIDER_ID must be 1 to 40 lower-case letters, digits or hyphens.")
    if not re.fullmatch(EMAIL_PATTERN, email):
        raise click.UsageError("--email must be one address, such as feeds@provider.example.")
    with open_transaction() as connection:
        providers.save_provider(connection, providers.Provider(provider_id, email, platform_ids))
    click.echo(f"Saved {provider_id}. Platforms: {', '.join(platform_ids) or 'none'}.")


@provider_commands.command("list")
def print_providers() -> None:
    """List the providers and their active tokens."""
    active_tokens = select(TokenRow).where(TokenRow.revoked_at.is_(None)).order_by(TokenRow.id)
    with open_transaction() as connection:
        for provider in providers.list_providers(connection):
            click.echo(f"{provider.id} <{provider.email}>: {', '.join(provider.platform_ids)}")
            for row in connection.execute(active_tokens.where(TokenRow.provider_id == provider.id)):
                click.echo(f"  token {row.id}, created {row.created_at:%Y-%m-%d}")


@provider_commands.command("create-token")
@click.argument("provider_id")
def create_token(provider_id: str) -> None:
    """Print a new token. It cannot be shown again."""
    with open_transaction() as connection:
        token_id, token = providers.create_token(connection, provider_id)
    click.echo(f"Created token {token_id}. Only its hash is stored, so copy it now.", err=True)
    click.echo(token)


@provider_commands.command("revoke-token")
@click.argument("token_id", type=click.IntRange(1, MAX_TOKEN_ID))
def revoke_token(token_id: int) -> None:
    """Revoke a token by the id that `list` shows."""
    with open_transaction() as connection:
        providers.revoke_token(connection, token_id)
    click.echo(f"Revoked token {token_id}.")
