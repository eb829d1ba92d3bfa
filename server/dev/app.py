"""The development application: the real one, plus artwork, CORS and stand-ins."""

from dataclasses import replace
from pathlib import Path

from flask import Blueprint, Flask
from flask_cors import CORS

from dev.cloud_files import create_cloud_files_blueprint
from dev.fakes.feeds import ConsoleMailer, InlineImportQueue
from dev.provider import accept_dev_token
from nightreel.app import create_app
from nightreel.bootstrap import build_services
from nightreel.commands import register_commands
from nightreel.live_updates.announcer import VersionAnnouncer
from nightreel.settings import Settings

ARTWORK_DIRECTORY = Path(__file__).parent / "sample" / "artwork"
CACHE_SECONDS = 3_600


def create_dev_app(settings: Settings, cloud_directory: Path) -> Flask:
    services = replace(
        build_services(settings), import_queue=InlineImportQueue(), mailer=ConsoleMailer()
    )
    app = create_app(settings, services)
    register_commands(app)
    accept_dev_token(app)
    VersionAnnouncer(app, async_mode="threading")
    app.config["SEND_FILE_MAX_AGE_DEFAULT"] = CACHE_SECONDS
    app.register_blueprint(
        Blueprint("artwork", __name__, static_folder=ARTWORK_DIRECTORY, static_url_path="/artwork")
    )
    app.register_blueprint(create_cloud_files_blueprint(cloud_directory))
    # The browser preview has its own origin. A phone needs no CORS, so production sends none.
    CORS(app, max_age=CACHE_SECONDS)
    return app
