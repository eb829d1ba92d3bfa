"""API errors about the catalogue."""

from http import HTTPStatus

from nightreel.api.errors import ApiError
from nightreel.index.catalogue_index import CatalogueIndex


def require_title_index(catalogue: CatalogueIndex, title_id: str) -> int:
    """Return the title's index, or end the request with a 404."""
    if title_id not in catalogue.titles.index_by_id:
        raise ApiError(HTTPStatus.NOT_FOUND, "title_not_found", "No title has this id.")
    return catalogue.titles.index_by_id[title_id]
