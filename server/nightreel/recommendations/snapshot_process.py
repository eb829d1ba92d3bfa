"""Builds a snapshot in a child process.

A thread would compete with requests for the interpreter lock (and under gevent would block them),
and the build's temporary allocations would stay in the worker's heap.
"""

import os
import pickle
import subprocess
import sys
import threading
from collections.abc import Sequence
from pathlib import Path
from tempfile import TemporaryFile

from nightreel.database import create_unpooled_engine
from nightreel.recommendations.snapshot import CatalogueSnapshot, ExtensionBuilder
from nightreel.recommendations.snapshot_loader import load_snapshot

MODULE_NAME = "nightreel.recommendations.snapshot_process"
PACKAGE_PARENT_DIRECTORY = Path(__file__).parents[2]


class SnapshotBuildError(Exception):
    pass


def load_snapshot_in_child_process(
    database_url: str, extension_builders: Sequence[ExtensionBuilder[object]]
) -> CatalogueSnapshot:
    # A file, because under gevent a busy worker reads one pipe buffer per round of requests.
    with TemporaryFile() as output:
        with subprocess.Popen(
            [sys.executable, "-m", MODULE_NAME],
            stdin=subprocess.PIPE,
            stdout=output,
            cwd=PACKAGE_PARENT_DIRECTORY,
        ) as process:
            assert process.stdin is not None
            # The URL may hold a password, which a command-line argument would expose.
            pickle.dump((database_url, extension_builders), process.stdin)
            process.stdin.flush()
            if exit_status := process.wait():
                raise SnapshotBuildError(f"The snapshot process exited with status {exit_status}.")
        output.seek(0)
        snapshot: CatalogueSnapshot = pickle.load(output)
    return snapshot


def exit_with_parent() -> None:
    """Wait for the end of standard input, which the parent keeps open while it is alive."""
    os.read(sys.stdin.fileno(), 1)
    os._exit(1)


def write_snapshot() -> None:
    database_url, extension_builders = pickle.load(sys.stdin.buffer)
    threading.Thread(target=exit_with_parent, daemon=True).start()
    snapshot = load_snapshot(create_unpooled_engine(database_url), extension_builders)
    pickle.dump(snapshot, sys.stdout.buffer, protocol=pickle.HIGHEST_PROTOCOL)


if __name__ == "__main__":
    write_snapshot()
