/**
 * Returns an `updatedAt` that exceeds this device's last write and the record's
 * previous write, so that a slow clock cannot make an edit lose to an older one.
 */
export function getNextUpdatedAt(
  now: number,
  deviceUpdatedAt: number,
  previousUpdatedAt: number,
): number {
  return Math.max(now, deviceUpdatedAt + 1, previousUpdatedAt + 1);
}
