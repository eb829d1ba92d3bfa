import { createMemoryCloud } from '../../../dev/fakes/fakeCloud';
import { loadViewerSession } from '../../../test/createTestSession';
import {
  createConnectedDevice,
  createDevice,
  openTestDirectory,
  syncInOrder,
  TEST_CONNECTION,
} from '../../../test/sync/testDevice';
import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import { eraseAllData } from '../session/sessionManager';

let cloud, directory, deviceA, deviceB;

async function readCloudText() {
  const files = await directory.listFiles();
  const contents = files.map(file => directory.readFile(file.name));
  return (await Promise.all(contents)).join();
}

beforeEach(async () => {
  cloud = createMemoryCloud();
  directory = openTestDirectory(cloud);
  deviceA = await createConnectedDevice(cloud);
  deviceB = await createConnectedDevice(cloud);
  await deviceA.saveEntry('alien');
  await syncInOrder(deviceA, deviceB);
});

describe('an erase', () => {
  test('leaves only a marker, even after an interrupted upload', async () => {
    await directory.writeFile(`${deviceB.fileName}.upload`, '{"profile":');

    await deviceA.eraseAllData();

    expect(await directory.listFiles()).toMatchObject([
      { name: expect.stringMatching(/^erase-/) },
    ]);
  });

  test('clears a cloud that is too full for the marker', async () => {
    deviceA.services.syncStores.setFault('storage-full');

    await deviceA.eraseAllData();

    expect(await directory.listFiles()).toEqual([]);
  });

  test('wipes a device that comes online later, which uploads nothing old', async () => {
    await deviceB.saveEntry('heat');
    await deviceA.eraseAllData();

    await syncInOrder(deviceB);

    expect(deviceB.getTitleIds()).toEqual([]);
    expect(deviceB.getProfile()).toBeNull();
    expect(await readCloudText()).not.toMatch(/alien|heat|Maya/);
  });

  test('leaves both devices with only a title added after starting again', async () => {
    await deviceA.eraseAllData();
    await deviceA.saveEntry('heat');
    await deviceA.engine.connectCloud(TEST_CONNECTION);

    await syncInOrder(deviceB, deviceA);

    expect(deviceA.getTitleIds()).toEqual(['heat']);
    expect(deviceB.getTitleIds()).toEqual(['heat']);
  });

  test('keeps only another device’s edits from more than two hours later', async () => {
    await deviceA.eraseAllData();
    deviceB.setClockOffset(2 * HOUR_MS);
    await deviceB.saveEntry('heat');
    deviceB.setClockOffset(2 * HOUR_MS + MINUTE_MS);
    await deviceB.saveEntry('jaws');

    await syncInOrder(deviceB);

    expect(deviceB.getTitleIds()).toEqual(['jaws']);
  });

  test('is applied once by each device', async () => {
    await deviceA.eraseAllData();
    await syncInOrder(deviceB);
    await deviceB.saveEntry('heat');

    await syncInOrder(deviceB);

    expect(deviceB.getTitleIds()).toEqual(['heat']);
  });

  test('does not wipe a device that connects for the first time', async () => {
    const device = await createDevice(cloud);
    await device.saveEntry('heat');
    await deviceA.eraseAllData();

    await device.engine.connectCloud(TEST_CONNECTION);

    expect(device.getTitleIds()).toEqual(['heat']);
  });

  test('still wipes a device that has re-entered its password', async () => {
    await deviceA.eraseAllData();

    await deviceB.engine.connectCloud(TEST_CONNECTION);

    expect(deviceB.getTitleIds()).toEqual([]);
  });

  test('makes readers ignore an old file that arrives afterwards', async () => {
    const oldContent = await directory.readFile(deviceB.fileName);
    await deviceA.eraseAllData();
    await directory.writeFile(deviceB.fileName, oldContent);

    await deviceA.engine.connectCloud(TEST_CONNECTION);

    expect(deviceA.getTitleIds()).toEqual([]);
  });

  test('is not undone by a sync that was already downloading', async () => {
    const { listFiles } = directory;
    jest.spyOn(directory, 'listFiles').mockImplementationOnce(async () => {
      await eraseAllData(deviceA.session);
      return listFiles();
    });

    await syncInOrder(deviceA, deviceA);

    expect(deviceA.getTitleIds()).toEqual([]);
    expect(deviceA.getProfile()).toBeNull();
    expect(await readCloudText()).not.toContain('alien');
  });
});

describe('an offline erase', () => {
  let removePassword;

  beforeEach(async () => {
    removePassword = jest.spyOn(deviceA.services.secureStorage, 'removeItem');
    deviceA.services.syncStores.setFault('unreachable');
    await deviceA.eraseAllData();
    deviceA.services.syncStores.setFault(null);
  });

  test('finishes after a restart', async () => {
    const session = await loadViewerSession({ ...deviceA.services });

    await session.syncEngine.runSync();

    expect(await readCloudText()).not.toContain('alien');
  });

  test('keeps the password only until it has finished', async () => {
    expect(removePassword).not.toHaveBeenCalled();

    await syncInOrder(deviceA);

    expect(removePassword).toHaveBeenCalledTimes(1);
  });

  test('finishes before that cloud can be restored', async () => {
    await deviceA.engine.connectCloud(TEST_CONNECTION);

    expect(deviceA.getTitleIds()).toEqual([]);
    expect(deviceA.getProblem()).toBeNull();
  });

  test('leaves the cloud as it is once cancelled', async () => {
    await deviceA.engine.cancelPendingErases();

    await syncInOrder(deviceA);

    expect(await readCloudText()).toContain('alien');
  });
});
