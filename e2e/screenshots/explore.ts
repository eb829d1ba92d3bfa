import { expect } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { getButton, pressButton, scrollList } from '../support/controls';
import { setBillingState, setNetworkState } from '../support/fakes';
import { test } from '../support/fixtures';
import { rewriteItems } from '../support/requests';
import { simulateSparseFeed } from '../support/sparseFeed';
import {
  setViewerAge,
  startMovieNight,
  waitForTurn,
} from '../support/suggestions';

const WATCHLIST = [
  'memento-2000',
  'another-round-2020',
  'princess-mononoke-1997',
  'past-lives-2023',
  'whiplash-2014',
  'alien-1979',
].map(titleId => ({ titleId }));

async function scrollHomeTo(page, target, top) {
  const list = page.getByTestId('home-rows');
  const offset = await list.evaluate(element => element.scrollTop);
  await scrollList(list, offset + (await target.boundingBox()).y - top);
}

for (const suffix of ['', '-no-artwork']) {
  test.describe(`explore${suffix}`, () => {
    test.beforeEach(({ page }) => suffix && simulateSparseFeed(page));

    test('collections', async ({ device, page }) => {
      await device.openApp({ viewer: {}, path: '/browse' });
      await page.getByTestId('collection-tile').first().waitFor();
      await captureScreen(page, `browse-collections${suffix}`);

      await pressButton(page, /^See all: In the mood/);
      await captureScreen(page, `browse-all-collections${suffix}`);

      await page
        .getByRole('dialog')
        .getByLabel(/^Mind-benders/)
        .click();
      await expect(page.getByLabel('Loading titles')).not.toBeInViewport();
      await captureScreen(page, `browse-collection${suffix}`);
    });

    test('personal rows', async ({ device, page }) => {
      await device.openApp({
        viewer: { watchlist: WATCHLIST },
        beforeRender: () => setBillingState(page, 'active'),
      });
      await page.getByTestId('mood-row').waitFor();
      await page.getByText(/^Plus tonight/).waitFor();
      await scrollHomeTo(page, page.getByText('From your watchlist'), 125);
      await captureScreen(page, `home-personal${suffix}`);

      await scrollHomeTo(page, page.getByTestId('mood-row'), 125);
      await captureScreen(page, `home-mood${suffix}`);
    });

    test('movie night filters', async ({ device, page }) => {
      await device.openApp({ viewer: {}, path: '/movie-night' });
      await page.getByRole('textbox', { name: 'Second player' }).fill('Sam');
      await page.getByRole('tab', { name: '2 hours' }).click();
      await page.getByRole('tab', { name: 'Films' }).click();
      await page.getByRole('checkbox', { name: 'Cosy' }).click();
      await setViewerAge(page, 9);
      await page.getByText(/fits? tonight/).waitFor();
      await captureScreen(page, `movie-night-filters${suffix}`);

      await startMovieNight(page);
      await waitForTurn(page, 'Maya');
      await captureScreen(page, `movie-night-filtered-card${suffix}`);
    });
  });
}

test('explore Browse’s filters and sort', async ({ device, page }) => {
  await device.openApp({ viewer: {}, path: '/browse' });
  await pressButton(page, /^Sort/);
  await captureScreen(page, 'browse-sort');

  await pressButton(page, 'Close');
  await pressButton(page, 'Age');
  await captureScreen(page, 'browse-filters-age');
});

test('explore Tonight’s filters', async ({ device, page }) => {
  await device.openApp({ viewer: {}, path: '/tonight' });
  await page.getByTestId('tonight-pick').waitFor();
  await pressButton(page, 'Filters');
  await page.getByText(/fit tonight/).waitFor();
  await captureScreen(page, 'tonight-filters');

  await page.getByRole('tab', { name: '2 hours' }).click();
  await setViewerAge(page, 9);
  await pressButton(page, 'Show my pick');
  await page.getByTestId('tonight-pick').waitFor();
  await captureScreen(page, 'tonight-filtered');

  await rewriteItems(page, '**/recommendations/tonight', () => []);
  await pressButton(page, 'Filters');
  await page.getByRole('checkbox', { name: 'Scary' }).click();
  await pressButton(page, 'Show my pick');
  await getButton(page, 'Change filters').waitFor();
  await captureScreen(page, 'tonight-nothing-fits');
});

test('explore offline', async ({ device, page }) => {
  await page.route('**/recommendations/home', () => {});
  await device.openApp({ viewer: { watchlist: WATCHLIST } });
  await device.restartApp({
    beforeRender: () => setNetworkState(page, 'offline'),
  });
  await page.getByText('From your watchlist').waitFor();
  await captureScreen(page, 'home-only-personal');

  await pressButton(page, 'Movie night');
  await page.getByText(/can’t count/).waitFor();
  await captureScreen(page, 'movie-night-filters-offline');
});

test('explore platforms', async ({ device, page }) => {
  await device.openApp({ viewer: { profile: { platformIds: [] } } });
  await pressButton(page, 'Choose platforms');
  await page.getByRole('checkbox', { name: 'Netflix' }).click();
  await captureScreen(page, 'platforms-subscriptions');

  await page.getByRole('checkbox', { name: 'Kanopy' }).click();
  await captureScreen(page, 'platforms-free');
});
