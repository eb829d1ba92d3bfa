import { expect } from '@playwright/test';

import {
  buildZip,
  LETTERBOXD_FILES,
  NETFLIX_CSV,
} from '../test/history/historyFiles';
import { openTab, pressButton } from './support/controls';
import { test } from './support/fixtures';
import {
  chooseFile,
  exportFile,
  openImport,
  openImportFromOnboarding,
  readLibrary,
} from './support/history';
import { getTitleRow, openWatchedTab } from './support/library';

const EMPTY_LIBRARY = { watched: {}, watchlist: {}, dismissed: {} };
const UNKNOWN_CSV = 'Item,Price\nPopcorn,4';

test.describe('a Letterboxd ZIP', () => {
  async function chooseZip(page) {
    await chooseFile(page, 'letterboxd.zip', buildZip(LETTERBOXD_FILES));
  }

  async function importZip(page) {
    await chooseZip(page);
    await pressButton(page, 'Import all 15');
    await page.getByText('7 titles imported').waitFor();
  }

  test.beforeEach(async ({ device, page }) => {
    await device.openApp({ viewer: {}, path: '/settings' });
    await openImport(page);
  });

  test('is reviewed before anything is stored', async ({ page }) => {
    await chooseZip(page);

    await expect(page.getByTestId('import-summary')).toContainText(
      '15 rows, none lost',
    );
    expect(await readLibrary(page)).toEqual(EMPTY_LIBRARY);
  });

  test('is matched without sending notes, stars or dates', async ({ page }) => {
    const request = page.waitForRequest('**/titles/matches');

    await chooseZip(page);

    expect((await request).postData()).not.toMatch(/cat lives|3\.5|\d{4}-\d\d/);
  });

  test('is imported with its stars and dates', async ({ page }) => {
    await importZip(page);

    expect((await readLibrary(page)).watched['alien-1979']).toMatchObject({
      stars: 3.5,
      watchedOn: '2023-10-31',
    });
  });

  test('keeps an unmatched title after a restart', async ({ device, page }) => {
    await importZip(page);

    await device.restartApp();
    await openTab(page, 'Library');
    await openWatchedTab(page);

    await expect(getTitleRow(page, 'The Lantern Keeper')).toContainText(
      'Imported',
    );
  });

  test('is undone after a restart', async ({ device, page }) => {
    await importZip(page);

    await device.restartApp();
    await openTab(page, 'Settings');
    await openImport(page);
    await pressButton(page, /^Undo import/);
    await pressButton(page, 'Undo');

    await expect.poll(() => readLibrary(page)).toEqual(EMPTY_LIBRARY);
  });
});

test('imports a Netflix history during onboarding, with a choice', async ({
  device,
  page,
}) => {
  await device.openApp();
  await openImportFromOnboarding(page);
  await chooseFile(page, 'NetflixViewingHistory.csv', NETFLIX_CSV);
  await pressButton(page, /^Dune · 1984/);
  await pressButton(page, 'Import 6');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Show my Home');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect(Object.keys((await readLibrary(page)).watched)).toEqual([
    'dune-part-two-2024',
    'dune-1984',
  ]);
});

test('export, erase and import give back the same library', async ({
  device,
  page,
}) => {
  await device.openApp({
    viewer: {
      watched: [{ titleId: 'alien-1979', stars: 5, note: '=Ripley, "é"' }],
      watchlist: [{ titleId: 'dune-2021', alertOn: true }],
      dismissed: [{ titleId: 'cats-2019' }],
    },
    path: '/settings',
  });
  const expected = await readLibrary(page);
  const backup = await exportFile(page, /^Export a backup/);
  await pressButton(page, 'Erase my data');
  await pressButton(page, 'Erase');

  await openImportFromOnboarding(page);
  await chooseFile(page, 'backup.json', backup);
  await pressButton(page, 'Restore');

  await openTab(page, 'Settings');
  await expect(page.getByText('Maya')).toBeVisible();
  expect(await readLibrary(page)).toEqual(expected);
});

test('names the cause of a rejected file and changes nothing', async ({
  device,
  page,
}) => {
  await device.openApp({ viewer: {}, path: '/settings' });
  await openImport(page);

  await chooseFile(page, 'export', UNKNOWN_CSV);

  await expect(page.getByText('That isn’t a history we know')).toBeVisible();
  expect(await readLibrary(page)).toEqual(EMPTY_LIBRARY);
});

test('names the cause of a second rejected file, a truncated ZIP', async ({
  device,
  page,
}) => {
  await device.openApp({ viewer: {}, path: '/settings' });
  await openImport(page);
  await chooseFile(page, 'export', UNKNOWN_CSV);
  await page.getByText('That isn’t a history we know').waitFor();

  await chooseFile(page, 'export', buildZip(LETTERBOXD_FILES).slice(0, 400));

  await expect(page.getByText('We can’t open that ZIP')).toBeVisible();
  expect(await readLibrary(page)).toEqual(EMPTY_LIBRARY);
});
