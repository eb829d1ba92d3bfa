import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Backup } from '../domain/history/backup';
import type { LastImport } from '../domain/history/lastImport';
import {
  applyImport,
  loadUndoableImport,
  undoLastImport,
  type ReviewedImport,
} from '../store/history/importWrites';
import { restoreBackup } from '../store/history/restoreBackup';
import { useSession } from '../store/session/useSession';
import { useSetting } from '../store/session/useSetting';
import type { ViewerSession } from '../store/session/viewerSession';
import { syncStateSetting } from '../store/sync/syncSettings';
import { showSaveFailure, showToast } from '../store/toast';

export function useUndoableImport(): UseQueryResult<LastImport | null> {
  const session = useSession();
  const { activeCloud } = useSetting(syncStateSetting);
  return useQuery({
    queryKey: ['last-import', activeCloud?.account],
    meta: { sources: ['importLog'] },
    queryFn: () => loadUndoableImport(session),
    staleTime: 0,
    structuralSharing: false,
  });
}

export function useApplyImport() {
  const session = useSession();
  return useMutation({
    mutationFn: (review: ReviewedImport) => applyImport(session, review),
    onError: showSaveFailure,
  });
}

export function useUndoImport() {
  const session = useSession();
  return useMutation({
    mutationFn: () => undoLastImport(session),
    onSuccess: () => showToast({ message: 'Import undone' }),
    onError: showSaveFailure,
  });
}

export function useRestoreBackup(backup: Backup) {
  const session = useSession();
  return useMutation({
    mutationFn: (options: { includesPreferences: boolean }) =>
      restoreBackup(session, backup, options),
    onSuccess: () => showToast({ message: 'Backup restored' }),
    onError: showSaveFailure,
  });
}

export function useExportFile() {
  const session = useSession();
  return useMutation({
    mutationFn: (exportFile: (session: ViewerSession) => Promise<void>) =>
      exportFile(session),
    onError: () =>
      showToast({ tone: 'error', message: 'Couldn’t export. Try again.' }),
  });
}
