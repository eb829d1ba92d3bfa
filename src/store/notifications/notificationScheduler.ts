import { combineCleanups } from '../../utils/combineCleanups';
import { updateAlertBaselines } from '../alerts/alerts';
import { entitlementSetting } from '../billing/billingSettings';
import { digestSetting } from '../digest/digestSettings';
import { profileSetting } from '../profile/profileSettings';
import {
  subscribeToForeground,
  subscribeToReconnect,
} from '../session/appEvents';
import type { ViewerSession } from '../session/viewerSession';
import { refreshNotifications } from './refreshNotifications';

function serializeInputs(session: ViewerSession): string {
  return JSON.stringify([
    session.settings.getValue(digestSetting),
    session.settings.getValue(entitlementSetting),
    session.settings.getValue(profileSetting),
  ]);
}

/**
 * Refreshes notifications at once, on foreground, on reconnect and when their
 * inputs change. A failure leaves the stored schedule in place until the next
 * event. Returns a function that stops it.
 */
export function startNotificationScheduler(session: ViewerSession): () => void {
  const { backgroundRefresh, logger } = session.services;
  let inputs = serializeInputs(session);

  function runRefresh(): void {
    refreshNotifications(session).catch(error =>
      logger.logError('refreshNotifications', error),
    );
  }

  function handleSettingsChange(): void {
    const previousInputs = inputs;
    inputs = serializeInputs(session);
    if (inputs !== previousInputs) {
      runRefresh();
    }
  }

  const stopScheduler = combineCleanups([
    subscribeToForeground(runRefresh),
    subscribeToReconnect(runRefresh),
    session.permissions.subscribe(runRefresh),
    session.settings.state.subscribe(handleSettingsChange),
    session.library.state.subscribe((next, previous) => {
      if (
        next.watchlist !== previous.watchlist ||
        next.progress !== previous.progress
      ) {
        updateAlertBaselines(session).catch(error =>
          logger.logError('updateAlertBaselines', error),
        );
      }
    }),
  ]);
  backgroundRefresh
    .registerTask()
    .catch(error => logger.logError('registerTask', error));
  runRefresh();

  return stopScheduler;
}
