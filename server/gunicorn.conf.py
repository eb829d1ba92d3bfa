"""Gunicorn settings. WEB_CONCURRENCY sets the number of workers, and PORT the port."""

import gc
import os
import subprocess
import sys
from contextlib import suppress
from typing import cast

from dotenv import dotenv_values
from gunicorn.arbiter import Arbiter
from gunicorn.workers.base import Worker

# As in `Settings`, the environment overrides `.env`, and an empty value is absent.
variables = {
    name: value for name, value in [*dotenv_values(".env").items(), *os.environ.items()] if value
}
if "PORT" in variables:
    bind = f"0.0.0.0:{variables['PORT']}"

# Socket.IO connections stay open and would exhaust the threads of a threaded worker.
worker_class = "gevent"
workers = variables.get("WEB_CONCURRENCY", "2")
worker_connections = 10_000
keepalive = 75
# A batch of ids can exceed the highest limit, 8,190 bytes. With none, the fast parser's is 1 MiB.
limit_request_line = 0
http_parser = "fast"
# Open sockets never finish, so a stopping worker always waits this long.
graceful_timeout = 10
# Its default path is shared by every gunicorn of the user, and nothing here uses it.
control_socket_disable = True


def on_starting(_arbiter: Arbiter) -> None:
    """Exit on bad settings or an old schema, rather than restart failing workers forever."""
    # A child process, because this one must import nothing that gevent patches later.
    check = subprocess.run([sys.executable, "-m", "nightreel.production.startup_check"])
    if check.returncode:
        sys.exit(check.returncode)


def post_worker_init(worker: Worker) -> None:
    """Load the index before the worker accepts a request, and then follow its versions."""
    # Imported here, after gevent has patched the worker's standard library.
    import gevent
    from flask import Flask

    from nightreel.live_updates.announcer import get_announcer
    from nightreel.services import EXTENSION_NAME

    app = cast(Flask, worker.wsgi)
    catalogue = app.extensions[EXTENSION_NAME].catalogue

    def load_first_index() -> None:
        # `poll_versions` logs the failure and retries.
        with suppress(Exception):
            catalogue.get_index()

    first_load = gevent.spawn(load_first_index)
    while not first_load.ready():
        worker.notify()
        first_load.join(timeout=1)
    # A full collection would otherwise traverse every module, and stall requests for 0.2 s.
    gc.freeze()
    gevent.spawn(catalogue.poll_versions)
    get_announcer(app).start_polling()
