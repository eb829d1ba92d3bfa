import { expect } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { getButton, goBack, openTab, pressButton } from '../support/controls';
import { setNetworkState } from '../support/fakes';
import { test } from '../support/fixtures';
import { clearTitleCache, getTitleRow } from '../support/library';
import { holdRequests } from '../support/requests';
import { simulateSparseFeed } from '../support/sparseFeed';

const SERIES_PATH = '/titles/stranger-things-2016';
const NOLAN_PATH = '/people/Christopher%20Nolan';
const viewer = {
  progress: [
    { titleId: 'stranger-things-2016', episode: { season: 3, number: 4 } },
    { titleId: 'sherlock-2010', episode: { season: 1, number: 3 } },
    { titleId: 'severance-2022', episode: { season: 1, number: 2 } },
    { titleId: 'chernobyl-2019', episode: { season: 2, number: 0 } },
  ],
  watched: [
    { titleId: 'interstellar-2014', stars: 5 },
    { titleId: 'inception-2010', stars: 4.5 },
    { titleId: 'alien-1979', stars: 5, note: 'Better with the lights off.' },
  ],
};

/** Scrolls `target` to just under the header. */
function scrollToTop(target) {
  return target.evaluate(element => {
    element.style.scrollMarginTop = '114px';
    element.scrollIntoView();
  });
}

for (const suffix of ['', '-sparse']) {
  test.describe(suffix ? 'a sparse feed' : 'the sample', () => {
    test.beforeEach(({ page }) => suffix && simulateSparseFeed(page));

    test('a series in progress', async ({ device, page }) => {
      await device.openApp({ viewer, path: SERIES_PATH });
      await expect(page.getByTestId('next-episode-card')).toBeVisible();
      await captureScreen(page, `series${suffix}`);

      await scrollToTop(page.getByTestId('next-episode-card'));
      await captureScreen(page, `series-episodes${suffix}`);

      await goBack(page);
      await scrollToTop(page.getByText('Continue watching'));
      await captureScreen(page, `continue-watching${suffix}`);

      await openTab(page, 'Library');
      await openTab(page, /^Watching/);
      await captureScreen(page, `watching${suffix}`);
    });

    test('the guide and a person', async ({ device, page }) => {
      await device.openApp({ viewer, path: '/titles/alien-1979' });
      await scrollToTop(getButton(page, 'Trailer'));
      await captureScreen(page, `title-guide${suffix}`);

      await scrollToTop(page.getByText('In the same franchise'));
      await captureScreen(page, `title-franchise${suffix}`);

      await goBack(page);
      await openTab(page, 'Browse');
      await page.getByRole('searchbox').fill('nolan');
      await page.getByTestId('person-row').waitFor();
      await captureScreen(page, `search-people${suffix}`);

      await page.getByTestId('person-row').click();
      await page.getByText('Your average').waitFor();
      await captureScreen(page, `person${suffix}`);
    });
  });
}

test('a series before its first episode and after its last', async ({
  device,
  page,
}) => {
  await device.openApp({ viewer: {}, path: '/library' });
  await openTab(page, /^Watching/);
  await captureScreen(page, 'watching-empty');

  await pressButton(page, 'Find a series');
  await page.getByRole('searchbox').fill('chernobyl');
  await getTitleRow(page, 'Chernobyl').click();
  await captureScreen(page, 'series-untracked');

  await pressButton(page, /^Track episodes/);
  await pressButton(page, 'Tick the whole season');
  await pressButton(page, 'Save to journal');
  await scrollToTop(page.getByTestId('next-episode-card'));
  await captureScreen(page, 'series-finished');
});

test('content notices and offers', async ({ device, page }) => {
  await device.openApp({ viewer: {}, path: '/titles/blade-runner-1982' });
  await pressButton(page, /Show: may spoil/);
  await scrollToTop(page.getByText('What to expect'));
  await captureScreen(page, 'title-notices');

  await scrollToTop(page.getByText('Where to watch'));
  await captureScreen(page, 'title-offers');
});

test('Watching without titles', async ({ device, page }) => {
  await device.openApp({ viewer, path: '/settings' });
  await clearTitleCache(page);
  await setNetworkState(page, 'offline');
  await openTab(page, 'Library');
  await openTab(page, /^Watching/);
  await page.getByText('Some titles haven’t loaded yet').waitFor();
  await captureScreen(page, 'watching-offline');
});

test('Person while loading', async ({ device, page }) => {
  await holdRequests(page, '**/api/v1/people?*');
  await device.openApp({ viewer: {}, path: NOLAN_PATH });
  await page.getByLabel('Loading their titles').waitFor();
  await captureScreen(page, 'person-loading');
});

test('Person when the server is unreachable', async ({ device, page }) => {
  await device.openApp({
    viewer: {},
    path: NOLAN_PATH,
    beforeRender: () => setNetworkState(page, 'offline'),
  });
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'person-error');
});
