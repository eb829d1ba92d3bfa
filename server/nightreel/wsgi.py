"""The production entry point for gunicorn and the `flask` command."""

from nightreel.app import create_app
from nightreel.bootstrap import build_services
from nightreel.settings import Settings

settings = Settings()
app = create_app(settings, build_services(settings))
