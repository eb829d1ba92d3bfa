import type { Services } from '../../services/services';
import { loadAppRuntime } from '../appRuntime';
import { refreshEntitlement } from '../subscription/entitlement';
import { getSyncEngine } from '../sync/syncEngine';
import { refreshNotifications } from './refreshNotifications';

/** Call it while the entry module loads, so that the task runs without a render. */
export function defineBackgroundTask(services: Services): void {
  services.backgroundRefresh.defineTask(async () => {
    const runtime = await loadAppRuntime(services);
    // This also acknowledges a Google Play purchase that completed while the app was closed.
    await refreshEntitlement(runtime);
    // Bells, watched titles and erases from other devices decide what is sent.
    await getSyncEngine(runtime).runSync();
    await refreshNotifications(runtime);
  });
}
