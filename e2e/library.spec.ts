import { expect } from '@playwright/test';

import { openTab, pressButton, swipeHorizontally } from './support/controls';
import { setNow } from './support/fakes';
import { test } from './support/fixtures';
import {
  getTitleRow,
  openWatchedTab,
  seedLargeJournal,
} from './support/library';
import { createTimeZoneSetter } from './support/timeZone';

/** Covers the extra rows that the list mounts ahead of a fast scroll. */
const MAX_MOUNTED_ROW_COUNT = 80;
const VIEWER = {
  watchlist: [{ titleId: 'alien-1979' }, { titleId: 'jaws-1975' }],
};

test.describe('a swipe and Remove', () => {
  test.beforeEach(async ({ device, page }) => {
    await device.openApp({ viewer: VIEWER, path: '/library' });
    await swipeHorizontally(getTitleRow(page, 'Alien'), -110);
    await pressButton(page, 'Remove');
  });

  test('remove a title', async ({ page }) => {
    await expect(getTitleRow(page, 'Alien')).toBeHidden();
  });

  test('are undone, and the row opens its title again', async ({ page }) => {
    await getTitleRow(page, 'Alien').waitFor({ state: 'hidden' });

    await pressButton(page, 'Undo');
    await getTitleRow(page, 'Alien').click();

    await expect(page).toHaveURL(/titles\/alien-1979/);
  });
});

test.describe('across time zones', () => {
  test.use({ timezoneId: '' });

  test('a date saved late at night in Los Angeles is the same in Tokyo', async ({
    device,
    page,
  }) => {
    const setTimeZone = await createTimeZoneSetter(page);

    await setTimeZone('America/Los_Angeles');
    await device.openApp({
      viewer: VIEWER,
      path: '/library',
      beforeRender: () => setNow(page, '2026-07-20T23:30:00-07:00'),
    });
    await swipeHorizontally(getTitleRow(page, 'Alien'), 110);
    await pressButton(page, 'Save to journal');
    await page.getByText('Moved to Watched').waitFor();

    await setTimeZone('Asia/Tokyo');
    await device.restartApp({
      beforeRender: () => setNow(page, '2026-07-23T09:00:00+09:00'),
    });
    await openTab(page, 'Library');
    await openWatchedTab(page);
    expect(await page.evaluate(() => new Date().getTimezoneOffset())).toBe(
      -540,
    );
    await expect(getTitleRow(page, 'Alien')).toContainText('20 Jul');
  });
});

test('5,000 journal entries scroll with a bounded number of rows', async ({
  device,
  page,
}) => {
  await device.openApp({
    viewer: {},
    path: '/library',
    beforeRender: () => seedLargeJournal(page, 5000),
  });
  await openWatchedTab(page);
  const rows = page.getByTestId('title-row');
  const lastRow = page.getByText('Film 5000', { exact: true });
  await rows.first().hover();

  const rowCounts = [];
  await expect(async () => {
    await page.mouse.wheel(0, 25_000);
    rowCounts.push(await rows.count());
    await expect(lastRow).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  expect(Math.max(...rowCounts)).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
