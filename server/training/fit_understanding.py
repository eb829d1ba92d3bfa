"""Fit the intent classifier and the span tagger: `python -m training.fit_understanding`."""

import json
import random
import re
from collections import Counter, defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import asdict, replace
from pathlib import Path
from tempfile import TemporaryDirectory

import pycrfsuite

from nightreel.assistant.resources import DATA_DIRECTORY
from nightreel.assistant.terms import build_phrase_key
from nightreel.assistant.understanding.features import (
    KnownPhrases,
    extract_intent_features,
    extract_token_features,
    mark_message,
)
from nightreel.assistant.understanding.linear_model import TRANSITION_PREFIX
from nightreel.assistant.understanding.reader import (
    INTENT_FILE_NAME,
    PHRASE_FILE_NAME,
    SPAN_FILE_NAME,
)
from nightreel.assistant.understanding.reading import TITLE_LABELS, SpanLabel
from nightreel.catalogue.names import split_words
from nightreel.guide.reader import read_notes
from nightreel.guide.schemas import GuideNote
from training.corpus import SPAN_PATTERN, TRAINING_DIRECTORY, Example, read_examples

INTENT_PARAMETERS = {"c1": 0.02, "c2": 0.05, "max_iterations": 200}
SPAN_PARAMETERS = {"c2": 0.5, "max_iterations": 15}
MIN_WEIGHT = 0.04
MIN_FAMOUS_LINK_COUNT = 8
MIN_DESCRIPTOR_COUNT = 2
MIN_COMMON_DESCRIPTOR_COUNT = 20
VARIANT_COUNT = 3
MAX_VARIED_LENGTH = 120
MAX_JOINED_LENGTH = 36
JOINED_REQUEST_COUNT = 3_000
JOINED_LABELS: tuple[SpanLabel, ...] = (
    "time",
    "era",
    "genre",
    "origin",
    "avoid",
    "age",
    "platform",
    "person",
    "title",
    "want",
)
SEPARATORS = (", ", ", ", ". ", " ", " ", " and ")
KEPT_SPAN_SHARE = 0.4
LIST_SHARE = 0.2
CONJUNCTIONS = (", ", " or ", " and ")
LIST_SEPARATORS = (*CONJUNCTIONS, ", ", " - ", " * ", "/", " ")
MIN_POST_LENGTH = 150

Weights = dict[str, dict[str, float]]
LabelledSequence = tuple[Sequence[Sequence[str] | Mapping[str, float]], Sequence[str]]


def read_people() -> list[str]:
    names = (TRAINING_DIRECTORY / "people.txt").read_text("utf-8").splitlines()
    return names + [name.rpartition(" ")[2] for name in names]


def collect_phrases(notes: list[GuideNote]) -> KnownPhrases:
    names = [name for note in notes for name in (note.name, note.franchise) if name]
    names += [title.name for note in notes for title in note.similar]
    title_counts = Counter(" ".join(split_words(name)) for name in names)
    for name, count in list(title_counts.items()):
        title_counts.setdefault(name.removeprefix("the "), min(count, MIN_FAMOUS_LINK_COUNT - 1))
    descriptor_counts = Counter(
        build_phrase_key(descriptor)
        for note in notes
        for descriptor in note.descriptors + note.spoiler_descriptors
    )
    return KnownPhrases(
        class_by_name={" ".join(split_words(name)): "person" for name in read_people()}
        | {
            name: "famous" if count >= MIN_FAMOUS_LINK_COUNT else "known"
            for name, count in sorted(title_counts.items())
        },
        class_by_descriptor={
            key: "common" if count >= MIN_COMMON_DESCRIPTOR_COUNT else "rare"
            for key, count in sorted(descriptor_counts.items())
            if count >= MIN_DESCRIPTOR_COUNT
        },
    )


