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

/** Sets a youngest viewer's age of 10 or less, where none is set. */
export async function setViewerAge(page: Page, age: number): Promise<void> {
  await pressButton(page, 'Set an age');
  await waitForRepeatWindow(page);
  for (let shownAge = 10; shownAge > age; shownAge--) {
    await pressButton(page, 'Younger');
  }
  await page.getByText(`Nothing rated over ${age}`).waitFor();
}
