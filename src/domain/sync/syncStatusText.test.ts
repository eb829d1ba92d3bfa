import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/time';
import { describeSyncStatus } from './syncStatusText';

describe('describeSyncStatus', () => {
  test.each([
    [-HOUR_MS, 'Synced just now'],
    [MINUTE_MS - 1, 'Synced just now'],
    [2 * MINUTE_MS, 'Synced 2 min ago'],
    [HOUR_MS, 'Synced 1 hour ago'],
    [3 * DAY_MS, 'Synced 3 days ago'],
  ])('describes a sync from %d ms ago as "%s"', (ageMs, expectedTitle) => {
    const text = describeSyncStatus({ kind: 'synced', syncedAt: 0 }, ageMs);

    expect(text.title).toBe(expectedTitle);
  });
});
