"""Reads labelled messages in the format of `README.md`."""

import re
from dataclasses import dataclass
from pathlib import Path
from zlib import crc32

from pydantic import TypeAdapter

from nightreel.assistant.understanding.reading import MessageIntent, SpanLabel
from nightreel.assistant.understanding.tokens import Token

TRAINING_DIRECTORY = Path(__file__).parent
SPAN_PATTERN = re.compile(r"\[([^\[\]|]+)\|(\w+)\]")
DESCRIPTOR_SEPARATOR = " :: "
ANSWER_SEPARATOR = " => "
# One request in this many is kept from the networks, so that the ranking weights are fitted on
# requests that are as new to them as a viewer's.
RESERVATION_INTERVAL = 7

INTENT_ADAPTER: TypeAdapter[MessageIntent] = TypeAdapter(MessageIntent)
LABEL_ADAPTER: TypeAdapter[SpanLabel] = TypeAdapter(SpanLabel)


@dataclass(frozen=True)
class LabelledSpan:
    label: SpanLabel
    start: int
    end: int


@dataclass(frozen=True)
class Example:
    intent: MessageIntent
    markup: str
    descriptors: tuple[str, ...] = ()
    answers: tuple[str, ...] = ()

    @property
    def is_reserved(self) -> bool:
        return bool(self.answers) and crc32(self.markup.encode()) % RESERVATION_INTERVAL == 0

    @property
    def text(self) -> str:
        return SPAN_PATTERN.sub(r"\1", self.markup)

    def list_spans(self) -> list[LabelledSpan]:
        spans = []
        for match in SPAN_PATTERN.finditer(self.markup):
            start = len(SPAN_PATTERN.sub(r"\1", self.markup[: match.start()]))
            label = LABEL_ADAPTER.validate_python(match[2])
            spans.append(LabelledSpan(label, start, start + len(match[1])))
        return spans

    def tag_tokens(self, tokens: list[Token]) -> list[str]:
        tags = ["O"] * len(tokens)
        for span in self.list_spans():
            indices = [
                index
                for index, token in enumerate(tokens)
                if token.start < span.end and token.end > span.start
            ]
            for index in indices:
                tags[index] = f"{'B' if index == indices[0] else 'I'}-{span.label}"
        return tags


def split_items(text: str) -> tuple[str, ...]:
    return tuple(item.strip() for item in text.split(";") if item.strip())


def parse_example(line: str) -> Example:
    intent, _, rest = line.partition(" ")
    rest, _, answers = rest.partition(ANSWER_SEPARATOR)
    markup, _, descriptors = rest.partition(DESCRIPTOR_SEPARATOR)
    return Example(
        INTENT_ADAPTER.validate_python(intent),
        markup,
        split_items(descriptors),
        split_items(answers),
    )


def read_examples(*directory_names: str) -> list[Example]:
    return [
        parse_example(line)
        for name in directory_names
        for path in sorted((TRAINING_DIRECTORY / name).glob("*.txt"))
        for line in path.read_text("utf-8").splitlines()
    ]
