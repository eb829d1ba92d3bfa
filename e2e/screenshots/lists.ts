import { expect } from '@playwright/test';

import {
  captureScreen,
  getScreenshotPath,
  LONG_NAME,
} from '../support/captureScreen';
import {
  getButton,
  goBack,
  openTab,
  pressButton,
  waitForRepeatWindow,
} from '../support/controls';
import { setNetworkState } from '../support/fakes';
import { test } from '../support/fixtures';
import { clearTitleCache, openWatchedTab } from '../support/library';
import { LISTS_PATH, openEmptyYear, openLists } from '../support/lists';
import { holdRequests } from '../support/requests';

const LISTS = [
  {
    name: 'Rainy Sundays',
    titleIds: [
      'paddington-2-2017',
      'amelie-2001',
      'coco-2017',
      'fargo-1996',
      'the-bear-2022',
      'the-phantom-of-the-opera-at-the-royal-albert-hall-2011',
    ],
  },
  {
    name: 'Date night',
    titleIds: ['la-la-land-2016', 'casablanca-1942', 'knives-out-2019'],
  },
  { name: 'Lights off', titleIds: ['alien-1979', 'psycho-1960', 'jaws-1975'] },
  {
    name: 'For Sam, later',
    titleIds: ['spirited-away-2001', 'dune-2021', 'blade-runner-1982'],
  },
];
const PLATFORM_IDS = ['netflix', 'prime-video', 'netflix', null, 'hbo-max'];
const YEAR = new Date().getFullYear() - 1;
const WATCHED = [
  ...LISTS.flatMap(({ titleIds }) => titleIds),
  ...[
    'interstellar-2014',
    'inception-2010',
    'arrival-2016',
    'princess-mononoke-1997',
    'heat-1995',
    'whiplash-2014',
    'alien-1979',
    'dune-2021',
  ],
].map((titleId, index) => ({
  titleId,
  watchedOn: `${YEAR}-${String(index < 20 ? (index % 11) + 1 : 10).padStart(2, '0')}-14`,
  stars: [4, 5, 3.5, 4, 4.5, 3, 4, 2][index % 8],
  platformId: PLATFORM_IDS[index % PLATFORM_IDS.length],
}));

test('lists', async ({ device, page }) => {
  await device.openApp({
    viewer: {
      lists: LISTS,
      watched: WATCHED.slice(1, 2),
      watchlist: [{ titleId: 'coco-2017' }],
    },
    path: LISTS_PATH,
  });
  await expect(getButton(page, /^Rainy Sundays.*your platforms/)).toBeVisible();
  await captureScreen(page, 'lists');
  await pressButton(page, 'Reorder lists');
  await captureScreen(page, 'lists-reorder');
  await pressButton(page, 'Done');

  await pressButton(page, /^Rainy Sundays/);
  await captureScreen(page, 'list');
  await pressButton(page, 'Options for Paddington 2');
  await captureScreen(page, 'list-item-options');
  await pressButton(page, 'Close');
  await pressButton(page, /^Paddington 2/);
  await pressButton(page, /^Add to a list/);
  await captureScreen(page, 'list-picker');
});

test('new list', async ({ device, page }) => {
  await device.openApp({ viewer: {}, path: LISTS_PATH });
  await captureScreen(page, 'lists-empty');
  await pressButton(page, 'New list');
  await waitForRepeatWindow(page);
  await pressButton(page, 'Create list');
  await captureScreen(page, 'list-name-error');
  await page.getByLabel('List name').fill(LONG_NAME);
  await pressButton(page, 'Create list');
  await captureScreen(page, 'lists-long-name');
  await pressButton(page, /^Dr\. Strangelove/);
  await captureScreen(page, 'list-empty');
  await pressButton(page, 'Add a title');
  await captureScreen(page, 'list-search');
  await page.getByRole('searchbox').fill('alien');
  await page.getByTestId('title-row').first().waitFor();
  await captureScreen(page, 'list-search-results');
});

test('your year', async ({ device, page }) => {
  await device.openApp({ viewer: { watched: WATCHED }, path: '/library' });
  await openWatchedTab(page);
  await page.getByRole('radio', { name: 'Poster wall' }).click();
  await captureScreen(page, 'year-card');
  await page.getByTestId('year-summary').click();
  await captureScreen(page, 'year');
  await pressButton(page, /^Change year/);
  await captureScreen(page, 'year-picker');
  await pressButton(page, 'All time');
  await captureScreen(page, 'year-all-time');
  await page.getByText(/^Platforms count only/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'year-scrolled');

  const download = page.waitForEvent('download');
  await pressButton(page, 'Share your viewing');
  await (await download).saveAs(getScreenshotPath('year-shared-image'));
});

test('your year without viewings', async ({ device, page }) => {
  await openEmptyYear(device);
  await captureScreen(page, 'year-empty');
});

test('rating platform', async ({ device, page }) => {
  await device.openApp({ viewer: {}, path: '/titles/coco-2017' });
  await pressButton(page, 'Mark watched');
  await pressButton(page, /^Platform/);
  await captureScreen(page, 'rating-platform');
});

test('lists and your year without titles', async ({ device, page }) => {
  await device.openApp({
    viewer: { lists: LISTS, watched: WATCHED },
    path: '/settings',
  });
  await clearTitleCache(page);
  await setNetworkState(page, 'offline');
  await openLists(page);
  await expect(page.getByText('Some titles haven’t loaded yet')).toBeVisible();
  await captureScreen(page, 'lists-offline');
  await pressButton(page, /^Rainy Sundays/);
  await captureScreen(page, 'list-offline');
  await goBack(page);
  await openTab(page, 'Watched');
  await page.getByTestId('year-summary').click();
  await expect(page.getByText('Totals may be low')).toBeVisible();
  await captureScreen(page, 'year-offline');

  await holdRequests(page, '**/titles/batch*');
  await setNetworkState(page, 'online');
  await expect(page.getByLabel('Adding up your year')).toBeVisible();
  await captureScreen(page, 'year-loading');
});
