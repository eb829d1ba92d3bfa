import { entitlementSetting } from '../../store/entitlementSetting';
import { digestSetting } from '../../store/notificationSettings';
import { profileSetting } from '../../store/viewerSettings';
import { combineCleanups } from '../../utils/combineCleanups';
import { ignoreFailure } from '../../utils/ignoreFailure';
import { subscribeToForeground, subscribeToReconnect } from '../appEvents';
import type { AppRuntime } from '../appRuntime';
import { updateAlertBaselines } from './alerts';
import { getAppliedMarkerIds } from './erasedData';
import { getPermissionStore } from './permissions';
import { refreshNotifications } from './refreshNotifications';

function serializeInputs(runtime: AppRuntime): string {
  return JSON.stringify([
    runtime.settings.getValue(digestSetting),
    runtime.settings.getValue(entitlementSetting),
    runtime.settings.getValue(profileSetting),
    getAppliedMarkerIds(runtime),
  ]);
}

/**
 * Refreshes notifications at once, on foreground, on reconnect and when their
 * inputs change. A failure leaves the stored schedule in place until the next
 * event. Returns a function that stops it.
 */
export function startNotificationScheduler(runtime: AppRuntime): () => void {
  let inputs = serializeInputs(runtime);

  function runRefresh(): void {
    void ignoreFailure(refreshNotifications(runtime));
  }

  function handleSettingsChange(): void {
    const previousInputs = inputs;
    inputs = serializeInputs(runtime);
    if (inputs !== previousInputs) {
      runRefresh();
    }
  }

  const stopScheduler = combineCleanups([
    subscribeToForeground(runRefresh),
    subscribeToReconnect(runRefresh),
    getPermissionStore(runtime).subscribe(runRefresh),
    runtime.settings.state.subscribe(handleSettingsChange),
    runtime.library.state.subscribe((next, previous) => {
      if (next.watchlist !== previous.watchlist) {
        void ignoreFailure(updateAlertBaselines(runtime));
      }
    }),
  ]);
  void ignoreFailure(runtime.services.backgroundRefresh.registerTask());
  runRefresh();

  return stopScheduler;
}
