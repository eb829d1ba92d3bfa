"""The production entry point for gunicorn and the `flask` command."""

from collections.abc import Callable

import click
import gevent
from gevent.util import wrap_errors

from nightreel.app import create_app
from nightreel.bootstrap import build_services
from nightreel.index.loader import LoadedIndex
from nightreel.live_updates.announcer import VersionAnnouncer
from nightreel.production.logs import configure_error_log
from nightreel.settings import load_settings


def run_in_native_thread(load: Callable[[], LoadedIndex]) -> LoadedIndex:
    """A greenlet would download one socket buffer per round of requests."""
    # The pool prints an exception that reaches it, message included, bypassing the log's filter.
    result = gevent.get_hub().threadpool.apply(wrap_errors((Exception,), load))
    if isinstance(result, LoadedIndex):
        return result
    raise result


configure_error_log()
settings = load_settings()
services = build_services(settings, run_load=run_in_native_thread)
app = create_app(settings, services)
VersionAnnouncer(app, async_mode="gevent")

# Only the `flask` command has a Click context.
if click.get_current_context(silent=True):
    from nightreel.commands import register_commands

    register_commands(app)
