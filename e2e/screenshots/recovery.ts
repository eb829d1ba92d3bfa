import { expect } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('recovery screen', async ({ device, page }) => {
  await device.openApp({
    beforeRender: () =>
      page.evaluate(() => {
        window.nightreelDev.services.openDatabaseDriver = () =>
          Promise.reject(new Error('The database file is locked'));
      }),
  });
  await expect(page.getByText('That wasn’t in the script')).toBeVisible();
  await captureScreen(page, 'recovery');
});
