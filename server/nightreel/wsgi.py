"""The production entry point for gunicorn and the `flask` command."""

from nightreel.app import create_app
from nightreel.bootstrap import build_services
from nightreel.settings import load_settings

settings = load_settings()
app = create_app(settings, build_services(settings))
