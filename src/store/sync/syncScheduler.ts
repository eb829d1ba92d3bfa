import { focusManager } from '@tanstack/react-query';

import { getNextSyncDelay } from '../../domain/sync/syncSchedule';
import { combineCleanups } from '../../utils/combineCleanups';
import { subscribeToReconnect } from '../session/appEvents';
import type { ViewerSession } from '../session/viewerSession';
import { syncStateSetting } from './syncSettings';

/**
 * Syncs at once, after changes, on foreground and on reconnect, and polls or
 * backs off while in the foreground. Returns a function that stops it.
 */
export function startSyncScheduler(session: ViewerSession): () => void {
  const engine = session.syncEngine;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function hasCloudWork(): boolean {
    const state = session.settings.getValue(syncStateSetting);
    return state.activeCloud !== null || state.pendingErases.length > 0;
  }

  function runSync(): void {
    clearTimeout(timer);
    if (hasCloudWork()) {
      void engine.runSync();
    }
  }

  function scheduleNextSync(): void {
    clearTimeout(timer);
    const delay = getNextSyncDelay(engine.activity.getState());
    if (delay !== null && hasCloudWork() && focusManager.isFocused()) {
      timer = setTimeout(runSync, delay);
    }
  }

  function handleFocusChange(isFocused: boolean): void {
    clearTimeout(timer);
    // Timers stop in the background, so waiting changes are sent on leaving.
    if (isFocused || engine.activity.getState().hasUnsyncedChanges) {
      runSync();
    }
  }

  const stopScheduler = combineCleanups([
    engine.activity.subscribe(scheduleNextSync),
    focusManager.subscribe(handleFocusChange),
    subscribeToReconnect(runSync),
    () => clearTimeout(timer),
  ]);
  runSync();
  return stopScheduler;
}
