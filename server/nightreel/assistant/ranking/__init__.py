"""Stage 3: orders the retrieved titles."""
