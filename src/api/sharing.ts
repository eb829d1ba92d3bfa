import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { DocumentService } from '../services/documents/documentService';
import { useServices } from '../store/session/useServices';
import { showToast } from '../store/toast';

/** The mutation's variable calls one of the service's share methods. A failure shows a toast. */
export function useShareSheet(): UseMutationResult<
  void,
  Error,
  (documents: DocumentService) => Promise<void>
> {
  const { documents } = useServices();
  return useMutation({
    mutationFn: openShareSheet => openShareSheet(documents),
    onError: () =>
      showToast({ tone: 'error', message: 'Couldn’t share that. Try again.' }),
  });
}
