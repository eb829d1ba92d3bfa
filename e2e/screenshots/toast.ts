import { expect } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { test } from '../support/fixtures';

test('a toast above pinned buttons', async ({ device, page }) => {
  await device.openApp({ viewer: {}, path: '/tonight' });
  await pressButton(page, 'Watchlist');
  await expect(page.getByRole('status')).toBeVisible();
  await captureScreen(page, 'tonight-toast');
});
