"""Reads the files in the assistant's `data` directory."""

import tomllib
from pathlib import Path
from typing import Any

import numpy as np
from numpy.typing import NDArray

DATA_DIRECTORY = Path(__file__).with_name("data")


def read_text(file_name: str) -> str:
    return (DATA_DIRECTORY / file_name).read_text("utf-8")


def read_toml(file_name: str) -> dict[str, Any]:
    return tomllib.loads(read_text(file_name))


def read_arrays(file_name: str) -> dict[str, NDArray[Any]]:
    with np.load(DATA_DIRECTORY / file_name) as archive:
        return dict(archive)
