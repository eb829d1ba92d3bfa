"""The features that the intent classifier and the span tagger weigh."""

import math
from collections import Counter
from collections.abc import Mapping
from dataclasses import dataclass
from itertools import pairwise

from nightreel.assistant.lexicon import SECTION_BY_KEY, WORD_CLASS_BY_KEY
from nightreel.assistant.terms import count_descriptions
from nightreel.assistant.understanding.reading import SUGGESTION_INTENTS, MessageIntent
from nightreel.assistant.understanding.tokens import Token, mark_phrases, split_tokens

CLAUSE_ENDS = frozenset({".", "!", "?", ";", "but"})
SCOPE_CLASSES = frozenset({"negation", "liking", "seen", "request", "lift"})
CLAUSE_WINDOW = 4
CHARACTER_GRAM_LENGTH = 4
MAX_CHARACTER_GRAM_TOKEN_COUNT = 12
OPENING_TOKEN_COUNT = 8

Features = dict[str, float]


@dataclass(frozen=True)
class KnownPhrases:
    """Titles, people and descriptors, each with a class that says what it is or how well known."""

    class_by_name: Mapping[str, str]
    class_by_descriptor: Mapping[str, str]


@dataclass(frozen=True)
class MarkedMessage:
    tokens: list[Token]
    name_marks: list[str]
    descriptor_marks: list[str]
    lexicon_marks: list[str]
    word_classes: list[str]


def mark_message(text: str, phrases: KnownPhrases) -> MarkedMessage:
    tokens = split_tokens(text)
    stems = [token.stem for token in tokens]
    name_marks = mark_phrases([token.word for token in tokens], phrases.class_by_name)
    # The first word of "No Country for Old Men" negates nothing.
    class_marks = [
        "" if name_mark in ("Bfamous", "Ifamous") else mark
        for mark, name_mark in zip(mark_phrases(stems, WORD_CLASS_BY_KEY), name_marks, strict=True)
    ]
    return MarkedMessage(
        tokens,
        name_marks=name_marks,
        descriptor_marks=mark_phrases(stems, phrases.class_by_descriptor),
        lexicon_marks=mark_phrases(stems, SECTION_BY_KEY),
        word_classes=[mark[1:] for mark in class_marks],
    )


def compute_magnitude(count: int) -> int:
    """Return 0 for 0, 1 for 1 to 2, 2 for 3 to 8, and so on in powers of three."""
    return int(math.log(count, 3)) + 1 if count else 0


def describe_shape(token: Token) -> str:
    if token.word[0].isdigit():
        return "".join("9" if character.isdigit() else "a" for character in token.word[:5])
    if not token.is_word:
        return "punctuation"
    return "upper" if token.text.isupper() else "capital" if token.text[0].isupper() else "lower"


def generalise_tokens(message: MarkedMessage) -> list[str]:
    """Replace names, lexicon phrases, numbers and rare words with their class."""
    classes = []
    marks = zip(message.tokens, message.name_marks, message.lexicon_marks, strict=True)
    for token, name_mark, lexicon_mark in marks:
        is_rare = compute_magnitude(count_descriptions(token.stem)) <= 2
        if name_mark and (is_rare or name_mark[0] != "S"):
            classes.append("<person>" if name_mark.endswith("person") else "<title>")
        elif lexicon_mark:
            classes.append(f"<{lexicon_mark[1:]}>")
        elif token.word[0].isdigit():
            classes.append(describe_shape(token))
        else:
            classes.append("<rare>" if is_rare and token.is_word else token.word)
    return classes


def extract_intent_features(message: MarkedMessage) -> Features:
    stems = ["<start>", *(token.stem for token in message.tokens if token.is_word), "<end>"]
    all_classes = ["<start>", *generalise_tokens(message), "<end>"]
    classes = ["<start>", *(second for first, second in pairwise(all_classes) if first != second)]
    names = {f"stem={stem}" for stem in stems}
    names |= {f"word={token.word}" for token in message.tokens}
    names |= {f"opening={stem}" for stem in stems[:OPENING_TOKEN_COUNT]}
    names |= {f"stems={first} {second}" for first, second in pairwise(stems)}
    names |= {f"class={name}" for name in classes}
    names |= {f"classes={first} {second}" for first, second in pairwise(classes)}
    names |= {f"name={mark}" for mark in message.name_marks}
    word_classes = Counter(filter(None, message.word_classes))
    names |= {f"first,word_class={stems[1]} {name}" for name in word_classes}
    names |= {f"descriptor={mark}" for mark in message.descriptor_marks}
    for token in message.tokens[:MAX_CHARACTER_GRAM_TOKEN_COUNT]:
        word = f"_{token.word}_"
        starts = range(len(word) - CHARACTER_GRAM_LENGTH + 1)
        names |= {f"characters={word[start : start + CHARACTER_GRAM_LENGTH]}" for start in starts}
    features = dict.fromkeys(sorted(names), 4 / math.sqrt(len(names)))
    features |= {f"word_class={name}": math.log1p(count) for name, count in word_classes.items()}
    features["log_length"] = math.log(len(stems)) / 2
    features[f"length={compute_magnitude(len(stems) - 2)}"] = 1
    features[f"pattern={' '.join(classes[:5])}"] = 1
    return features


