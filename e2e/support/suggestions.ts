import { expect, type Page } from '@playwright/test';

import type { Suggestion } from '../../src/types/catalogue';

/** Rewrites the real server's response to `POST /recommendations/<name>`. */
export async function rewriteSuggestions(
  page: Page,
  name: 'tonight' | 'movie-night',
  rewrite: (items: Suggestion[]) => Suggestion[],
): Promise<void> {
  await page.route(`**/recommendations/${name}`, async route => {
    const response = await route.fetch();
    const { items } = await response.json();
    await route.fulfill({ response, json: { items: rewrite(items) } });
  });
}

export async function startMovieNight(
  page: Page,
  secondName = 'Sam',
): Promise<void> {
  await page.getByRole('textbox', { name: 'Second player' }).fill(secondName);
  await page.getByRole('button', { name: /^Deal/ }).click();
}

export function expectTurn(page: Page, playerName: string): Promise<void> {
  return expect(
    page.getByRole('heading', { name: `${playerName}’s turn` }),
  ).toBeVisible();
}

/** Waits for the turn of `playerName`, then presses a button. */
export async function playTurn(
  page: Page,
  playerName: string,
  buttonName: 'Yes' | 'No' | 'Undo',
): Promise<void> {
  await expectTurn(page, playerName);
  await page.getByRole('button', { name: buttonName, exact: true }).click();
}
