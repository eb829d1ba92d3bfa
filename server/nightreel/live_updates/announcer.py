"""Announces catalogue versions over Socket.IO.

Every web process tells its own clients, so announcements need no message queue: they also follow
a command-line import, and continue while Redis is down.
"""

import logging
import uuid
from typing import Any, Literal

from flask import Flask
from flask_socketio import SocketIO, emit

from nightreel.database import db
from nightreel.live_updates import served_versions
from nightreel.production.logs import describe_error
from nightreel.services import get_index

EXTENSION_NAME = "nightreel.announcer"
VERSION_EVENT = "catalogueVersion"
POLL_INTERVAL_SECONDS = 1
# Half of gunicorn's `worker_connections`, so that sockets cannot crowd out requests.
MAX_CLIENT_COUNT = 5_000
SOCKET_OPTIONS: dict[str, Any] = {
    # HTTP polling would need sticky sessions.
    "transports": ["websocket"],
    # No origin check: the event is public, and there are no cookies.
    "cors_allowed_origins": [],
    "manage_session": False,
    # Clients send nothing but the protocol's own packets.
    "max_http_buffer_size": 1024,
}

logger = logging.getLogger(__name__)


class VersionAnnouncer:
    def __init__(self, app: Flask, async_mode: Literal["gevent", "threading"]) -> None:
        self._app = app
        self._process_id = uuid.uuid4()
        self._version: int | None = None
        self._client_count = 0
        self._socketio = SocketIO(app, async_mode=async_mode, **SOCKET_OPTIONS)
        self._socketio.on_event("connect", self._accept_client)
        self._socketio.on_event("disconnect", self._release_client)
        app.extensions[EXTENSION_NAME] = self

    def start_polling(self) -> None:
        self._socketio.start_background_task(self._poll_version)

    def announce_new_version(self) -> None:
        with self._app.app_context():
            own_version = get_index().state.version
            with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
                served_versions.report_served_version(connection, self._process_id, own_version)
                served_versions.delete_expired_reports(connection)
                version = served_versions.get_oldest_served_version(connection)
        if version is not None and version != self._version:
            self._version = version
            self._socketio.emit(VERSION_EVENT, {"version": version})

    def _poll_version(self) -> None:
        is_failing = False
        while True:
            try:
                self.announce_new_version()
                is_failing = False
            # Any error that ended this loop would silence the process for good.
            except Exception as error:
                if not is_failing:
                    logger.error("Catalogue announcements are paused (%s).", describe_error(error))
                is_failing = True
            self._socketio.sleep(POLL_INTERVAL_SECONDS)

    def _accept_client(self, _authentication: object = None) -> bool:
        """Send the current version, from which a returning client sees what it has missed."""
        if self._client_count >= MAX_CLIENT_COUNT:
            return False
        self._client_count += 1
        if self._version is not None:
            emit(VERSION_EVENT, {"version": self._version})
        return True

    def _release_client(self, _reason: str) -> None:
        self._client_count -= 1


def get_announcer(app: Flask) -> VersionAnnouncer:
    announcer: VersionAnnouncer = app.extensions[EXTENSION_NAME]
    return announcer
