import { Mutex } from 'async-mutex';

import type { SettingsStorage } from '../settingsStorage/settingsStorage';

/** Alert ids contain title ids, so the key has the prefix that an erase removes. */
const STORAGE_KEY = 'viewer.pressedNotificationIds';
const MAX_ID_COUNT = 50;

/**
 * Returns a function that records a press and resolves to whether it is the first for
 * that id. The press that launches the app can arrive both as an event and as the initial
 * notification, and Android reports it again to every later runtime of the same activity.
 */
export function createPressRecorder(
  storage: SettingsStorage,
): (notificationId: string) => Promise<boolean> {
  const mutex = new Mutex();
  return notificationId =>
    mutex.runExclusive(async () => {
      const [entry] = await storage.multiGet([STORAGE_KEY]);
      const pressedIds: string[] = JSON.parse(entry?.[1] ?? '[]');
      if (pressedIds.includes(notificationId)) {
        return false;
      }
      await storage.setItem(
        STORAGE_KEY,
        JSON.stringify([...pressedIds, notificationId].slice(-MAX_ID_COUNT)),
      );
      return true;
    });
}
