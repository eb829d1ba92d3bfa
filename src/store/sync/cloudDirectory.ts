import {
  canHoldViewerData,
  getDeviceFileName,
  isDeviceFileName,
  parseDeviceFile,
} from '../../domain/sync/deviceFile';
import {
  getMarkerFileName,
  isMarkerFileName,
  parseMarker,
  type EraseMarker,
} from '../../domain/sync/eraseMarker';
import type { CloudFile, CloudSnapshot } from '../../domain/sync/syncPlan';
import type { SyncFileEntry, SyncStore } from '../../services/sync/syncStore';

function haveSameItems<Item>(
  first: readonly Item[],
  second: readonly Item[],
): boolean {
  return (
    first.length === second.length && first.every(item => second.includes(item))
  );
}

function isSameSnapshot(first: CloudSnapshot, second: CloudSnapshot): boolean {
  return (
    haveSameItems(first.files, second.files) &&
    haveSameItems(
      first.markers.map(getMarkerFileName),
      second.markers.map(getMarkerFileName),
    )
  );
}

interface SnapshotReader {
  /**
   * Downloads only changed files, and resolves to the previous snapshot, by
   * identity, if nothing changed.
   */
  readSnapshot(): Promise<CloudSnapshot>;
  /** Spares the next read from parsing a file that this device uploaded. */
  cacheUpload(file: CloudFile): void;
}

export function createSnapshotReader(store: SyncStore): SnapshotReader {
  const cache = new Map<string, { revision: string | null; file: CloudFile }>();
  let snapshot: CloudSnapshot = { markers: [], files: [] };

  async function readFile({
    name,
    revision,
  }: SyncFileEntry): Promise<CloudFile | null> {
    const cached = cache.get(name);
    if (revision !== null && cached?.revision === revision) {
      return cached.file;
    }
    const content = await store.readFile(name);
    if (content === null) {
      return null;
    }
    const file =
      cached?.file.content === content
        ? cached.file
        : { name, content, ...parseDeviceFile(content) };
    // A download that was cut short must be repeated, whatever its revision.
    cache.set(name, {
      revision: file.status === 'damaged' ? null : revision,
      file,
    });
    return file;
  }

  // A marker's content matters only until it is applied, so it is read once.
  const markers = new Map<string, EraseMarker>();

  async function readMarker({ name }: SyncFileEntry): Promise<EraseMarker> {
    const marker =
      markers.get(name) ?? parseMarker(name, await store.readFile(name));
    markers.set(name, marker);
    return marker;
  }

  async function readSnapshot(): Promise<CloudSnapshot> {
    const entries = await store.listFiles();
    const files = await Promise.all(
      entries.filter(({ name }) => isDeviceFileName(name)).map(readFile),
    );
    const nextSnapshot = {
      markers: await Promise.all(
        entries.filter(({ name }) => isMarkerFileName(name)).map(readMarker),
      ),
      files: files.filter(file => file !== null),
    };
    if (!isSameSnapshot(snapshot, nextSnapshot)) {
      snapshot = nextSnapshot;
    }
    return snapshot;
  }

  return {
    readSnapshot,
    cacheUpload: file => cache.set(file.name, { revision: null, file }),
  };
}

async function deleteViewerFiles(store: SyncStore): Promise<void> {
  for (const { name } of await store.listFiles()) {
    if (canHoldViewerData(name)) {
      await store.deleteFile(name);
    }
  }
}

/** Returns `marker` with the files of the devices other than `deviceId` that are in the cloud now. */
export async function addDeviceFileNames(
  store: SyncStore,
  marker: EraseMarker,
  deviceId: string,
): Promise<EraseMarker> {
  const names = (await store.listFiles())
    .map(({ name }) => name)
    .filter(
      name => isDeviceFileName(name) && name !== getDeviceFileName(deviceId),
    );
  return {
    ...marker,
    deviceFileNames: [...new Set([...marker.deviceFileNames, ...names])],
  };
}

/** Safe to repeat after a failure at any step. */
export async function eraseCloud(
  store: SyncStore,
  marker: EraseMarker,
): Promise<void> {
  // The first deletion frees space for the marker in a full cloud. The second
  // removes what other devices uploaded before they could see the marker.
  await deleteViewerFiles(store);
  await store.writeFile(getMarkerFileName(marker), JSON.stringify(marker));
  await deleteViewerFiles(store);
}
