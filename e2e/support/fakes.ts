import type { Page } from '@playwright/test';

import type { FakeAssistantService } from '../../dev/fakes/fakeAssistantService';
import type { FakeBilling } from '../../dev/fakes/fakeBilling';
import type { NetworkState } from '../../dev/simulatedNetwork';

export async function setNetworkState(
  page: Page,
  state: NetworkState,
): Promise<void> {
  await page.evaluate(
    value => window.nightreelDev.network.setState(value),
    state,
  );
}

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

/** Stops the app's clock at `time`: an ISO 8601 string or epoch milliseconds. The app is not told. */
export function setNow(page: Page, time: string | number): Promise<void> {
  return page.evaluate(
    value => window.nightreelDev.services.clock.setNow(new Date(value)),
    time,
  );
}

export function resumeApp(page: Page): Promise<void> {
  return page.evaluate(() => window.nightreelDev.services.resumeApp());
}
