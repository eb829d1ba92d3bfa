import { expect } from '@playwright/test';

import {
  getButton,
  goBack,
  openTab,
  pressButton,
  waitForRepeatWindow,
} from './support/controls';
import { setNetworkState } from './support/fakes';
import { test } from './support/fixtures';
import { exportFile } from './support/history';
import { getTitleRow, openWatchedTab, saveRating } from './support/library';
import {
  LISTS_PATH,
  openEmptyYear,
  openLists,
  openPlatformValue,
  readSharedFile,
} from './support/lists';
import { eraseAllData, restoreFromCloud, turnOnSync } from './support/sync';

const LISTS = [
  {
    name: 'Lights off',
    titleIds: ['alien-1979', 'jaws-1975', 'paddington-2-2017'],
  },
  { name: 'Date night', titleIds: [] },
];

async function saveText(page, label, text, buttonName) {
  await page.getByLabel(label, { exact: true }).fill(text);
  await pressButton(page, buttonName);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await waitForRepeatWindow(page);
}

test('a list is created offline from a title’s page, and survives a restart', async ({
  device,
  page,
}) => {
  await device.openApp({ viewer: {}, path: '/titles/paddington-2-2017' });
  await expect(getButton(page, 'Add to a list')).toBeVisible();
  await setNetworkState(page, 'offline');
  await pressButton(page, 'Add to a list');
  await saveText(page, 'List name', 'Big screen', 'Create list');
  await expect(getButton(page, 'Add to a list, in 1 list')).toBeVisible();

  await device.restartApp({
    beforeRender: () => setNetworkState(page, 'offline'),
  });
  await openLists(page);
  await pressButton(page, 'Big screen, 1 title, 1 on your platforms');
  await expect(getTitleRow(page, 'Paddington 2')).toBeVisible();
});

test('a title’s page adds it to a list, removes it from another and starts a third', async ({
  device,
  page,
}) => {
  await device.openApp({
    viewer: { lists: LISTS },
    path: '/titles/paddington-2-2017',
  });
  await pressButton(page, /^Add to a list/);
  await page.getByRole('checkbox', { name: 'Date night' }).dblclick();
  await page.getByRole('checkbox', { name: 'Lights off' }).click();
  await pressButton(page, 'New list');
  await saveText(page, 'List name', 'Bears', 'Create list');
  await goBack(page);
  await openLists(page);

  await expect(page.getByTestId('list-card')).toContainText([
    'Lights off2 titles',
    'Date night1 title',
    'Bears1 title',
  ]);
});

test('lists are reordered, renamed and deleted, with Undo', async ({
  device,
  page,
}) => {
  const cards = page.getByTestId('list-card');
  await device.openApp({ viewer: { lists: LISTS }, path: LISTS_PATH });
  await pressButton(page, 'Reorder lists');
  await pressButton(page, 'Move Date night up');
  await pressButton(page, 'Done');
  await expect(cards).toContainText(['Date night', 'Lights off']);

  await pressButton(page, /^Lights off/);
  await pressButton(page, 'List options');
  await pressButton(page, 'Rename');
  await saveText(page, 'List name', 'Monsters', 'Save name');
  await pressButton(page, 'List options');
  await pressButton(page, 'Delete list');
  await expect(cards).toHaveCount(1);

  await waitForRepeatWindow(page);
  await pressButton(page, 'Undo');
  await expect(cards).toContainText(['Date night', 'Monsters3 titles']);
});

test('a list’s titles are added, moved and removed on its screen', async ({
  device,
  page,
}) => {
  const rows = page.getByTestId('list-screen').getByTestId('title-row');
  await device.openApp({ viewer: { lists: LISTS }, path: LISTS_PATH });
  await pressButton(page, /^Lights off/);
  await pressButton(page, 'Add a title');
  await page.getByRole('searchbox').fill('heat');
  await pressButton(page, /^Heat · 1995/);
  await pressButton(page, 'Options for Jaws');
  await pressButton(page, 'Remove from list');
  await pressButton(page, 'Options for Heat');
  await pressButton(page, 'Move to top');
  await expect(rows).toHaveCount(3);

  const text = String(await readSharedFile(page, 'Share list'));
  expect(text).toMatch(
    /^Lights off\n\n1\. Heat \(1995\).*\n2\. Alien \(1979\).*\n3\. Paddington 2 \(2017\) · Watch on /,
  );
});

