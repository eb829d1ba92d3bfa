"""The network that `nightreel.assistant.understanding.network` runs, in its trainable form."""

import torch
from torch import Tensor, nn

from nightreel.assistant.understanding.network import LAYER_COUNT

FEATURE_SIZE = 64
HIDDEN_SIZE = 128
INITIAL_DEVIATION = 0.1
INPUT_DROPOUT = 0.25
STATE_DROPOUT = 0.25


class TrainableReader(nn.Module):
    def __init__(
        self, feature_count: int, word_size: int, intent_count: int, tag_count: int
    ) -> None:
        super().__init__()
        self.features = nn.EmbeddingBag(feature_count + 1, FEATURE_SIZE, mode="sum", padding_idx=0)
        nn.init.normal_(self.features.weight, std=INITIAL_DEVIATION)
        self.input_dropout = nn.Dropout(INPUT_DROPOUT)
        self.state_dropout = nn.Dropout(STATE_DROPOUT)
        self.encoder = nn.LSTM(
            FEATURE_SIZE + word_size,
            HIDDEN_SIZE,
            LAYER_COUNT,
            batch_first=True,
            bidirectional=True,
            dropout=STATE_DROPOUT,
        )
        self.intent_layer = nn.Linear(4 * HIDDEN_SIZE, intent_count)
        self.tag_layer = nn.Linear(2 * HIDDEN_SIZE, tag_count)

    def forward(self, feature_rows: Tensor, word_vectors: Tensor) -> tuple[Tensor, Tensor]:
        """Both arguments are indexed by message and then by token. Return intent and tag logits."""
        vectors = self.features(feature_rows.flatten(0, 1)).unflatten(0, feature_rows.shape[:2])
        states, _ = self.encoder(self.input_dropout(torch.cat([vectors, word_vectors], dim=2)))
        summary = torch.cat([states.amax(dim=1), states.mean(dim=1)], dim=1)
        return (
            self.intent_layer(self.state_dropout(summary)),
            self.tag_layer(self.state_dropout(states)),
        )
