import {
  SyncStoreError,
  type SyncFileEntry,
  type SyncStore,
} from '../../src/services/sync/syncStore';

/** The files behind the fake `SyncStore`: one directory for each `cloudId`. */
export interface FakeCloud {
  openDirectory(cloudId: string): SyncStore;
}

function createMemoryDirectory(): SyncStore {
  const files = new Map<string, { content: string; revision: string }>();
  let writeCount = 0;
  return {
    listFiles: async () =>
      [...files].map(([name, { revision }]) => ({ name, revision })),
    readFile: async name => files.get(name)?.content ?? null,
    async writeFile(name, content) {
      writeCount += 1;
      files.set(name, { content, revision: String(writeCount) });
    },
    async deleteFile(name) {
      files.delete(name);
    },
  };
}

/** Shared by the devices of one process, as in a Jest test. */
export function createMemoryCloud(): FakeCloud {
  const directories = new Map<string, SyncStore>();
  return {
    openDirectory(cloudId) {
      const directory = directories.get(cloudId) ?? createMemoryDirectory();
      directories.set(cloudId, directory);
      return directory;
    },
  };
}

/**
 * Local files, served by the dev server at `serverUrl` (see
 * server/dev/cloud_files.py), so that browser contexts and phones share them.
 */
export function createLocalFileCloud(serverUrl: string): FakeCloud {
  return {
    openDirectory(cloudId) {
      async function sendRequest(
        name: string,
        init?: RequestInit,
      ): Promise<Response> {
        const path = `/dev/cloud-files/${encodeURIComponent(name)}`;
        const query = `cloudId=${encodeURIComponent(cloudId)}`;
        const response = await fetch(
          `${serverUrl}${path}?${query}`,
          init,
        ).catch((error: unknown) => {
          throw new SyncStoreError('unreachable', error);
        });
        if (!response.ok) {
          throw new SyncStoreError('server-error');
        }
        return response;
      }

      return {
        async listFiles() {
          const response = await sendRequest('');
          return (await response.json()) as SyncFileEntry[];
        },
        async readFile(name) {
          const response = await sendRequest(name);
          return (await response.json()) as string | null;
        },
        async writeFile(name, content) {
          await sendRequest(name, { method: 'PUT', body: content });
        },
        async deleteFile(name) {
          await sendRequest(name, { method: 'DELETE' });
        },
      };
    },
  };
}
