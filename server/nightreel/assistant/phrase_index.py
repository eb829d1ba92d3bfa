"""How well each title matches a wanted phrase, such as "cosy" or "cancel culture"."""

from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csr_array, diags_array

from nightreel.assistant.lexicon import SYNONYMS
from nightreel.assistant.term_matrix import TermMatrix, build_term_matrix
from nightreel.assistant.terms import build_phrase_key, is_content_term
from nightreel.catalogue.names import split_words
from nightreel.index.arrays import FloatArray
from nightreel.index.features import reduce_dimensions
from nightreel.index.records import TitleRecord

MAX_PHRASE_WORD_COUNT = 12
EMBEDDING_SIZE = 128
MIN_EMBEDDED_TITLE_COUNT = 2
LAST_DESCRIPTOR_WEIGHT = 0.6
SPOILER_DESCRIPTOR_WEIGHT = 0.7
MOOD_WEIGHT = 0.55
KEYWORD_WEIGHT = 0.45
GENRE_WEIGHT = 0.3
RELATED_DESCRIPTOR_WEIGHT = 0.75
PARTIAL_SYNONYM_WEIGHT = 0.7
PITCH_WEIGHT = 0.8
OVERVIEW_WEIGHT = 0.6
ASIDE_WEIGHT = 0.4
MIN_ACCLAIMED_RATING = 7.8
MIN_GEM_RATING = 6.9
MAX_GEM_VOTE_COUNT = 80_000


@dataclass(frozen=True)
class Phrase:
    weight_by_tag: dict[str, float]
    """The keys of the tags that mean the phrase, or nearly."""
    terms: list[str]


def parse_phrase(text: str) -> Phrase:
    text = " ".join(split_words(text)[:MAX_PHRASE_WORD_COUNT])
    key = build_phrase_key(text)
    terms = list(filter(is_content_term, key.split()))
    synonym = SYNONYMS.find_exact_entry(text) or SYNONYMS.entry_by_key.get(" ".join(terms))
    # A synonym of part of the phrase says less than one of the whole.
    synonym_weight = 1 if synonym else PARTIAL_SYNONYM_WEIGHT
    synonym = synonym or SYNONYMS.find_entry(text)
    weight_by_tag = {}
    if synonym:
        related_keys = map(build_phrase_key, synonym.descriptors)
        weight_by_tag = dict.fromkeys(related_keys, RELATED_DESCRIPTOR_WEIGHT * synonym_weight)
        weight_by_tag[build_phrase_key(synonym.id)] = synonym_weight
        if synonym_weight == 1 and len(key.split()) > 2:
            terms = build_phrase_key(synonym.id).split()
    return Phrase(weight_by_tag | {key: 1, " ".join(terms): 1}, terms or key.split())


@dataclass(frozen=True)
class PhraseMatch:
    """Each array is from 0 to 1 for each title."""

    tags: FloatArray
    tag_terms: FloatArray
    text_terms: FloatArray
    meaning: FloatArray

    @property
    def strength(self) -> FloatArray:
        return np.asarray(np.maximum(self.tags, self.text_terms**2), dtype=np.float32)


@dataclass(frozen=True)
class PhraseIndex:
    tags: TermMatrix
    """Whole descriptors, moods, keywords and genres."""
    tag_terms: TermMatrix
    text_terms: TermMatrix
    """The terms of the tags, and of the pitch, overview, review and scenes."""
    noted_indices: NDArray[np.intp]
    title_embeddings: FloatArray
    """Unit vectors for the titles of `noted_indices`, from latent semantic analysis."""
    term_embeddings: FloatArray
    embedding_row_by_term: dict[str, int]

    def embed_phrase(self, phrase: Phrase) -> FloatArray:
        terms = {*phrase.terms, *(term for tag in phrase.weight_by_tag for term in tag.split())}
        rows = [row for term in terms if (row := self.embedding_row_by_term.get(term)) is not None]
        return normalise_rows(self.term_embeddings[sorted(rows)].sum(axis=0))

    def score_embedding(self, embedding: FloatArray) -> FloatArray:
        scores = np.zeros(self.tags.row_count, dtype=np.float32)
        scores[self.noted_indices] = np.maximum(self.title_embeddings @ embedding, 0)
        return scores

    def embed_titles(self, weights: FloatArray) -> FloatArray:
        """Return the direction of the titles' mean, given a weight for every title."""
        noted_weights = weights[self.noted_indices]
        rows = np.flatnonzero(noted_weights)
        return normalise_rows(noted_weights[rows] @ self.title_embeddings[rows])

    def match_phrase(self, phrase: Phrase) -> PhraseMatch:
        weights = {term: self.text_terms.compute_idf(term) for term in phrase.terms}
        shares = {term: weight / sum(weights.values()) for term, weight in weights.items()}
        return PhraseMatch(
            tags=self.tags.compute_maximum(phrase.weight_by_tag),
            tag_terms=self.tag_terms.compute_sum(shares),
            text_terms=self.text_terms.compute_sum(shares),
            meaning=self.score_embedding(self.embed_phrase(phrase)),
        )


def normalise_rows(vectors: FloatArray) -> FloatArray:
    norms = np.linalg.norm(vectors, axis=-1, keepdims=True)
    return np.asarray(vectors / np.maximum(norms, 1e-9), dtype=np.float32)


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


def build_embeddings(rows: Sequence[dict[str, float]]) -> tuple[FloatArray, FloatArray, list[str]]:
    """Return the vectors of the titles and of the terms, and those terms."""
    counts = Counter(term for row in rows for term in row)
    kept_terms = {
        term
        for term, count in counts.items()
        if count >= MIN_EMBEDDED_TITLE_COUNT and is_content_term(term)
    }
    matrix = build_term_matrix(
        {term: weight**2 for term, weight in row.items() if term in kept_terms} for row in rows
    )
    terms = list(matrix.column_by_term)
    idfs = np.array([matrix.compute_idf(term) for term in terms], dtype=np.float32)
    weighted = csr_array(matrix.weights @ diags_array(idfs))
    title_embeddings = normalise_rows(reduce_dimensions(weighted, EMBEDDING_SIZE))
    title_embeddings = normalise_rows(
        title_embeddings - title_embeddings.sum(0) / max(len(rows), 1)
    )
    # A term points at the mean of the titles that use it.
    term_embeddings = normalise_rows(matrix.weights.T @ title_embeddings) * idfs[:, np.newaxis]
    return title_embeddings, term_embeddings, terms


def build_phrase_index(records: Sequence[TitleRecord]) -> PhraseIndex:
    tags = list(map(list_tags, records))
    tag_terms = [
        keep_maximum((term, weight) for tag, weight in row.items() for term in tag.split())
        for row in tags
    ]

    def weigh_text_terms(index: int) -> dict[str, float]:
        return keep_maximum([*tag_terms[index].items(), *list_text_terms(records[index])])

    noted_indices = [index for index, record in enumerate(records) if record.note]
    title_embeddings, term_embeddings, terms = build_embeddings(
        list(map(weigh_text_terms, noted_indices))
    )
    return PhraseIndex(
        tags=build_term_matrix(tags),
        tag_terms=build_term_matrix(tag_terms),
        text_terms=build_term_matrix(map(weigh_text_terms, range(len(records)))),
        noted_indices=np.array(noted_indices, dtype=np.intp),
        title_embeddings=title_embeddings,
        term_embeddings=term_embeddings,
        embedding_row_by_term={term: row for row, term in enumerate(terms)},
    )
