import type { Database } from '../../database/database';
import type { Notifier } from '../../services/notifier/notifier';
import { isViewerKey, type SettingsStore } from './settingsStore';
import type { Device } from './viewerSession';

/** The operation belongs to a session that an erase has ended. */
export class SessionEndedError extends Error {
  constructor() {
    super('The ViewerSession has ended');
    this.name = 'SessionEndedError';
  }
}

export type SessionNotifier = Pick<
  Notifier,
  'replaceSchedule' | 'showNotification'
>;

interface SessionScope {
  database: Database;
  settings: SettingsStore;
  notifier: SessionNotifier;
}

/**
 * Returns views of the device's storage and notifier that reject with
 * `SessionEndedError` once `signal` has aborted. `device.` settings stay writable.
 */
export function createSessionScope(
  { database, settings, services }: Device,
  signal: AbortSignal,
): SessionScope {
  function runIfActive<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    return signal.aborted
      ? Promise.reject(new SessionEndedError())
      : operation();
  }

  const updateValue: SettingsStore['updateValue'] = (setting, update) =>
    isViewerKey(setting.key)
      ? runIfActive(() => settings.updateValue(setting, update))
      : settings.updateValue(setting, update);

  return {
    database: {
      runStatement: (sql, parameters) =>
        runIfActive(() => database.runStatement(sql, parameters)),
      selectRows: (sql, parameters) =>
        runIfActive(() => database.selectRows(sql, parameters)),
      runTransaction: operation =>
        runIfActive(() => database.runTransaction(operation)),
    },
    settings: {
      ...settings,
      updateValue,
      setValue: (setting, value) => updateValue(setting, () => value),
    },
    notifier: {
      replaceSchedule: notifications =>
        runIfActive(() => services.notifier.replaceSchedule(notifications)),
      showNotification: notification =>
        runIfActive(() => services.notifier.showNotification(notification)),
    },
  };
}
