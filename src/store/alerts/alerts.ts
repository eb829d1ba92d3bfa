import { HOUR_MS } from '../../constants/time';
import {
  replaceAlertStates,
  selectAlertStates,
} from '../../database/alertStates';
import { buildAlertNotifications } from '../../domain/alerts/alertNotifications';
import {
  evaluateAlert,
  getBaselineState,
  listAlertTitleIds,
  type Alert,
} from '../../domain/alerts/alerts';
import type { Title } from '../../types/catalogue';
import { refreshPermissions } from '../notifications/permissions';
import { getProfile, getViewerAccess } from '../profile/viewer';
import type { ViewerSession } from '../session/viewerSession';
import { alertsCheckedAtSetting } from './alertSettings';

const CHECK_INTERVAL_MS = 12 * HOUR_MS;

function getAlertTitleIds({ library }: ViewerSession): string[] {
  return listAlertTitleIds(library.state.getState());
}

/** Returns the cached title, if its offers are those of the viewer's region. */
function findRegionTitle(
  session: ViewerSession,
  titleId: string,
): Title | undefined {
  const cached = session.titleRepository.state.getState().get(titleId);
  return cached?.region === getProfile(session).region
    ? cached.title
    : undefined;
}

async function saveBaselines(session: ViewerSession): Promise<void> {
  const titleIds = getAlertTitleIds(session);
  const storedStates = await selectAlertStates(session.database);
  await session.titleRepository.loadTitles(titleIds);
  const access = getViewerAccess(session);
  const states = titleIds.flatMap(titleId => {
    const stored = storedStates.get(titleId);
    const title = findRegionTitle(session, titleId);
    return (title ? getBaselineState(stored, title, access) : stored) ?? [];
  });
  const hasChanged =
    states.length !== storedStates.size ||
    states.some(state => state !== storedStates.get(state.titleId));
  if (hasChanged) {
    await replaceAlertStates(session.database, states);
  }
}

/** Stores the baseline of each newly enabled alert, and deletes those of disabled alerts. */
export function updateAlertBaselines(session: ViewerSession): Promise<void> {
  return session.alertMutex.runExclusive(() => saveBaselines(session));
}

async function isCheckDue(session: ViewerSession): Promise<boolean> {
  const elapsedMs =
    session.services.clock.getNow().getTime() -
    session.settings.getValue(alertsCheckedAtSetting);
  return (
    // The absolute value recovers from a clock that was set far ahead.
    Math.abs(elapsedMs) >= CHECK_INTERVAL_MS &&
    getAlertTitleIds(session).length > 0 &&
    // Without permission, the baseline would advance with no notification.
    (await refreshPermissions(session)).isGranted
  );
}

async function showAlerts(
  { services: { catalogue, clock }, notifier }: ViewerSession,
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

/** Notifies of changed availability and new seasons, at most every 12 hours. A failed check changes nothing and does not count. */
export function checkAlerts(session: ViewerSession): Promise<void> {
  const { database, services, settings, titleRepository } = session;
  return session.alertMutex.runExclusive(async () => {
    await saveBaselines(session);
    if (!(await isCheckDue(session))) {
      return;
    }
    const { region } = getProfile(session);
    await titleRepository.refreshTitles(getAlertTitleIds(session), region, 0);

    // The alerts and the profile are read again, because they can change during the request.
    const storedStates = await selectAlertStates(database);
    const access = getViewerAccess(session);
    const results = getAlertTitleIds(session)
      .flatMap(titleId => findRegionTitle(session, titleId) ?? [])
      .map(title => evaluateAlert(storedStates.get(title.id), title, access));
    const alerts = results.flatMap(({ alert }) => alert ?? []);
    if (alerts.length > 0) {
      await showAlerts(session, alerts, region);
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
