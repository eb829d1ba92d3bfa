"""Fit the vectors of requests, descriptors and titles: `python -m training.fit_meaning`."""

from collections import Counter
from collections.abc import Iterable, Mapping, Sequence

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn.functional import dropout, log_softmax, normalize

from nightreel.assistant.meaning import (
    LOGIT_SCALE,
    MODEL_FILE_NAME,
    average_word_vectors,
    extract_text_features,
    format_note_key,
)
from nightreel.catalogue.names import split_words
from nightreel.guide.reader import read_notes
from nightreel.guide.schemas import GuideNote
from training.archives import encode_table, write_arrays
from training.corpus import read_examples
from training.meaning_samples import Sample, SampleBuilder

VECTOR_SIZE = 128
HIDDEN_SIZE = 384
INITIAL_DEVIATION = 0.03
EPOCH_COUNT = 8
BATCH_SIZE = 1_024
LEARNING_RATE = 0.008
WEIGHT_DECAY = 0.1
DROPOUT = 0.2
REQUEST_WEIGHT = 2.0
MIN_STEM_COUNT = 2
MIN_PAIR_COUNT = 3

Features = Mapping[str, float]


def extract_descriptor_features(descriptors: Sequence[str]) -> dict[str, float]:
    """The first descriptors define a title, and so weigh more."""
    features = {
        name: weight / 2 for name, weight in extract_text_features(descriptors, "")[0].items()
    }
    weights = np.linspace(1.2, 0.6, len(descriptors)) / len(descriptors) ** 0.5
    return features | {
        f"descriptor={name}": weight for name, weight in zip(descriptors, weights, strict=True)
    }


def extract_note_features(note: GuideNote) -> dict[str, float]:
    labels = [f"mood={mood}" for mood in note.moods]
    labels += [f"kind={note.kind}", f"language={note.language}", f"decade={note.year // 10}"]
    labels += [
        f"age={note.advisories.min_age // 3}",
        f"verdict={note.review and note.review.verdict}",
    ]
    features = extract_descriptor_features([*note.descriptors, *note.spoiler_descriptors])
    return features | dict.fromkeys(labels, 0.25) | {f"title={format_note_key(note)}": 0.4}


def build_matrix(rows: Sequence[Mapping[int, float]], column_count: int) -> Tensor:
    indices = [
        [index for index, row in enumerate(rows) for _ in row],
        [key for row in rows for key in row],
    ]
    values = torch.tensor([value for row in rows for value in row.values()], dtype=torch.float32)
    return torch.sparse_coo_tensor(
        indices, values, (len(rows), column_count), check_invariants=False
    ).coalesce()


def compute_shares(weights: Mapping[int, float]) -> dict[int, float]:
    total = sum(weights.values())
    return {key: weight / total for key, weight in weights.items()}


