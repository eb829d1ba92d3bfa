"""Stage 4: words the reply. It never reads `plot` or `keywords`."""
