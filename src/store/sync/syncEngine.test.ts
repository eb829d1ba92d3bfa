import { createMemoryCloud } from '../../../dev/fakes/fakeCloud';
import { WEBDAV_TEST_LOGIN } from '../../../dev/fakes/webDavTestLogin';
import { loadViewerSession } from '../../../test/createTestSession';
import {
  buildDismissedChange,
  buildWatchlistChange,
} from '../../../test/libraryChanges';
import {
  createConnectedDevice,
  openTestDirectory,
  syncInOrder,
} from '../../../test/sync/testDevice';
import { HOUR_MS } from '../../constants/time';
import { citySetting } from '../profile/profileSettings';
import { updateProfile } from '../profile/viewer';

let cloud, directory, deviceA, deviceB;

beforeEach(async () => {
  cloud = createMemoryCloud();
  directory = openTestDirectory(cloud);
  deviceA = await createConnectedDevice(cloud);
  deviceB = await createConnectedDevice(cloud);
  await deviceA.saveEntry('alien', { stars: 4, note: 'The cat lives.' });
  await syncInOrder(deviceA, deviceB, deviceA);
});

describe('syncing two devices', () => {
  test('carries the watchlist, the journal and "not interested"', async () => {
    await deviceA.session.library.applyChanges([
      buildWatchlistChange({ id: 'dune' }, 1, true),
      buildDismissedChange({ id: 'cats' }),
    ]);

    await syncInOrder(deviceA, deviceB);

    expect(deviceB.session.library.state.getState()).toEqual(
      deviceA.session.library.state.getState(),
    );
  });

  test('carries a profile edit', async () => {
    await updateProfile(deviceB.session, () => ({ platformIds: ['mubi'] }));

    await syncInOrder(deviceB, deviceA);

    expect(deviceA.getProfile().platformIds).toEqual(['mubi']);
  });

  test('never uploads the city', async () => {
    const [city] = await deviceA.services.cities.loadCities();
    await deviceA.session.settings.setValue(citySetting, city);
    await deviceA.saveEntry('heat');

    await syncInOrder(deviceA);

    const content = await directory.readFile(deviceA.fileName);
    expect(content).not.toContain(city.name);
    expect(content).not.toContain(String(city.latitude));
  });

  test('removes a deleted title from both when a stale device syncs', async () => {
    await deviceA.deleteEntry('alien');
    await deviceB.saveEntry('heat');

    await syncInOrder(deviceB, deviceA, deviceB);

    expect(deviceA.getTitleIds()).toEqual(['heat']);
    expect(deviceB.getTitleIds()).toEqual(['heat']);
  });

  test('lets a later edit win on a clock that is an hour slow', async () => {
    deviceB.setClockOffset(-HOUR_MS);
    await deviceB.saveEntry('alien', { stars: 2 });

    await syncInOrder(deviceB, deviceA);

    expect(deviceA.getJournal().get('alien').stars).toBe(2);
  });

  test('keeps an edit made while a sync is uploading', async () => {
    const { writeFile } = directory;
    jest
      .spyOn(directory, 'writeFile')
      .mockImplementationOnce(async (...args) => {
        await deviceA.saveEntry('jaws');
        await writeFile(...args);
      });
    await deviceA.saveEntry('heat');

    await syncInOrder(deviceA, deviceA, deviceB);

    expect(deviceB.getTitleIds()).toEqual(['alien', 'heat', 'jaws']);
  });

  test('uploads again when its file disappears from the cloud', async () => {
    await directory.deleteFile(deviceA.fileName);

    await syncInOrder(deviceA);

    expect(await directory.readFile(deviceA.fileName)).toContain('alien');
  });
});

