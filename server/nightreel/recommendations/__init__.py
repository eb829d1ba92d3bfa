"""Ranking over an in-memory catalogue catalogue, and the routes that serve suggestions."""
