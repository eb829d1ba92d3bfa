import { focusManager, onlineManager } from '@tanstack/react-query';

import { SECOND_MS } from '../constants/time';
import type { ViewerSession } from '../store/session/viewerSession';
import { combineCleanups } from '../utils/combineCleanups';
import { refreshCatalogueQueries } from './refreshCatalogueQueries';

/** The upper bound of a random delay, which spreads the refetches of all connected apps. */
export const MAX_REFRESH_DELAY_MS = 10 * SECOND_MS;

/**
 * Listens while the app is in the foreground and online, and refreshes the
 * catalogue queries when the version changes. Returns a function that stops it.
 */
export function startUpdateListener(session: ViewerSession): () => void {
  let knownVersion: number | undefined;
  let disconnect: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRefresh(version: number): void {
    knownVersion ??= version;
    clearTimeout(timer);
    if (version !== knownVersion) {
      timer = setTimeout(() => {
        knownVersion = version;
        void refreshCatalogueQueries(session);
      }, Math.random() * MAX_REFRESH_DELAY_MS);
    }
  }

  function stopListening(): void {
    clearTimeout(timer);
    disconnect?.();
    disconnect = undefined;
  }

  function updateConnection(): void {
    if (focusManager.isFocused() && onlineManager.isOnline()) {
      disconnect ??=
        session.services.catalogueUpdates.subscribeToVersion(scheduleRefresh);
    } else {
      stopListening();
    }
  }

  updateConnection();
  return combineCleanups([
    focusManager.subscribe(updateConnection),
    onlineManager.subscribe(updateConnection),
    stopListening,
  ]);
}
