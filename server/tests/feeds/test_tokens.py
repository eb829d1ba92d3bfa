import re

import pytest
from sqlalchemy import select

from dev.app import create_dev_app
from dev.provider import DEV_TOKEN, add_dev_provider
from nightreel.feeds.models import TokenRow
from tests.builders import build_title, encode_feed

FEED = encode_feed(build_title("alien", availability=[]))


@pytest.fixture
def run_command(app):
    return lambda command: app.test_cli_runner().invoke(args=f"providers {command}")


@pytest.fixture
def token(run_command):
    run_command("save acme --email feeds@provider.example --platform netflix")
    return run_command("create-token acme").stdout.strip()


def post_feed(client, token):
    return client.post("/api/v1/feeds", data=FEED, headers={"Authorization": f"Bearer {token}"})


def test_accepts_a_created_token_without_setting_a_cookie(client, token):
    response = post_feed(client, token)

    assert response.status_code == 202
    assert "Set-Cookie" not in response.headers


def test_does_not_store_a_token(engine, token):
    with engine.connect() as connection:
        assert token not in str(connection.execute(select(TokenRow)).one())


def test_refuses_a_revoked_token(client, run_command, token):
    token_id = re.search(r"token (\d+)", run_command("list").stdout)[1]

    run_command(f"revoke-token {token_id}")

    assert post_feed(client, token).status_code == 401


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer unknown", "Basic YTpi"])
def test_refuses_a_request_without_a_valid_token(client, authorization):
    response = client.post("/api/v1/feeds", data=FEED, headers={"Authorization": authorization})

    assert response.status_code == 401
    assert response.www_authenticate.type == "bearer"
    assert "token" in response.json["error"]["message"]


def test_ignores_a_login_cookie_of_another_application(client, token):
    client.set_cookie("remember_token", "acme|digest")

    assert post_feed(client, token).status_code == 202


def test_only_the_dev_app_accepts_the_dev_token(engine, settings, client, tmp_path):
    with engine.begin() as connection:
        add_dev_provider(connection)
    dev_client = create_dev_app(settings, tmp_path).test_client()

    assert post_feed(dev_client, DEV_TOKEN).json["status"] == "succeeded"
    assert post_feed(client, DEV_TOKEN).status_code == 401


@pytest.mark.usefixtures("token")
@pytest.mark.parametrize(
    ("command", "expected_message"),
    [
        ("save other --email a@provider.example --platform netflix", "already supplies netflix"),
        ("save other --email a@provider.example --platform flixnet", "'flixnet' is not one of"),
        ("save other --email nobody --platform hulu", "--email must be"),
        ("save Other! --email a@provider.example --platform hulu", "PROVIDER_ID must be"),
        ("create-token nobody", "No provider has the id 'nobody'"),
        ("revoke-token 999999", "No active token"),
    ],
)
def test_explains_a_refused_command(run_command, command, expected_message):
    result = run_command(command)

    assert result.exit_code != 0
    assert expected_message in result.stderr
