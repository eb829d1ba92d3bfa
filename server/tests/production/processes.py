"""Child processes and a TCP proxy, all on loopback ports."""

import os
import signal
import socket
import subprocess
import threading
from contextlib import contextmanager, suppress

import psutil

from dev.processes import HOST, SERVER_DIRECTORY
from tests.waiting import wait_until


class ManagedProcess:
    def __init__(self, command, environment, log_path, ready_text, directory=SERVER_DIRECTORY):
        self._command = command
        self._environment = {**os.environ, **environment}
        self._log_path = log_path
        self._ready_text = ready_text
        self._directory = directory
        self._process = None

    def start(self):
        with self._log_path.open("w") as log:
            self._process = subprocess.Popen(
                self._command,
                cwd=self._directory,
                env=self._environment,
                stdout=log,
                stderr=log,
                start_new_session=True,
            )

    def read_log(self):
        return self._log_path.read_text()

    def list_children(self):
        return psutil.Process(self._process.pid).children()

    def wait_until_ready(self):
        def is_ready():
            assert self._process.poll() is None, self.read_log()
            return self._ready_text in self.read_log()

        wait_until(is_ready, f"{self._log_path.stem} is ready")

    def kill(self):
        """Send SIGKILL to the process and its children."""
        if self._process is not None:
            with suppress(ProcessLookupError):
                os.killpg(self._process.pid, signal.SIGKILL)
            self._process.wait()
            self._process = None


def shut_down_sockets(sockets):
    for connection in sockets:
        with suppress(OSError):
            connection.shutdown(socket.SHUT_RDWR)


def forward_bytes(source, target, is_forwarding):
    with suppress(OSError):
        while data := source.recv(65_536):
            is_forwarding.wait()
            target.sendall(data)
    shut_down_sockets([source, target])


class TcpProxy:
    """Forwards connections to `connect_upstream()`, and drops them all while it is offline."""

    def __init__(self, connect_upstream):
        self._connect_upstream = connect_upstream
        self._listener = socket.create_server((HOST, 0))
        self._sockets = []
        self._is_online = True
        self._is_forwarding = threading.Event()
        self._is_forwarding.set()
        self._lock = threading.Lock()
        self.port = self._listener.getsockname()[1]
        threading.Thread(target=self._accept_connections, daemon=True).start()

    def set_online(self, is_online):
        with self._lock:
            self._is_online = is_online
            shut_down_sockets(self._sockets)
            self._sockets.clear()

    @contextmanager
    def pause_forwarding(self):
        """Keep accepting connections, but deliver nothing."""
        self._is_forwarding.clear()
        try:
            yield
        finally:
            self._is_forwarding.set()

    def close(self):
        self.set_online(False)
        shut_down_sockets([self._listener])
        self._listener.close()

    def _accept_connections(self):
        with suppress(OSError):
            while True:
                client, _ = self._listener.accept()
                with self._lock:
                    self._connect_client(client)

    def _connect_client(self, client):
        if not self._is_online:
            client.close()
            return
        client.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        upstream = self._connect_upstream()
        self._sockets.extend([client, upstream])
        for sockets in ((client, upstream), (upstream, client)):
            arguments = (*sockets, self._is_forwarding)
            threading.Thread(target=forward_bytes, args=arguments, daemon=True).start()
