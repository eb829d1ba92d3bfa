"""A provider for trying uploads. Its token is never stored, so production cannot accept it."""

import json
from pathlib import Path

from flask import Flask, Request
from sqlalchemy import Connection

from nightreel.database import db
from nightreel.feeds.authentication import EXTENSION_NAME, load_provider, read_bearer_token
from nightreel.feeds.providers import Provider, list_providers, save_provider

FIELDS = json.loads(Path(__file__).with_name("provider.json").read_text(encoding="utf-8"))
DEV_PROVIDER = Provider(FIELDS["id"], FIELDS["email"], FIELDS["platformIds"])
DEV_TOKEN: str = FIELDS["token"]


def add_dev_provider(connection: Connection) -> None:
    if not list_providers(connection):
        save_provider(connection, DEV_PROVIDER)


def load_dev_provider(request: Request) -> Provider | None:
    if read_bearer_token(request) != DEV_TOKEN:
        return load_provider(request)
    with db.engine.connect() as connection:
        providers = list_providers(connection)
    return next((provider for provider in providers if provider.id == DEV_PROVIDER.id), None)


def accept_dev_token(app: Flask) -> None:
    app.extensions[EXTENSION_NAME].request_loader(load_dev_provider)
