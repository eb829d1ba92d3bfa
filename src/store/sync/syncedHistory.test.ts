import { createMemoryCloud } from '../../../dev/fakes/fakeCloud';
import { buildTitle } from '../../../test/builders';
import { UNMATCHED_REVIEW_CSV } from '../../../test/history/historyFiles';
import { HISTORY_TITLES } from '../../../test/history/historyTitles';
import { createBackup, importFile } from '../../../test/history/importFile';
import {
  createConnectedDevice,
  createDevice,
  openTestDirectory,
  syncInOrder,
  TEST_CONNECTION,
} from '../../../test/sync/testDevice';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/time';
import { restoreBackup } from '../history/restoreBackup';
import { createLibraryActions } from '../library/libraryActions';
import { createListActions } from '../library/listActions';
import { updateProfile } from '../profile/viewer';

const ENTRY = { watchedOn: '2025-06-19', stars: 4.5, note: 'The cat lives.' };

let cloud, deviceA;

beforeEach(async () => {
  cloud = createMemoryCloud();
  deviceA = await createConnectedDevice(cloud);
  await deviceA.saveEntry('alien', ENTRY);
  await deviceA.saveEntry('jaws');
  await syncInOrder(deviceA);
});

async function connectDevice(device) {
  await device.engine.connectCloud(TEST_CONNECTION);
  await syncInOrder(deviceA, device);
}

test('an import on a second phone leaves the first phone’s stars, note and date', async () => {
  const deviceB = await createDevice(cloud, { titles: HISTORY_TITLES });
  deviceB.setClockOffset(DAY_MS);
  await importFile(deviceB.session, 'Title,Date\nAlien,6/19/25');

  await connectDevice(deviceB);

  for (const device of [deviceA, deviceB]) {
    expect(device.getJournal().get('alien')).toMatchObject({
      ...ENTRY,
      viewings: [ENTRY],
    });
  }
});

test('an import on a second phone does not bring back what the first removed from it', async () => {
  await importFile(deviceA.session, UNMATCHED_REVIEW_CSV);
  const [titleKey] = deviceA.session.library.state
    .getState()
    .unmatched.watched.keys();
  await createLibraryActions(deviceA.session).removeWatchedEntry(titleKey);
  await syncInOrder(deviceA);
  const deviceB = await createDevice(cloud);
  deviceB.setClockOffset(DAY_MS);
  await importFile(deviceB.session, UNMATCHED_REVIEW_CSV);

  await connectDevice(deviceB);

  expect(deviceB.session.library.state.getState().unmatched.watched.size).toBe(
    0,
  );
});

test('edits and deletions since a restored backup win', async () => {
  const backup = await createBackup(deviceA.session);
  await deviceA.saveEntry('alien', { ...ENTRY, note: 'Newer' });
  await deviceA.deleteEntry('jaws');
  await updateProfile(deviceA.session, () => ({ firstName: 'Newer' }));
  await syncInOrder(deviceA);
  const deviceB = await createDevice(cloud, { profile: null });
  deviceB.setClockOffset(30 * DAY_MS);
  await restoreBackup(deviceB.session, backup, { includesPreferences: true });

  await connectDevice(deviceB);

  for (const device of [deviceA, deviceB]) {
    expect([...device.getJournal()]).toMatchObject([
      ['alien', { note: 'Newer' }],
    ]);
    expect(device.getProfile().firstName).toBe('Newer');
  }
});

test('settings restored on a synced phone stay after the next sync', async () => {
  const other = await createDevice(cloud, { profile: null });
  other.setClockOffset(DAY_MS);
  await updateProfile(other.session, () => ({ firstName: 'Restored' }));

  await restoreBackup(deviceA.session, await createBackup(other.session), {
    includesPreferences: true,
  });
  await syncInOrder(deviceA, deviceA);

  expect(deviceA.getProfile().firstName).toBe('Restored');
});

test('a note and stars changed on two devices at once both stay', async () => {
  const deviceB = await createConnectedDevice(cloud);
  await deviceA.saveEntry('alien', { ...ENTRY, note: 'From A' });
  await deviceB.saveEntry('alien', { ...ENTRY, stars: 2 });

  await syncInOrder(deviceA, deviceB, deviceA);

  expect(deviceA.getJournal().get('alien')).toMatchObject({
    note: 'From A',
    stars: 2,
  });
});

test('progress, lists, prices and regional platforms sync', async () => {
  const actions = {
    ...createLibraryActions(deviceA.session),
    ...createListActions(deviceA.session),
  };
  const preferences = {
    monthlyPrices: { GB: { netflix: 12.99 } },
    regionSelections: { US: { platformIds: ['hulu'], bundleRoute: false } },
  };
  await actions.setProgress(
    buildTitle({ name: 'Dark' }),
    { episode: { season: 2, number: 3 }, seasonLengths: { 1: 10 } },
    'Saved',
  );
  await actions.createList('Sundays', buildTitle());
  await updateProfile(deviceA.session, () => preferences);
  await syncInOrder(deviceA);

  const deviceB = await createConnectedDevice(cloud);

  expect(deviceB.session.library.state.getState()).toEqual(
    deviceA.session.library.state.getState(),
  );
  expect(deviceB.getProfile()).toMatchObject(preferences);
});

describe('an erase marker that the first listing lacks', () => {
  test.each([
    ['a month', 30 * DAY_MS],
    ['a minute', MINUTE_MS],
    ['a minute, by a clock that is an hour slower', -HOUR_MS],
  ])(
    'erases nothing on a device that connected after it by %s',
    async (_, clockOffsetMs) => {
      const deviceB = await createDevice(cloud);
      await deviceB.saveEntry('heat');
      await deviceA.eraseAllData();
      deviceB.setClockOffset(clockOffsetMs);
      const listFiles = jest
        .spyOn(openTestDirectory(cloud), 'listFiles')
        .mockResolvedValue([]);
      await deviceB.engine.connectCloud(TEST_CONNECTION);
      listFiles.mockRestore();

      await syncInOrder(deviceB);

      expect(deviceB.getTitleIds()).toEqual(['heat']);
    },
  );
});

test('an erase by a slower clock, just after a device connected, reaches it', async () => {
  const deviceB = await createDevice(cloud);
  deviceB.setClockOffset(HOUR_MS);
  await deviceB.engine.connectCloud(TEST_CONNECTION);

  await deviceA.eraseAllData();
  await syncInOrder(deviceB);

  expect(deviceB.getTitleIds()).toEqual([]);
});
