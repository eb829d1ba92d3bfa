import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

import { openTab, pressButton } from './controls';

export const LISTS_PATH = '/library?segment=lists';

export async function openLists(page: Page): Promise<void> {
  await openTab(page, 'Library');
  await openTab(page, 'Lists');
}

export async function openPlatformValue(page: Page): Promise<void> {
  await openLists(page);
  await pressButton(page, /^Which platforms earn their price/);
}

/** Presses a share button, and returns what the preview's share sheet downloads. */
export async function readSharedFile(
  page: Page,
  buttonName: string | RegExp,
): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await download).path());
}
