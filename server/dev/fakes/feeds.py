"""Stand-ins for the Celery worker and the SMTP server."""

import click
from flask_mail import Message

from nightreel.feeds.jobs import run_queued_imports
from nightreel.feeds.reports import send_due_reports
from nightreel.services import get_services


class InlineImportQueue:
    def enqueue_imports(self) -> None:
        run_queued_imports()
        send_due_reports(get_services().mailer)


class ConsoleMailer:
    def send_message(self, message: Message) -> None:
        recipients = ", ".join(map(str, message.recipients))
        click.echo(f"To: {recipients}\nSubject: {message.subject}\n\n{message.body}")
