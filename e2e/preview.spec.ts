import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 900 } });

test.beforeEach(({ device }) => device.page.goto(process.env.E2E_PREVIEW_URL));

test('a desktop window runs the app at the chosen phone size', async ({
  page,
}) => {
  const app = page.getByTitle('Nightreel app').contentFrame();

  await page.getByRole('radio', { name: '320x568' }).click();

  await expect
    .poll(() =>
      app
        .locator('body')
        .evaluate(() => [window.innerWidth, window.innerHeight]),
    )
    .toEqual([320, 568]);
});

test('the dev panel takes the app offline', async ({ page }) => {
  const app = page.getByTitle('Nightreel app').contentFrame();

  await app.locator('#system-bars').waitFor();
  await app.locator('body').evaluate(() => window.nightreelDev.seedViewer({}));

  await page
    .getByRole('radiogroup', { name: 'Connection', exact: true })
    .getByRole('radio', { name: 'offline' })
    .click();
  await app.getByRole('tab', { name: 'Browse' }).click();

  await expect(app.getByRole('button', { name: 'Try again' })).toBeVisible();
});
