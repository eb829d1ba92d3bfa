import { focusManager, onlineManager } from '@tanstack/react-query';

import { entitlementSetting } from '../../store/entitlementSetting';
import { digestSetting } from '../../store/notificationSettings';
import { profileSetting } from '../../store/viewerSettings';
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

/** A failure leaves the stored schedule in place, and the next event tries again. */
function ignoreFailure(operation: Promise<void>): void {
  void Promise.allSettled([operation]);
}

/**
 * Refreshes notifications at once, on foreground, on reconnect and when their
 * inputs change. Returns a function that stops it.
 */
export function startNotificationScheduler(runtime: AppRuntime): () => void {
  let inputs = serializeInputs(runtime);

  function runRefresh(): void {
    ignoreFailure(refreshNotifications(runtime));
  }

  function handleSettingsChange(): void {
    const previousInputs = inputs;
    inputs = serializeInputs(runtime);
    if (inputs !== previousInputs) {
      runRefresh();
    }
  }

  const unsubscribers = [
    focusManager.subscribe(isFocused => isFocused && runRefresh()),
    onlineManager.subscribe(isOnline => isOnline && runRefresh()),
    getPermissionStore(runtime).subscribe(runRefresh),
    runtime.settings.state.subscribe(handleSettingsChange),
    runtime.library.state.subscribe((next, previous) => {
      if (next.watchlist !== previous.watchlist) {
        ignoreFailure(updateAlertBaselines(runtime));
      }
    }),
  ];
  ignoreFailure(runtime.services.backgroundRefresh.registerTask());
  runRefresh();

  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
