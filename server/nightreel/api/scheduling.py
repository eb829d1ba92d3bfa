"""Shares a web process between requests."""

import time


def yield_to_other_requests() -> None:
    """Call this between the steps of a long request. gevent switches only where code waits."""
    time.sleep(0)
