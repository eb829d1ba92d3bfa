"""Chooses among the wordings of `data/phrases.toml`."""

import random
from collections.abc import Sequence

from nightreel.api.schemas import ViewerContext
from nightreel.assistant.resources import read_toml

PHRASES = read_toml("phrases.toml")
NAME_PROBABILITY = 0.6


def capitalise_first(text: str) -> str:
    return text[:1].upper() + text[1:]


class Phrasebook:
    """Equal seeds give equal wording. The viewer's name is used at most once."""

    def __init__(self, context: ViewerContext, seed: str, *, is_opening: bool) -> None:
        self._random = random.Random(seed)
        self._moment_values = {"weekday": context.weekday.title(), "season": context.season}
        first_name = (context.first_name or "").strip()
        uses_name = is_opening and first_name and self._random.random() < NAME_PROBABILITY
        self._name_suffix = f", {first_name}" if uses_name else ""

    def render_choice(self, templates: Sequence[str], **values: object) -> str:
        template = self._random.choice(templates)
        text = template.format(name=self._name_suffix, **self._moment_values, **values)
        if "{name}" in template:
            self._name_suffix = ""
        return text

    def render_phrase(self, key: str, **values: object) -> str:
        """Render one of the wordings at `key`, which is "table.entry"."""
        table, entry = key.split(".")
        return self.render_choice(PHRASES[table][entry], **values)

    def list_prompts(self, entry: str, **values: object) -> list[str]:
        return [template.format(**values) for template in PHRASES["prompts"][entry]]
