import { expect } from '@playwright/test';

import { motion } from '../src/constants/theme';
import {
  dragHorizontally,
  getButton,
  pressButton,
  swipeHorizontally,
} from './support/controls';
import { test } from './support/fixtures';
import { getTitleRow } from './support/library';
import { findMovingViews, getTiltDegrees } from './support/motion';
import { holdRequests } from './support/requests';
import { waitForTurn, playTurn, startMovieNight } from './support/suggestions';

async function holdWatchlistButton(device) {
  await device.openApp({ viewer: {}, path: '/titles/dune-2021' });
  const button = getButton(device.page, 'Watchlist');
  await button.hover();
  await device.page.mouse.down();
  await expect(button).toHaveCSS('opacity', '0.8');
  return button;
}

async function findMovingSkeletons(device) {
  await holdRequests(device.page, '**/recommendations/home');
  await device.openApp({ viewer: {} });
  return findMovingViews(device.page, () =>
    expect(device.page.getByLabel('Loading Home')).toBeVisible(),
  );
}

async function dealCards(device) {
  await device.openApp({ viewer: {}, path: '/movie-night' });
  await startMovieNight(device.page);
  await waitForTurn(device.page, 'Maya');
  return device.page.getByTestId('movie-night-card');
}

async function playMatch(page) {
  await playTurn(page, 'Maya', 'Yes');
  await playTurn(page, 'Sam', 'Yes');
  await expect(page.getByText('It’s a match')).toBeVisible();
}

test('a pressed button shrinks', async ({ device }) => {
  const button = await holdWatchlistButton(device);

  await expect(button).toHaveCSS('transform', 'matrix(0.97, 0, 0, 0.97, 0, 0)');
});

test('skeletons sweep', async ({ device }) => {
  expect(await findMovingSkeletons(device)).not.toEqual([]);
});

test('a dragged card tilts by at most 12 degrees', async ({ device }) => {
  const card = await dealCards(device);

  await dragHorizontally(card, 280);

  await expect.poll(() => getTiltDegrees(card)).toBe(12);
});

test.describe('with Reduce Motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('a pressed button only fades', async ({ device }) => {
    const button = await holdWatchlistButton(device);

    await expect(button).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
  });

  test('skeletons do not sweep', async ({ device }) => {
    expect(await findMovingSkeletons(device)).toEqual([]);
  });

  test('the carousel does not advance', async ({ device, page }) => {
    await device.openApp({ viewer: {} });
    await page.getByLabel(/Showing 1 of/).waitFor();

    await page.waitForTimeout(motion.carouselIntervalMs + 1000);

    await expect(page.getByLabel(/Showing 1 of/)).toBeVisible();
  });

  test('the next featured title does not slide in', async ({
    device,
    page,
  }) => {
    await device.openApp({ viewer: {} });
    await page.getByLabel(/Showing 1 of/).waitFor();

    const movingViews = await findMovingViews(page, async () => {
      await page.getByLabel(/Showing 1 of/).click();
      await expect(page.getByLabel(/Showing 2 of/)).toBeVisible();
    });

    expect(movingViews).toEqual([]);
  });

  for (const [subject, buttonName] of [
    ['a sheet', 'Mark watched'],
    ['a toast', 'Watchlist'],
  ]) {
    test(`${subject} does not slide in`, async ({ device, page }) => {
      await device.openApp({ viewer: {}, path: '/titles/dune-2021' });

      const movingViews = await findMovingViews(page, () =>
        pressButton(page, buttonName),
      );

      expect(movingViews).toEqual([]);
    });
  }

  test('a removed row does not collapse', async ({ device, page }) => {
    await device.openApp({
      viewer: { watchlist: [{ titleId: 'jaws-1975' }] },
      path: '/library',
    });
    await swipeHorizontally(getTitleRow(page, 'Jaws'), -110);

    const movingViews = await findMovingViews(page, () =>
      pressButton(page, 'Remove'),
    );

    expect(movingViews).toEqual([]);
  });

  test('a dragged card does not tilt', async ({ device }) => {
    const card = await dealCards(device);

    await dragHorizontally(card, 280);

    expect(await getTiltDegrees(card)).toBe(0);
  });

  test('a match has no spring or confetti', async ({ device, page }) => {
    await dealCards(device);

    expect(await findMovingViews(page, () => playMatch(page))).toEqual([]);
  });
});
