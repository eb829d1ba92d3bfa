import type {
  SyncConnection,
  SyncProvider,
} from '../../domain/sync/syncConnection';
import type { SyncStoreErrorCode } from '../../domain/sync/syncStatus';

export interface SyncFileEntry {
  name: string;
  /** Changes whenever the content does; null if the store cannot tell. */
  revision: string | null;
}

/**
 * One flat directory in the viewer's own cloud. Every method rejects with a
 * `SyncStoreError`.
 */
export interface SyncStore {
  /** May lag behind other devices' writes and deletions. */
  listFiles(): Promise<SyncFileEntry[]>;
  /** Resolves to null if the file does not exist. */
  readFile(name: string): Promise<string | null>;
  /** After a failure, a cloud that writes in place may hold a truncated file. */
  writeFile(name: string, content: string): Promise<void>;
  /** Succeeds if the file does not exist. */
  deleteFile(name: string): Promise<void>;
}

export interface SyncStoreFactory {
  /** The clouds that this device offers, preferred first. */
  readonly providers: readonly SyncProvider[];
  createStore(connection: SyncConnection): SyncStore;
}

export class SyncStoreError extends Error {
  readonly code: SyncStoreErrorCode;

  constructor(code: SyncStoreErrorCode, cause?: unknown) {
    super(`SyncStore request failed with code "${code}"`, { cause });
    this.name = 'SyncStoreError';
    this.code = code;
  }
}
