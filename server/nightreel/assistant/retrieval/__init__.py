"""Stage 2: finds the titles that satisfy a request."""
