import { expect } from '@playwright/test';

import { captureScreen, LONG_NAME } from '../support/captureScreen';
import { dragHorizontally, pressButton } from '../support/controls';
import { setNetworkState } from '../support/fakes';
import { test } from '../support/fixtures';
import { rewriteItems } from '../support/requests';
import { waitForTurn, playTurn, startMovieNight } from '../support/suggestions';

const VIEWER = { watched: [{ titleId: 'spirited-away-2001', stars: 5 }] };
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

test('tonight', async ({ device, page }) => {
  await device.openApp({ viewer: VIEWER, path: '/tonight' });
  await expect(page.getByTestId('tonight-pick')).toBeVisible();
  await captureScreen(page, 'tonight');

  await setNetworkState(page, 'offline');
  await page.evaluate(async () => {
    const { queryClient } = await window.nightreelDev.loadSession();
    await queryClient.refetchQueries({ queryKey: ['recommendations'] });
  });
  await pressButton(page, 'Another');
  await captureScreen(page, 'tonight-offline');
});

test('tonight with awkward titles', async ({ device, page }) => {
  await rewriteItems(
    page,
    '**/recommendations/tonight',
    overrideTitles({ name: LONG_NAME }, MISSING_FIELDS),
  );
  await device.openApp({ viewer: VIEWER, path: '/tonight' });
  await expect(page.getByTestId('tonight-pick')).toBeVisible();
  await captureScreen(page, 'tonight-long-name');

  await pressButton(page, 'Another');
  await captureScreen(page, 'tonight-missing-data');

  await pressButton(page, 'Another');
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
      beforeRender: () => setNetworkState(page, state),
    });
    await expect(page.getByRole(role, { name: label })).toBeVisible();
    await captureScreen(page, `tonight-${name}`);
  });

  test(`movie night ${name}`, async ({ device, page }) => {
    await device.openApp({ viewer: {}, path: '/movie-night' });
    await setNetworkState(page, state);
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
  await pressButton(page, 'Deal the cards');
  await captureScreen(page, 'movie-night-players-error');

  await page.getByRole('textbox', { name: 'Second player' }).fill('Sam');
  await captureScreen(page, 'movie-night-players');

  await startMovieNight(page);
  await playTurn(page, 'Maya', 'Yes');
  await playTurn(page, 'Sam', 'No');
  await waitForTurn(page, 'Maya');
  await captureScreen(page, 'movie-night-card');

  await dragHorizontally(page.getByTestId('movie-night-card'), 85);
  await captureScreen(page, 'movie-night-dragging');
  await page.mouse.up();

  await playTurn(page, 'Maya', 'Yes');
  await playTurn(page, 'Sam', 'Yes');
  await expect(page.getByText('It’s a match')).toBeVisible();
  await captureScreen(page, 'movie-night-match');

  await pressButton(page, 'Close');
  await pressButton(page, 'Movie night');
  await captureScreen(page, 'movie-night-resume');
});

test('movie night with awkward titles', async ({ device, page }) => {
  let requestCount = 0;
  await rewriteItems(page, '**/recommendations/movie-night', items =>
    ++requestCount === 1
      ? overrideTitles({ name: LONG_NAME }, MISSING_FIELDS)(items)
      : [],
  );
  await device.openApp({ viewer: VIEWER, path: '/movie-night' });
  await startMovieNight(page, LONG_PLAYER_NAME);
  await playTurn(page, 'Maya', 'Yes');
  await waitForTurn(page, LONG_PLAYER_NAME);
  await captureScreen(page, 'movie-night-long-name');

  await playTurn(page, LONG_PLAYER_NAME, 'Yes');
  await expect(page.getByText('It’s a match')).toBeVisible();
  await captureScreen(page, 'movie-night-match-long-name');

  await pressButton(page, 'Keep playing');
  await captureScreen(page, 'movie-night-missing-data');

  await playTurn(page, 'Maya', 'No');
  await playTurn(page, LONG_PLAYER_NAME, 'No');
  await expect(page.getByText('That’s the whole deck')).toBeVisible();
  await captureScreen(page, 'movie-night-exhausted');
});
