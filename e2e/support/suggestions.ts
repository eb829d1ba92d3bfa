import type { Page } from '@playwright/test';

import { pressButton, waitForRepeatWindow } from './controls';

export async function startMovieNight(
  page: Page,
  secondName = 'Sam',
): Promise<void> {
  await page.getByRole('textbox', { name: 'Second player' }).fill(secondName);
  await pressButton(page, /^Deal/);
}

export function waitForTurn(page: Page, playerName: string): Promise<void> {
  return page.getByRole('heading', { name: `${playerName}’s turn` }).waitFor();
}

/** Waits for the turn of `playerName`, then presses a button. */
export async function playTurn(
  page: Page,
  playerName: string,
  buttonName: 'Yes' | 'No' | 'Undo',
): Promise<void> {
  await waitForTurn(page, playerName);
  await waitForRepeatWindow(page);
  await pressButton(page, buttonName);
}
