import { expect } from '@playwright/test';

import { getButton, goBack, openTab, pressButton } from './support/controls';
import { setNetworkState } from './support/fakes';
import { test } from './support/fixtures';
import { getTitleRow, openWatchedTab, saveRating } from './support/library';
import { eraseAllData, restoreFromCloud, turnOnSync } from './support/sync';

const SYNCED_LABEL = 'Cloud sync: Synced';

async function reopenLibrary(device) {
  await device.restartApp();
  await openTab(device.page, 'Library');
}

test.beforeEach(async ({ device, secondDevice }) => {
  await device.openApp({
    viewer: { watchlist: [{ titleId: 'dune-2021' }, { titleId: 'jaws-1975' }] },
  });
  await turnOnSync(device.page);
  await goBack(device.page);
  await secondDevice.openApp();
  await restoreFromCloud(secondDevice.page);
  await expect(secondDevice.page.getByText(/Welcome back, Maya/)).toBeVisible();
});

test('check 10: a rating added in airplane mode is saved, and reaches the second device after reconnecting', async ({
  device,
  page,
  secondDevice,
}) => {
  await setNetworkState(page, 'offline');
  await openTab(page, 'Library');
  await getTitleRow(page, 'Dune').click();
  await pressButton(page, 'Mark watched');
  await saveRating(page, 4);
  await expect(getButton(page, 'Watched')).toBeVisible();
  await goBack(page);
  await expect(getButton(page, 'Cloud sync: Will sync later')).toBeVisible();

  await device.restartApp({
    beforeRender: () => setNetworkState(page, 'offline'),
  });
  // Mounting the app reads the browser's own connectivity, which is online.
  await setNetworkState(page, 'offline');
  await openTab(page, 'Library');
  await openWatchedTab(page);
  await expect(getButton(page, /^Dune, 2021, 4 stars/)).toBeVisible();

  await setNetworkState(page, 'online');
  await expect(getButton(page, SYNCED_LABEL)).toBeVisible();

  await reopenLibrary(secondDevice);
  await openWatchedTab(secondDevice.page);
  await expect(
    getButton(secondDevice.page, /^Dune, 2021, 4 stars/),
  ).toBeVisible();
});

test('a title removed on one device disappears from the other', async ({
  page,
  secondDevice,
}) => {
  await openTab(page, 'Library');
  await getTitleRow(page, 'Jaws').click();
  await pressButton(page, 'In watchlist');
  await expect(getButton(page, 'Watchlist')).toBeVisible();
  await goBack(page);
  await expect(getButton(page, SYNCED_LABEL)).toBeVisible();

  await reopenLibrary(secondDevice);

  await expect(getTitleRow(secondDevice.page, 'Dune')).toBeVisible();
  await expect(getTitleRow(secondDevice.page, 'Jaws')).toBeHidden();
});

test('an erase made offline reaches the other device after reconnecting', async ({
  page,
  secondDevice,
}) => {
  await setNetworkState(page, 'offline');
  await eraseAllData(page);
  await expect(page.getByText('Erased from this phone')).toBeVisible();

  await setNetworkState(page, 'online');
  await expect(page.getByText('Erased from this phone')).toBeHidden();
  await secondDevice.restartApp();

  await expect(
    secondDevice.page.getByText('Your synced data was erased'),
  ).toBeVisible();
});
