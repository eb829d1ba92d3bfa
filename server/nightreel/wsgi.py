"""The production entry point for gunicorn and the `flask` command."""

from nightreel.app import create_app
from nightreel.bootstrap import build_services
from nightreel.live_updates.announcer import VersionAnnouncer
from nightreel.production.logs import configure_error_log
from nightreel.settings import load_settings

configure_error_log()
settings = load_settings()
app = create_app(settings, build_services(settings))
VersionAnnouncer(app, async_mode="gevent")
