import { expect, type Locator, type Page } from '@playwright/test';

import type { ViewerSeed } from '../../dev/seedViewer';
import type { Title } from '../../src/types/catalogue';
import { openTab } from './controls';
import type { Device, OpenAppOptions } from './device';
import { setBillingState } from './fakes';
import { rewriteItems } from './requests';

export const DIGEST_VIEWER: ViewerSeed = {
  watched: [
    { titleId: 'interstellar-2014', stars: 5 },
    { titleId: 'alien-1979', stars: 5 },
  ],
};

/** Sets the app's clock to a local time, `dayCount` days from the real date. The app is not told. */
export function setClock(
  page: Page,
  dayCount: number,
  timeOfDay: string,
): Promise<void> {
  return page.evaluate(
    ([days, time]) => {
      const [hour = 0, minute = 0] = time.split(':').map(Number);
      const date = new Date();
      date.setDate(date.getDate() + days);
      date.setHours(hour, minute, 0, 0);
      window.nightreelDev.services.clock.setNow(date);
    },
    [dayCount, timeOfDay] as const,
  );
}

export function runBackgroundRefresh(page: Page): Promise<void> {
  return page.evaluate(() =>
    window.nightreelDev.services.backgroundRefresh.runTask(),
  );
}

export function denyPermissionPrompt(page: Page): Promise<void> {
  return page.evaluate(() =>
    window.nightreelDev.services.notifier.state.setState({
      promptAnswer: 'denied',
    }),
  );
}

/** Returns the simulated system's permission and counts, after it has delivered what is due. */
export function getNotifierState(page: Page): Promise<{
  permission: string;
  pendingCount: number;
  deliveredCount: number;
}> {
  return page.evaluate(() => {
    const { notifier } = window.nightreelDev.services;
    notifier.deliverDueNotifications();
    const { permission, pending, delivered } = notifier.state.getState();
    return {
      permission,
      pendingCount: pending.length,
      deliveredCount: delivered.length,
    };
  });
}

export function getNotifications(page: Page): Locator {
  return page.getByTestId('notification');
}

/** Opens the app at noon for a subscriber. */
export function openPremiumApp(
  device: Device,
  { beforeRender, ...options }: OpenAppOptions = {},
): Promise<void> {
  return device.openApp({
    viewer: DIGEST_VIEWER,
    ...options,
    async beforeRender(page) {
      await setClock(page, 0, '12:00');
      await setBillingState(page, 'active');
      await beforeRender?.(page);
    },
  });
}

/** Selects Daily on the Settings screen, and waits until 30 days are scheduled. */
export async function enableDailyDigest(page: Page): Promise<void> {
  await openTab(page, 'Daily');
  await expect
    .poll(() => getNotifierState(page))
    .toMatchObject({ pendingCount: 30 });
}

/** From now on, the server's batch responses put every title on Netflix. */
export function moveTitlesToNetflix(page: Page): Promise<void> {
  return rewriteItems<Title>(page, '**/titles/batch*', titles =>
    titles.map(title => ({
      ...title,
      availability: title.availability.map(offer => ({
        ...offer,
        platformId: 'netflix',
      })),
    })),
  );
}
