import { expect } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { waitForPersistedHome } from '../support/catalogue';
import {
  getButton,
  openTab,
  pressButton,
  scrollList,
} from '../support/controls';
import { setNetworkState } from '../support/fakes';
import { test } from '../support/fixtures';
import { getTitleRow } from '../support/library';
import { holdRequests } from '../support/requests';
import { simulateSparseFeed } from '../support/sparseFeed';

const viewer = { watched: [{ titleId: 'interstellar-2014', stars: 5 }] };
const LONG_NAME_PATH = '/titles/the-englishman-who-went-up-a-hill-1995';

test('Home', async ({ device, page }) => {
  await device.openApp({ viewer });
  await expect(page.getByTestId('mood-row')).toBeAttached();
  await captureScreen(page, 'home');

  await scrollList(page.getByTestId('home-rows'), 780);
  await captureScreen(page, 'home-scrolled');

  await pressButton(page, 'See all: Because you liked Interstellar');
  await expect(page.getByTestId('poster-grid')).toBeVisible();
  await captureScreen(page, 'home-row');

  await waitForPersistedHome(page);
  await device.restartApp({
    beforeRender: () => setNetworkState(page, 'offline'),
  });
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen(page, 'home-offline');
});

test('Home while loading', async ({ device, page }) => {
  await holdRequests(page, '**/recommendations/home');
  await device.openApp({ viewer });
  await expect(page.getByLabel('Loading Home')).toBeVisible();
  await captureScreen(page, 'home-loading');
});

test('Home without platforms', async ({ device, page }) => {
  await device.openApp({ viewer: { profile: { platformIds: [] } } });
  await expect(page.getByText('Where do you watch?')).toBeVisible();
  await captureScreen(page, 'home-no-platforms');
});

test('Home with nothing to suggest', async ({ device, page }) => {
  await page.route('**/recommendations/home', async route =>
    route.fulfill({
      response: await route.fetch(),
      json: { featured: [], rows: [] },
    }),
  );
  await device.openApp({ viewer });
  await expect(page.getByText('Nothing new to suggest')).toBeVisible();
  await captureScreen(page, 'home-empty');
});

test('an unreachable server', async ({ device, page }) => {
  await device.openApp({
    viewer: {},
    beforeRender: () => setNetworkState(page, 'offline'),
  });
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'home-error');

  await openTab(page, 'Browse');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'browse-error');

  await page.getByRole('searchbox').fill('st');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'search-error');
});

test('Browse', async ({ device, page }) => {
  await device.openApp({ viewer, path: '/browse' });
  await pressButton(page, 'Type');
  await page.getByRole('checkbox', { name: 'Film' }).click();
  await expect(getButton(page, /^Show \d+ films/)).toBeVisible();
  await captureScreen(page, 'browse-filters');

  await pressButton(page, /^Show \d+ films/);
  await captureScreen(page, 'browse');

  await pressButton(page, 'Language');
  await captureScreen(page, 'browse-filters-language');

  await page.getByRole('checkbox', { name: 'Korean' }).click();
  await page.getByRole('checkbox', { name: 'Theatre' }).click();
  await pressButton(page, 'No matches');
  await captureScreen(page, 'browse-empty');
});

test('Browse while loading', async ({ device, page }) => {
  await holdRequests(page, /\/api\/v1\/(titles|search)\?/);
  await device.openApp({ viewer, path: '/browse' });
  await expect(page.getByLabel('Loading titles')).toBeVisible();
  await captureScreen(page, 'browse-loading');

  await page.getByRole('searchbox').fill('st');
  await expect(getButton(page, 'Type')).toBeHidden();
  await captureScreen(page, 'search-loading');
});

test('Search', async ({ device, page }) => {
  await device.openApp({ viewer, path: '/browse' });
  await page.getByRole('searchbox').fill('st');
  await expect(page.getByTestId('search-results')).toBeVisible();
  await captureScreen(page, 'search');

  await page.getByRole('searchbox').fill('zzqqxx');
  await expect(page.getByText('No luck with that one')).toBeVisible();
  await captureScreen(page, 'search-empty');

  await page.getByRole('searchbox').fill('the');
  await expect(page.getByTestId('search-results')).toBeVisible();
  await setNetworkState(page, 'refusing');
  await expect(async () => {
    await page.getByTestId('title-row').first().hover({ force: true });
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText('Check your connection.')).toBeInViewport({
      ratio: 1,
      timeout: 500,
    });
  }).toPass();
  await captureScreen(page, 'search-retry-row');
});

test('Title detail and the rating sheet', async ({ device, page }) => {
  await device.openApp({ viewer, path: '/titles/blade-runner-1982' });
  await expect(getButton(page, 'Mark watched')).toBeVisible();
  await captureScreen(page, 'title-detail');

  await pressButton(page, 'Mark watched');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await captureScreen(page, 'rating-sheet');

  await page.getByRole('textbox', { name: 'Note' }).fill('All that rain.');
  await pressButton(page, /^Watched on/);
  await captureScreen(page, 'rating-sheet-date');

  await pressButton(page, 'Close');
  await captureScreen(page, 'rating-sheet-discard');

  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save to journal');
  await expect(page.getByText('Your viewings')).toBeVisible();
  await captureScreen(page, 'title-detail-watched');

  await page.getByText('More like this').scrollIntoViewIfNeeded();
  await captureScreen(page, 'title-detail-scrolled');
});

test('a title on another platform', async ({ device, page }) => {
  await device.openApp({ viewer, path: '/titles/severance-2022' });
  await pressButton(page, 'Watchlist');
  await captureScreen(page, 'title-detail-unavailable');
});

test('a long name without details', async ({ device, page }) => {
  await device.openApp({
    viewer: { profile: { bundleRoute: true } },
    path: LONG_NAME_PATH,
  });
  await expect(page.getByText('via Sky')).toBeVisible();
  await captureScreen(page, 'title-detail-long-name');
});

test('Title detail while loading', async ({ device, page }) => {
  await holdRequests(page, '**/titles/dune-2021?*');
  await device.openApp({ viewer, path: '/titles/dune-2021' });
  await expect(page.getByLabel('Loading details')).toBeVisible();
  await captureScreen(page, 'title-detail-loading');
});

test('Title detail when the server is unreachable', async ({
  device,
  page,
}) => {
  await device.openApp({
    viewer: {},
    path: '/titles/dune-2021',
    beforeRender: () => setNetworkState(page, 'offline'),
  });
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'title-detail-error');
});

test('a catalogue without artwork', async ({ device, page }) => {
  await simulateSparseFeed(page);
  await device.openApp({ viewer });
  await expect(page.getByTestId('mood-row')).toBeAttached();
  await captureScreen(page, 'home-no-artwork');

  await openTab(page, 'Browse');
  await expect(page.getByTestId('poster-grid')).toBeVisible();
  await captureScreen(page, 'browse-no-artwork');
});

test('title detail after a change of region offline', async ({
  device,
  page,
}) => {
  await device.openApp({ viewer: { watchlist: [{ titleId: 'dune-2021' }] } });
  await setNetworkState(page, 'offline');
  await page.evaluate(() =>
    window.nightreelDev.seedViewer({ profile: { region: 'US' } }),
  );
  await openTab(page, 'Library');
  await getTitleRow(page, 'Dune').click();
  await captureScreen(page, 'title-detail-unchecked');
});
