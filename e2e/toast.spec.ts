import { expect } from '@playwright/test';

import { MEDIUM_PHONE } from '../dev/preview/phoneModels';
import { spacing } from '../src/constants/theme';
import { getButton, goBack, pressButton } from './support/controls';
import { test } from './support/fixtures';
import { startMovieNight } from './support/suggestions';

async function expectToastAbove(page, top) {
  await expect
    .poll(async () => {
      const { y, height } = await page.getByRole('status').boundingBox();
      const gap = top - y - height;
      return gap >= 0 && gap <= spacing.xxl;
    })
    .toBe(true);
}

test('a toast sits above the tab bar', async ({ device, page }) => {
  await device.openApp({ viewer: {} });
  const { y } = await page.getByRole('tablist').boundingBox();

  await pressButton(page, 'Watchlist');

  await expectToastAbove(page, y);
});

test('a toast sits above Tonight’s buttons', async ({ device, page }) => {
  await device.openApp({ viewer: {}, path: '/tonight' });
  const { y } = await getButton(page, /^Watch on/).boundingBox();

  await pressButton(page, 'Watchlist');

  await expectToastAbove(page, y);
});

test('a toast sits at the safe area without pinned controls', async ({
  device,
  page,
}) => {
  await device.openApp({ viewer: {}, path: '/titles/dune-2021' });

  await pressButton(page, 'Watchlist');

  await expectToastAbove(page, MEDIUM_PHONE.height - MEDIUM_PHONE.bottomInset);
});

test('a toast sits above movie night’s buttons', async ({ device, page }) => {
  await device.openApp({ viewer: {}, path: '/movie-night' });
  await startMovieNight(page);
  await page.getByTestId('movie-night-name').click();

  await pressButton(page, 'Watchlist');
  await goBack(page);

  await expectToastAbove(page, (await getButton(page, 'Yes').boundingBox()).y);
});
