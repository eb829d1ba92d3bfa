"""How much a descriptor says about a title, and how to capitalise it."""

import re
from pathlib import Path

import numpy as np

from nightreel.index.arrays import FloatArray
from nightreel.index.columns import LabelColumn

# These describe reception or production, so sharing one does not make two titles alike.
NON_CONTENT_PATTERN = re.compile(
    r"\b(adaptation|sequel|prequel|remake|reboot|spin-off|runtime|winner|nominee|original|flop"
    r"|underrated|overrated|hidden gem|panned|acclaimed|divisive|influential|rewatchable"
    r"|great acting|cameos|finale|debut|cancelled|masterpiece)$|^(modern )?classic$"
)
# A note's last descriptor counts for this share of its first.
LAST_POSITION_WEIGHT = 0.45

PROPER_NOUNS_PATH = Path(__file__).parents[1] / "guide" / "proper_nouns.txt"
PROPER_NOUNS = {name.lower(): name for name in PROPER_NOUNS_PATH.read_text("utf-8").splitlines()}
# Longest first, so that "new mexico" is tried before "mexico".
_ALTERNATIVES = "|".join(map(re.escape, sorted(PROPER_NOUNS, key=len, reverse=True)))
PROPER_NOUN_PATTERN = re.compile(rf"(?<![\w'])({_ALTERNATIVES})\b")


def compute_descriptor_weights(descriptors: LabelColumn) -> FloatArray:
    """Return a weight per element of `descriptors.codes`, from its rarity and its position."""
    lengths = np.diff(descriptors.offsets)
    label_weights = np.log1p(np.count_nonzero(lengths) / descriptors.title_counts)
    label_weights *= [not NON_CONTENT_PATTERN.search(label) for label in descriptors.labels]
    relative_positions = descriptors.list_positions() / lengths[descriptors.list_owners()]
    position_weights = 1 - (1 - LAST_POSITION_WEIGHT) * relative_positions
    return np.asarray(label_weights[descriptors.codes] * position_weights, dtype=np.float32)


def capitalize_descriptor(descriptor: str) -> str:
    """Capitalise the proper nouns in `descriptor`: "1970s New York"."""
    return PROPER_NOUN_PATTERN.sub(lambda match: PROPER_NOUNS[match[0]], descriptor)
