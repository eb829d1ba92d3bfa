"""How well each title's descriptors and text match a phrase."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass

import numpy as np

from nightreel.assistant.phrases import Phrase
from nightreel.assistant.term_matrix import TermMatrix, build_term_matrix
from nightreel.assistant.terms import build_phrase_key
from nightreel.index.arrays import FloatArray
from nightreel.index.records import TitleRecord

LAST_DESCRIPTOR_WEIGHT = 0.6
SPOILER_DESCRIPTOR_WEIGHT = 0.7
MOOD_WEIGHT = 0.55
KEYWORD_WEIGHT = 0.45
GENRE_WEIGHT = 0.3
PITCH_WEIGHT = 0.8
OVERVIEW_WEIGHT = 0.6
ASIDE_WEIGHT = 0.4
# Makes a match of only some of the words count for little.
TEXT_MATCH_EXPONENT = 1.5
MIN_ACCLAIMED_RATING = 7.8
MIN_GEM_RATING = 6.9
MAX_GEM_VOTE_COUNT = 80_000


@dataclass(frozen=True)
class PhraseIndex:
    tags: TermMatrix
    """Whole descriptors, moods, keywords and genres."""
    text_terms: TermMatrix
    """The terms of the tags, and of the pitch, overview, review and scenes."""

    def match_phrase(self, phrase: Phrase) -> FloatArray:
        """Return a strength from 0 to 1 for each title."""
        weights = {term: self.text_terms.compute_idf(term) for term in phrase.terms}
        shares = {term: weight / sum(weights.values()) for term, weight in weights.items()}
        tag_matches = self.tags.compute_maximum(phrase.weight_by_tag)
        text_matches = self.text_terms.compute_sum(shares) ** TEXT_MATCH_EXPONENT
        return np.asarray(np.maximum(tag_matches, text_matches))


def keep_maximum(weighted_keys: Iterable[tuple[str, float]]) -> dict[str, float]:
    return dict(sorted(weighted_keys, key=lambda item: item[1]))


def list_tags(record: TitleRecord) -> dict[str, float]:
    tags = [(genre, GENRE_WEIGHT) for genre in record.genres]
    tags += [(keyword, KEYWORD_WEIGHT) for keyword in record.keywords]
    tags += [(mood, MOOD_WEIGHT) for mood in record.moods]
    if note := record.note:
        weights = np.linspace(1, LAST_DESCRIPTOR_WEIGHT, len(note.descriptors)).tolist()
        tags += zip(note.descriptors, weights, strict=True)
        tags += [(phrase, SPOILER_DESCRIPTOR_WEIGHT) for phrase in note.spoiler_descriptors]
        tags += [(name, 1) for name in (note.studio, note.franchise, *note.awards) if name]
        rating, vote_count = record.rating or 0, record.vote_count or 0
        is_gem = rating >= MIN_GEM_RATING and vote_count <= MAX_GEM_VOTE_COUNT
        reputation = {
            "award winner": bool(note.awards),
            "acclaimed": rating >= MIN_ACCLAIMED_RATING,
            "hidden gem": is_gem,
        }
        tags += [(name, 1) for name, is_true in reputation.items() if is_true]
    return keep_maximum((build_phrase_key(tag), weight) for tag, weight in tags)


def list_text_terms(record: TitleRecord) -> list[tuple[str, float]]:
    texts = [(record.overview or "", OVERVIEW_WEIGHT)]
    if note := record.note:
        asides = [
            *note.scenes,
            *([note.review.summary, note.review.audience] if note.review else []),
        ]
        texts += [(note.pitch, PITCH_WEIGHT), (" ".join(asides), ASIDE_WEIGHT)]
    return [(term, weight) for text, weight in texts for term in build_phrase_key(text).split()]


def build_phrase_index(records: Sequence[TitleRecord]) -> PhraseIndex:
    tags = list(map(list_tags, records))
    text_terms = (
        keep_maximum(
            [(term, row[tag]) for tag in row for term in tag.split()] + list_text_terms(record)
        )
        for row, record in zip(tags, records, strict=True)
    )
    return PhraseIndex(build_term_matrix(tags), build_term_matrix(text_terms))
