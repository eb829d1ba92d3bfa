"""Loads a process's indexes ahead of its first request."""

from flask import Flask
from sqlalchemy.exc import OperationalError

from nightreel.services import get_services


def warm_up_app(app: Flask) -> None:
    with app.app_context():
        services = get_services()
        try:
            services.catalogue.get_version()
            services.snapshots.get_snapshot()
        except OperationalError:
            app.logger.error("The database is unavailable. Indexes will load on first use.")
