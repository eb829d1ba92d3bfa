"""The interface through which routes and other features read the catalogue."""

from typing import NoReturn, Protocol

from nightreel.index.catalogue_index import CatalogueIndex


class CatalogueSource(Protocol):
    def get_index(self) -> CatalogueIndex:
        """Return the served version. A request calls this once, since indices differ by version."""

    def poll_versions(self) -> NoReturn:
        """Load each new version, and then serve it. An entry point runs this in a thread."""
