import { refreshEntitlement } from '../billing/entitlement';
import { refreshNotifications } from '../notifications/refreshNotifications';
import type { SessionManager } from './sessionManager';

/** Call it while the entry module loads, so that the task runs without a render. */
export function defineBackgroundTask({
  services,
  loadSession,
}: SessionManager): void {
  services.backgroundRefresh.defineTask(async () => {
    const session = await loadSession();
    // This also acknowledges a Google Play purchase that completed while the app was closed.
    await refreshEntitlement(session);
    await session.syncEngine.runSync();
    // The sync can apply an erase, which replaces the session.
    await refreshNotifications(await loadSession());
  });
}
