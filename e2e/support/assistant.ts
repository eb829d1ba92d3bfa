import { expect, type Locator, type Page } from '@playwright/test';

import type { ViewerSeed } from '../../dev/seedViewer';
import { openTab, pressButton } from './controls';
import type { Device } from './device';
import { setBillingState } from './fakes';

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function openAskAsSubscriber(
  device: Device,
  viewer: ViewerSeed = {},
): Promise<void> {
  await device.openApp({
    viewer,
    beforeRender: page => setBillingState(page, 'active'),
  });
  await openTab(device.page, 'Ask');
  await expect(getComposer(device.page)).toBeVisible();
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await pressButton(page, 'Send');
}

/** Sends `text`, and returns the reply once it is on screen. */
export async function askAssistant(page: Page, text: string): Promise<Locator> {
  const replies = page.getByTestId('assistant-message');
  const reply = replies.nth(await replies.count());
  await sendMessage(page, text);
  await expect(reply).toBeVisible();
  return reply;
}

/** Returns the names of the titles on the cards within `scope`, in order. */
export function getCardNames(scope: Locator | Page): Promise<string[]> {
  return scope
    .getByRole('button', { name: /^Skip: / })
    .evaluateAll(buttons =>
      buttons.map(button => button.ariaLabel?.replace('Skip: ', '') ?? ''),
    );
}
