"""Derives further examples from the corpus, so that context counts more than particular words."""

import re
from collections import defaultdict
from dataclasses import replace
from random import Random

from nightreel.assistant.understanding.reading import TITLE_LABELS, SpanLabel
from training.corpus import SPAN_PATTERN, Example
from training.known_phrases import read_people

MIN_INTENT_COUNT = 250
MAX_INTENT_COUNT = 2_000
KEPT_SPAN_SHARE = 0.6
LIST_SHARE = 0.15
LOWER_CASE_SHARE = 0.35
UNPUNCTUATED_SHARE = 0.15
TYPO_SHARE = 0.012
CONJUNCTIONS = (", ", " or ", " and ")
LIST_SEPARATORS = (*CONJUNCTIONS, ", ", " - ", " * ", "/", " ")
SAMPLED_TITLE_COUNT = 3_000
MAX_JOINED_LENGTH = 36
JOINED_REQUEST_COUNT = 1_500
JOINED_LABELS: tuple[SpanLabel, ...] = (
    "time", "era", "genre", "origin", "avoid", "age", "platform", "person", "title", "want",
)  # fmt: skip
SEPARATORS = (", ", ", ", ". ", " ", " ", " and ")
MIN_POST_LENGTH = 150
JOINED_POST_COUNT = 100
ASIDE_INTENTS = ("opinion", "content", "where", "premise")
ASIDE_EXAMPLE_COUNT = 400
INSERTED_LABELS = ("avoid", "less", "seen", "disliked", "era")
INSERTION_SHARE = 0.4
SENTENCE_PATTERN = re.compile(r"[^.!?]{10,100}\.")
# It does not match inside a span.
SENTENCE_END_PATTERN = re.compile(r"(?<=[.!?]) (?![^\[]*\])")
# Neither pattern matches a span's label.
CLAUSE_END_PATTERN = re.compile(r"[,.?!;](?= |$)")
LONG_WORD_PATTERN = re.compile(r"(?<![|\w])[a-z]{5,}")


def replace_values(
    examples: list[Example], title_names: list[str], generator: Random
) -> list[Example]:
    values_by_label = defaultdict(
        list, person=read_people() * 4, title=generator.choices(title_names, k=SAMPLED_TITLE_COUNT)
    )
    for example in examples:
        for value, label in SPAN_PATTERN.findall(example.markup):
            # "Funnier" refines a request, and must not be taught as one.
            if example.intent != "refine" or label != "want":
                values_by_label["title" if label in TITLE_LABELS else label].append(value)

    def replace_value(match: re.Match[str]) -> str:
        values = values_by_label["title" if match[2] in TITLE_LABELS else match[2]]
        # A wish rarely fits another's sentence.
        is_kept = match[2] == "want" or generator.random() < KEPT_SPAN_SHARE
        if is_kept or match[0] == match.string:
            return match[0]
        is_list = match[2] in (*TITLE_LABELS, "avoid") and generator.random() < LIST_SHARE
        separator = generator.choice(CONJUNCTIONS if match[2] == "avoid" else LIST_SEPARATORS)
        chosen = generator.choices(values, k=generator.randint(2, 4) if is_list else 1)
        return separator.join(f"[{value}|{match[2]}]" for value in chosen)

    return [replace(item, markup=SPAN_PATTERN.sub(replace_value, item.markup)) for item in examples]


def add_typing_noise(example: Example, generator: Random) -> Example:
    def misspell_word(match: re.Match[str]) -> str:
        word, index = match[0], generator.randrange(1, len(match[0]) - 1)
        if generator.random() >= TYPO_SHARE:
            return word
        pair = word[index : index + 2]
        return word[:index] + generator.choice([pair[::-1], pair[1]]) + word[index + 2 :]

    markup = LONG_WORD_PATTERN.sub(misspell_word, example.markup)
    if generator.random() < LOWER_CASE_SHARE:
        markup = markup.lower()
    if generator.random() < UNPUNCTUATED_SHARE:
        markup = CLAUSE_END_PATTERN.sub("", markup) or markup
    return replace(example, markup=markup)


def join_requests(examples: list[Example], generator: Random) -> list[Example]:
    """Return runs of short requests, since people state several wishes in one message."""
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


def join_posts(examples: list[Example], generator: Random) -> list[Example]:
    """Return runs of posts about a forgotten title, since real ones are far longer than ours."""
    texts = [
        example.text
        for example in examples
        if example.intent == "identify" and len(example.text) >= MIN_POST_LENGTH
    ]
    return [
        Example("identify", " ".join(generator.sample(texts, generator.randint(2, 3))))
        for _ in range(JOINED_POST_COUNT)
    ]


def add_asides(examples: list[Example], generator: Random) -> list[Example]:
    """Return messages that begin with the opening sentence of a long one, if it has no span."""
    asides = [
        sentence
        for example in examples
        if example.intent == "recommend" and len(example.text) >= MIN_POST_LENGTH
        if "[" not in (sentence := SENTENCE_END_PATTERN.split(example.markup)[0])
    ]
    messages = [item for item in examples if item.intent in ASIDE_INTENTS and "|" in item.markup]
    return [
        replace(item, markup=f"{generator.choice(asides)} {item.markup}")
        for item in generator.sample(messages, ASIDE_EXAMPLE_COUNT)
    ]


def insert_sentences(examples: list[Example], generator: Random) -> list[Example]:
    """Put short messages into some long requests, where limits and asides are hardest to tell."""
    sentences = [
        example.markup
        for example in examples
        if example.intent == "recommend"
        and SENTENCE_PATTERN.fullmatch(example.markup)
        and all(span.label in INSERTED_LABELS for span in example.list_spans())
    ]

    def insert_sentence(example: Example) -> Example:
        is_long = example.intent == "recommend" and len(example.text) >= MIN_POST_LENGTH
        if not is_long or generator.random() >= INSERTION_SHARE:
            return example
        parts = SENTENCE_END_PATTERN.split(example.markup)
        parts.insert(generator.randrange(len(parts)), generator.choice(sentences))
        return replace(example, markup=" ".join(parts))

    return list(map(insert_sentence, examples))


def balance_intents(examples: list[Example], generator: Random) -> list[Example]:
    """Repeat the messages of rare intents, and sample those of common questions."""
    examples_by_intent = defaultdict(list)
    for example in examples:
        examples_by_intent[example.intent].append(example)
    balanced = examples_by_intent.pop("recommend")
    # A terse request has few words to learn from.
    balanced += [item for item in balanced if len(item.text) <= MAX_JOINED_LENGTH] * 2
    for group in examples_by_intent.values():
        repeated = group * (MIN_INTENT_COUNT // len(group) + 1)
        balanced += generator.sample(repeated, min(len(repeated), MAX_INTENT_COUNT))
    return balanced


def augment_examples(
    examples: list[Example], title_names: list[str], generator: Random
) -> list[Example]:
    """Return one epoch's examples."""
    examples = balance_intents(examples, generator)
    examples += join_requests(examples, generator) + join_posts(examples, generator)
    examples += add_asides(examples, generator)
    varied = replace_values(insert_sentences(examples, generator), title_names, generator)
    return [add_typing_noise(example, generator) for example in varied]
