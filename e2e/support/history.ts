import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { pressButton } from './controls';

/** Starts on Settings. */
export function openImport(page: Page): Promise<void> {
  return pressButton(page, /^Import your history/);
}

/** Starts on a fresh install. */
export async function openImportFromOnboarding(page: Page): Promise<void> {
  await pressButton(page, 'Get started');
  await page.getByRole('checkbox', { name: 'Netflix' }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Skip');
  await pressButton(page, /^Import from/);
}

export async function chooseFile(
  page: Page,
  name: string,
  content: string | Uint8Array,
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose (a|another) file/);
  // Windows gives a CSV file this type when Excel is installed.
  const mimeType = 'application/vnd.ms-excel';
  await (
    await chooser
  ).setFiles({ name, mimeType, buffer: Buffer.from(content) });
}

/** Presses an export row of Settings and returns the file's text. */
export async function exportFile(page: Page, name: RegExp): Promise<string> {
  const download = page.waitForEvent('download');
  await pressButton(page, name);
  return readFile(await (await download).path(), 'utf8');
}

export function readLibrary(page: Page) {
  return page.evaluate(async () => {
    const { library } = await window.nightreelDev.loadSession();
    const { watched, watchlist, dismissed } = library.state.getState();
    const readEntries = (entries: ReadonlyMap<string, object>) =>
      Object.fromEntries(
        [...entries].map(([id, entry]) => [
          id,
          { ...entry, records: undefined },
        ]),
      );
    return {
      watched: readEntries(watched),
      watchlist: readEntries(watchlist),
      dismissed: readEntries(dismissed),
    };
  });
}
