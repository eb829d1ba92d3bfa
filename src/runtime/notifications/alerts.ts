import { Mutex } from 'async-mutex';

import { HOUR_MS } from '../../constants/time';
import {
  replaceAlertStates,
  selectAlertStates,
} from '../../database/alertStates';
import { buildAlertNotifications } from '../../domain/alertNotifications';
import {
  evaluateAlert,
  getBaselineState,
  type Alert,
} from '../../domain/alerts';
import { alertsCheckedAtSetting } from '../../store/notificationSettings';
import type { Title } from '../../types/catalogue';
import { memoizeByReference } from '../../utils/memoizeByReference';
import type { AppRuntime } from '../appRuntime';
import { getProfile, getViewerAccess } from '../viewer';
import { refreshPermissions } from './permissions';

const CHECK_INTERVAL_MS = 12 * HOUR_MS;

const getAlertMutex = memoizeByReference((_runtime: AppRuntime) => new Mutex());

function getAlertTitleIds({ library }: AppRuntime): string[] {
  return [...library.state.getState().watchlist]
    .filter(([, item]) => item.alertOn)
    .map(([titleId]) => titleId);
}

/** Returns the cached title, if its offers are those of the viewer's region. */
function findRegionTitle(
  runtime: AppRuntime,
  titleId: string,
): Title | undefined {
  const cached = runtime.titleCache.state.getState().get(titleId);
  return cached?.region === getProfile(runtime).region
    ? cached.title
    : undefined;
}

async function saveBaselines(runtime: AppRuntime): Promise<void> {
  const titleIds = getAlertTitleIds(runtime);
  const storedStates = await selectAlertStates(runtime.database);
  await runtime.titleCache.loadTitles(titleIds);
  const access = getViewerAccess(runtime);
  const states = titleIds.flatMap(titleId => {
    const stored = storedStates.get(titleId);
    const title = findRegionTitle(runtime, titleId);
    return (title ? getBaselineState(stored, title, access) : stored) ?? [];
  });
  const hasChanged =
    states.length !== storedStates.size ||
    states.some(state => state !== storedStates.get(state.titleId));
  if (hasChanged) {
    await replaceAlertStates(runtime.database, states);
  }
}

/** Records the availability that the viewer saw on turning a bell on, and forgets bells that are off. */
export function updateAlertBaselines(runtime: AppRuntime): Promise<void> {
  return getAlertMutex(runtime).runExclusive(() => saveBaselines(runtime));
}

async function isCheckDue(runtime: AppRuntime): Promise<boolean> {
  const elapsedMs =
    runtime.services.clock.getNow().getTime() -
    runtime.settings.getValue(alertsCheckedAtSetting);
  return (
    // The absolute value recovers from a clock that was set far ahead.
    Math.abs(elapsedMs) >= CHECK_INTERVAL_MS &&
    getAlertTitleIds(runtime).length > 0 &&
    // Without permission a change would be consumed unseen.
    (await refreshPermissions(runtime)).isGranted
  );
}

async function showAlerts(
  { services: { catalogue, clock, notifier } }: AppRuntime,
  alerts: readonly Alert[],
  region: string,
): Promise<void> {
  const { items: platforms } = await catalogue.getPlatforms(region);
  const notifications = buildAlertNotifications(
    alerts,
    platforms,
    clock.getNow(),
  );
  for (const notification of notifications) {
    await notifier.showNotification(notification);
  }
}

/** Notifies of changed availability, at most every 12 hours. A failed check changes nothing and does not count. */
export function checkAlerts(runtime: AppRuntime): Promise<void> {
  const { database, services, settings, titleCache } = runtime;
  return getAlertMutex(runtime).runExclusive(async () => {
    await saveBaselines(runtime);
    if (!(await isCheckDue(runtime))) {
      return;
    }
    const { region } = getProfile(runtime);
    await titleCache.refreshTitles(getAlertTitleIds(runtime), region, 0);

    // The bells and the profile are read again, because they can change during the request.
    const storedStates = await selectAlertStates(database);
    const access = getViewerAccess(runtime);
    const results = getAlertTitleIds(runtime)
      .flatMap(titleId => findRegionTitle(runtime, titleId) ?? [])
      .map(title => evaluateAlert(storedStates.get(title.id), title, access));
    const alerts = results.flatMap(({ alert }) => alert ?? []);
    if (alerts.length > 0) {
      await showAlerts(runtime, alerts, region);
    }
    await replaceAlertStates(
      database,
      results.map(({ state }) => state),
    );
    await settings.setValue(
      alertsCheckedAtSetting,
      services.clock.getNow().getTime(),
    );
  });
}
