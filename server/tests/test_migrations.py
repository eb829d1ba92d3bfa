"""A database in the released format, revision 0003, after `db upgrade`."""

import pytest
from alembic import command
from sqlalchemy import select

from dev.databases import create_temporary_database, migrate_database
from nightreel.bootstrap import build_services
from nightreel.catalogue.models import TitleRow
from nightreel.database import create_unpooled_engine
from tests.builders import build_offer, build_title
from tests.support import import_titles, open_app

RELEASED_ROWS = """
UPDATE catalogue_state SET version = 7;
INSERT INTO providers VALUES ('acme', 'feeds@acme.example', '{hulu}');
INSERT INTO feed_imports VALUES (
    '00000000-0000-4000-8000-000000000001', 'acme', false, 'succeeded', 1, now(), now(), now(),
    NULL, '[]');
INSERT INTO titles (
    id, provider_id, kind, name, year, rating, trivia,
    genres, moods, countries, directors, "cast", keywords)
VALUES
    ('alien', NULL, 'movie', 'Alien', 2000, 8.5, 'A fact.', '{}', '{}', '{}', '{}', '{}', '{}'),
    ('17', 'acme', 'movie', 'Heat', 2000, 8.3, 'An advert.', '{}', '{}', '{}', '{}', '{}', '{}');
INSERT INTO offers (title_id, region, platform_id, offer_type, provider_id, added_on) VALUES
    ('alien', 'US', 'netflix', 'subscription', NULL, '2020-01-01'),
    ('alien', 'US', 'hulu', 'subscription', NULL, NULL),
    ('17', 'US', 'hulu', 'subscription', 'acme', '2021-01-01');
"""


def get_alembic_config(app):
    return app.extensions["migrate"].migrate.get_config()


@pytest.fixture
def settings(session_settings):
    with create_temporary_database(session_settings.database_url, "nightreel_test") as url:
        yield session_settings.model_copy(update={"database_url": url})


@pytest.fixture
def engine(settings):
    engine = create_unpooled_engine(settings.database_url)
    with open_app(settings, build_services(settings)) as app, app.app_context():
        command.upgrade(get_alembic_config(app), "0003")
        with engine.begin() as connection:
            connection.exec_driver_sql(RELEASED_ROWS)
        migrate_database(app)
    return engine


def list_titles(client):
    return {
        title["id"]: (
            title["rating"],
            [(offer["platformId"], offer["addedOn"]) for offer in title["availability"]],
        )
        for title in client.get("/api/v1/titles?region=US").json["items"]
    }


RELEASED_TITLES = {
    "alien": (8.5, [("hulu", None), ("netflix", "2020-01-01")]),
    "17": (8.3, [("hulu", "2021-01-01")]),
}


def test_serves_every_title_and_offer(engine, client):
    assert list_titles(client) == RELEASED_TITLES


def test_the_operators_next_import_keeps_the_providers_offers(engine, client):
    import_titles(engine, [build_title("alien", rating=8.5)])

    assert list_titles(client) == RELEASED_TITLES


def test_the_providers_next_feed_keeps_the_ids_and_dates(engine, client):
    offers = [build_offer("hulu")]
    titles = [
        build_title("16", name="Alien", availability=offers),
        build_title("17", name="Heat", rating=8.3, availability=offers),
    ]

    import_titles(engine, titles, provider_id="acme", platform_ids=["hulu"])

    assert list_titles(client) == RELEASED_TITLES


def test_drops_only_a_providers_trivia(engine):
    with engine.connect() as connection:
        assert set(connection.scalars(select(TitleRow.trivia))) == {"A fact.", None}


def test_downgrades_and_upgrades_again(engine, app, client):
    with app.app_context():
        command.downgrade(get_alembic_config(app), "0003")
    migrate_database(app)

    assert list_titles(client) == RELEASED_TITLES


def test_the_schema_matches_the_models(engine, app):
    with app.app_context():
        assert command.check(get_alembic_config(app)) is None
