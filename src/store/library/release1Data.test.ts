import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createMemoryCloud } from '../../../dev/fakes/fakeCloud';
import { TEST_CITY } from '../../../test/builders';
import {
  createTestSession,
  loadViewerSession,
} from '../../../test/createTestSession';
import { HISTORY_TITLES } from '../../../test/history/historyTitles';
import { importFile } from '../../../test/history/importFile';
import { createMemorySettingsStorage } from '../../../test/memorySettingsStorage';
import { createSqlJsDriver } from '../../../test/sqlJsDriver';
import {
  createConnectedDevice,
  openTestDirectory,
} from '../../../test/sync/testDevice';
import { selectConversation } from '../../database/conversations';
import { selectDigests } from '../../database/digests';
import { parseBackup } from '../../domain/history/backup';
import {
  parseDeviceFile,
  serializeDeviceFile,
} from '../../domain/sync/deviceFile';
import { mergeRecords } from '../../domain/sync/merge';
import { digestSetting } from '../digest/digestSettings';
import { restoreBackup } from '../history/restoreBackup';
import { citySetting } from '../profile/profileSettings';
import { getProfile } from '../profile/viewer';
import { syncStateSetting } from '../sync/syncSettings';
import { journalSortSetting } from './librarySettings';
import { relinkTitles } from './relinkTitles';

function readFixture(name) {
  return readFileSync(
    path.join(__dirname, '../../../test/fixtures/release-1.0', name),
  );
}

function expectReleasedLibrary(session) {
  const { watched, watchlist, dismissed } = session.library.state.getState();
  expect(Object.fromEntries(watched)).toEqual({
    alien: expect.objectContaining({
      watchedOn: '2026-10-31',
      stars: 4,
      note: 'The "cat" lives.\n千尋 🍿',
    }),
    amelie: expect.objectContaining({ watchedOn: null, stars: 4, note: null }),
    'fargo-film': expect.objectContaining({
      watchedOn: '2025-01-02',
      stars: null,
      note: 'Not cached',
    }),
    jaws: expect.objectContaining({ watchedOn: null, stars: 5, note: null }),
  });
  expect(Object.fromEntries(watchlist)).toMatchObject({
    alien: { alertOn: false },
    'dune-2021': { alertOn: true },
  });
  expect([...dismissed.keys()]).toEqual(['breaking-bad']);
  expect(getProfile(session)).toMatchObject({
    firstName: 'Maya',
    platformIds: ['netflix', 'prime-video'],
    bundleRoute: true,
  });
}

async function expectReleasedChatAndDigest({ database, settings }) {
  expect((await selectConversation(database, 'chat-1')).messages).toHaveLength(
    2,
  );
  expect(await selectDigests(database)).toMatchObject([{ date: '2026-11-25' }]);
  expect(settings.getValue(digestSetting)).toEqual({
    hour: 20,
    minute: 30,
    frequency: 'daily',
  });
  expect(settings.getValue(journalSortSetting)).toBe('stars');
}

async function openReleasedInstallation() {
  const { services } = await createTestSession({ titles: HISTORY_TITLES });
  const settingsStorage = createMemorySettingsStorage();
  for (const [key, text] of Object.entries(
    JSON.parse(readFixture('settings.json')),
  )) {
    await settingsStorage.setItem(key, text);
  }
  const driver = await createSqlJsDriver(readFixture('database.sqlite'));
  return loadViewerSession({
    ...services,
    settingsStorage,
    openDatabaseDriver: async () => driver,
  });
}

describe('the database and settings of release 1.0', () => {
  test('open whole', async () => {
    const session = await openReleasedInstallation();

    expectReleasedLibrary(session);
    await expectReleasedChatAndDigest(session);
    expect(session.settings.getValue(citySetting)).toEqual(TEST_CITY);
    expect(
      session.settings.getValue(syncStateSetting).activeCloud.appliedMarkerIds,
    ).toEqual(['first']);
  });

  test('keep the names that an import could not match, as a list', async () => {
    const session = await openReleasedInstallation();

    expect(session.library.state.getState().lists).toMatchObject([
      {
        name: 'Not imported',
        items: [{ title: { name: 'The Lantern Keeper', year: 2019 } }],
      },
    ]);
  });

  test('give valid records that the same device’s sync file does not change', async () => {
    const records = [
      ...(await openReleasedInstallation()).library.getRecords().values(),
    ];
    const { file } = parseDeviceFile(String(readFixture('device.json')));

    expect(mergeRecords([records, file.records])).toEqual(records);
    expect(
      parseDeviceFile(serializeDeviceFile({ ...file, records })).status,
    ).toBe('valid');
  });

  test('gain the name of a title that was not cached', async () => {
    const session = await openReleasedInstallation();

    await relinkTitles(session);

    expect(
      session.library.state.getState().watched.get('fargo-film').title.name,
    ).toBe('Fargo');
  });

  test('keep a deleted title out of the next import', async () => {
    const session = await openReleasedInstallation();

    await importFile(
      session,
      'Date,Name,Year,Letterboxd URI\n2024-01-01,Dune,1984,',
    );

    expect(session.library.state.getState().watched.has('dune-1984')).toBe(
      false,
    );
  });

  test('show no second viewing when the same ratings are imported again', async () => {
    const session = await openReleasedInstallation();

    await importFile(
      session,
      'Date,Name,Year,Letterboxd URI,Rating\n2024-03-02,Amélie,2001,,3.5',
    );

    expect(
      session.library.state.getState().watched.get('amelie').viewingCount,
    ).toBe(1);
  });
});

test('the sync file of release 1.0 opens whole', async () => {
  const cloud = createMemoryCloud();
  await openTestDirectory(cloud).writeFile(
    'device-released.json',
    String(readFixture('device.json')),
  );

  const device = await createConnectedDevice(cloud, { profile: null });

  expectReleasedLibrary(device.session);
});

test('the backup of release 1.0 opens whole', async () => {
  const { session } = await createTestSession({ profile: null });

  await restoreBackup(
    session,
    parseBackup(String(readFixture('backup.json'))),
    { includesPreferences: true },
  );

  expectReleasedLibrary(session);
  await expectReleasedChatAndDigest(session);
});
