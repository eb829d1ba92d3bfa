"""Schema-constrained calls to an OpenAI-compatible chat endpoint."""

import json
import logging
import threading
import time
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from openai import OpenAI, OpenAIError
from pydantic import BaseModel

MAX_OUTPUT_TOKEN_COUNT = 700
TEMPERATURE = 0.3
# The client does not validate responses, so a malformed one raises any of the last four.
CALL_ERRORS = (OpenAIError, TimeoutError, ValueError, LookupError, TypeError, AttributeError)

Output = TypeVar("Output", bound=BaseModel)

logger = logging.getLogger(__name__)


class ModelClient:
    def __init__(self, url: str, model_name: str, api_key: str, max_call_count: int) -> None:
        # The client refuses an empty key, and would replace a missing one with OPENAI_API_KEY.
        self._client = OpenAI(base_url=url, api_key=api_key or "none", max_retries=0)
        self._model_name = model_name
        self._slots = threading.BoundedSemaphore(max_call_count)
        self._executor = ThreadPoolExecutor(max_call_count)

    def request_output(
        self, instructions: str, data: object, output_type: type[Output], deadline: float
    ) -> Output | None:
        """Return None on any failure, or once `time.monotonic()` reaches `deadline`."""
        timeout_seconds = deadline - time.monotonic()
        if timeout_seconds <= 0 or not self._slots.acquire(blocking=False):
            logger.warning("The language model was not called: no time or no free slot.")
            return None
        # The client's own timeout applies to each read, so a trickling response could outlast it.
        call = self._executor.submit(
            self._call_model, instructions, data, output_type, timeout_seconds
        )
        try:
            return call.result(timeout_seconds)
        except CALL_ERRORS as error:
            # An error's message may quote the conversation.
            logger.warning("The language model's call failed with %s.", type(error).__name__)
            return None

    def _call_model(
        self, instructions: str, data: object, output_type: type[Output], timeout_seconds: float
    ) -> Output:
        try:
            completion = self._client.chat.completions.create(
                model=self._model_name,
                messages=[
                    {"role": "system", "content": instructions},
                    {"role": "user", "content": json.dumps(data, ensure_ascii=False)},
                ],
                response_format={
                    "type": "json_schema",
                    "json_schema": {
                        "name": output_type.__name__,
                        "schema": output_type.model_json_schema(),
                        "strict": True,
                    },
                },
                max_tokens=MAX_OUTPUT_TOKEN_COUNT,
                temperature=TEMPERATURE,
                timeout=timeout_seconds,
            )
        finally:
            self._slots.release()
        return output_type.model_validate_json(completion.choices[0].message.content or "")
