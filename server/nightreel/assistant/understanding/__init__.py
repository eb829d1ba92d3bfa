"""Reads a message into an intent and labelled spans. It needs no catalogue."""
