"""Applies each message to the state of the conversation."""
