"""Matches the rows of a viewing history to catalogue titles."""
