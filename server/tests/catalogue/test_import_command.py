import json

import pytest

from dev.databases import create_temporary_database
from nightreel.bootstrap import build_services
from tests.builders import build_title
from tests.support import open_app


@pytest.fixture
def run_import(tmp_path):
    def run_import(app, *titles, options=()):
        path = tmp_path / "feed.jsonl"
        path.write_text("\n".join(map(json.dumps, titles)))
        return app.test_cli_runner().invoke(args=["catalogue", "import", str(path), *options])

    return run_import


def test_shows_progress_and_a_summary(app, run_import, list_ids):
    result = run_import(app, build_title("alien"))

    assert "100%" in result.stderr
    assert result.stdout == "Imported 1 titles (1 new) and 1 offers (1 new, 0 ended).\n"
    assert list_ids("/titles") == ["alien"]


def test_reports_the_line_and_field_of_an_error(app, run_import):
    result = run_import(app, build_title("alien"), build_title("heat", year=None))

    assert result.exit_code == 1
    assert "The catalogue is unchanged.\nline 2, year: Missing." in result.stderr


def test_a_dry_run_prints_the_warnings_and_changes_nothing(app, run_import, list_ids):
    result = run_import(app, build_title("alien", studio="Fox"), options=["--dry-run"])

    assert result.stdout.splitlines() == [
        "Would import 1 titles (1 new) and 1 offers (1 new, 0 ended).",
        "1 × unknown field (studio)",
        "  line 1, studio: Not imported.",
    ]
    assert list_ids("/titles") == []


def test_a_one_line_file_replaces_a_catalogue_only_with_the_flag(app, run_import, list_ids):
    run_import(app, *map(build_title, ("alien", "heat", "jaws")))

    assert "--allow-mass-removal" in run_import(app, build_title("heat")).stderr
    assert len(list_ids("/titles", platformIds="netflix")) == 3

    run_import(app, build_title("heat"), options=["--allow-mass-removal"])
    assert list_ids("/titles", platformIds="netflix") == ["heat"]


def test_explains_an_unreachable_database_in_one_line(app_without_database, run_import):
    result = run_import(app_without_database, build_title("alien"))

    (line,) = result.stderr.splitlines()
    assert line.startswith("Error: Cannot reach PostgreSQL")


def test_explains_an_unmigrated_database(settings, run_import):
    with create_temporary_database(settings.database_url, "nightreel_test") as database_url:
        empty_settings = settings.model_copy(update={"database_url": database_url})
        with open_app(empty_settings, build_services(empty_settings)) as app:
            result = run_import(app, build_title("alien"))

    assert "db upgrade" in result.stderr
