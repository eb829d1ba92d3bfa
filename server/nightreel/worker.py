"""The production entry point for the Celery worker and Celery beat."""

import datetime
import logging
from typing import Any

from celery import Celery

from nightreel.app import create_app
from nightreel.bootstrap import build_services
from nightreel.feeds.import_queue import IMPORT_TASK_NAME
from nightreel.feeds.jobs import run_queued_imports
from nightreel.feeds.reports import send_due_reports
from nightreel.settings import load_settings, require_settings
from nightreel.weather.errors import WeatherLoadError
from nightreel.weather.refresh import refresh_weather

RESUME_INTERVAL = datetime.timedelta(seconds=30)
WEATHER_INTERVAL = datetime.timedelta(minutes=15)
TASK_TIME_LIMIT = datetime.timedelta(hours=1)

logger = logging.getLogger(__name__)

settings = load_settings()
require_settings(settings, "redis_url", "mail_server", "mail_sender")
services = build_services(settings)
flask_app = create_app(settings, services)

app = Celery("nightreel", broker=settings.redis_url)
app.conf.update(
    # The schedule needs no state file, since every entry also runs when beat starts.
    beat_scheduler="celery.beat:Scheduler",
    broker_connection_max_retries=None,
    broker_connection_retry_on_startup=True,
    task_ignore_result=True,
    task_time_limit=TASK_TIME_LIMIT.total_seconds(),
    worker_cancel_long_running_tasks_on_connection_loss=True,
    worker_prefetch_multiplier=1,
)


@app.task(name=IMPORT_TASK_NAME)
def import_feeds() -> None:
    """Beat runs this too, for the work left by a dead worker, a lost message or a mail outage."""
    with flask_app.app_context():
        run_queued_imports()
        send_due_reports(services.mailer)


@app.task
def refresh_weather_table() -> None:
    if settings.metar_source is None:
        return
    try:
        with flask_app.app_context():
            refresh_weather(settings.metar_source)
    except WeatherLoadError as error:
        logger.error("The observations are unchanged. %s", error)


def build_schedule_entry(task_name: str, interval: datetime.timedelta) -> dict[str, Any]:
    return {
        "task": task_name,
        "schedule": interval,
        "last_run_at": datetime.datetime.now(datetime.UTC) - interval,
        # A run that no worker took in time is dropped, as the next one does the same work.
        "options": {"expires": interval.total_seconds()},
    }


app.conf.beat_schedule = {
    "resume-imports": build_schedule_entry(import_feeds.name, RESUME_INTERVAL),
    "refresh-weather": build_schedule_entry(refresh_weather_table.name, WEATHER_INTERVAL),
}
