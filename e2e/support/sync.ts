import { expect, type Page } from '@playwright/test';

import { WEBDAV_TEST_LOGIN } from '../../dev/fakes/webDavTestLogin';
import type { WebDavLogin } from '../../src/domain/sync/syncConnection';
import { getButton, openTab, pressButton } from './controls';

export async function openCloudSync(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, /^Cloud sync/);
}

export async function fillWebDavForm(
  page: Page,
  fields: Partial<WebDavLogin> = {},
): Promise<void> {
  const { url, username, password } = { ...WEBDAV_TEST_LOGIN, ...fields };
  await openTab(page, 'WebDAV');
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
  await pressButton(page, 'Connect');
  await expect(page.getByRole('heading', { name: /^Synced/ })).toBeVisible();
}

/** Restores from WebDAV, starting on the first onboarding step. */
export async function restoreFromCloud(page: Page): Promise<void> {
  await pressButton(page, 'Restore from your cloud');
  await fillWebDavForm(page);
  await pressButton(page, 'Connect and restore');
}

/** Starts on Settings. */
export async function eraseAllData(page: Page): Promise<void> {
  await pressButton(page, 'Erase my data');
  await pressButton(page, 'Erase');
  await expect(getButton(page, 'Get started')).toBeVisible();
}
