"""Measure the reading of intents and spans: `python -m evaluation.understanding`."""

from collections import Counter
from statistics import fmean

from nightreel.assistant.understanding.reader import MessageReader, load_reader
from training.corpus import Example, read_examples


def report_accuracy(reader: MessageReader, examples: list[Example]) -> None:
    """A span counts when its label and its whole text are right."""
    is_intent_correct = []
    found_count = expected_count = correct_count = 0
    for example in examples:
        reading = reader.read_message(example.text)
        is_intent_correct.append(reading.intent == example.intent)
        found = Counter((span.label, span.text) for span in reading.spans)
        expected = Counter(
            (span.label, example.text[span.start : span.end]) for span in example.list_spans()
        )
        found_count += found.total()
        expected_count += expected.total()
        correct_count += (found & expected).total()
    print(
        f"{len(examples)} messages: intent accuracy {fmean(is_intent_correct):.3f}, span precision "
        f"{correct_count / found_count:.3f}, span recall {correct_count / expected_count:.3f}"
    )


if __name__ == "__main__":
    report_accuracy(load_reader(), read_examples("held_out"))
