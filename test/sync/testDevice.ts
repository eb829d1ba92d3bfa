import type { FakeCloud } from '../../dev/fakes/fakeCloud';
import { createFakeSyncStoreFactory } from '../../dev/fakes/fakeSyncStoreFactory';
import { WEBDAV_TEST_LOGIN } from '../../dev/fakes/webDavTestLogin';
import { getDeviceFileName } from '../../src/domain/sync/deviceFile';
import {
  getCloudId,
  type SyncConnection,
} from '../../src/domain/sync/syncConnection';
import { eraseLocalData } from '../../src/runtime/eraseLocalData';
import { eraseCloudData } from '../../src/runtime/sync/eraseCloudData';
import { getSyncEngine } from '../../src/runtime/sync/syncEngine';
import { profileSetting } from '../../src/store/viewerSettings';
import type { WatchedEntry } from '../../src/types/records';
import { buildWatchedEntry, TEST_NOW } from '../builders';
import {
  createTestRuntime,
  type TestRuntimeOptions,
} from '../createTestRuntime';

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
  options?: TestRuntimeOptions,
) {
  const { runtime, services, driver } = await createTestRuntime(options);
  services.syncStores = createFakeSyncStoreFactory(cloud);
  const engine = getSyncEngine(runtime);

  return {
    runtime,
    services,
    driver,
    engine,
    fileName: getDeviceFileName(runtime.deviceId),
    getProfile: () => runtime.settings.getValue(profileSetting),
    getJournal: () => runtime.library.state.getState().watched,
    getTitleIds: () =>
      [...runtime.library.state.getState().watched.keys()].sort(),
    getProblem: () => engine.activity.getState().problem,
    setClockOffset: (offsetMs: number) =>
      services.clock.setNow(new Date(TEST_NOW.getTime() + offsetMs)),
    saveEntry: (titleId: string, fields?: Partial<WatchedEntry>) =>
      runtime.library.applyChanges([
        { list: 'watched', titleId, value: buildWatchedEntry(fields) },
      ]),
    deleteEntry: (titleId: string) =>
      runtime.library.applyChanges([{ list: 'watched', titleId, value: null }]),
    /** As "Erase my data", then waits for the attempt to erase the cloud. */
    async eraseAllData() {
      await eraseCloudData(runtime);
      await eraseLocalData(runtime);
      await engine.runSync();
    },
  };
}

export type TestDevice = Awaited<ReturnType<typeof createDevice>>;

export async function createConnectedDevice(
  cloud: FakeCloud,
  options?: TestRuntimeOptions,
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
