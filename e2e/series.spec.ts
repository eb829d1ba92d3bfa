import { expect } from '@playwright/test';

import {
  getButton,
  goBack,
  openTab,
  pressButton,
  waitForRepeatWindow,
} from './support/controls';
import { setNetworkState } from './support/fakes';
import { test } from './support/fixtures';
import {
  getNotifications,
  runBackgroundRefresh,
  setClock,
} from './support/notifications';
import { rewriteItems } from './support/requests';
import { simulateSparseFeed } from './support/sparseFeed';

const SERIES_ID = 'stranger-things-2016';
const PATH = `/titles/${SERIES_ID}`;

function buildViewer(season, number, fields = {}) {
  return {
    progress: [{ titleId: SERIES_ID, episode: { season, number }, ...fields }],
  };
}

function getTick(page, season, number) {
  return getButton(
    page,
    `Tick Stranger Things, season ${season}, episode ${number}`,
  );
}

test('a series tracked on its page is ticked on Home and in Watching, offline and after a restart', async ({
  device,
  page,
}) => {
  await device.openApp({ viewer: {}, path: PATH });
  await pressButton(page, /^Track episodes/);
  // The episodes appear under the finger, and so ignore it briefly.
  await waitForRepeatWindow(page);
  await page.getByRole('checkbox', { name: 'Episode 7' }).click();
  await goBack(page);
  await getTick(page, 1, 8).click();
  await expect(getTick(page, 2, 1)).toBeVisible();

  await device.restartApp({
    beforeRender: () => setNetworkState(page, 'offline'),
  });
  await openTab(page, 'Library');
  await openTab(page, /^Watching/);
  await getTick(page, 2, 1).click();

  await expect(page.getByTestId('title-row')).toContainText('S2 E2');
});

test('a double tap ticks one episode, and Undo takes it back', async ({
  device,
  page,
}) => {
  await device.openApp({ viewer: buildViewer(3, 4), path: PATH });

  await getTick(page, 3, 5).dblclick({ delay: 60 });
  await expect(page.getByText('Up next: S3 E6')).toBeVisible();
  await pressButton(page, 'Undo');

  await expect(page.getByText('Up next: S3 E5')).toBeVisible();
});

test('the last episode offers the rating sheet, and the series moves to Watched', async ({
  device,
  page,
}) => {
  await device.openApp({ viewer: buildViewer(5, 7), path: '/library' });
  await openTab(page, /^Watching/);

  await getTick(page, 5, 8).click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await pressButton(page, 'Save to journal');

  await expect(page.getByText('Nothing on the go')).toBeVisible();
  await openTab(page, /^Watched/);
  await expect(getButton(page, /Stranger Things/).first()).toBeVisible();
});

test('without episode counts, the viewer says when a season ends', async ({
  device,
  page,
}) => {
  await simulateSparseFeed(page);
  await device.openApp({ viewer: buildViewer(1, 8), path: PATH });
  await expect(page.getByText('Up next: S1 E9')).toBeVisible();

  await pressButton(page, 'Season finished?');

  await expect(page.getByText('Up next: S2 E1')).toBeVisible();
});

test('the bell announces a new season', async ({ device, page }) => {
  await device.openApp({ viewer: buildViewer(5, 8), path: PATH });
  const bell = page.getByRole('switch', { name: 'Alerts for Stranger Things' });
  await bell.click();
  await expect(bell).toBeChecked();
  await runBackgroundRefresh(page);

  await rewriteItems(page, '**/titles/batch*', titles =>
    titles.map(title => ({ ...title, seasons: 6 })),
  );
  await setClock(page, 2, '12:00');
  await runBackgroundRefresh(page);

  await expect(getNotifications(page)).toContainText(
    'Stranger Things has a new season',
  );
  await expect(page.getByText('Up next: S6 E1')).toBeVisible();
});