class TrainableMeaning(nn.Module):
    """The request's side is the one that `nightreel.assistant.meaning` runs."""

    def __init__(self, builder: SampleBuilder, text_features: list[str]) -> None:
        super().__init__()
        notes, descriptors = builder.notes, builder.descriptors
        target_features = [*map(extract_note_features, notes)]
        target_features += [extract_descriptor_features([name]) for name in descriptors]
        labels = sorted({name for row in target_features for name in row if "=" in name})
        self._row_by_name = {name: row for row, name in enumerate(text_features + labels)}
        self._row_by_descriptor = {name: row for row, name in enumerate(descriptors)}
        self._target_features = self._build_features(target_features)
        texts = [" ".join(note.descriptors) for note in notes] + descriptors
        self._target_words = torch.tensor(
            np.array([average_word_vectors(split_words(text)) for text in texts])
        )
        word_size = self._target_words.shape[1]
        self.features = nn.Parameter(
            torch.randn(len(self._row_by_name), VECTOR_SIZE) * INITIAL_DEVIATION
        )
        self.hidden_layer = nn.Linear(2 * word_size, HIDDEN_SIZE)
        self.output_layer = nn.Linear(HIDDEN_SIZE, VECTOR_SIZE)
        self.seed_layer = nn.Linear(VECTOR_SIZE, VECTOR_SIZE, bias=False)
        nn.init.eye_(self.seed_layer.weight)
        self.target_layer = nn.Linear(word_size, VECTOR_SIZE, bias=False)
        self.descriptor_bias = nn.Parameter(torch.zeros(len(descriptors)))
        # Absorbs how often a title is given as an answer, which the ranking weighs for itself.
        self.title_bias = nn.Parameter(torch.zeros(len(notes)))

    def _build_features(self, rows: Iterable[Features]) -> Tensor:
        known = self._row_by_name
        return build_matrix(
            [{known[name]: row[name] for name in row if name in known} for row in rows], len(known)
        )

    def embed_targets(self) -> tuple[Tensor, Tensor]:
        """Return the vectors of the titles and of the descriptors."""
        vectors = self._target_features @ self.features + self.target_layer(self._target_words)
        titles, descriptors = normalize(vectors).tensor_split([len(self.title_bias)])
        return titles, descriptors

    def embed_samples(self, samples: list[Sample], titles: Tensor) -> Tensor:
        rows, words = zip(
            *(extract_text_features(item.wishes, item.context) for item in samples), strict=True
        )
        features = self._build_features(rows)
        features.values().copy_(dropout(features.values(), DROPOUT, self.training))
        hidden = self.hidden_layer(torch.tensor(np.array(words))).relu()
        seeds = build_matrix([dict.fromkeys(item.seeds, 1) for item in samples], len(titles))
        return normalize(
            features @ self.features
            + self.output_layer(dropout(hidden, DROPOUT, self.training))
            + self.seed_layer(normalize(seeds @ titles.detach()))
        )

    def forward(self, samples: list[Sample]) -> tuple[Tensor, Tensor]:
        """Return the loss on the expected titles, and on the expected descriptors."""
        titles, descriptors = self.embed_targets()
        vectors = LOGIT_SCALE * self.embed_samples(samples, titles)
        is_request = torch.tensor([sample.is_request for sample in samples])
        weights = torch.where(is_request, REQUEST_WEIGHT, 1.0) / len(samples)
        rows = self._row_by_descriptor

        def compute_loss(logits: Tensor, expected: Iterable[Mapping[int, float]]) -> Tensor:
            shares = build_matrix(list(map(compute_shares, expected)), logits.shape[1])
            indices = shares.indices()
            losses = -log_softmax(logits, dim=1)[indices[0], indices[1]]
            return (losses * shares.values() * weights[indices[0]]).sum()

        return (
            compute_loss(
                vectors @ titles.T + is_request[:, None] * self.title_bias,
                (dict.fromkeys(sample.titles, 1) for sample in samples),
            ),
            compute_loss(
                vectors @ descriptors.T + self.descriptor_bias,
                (
                    {
                        rows[name]: weight
                        for name, weight in item.descriptors.items()
                        if name in rows
                    }
                    for item in samples
                ),
            ),
        )


def list_text_features(samples: list[Sample]) -> list[str]:
    counts = Counter(
        name
        for sample in samples
        for name in extract_text_features(sample.wishes, sample.context)[0]
    )
    return sorted(
        name
        for name in counts
        if counts[name] >= (MIN_PAIR_COUNT if " " in name else MIN_STEM_COUNT)
    )


def write_model(
    model: TrainableMeaning, builder: SampleBuilder, text_features: list[str], answers: list[int]
) -> None:
    titles, descriptors = model.embed_targets()
    layers = {
        name: tensor.numpy()
        for name, tensor in model.state_dict().items()
        if name.startswith(("hidden", "output", "seed"))
    }
    keys = map(format_note_key, builder.notes)
    write_arrays(
        MODEL_FILE_NAME,
        layers
        | encode_table("feature", text_features, model.features[: len(text_features)].numpy())
        | encode_table("title", keys, titles.numpy())
        | encode_table("descriptor", builder.descriptors, descriptors.numpy())
        | {
            "descriptor.bias": model.descriptor_bias.numpy(),
            "answer_counts": np.bincount(answers, minlength=len(titles)).astype(np.float32),
        },
    )


def main() -> None:
    torch.manual_seed(0)
    examples = read_examples("requests")
    requests = [example for example in examples if not example.is_reserved]
    builder = SampleBuilder(read_notes(), requests)
    reserved = [builder.convert_request(example) for example in examples if example.is_reserved]
    text_features = list_text_features(builder.draw_samples())
    model = TrainableMeaning(builder, text_features)
    optimiser = torch.optim.AdamW(model.parameters(), weight_decay=WEIGHT_DECAY, fused=True)
    for epoch in range(EPOCH_COUNT):
        samples = builder.draw_samples()
        model.train()
        for start in range(0, len(samples), BATCH_SIZE):
            progress = (epoch + start / len(samples)) / EPOCH_COUNT
            optimiser.param_groups[0]["lr"] = LEARNING_RATE * (1 - progress)
            optimiser.zero_grad()
            title_loss, descriptor_loss = model(samples[start : start + BATCH_SIZE])
            (title_loss + descriptor_loss).backward()
            optimiser.step()
        model.eval()
        losses = ", ".join(f"{loss.item() / REQUEST_WEIGHT:.3f}" for loss in model(reserved))
        print(f"Epoch {epoch + 1} of {EPOCH_COUNT}: losses on the reserved requests {losses}")
    answers = [index for example in requests for index in builder.find_notes(example.answers)]
    write_model(model.requires_grad_(False), builder, text_features, answers)


if __name__ == "__main__":
    main()
