import fc from 'fast-check';

import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { SyncStoreError } from '../../src/services/sync/syncStore';
import { updateProfile } from '../../src/store/profile/viewer';
import { syncStateSetting } from '../../src/store/sync/syncSettings';
import type { LibraryRecord } from '../../src/types/records';
import {
  createConnectedDevice,
  TEST_CONNECTION,
  type TestDevice,
} from './testDevice';
import { createUnreliableCloud } from './unreliableCloud';

const DEVICE_COUNT = 3;
export const MAX_CLOCK_SKEW_MS = HOUR_MS;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  action: fc.oneof(
    { weight: 14, arbitrary: fc.constant('sync') },
    { weight: 8, arbitrary: fc.constant('edit') },
    { weight: 2, arbitrary: fc.constant('delete') },
    { weight: 1, arbitrary: fc.constant('rename') },
    { weight: 1, arbitrary: fc.constant('erase') },
  ),
  titleId: fc.constantFrom('alien', 'dune', 'heat'),
  delayMs: fc.oneof(
    { weight: 9, arbitrary: fc.constantFrom(0, 1, MINUTE_MS) },
    { weight: 1, arbitrary: fc.constantFrom(HOUR_MS, 4 * HOUR_MS) },
  ),
  requestBudget: fc.oneof(fc.constant(Infinity), fc.nat(6)),
  isUploadDelayed: fc.boolean(),
});

export const scenarioArbitrary = fc.record({
  clockSkewsMs: fc.array(fc.nat(MAX_CLOCK_SKEW_MS), {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  }),
  steps: fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
});

type Scenario =
  typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

interface LoggedWrite {
  record: LibraryRecord;
  replacedRecord: LibraryRecord | undefined;
  stepIndex: number;
  /** True time, without skew. */
  elapsedMs: number;
  /** False between a device's own erase and its next first sync. */
  wasJoined: boolean;
}

function getActiveCloud(device: TestDevice) {
  return device.session.settings.getValue(syncStateSetting).activeCloud;
}

function findRecord(device: TestDevice, titleId: string) {
  return device.session.library
    .getRecords()
    .find(record => record.titleId === titleId);
}

/** An erased device reconnects, which an outage may refuse. */
async function syncDevice(device: TestDevice) {
  await (getActiveCloud(device)
    ? device.engine.runSync()
    : device.engine.connectCloud(TEST_CONNECTION).catch(error => {
        if (!(error instanceof SyncStoreError)) {
          throw error;
        }
      }));
}

/** Runs `scenario` on real engines, then syncs every device without outages. */
export async function runScenario({ clockSkewsMs, steps }: Scenario) {
  const cloud = createUnreliableCloud();
  const devices: TestDevice[] = [];
  while (devices.length < DEVICE_COUNT) {
    devices.push(await createConnectedDevice(cloud));
  }
  const writes: LoggedWrite[] = [];
  let lastErase = { stepIndex: -1, elapsedMs: -Infinity };
  let elapsedMs = 0;

  for (const [stepIndex, step] of steps.entries()) {
    const { action, deviceIndex, titleId } = step;
    const device = devices[deviceIndex]!;
    elapsedMs += step.delayMs;
    device.setClockOffset(elapsedMs + clockSkewsMs[deviceIndex]!);
    await cloud.deliverUpload(device.fileName);
    cloud.setConditions(step);

    if (action === 'sync') {
      await syncDevice(device);
    } else if (action === 'rename') {
      await updateProfile(device.session, () => ({
        firstName: `${stepIndex}`,
      }));
    } else if (action === 'erase' && getActiveCloud(device)) {
      await device.eraseAllData();
      lastErase = { stepIndex, elapsedMs };
    } else if (action === 'edit' || action === 'delete') {
      const replacedRecord = findRecord(device, titleId);
      await (action === 'edit'
        ? device.saveEntry(titleId, { note: `${stepIndex}` })
        : device.deleteEntry(titleId));
      const record = findRecord(device, titleId)!;
      const wasJoined = Boolean(getActiveCloud(device)?.appliedMarkerIds);
      writes.push({ record, replacedRecord, stepIndex, elapsedMs, wasJoined });
    }
  }

  // One round finishes pending erases, one uploads, and one downloads.
  cloud.setConditions({ requestBudget: Infinity, isUploadDelayed: false });
  for (const device of devices) {
    await cloud.deliverUpload(device.fileName);
  }
  for (const device of [...devices, ...devices, ...devices]) {
    await syncDevice(device);
  }
  const finalStates = devices.map(device => ({
    profile: device.getProfile(),
    records: new Map(
      device.session.library
        .getRecords()
        .map(record => [record.titleId, record]),
    ),
  }));
  return { finalStates, writes, lastErase };
}
