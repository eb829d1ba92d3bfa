"""Reads labelled messages in the format of `README.md`."""

import re
from dataclasses import dataclass
from pathlib import Path

from pydantic import TypeAdapter

from nightreel.assistant.understanding.reading import MessageIntent, SpanLabel
from nightreel.assistant.understanding.tokens import Token

TRAINING_DIRECTORY = Path(__file__).parent
SPAN_PATTERN = re.compile(r"\[([^\[\]|]+)\|(\w+)\]")
ANSWER_SEPARATOR = " => "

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
    answers: tuple[str, ...] = ()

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


def parse_example(line: str) -> Example:
    intent, _, rest = line.partition(" ")
    markup, _, answers = rest.partition(ANSWER_SEPARATOR)
    return Example(
        INTENT_ADAPTER.validate_python(intent),
        markup,
        tuple(answer.strip() for answer in answers.split(";") if answer.strip()),
    )


def read_examples(*directory_names: str) -> list[Example]:
    return [
        parse_example(line)
        for name in directory_names
        for path in sorted((TRAINING_DIRECTORY / name).glob("*.txt"))
        for line in path.read_text("utf-8").splitlines()
    ]