test.describe('synced lists and prices', () => {
  test.beforeEach(async ({ device, page }) => {
    await device.openApp({
      viewer: { lists: LISTS, watchlist: [{ titleId: 'paddington-2-2017' }] },
    });
    await openPlatformValue(page);
    await pressButton(page, 'Netflix: Add its price');
    await saveText(page, 'Price a month', '12,99', 'Save price');
    await page.getByText('Your prices: £12.99 a month').waitFor();
    await goBack(page);
    await turnOnSync(page);
    await goBack(page);
  });

  test('a list reaches a second device', async ({ secondDevice }) => {
    await secondDevice.openApp();
    await restoreFromCloud(secondDevice.page);
    await openLists(secondDevice.page);

    await expect(
      getButton(secondDevice.page, /^Lights off, 3 titles/),
    ).toBeVisible();
  });

  test('a price reaches a second device', async ({ secondDevice }) => {
    await secondDevice.openApp();
    await restoreFromCloud(secondDevice.page);
    await openPlatformValue(secondDevice.page);

    await expect(
      getButton(secondDevice.page, /^Netflix: £12\.99 a month/),
    ).toBeVisible();
  });

  test('are exported', async ({ page }) => {
    const spreadsheet = await exportFile(page, /^Export a spreadsheet/);
    const backup = await exportFile(page, /^Export a backup/);

    expect(spreadsheet).toContain('Lights off');
    expect(backup).toMatch(/12\.99.*Lights off/s);
  });

  test('are erased', async ({ device, page }) => {
    await eraseAllData(page);
    await device.openApp({ viewer: {}, path: LISTS_PATH });

    await expect(page.getByText('A list for every mood')).toBeVisible();
  });
});

test('a title is shared as text with where to watch', async ({
  device,
  page,
}) => {
  await device.openApp({ viewer: {}, path: '/titles/paddington-2-2017' });

  expect(String(await readSharedFile(page, 'Share'))).toMatch(
    /^Paddington 2 \(2017\)\n.*Watch on .*\nhttps:/s,
  );
});

test('Your year charts only the platforms that were chosen, and is shared as an image', async ({
  device,
  page,
}) => {
  await device.openApp({
    viewer: {
      watchlist: [{ titleId: 'paddington-2-2017' }, { titleId: 'jaws-1975' }],
    },
    path: '/library',
  });
  for (const [name, platformName] of [
    ['Paddington 2', 'Netflix'],
    ['Jaws', 'Not set, selected'],
  ]) {
    await getTitleRow(page, name).click();
    await pressButton(page, 'Mark watched');
    await pressButton(page, /^Platform/);
    await pressButton(page, platformName);
    await saveRating(page, 4);
    await goBack(page);
  }
  await openWatchedTab(page);
  await pressButton(page, 'Your year, 2 titles · 4 hours');
  await expect(page.getByTestId('platforms-chart')).toHaveText(
    /^Platforms.?Netflix1$/,
  );

  const image = await readSharedFile(page, 'Share your year');
  expect(image.toString('latin1', 1, 4)).toBe('PNG');
  expect(image.readUInt32BE(16)).toBe(page.viewportSize().width);
});

test('a director of Your year opens their page', async ({ device, page }) => {
  await device.openApp({
    viewer: { watched: [{ titleId: 'jaws-1975' }] },
    path: '/library?segment=watched',
  });
  await pressButton(page, /^Your viewing, 1 title/);
  await pressButton(page, 'Steven Spielberg, 1 title');

  await expect(
    page.getByRole('heading', { name: 'Steven Spielberg' }),
  ).toBeVisible();
});

test('Your year without viewings leads to Browse', async ({ device, page }) => {
  await openEmptyYear(device);
  await page.getByText('Nothing to add up yet').waitFor();

  await pressButton(page, 'Browse titles');

  await expect(page.getByRole('heading', { name: 'Browse' })).toBeVisible();
});

test('the Library has a segment for series in progress', async ({
  device,
  page,
}) => {
  await device.openApp({
    viewer: {
      progress: [{ titleId: 'dark-2017', episode: { season: 1, number: 2 } }],
    },
    path: '/library',
  });
  await openTab(page, 'Watching');

  await expect(getTitleRow(page, 'Dark')).toBeVisible();
});
