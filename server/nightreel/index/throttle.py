"""Spreads background work over time, so that the process's requests do not queue behind it."""

import time


class Throttle:
    """Limits the thread that creates it to `cpu_share` of a core, from 0 to 1."""

    def __init__(self, cpu_share: float = 1) -> None:
        self._sleep_factor = 1 / cpu_share - 1
        self._start_cpu_seconds = time.thread_time()

    def pause_thread(self) -> None:
        """Sleep in proportion to the CPU time since the previous call."""
        time.sleep((time.thread_time() - self._start_cpu_seconds) * self._sleep_factor)
        self._start_cpu_seconds = time.thread_time()
