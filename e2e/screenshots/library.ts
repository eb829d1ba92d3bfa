import { expect } from '@playwright/test';

import { addDays, toCalendarDate } from '../../src/utils/calendarDate';
import { buildWatchedChange } from '../../test/libraryChanges';
import { captureScreen } from '../support/captureScreen';
import {
  dragHorizontally,
  pressButton,
  swipeHorizontally,
} from '../support/controls';
import { setNetworkState } from '../support/fakes';
import { test } from '../support/fixtures';
import {
  getTitleRow,
  openWatchedTab,
  seedLargeJournal,
} from '../support/library';

const TODAY = toCalendarDate(new Date());
const LONG_TITLE_ID = 'the-phantom-of-the-opera-at-the-royal-albert-hall-2011';

const WATCHLIST = [
  { titleId: 'whiplash-2014', alertOn: true },
  { titleId: 'jaws-1975', alertOn: true },
  { titleId: 'black-swan-2010' },
  { titleId: 'severance-2022', alertOn: true },
  { titleId: LONG_TITLE_ID },
  { titleId: 'ali-wong-baby-cobra-2016' },
  { titleId: 'hamilton-2020' },
];

const WATCHED = [
  ['spirited-away-2001', 1, 5, 'The train scene. Every single time.'],
  ['the-bear-2022', 2, 4, 'Stressful in the best way, and I would go back.'],
  ['interstellar-2014', 3, 5],
  [LONG_TITLE_ID, 4, null],
  ['spirited-away-2001', 900, 4.5, 'Watched it for the soot sprites.'],
  ['parasite-2019', 35, 4.5],
  ['heat-1995', 40, 4],
  ['fargo-1996', 70, 4],
  ['coco-2017', 100, 3],
  ['drive-2011', 101, 4],
  ['arrival-2016', 102, 5],
  ['amelie-2001', 160, 4],
  ['rocky-1976', 220, 3],
  ['psycho-1960', 222, 4],
  ['cats-2019', 280, 1],
].map(([titleId, ageInDays, stars, note = null]) => ({
  titleId,
  watchedOn: addDays(TODAY, -ageInDays),
  stars,
  note,
}));

const VIEWER = { watchlist: WATCHLIST, watched: WATCHED };

function allowNotifications(page) {
  return page.evaluate(() =>
    window.nightreelDev.services.notifier.requestPermission(),
  );
}

function importUnmatchedTitle(page) {
  const change = buildWatchedChange(
    { id: null, name: 'Gallivant', year: 1996 },
    { stars: 4, watchedOn: addDays(TODAY, -2), source: 'letterboxd' },
  );
  return page.evaluate(async viewing => {
    const { library } = await window.nightreelDev.loadSession();
    await library.applyChanges([viewing]);
  }, change);
}

test('watchlist', async ({ device, page }) => {
  await device.openApp({
    viewer: VIEWER,
    path: '/library',
    beforeRender: allowNotifications,
  });
  await expect(getTitleRow(page, 'Whiplash')).toBeVisible();
  await captureScreen(page, 'library-watchlist');

  await swipeHorizontally(getTitleRow(page, 'Jaws'), -110);
  await captureScreen(page, 'library-swipe-remove');

  await pressButton(page, 'Remove');
  await expect(page.getByText('Removed from your watchlist')).toBeVisible();
  await captureScreen(page, 'library-removed');

  await dragHorizontally(getTitleRow(page, 'Whiplash'), 100);
  await captureScreen(page, 'library-swipe-watched');
});

test('sort and filter', async ({ device, page }) => {
  await device.openApp({
    viewer: VIEWER,
    path: '/library',
    beforeRender: allowNotifications,
  });
  await pressButton(page, /^Sort by/);
  await captureScreen(page, 'library-sort');

  await pressButton(page, 'Leaving soon');
  await page.getByRole('checkbox', { name: 'On my platforms' }).click();
  await captureScreen(page, 'library-filtered');

  await pressButton(page, 'Search your watchlist');
  await page.getByRole('searchbox').fill('zardoz');
  await captureScreen(page, 'library-no-matches');
});

test('journal', async ({ device, page }) => {
  await device.openApp({
    viewer: VIEWER,
    path: '/library',
    beforeRender: allowNotifications,
  });
  await openWatchedTab(page);
  await importUnmatchedTitle(page);
  await captureScreen(page, 'library-watched');

  await page.getByRole('radio', { name: 'Poster wall' }).click();
  await captureScreen(page, 'library-wall');

  await pressButton(page, /^Gallivant/);
  await captureScreen(page, 'library-unmatched-viewing');
  await pressButton(page, 'Close');

  await pressButton(page, /^Spirited Away/);
  await page.getByTestId('viewing-card').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'title-viewings');
});

test('large journal', async ({ device, page }) => {
  await device.openApp({
    viewer: {},
    path: '/library',
    beforeRender: () => seedLargeJournal(page, 5000),
  });
  await openWatchedTab(page);
  await captureScreen(page, 'library-watched-large');
});

test('empty lists', async ({ device, page }) => {
  await device.openApp({ viewer: {}, path: '/library' });
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  await captureScreen(page, 'library-empty');

  await openWatchedTab(page);
  await captureScreen(page, 'library-watched-empty');
});

test('absent titles', async ({ device, page }) => {
  await device.openApp({
    viewer: {
      watchlist: [{ titleId: 'withdrawn-1999' }, ...WATCHLIST],
      watched: [
        { titleId: 'unsynced-2001', stars: 4, watchedOn: TODAY },
        ...WATCHED,
      ],
    },
    path: '/library',
    beforeRender: allowNotifications,
  });
  await expect(page.getByText('No longer in the catalogue')).toBeVisible();
  await captureScreen(page, 'library-unlisted-title');

  await setNetworkState(page, 'slow');
  await openWatchedTab(page);
  await captureScreen(page, 'library-loading-title');

  await setNetworkState(page, 'offline');
  await expect(page.getByText('Some titles haven’t loaded yet')).toBeVisible();
  await captureScreen(page, 'library-offline');
});

for (const [name, dismissed] of [
  ['not-interested', WATCHLIST],
  ['not-interested-empty', []],
]) {
  test(name, async ({ device, page }) => {
    await device.openApp({ viewer: { dismissed }, path: '/settings' });
    await pressButton(page, /^Not interested/);
    await captureScreen(page, name);
  });
}
