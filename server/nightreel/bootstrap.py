"""The composition root: builds the real services."""

from nightreel.assistant.catalogue_index import build_assistant_index
from nightreel.assistant.editorial import read_editorials
from nightreel.assistant.engine import AssistantEngine
from nightreel.catalogue.indexed_catalogue import IndexedCatalogue
from nightreel.feeds.import_queue import CeleryImportQueue
from nightreel.feeds.mailer import SmtpMailer
from nightreel.recommendations.snapshot_source import create_snapshot_source
from nightreel.services import Services
from nightreel.settings import Settings
from nightreel.weather.source import DatabaseWeatherSource


def build_services(settings: Settings) -> Services:
    catalogue = IndexedCatalogue(settings.catalogue_check_interval_seconds)
    snapshots = create_snapshot_source(settings, extension_builders=[build_assistant_index])
    return Services(
        catalogue=catalogue,
        snapshots=snapshots,
        assistant=AssistantEngine(catalogue, snapshots, read_editorials),
        weather=DatabaseWeatherSource(),
        import_queue=CeleryImportQueue(settings.redis_url),
        mailer=SmtpMailer(),
    )
