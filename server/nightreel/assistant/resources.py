"""Reads the files in the assistant's `data` directory."""

import tomllib
from importlib.resources import files
from typing import Any


def read_text(file_name: str) -> str:
    return files(__package__).joinpath("data", file_name).read_text("utf-8")


def read_toml(file_name: str) -> dict[str, Any]:
    return tomllib.loads(read_text(file_name))


def split_list(text: str) -> list[str]:
    """Split a comma-separated list that may span lines."""
    return [item.strip() for item in text.split(",") if item.strip()]
