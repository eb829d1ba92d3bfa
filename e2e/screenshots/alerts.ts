import { expect } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { getButton, pressButton } from '../support/controls';
import { test } from '../support/fixtures';
import {
  denyPermissionPrompt,
  getNotifications,
  moveTitlesToNetflix,
  runBackgroundRefresh,
  setClock,
} from '../support/notifications';

const watchlist = [
  'severance-2022',
  'dune-2021',
  'moonlight-2016',
  'black-swan-2010',
].map(titleId => ({ titleId }));

test('alert bells and a notification', async ({ device, page }) => {
  await device.openApp({ viewer: { watchlist }, path: '/library' });
  await page.getByRole('switch', { name: 'Alerts for Severance' }).click();
  await captureScreen(page, 'alerts-bells');

  await moveTitlesToNetflix(page);
  await setClock(page, 2, '12:00');
  await runBackgroundRefresh(page);
  await expect(getNotifications(page)).toBeVisible();
  await captureScreen(page, 'alerts-notification');
});

test('alert bell with notifications denied', async ({ device, page }) => {
  await device.openApp({
    viewer: { watchlist },
    path: '/library',
    beforeRender: denyPermissionPrompt,
  });
  await page.getByRole('switch', { name: 'Alerts for Severance' }).click();
  await expect(getButton(page, 'Not now')).toBeVisible();
  await captureScreen(page, 'alerts-denied-dialog');

  await pressButton(page, 'Not now');
  await captureScreen(page, 'alerts-denied');
});

test('arrival alert button', async ({ device, page }) => {
  await device.openApp({
    viewer: {},
    path: '/titles/severance-2022',
    beforeRender: denyPermissionPrompt,
  });
  const button = getButton(page, 'Tell me when it arrives');
  await button.scrollIntoViewIfNeeded();
  await captureScreen(page, 'alerts-arrival');

  await button.click();
  await getButton(page, 'Enable in system settings').evaluate(element =>
    element.scrollIntoView({ block: 'center' }),
  );
  await captureScreen(page, 'alerts-arrival-denied');
});
