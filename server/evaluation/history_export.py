"""Generates an export whose names differ from the catalogue's as real ones do."""

import random
import re
import string
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from anyascii import anyascii

from nightreel.history.schemas import TitleQuery

IMDB_ID_SHARE = 0.3
RESPELT_SHARE = 0.4
TYPO_SHARE = 0.02
OTHER_YEAR_SHARE = 0.05

SWAPPED_WORDS = (
    ("&", "and"),
    ("II", "2"),
    ("III", "3"),
    ("IV", "4"),
    ("Two", "2"),
    ("Three", "3"),
    ("Vol.", "Volume"),
    ("Part", "Pt."),
    ("vs.", "Versus"),
    ("Dr.", "Doctor"),
)


@dataclass(frozen=True)
class ExportRow:
    title_id: str
    query: TitleQuery
    differences: tuple[str, ...]


def swap_word(name: str) -> str:
    words = name.split(" ")
    for first, second in SWAPPED_WORDS:
        for old, new in ((first, second), (second, first)):
            if old in words:
                return " ".join(new if word == old else word for word in words)
    return name


RESPELLINGS: dict[str, Callable[[str], str]] = {
    "case": str.title,
    "accents": anyascii,
    "typography": lambda name: (
        name.replace("'", "\N{RIGHT SINGLE QUOTATION MARK}")
        .replace("-", "\N{EN DASH}")
        .replace("...", "\N{HORIZONTAL ELLIPSIS}")
    ),
    "no-break space": lambda name: name.replace(" ", "\N{NO-BREAK SPACE}", 1),
    "no punctuation": lambda name: re.sub(r"[^\w\s&]", "", name) or name,
    "dash for colon": lambda name: name.replace(": ", " - "),
    "no article": lambda name: re.sub(r"^(The|A|An) ", "", name),
    "trailing article": lambda name: re.sub(r"^(The|A|An) (.+)", r"\2, \1", name),
    "word or numeral": swap_word,
}


def add_typo(name: str, generator: random.Random) -> str:
    indices = [index for index, character in enumerate(name) if character.islower()]
    if not indices:
        return name
    index = generator.choice(indices)
    replacement = generator.choice(["", name[index] * 2, generator.choice(string.ascii_lowercase)])
    return name[:index] + replacement + name[index + 1 :]


def build_row(title: dict[str, Any], generator: random.Random) -> ExportRow:
    name, year = title["name"], title["year"]
    differences = []
    if generator.random() < RESPELT_SHARE:
        applicable = [label for label, respell in RESPELLINGS.items() if respell(name) != name]
        if applicable:
            differences.append(generator.choice(applicable))
            name = RESPELLINGS[differences[0]](name)
    if generator.random() < TYPO_SHARE:
        differences.append("typo")
        name = add_typo(name, generator)
    if generator.random() < OTHER_YEAR_SHARE:
        differences.append("other year")
        year += generator.choice([-1, 1])
    imdb_id = title.get("imdbId") if generator.random() < IMDB_ID_SHARE else None
    is_series = title["kind"] == "series" or bool(title.get("seasons"))
    query = TitleQuery(
        name=name, year=year, imdb_id=imdb_id, kind="series" if is_series else "film"
    )
    return ExportRow(title["id"], query, tuple(differences))


def generate_export(titles: list[dict[str, Any]], row_count: int, seed: int) -> list[ExportRow]:
    generator = random.Random(seed)
    return [build_row(title, generator) for title in generator.sample(titles, row_count)]
