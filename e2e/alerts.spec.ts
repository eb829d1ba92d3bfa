import { expect } from '@playwright/test';

import { pressButton } from './support/controls';
import { test } from './support/fixtures';
import {
  getNotifications,
  getNotifierState,
  moveTitlesToNetflix,
  runBackgroundRefresh,
  setClock,
} from './support/notifications';

async function receiveArrivalAlert(device) {
  const { page } = device;
  await device.openApp({ viewer: {}, path: '/titles/severance-2022' });
  await pressButton(page, 'Tell me when it arrives');
  await page.getByText('We’ll tell you when it arrives').waitFor();
  await device.restartApp();
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await runBackgroundRefresh(page);
  await moveTitlesToNetflix(page);
  await setClock(page, 2, '12:00');
  await runBackgroundRefresh(page);
}

async function findAlertSwitch(device) {
  await device.openApp({
    viewer: { watchlist: [{ titleId: 'severance-2022' }] },
    path: '/library',
  });
  return device.page.getByRole('switch', { name: 'Alerts for Severance' });
}

test('“Tell me when it arrives” notifies of the arrival', async ({
  device,
  page,
}) => {
  await receiveArrivalAlert(device);

  await expect(getNotifications(page)).toHaveText(
    'Severance has arrivedIt’s on Netflix now.',
  );
});

test('a press on an alert opens its title', async ({ device, page }) => {
  await receiveArrivalAlert(device);

  await getNotifications(page).click();

  await expect(page.getByRole('heading', { name: 'Severance' })).toBeVisible();
});

test('no permission prompt precedes the first bell', async ({
  device,
  page,
}) => {
  await expect(await findAlertSwitch(device)).not.toBeChecked();
  expect((await getNotifierState(page)).permission).toBe('undetermined');
});

test('the first bell asks for permission', async ({ device, page }) => {
  const bell = await findAlertSwitch(device);

  await bell.click();

  await expect(bell).toBeChecked();
  expect((await getNotifierState(page)).permission).toBe('granted');
});
