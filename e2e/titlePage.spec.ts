import { expect } from '@playwright/test';

import { getButton, pressButton } from './support/controls';
import { test } from './support/fixtures';

const ALIEN_PATH = '/titles/alien-1979';

test('the title page shows the pitch, and the notices after a tap', async ({
  device,
  page,
}) => {
  await device.openApp({ viewer: {}, path: '/titles/blade-runner-1982' });
  await expect(page.getByTestId('pitch-card')).toBeVisible();
  await expect(page.getByLabel('Violence: Strong')).toBeVisible();
  await expect(page.getByTestId('notices')).toBeHidden();

  await pressButton(page, /Show: may spoil/);

  await expect(page.getByTestId('notices')).toBeVisible();
});

test('a descriptor opens Browse on it', async ({ device, page }) => {
  await device.openApp({
    viewer: { profile: { platformIds: [] } },
    path: ALIEN_PATH,
  });
  const chip = page.getByTestId('descriptors').getByRole('button').first();
  const descriptor = await chip.textContent();

  await chip.click();

  await expect(getButton(page, `Remove filter: ${descriptor}`)).toBeVisible();
  await expect(getButton(page, /^Alien, 1979/)).toBeVisible();
});

test('the franchise rail opens another of its titles', async ({
  device,
  page,
}) => {
  await device.openApp({ viewer: {}, path: ALIEN_PATH });

  await page
    .getByTestId('poster-rail')
    .filter({ hasText: 'In the same franchise' })
    .getByTestId('poster-card')
    .click();

  await expect(page.getByRole('heading', { name: 'Aliens' })).toBeVisible();
});

test('Trailer opens a video search', async ({ device, page }) => {
  await device.openApp({ viewer: {}, path: ALIEN_PATH });

  await pressButton(page, 'Trailer');

  await expect
    .poll(device.getOpenedUrls)
    .toEqual([
      'https://www.youtube.com/results?search_query=Alien%201979%20trailer',
    ]);
});

test('a director opens their titles, with what the viewer has seen', async ({
  device,
  page,
}) => {
  await device.openApp({
    viewer: { watched: [{ titleId: 'alien-1979', stars: 5 }] },
    path: ALIEN_PATH,
  });

  await pressButton(page, 'Ridley Scott, director');

  await expect(page.getByText(/^1 of \d+ seen$/)).toBeVisible();
  await expect(getButton(page, /^Blade Runner, 1982.*Not seen/)).toBeVisible();
});

test('search shows a person above titles, and opens them', async ({
  device,
  page,
}) => {
  await device.openApp({ viewer: {}, path: '/browse' });

  await page.getByRole('searchbox').fill('nolan');
  const firstResult = page
    .getByTestId('search-results')
    .getByRole('button')
    .first();
  await expect(firstResult).toContainText('Christopher Nolan');
  await firstResult.click();

  await expect(
    page.getByRole('heading', { name: 'Christopher Nolan' }),
  ).toBeVisible();
});
