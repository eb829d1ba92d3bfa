/** Returns one function that calls each of `cleanups`, in order. */
export function combineCleanups(cleanups: readonly (() => void)[]): () => void {
  return () => cleanups.forEach(runCleanup => runCleanup());
}
