"""Weather routes."""

from flask import Blueprint

blueprint = Blueprint("weather", __name__)
