import { expect } from '@playwright/test';

import { WEBDAV_TEST_LOGIN } from '../../dev/fakes/webDavTestLogin';
import { captureScreen } from '../support/captureScreen';
import { getButton, goBack, openTab, pressButton } from '../support/controls';
import { setNetworkState } from '../support/fakes';
import { test } from '../support/fixtures';
import {
  eraseAllData,
  fillWebDavForm,
  openCloudSync,
  restoreFromCloud,
  turnOnSync,
} from '../support/sync';

const VIEWER = {
  watchlist: [{ titleId: 'dune-2021' }, { titleId: 'jaws-1975' }],
  watched: [{ titleId: 'alien-1979', stars: 5 }],
};

async function setFault(page, fault) {
  await page.evaluate(
    code => window.nightreelDev.services.syncStores.setFault(code),
    fault,
  );
}

async function syncWithFault(page, fault) {
  await setFault(page, fault);
  await pressButton(page, /^(Sync now|Try again)$/);
}

async function syncWithOtherFile(page, content) {
  await page.evaluate(
    ([login, text]) =>
      window.nightreelDev.services.syncStores
        .createStore({ provider: 'webdav', ...login })
        .writeFile('device-other.json', text),
    [WEBDAV_TEST_LOGIN, content],
  );
  await syncWithFault(page, null);
}

async function captureWithText(page, text, name) {
  await page.getByText(text).last().scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

test('sync setup', async ({ device, page }) => {
  await device.openApp({ viewer: VIEWER });
  await openCloudSync(page);
  await captureWithText(page, 'Sync with iCloud', 'sync-setup-icloud');

  await setFault(page, 'signed-out');
  await pressButton(page, 'Sync with iCloud');
  await captureWithText(page, 'iCloud Drive is off', 'sync-setup-signed-out');
  await setFault(page, null);

  await openTab(page, 'WebDAV');
  await captureScreen(page, 'sync-setup-webdav');

  const connectButton = getButton(page, 'Connect');
  await page.getByLabel('Server address').fill('http://cloud.example.com');
  await connectButton.click();
  await captureWithText(page, 'Use an https', 'sync-setup-invalid');

  await fillWebDavForm(page, { password: 'wrong' });
  await connectButton.click();
  await captureWithText(page, 'refused the password', 'sync-setup-refused');

  await goBack(page);
  await captureWithText(page, 'Leave without', 'sync-setup-leave');
});

test('sync connected', async ({ device, page }) => {
  await device.openApp({ viewer: VIEWER });
  await turnOnSync(page, {
    url: 'https://nextcloud.the-featherstonehaugh-family.example.com/dav',
    username: 'maya.featherstonehaugh@example.com',
  });
  await captureWithText(page, 'Synced just now', 'sync-synced');

  await setNetworkState(page, 'offline');
  await captureWithText(page, 'You’re offline', 'sync-offline');
  await setNetworkState(page, 'online');

  await pressButton(page, 'Turn off sync');
  await captureWithText(page, 'Turn off sync?', 'sync-turn-off');
  await pressButton(page, 'Keep it on');

  await goBack(page);
  await captureWithText(page, 'Erase my data', 'sync-settings-row');

  await openTab(page, 'Library');
  await captureWithText(page, 'Jaws', 'sync-library-synced');

  await setNetworkState(page, 'offline');
  await captureWithText(page, 'Jaws', 'sync-library-offline');

  await openTab(page, 'Settings');
  await pressButton(page, 'Erase my data');
  await captureWithText(page, 'Erase all your data?', 'sync-erase');
});

test('sync problems', async ({ device, page }) => {
  await device.openApp({ viewer: VIEWER });
  await turnOnSync(page);

  await syncWithOtherFile(page, '{"formatVersion":');
  await captureWithText(page, 'A sync file is damaged', 'sync-damaged-file');

  await syncWithOtherFile(page, '{"formatVersion":999}');
  await captureWithText(page, 'Update Nightreel', 'sync-newer-format');

  await syncWithFault(page, 'unreachable');
  await captureWithText(page, 'Can’t reach your cloud', 'sync-unreachable');

  await syncWithFault(page, 'unauthorized');
  await captureWithText(page, 'refused the password', 'sync-password');

  await goBack(page);
  await openTab(page, 'Library');
  await captureWithText(page, 'Jaws', 'sync-library-problem');
});

test('sync restore', async ({ device, page }) => {
  await device.openApp();
  await pressButton(page, 'Restore from your cloud');
  await captureWithText(page, 'Restore from iCloud', 'sync-restore');
  await goBack(page);

  await restoreFromCloud(page);
  await captureWithText(page, 'Nothing to restore', 'sync-restore-empty');
});

test('sync erase', async ({ device, page, secondDevice }) => {
  await device.openApp({ viewer: VIEWER });
  await turnOnSync(page);
  await goBack(page);
  await secondDevice.openApp();
  await restoreFromCloud(secondDevice.page);
  await expect(secondDevice.page.getByText('Welcome back')).toBeVisible();

  await setNetworkState(page, 'offline');
  await eraseAllData(page);
  await captureWithText(page, 'Erased from this phone', 'sync-erase-pending');

  await page.evaluate(() => window.nightreelDev.seedViewer({}));
  await openCloudSync(page);
  await captureWithText(page, 'isn’t erased yet', 'sync-erase-waiting');

  await setNetworkState(page, 'online');
  await expect(page.getByText('isn’t erased yet')).toBeHidden();
  await secondDevice.restartApp();
  await captureWithText(
    secondDevice.page,
    'Your synced data was erased',
    'sync-erased-elsewhere',
  );
});
