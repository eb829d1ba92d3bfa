"""The Nightreel server."""

import os

# Set before numpy loads. Processes are the unit of parallelism, and on a busy host BLAS threads
# spin while they wait for each other.
os.environ.setdefault("OPENBLAS_NUM_THREADS", "1")
