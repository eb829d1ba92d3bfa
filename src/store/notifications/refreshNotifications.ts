import { checkAlerts } from '../alerts/alerts';
import { fetchUpcomingDigests } from '../digest/digestContent';
import { renewDigestSchedule } from '../digest/digestSchedule';
import type { ViewerSession } from '../session/viewerSession';

/** The first renewal needs no request, so "Off" and a new time take effect at once and offline. */
async function refreshDigests(session: ViewerSession): Promise<void> {
  await renewDigestSchedule(session);
  await fetchUpcomingDigests(session);
  await renewDigestSchedule(session);
}

/** Renews the digest and checks the alerts. If either fails, it rejects once the other has finished. */
export async function refreshNotifications(
  session: ViewerSession,
): Promise<void> {
  const operations = [refreshDigests(session), checkAlerts(session)];
  await Promise.allSettled(operations);
  await Promise.all(operations);
}