describe('a sync with no change', () => {
  beforeEach(() => syncInOrder(deviceA, deviceB));

  test('uploads and downloads nothing', async () => {
    const writeFile = jest.spyOn(directory, 'writeFile');
    const readFile = jest.spyOn(directory, 'readFile');

    await syncInOrder(deviceA, deviceB);

    expect(writeFile).not.toHaveBeenCalled();
    expect(readFile).not.toHaveBeenCalled();
  });

  test('uploads nothing after a restart', async () => {
    const writeFile = jest.spyOn(directory, 'writeFile');
    const engine = (await loadViewerSession({ ...deviceB.services }))
      .syncEngine;

    await engine.runSync();

    expect(engine.activity.getState().problem).toBeNull();
    expect(writeFile).not.toHaveBeenCalled();
  });
});

describe.each(['unauthorized', 'storage-full', 'unreachable'])(
  'when the cloud fails with "%s"',
  fault => {
    beforeEach(async () => {
      deviceA.services.syncStores.setFault(fault);
      await deviceA.saveEntry('heat');
      await syncInOrder(deviceA);
    });

    test('reports the cause', () => {
      expect(deviceA.getProblem()).toBe(fault);
    });

    test('delivers the change once the cloud recovers', async () => {
      deviceA.services.syncStores.setFault(null);

      await syncInOrder(deviceA, deviceB);

      expect(deviceB.getTitleIds()).toEqual(['alien', 'heat']);
    });
  },
);

test('retries a merge that the database refused', async () => {
  await deviceA.saveEntry('heat');
  deviceB.driver.setReadOnly(true);
  await syncInOrder(deviceA, deviceB);
  expect(deviceB.getProblem()).toBe('device-error');

  deviceB.driver.setReadOnly(false);
  await syncInOrder(deviceB);

  expect(deviceB.getTitleIds()).toEqual(['alien', 'heat']);
});

describe('with a truncated file', () => {
  beforeEach(async () => {
    const content = await directory.readFile(deviceA.fileName);
    await directory.writeFile(deviceA.fileName, content.slice(0, -20));
  });

  test('leaves local data untouched and says why', async () => {
    const records = new Map(deviceB.session.library.getRecords());

    await syncInOrder(deviceB);

    expect(deviceB.session.library.getRecords()).toEqual(records);
    expect(deviceB.getProblem()).toBe('damaged-file');
  });

  test('still uploads this device’s changes', async () => {
    await deviceB.saveEntry('heat');

    await syncInOrder(deviceB, deviceA);

    expect(deviceA.getTitleIds()).toEqual(['alien', 'heat']);
  });

  test('recovers when the file’s own device syncs', async () => {
    await syncInOrder(deviceB, deviceA, deviceB);

    expect(deviceB.getProblem()).toBeNull();
  });

  test('removes only that file on request', async () => {
    await syncInOrder(deviceB);

    await deviceB.engine.deleteDamagedFiles();

    expect(await directory.listFiles()).toMatchObject([
      { name: deviceB.fileName },
    ]);
  });
});

test('leaves local data untouched beside a file of a newer format, and says why', async () => {
  const records = new Map(deviceB.session.library.getRecords());
  await directory.writeFile(deviceA.fileName, '{"formatVersion":3}');

  await syncInOrder(deviceB);

  expect(deviceB.session.library.getRecords()).toEqual(records);
  expect(deviceB.getProblem()).toBe('newer-format');
});

describe('the connection', () => {
  test('keeps the password out of ordinary settings', () => {
    const settingTexts = deviceA.session.settings.state.getState().values();

    expect([...settingTexts].join()).not.toContain(WEBDAV_TEST_LOGIN.password);
  });

  test('stops uploading when turned off, and keeps both copies', async () => {
    await deviceA.engine.disconnectCloud();
    await deviceA.saveEntry('heat');

    await syncInOrder(deviceA, deviceB);

    expect(deviceA.getTitleIds()).toEqual(['alien', 'heat']);
    expect(deviceB.getTitleIds()).toEqual(['alien']);
  });

  test('forgets the password when turned off', async () => {
    const removeItem = jest.spyOn(deviceA.services.secureStorage, 'removeItem');

    await deviceA.engine.disconnectCloud();

    expect(removeItem).toHaveBeenCalledTimes(1);
  });
});
