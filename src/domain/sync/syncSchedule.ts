import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import type { SyncActivity } from './syncStatus';

/** Batches a burst of edits into one upload. */
export const CHANGE_DELAY_MS = 1.5 * SECOND_MS;
export const POLL_INTERVAL_MS = 30 * SECOND_MS;

const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

/** A damaged file is skipped, so the rest of that sync succeeded. */
export function hasFailed({ problem, eraseProblem }: SyncActivity): boolean {
  return (
    eraseProblem !== null || (problem !== null && problem !== 'damaged-file')
  );
}

/** Returns the milliseconds until the next sync, or null for no timer. */
export function getNextSyncDelay({
  problem,
  failureCount,
  hasUnsyncedChanges,
}: SyncActivity): number | null {
  // Servers lock an account after repeated failed logins.
  if (problem === 'unauthorized') {
    return null;
  }
  if (failureCount > 0) {
    const delay = FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1);
    return Math.min(delay, MAX_RETRY_DELAY_MS);
  }
  return hasUnsyncedChanges ? CHANGE_DELAY_MS : POLL_INTERVAL_MS;
}
