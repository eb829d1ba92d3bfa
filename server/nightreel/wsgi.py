"""The production entry point for gunicorn and the `flask` command."""

import gevent

from nightreel.app import create_app
from nightreel.bootstrap import build_services
from nightreel.live_updates.announcer import VersionAnnouncer
from nightreel.production.logs import configure_error_log
from nightreel.settings import load_settings

configure_error_log()
settings = load_settings()
# In a native thread: a greenlet would download one socket buffer per round of requests.
services = build_services(settings, run_load=lambda load: gevent.get_hub().threadpool.apply(load))
app = create_app(settings, services)
VersionAnnouncer(app, async_mode="gevent")
