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
    viewer: {
      watchlist: [{ titleId: 'dune-2021' }, { titleId: 'jaws-1975' }],
      progress: [{ titleId: 'dark-2017', episode: { season: 1, number: 2 } }],
    },
  });
  await turnOnSync(device.page);
  await goBack(device.page);
  await secondDevice.openApp();
  await restoreFromCloud(secondDevice.page);
  await secondDevice.page.getByText(/Welcome back, Maya/).waitFor();
});

test.describe('check 10: a rating added in airplane mode', () => {
  async function reopenJournalOffline({ page, restartApp }) {
    await restartApp({ beforeRender: () => setNetworkState(page, 'offline') });
    // Mounting the app reads the browser's own connectivity, which is online.
    await setNetworkState(page, 'offline');
    await openTab(page, 'Library');
    await openWatchedTab(page);
  }

  test.beforeEach(async ({ page }) => {
    await setNetworkState(page, 'offline');
    await openTab(page, 'Library');
    await getTitleRow(page, 'Dune').click();
    await pressButton(page, 'Mark watched');
    await saveRating(page, 4);
    await getButton(page, 'Watched').waitFor();
    await goBack(page);
  });

  test('waits to sync', async ({ page }) => {
    await expect(getButton(page, 'Cloud sync: Will sync later')).toBeVisible();
  });

  test('survives a restart', async ({ device, page }) => {
    await reopenJournalOffline(device);

    await expect(getButton(page, /^Dune, 2021, 4 stars/)).toBeVisible();
  });

  test('reaches the second device after reconnecting', async ({
    device,
    page,
    secondDevice,
  }) => {
    await reopenJournalOffline(device);
    await setNetworkState(page, 'online');
    await getButton(page, SYNCED_LABEL).waitFor();

    await reopenLibrary(secondDevice);
    await openWatchedTab(secondDevice.page);

    await expect(
      getButton(secondDevice.page, /^Dune, 2021, 4 stars/),
    ).toBeVisible();
  });
});

test('a title removed on one device disappears from the other', async ({
  page,
  secondDevice,
}) => {
  await openTab(page, 'Library');
  await getTitleRow(page, 'Jaws').click();
  await pressButton(page, 'In watchlist');
  await getButton(page, 'Watchlist').waitFor();
  await goBack(page);
  await getButton(page, SYNCED_LABEL).waitFor();

  await reopenLibrary(secondDevice);

  await expect(getTitleRow(secondDevice.page, 'Dune')).toBeVisible();
  await expect(getTitleRow(secondDevice.page, 'Jaws')).toBeHidden();
});

test('an episode ticked offline is no longer up next on the other device', async ({
  page,
  secondDevice,
}) => {
  await setNetworkState(page, 'offline');
  await openTab(page, 'Library');
  await openTab(page, 'Watching');
  await pressButton(page, 'Tick Dark, season 1, episode 3');
  await getButton(page, 'Cloud sync: Will sync later').waitFor();
  await setNetworkState(page, 'online');
  await getButton(page, SYNCED_LABEL).waitFor();

  await reopenLibrary(secondDevice);
  await openTab(secondDevice.page, 'Watching');

  await expect(getTitleRow(secondDevice.page, 'Dark')).toContainText('S1 E4');
});

test.describe('an erase made offline', () => {
  const PENDING_TEXT = 'Erased from this phone';

  test.beforeEach(async ({ page }) => {
    await setNetworkState(page, 'offline');
    await eraseAllData(page);
  });

  test('is shown as pending', async ({ page }) => {
    await expect(page.getByText(PENDING_TEXT)).toBeVisible();
  });

  test('reaches the other device after reconnecting', async ({
    page,
    secondDevice,
  }) => {
    await page.getByText(PENDING_TEXT).waitFor();
    await setNetworkState(page, 'online');
    await page.getByText(PENDING_TEXT).waitFor({ state: 'hidden' });

    await secondDevice.restartApp();

    await expect(
      secondDevice.page.getByText('Your synced data was erased'),
    ).toBeVisible();
  });
});
