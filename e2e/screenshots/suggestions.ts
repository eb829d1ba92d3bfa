import { expect } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { dragHorizontally } from '../support/library';
import {
  expectTurn,
  playTurn,
  rewriteSuggestions,
  startMovieNight,
} from '../support/suggestions';

const VIEWER = { watched: [{ titleId: 'spirited-away-2001', stars: 5 }] };
const LONG_NAME =
  'Dr. Strangelove or: How I Learned to Stop Worrying and Love the Bomb';
const LONG_PLAYER_NAME = 'Bartholomew-Maximilian';
const MISSING_FIELDS = {
  posterUrl: null,
  backdropUrl: null,
  tintColor: null,
  rating: null,
  runtimeMin: null,
  overview: null,
  genres: [],
};

function overrideTitles(...overrides) {
  return items =>
    overrides.map((fields, index) => ({
      ...items[index],
      title: { ...items[index].title, ...fields },
    }));
}

function setNetwork(page, state) {
  return page.evaluate(
    nextState => window.nightreelDev.network.setState(nextState),
    state,
  );
}

test('tonight', async ({ device, page }) => {
  await device.openApp({ viewer: VIEWER, path: '/tonight' });
  await expect(page.getByTestId('tonight-pick')).toBeVisible();
  await captureScreen(page, 'tonight');

  await setNetwork(page, 'offline');
  await page.evaluate(async () => {
    const { queryClient } = await window.nightreelDev.loadRuntime();
    await queryClient.refetchQueries({ queryKey: ['recommendations'] });
  });
  await page.getByRole('button', { name: 'Another' }).click();
  await captureScreen(page, 'tonight-offline');
});

test('tonight with awkward titles', async ({ device, page }) => {
  await rewriteSuggestions(
    page,
    'tonight',
    overrideTitles({ name: LONG_NAME }, MISSING_FIELDS),
  );
  await device.openApp({ viewer: VIEWER, path: '/tonight' });
  await expect(page.getByTestId('tonight-pick')).toBeVisible();
  await captureScreen(page, 'tonight-long-name');

  await page.getByRole('button', { name: 'Another' }).click();
  await captureScreen(page, 'tonight-missing-data');

  await page.getByRole('button', { name: 'Another' }).click();
  await captureScreen(page, 'tonight-exhausted');
});

for (const [name, state, role, label] of [
  ['loading', 'slow', 'progressbar', /Finding|Shuffling/],
  ['error', 'offline', 'button', 'Try again'],
]) {
  test(`tonight ${name}`, async ({ device, page }) => {
    await device.openApp({
      viewer: {},
      path: '/tonight',
      beforeRender: () => setNetwork(page, state),
    });
    await expect(page.getByRole(role, { name: label })).toBeVisible();
    await captureScreen(page, `tonight-${name}`);
  });

  test(`movie night ${name}`, async ({ device, page }) => {
    await device.openApp({ viewer: {}, path: '/movie-night' });
    await setNetwork(page, state);
    await startMovieNight(page);
    await expect(page.getByRole(role, { name: label })).toBeVisible();
    await captureScreen(page, `movie-night-${name}`);
  });
}

test('tonight without platforms', async ({ device, page }) => {
  await device.openApp({
    viewer: { profile: { platformIds: [] } },
    path: '/tonight',
  });
  await captureScreen(page, 'tonight-no-platforms');
});

test('movie night', async ({ device, page }) => {
  await device.openApp({ viewer: VIEWER, path: '/movie-night' });
  await page.getByRole('button', { name: 'Deal the cards' }).click();
  await captureScreen(page, 'movie-night-players-error');

  await page.getByRole('textbox', { name: 'Second player' }).fill('Sam');
  await captureScreen(page, 'movie-night-players');

  await startMovieNight(page);
  await playTurn(page, 'Maya', 'Yes');
  await playTurn(page, 'Sam', 'No');
  await expectTurn(page, 'Maya');
  await captureScreen(page, 'movie-night-card');

  await dragHorizontally(page.getByTestId('movie-night-card'), 85);
  await captureScreen(page, 'movie-night-dragging');
  await page.mouse.up();

  await playTurn(page, 'Maya', 'Yes');
  await playTurn(page, 'Sam', 'Yes');
  await expect(page.getByText('It’s a match')).toBeVisible();
  await captureScreen(page, 'movie-night-match');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Movie night' }).click();
  await captureScreen(page, 'movie-night-resume');
});

test('movie night with awkward titles', async ({ device, page }) => {
  let requestCount = 0;
  await rewriteSuggestions(page, 'movie-night', items =>
    ++requestCount === 1
      ? overrideTitles({ name: LONG_NAME }, MISSING_FIELDS)(items)
      : [],
  );
  await device.openApp({ viewer: VIEWER, path: '/movie-night' });
  await startMovieNight(page, LONG_PLAYER_NAME);
  await playTurn(page, 'Maya', 'Yes');
  await expectTurn(page, LONG_PLAYER_NAME);
  await captureScreen(page, 'movie-night-long-name');

  await playTurn(page, LONG_PLAYER_NAME, 'Yes');
  await expect(page.getByText('It’s a match')).toBeVisible();
  await captureScreen(page, 'movie-night-match-long-name');

  await page.getByRole('button', { name: 'Keep playing' }).click();
  await captureScreen(page, 'movie-night-missing-data');

  await playTurn(page, 'Maya', 'No');
  await playTurn(page, LONG_PLAYER_NAME, 'No');
  await expect(page.getByText('That’s the whole deck')).toBeVisible();
  await captureScreen(page, 'movie-night-exhausted');
});
