import fc from 'fast-check';

import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import type { Backup } from '../../src/domain/history/backup';
import {
  buildNewViewingChanges,
  buildViewingEdit,
  buildViewingRemoval,
} from '../../src/domain/library/libraryChanges';
import { SyncStoreError } from '../../src/services/sync/syncStore';
import { restoreBackup } from '../../src/store/history/restoreBackup';
import { updateProfile } from '../../src/store/profile/viewer';
import { syncStateSetting } from '../../src/store/sync/syncSettings';
import type { Library } from '../../src/types/library';
import type { LibraryChange, LibraryRecord } from '../../src/types/records';
import { HISTORY_TITLES } from '../history/historyTitles';
import { createBackup, importFile } from '../history/importFile';
import {
  createConnectedDevice,
  TEST_CONNECTION,
  type TestDevice,
} from './testDevice';
import { createUnreliableCloud, RELIABLE_CONDITIONS } from './unreliableCloud';

const DEVICE_COUNT = 3;
const MAX_CLOCK_SKEW_MS = HOUR_MS;
/** Beyond this true interval, every device agrees on the order of an erase and another event. */
export const ERASE_WINDOW_MS = 2 * HOUR_MS + MAX_CLOCK_SKEW_MS;

const ACTION_WEIGHTS = {
  sync: 16,
  note: 4,
  stars: 4,
  rewatch: 2,
  delete: 2,
  import: 2,
  export: 2,
  restore: 2,
  rename: 1,
  erase: 1,
};

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
      weight,
      arbitrary: fc.constant(action),
    })),
  ),
  title: fc.constantFrom(...HISTORY_TITLES.slice(0, 2)),
  /** Selects a viewing, a backup or a rating. */
  variant: fc.nat(9),
  delayMs: fc.oneof(
    { weight: 9, arbitrary: fc.constantFrom(0, 1, MINUTE_MS) },
    { weight: 1, arbitrary: fc.constantFrom(HOUR_MS, 4 * HOUR_MS) },
  ),
  requestBudget: fc.oneof(fc.constant(Infinity), fc.nat(6)),
  isUploadDelayed: fc.boolean(),
  omittedIndexes: fc.oneof(fc.constant([]), fc.subarray([0, 1, 2, 3, 4])),
});

export const scenarioArbitrary = fc.record({
  clockSkewsMs: fc.array(fc.nat(MAX_CLOCK_SKEW_MS), {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  }),
  steps: fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
});

type Scenario =
  typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Step = Scenario['steps'][number];

/** An edit or a deletion by the viewer. */
interface LoggedWrite {
  record: LibraryRecord;
  replacedRecord: LibraryRecord | undefined;
  /** The typed fields whose value changed. */
  fieldNames: ('note' | 'stars')[];
  stepIndex: number;
  /** True time, without skew. */
  elapsedMs: number;
  /** False between a device's own erase and its next first sync. */
  wasJoined: boolean;
}

function getActiveCloud(device: TestDevice) {
  return device.session.settings.getValue(syncStateSetting).activeCloud;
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

function buildEdit(
  library: Library,
  { action, title, variant }: Step,
  stepIndex: number,
): LibraryChange[] {
  const viewings = library.watched.get(title.id)?.viewings ?? [];
  const viewing = viewings[variant % viewings.length];
  const fields =
    action === 'stars'
      ? { stars: (variant + 1) / 2 }
      : { note: `Note ${stepIndex}` };
  if (action === 'delete') {
    return viewing ? buildViewingRemoval(viewing) : [];
  }
  return viewing && action !== 'rewatch'
    ? buildViewingEdit(library, viewing, fields, 0)
    : buildNewViewingChanges(library, `${stepIndex}`, {
        title,
        addedAt: stepIndex,
        ...fields,
      });
}

async function editJournal(
  { session: { library } }: TestDevice,
  step: Step,
  stepIndex: number,
) {
  const previousRecords = new Map(library.getRecords());
  await library.applyChanges(current => buildEdit(current, step, stepIndex));
  return [...library.getRecords()]
    .map(([key, record]) => ({
      record,
      replacedRecord: previousRecords.get(key),
    }))
    .filter(({ record, replacedRecord }) => record !== replacedRecord)
    .map(({ record, replacedRecord }) => ({
      record,
      replacedRecord,
      fieldNames: (['note', 'stars'] as const).filter(
        name =>
          record.value?.[name] &&
          record.value[name] !== replacedRecord?.value?.[name],
      ),
    }));
}

function buildReviewCsv({ title, variant }: Step): string {
  return `Name,Year,Letterboxd URI,Rating,Review,Watched Date\n${title.name},${title.year},,${(variant + 1) / 2},Imported ${variant},2020-01-01`;
}

/** Runs `scenario` on real engines, then syncs every device without faults. */
export async function runScenario({ clockSkewsMs, steps }: Scenario) {
  const cloud = createUnreliableCloud();
  const devices: TestDevice[] = [];
  while (devices.length < DEVICE_COUNT) {
    devices.push(
      await createConnectedDevice(cloud, { titles: HISTORY_TITLES }),
    );
  }
  const writes: LoggedWrite[] = [];
  const backups: Backup[] = [];
  const erases: { stepIndex: number; elapsedMs: number }[] = [];
  let elapsedMs = 2 * ERASE_WINDOW_MS;

  for (const [stepIndex, step] of steps.entries()) {
    const { action, deviceIndex, variant } = step;
    const device = devices[deviceIndex]!;
    const { session } = device;
    elapsedMs += step.delayMs;
    device.setClockOffset(elapsedMs + clockSkewsMs[deviceIndex]!);
    await cloud.deliverUpload(device.fileName);
    cloud.setConditions(step);

    if (action === 'sync') {
      await syncDevice(device);
    } else if (action === 'rename') {
      await updateProfile(session, () => ({ firstName: `${stepIndex}` }));
    } else if (action === 'import') {
      await importFile(session, buildReviewCsv(step));
    } else if (action === 'export' && device.getProfile()) {
      backups.push(await createBackup(session));
    } else if (action === 'restore' && backups.length > 0) {
      await restoreBackup(session, backups[variant % backups.length]!, {
        includesPreferences: variant < 5,
      });
    } else if (action === 'erase' && getActiveCloud(device)) {
      await device.eraseAllData();
      erases.push({ stepIndex, elapsedMs });
    } else if (['note', 'stars', 'rewatch', 'delete'].includes(action)) {
      const wasJoined = Boolean(getActiveCloud(device)?.appliedMarkerIds);
      for (const write of await editJournal(device, step, stepIndex)) {
        writes.push({ ...write, stepIndex, elapsedMs, wasJoined });
      }
    }
  }

  // The rounds finish pending erases, apply them, upload and download.
  cloud.setConditions(RELIABLE_CONDITIONS);
  for (const device of devices) {
    await cloud.deliverUpload(device.fileName);
  }
  for (const device of [...devices, ...devices, ...devices, ...devices]) {
    await syncDevice(device);
  }
  const finalStates = devices.map(device => ({
    profile: device.getProfile(),
    records: new Map(device.session.library.getRecords()),
  }));
  return { finalStates, writes, erases };
}
