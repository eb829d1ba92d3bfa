import { expect, type Page } from '@playwright/test';

import { WEBDAV_TEST_LOGIN } from '../../dev/fakes/webDavTestLogin';
import type { NetworkState } from '../../dev/simulatedNetwork';
import type { WebDavLogin } from '../../src/domain/sync/syncConnection';

export async function setNetworkState(
  page: Page,
  state: NetworkState,
): Promise<void> {
  await page.evaluate(
    value => window.nightreelDev.network.setState(value),
    state,
  );
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function openCloudSync(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Cloud sync/ }).click();
}

export async function fillWebDavForm(
  page: Page,
  fields: Partial<WebDavLogin> = {},
): Promise<void> {
  const { url, username, password } = { ...WEBDAV_TEST_LOGIN, ...fields };
  await page.getByRole('tab', { name: 'WebDAV' }).click();
  await page.getByLabel('Server address').fill(url);
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password', { exact: true }).fill(password);
}

/** Connects WebDAV from Settings, and stays on the Cloud sync screen. */
export async function turnOnSync(
  page: Page,
  fields?: Partial<WebDavLogin>,
): Promise<void> {
  await openCloudSync(page);
  await fillWebDavForm(page, fields);
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
  await expect(page.getByRole('heading', { name: /^Synced/ })).toBeVisible();
}

/** Restores from WebDAV, starting on the first onboarding step. */
export async function restoreFromCloud(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Restore from your cloud' }).click();
  await fillWebDavForm(page);
  await page.getByRole('button', { name: 'Connect and restore' }).click();
}

/** Starts on Settings. */
export async function eraseAllData(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Erase my data' }).click();
  await page.getByRole('button', { name: 'Erase', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
}

export async function goBack(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}
