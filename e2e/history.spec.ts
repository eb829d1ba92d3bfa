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

test('imports a Letterboxd ZIP, and undoes it after a restart', async ({
  device,
  page,
}) => {
  await device.openApp({ viewer: {}, path: '/settings' });
  await openImport(page);
  const request = page.waitForRequest('**/titles/matches');
  await chooseFile(page, 'letterboxd.zip', buildZip(LETTERBOXD_FILES));

  await expect(page.getByTestId('import-summary')).toContainText(
    '15 rows, none lost',
  );
  expect((await request).postData()).not.toMatch(/cat lives|3\.5|\d{4}-\d\d/);
  expect(await readLibrary(page)).toEqual(EMPTY_LIBRARY);

  await pressButton(page, 'Import all 15');
  await expect(page.getByText('7 titles imported')).toBeVisible();
  expect((await readLibrary(page)).watched['alien-1979']).toMatchObject({
    stars: 3.5,
    watchedOn: '2023-10-31',
  });

  await device.restartApp();
  await openTab(page, 'Library');
  await openWatchedTab(page);
  await expect(getTitleRow(page, 'The Lantern Keeper')).toContainText(
    'Imported',
  );
  await openTab(page, 'Settings');
  await openImport(page);
  await pressButton(page, /^Undo import/);
  await pressButton(page, 'Undo');
  await expect.poll(() => readLibrary(page)).toEqual(EMPTY_LIBRARY);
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

  for (const [content, message] of [
    ['Item,Price\nPopcorn,4', 'That isn’t a history we know'],
    [buildZip(LETTERBOXD_FILES).slice(0, 400), 'We can’t open that ZIP'],
  ] as const) {
    await chooseFile(page, 'export', content);
    await expect(page.getByText(message)).toBeVisible();
  }
  expect(await readLibrary(page)).toEqual(EMPTY_LIBRARY);
});
