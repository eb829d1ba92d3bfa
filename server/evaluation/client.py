"""The HTTP client for the server under evaluation."""

import httpx

TIMEOUT_SECONDS = 120


def create_client(server_url: str) -> httpx.Client:
    return httpx.Client(base_url=server_url, timeout=TIMEOUT_SECONDS)
