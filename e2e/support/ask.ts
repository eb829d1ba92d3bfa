import { expect, type Locator, type Page } from '@playwright/test';

import type { FakeAssistantService } from '../../dev/fakes/fakeAssistantService';
import type { FakeBilling } from '../../dev/fakes/fakeBilling';
import type { ViewerSeed } from '../../dev/seedViewer';
import type { Device } from './device';

export async function setBillingState(
  page: Page,
  state: Parameters<FakeBilling['setState']>[0],
): Promise<void> {
  await page.evaluate(
    value => window.nightreelDev.services.billing.setState(value),
    state,
  );
}

/** Replaces the server's engine with the fake assistant in `mode`. */
export async function selectFakeAssistant(
  page: Page,
  mode: Parameters<FakeAssistantService['setMode']>[0],
): Promise<void> {
  await page.evaluate(value => {
    const { assistant } = window.nightreelDev.switches;
    assistant.setMode('fake');
    assistant.fake.setMode(value);
  }, mode);
}

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function openAskTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Ask' }).click();
}

export async function openAskAsSubscriber(
  device: Device,
  viewer: ViewerSeed = {},
): Promise<void> {
  await device.openApp({
    viewer,
    beforeRender: page => setBillingState(page, 'active'),
  });
  await openAskTab(device.page);
  await expect(getComposer(device.page)).toBeVisible();
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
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
