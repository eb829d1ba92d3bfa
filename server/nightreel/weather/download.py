"""Reads a METAR file from a path or a URL, within limits of size and time."""

import gzip
import io
import time
import zlib
from pathlib import Path

import httpx

from nightreel.weather.errors import WeatherLoadError

# A worldwide file is about 1 MB, or 250 kB gzipped.
MAX_FILE_BYTES = 20 * 1024 * 1024
TIMEOUT_SECONDS = 30.0
GZIP_MAGIC_NUMBER = b"\x1f\x8b"


def _check_size(content: bytes | bytearray, max_bytes: int) -> None:
    if len(content) > max_bytes:
        raise WeatherLoadError(f"The METAR file exceeds the limit of {max_bytes} bytes.")


def _download_file(url: str, max_bytes: int, timeout_seconds: float) -> bytes:
    """Return the body undecoded, so that `_decompress_file` bounds a gzip content encoding too."""
    deadline = time.monotonic() + timeout_seconds
    timeout_error = WeatherLoadError(f"The METAR download took over {timeout_seconds:g} seconds.")
    content = bytearray()
    # Messages leave the URL out, since it may hold a key.
    try:
        with httpx.stream(
            "GET",
            url,
            headers={"Accept-Encoding": "gzip"},
            timeout=timeout_seconds,
            follow_redirects=True,
        ) as response:
            if not response.is_success:
                raise WeatherLoadError(f"The METAR server answered HTTP {response.status_code}.")
            for chunk in response.iter_raw():
                content += chunk
                _check_size(content, max_bytes)
                if time.monotonic() > deadline:
                    raise timeout_error
    except httpx.TimeoutException:
        raise timeout_error from None
    except (httpx.HTTPError, httpx.InvalidURL) as error:
        raise WeatherLoadError(f"The METAR download failed ({type(error).__name__}).") from None
    return bytes(content)


def _read_file(path: Path, max_bytes: int) -> bytes:
    try:
        with path.open("rb") as file:
            return file.read(max_bytes + 1)
    except OSError as error:
        raise WeatherLoadError(f"Cannot read {path}: {error.strerror}.") from None


def _decompress_file(content: bytes, max_bytes: int) -> bytes:
    try:
        with gzip.GzipFile(fileobj=io.BytesIO(content)) as file:
            return file.read(max_bytes + 1)
    except (OSError, EOFError, zlib.error):
        raise WeatherLoadError("The METAR file is a truncated or corrupt gzip file.") from None


def read_metar_text(
    source: str, max_bytes: int = MAX_FILE_BYTES, timeout_seconds: float = TIMEOUT_SECONDS
) -> str:
    """Return the text of `source`: an HTTP or HTTPS URL or a file path, gzipped or plain."""
    if source.startswith(("http://", "https://")):
        content = _download_file(source, max_bytes, timeout_seconds)
    else:
        content = _read_file(Path(source), max_bytes)
    _check_size(content, max_bytes)
    if content.startswith(GZIP_MAGIC_NUMBER):
        content = _decompress_file(content, max_bytes)
        _check_size(content, max_bytes)
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise WeatherLoadError(f"The METAR file is not UTF-8 text (byte {error.start}).") from None
