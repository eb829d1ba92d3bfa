"""Array type aliases. An array has one element per title unless its owner says otherwise."""

import numpy as np
from numpy.typing import NDArray

BoolArray = NDArray[np.bool_]
DateArray = NDArray[np.datetime64]
FloatArray = NDArray[np.float32]
IntArray = NDArray[np.int32]
