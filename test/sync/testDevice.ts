import type { FakeCloud } from '../../dev/fakes/fakeCloud';
import { createFakeSyncStoreFactory } from '../../dev/fakes/fakeSyncStoreFactory';
import { WEBDAV_TEST_LOGIN } from '../../dev/fakes/webDavTestLogin';
import { getDeviceFileName } from '../../src/domain/sync/deviceFile';
import {
  getCloudId,
  type SyncConnection,
} from '../../src/domain/sync/syncConnection';
import { profileSetting } from '../../src/store/profile/profileSettings';
import { eraseAllData } from '../../src/store/session/sessionManager';
import type { ViewingFields } from '../../src/types/library';
import { TEST_NOW } from '../builders';
import {
  createTestSession,
  getSessionManager,
  type TestSessionOptions,
} from '../createTestSession';
import { buildWatchedChange } from '../libraryChanges';

export const TEST_CONNECTION: SyncConnection = {
  provider: 'webdav',
  ...WEBDAV_TEST_LOGIN,
};

/** The directory that `TEST_CONNECTION` reaches. */
export function openTestDirectory(cloud: FakeCloud) {
  return cloud.openDirectory(getCloudId(TEST_CONNECTION));
}

/** An installation of the app that can reach `cloud`, with sync still off. */
export async function createDevice(
  cloud: FakeCloud,
  options?: TestSessionOptions,
) {
  const { session, services, driver } = await createTestSession(options);
  services.syncStores = createFakeSyncStoreFactory(cloud);
  const engine = session.syncEngine;

  // An erase replaces the session.
  const getSession = () => getSessionManager(services).state.getState()!;

  return {
    get session() {
      return getSession();
    },
    services,
    driver,
    engine,
    fileName: getDeviceFileName(getSession().deviceId),
    getProfile: () => getSession().settings.getValue(profileSetting),
    getJournal: () => getSession().library.state.getState().watched,
    getTitleIds: () =>
      [...getSession().library.state.getState().watched.keys()].sort(),
    getProblem: () => engine.activity.getState().problem,
    setClockOffset: (offsetMs: number) =>
      services.clock.setNow(new Date(TEST_NOW.getTime() + offsetMs)),
    saveEntry: (titleId: string, fields?: Partial<ViewingFields>) =>
      getSession().library.applyChanges([
        buildWatchedChange({ id: titleId }, fields),
      ]),
    deleteEntry: (titleId: string) =>
      getSession().library.applyChanges([
        { type: 'viewing', id: titleId, value: null },
      ]),
    /** As "Erase my data", then waits for the attempt to erase the cloud. */
    async eraseAllData() {
      await eraseAllData(getSession());
      await engine.runSync();
    },
  };
}

export type TestDevice = Awaited<ReturnType<typeof createDevice>>;

export async function createConnectedDevice(
  cloud: FakeCloud,
  options?: TestSessionOptions,
): Promise<TestDevice> {
  const device = await createDevice(cloud, options);
  await device.engine.connectCloud(TEST_CONNECTION);
  return device;
}

export async function syncInOrder(...devices: TestDevice[]) {
  for (const device of devices) {
    await device.engine.runSync();
  }
}
