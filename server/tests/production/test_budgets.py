import uuid
from itertools import cycle, islice

import pytest
from redis import Redis

from dev.processes import HOST, find_free_port
from nightreel.production.budgets import RESERVED_SHARE, ClientBudgets

LIMIT = 5_000
RESERVED_UNITS = LIMIT * RESERVED_SHARE


@pytest.fixture
def client_key():
    return uuid.uuid4().hex


def count_admitted(processes, client_key, request_count):
    requests = islice(cycle(processes), request_count)
    return sum(process.spend_units(client_key, 1) for process in requests)


def test_processes_share_one_budget(deployment, client_key):
    processes = [ClientBudgets(LIMIT, deployment.redis_url) for _ in range(3)]

    admitted_count = count_admitted(processes, client_key, LIMIT + 100)

    assert LIMIT - RESERVED_UNITS <= admitted_count <= LIMIT


def test_counts_a_request_in_redis_before_admitting_it(deployment, client_key):
    admitted_count = count_admitted([ClientBudgets(LIMIT, deployment.redis_url)], client_key, 25)

    redis = Redis.from_url(deployment.redis_url)
    (key,) = redis.keys(f"*{client_key}*")
    assert admitted_count <= int(redis.get(key)) <= admitted_count + RESERVED_UNITS


def test_keeps_the_limit_while_redis_is_down(client_key):
    process = ClientBudgets(LIMIT, f"redis://{HOST}:{find_free_port()}")

    assert LIMIT - RESERVED_UNITS <= count_admitted([process], client_key, LIMIT + 100) <= LIMIT


def test_does_not_spend_one_clients_reserve_on_another():
    process = ClientBudgets(LIMIT, None)
    process.spend_units("exhausted", LIMIT)
    process.spend_units("other", 1)

    assert not process.spend_units("exhausted", 1)
