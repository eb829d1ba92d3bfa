"""The documented production processes, over their own Redis, SMTP server and database."""

import socket
import sys
from contextlib import ExitStack, contextmanager
from functools import partial

import httpx
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message as MessageHandler
from sqlalchemy import func, make_url, select

from dev.processes import HOST, find_free_port
from nightreel.database import create_unpooled_engine
from nightreel.live_updates.models import ServedVersionRow
from tests.production.processes import ManagedProcess, TcpProxy
from tests.support import EMPTY_GUIDE_DIRECTORY, import_titles
from tests.waiting import WAIT_TIMEOUT_SECONDS, wait_until

RATE_LIMIT_PER_MINUTE = 1_000_000
MAX_UPLOAD_BYTES = 100_000
GUNICORN_COMMAND = [sys.executable, "-m", "gunicorn", "nightreel.wsgi:app"]
CELERY_COMMAND = [sys.executable, "-m", "celery", "--app", "nightreel.worker"]


class Inbox(MessageHandler):
    def __init__(self):
        super().__init__()
        self.messages = []

    def handle_message(self, message):
        self.messages.append(message)

    def find_report(self, import_id):
        return next((item for item in self.messages if import_id in item.get_payload()), None)


def connect_to_postgresql(host, port):
    if not host.startswith("/"):
        return socket.create_connection((host, port))
    connection = socket.socket(socket.AF_UNIX)
    connection.connect(f"{host}/.s.PGSQL.{port}")
    return connection


def create_database_proxy(engine):
    with engine.connect() as connection:
        details = connection.connection.driver_connection.info
        return TcpProxy(partial(connect_to_postgresql, details.host, details.port))


class Deployment:
    def __init__(self, database_url, directory):
        self.engine = create_unpooled_engine(database_url)
        self.database_proxy = create_database_proxy(self.engine)
        self.inbox = Inbox()
        self.smtp_server = Controller(self.inbox, hostname=HOST, port=find_free_port())
        self.metar_path = directory / "metars.csv"
        self.web_port = find_free_port()
        self.url = f"http://{HOST}:{self.web_port}"
        self.client = httpx.Client(
            base_url=f"{self.url}/api/v1", timeout=WAIT_TIMEOUT_SECONDS, trust_env=False
        )

        redis_port = find_free_port()
        self.redis_url = f"redis://{HOST}:{redis_port}/0"
        proxy_url = make_url(database_url).difference_update_query(["host", "port"])
        proxy_url = proxy_url.set(host=HOST, port=self.database_proxy.port)
        self.environment = {
            "DATABASE_URL": proxy_url.render_as_string(hide_password=False),
            "GUIDE_DIRECTORY": str(EMPTY_GUIDE_DIRECTORY),
            "REDIS_URL": self.redis_url,
            "TRUSTED_PROXY_COUNT": "1",
            "RATELIMIT_ENABLED": "true",
            "RATELIMIT_PER_MINUTE": str(RATE_LIMIT_PER_MINUTE),
            "ACCESS_LOG_ENABLED": "true",
            "FEED_MAX_UPLOAD_BYTES": str(MAX_UPLOAD_BYTES),
            "METAR_SOURCE": str(self.metar_path),
            "MAIL_SERVER": HOST,
            "MAIL_PORT": str(self.smtp_server.port),
            "MAIL_USE_TLS": "false",
            "MAIL_USERNAME": "",
            "MAIL_SENDER": "reports@nightreel.example",
            "WEB_CONCURRENCY": "2",
        }

        def create_process(name, ready_text, command):
            return ManagedProcess(command, self.environment, directory / f"{name}.log", ready_text)

        redis_options = ["--bind", HOST, "--port", str(redis_port), "--save", ""]
        self.redis = create_process(
            "redis", "Ready to accept", ["redis-server", *redis_options, "--dir", str(directory)]
        )
        self.web = create_process(
            "web", "Listening at", [*GUNICORN_COMMAND, f"--bind={HOST}:{self.web_port}"]
        )
        self.worker = create_process(
            "worker", " ready.", [*CELERY_COMMAND, "worker", "--concurrency=2", "--loglevel=INFO"]
        )
        self.beat = create_process(
            "beat", "Sending due task", [*CELERY_COMMAND, "beat", "--loglevel=INFO"]
        )


def count_web_processes(deployment):
    with deployment.engine.connect() as connection:
        return connection.scalar(select(func.count()).select_from(ServedVersionRow))


@contextmanager
def run_deployment(database_url, directory, titles):
    """Start everything but beat, which a test starts to run the schedule."""
    deployment = Deployment(database_url, directory)
    import_titles(deployment.engine, titles)
    processes = (deployment.redis, deployment.web, deployment.worker)
    with ExitStack() as stack:
        stack.callback(deployment.database_proxy.close)
        stack.callback(deployment.client.close)
        deployment.smtp_server.start()
        stack.callback(deployment.smtp_server.stop)
        for process in processes:
            stack.callback(process.kill)
            process.start()
        for process in processes:
            process.wait_until_ready()
        wait_until(lambda: count_web_processes(deployment) == 2, "both web processes serve")
        yield deployment
