import type { AppRuntime } from '../appRuntime';
import { checkAlerts } from './alerts';
import { fetchUpcomingDigests } from './digestContent';
import { renewDigestSchedule } from './digestSchedule';
import { clearErasedData } from './erasedData';

/** The first renewal needs no request, so "Off" and a new time take effect at once and offline. */
async function refreshDigests(runtime: AppRuntime): Promise<void> {
  await renewDigestSchedule(runtime);
  await fetchUpcomingDigests(runtime);
  await renewDigestSchedule(runtime);
}

/** Renews the digest and checks the alerts. If either fails, it rejects once the other has finished. */
export async function refreshNotifications(runtime: AppRuntime): Promise<void> {
  await clearErasedData(runtime);
  const operations = [refreshDigests(runtime), checkAlerts(runtime)];
  await Promise.allSettled(operations);
  await Promise.all(operations);
}
