import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { selectImportLog } from '../database/importLog';
import type { Backup } from '../domain/history/backup';
import type { ImportLog } from '../domain/history/importLog';
import type { ImportPlan } from '../domain/history/importPlan';
import { applyImportPlan, undoLastImport } from '../store/history/importWrites';
import { restoreBackup } from '../store/history/restoreBackup';
import { useSession } from '../store/session/useSession';
import type { ViewerSession } from '../store/session/viewerSession';
import { showSaveFailure, showToast } from '../store/toast';
import type { HistorySource } from '../types/history';

export function useImportLog(): UseQueryResult<ImportLog> {
  const { database } = useSession();
  return useQuery({
    queryKey: ['import-log'],
    meta: { sources: ['importLog'] },
    queryFn: () => selectImportLog(database),
    structuralSharing: false,
  });
}

export function useApplyImport(source: HistorySource) {
  const session = useSession();
  return useMutation({
    mutationFn: (plan: ImportPlan) => applyImportPlan(session, source, plan),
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

interface ExportOption {
  exportFile(session: ViewerSession): Promise<void>;
  errorMessage: string;
}

export function useExportFile() {
  const session = useSession();
  return useMutation({
    mutationFn: ({ exportFile }: ExportOption) => exportFile(session),
    onError: (_error, { errorMessage }) =>
      showToast({ tone: 'error', message: errorMessage }),
  });
}
