"""Identifies the provider of a request by its bearer token."""

from flask import Flask, Request
from flask_login import LoginManager, current_user
from werkzeug.datastructures import WWWAuthenticate
from werkzeug.exceptions import Unauthorized

from nightreel.database import db
from nightreel.feeds.providers import Provider, find_provider_by_token

EXTENSION_NAME = "nightreel.login_manager"


def read_bearer_token(request: Request) -> str | None:
    authorization = request.authorization
    return authorization.token if authorization and authorization.type == "bearer" else None


def load_provider(request: Request) -> Provider | None:
    token = read_bearer_token(request)
    if not token:
        return None
    # Not `db.session`, which would hold its connection for the length of an upload.
    with db.engine.connect() as connection:
        return find_provider_by_token(connection, token)


def register_authentication(app: Flask) -> None:
    # There are no sessions. No cookie has an empty name, so Flask-Login never reads one.
    app.config.update(REMEMBER_COOKIE_NAME="", SESSION_PROTECTION=None)
    login_manager = LoginManager(app, add_context_processor=False)
    login_manager.request_loader(load_provider)
    app.extensions[EXTENSION_NAME] = login_manager


def require_provider() -> Provider:
    if not current_user.is_authenticated:
        raise Unauthorized(
            "The token is missing, unknown or revoked. Send `Authorization: Bearer <token>`.",
            www_authenticate=WWWAuthenticate("bearer"),
        )
    provider: Provider = current_user
    return provider
