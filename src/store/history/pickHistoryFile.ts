import {
  readHistoryFile,
  type HistoryFile,
} from '../../domain/history/historyFile';
import { HistoryFileError } from '../../domain/history/historyFileError';
import { MAX_FILE_BYTE_COUNT } from '../../domain/history/limits';
import type { ViewerSession } from '../session/viewerSession';

/** Resolves to `null` when the picker is dismissed. */
export async function pickHistoryFile({
  services,
}: ViewerSession): Promise<HistoryFile | null> {
  const picked = await services.documents.pickDocument(MAX_FILE_BYTE_COUNT);
  if (!picked) {
    return null;
  }
  if (!picked.bytes) {
    throw new HistoryFileError('too-large');
  }
  return readHistoryFile({ name: picked.name, bytes: picked.bytes });
}
