"""The composition root: builds the real services."""

from nightreel.catalogue.indexed_catalogue import IndexedCatalogue
from nightreel.services import Services
from nightreel.settings import Settings


def build_services(settings: Settings) -> Services:
    catalogue = IndexedCatalogue(settings.catalogue_check_interval_seconds)
    return Services(catalogue=catalogue)
