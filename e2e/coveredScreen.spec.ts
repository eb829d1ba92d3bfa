import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { openWatchedTab, seedLargeJournal } from './support/library';

test('a list mounts no more rows while Title detail covers it', async ({
  device,
  page,
}) => {
  await device.openApp({
    viewer: {},
    path: '/library',
    beforeRender: () => seedLargeJournal(page, 300),
  });
  await openWatchedTab(page);
  const rows = page.getByTestId('title-row');

  // The server does not know the seeded titles.
  await page.route(/\/api\/v1\/titles\/film-1\b/, async route => {
    const url = route.request().url().replace('film-1', 'alien-1979');
    await route.fulfill({ response: await route.fetch({ url }) });
  });
  await rows.first().click();
  await page.getByTestId('title-detail').getByTestId('poster-rail').waitFor();

  expect(await rows.count()).toBeLessThan(40);
});
