"""API errors about the catalogue."""

from http import HTTPStatus

from nightreel.api.errors import ApiError


class TitleNotFoundError(ApiError):
    def __init__(self) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, "title_not_found", "No title has this id.")
