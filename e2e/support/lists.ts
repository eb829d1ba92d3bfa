import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

import {
  getButton,
  goBack,
  openTab,
  pressButton,
  waitForRepeatWindow,
} from './controls';
import type { Device } from './device';

export const LISTS_PATH = '/library?segment=lists';

export async function openLists(page: Page): Promise<void> {
  await openTab(page, 'Library');
  await openTab(page, 'Lists');
}

export async function openPlatformValue(page: Page): Promise<void> {
  await openLists(page);
  await pressButton(page, /^Which platforms earn their price/);
}

/** Opens Your year, and removes its only viewing from a screen above it. */
export async function openEmptyYear({ openApp, page }: Device): Promise<void> {
  await openApp({
    viewer: { watched: [{ titleId: 'jaws-1975' }] },
    path: '/library?segment=watched',
  });
  await pressButton(page, /^Your viewing/);
  await pressButton(page, /^Steven Spielberg/);
  await pressButton(page, /^Jaws, 1975/);
  await pressButton(page, 'Watched');
  await pressButton(page, 'Remove this viewing');
  await getButton(page, 'Mark watched').waitFor();
  await goBack(page);
  await waitForRepeatWindow(page);
  await goBack(page);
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
