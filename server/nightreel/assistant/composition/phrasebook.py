"""Chooses among the wordings of `data/phrases.toml`."""

import random
from collections.abc import Sequence
from string import Formatter

from nightreel.api.schemas import ViewerContext
from nightreel.assistant.resources import read_toml

PHRASES = read_toml("phrases.toml")
NAME_PROBABILITY = 0.35


class Phrasebook:
    """Equal seeds give equal wording. Only an opening reply uses the viewer's name, and once."""

    def __init__(self, context: ViewerContext, seed: str, previous_reply: str) -> None:
        self._previous_reply = previous_reply
        self._random = random.Random(seed)
        self._moment_values = {"weekday": context.weekday.title(), "season": context.season}
        first_name = (context.first_name or "").strip()
        uses_name = not previous_reply and first_name and self._random.random() < NAME_PROBABILITY
        self._name_suffix = f", {first_name}" if uses_name else ""

    def _is_repeat(self, template: str) -> bool:
        longest_literal = max((literal for literal, *_ in Formatter().parse(template)), key=len)
        return longest_literal in self._previous_reply

    def render_choice(self, templates: Sequence[str], **values: object) -> str:
        fresh_templates = [item for item in templates if not self._is_repeat(item)]
        template = self._random.choice(fresh_templates or templates)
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
