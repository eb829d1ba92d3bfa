"""Digest routes."""

from flask import Blueprint

blueprint = Blueprint("digest", __name__)
