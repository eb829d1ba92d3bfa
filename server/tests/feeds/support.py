"""Helpers for tests that act as a provider."""

from nightreel.feeds.providers import Provider, create_token, save_provider


def add_provider(engine, provider_id, *platform_ids):
    """Return the request headers of a new provider."""
    with engine.begin() as connection:
        email = f"{provider_id}@provider.example"
        save_provider(connection, Provider(provider_id, email, platform_ids))
        _, token = create_token(connection, provider_id)
    return {"Authorization": f"Bearer {token}"}


class RecordingMailer:
    def __init__(self):
        self.messages = []
        self.refused_recipients = set()

    def send_message(self, message):
        if self.refused_recipients.intersection(message.recipients):
            raise ConnectionRefusedError
        self.messages.append(message)


class PausableImportQueue:
    def __init__(self, import_queue):
        self._import_queue = import_queue
        self.is_paused = False

    def enqueue_imports(self):
        if not self.is_paused:
            self._import_queue.enqueue_imports()
