import { deleteAllRows } from '../database/database';
import type { AppRuntime } from './appRuntime';
import { getDrafts } from './ask/messaging';

/**
 * Clears the database, caches and viewer settings. The profile goes last, so
 * that after a failure the viewer is still in Settings and can try again.
 */
export async function eraseLocalData(runtime: AppRuntime): Promise<void> {
  runtime.services.documents.deleteSharedFiles();
  await runtime.queryClient.cancelQueries();
  await runtime.library.replaceRecords(() => []);
  runtime.titleCache.clearState();
  await deleteAllRows(runtime.database);
  getDrafts(runtime).clear();
  await runtime.services.imageCache.clearImages();
  await runtime.settings.removeViewerSettings();
}
