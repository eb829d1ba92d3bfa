"""Fit the network that reads intents and spans: `python -m training.fit_understanding`."""

import json
from collections import Counter, defaultdict
from collections.abc import Iterator
from dataclasses import asdict, dataclass
from random import Random
from typing import get_args

import numpy as np
import torch
from torch import Tensor
from torch.nn.functional import cross_entropy

from nightreel.assistant.embeddings import load_word_vectors
from nightreel.assistant.resources import DATA_DIRECTORY
from nightreel.assistant.understanding.features import PHRASE_FILE_NAME, extract_token_features
from nightreel.assistant.understanding.network import NETWORK_FILE_NAME
from nightreel.assistant.understanding.reader import OUTSIDE_TAG
from nightreel.assistant.understanding.reading import MessageIntent, SpanLabel
from nightreel.assistant.understanding.tokens import split_tokens
from nightreel.guide.reader import read_notes
from training.archives import encode_table, write_arrays
from training.augmentation import augment_examples
from training.corpus import Example, read_examples
from training.known_phrases import collect_phrases
from training.reader_network import TrainableReader

INTENTS = get_args(MessageIntent)
TAGS = (OUTSIDE_TAG, *(f"{part}-{label}" for label in get_args(SpanLabel) for part in "BI"))
EPOCH_COUNT = 15
BATCH_TOKEN_COUNT = 700
MAX_BATCH_SIZE = 64
LEARNING_RATE = 0.004
WEIGHT_DECAY = 0.03
WARM_UP_SHARE = 0.03
MAX_GRADIENT_NORM = 2.0
MIN_FEATURE_COUNT = 3
# How often a token's word and stem are hidden, and how often its word vector is.
WORD_DROPOUT = 0.12
WORD_VECTOR_DROPOUT = 0.05
# In the loss, a message's intent counts as much as this many tags.
INTENT_WEIGHT = 3.0
LABEL_SMOOTHING = 0.02


@dataclass(frozen=True)
class EncodedExample:
    feature_rows: list[list[int]]
    words: list[str]
    intent_index: int
    tag_indices: list[int]


def number_features(examples: list[Example]) -> dict[str, int]:
    counts = Counter(
        name
        for example in examples
        for features in extract_token_features(split_tokens(example.text))
        for name in features
    )
    names = sorted(name for name, count in counts.items() if count >= MIN_FEATURE_COUNT)
    return {name: row for row, name in enumerate(names, start=1)}


def encode_example(example: Example, row_by_feature: dict[str, int]) -> EncodedExample:
    tokens = split_tokens(example.text)
    return EncodedExample(
        feature_rows=[
            [row_by_feature.get(name, 0) for name in features]
            for features in extract_token_features(tokens)
        ],
        words=[token.word for token in tokens],
        intent_index=INTENTS.index(example.intent),
        tag_indices=list(map(TAGS.index, example.tag_tokens(tokens))),
    )


def split_batches(examples: list[EncodedExample]) -> Iterator[list[EncodedExample]]:
    """The messages of a batch have the same length, and so need no padding."""
    examples_by_length = defaultdict(list)
    for example in examples:
        examples_by_length[len(example.words)].append(example)
    for length, group in examples_by_length.items():
        size = min(BATCH_TOKEN_COUNT // length, MAX_BATCH_SIZE)
        yield from (group[start : start + size] for start in range(0, len(group), size))


def compute_loss(network: TrainableReader, batch: list[EncodedExample]) -> Tensor:
    feature_rows = torch.tensor([example.feature_rows for example in batch])
    word_vectors = torch.from_numpy(
        np.array([load_word_vectors().get_vectors(example.words) for example in batch])
    )
    draws = torch.rand(*feature_rows.shape[:2], 1)
    feature_rows[:, :, :2] *= draws > WORD_DROPOUT
    intent_logits, tag_logits = network(feature_rows, word_vectors * (draws > WORD_VECTOR_DROPOUT))
    intent_loss = cross_entropy(
        intent_logits,
        torch.tensor([example.intent_index for example in batch]),
        reduction="sum",
        label_smoothing=LABEL_SMOOTHING,
    )
    tag_indices = torch.tensor([example.tag_indices for example in batch])
    tag_loss = cross_entropy(tag_logits.flatten(0, 1), tag_indices.flatten(), reduction="sum")
    return (INTENT_WEIGHT * intent_loss + tag_loss) / BATCH_TOKEN_COUNT


def fit_network(examples: list[Example], title_names: list[str]) -> None:
    generator = Random(0)
    torch.manual_seed(0)
    row_by_feature = number_features(examples)
    word_size = load_word_vectors().get_vectors([]).shape[1]
    network = TrainableReader(len(row_by_feature), word_size, len(INTENTS), len(TAGS))
    optimiser = torch.optim.AdamW(network.parameters(), weight_decay=WEIGHT_DECAY, fused=True)
    for epoch in range(EPOCH_COUNT):
        varied = augment_examples(examples, title_names, generator)
        generator.shuffle(varied)
        batches = list(split_batches([encode_example(item, row_by_feature) for item in varied]))
        generator.shuffle(batches)
        total_loss = 0.0
        for index, batch in enumerate(batches):
            progress = (epoch + (index + 1) / len(batches)) / EPOCH_COUNT
            rate_share = min(progress / WARM_UP_SHARE, 1 - progress)
            optimiser.param_groups[0]["lr"] = LEARNING_RATE * rate_share
            optimiser.zero_grad()
            loss = compute_loss(network, batch)
            loss.backward()
            torch.nn.utils.clip_grad_norm_(network.parameters(), MAX_GRADIENT_NORM)
            optimiser.step()
            total_loss += loss.item()
        print(f"Epoch {epoch + 1} of {EPOCH_COUNT}: loss {total_loss / len(batches):.4f}")

    arrays = {name: tensor.numpy() for name, tensor in network.state_dict().items()}
    features = encode_table("feature", row_by_feature, arrays.pop("features.weight")[1:])
    labels = {"intents": np.array(INTENTS), "tags": np.array(TAGS)}
    write_arrays(NETWORK_FILE_NAME, arrays | features | labels)


def main() -> None:
    notes = read_notes()
    phrases_json = json.dumps(asdict(collect_phrases(notes)), indent=0)
    (DATA_DIRECTORY / PHRASE_FILE_NAME).write_text(phrases_json + "\n")
    examples = [item for item in read_examples("corpus", "requests") if not item.is_reserved]
    fit_network(examples, [note.name for note in notes])


if __name__ == "__main__":
    main()
