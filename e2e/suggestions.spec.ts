import { expect } from '@playwright/test';

import { getButton, pressButton, swipeHorizontally } from './support/controls';
import { setNetworkState } from './support/fakes';
import { test } from './support/fixtures';
import { waitForTurn, playTurn, startMovieNight } from './support/suggestions';

function getCardName(page) {
  return page.getByTestId('movie-night-name');
}

function getSavedGame(page) {
  return page.evaluate(async () => {
    const { settings } = await window.nightreelDev.loadSession();
    return JSON.parse(settings.state.getState().get('viewer.movieNight'));
  });
}

async function openGame(device) {
  await device.openApp({ viewer: {} });
  await pressButton(device.page, 'Movie night');
  await startMovieNight(device.page);
  await waitForTurn(device.page, 'Maya');
}

test('check 9: Undo removes the choice and returns the same card', async ({
  device,
  page,
}) => {
  await openGame(device);
  const cardName = await getCardName(page).innerText();

  await playTurn(page, 'Maya', 'Yes');
  await playTurn(page, 'Sam', 'Undo');

  await waitForTurn(page, 'Maya');
  await expect(getCardName(page)).toHaveText(cardName);
  await expect(page.getByTestId('movie-night-card')).toBeInViewport({
    ratio: 0.99,
  });
  expect((await getSavedGame(page)).choices).toEqual([]);
});

test('two swipes to the right make a match, across a restart', async ({
  device,
  page,
}) => {
  await openGame(device);
  await swipeHorizontally(page.getByTestId('movie-night-card'), 150);
  await waitForTurn(page, 'Sam');

  await device.restartApp();
  await pressButton(page, 'Movie night');
  await pressButton(page, /^Resume your game/);
  await swipeHorizontally(page.getByTestId('movie-night-card'), 150);
  await expect(page.getByText('It’s a match')).toBeVisible();
});

test('a double tap does not answer for the next player', async ({
  device,
  page,
}) => {
  await openGame(device);
  await getButton(page, 'Yes').click();
  await page.waitForTimeout(330);
  await getButton(page, 'Yes').click();
  await playTurn(page, 'Sam', 'No');
  await expect(page.getByText('2 / 20')).toBeVisible();
});

test('Undo on the first card of a fresh batch returns the twentieth card', async ({
  device,
  page,
}) => {
  await openGame(device);
  const cardNames = [];
  while (cardNames.length < 20) {
    await playTurn(page, 'Maya', 'No');
    await waitForTurn(page, 'Sam');
    cardNames.push(await getCardName(page).innerText());
    await playTurn(page, 'Sam', 'No');
  }
  await page.getByText('1 / 20', { exact: true }).waitFor();

  await playTurn(page, 'Maya', 'Undo');
  await waitForTurn(page, 'Sam');
  await expect(getCardName(page)).toHaveText(cardNames[19]);
});

test('a second game with the same players has a different order', async ({
  device,
  page,
}) => {
  await openGame(device);
  const firstGame = await getSavedGame(page);

  await pressButton(page, 'Close');
  await pressButton(page, 'Movie night');
  await startMovieNight(page);
  await waitForTurn(page, 'Maya');
  expect((await getSavedGame(page)).batches).not.toEqual(firstGame.batches);
});

test('Tonight works offline after a restart', async ({ device, page }) => {
  await device.openApp({ viewer: {}, path: '/tonight' });
  const pickName = page.getByTestId('tonight-name');
  const shownNames = [await pickName.innerText()];
  const readQueryCache = () =>
    page.evaluate(async () => {
      const { database } = await window.nightreelDev.loadSession();
      const rows = await database.selectRows('SELECT * FROM query_cache');
      return JSON.stringify(rows);
    });
  await expect.poll(readQueryCache).toContain('score');

  await device.restartApp({
    beforeRender: () => setNetworkState(page, 'offline'),
  });
  await pressButton(page, 'Tonight');
  shownNames.push(await pickName.innerText());
  await pressButton(page, 'Another');
  shownNames.push(await pickName.innerText());
  expect(new Set(shownNames).size).toBe(3);
});
