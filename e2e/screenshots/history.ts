import { expect } from '@playwright/test';

import {
  buildZip,
  LETTERBOXD_FILES,
  NETFLIX_ACTIVITY_CSV,
  NETFLIX_CSV,
  WATCHED_CSV,
} from '../../test/history/historyFiles';
import { captureScreen } from '../support/captureScreen';
import { goBack, pressButton, waitForRepeatWindow } from '../support/controls';
import { setNetworkState } from '../support/fakes';
import { test } from '../support/fixtures';
import {
  chooseFile,
  exportFile,
  openImport,
  openImportFromOnboarding,
} from '../support/history';
import { holdRequests } from '../support/requests';

const ARCHIVE = buildZip({
  ...LETTERBOXD_FILES,
  'watched.csv': `${WATCHED_CSV}2024-03-05,The Phantom of the Opera at the Royal Albert Hall,2011,
2024-03-06,Dune,,
2024-03-07,Jaws,1975,
2024-03-08,Heat,1996,
2024-03-09,Parasite,2019,
2024-03-10,Night of the Day of the Dawn of the Son of the Bride of the Return,1991,
2024-03-11,Rocky,next year,
`,
});

test('import', async ({ device, page }) => {
  await device.openApp({
    viewer: { watched: [{ titleId: 'parasite-2019', stars: 5 }] },
    path: '/settings',
  });
  await page.getByText('Erase my data').scrollIntoViewIfNeeded();
  await captureScreen(page, 'history-settings-rows');
  await openImport(page);
  await captureScreen(page, 'history-start');

  await chooseFile(page, 'letterboxd.zip', ARCHIVE);
  await expect(page.getByTestId('import-review')).toBeVisible();
  await captureScreen(page, 'history-review');
  await pressButton(page, 'More options for Dune');
  await captureScreen(page, 'history-choice');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Dune · 1984/ })
    .click();
  await waitForRepeatWindow(page);
  await pressButton(page, 'See all: Kept without a match');
  await captureScreen(page, 'history-unmatched');
  await pressButton(page, 'Find The Lantern Keeper');
  await page.getByRole('searchbox').fill('the');
  await captureScreen(page, 'history-search');
  await pressButton(page, 'Close');
  await pressButton(page, 'Show less');
  await pressButton(page, 'See all: Matched');
  await captureScreen(page, 'history-matched');
  await goBack(page);
  await captureScreen(page, 'history-leave');
  await pressButton(page, 'Stay');

  await pressButton(page, /^Import (all )?\d/);
  await expect(page.getByText(/titles imported/)).toBeVisible();
  await captureScreen(page, 'history-done');
  await pressButton(page, 'Import another file');
  await captureScreen(page, 'history-start-after-import');
  await pressButton(page, /^Undo import/);
  await captureScreen(page, 'history-undo');
});

test('questions, progress and errors', async ({ device, page }) => {
  await device.openApp();
  await openImportFromOnboarding(page);
  await chooseFile(page, 'letterboxd.zip', ARCHIVE.slice(0, 400));
  await expect(page.getByText('We can’t open that ZIP')).toBeVisible();
  await captureScreen(page, 'history-rejected');

  await chooseFile(page, 'films.csv', WATCHED_CSV);
  await expect(page.getByText('Which list is this?')).toBeVisible();
  await captureScreen(page, 'history-list-question');

  await goBack(page);
  await captureScreen(page, 'history-onboarding-offer');
  await pressButton(page, /^Import from/);
  await chooseFile(page, 'netflix.csv', NETFLIX_CSV.replace('6/19', '6/9'));
  await expect(page.getByText('When was 6/9/25?')).toBeVisible();
  await captureScreen(page, 'history-date-question');

  await setNetworkState(page, 'offline');
  await pressButton(page, /^9 June/);
  await expect(page.getByText(/carry on from here/)).toBeVisible();
  await captureScreen(page, 'history-offline');

  await setNetworkState(page, 'online');
  await holdRequests(page, '**/titles/matches');
  await pressButton(page, 'Try again');
  await captureScreen(page, 'history-progress');
});

test('Netflix account', async ({ device, page }) => {
  await device.openApp({ viewer: {}, path: '/settings' });
  await openImport(page);
  await chooseFile(page, 'ViewingActivity.csv', NETFLIX_ACTIVITY_CSV);
  await expect(page.getByText('Which profile is yours?')).toBeVisible();
  await captureScreen(page, 'history-profile-question');

  await pressButton(page, 'Maya');
  await expect(page.getByTestId('import-review')).toBeVisible();
  await captureScreen(page, 'history-review-netflix');
});

test('backup', async ({ device, page }) => {
  await device.openApp({
    viewer: { watchlist: [{ titleId: 'dune-2021' }, { titleId: 'jaws-1975' }] },
    path: '/settings',
  });
  const backup = await exportFile(page, /^Export a backup/);
  await openImport(page);
  await chooseFile(page, 'backup.json', backup);
  await expect(page.getByText('In this backup')).toBeVisible();
  await captureScreen(page, 'history-backup');
});
