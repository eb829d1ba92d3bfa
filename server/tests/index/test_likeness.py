import numpy as np
from hypothesis import given
from hypothesis import strategies as st
from hypothesis.extra.numpy import arrays
from scipy.sparse import csc_array, csr_array

from nightreel.index.likeness import SparseFeatures, get_block

SIZE = 6
MATRICES = arrays(np.float32, (SIZE, SIZE), elements=st.sampled_from([0, 0, 0.5, 1, 2]))
INDICES = st.integers(0, SIZE - 1)


@given(matrix=MATRICES, rows=st.lists(INDICES), columns=st.lists(INDICES, unique=True))
def test_a_block_equals_that_of_the_dense_matrix(matrix, rows, columns):
    block = get_block(csr_array(matrix), rows, columns)

    assert np.array_equal(block, matrix[rows][:, columns])


@given(matrix=MATRICES, subject_index=INDICES)
def test_sparse_scores_equal_the_dense_product(matrix, subject_index):
    features = SparseFeatures(csr_array(matrix), csc_array(matrix))

    assert np.array_equal(features.score_subject(subject_index), matrix @ matrix[subject_index])
