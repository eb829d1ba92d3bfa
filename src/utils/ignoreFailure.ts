/** Resolves once `operation` has settled, and discards its rejection. */
export async function ignoreFailure(
  operation: Promise<unknown>,
): Promise<void> {
  await Promise.allSettled([operation]);
}
