"""A digest section before its title is loaded."""

from dataclasses import dataclass


@dataclass(frozen=True)
class SectionDraft:
    title_index: int
    label: str
    headline: str
    text: str
    cites_like: bool = False
