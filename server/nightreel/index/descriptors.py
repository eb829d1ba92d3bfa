"""How much a descriptor says about a title, and how to capitalise it."""

import re
from collections import Counter
from collections.abc import Iterable, Iterator
from itertools import pairwise

import numpy as np

from nightreel.guide.schemas import GuideNote
from nightreel.index.arrays import FloatArray
from nightreel.index.columns import LabelColumn

# These describe reception or production, so sharing one does not make two titles alike.
NON_CONTENT_PATTERN = re.compile(
    r"\b(adaptation|sequel|prequel|remake|reboot|spin-off|runtime|winner|nominee|original|flop"
    r"|underrated|overrated|hidden gem|panned|acclaimed|divisive|influential|rewatchable"
    r"|great acting|cameos|finale|debut|cancelled)$|^(modern )?classic$"
)
# A note's last descriptor counts for this share of its first.
LAST_POSITION_WEIGHT = 0.45

WORD_PATTERN = re.compile(r"[^\W\d_]+")
SENTENCE_END_PATTERN = re.compile(r"[.!?:;]\s")
MIN_CAPITALISED_SHARE = 0.8
MIN_CAPITALISED_COUNT = 2


def compute_descriptor_weights(descriptors: LabelColumn) -> FloatArray:
    """Return a weight per element of `descriptors.codes`, from its rarity and its position."""
    lengths = np.diff(descriptors.offsets)
    label_weights = np.log1p(np.count_nonzero(lengths) / descriptors.title_counts)
    label_weights *= [not NON_CONTENT_PATTERN.search(label) for label in descriptors.labels]
    relative_positions = descriptors.list_positions() / lengths[descriptors.list_owners()]
    position_weights = 1 - (1 - LAST_POSITION_WEIGHT) * relative_positions
    return np.asarray(label_weights[descriptors.codes] * position_weights, dtype=np.float32)


def _list_sentences(note: GuideNote) -> Iterator[str]:
    texts = [note.pitch, note.trivia or ""]
    if review := note.review:
        texts += [review.summary, *review.strengths, *review.reservations]
    for text in texts:
        yield from SENTENCE_END_PATTERN.split(text)


def _find_capitalised_forms(notes: Iterable[GuideNote]) -> dict[str, str]:
    """Return the words and word pairs that the notes' prose capitalises, by lower-case form."""
    form_counts: Counter[str] = Counter()
    for note in notes:
        for sentence in _list_sentences(note):
            words = WORD_PATTERN.findall(sentence)[1:]
            form_counts.update([*words, *map(" ".join, pairwise(words))])
    total_counts: Counter[str] = Counter()
    for form, count in form_counts.items():
        total_counts[form.lower()] += count
    return {
        form.lower(): form
        for form, count in form_counts.items()
        if all(word[0].isupper() for word in form.split())
        and count >= max(MIN_CAPITALISED_SHARE * total_counts[form.lower()], MIN_CAPITALISED_COUNT)
    }


def build_display_forms(descriptors: Iterable[str], notes: Iterable[GuideNote]) -> dict[str, str]:
    """Return the descriptors that hold a proper noun, capitalised: "1970s New York"."""
    forms = _find_capitalised_forms(notes)
    display_forms = {}
    for descriptor in descriptors:
        words = WORD_PATTERN.findall(descriptor)
        text = descriptor
        for phrase in (*words, *map(" ".join, pairwise(words))):
            if phrase in forms:
                text = re.sub(rf"(?<!')\b{phrase}\b", forms[phrase], text, flags=re.IGNORECASE)
        if text != descriptor:
            display_forms[descriptor] = text
    return display_forms
