"""Checks the web settings before gunicorn forks. Run it as a module."""

from nightreel.settings import load_settings, require_settings


def check_web_settings() -> None:
    settings = load_settings()
    if settings.ratelimit_enabled:
        require_settings(settings, "redis_url", "trusted_proxy_count")


if __name__ == "__main__":
    check_web_settings()
