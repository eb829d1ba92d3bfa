"""Orders the titles that pass the limits, and the guesses for a scene."""
