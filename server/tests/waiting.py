"""Polling for the result of another thread or process."""

import time

WAIT_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


def wait_until(get_result, description):
    """Return the first truthy result."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"Timed out waiting until {description}"
        time.sleep(POLL_INTERVAL_SECONDS)
    return result
