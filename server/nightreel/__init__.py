"""The Nightreel server."""

import gc
import os

# Set before numpy loads. Processes are the unit of parallelism, and on a busy host BLAS threads
# spin while they wait for each other.
os.environ.setdefault("OPENBLAS_NUM_THREADS", "1")

# At the default of 700 allocations, an import rescans its millions of live objects many times.
gc.set_threshold(50_000)
