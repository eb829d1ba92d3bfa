"""The `flask` command's subcommands. A web process does not import them or their libraries."""

from flask import Flask
from flask_migrate import Migrate

from nightreel.api.openapi import write_openapi_document
from nightreel.catalogue.commands import catalogue_commands
from nightreel.database import db
from nightreel.feeds.commands import provider_commands
from nightreel.settings import MIGRATIONS_DIRECTORY
from nightreel.weather.commands import weather_commands


def register_commands(app: Flask) -> None:
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    app.cli.add_command(catalogue_commands)
    app.cli.add_command(provider_commands)
    app.cli.add_command(weather_commands)
    app.cli.add_command(write_openapi_document)
