"""Keeps a process's resident size close to what it uses."""

import ctypes
import platform


def release_free_memory() -> None:
    """Return freed memory to the system. glibc would keep much of it."""
    if platform.libc_ver()[0] == "glibc":
        ctypes.CDLL(None).malloc_trim(0)
