import pytest

from nightreel.production.rate_limits import COST_BY_ENDPOINT, build_client_key

LIMIT = 2 * COST_BY_ENDPOINT["feeds.upload_feed"]


@pytest.fixture
def trusted_proxy_count():
    return 1


@pytest.fixture
def settings(settings, trusted_proxy_count):
    return settings.model_copy(
        update={
            "redis_url": None,
            "ratelimit_enabled": True,
            "ratelimit_per_minute": LIMIT,
            "trusted_proxy_count": trusted_proxy_count,
        }
    )


def get_regions(client, forwarded_for):
    return client.get("/api/v1/regions", headers={"X-Forwarded-For": forwarded_for})


def exhaust_limit(client, forwarded_for):
    assert {get_regions(client, forwarded_for).status_code for _ in range(LIMIT)} == {200}


def test_refuses_requests_past_the_limit(client):
    exhaust_limit(client, "203.0.113.1")

    response = get_regions(client, "203.0.113.1")

    assert (response.status_code, response.json["error"]["code"]) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "60"


def test_limits_each_client_of_a_proxy_separately(client):
    exhaust_limit(client, "203.0.113.1")

    assert get_regions(client, "203.0.113.2").status_code == 200


def test_ignores_addresses_before_the_proxys_entry(client):
    exhaust_limit(client, "203.0.113.1")

    assert get_regions(client, "198.51.100.1, 203.0.113.1").status_code == 429


@pytest.mark.parametrize("trusted_proxy_count", [0])
def test_ignores_the_header_without_a_proxy(client):
    exhaust_limit(client, "203.0.113.1")

    assert get_regions(client, "203.0.113.2").status_code == 429


def test_charges_more_for_an_expensive_route(client):
    statuses = [client.post("/api/v1/feeds").status_code for _ in range(3)]

    assert statuses == [401, 401, 429]


def test_charges_for_the_number_of_names_to_match(client):
    def match_names(count):
        body = {"region": "US", "queries": [{"name": "The Godfather", "year": 1972}] * count}
        return client.post("/api/v1/titles/matches", json=body).status_code

    assert [match_names(1), match_names(1), match_names(250)] == [200, 200, 429]


def test_every_cost_names_a_route(app):
    assert COST_BY_ENDPOINT.keys() <= app.view_functions.keys()


def test_never_limits_the_health_check(client):
    assert {client.get("/api/v1/health").status_code for _ in range(LIMIT + 1)} == {200}


@pytest.mark.parametrize(
    ("address", "expected_key"),
    [
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
        ("[2001:db8:1:2::6]:50000", "2001:db8:1:2::/64"),
        ("::ffff:203.0.113.1", "203.0.113.1"),
        ("203.0.113.1:50000", "203.0.113.1"),
        ("", "unknown"),
    ],
)
def test_gives_one_subscriber_one_key(address, expected_key):
    assert build_client_key(address) == expected_key
