import { expect, type Page } from '@playwright/test';

import { getButton, openTab, pressButton } from './support/controls';
import { resumeApp, setBillingState, setNow } from './support/fakes';
import { test } from './support/fixtures';
import {
  denyPermissionPrompt,
  DIGEST_VIEWER,
  enableDailyDigest,
  getNotifications,
  getNotifierState,
  openPremiumApp,
  runBackgroundRefresh,
  setClock,
} from './support/notifications';
import { eraseAllData } from './support/sync';
import { createTimeZoneSetter } from './support/timeZone';

async function subscribeAt(page: Page, isoTime: string): Promise<void> {
  await setNow(page, isoTime);
  await setBillingState(page, 'active');
}

/** Returns the local hour of each pending notification. */
function getPendingHours(page: Page): Promise<number[]> {
  return page.evaluate(() =>
    window.nightreelDev.services.notifier.state
      .getState()
      .pending.map(({ timestamp }) => new Date(timestamp).getHours()),
  );
}

test('check 7: a daily digest at 19:00 opens with three sections', async ({
  device,
  page,
}) => {
  await openPremiumApp(device, { path: '/settings' });

  await enableDailyDigest(page);

  await setClock(page, 0, '19:00');
  await getNotifications(page).click();

  await expect(
    page.getByTestId('digest-pick').getByRole('button', { name: /^Watch on/ }),
  ).toBeVisible();
  await expect(page.getByTestId('digest-anniversary')).toContainText(
    /turns\s\d+/,
  );
  await expect(page.getByTestId('digest-story')).toContainText(
    /Behind a film you liked(Interstellar|Alien)/,
  );
});

test('the digest time is 19:00 by default', async ({ device, page }) => {
  await openPremiumApp(device, { path: '/settings' });

  await expect(getButton(page, /^Arrives at/)).toContainText('19:00');
});

test('check 8: with the digest off, the next day sends no notification', async ({
  device,
  page,
}) => {
  await openPremiumApp(device, { path: '/settings' });
  await enableDailyDigest(page);

  await openTab(page, 'Off');
  await page.waitForFunction(
    () =>
      window.nightreelDev.services.notifier.state.getState().pending.length ===
      0,
  );
  await runBackgroundRefresh(page);
  await setClock(page, 1, '23:59');

  expect(await getNotifierState(page)).toMatchObject({ deliveredCount: 0 });
  await expect(getNotifications(page)).toHaveCount(0);
});

for (const [time, deliveredCount] of [
  ['21:29', 0],
  ['21:30', 1],
] as const) {
  test(`a digest set for 21:30 has ${deliveredCount} deliveries at ${time}`, async ({
    device,
    page,
  }) => {
    await openPremiumApp(device, { path: '/settings' });
    await pressButton(page, /^Arrives at/);
    await page.getByLabel('Digest time').fill('21:30');
    await enableDailyDigest(page);

    await setClock(page, 0, time);

    expect(await getNotifierState(page)).toMatchObject({ deliveredCount });
    await expect(
      getNotifications(page).filter({ hasText: 'Your evening digest' }),
    ).toHaveCount(deliveredCount);
  });
}

test('a press that launches the app opens that date’s digest, offline', async ({
  device,
  page,
}) => {
  await openPremiumApp(device, { path: '/settings' });
  await enableDailyDigest(page);
  await setClock(page, 3, '12:00');
  const banner = await getNotifications(page).nth(1).innerText();

  await device.restartApp({
    async beforeRender() {
      await setClock(page, 3, '12:00');
      await page.evaluate(() => {
        const { network, services } = window.nightreelDev;
        network.setState('offline');
        services.notifier.pressNotification(
          services.notifier.state.getState().delivered[1]!,
        );
      });
    },
  });

  const anniversary = page.getByTestId('digest-anniversary');
  await expect(anniversary).toContainText(banner.match(/.* turns \d+/)![0]);
  await expect(page.getByTestId('digest-pick')).toBeVisible();
});

test.describe('after a flight', () => {
  test.use({ timezoneId: '' });

  test('the digest arrives at 19:00 local time, once', async ({
    device,
    page,
  }) => {
    const setTimeZone = await createTimeZoneSetter(page);
    await setTimeZone('Europe/London');
    await openPremiumApp(device, { path: '/settings' });
    await enableDailyDigest(page);
    await setClock(page, 0, '19:00');
    await getNotifications(page).waitFor();

    await setTimeZone('America/New_York');
    await resumeApp(page);

    await expect.poll(() => getPendingHours(page)).toEqual(Array(29).fill(19));
  });
});

test('each day has another pick and stays in the history', async ({
  device,
  page,
}) => {
  await openPremiumApp(device, { path: '/digest' });
  const picks = new Set<string | null>();

  for (let dayCount = 0; dayCount < 5; dayCount++) {
    await setClock(page, dayCount, '12:00');
    await resumeApp(page);
    const pick = getButton(page, /^Your pick/);
    await expect
      .poll(async () => picks.add(await pick.getAttribute('aria-label')).size)
      .toBe(dayCount + 1);
  }
  await pressButton(page, 'Past digests');

  await expect(page.getByText(/^Story: /)).toHaveCount(5);
});

test('a free viewer reaches today’s digest through the paywall', async ({
  device,
  page,
}) => {
  await device.openApp({ viewer: DIGEST_VIEWER, path: '/digest' });

  await pressButton(page, 'See Premium');
  await pressButton(page, /free trial/i);

  await expect(page.getByTestId('digest-pick')).toBeVisible();
  expect(await getNotifierState(page)).toMatchObject({
    permission: 'undetermined',
  });
});

test('a denied viewer gets the digest after enabling it in system settings', async ({
  device,
  page,
}) => {
  await openPremiumApp(device, {
    path: '/settings',
    beforeRender: denyPermissionPrompt,
  });
  await openTab(page, 'Daily');

  await pressButton(page, 'Enable in system settings');

  await expect(page.getByText('Your next digest arrives today.')).toBeVisible();
});

test('erasing the data cancels the schedule', async ({ device, page }) => {
  await openPremiumApp(device, { path: '/settings' });
  await enableDailyDigest(page);

  await eraseAllData(page);

  await expect
    .poll(() => getNotifierState(page))
    .toMatchObject({ pendingCount: 0 });
});

test('the digest stays at 19:00 across a daylight-saving change', async ({
  device,
  page,
}) => {
  await device.openApp({
    viewer: DIGEST_VIEWER,
    path: '/settings',
    beforeRender: () => subscribeAt(page, '2027-03-20T12:00:00Z'),
  });

  await enableDailyDigest(page);

  expect(await getPendingHours(page)).toEqual(Array(30).fill(19));
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a release on 25 May has its anniversary on 25 May', async ({
    device,
    page,
  }) => {
    await device.openApp({
      viewer: {},
      path: '/digest',
      beforeRender: () => subscribeAt(page, '2029-05-25T19:00:00-07:00'),
    });

    await expect(page.getByText('Friday 25 May')).toBeVisible();
    await expect(page.getByTestId('digest-anniversary')).toContainText(
      /On this day.*came out on 25 May/,
    );
  });
});
