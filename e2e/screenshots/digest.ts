import { expect, type Page } from '@playwright/test';

import type { Digest } from '../../src/types/digest';
import { captureScreen, LONG_NAME } from '../support/captureScreen';
import { getButton, goBack, openTab, pressButton } from '../support/controls';
import { resumeApp, setNetworkState } from '../support/fakes';
import { test } from '../support/fixtures';
import {
  denyPermissionPrompt,
  DIGEST_VIEWER,
  enableDailyDigest,
  getNotifications,
  openPremiumApp,
  setClock,
} from '../support/notifications';
import { rewriteItems } from '../support/requests';

async function captureSettingsGroup(page: Page, name: string): Promise<void> {
  await page
    .getByRole('heading', { name: 'Evening digest' })
    .evaluate(heading => heading.scrollIntoView({ block: 'start' }));
  await captureScreen(page, name);
}

test('digest', async ({ device, page }) => {
  await openPremiumApp(device, { path: '/digest' });
  await expect(getButton(page, /^Watch on/)).toBeVisible();
  await captureScreen(page, 'digest');

  await getButton(page, 'Turn on').scrollIntoViewIfNeeded();
  await captureScreen(page, 'digest-end');

  await goBack(page);
  const card = getButton(page, /^Your evening digest/);
  await card.evaluate(element => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'digest-home-card');
});

test('digest schedule, notification and history', async ({ device, page }) => {
  await openPremiumApp(device, { path: '/settings' });
  await enableDailyDigest(page);
  await captureSettingsGroup(page, 'digest-settings');

  await pressButton(page, /^Arrives at/);
  await page.evaluate(() =>
    window.nightreelDev.services.notifier.state.setState({
      canScheduleExactly: false,
    }),
  );
  await resumeApp(page);
  await captureSettingsGroup(page, 'digest-settings-inexact');

  await setClock(page, 0, '19:00');
  await expect(getNotifications(page)).toBeVisible();
  await captureScreen(page, 'digest-notification');

  await getNotifications(page).click();
  await setClock(page, 8, '12:00');
  await setNetworkState(page, 'offline');
  await page.evaluate(() =>
    window.nightreelDev.services.notifier.cancelAllNotifications(),
  );
  await resumeApp(page);
  await pressButton(page, 'Past digests');
  await expect(page.getByText('Yesterday')).toBeVisible();
  await captureScreen(page, 'digest-history');

  await pressButton(page, /^Yesterday/);
  await expect(page.getByText('You’re offline').last()).toBeVisible();
  await captureScreen(page, 'digest-offline');
});

test('digest settings with notifications denied', async ({ device, page }) => {
  await openPremiumApp(device, {
    path: '/settings',
    beforeRender: denyPermissionPrompt,
  });
  await openTab(page, 'Daily');
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await captureSettingsGroup(page, 'digest-settings-denied');
});

test('digest without Premium', async ({ device, page }) => {
  await device.openApp({ viewer: DIGEST_VIEWER, path: '/digest' });
  await expect(getButton(page, 'See Premium')).toBeVisible();
  await captureScreen(page, 'digest-locked');

  await goBack(page);
  await openTab(page, 'Settings');
  await captureSettingsGroup(page, 'digest-settings-free');
});

test('digest loading', async ({ device, page }) => {
  await openPremiumApp(device, {
    viewer: {},
    path: '/digest',
    beforeRender: () => setNetworkState(page, 'slow'),
  });
  await expect(page.getByLabel('Loading your digest')).toBeVisible();
  await captureScreen(page, 'digest-loading');
});

test('digest error and empty history', async ({ device, page }) => {
  await openPremiumApp(device, {
    viewer: {},
    path: '/digest',
    beforeRender: () => setNetworkState(page, 'offline'),
  });
  await expect(page.getByText('hasn’t reached your phone')).toBeVisible();
  await captureScreen(page, 'digest-error');

  await pressButton(page, 'Past digests');
  await expect(page.getByText('No digests yet')).toBeVisible();
  await captureScreen(page, 'digest-history-empty');
});

test('digest without platforms', async ({ device, page }) => {
  await openPremiumApp(device, {
    viewer: { profile: { platformIds: [] } },
    path: '/digest',
  });
  await expect(page.getByTestId('digest-story')).toBeVisible();
  await captureScreen(page, 'digest-no-pick');
});

test('digest of a date without one', async ({ device, page }) => {
  await openPremiumApp(device, { path: '/digest/2020-01-01' });
  await expect(page.getByText('No digest that day')).toBeVisible();
  await captureScreen(page, 'digest-absent');
});

test('digest with long names and missing data', async ({ device, page }) => {
  await rewriteItems<Digest>(page, '**/digests', items => {
    for (const { picks, anniversary } of items) {
      for (const { title } of [...picks, anniversary!]) {
        Object.assign(title, {
          name: LONG_NAME,
          posterUrl: null,
          backdropUrl: null,
          rating: null,
        });
      }
      anniversary!.headline = `${LONG_NAME} turns 63`;
    }
    return items;
  });
  await openPremiumApp(device, { path: '/digest' });
  await expect(page.getByTestId('digest-pick')).toBeVisible();
  await captureScreen(page, 'digest-long-names');
});
