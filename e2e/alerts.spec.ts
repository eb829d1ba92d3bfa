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

test('“Tell me when it arrives” notifies of the arrival, and a press opens the title', async ({
  device,
  page,
}) => {
  await device.openApp({ viewer: {}, path: '/titles/severance-2022' });
  await pressButton(page, 'Tell me when it arrives');
  await expect(page.getByText('We’ll tell you when it arrives')).toBeVisible();
  await device.restartApp();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await runBackgroundRefresh(page);

  await moveTitlesToNetflix(page);
  await setClock(page, 2, '12:00');
  await runBackgroundRefresh(page);

  await expect(getNotifications(page)).toHaveText(
    'Severance has arrivedIt’s on Netflix now.',
  );
  await getNotifications(page).click();
  await expect(page.getByRole('heading', { name: 'Severance' })).toBeVisible();
});

test('the permission prompt waits for the first bell', async ({
  device,
  page,
}) => {
  await device.openApp({
    viewer: { watchlist: [{ titleId: 'severance-2022' }] },
    path: '/library',
  });
  const bell = page.getByRole('switch', { name: 'Alerts for Severance' });
  await expect(bell).not.toBeChecked();
  expect((await getNotifierState(page)).permission).toBe('undetermined');

  await bell.click();

  await expect(bell).toBeChecked();
  expect((await getNotifierState(page)).permission).toBe('granted');
});
