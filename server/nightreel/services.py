"""The collaborators that views depend on."""

from dataclasses import dataclass

from flask import current_app

from nightreel.assistant.service import AssistantService
from nightreel.catalogue.source import CatalogueSource
from nightreel.feeds.import_queue import ImportQueue
from nightreel.feeds.mailer import Mailer
from nightreel.index.catalogue_index import CatalogueIndex
from nightreel.weather.source import WeatherSource

EXTENSION_NAME = "nightreel.services"


@dataclass(frozen=True)
class Services:
    catalogue: CatalogueSource
    assistant: AssistantService
    weather: WeatherSource
    import_queue: ImportQueue
    mailer: Mailer


def get_services() -> Services:
    services: Services = current_app.extensions[EXTENSION_NAME]
    return services


def get_index() -> CatalogueIndex:
    return get_services().catalogue.get_index()
