import type { Services } from '../../services/services';
import { loadAppRuntime } from '../appRuntime';
import { refreshEntitlement } from '../subscription/entitlement';

/** Call it while the entry module loads, so that the task runs without a render. */
export function defineBackgroundTask(services: Services): void {
  services.backgroundRefresh.defineTask(async () => {
    await refreshEntitlement(await loadAppRuntime(services));
  });
}
