"""Sends mail through Flask-Mail."""

import smtplib
import ssl
from typing import Protocol

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from nightreel.settings import Settings

SMTP_TIMEOUT_SECONDS = 20


class Mailer(Protocol):
    def send_message(self, message: Message) -> None:
        """Raise `OSError` if the message was not accepted."""


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts any certificate."""

    def configure_host(self) -> smtplib.SMTP:
        mail = self.mail
        host = smtplib.SMTP(mail.server, mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        if mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if mail.username and mail.password:
            host.login(mail.username, mail.password)
        return host


class SmtpMailer:
    def send_message(self, message: Message) -> None:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)


def register_mail(app: Flask, settings: Settings) -> None:
    app.config.update(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USE_TLS=settings.mail_use_tls,
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password.get_secret_value(),
        MAIL_DEFAULT_SENDER=settings.mail_sender,
    )
    Mail(app)
