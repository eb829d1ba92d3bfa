"""English grammar for the sentences that the server composes."""

from collections.abc import Sequence


def join_names(names: Sequence[str]) -> str:
    """Return "A", "A and B" or "A, B and C"."""
    return f"{', '.join(names[:-1])} and {names[-1]}" if len(names) > 1 else "".join(names)


def capitalise_first(text: str) -> str:
    return text[:1].upper() + text[1:]


def end_sentence(text: str) -> str:
    """Add a full stop, unless a name such as "Robert Downey Jr." already ends with one."""
    return text if text.endswith(".") else f"{text}."
