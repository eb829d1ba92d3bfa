import errno

from nightreel.production.logs import describe_error, redact_record


def test_logs_a_crash_without_its_path_or_messages(app, client, caplog):
    @app.get("/titles/<title_id>/crash")
    def raise_error(title_id):
        raise ValueError(title_id) from KeyError(title_id)

    app.testing = False
    caplog.handler.addFilter(redact_record)
    try:
        client.get("/titles/private-title/crash")
    finally:
        caplog.handler.removeFilter(redact_record)

    assert "private-title" not in caplog.text
    assert all(text in caplog.text for text in ("in raise_error", "KeyError", "ValueError"))


def test_names_an_operating_system_errors_cause_without_its_path():
    error = OSError(errno.ENOSPC, "private-text", "/private-path")

    assert describe_error(error) == "builtins.OSError: No space left on device"
