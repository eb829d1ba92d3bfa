"""Compiles the patterns of `data/cues.toml`."""

import re
from collections.abc import Mapping

from nightreel.assistant.resources import read_toml

_TABLES = read_toml("cues.toml")
_MACRO_PATTERN = re.compile(r"(?<!\?P)<([a-z_]+)>")
_LOOKBEHIND_PATTERN = re.compile(r"\(\?<[!=](?=[a-z])")


def compile_cue(*alternatives: str) -> re.Pattern[str]:
    """Return a pattern that matches any alternative as whole words, with macros expanded."""
    source = _MACRO_PATTERN.sub(lambda match: _TABLES["macros"][match[1]], "|".join(alternatives))
    # Without a boundary, "(?<!how )" would also look behind at "show ".
    source = _LOOKBEHIND_PATTERN.sub(r"\g<0>\\b", source)
    return re.compile(rf"\b(?:{source})\b")


def _compile_table(name: str) -> dict[str, re.Pattern[str]]:
    return {cue: compile_cue(*alternatives) for cue, alternatives in _TABLES[name].items()}


NAME_CUES = _compile_table("names")
TOPIC_CUES = _compile_table("topics")
NEGATION_CUES = _compile_table("negation")
REFERENCE_CUES = _compile_table("references")
MESSAGE_CUES = _compile_table("message")
COMPARATIVE_CUES = _compile_table("comparatives")
LIFTED_GROUP_CUES = _compile_table("lifted_groups")
FACT_CUES = _compile_table("facts")
CHAT_CUES = _compile_table("chat")


def list_cues(cues: Mapping[str, re.Pattern[str]], text: str) -> list[str]:
    """Return the names of the `cues` that occur in `text`, in file order."""
    return [name for name, pattern in cues.items() if pattern.search(text)]
