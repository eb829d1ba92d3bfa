"""The composition root: builds the real services."""

import operator

from sqlalchemy import create_engine

from nightreel.assistant.engine import AssistantEngine
from nightreel.database import ENGINE_OPTIONS
from nightreel.feeds.import_queue import CeleryImportQueue
from nightreel.feeds.mailer import SmtpMailer
from nightreel.index.loader import IndexLoader, LoadRunner
from nightreel.index.storage import IndexStorage
from nightreel.services import Services
from nightreel.settings import Settings
from nightreel.weather.source import DatabaseWeatherSource


def build_services(settings: Settings, run_load: LoadRunner = operator.call) -> Services:
    # The loader has a connection of its own, so it never waits for the requests' pool.
    engine = create_engine(settings.database_url, pool_size=1, **ENGINE_OPTIONS)
    storage = IndexStorage(settings.guide_directory)
    catalogue = IndexLoader(engine, storage, settings.catalogue_check_interval_seconds, run_load)
    return Services(
        catalogue=catalogue,
        assistant=AssistantEngine(catalogue),
        weather=DatabaseWeatherSource(),
        import_queue=CeleryImportQueue(settings.redis_url),
        mailer=SmtpMailer(),
    )
