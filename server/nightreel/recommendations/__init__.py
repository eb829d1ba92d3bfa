"""Ranking over an in-memory catalogue snapshot, and the routes that serve suggestions."""