def build_variants(examples: list[Example], title_names: list[str]) -> list[Example]:
    """Return copies with other values in their spans, so that context counts more than values."""
    generator = random.Random(0)
    values_by_label = defaultdict(
        list, person=read_people(), title=generator.sample(title_names, min(len(title_names), 1000))
    )
    for example in examples:
        for value, label in SPAN_PATTERN.findall(example.markup):
            # "Funnier" refines a request, and must not be taught as one.
            if example.intent != "refine" or label != "want":
                values_by_label["title" if label in TITLE_LABELS else label].append(value)

    def replace_value(match: re.Match[str]) -> str:
        values = values_by_label["title" if match[2] in TITLE_LABELS else match[2]]
        if generator.random() < KEPT_SPAN_SHARE or match[0] == match.string:
            return match[0]
        is_list = match[2] in (*TITLE_LABELS, "avoid") and generator.random() < LIST_SHARE
        separator = generator.choice(CONJUNCTIONS if match[2] == "avoid" else LIST_SEPARATORS)
        chosen = generator.choices(values, k=generator.randint(2, 4) if is_list else 1)
        return separator.join(f"[{value}|{match[2]}]" for value in chosen)

    variants = []
    for example in [
        item for item in examples if len(item.text) <= MAX_VARIED_LENGTH
    ] * VARIANT_COUNT:
        markup = SPAN_PATTERN.sub(replace_value, example.markup)
        variants.append(replace(example, markup=generator.choice([markup, markup.lower()])))
    return variants


def join_requests(examples: list[Example]) -> list[Example]:
    """Return runs of short requests, since people state several wishes in one message."""
    generator = random.Random(0)
    markups_by_label = defaultdict(list)
    for example in examples:
        labels = {span.label for span in example.list_spans()}
        if (
            example.intent == "recommend"
            and len(labels) == 1
            and len(example.text) <= MAX_JOINED_LENGTH
        ):
            markups_by_label[labels.pop()].append(example.markup)
    joined = []
    for _ in range(JOINED_REQUEST_COUNT):
        labels_in_run = generator.sample(JOINED_LABELS, generator.randint(2, 4))
        markups = [generator.choice(markups_by_label[label]) for label in labels_in_run]
        joined.append(Example("recommend", generator.choice(SEPARATORS).join(markups)))
    return joined


def join_posts(examples: list[Example]) -> list[Example]:
    """Return runs of posts about a forgotten title, since real ones are far longer than ours."""
    generator = random.Random(0)
    texts = [
        example.text
        for example in examples
        if example.intent == "identify" and len(example.text) >= MIN_POST_LENGTH
    ]
    return [
        Example("identify", " ".join(generator.sample(texts, generator.randint(2, 4))))
        for _ in texts * 2
    ]


def fit_weights(
    sequences: Iterable[LabelledSequence], algorithm: str, parameters: Mapping[str, float]
) -> Weights:
    trainer = pycrfsuite.Trainer(algorithm, verbose=False)
    trainer.set_params({**parameters, "feature.possible_transitions": True})
    for items, labels in sequences:
        trainer.append(items, labels)
    with TemporaryDirectory() as directory:
        trainer.train(model_path := f"{directory}/model")
        tagger = pycrfsuite.Tagger()
        with tagger.open(model_path):
            dump = tagger.info()
    transitions = {
        (TRANSITION_PREFIX + previous, label): weight
        for (previous, label), weight in dump.transitions.items()
    }
    weights: Weights = defaultdict(dict)
    for (feature, label), weight in sorted((dump.state_features | transitions).items()):
        if abs(weight) >= MIN_WEIGHT:
            weights[feature][label] = round(weight, 2)
    return weights


def write_weights(path: Path, weights: Weights) -> None:
    lines = [f"{json.dumps(feature)}: {json.dumps(row)}" for feature, row in weights.items()]
    path.write_text("{\n" + ",\n".join(lines) + "\n}\n", "utf-8")


def fit_models(examples: list[Example], output_directory: Path) -> None:
    notes = read_notes()
    phrases = collect_phrases(notes)
    variants = build_variants(examples, [note.name for note in notes])
    examples = examples + variants + join_requests(examples)
    pairs = [(example, mark_message(example.text, phrases)) for example in examples]
    long_pairs = [(item, mark_message(item.text, phrases)) for item in join_posts(examples)]
    intent_sequences = (
        ([extract_intent_features(message)], [example.intent])
        for example, message in pairs + long_pairs
    )
    span_sequences = (
        (extract_token_features(message, example.intent), example.tag_tokens(message.tokens))
        for example, message in dict(pairs).items()
    )
    (output_directory / PHRASE_FILE_NAME).write_text(json.dumps(asdict(phrases), indent=0) + "\n")
    write_weights(
        output_directory / INTENT_FILE_NAME,
        fit_weights(intent_sequences, "lbfgs", INTENT_PARAMETERS),
    )
    write_weights(
        output_directory / SPAN_FILE_NAME,
        fit_weights(span_sequences, "l2sgd", SPAN_PARAMETERS),
    )


if __name__ == "__main__":
    fit_models(read_examples("corpus", "requests"), DATA_DIRECTORY)
