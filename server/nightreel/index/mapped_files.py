"""Stores dataclasses of numpy arrays so that reading maps the arrays instead of copying them.

A file is a pickle followed by its out-of-band buffers (PEP 574), each preceded by its length.
"""

import io
import mmap
import pickle
from dataclasses import is_dataclass
from pathlib import Path
from typing import TypeVar

from nightreel.index.throttle import Throttle

ALIGNMENT_BYTES = 64
ARRAY_MODULE_PREFIXES = ("numpy", "scipy.sparse")
ARRAY_CONSTRUCTORS = {"dtype", "ndarray", "_frombuffer", "_reconstruct", "csc_array", "csr_array"}

Value = TypeVar("Value")


class DataUnpickler(pickle.Unpickler):
    """Constructs only arrays and this package's dataclasses, so that a file cannot run code."""

    def find_class(self, module_name: str, name: str) -> object:
        if module_name.startswith(ARRAY_MODULE_PREFIXES) and name in ARRAY_CONSTRUCTORS:
            return super().find_class(module_name, name)
        if module_name.startswith("nightreel.") and "." not in name:
            found = super().find_class(module_name, name)
            if is_dataclass(found):
                return found
        raise pickle.UnpicklingError(f"{module_name}.{name} is not an array or a dataclass.")


class ThrottledReader(io.BytesIO):
    """The unpickler reads one frame of 64 KB at a time, and holds the GIL in between."""

    def __init__(self, content: memoryview, throttle: Throttle) -> None:
        super().__init__(content)
        self._throttle = throttle

    def read(self, size: int | None = -1, /) -> bytes:
        self._throttle.pause_thread()
        return super().read(size)


def write_mapped_file(path: Path, value: object) -> None:
    buffers: list[pickle.PickleBuffer] = []
    payload = pickle.dumps(value, protocol=5, buffer_callback=buffers.append)
    with path.open("wb") as file:
        for part in (memoryview(payload), *(buffer.raw() for buffer in buffers)):
            file.write(len(part).to_bytes(ALIGNMENT_BYTES, "little"))
            file.write(part)
            file.write(bytes(-len(part) % ALIGNMENT_BYTES))


def read_mapped_file(path: Path, expected_type: type[Value], throttle: Throttle) -> Value:
    """The arrays are read-only, and remain valid after `path` is deleted."""
    with path.open("rb") as file:
        mapping = mmap.mmap(file.fileno(), 0, access=mmap.ACCESS_READ)
    remainder, parts = memoryview(mapping), []
    while remainder:
        end = ALIGNMENT_BYTES + int.from_bytes(remainder[:ALIGNMENT_BYTES], "little")
        parts.append(remainder[ALIGNMENT_BYTES:end])
        remainder = remainder[end + -end % ALIGNMENT_BYTES :]
    value = DataUnpickler(ThrottledReader(parts[0], throttle), buffers=parts[1:]).load()
    # The pickle's pages are not read again, and an array's are mapped again on use.
    mapping.madvise(mmap.MADV_DONTNEED)
    if not isinstance(value, expected_type):
        raise pickle.UnpicklingError(f"{path.name} does not hold a {expected_type.__name__}.")
    return value
