"""The composition root: builds the real services."""

import operator

from sqlalchemy import create_engine

from nightreel.assistant.engine import AssistantEngine
from nightreel.assistant.service import AssistantService
from nightreel.assistant.understanding.reader import load_reader
from nightreel.catalogue.source import CatalogueSource
from nightreel.database import ENGINE_OPTIONS
from nightreel.feeds.import_queue import CeleryImportQueue
from nightreel.feeds.mailer import SmtpMailer
from nightreel.index.loader import IndexLoader, LoadRunner
from nightreel.index.storage import IndexStorage
from nightreel.services import Services
from nightreel.settings import Settings
from nightreel.weather.source import DatabaseWeatherSource


def build_assistant(settings: Settings, catalogue: CatalogueSource) -> AssistantService:
    engine = AssistantEngine(catalogue, load_reader())
    if settings.assistant_model_url is None:
        return engine
    # Imported here, because loading the client library would slow every worker's start.
    from nightreel.assistant.language_model.client import ModelClient
    from nightreel.assistant.language_model.service import LanguageModelAssistant

    client = ModelClient(
        settings.assistant_model_url,
        settings.assistant_model_name,
        settings.assistant_model_api_key.get_secret_value(),
        settings.assistant_model_max_calls,
    )
    return LanguageModelAssistant(engine, client, settings.assistant_model_timeout_seconds)


def build_services(settings: Settings, run_load: LoadRunner = operator.call) -> Services:
    # The loader has a connection of its own, so it never waits for the requests' pool.
    engine = create_engine(settings.database_url, pool_size=1, **ENGINE_OPTIONS)
    storage = IndexStorage(settings.guide_directory)
    catalogue = IndexLoader(engine, storage, settings.catalogue_check_interval_seconds, run_load)
    return Services(
        catalogue=catalogue,
        assistant=build_assistant(settings, catalogue),
        weather=DatabaseWeatherSource(),
        import_queue=CeleryImportQueue(settings.redis_url),
        mailer=SmtpMailer(),
    )
