"""How alike two subjects are in feel and subject matter. Popularity plays no part."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csc_array, csr_array

from nightreel.index import features
from nightreel.index.arrays import FloatArray, IndexArray
from nightreel.index.records import TitleRecord
from nightreel.index.subjects import SubjectTable

CATEGORY_DIMENSION_COUNT = 32
TOPIC_DIMENSION_COUNT = 96

DESCRIPTOR_WEIGHT = 0.8
TOPIC_WEIGHT = 0.4
LINK_WEIGHT = 0.45
TWO_STEP_WEIGHT = 0.5

SubjectIndices = list[int] | NDArray[np.intp]


def get_row(matrix: csr_array, row_index: int) -> tuple[NDArray[np.integer], FloatArray]:
    """Return the columns and values of a row, without the overhead of indexing `matrix`."""
    span = slice(matrix.indptr[row_index], matrix.indptr[row_index + 1])
    return matrix.indices[span], matrix.data[span]


def list_entries(
    matrix: csr_array | csc_array, major_indices: SubjectIndices | IndexArray
) -> tuple[IndexArray, IndexArray]:
    """Find the entries of some CSR rows or CSC columns, in a third of the time of indexing.

    Return each one's position in `major_indices`, and its position in `matrix.data`.
    """
    starts = matrix.indptr.take(major_indices)
    lengths = matrix.indptr[1:].take(major_indices) - starts
    owners = np.arange(len(lengths)).repeat(lengths)
    return owners, np.arange(len(owners)) + (starts + lengths - lengths.cumsum()).repeat(lengths)


def get_block(matrix: csr_array, rows: SubjectIndices, columns: SubjectIndices) -> FloatArray:
    """Return `matrix[rows][:, columns].toarray()`. `columns` must be distinct."""
    block_rows, entries = list_entries(matrix, rows)
    # The entries of all other columns go to an extra last column.
    block_columns = np.full(matrix.shape[1], len(columns), dtype=np.int32)
    block_columns[columns] = np.arange(len(columns))
    block = np.zeros((len(rows), len(columns) + 1), dtype=np.float32)
    block[block_rows, block_columns.take(matrix.indices.take(entries))] = matrix.data.take(entries)
    return block[:, :-1]


@dataclass(frozen=True)
class SparseFeatures:
    """One matrix of subjects by features, in both layouts."""

    by_subject: csr_array
    by_feature: csc_array

    def score_subject(self, subject_index: int) -> FloatArray:
        columns, values = get_row(self.by_subject, subject_index)
        owners, entries = list_entries(self.by_feature, columns)
        products = self.by_feature.data.take(entries) * values.take(owners)
        scores = np.zeros(self.by_feature.shape[0], dtype=np.float32)
        np.add.at(scores, self.by_feature.indices.take(entries), products)
        return scores


@dataclass(frozen=True)
class Embeddings:
    """One vector per subject. Equal vectors are stored once, which halves a product's cost."""

    vectors: FloatArray
    rows: NDArray[np.intp]
    """Each subject's row in `vectors`."""

    def score_subject(self, subject_index: int) -> FloatArray:
        products: FloatArray = self.vectors @ self.vectors[self.rows[subject_index]]
        return products.take(self.rows)

    def score_pairs(self, subjects: SubjectIndices, others: SubjectIndices) -> FloatArray:
        vectors = self.vectors.take(self.rows[subjects], axis=0)
        return np.asarray(vectors @ self.vectors.take(self.rows[others], axis=0).T)


def build_embeddings(vectors: FloatArray) -> Embeddings:
    # Comparing each vector as one byte string is many times faster than `axis=0`.
    keys = np.array([vector.tobytes() for vector in vectors])
    _, first_indices, rows = np.unique(keys, return_index=True, return_inverse=True)
    return Embeddings(vectors[first_indices], rows)


@dataclass(frozen=True)
class LikenessIndex:
    """A `score_` method takes any subject, and returns one value per title."""

    title_count: int
    categories: Embeddings
    feed_features: SparseFeatures
    descriptors: SparseFeatures
    topics: Embeddings
    """The latent semantic analysis of the descriptors: unit vectors, or zeros without a note."""
    links: csr_array
    two_step_links: csr_array

    def score_categories(self, subject_index: int) -> FloatArray:
        """Genres, moods, countries, age band and kind, from 0 to about 0.55."""
        return self.categories.score_subject(subject_index)[: self.title_count]

    def score_feed_text(self, subject_index: int) -> FloatArray:
        """Overview, plot, keywords, name and people, rarely above 0.2."""
        return self.feed_features.score_subject(subject_index)[: self.title_count]

    def score_descriptors(self, subject_index: int) -> FloatArray:
        return self.descriptors.score_subject(subject_index)[: self.title_count]

    def score_topics(self, subject_index: int) -> FloatArray:
        return self.topics.score_subject(subject_index)[: self.title_count]

    def score_links(self, subject_index: int) -> FloatArray:
        return self._expand_row(self.links, subject_index)

    def score_two_step_links(self, subject_index: int) -> FloatArray:
        return self._expand_row(self.two_step_links, subject_index)

    def score_subject(self, subject_index: int) -> FloatArray:
        """The weighted sum of the other scores: about 0.3 if unrelated, and over 1 if close."""
        scores = self.score_categories(subject_index) + self.score_feed_text(subject_index)
        scores += DESCRIPTOR_WEIGHT * self.score_descriptors(subject_index)
        scores += TOPIC_WEIGHT * self.score_topics(subject_index)
        scores += LINK_WEIGHT * self.score_links(subject_index)
        scores += TWO_STEP_WEIGHT * self.score_two_step_links(subject_index)
        return scores

    def estimate_pairs(self, rows: SubjectIndices, columns: SubjectIndices) -> FloatArray:
        """Return a cheap estimate of each pair's likeness, from categories, topics and links."""
        scores = self.categories.score_pairs(rows, columns)
        scores += TOPIC_WEIGHT * self.topics.score_pairs(rows, columns)
        scores += LINK_WEIGHT * get_block(self.links, rows, columns)
        return scores

    def _expand_row(self, matrix: csr_array, subject_index: int) -> FloatArray:
        scores = np.zeros(matrix.shape[1], dtype=np.float32)
        columns, values = get_row(matrix, subject_index)
        scores[columns] = values
        return scores[: self.title_count]


def build_likeness_index(
    records: Sequence[TitleRecord], subjects: SubjectTable, title_count: int
) -> LikenessIndex:
    categories = features.build_group_matrix(records, features.CATEGORY_GROUPS)
    feed_features = features.build_group_matrix(records, features.FEED_GROUPS)
    descriptors = features.build_descriptor_matrix(subjects)
    topics = features.reduce_dimensions(descriptors, TOPIC_DIMENSION_COUNT)
    topics /= np.linalg.norm(topics, axis=1, keepdims=True).clip(min=1e-6)
    links = features.build_link_matrix(records)
    return LikenessIndex(
        title_count=title_count,
        categories=build_embeddings(
            features.reduce_dimensions(categories, CATEGORY_DIMENSION_COUNT)
        ),
        feed_features=SparseFeatures(feed_features, feed_features.tocsc()),
        descriptors=SparseFeatures(descriptors, descriptors.tocsc()),
        topics=build_embeddings(topics),
        links=links,
        two_step_links=features.build_two_step_matrix(links),
    )
