"""What a request costs, and which client pays for it."""

import ipaddress
from http import HTTPStatus

from flask import Flask, Response, request

from nightreel.api.errors import ApiError, handle_api_error
from nightreel.production.budgets import WINDOW_SECONDS, ClientBudgets
from nightreel.settings import Settings

# A cost is about a millisecond of CPU time in the benchmark. Routes that are not listed cost 1.
COST_BY_ENDPOINT = {
    "catalogue.get_titles": 3,
    "catalogue.get_collections": 3,
    "catalogue.get_moods": 3,
    "recommendations.get_similar_titles": 3,
    "recommendations.get_home_rows": 12,
    "recommendations.get_row_page": 2,
    "recommendations.get_tonight_candidates": 8,
    "recommendations.get_movie_night_batch": 8,
    "digest.get_digests": 30,
    "assistant.create_reply": 12,
    "history.match_titles": 2,
    "feeds.upload_feed": 30,
}
# The work on these routes grows with the text in the body, up to `MAX_COST`.
BODY_BYTES_PER_COST_BY_ENDPOINT = {"assistant.create_reply": 500, "history.match_titles": 100}
MAX_COST = 300
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64
HEALTH_ENDPOINT = "catalogue.get_health"


def get_client_address(trusted_proxy_count: int) -> str:
    """Each proxy appends its peer to X-Forwarded-For. Earlier entries are the client's claims."""
    if 0 < trusted_proxy_count <= len(request.access_route):
        return request.access_route[-trusted_proxy_count]
    return request.remote_addr or ""


def build_client_key(client_address: str) -> str:
    """Return the IPv4 address or the IPv6 network, all of which one subscriber can use."""
    # Some proxies append the client's port: 203.0.113.1:50000 or [2001:db8::1]:50000.
    if client_address.count(":") <= 1:
        return client_address.partition(":")[0] or "unknown"
    try:
        address = ipaddress.IPv6Address(client_address.removeprefix("[").partition("]")[0])
    except ValueError:
        return "unknown"
    network = ipaddress.IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


def get_request_cost(endpoint: str) -> int:
    cost = COST_BY_ENDPOINT.get(endpoint, 1)
    if bytes_per_cost := BODY_BYTES_PER_COST_BY_ENDPOINT.get(endpoint):
        # A chunked body has no stated length.
        byte_count = request.content_length
        cost += MAX_COST if byte_count is None else byte_count // bytes_per_cost
    return min(cost, MAX_COST)


def build_refusal() -> Response:
    message = "Too many requests from this address. Try again in a minute."
    response = handle_api_error(ApiError(HTTPStatus.TOO_MANY_REQUESTS, "rate_limited", message))
    response.headers["Retry-After"] = str(WINDOW_SECONDS)
    return response


def register_rate_limits(app: Flask, settings: Settings) -> None:
    if not settings.ratelimit_enabled:
        return
    trusted_proxy_count = settings.trusted_proxy_count or 0
    budgets = ClientBudgets(settings.ratelimit_per_minute, settings.redis_url)

    @app.before_request
    def charge_request() -> Response | None:
        endpoint = request.endpoint or ""
        if endpoint == HEALTH_ENDPOINT:
            return None
        client_key = build_client_key(get_client_address(trusted_proxy_count))
        is_admitted = budgets.spend_units(client_key, get_request_cost(endpoint))
        return None if is_admitted else build_refusal()