def list_clause_stems(tokens: list[Token], index: int) -> list[str]:
    """Return the stems that precede `index` in its clause."""
    stems = []
    for token in reversed(tokens[max(index - CLAUSE_WINDOW, 0) : index]):
        if token.word in CLAUSE_ENDS:
            break
        stems.append(token.stem)
    return stems


def list_scopes(message: MarkedMessage) -> list[str]:
    """Return for each token the last negating, liking or requesting word's class in its clause."""
    scopes, scope = [], ""
    for index, (token, word_class) in enumerate(
        zip(message.tokens, message.word_classes, strict=True)
    ):
        scopes.append(scope)
        is_negated = message.word_classes[index - 1] == "negation" == scope
        if word_class in SCOPE_CLASSES and not is_negated:
            scope = word_class
        elif token.word in CLAUSE_ENDS and not word_class:
            scope = ""
    return scopes


def extract_token_features(message: MarkedMessage, intent: MessageIntent) -> list[list[str]]:
    tokens = message.tokens
    task = "suggest" if intent in SUGGESTION_INTENTS else intent
    is_cased = any(token.text[0].isupper() for token in tokens[1:])
    length = compute_magnitude(len(tokens))

    def pad_values(values: list[str]) -> list[str]:
        return ["<start>", "<start>", *values, "<end>", "<end>"]

    stems = pad_values([token.stem for token in tokens])
    classes = pad_values(generalise_tokens(message))
    shapes = pad_values([describe_shape(token) for token in tokens])
    titles = pad_values(message.name_marks)
    word_classes = pad_values(message.word_classes)
    scopes = list_scopes(message)
    sequence = []
    for index, token in enumerate(tokens):
        centre = index + 2
        frequency = compute_magnitude(count_descriptions(token.stem))
        lexicon_mark, descriptor_mark = (
            message.lexicon_marks[index],
            message.descriptor_marks[index],
        )
        sequence.append(
            [
                f"intent={intent}",
                f"word={token.word}",
                f"suffix={token.word[-3:]}",
                f"task,stem={task} {token.stem}",
                f"task,frequency={task} {frequency} {length}",
                f"task,lexicon={task} {lexicon_mark}",
                f"task,descriptor={task} {descriptor_mark} {titles[centre][:1]}",
                f"lexicon={lexicon_mark}",
                f"scope={scopes[index]}",
                f"scope,class={scopes[index]} {lexicon_mark[1:]} {titles[centre][1:]}",
                f"scope,previous={scopes[index]} {stems[centre - 1]}",
                f"shape,word_class={shapes[centre]} {word_classes[centre + 1]}",
                *(
                    f"word_class{offset:+}={word_classes[centre + offset]}"
                    for offset in range(-2, 3)
                ),
                f"descriptor={descriptor_mark}",
                f"title,frequency={titles[centre]} {frequency}",
                f"title,shape={titles[centre]} {shapes[centre]} {is_cased}",
                f"titles={titles[centre - 1][:1]} {titles[centre][:1]} {titles[centre + 1][:1]}",
                f"shapes={shapes[centre - 1]} {shapes[centre]} {shapes[centre + 1]} {is_cased}",
                *(f"stem{offset:+}={stems[centre + offset]}" for offset in (-2, -1, 0, 1, 2)),
                *(
                    f"classes{offset:+}={classes[centre + offset]} {classes[centre + offset + 1]}"
                    for offset in (-2, -1, 0, 1)
                ),
                *(f"clause={stem}" for stem in list_clause_stems(tokens, index)),
            ]
        )
    return sequence
