"""Stores providers and their tokens."""

import hashlib
import secrets
from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import ColumnElement, Connection, delete, func, insert, select, update
from sqlalchemy.dialects import postgresql

from nightreel.catalogue.models import PlatformSourceRow
from nightreel.catalogue.state import lock_catalogue
from nightreel.feeds.models import ProviderRow, TokenRow

TOKEN_PREFIX = "nrp_"
TOKEN_BYTES = 32


@dataclass(frozen=True)
class Provider:
    id: str
    email: str
    platform_ids: Sequence[str]

    # Flask-Login reads this attribute of the object that its request loader returns.
    is_authenticated = True


class ProviderError(Exception):
    pass


def list_providers(connection: Connection, *conditions: ColumnElement[bool]) -> list[Provider]:
    rows = connection.execute(select(ProviderRow).where(*conditions).order_by(ProviderRow.id))
    return [Provider(row.id, row.email, row.platform_ids) for row in rows]


def get_provider(connection: Connection, provider_id: str) -> Provider:
    providers = list_providers(connection, ProviderRow.id == provider_id)
    if not providers:
        raise ProviderError(f"No provider has the id '{provider_id}'.")
    return providers[0]


def save_provider(connection: Connection, provider: Provider) -> None:
    """Insert or update `provider`. A platform has one provider, as a feed is its full snapshot."""
    lock_catalogue(connection)
    for other_provider in list_providers(connection, ProviderRow.id != provider.id):
        if shared_ids := sorted(set(provider.platform_ids) & set(other_provider.platform_ids)):
            raise ProviderError(
                f"Provider '{other_provider.id}' already supplies {', '.join(shared_ids)}."
            )
    values = {"email": provider.email, "platform_ids": sorted(set(provider.platform_ids))}
    statement = postgresql.insert(ProviderRow).values(id=provider.id, **values)
    connection.execute(statement.on_conflict_do_update(index_elements=["id"], set_=values))
    # From the next import, the operator's offers apply on the platforms that the provider lost.
    connection.execute(
        delete(PlatformSourceRow).where(
            PlatformSourceRow.source_id == provider.id,
            PlatformSourceRow.platform_id.not_in(provider.platform_ids),
        )
    )


def hash_token(token: str) -> str:
    """A token has 256 random bits, so it needs neither a salt nor a slow hash."""
    return hashlib.sha256(token.encode()).hexdigest()


def create_token(connection: Connection, provider_id: str) -> tuple[int, str]:
    """Return the new token's id and its text, which is not stored."""
    provider = get_provider(connection, provider_id)
    token = TOKEN_PREFIX + secrets.token_urlsafe(TOKEN_BYTES)
    statement = insert(TokenRow).values(provider_id=provider.id, token_hash=hash_token(token))
    return connection.execute(statement.returning(TokenRow.id)).scalar_one(), token


def revoke_token(connection: Connection, token_id: int) -> None:
    statement = update(TokenRow).where(TokenRow.id == token_id, TokenRow.revoked_at.is_(None))
    if connection.execute(statement.values(revoked_at=func.now())).rowcount == 0:
        raise ProviderError(f"No active token has the id {token_id}.")


def find_provider_by_token(connection: Connection, token: str) -> Provider | None:
    provider_id = connection.scalar(
        select(TokenRow.provider_id).where(
            TokenRow.token_hash == hash_token(token), TokenRow.revoked_at.is_(None)
        )
    )
    return None if provider_id is None else get_provider(connection, provider_id)
