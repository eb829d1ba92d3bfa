"""What tests and benchmarks need in order to start a local server process."""

import socket
from pathlib import Path

HOST = "127.0.0.1"
SERVER_DIRECTORY = Path(__file__).parents[1]


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return int(listener.getsockname()[1])
