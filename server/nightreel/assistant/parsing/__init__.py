"""Stage 1: turns a conversation into a typed `Request`."""
