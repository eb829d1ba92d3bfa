import { createMemoryCloud } from '../../../dev/fakes/fakeCloud';
import { createDevice, syncInOrder } from '../../../test/sync/testDevice';
import { startWebDavServer } from '../../../test/sync/webDavServer';
import { createWebDavSyncStore } from '../../services/sync/webDavSyncStore';

describe('two devices on a real WebDAV server', () => {
  let server, deviceA, deviceB;

  async function createWebDavDevice() {
    const device = await createDevice(createMemoryCloud());
    device.services.syncStores.createStore = createWebDavSyncStore;
    await device.engine.connectCloud({ provider: 'webdav', ...server.login });
    return device;
  }

  function repairServer() {
    server.setPassword(server.login.password);
    server.setQuota(Infinity);
    server.setUploadsInterrupted(false);
  }

  beforeEach(async () => {
    server = await startWebDavServer();
    deviceA = await createWebDavDevice();
    deviceB = await createWebDavDevice();
    await deviceA.saveEntry('alien');
    await syncInOrder(deviceA);
  });

  afterEach(() => server.stop());

  test.each([
    ['a wrong password', 'unauthorized', () => server.setPassword('changed')],
    ['a full disk', 'storage-full', () => server.setQuota(1)],
    [
      'an outage mid-write',
      'unreachable',
      () => server.setUploadsInterrupted(true),
    ],
  ])('lose nothing to %s', async (_, expectedProblem, injectFault) => {
    injectFault();
    await deviceA.saveEntry('heat');
    await syncInOrder(deviceA);
    expect(deviceA.getProblem()).toBe(expectedProblem);

    repairServer();
    await syncInOrder(deviceA, deviceB);

    expect(deviceB.getTitleIds()).toEqual(['alien', 'heat']);
  });

  test('leave only a marker on the server after an erase', async () => {
    await deviceA.eraseAllData();

    expect(await createWebDavSyncStore(server.login).listFiles()).toMatchObject(
      [{ name: expect.stringMatching(/^erase-/) }],
    );
  });
});
