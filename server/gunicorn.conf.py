"""Gunicorn settings. WEB_CONCURRENCY sets the number of workers, and PORT the port."""

import os

from gunicorn.workers.base import Worker

# Workers are the unit of parallelism, so BLAS threads would only compete with them.
os.environ.setdefault("OPENBLAS_NUM_THREADS", "1")

# Socket.IO connections stay open and would exhaust the threads of a threaded worker.
worker_class = "gevent"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
keepalive = 75


def post_worker_init(worker: Worker) -> None:
    """Load the indexes before the worker accepts a request."""
    # Imported here, after gevent has patched the worker's standard library.
    import gevent

    from nightreel.warm_up import warm_up_app

    warm_up = gevent.spawn(warm_up_app, worker.wsgi)
    while not warm_up.ready():
        worker.notify()
        warm_up.join(timeout=1)
