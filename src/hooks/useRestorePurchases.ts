import { useMutation } from '@tanstack/react-query';

import { showToast } from '../components/common/toast';
import { restorePurchases } from '../runtime/subscription/entitlement';
import type { RestoreResult } from '../services/billing/billing';
import { useRuntime } from './useRuntime';

function showFailure(): void {
  showToast({
    tone: 'error',
    message: 'Couldn’t reach the store. Try again in a moment.',
  });
}

function showResult(result: RestoreResult): void {
  if (result.status === 'checked') {
    showToast(
      result.entitlement.active
        ? { message: 'Premium is restored' }
        : { tone: 'info', message: 'No subscription on this store account' },
    );
  } else if (result.status !== 'cancelled') {
    showFailure();
  }
}

/** Restores purchases, and reports the result in a toast. */
export function useRestorePurchases(): {
  startRestore: () => void;
  isRestoring: boolean;
} {
  const runtime = useRuntime();
  const { mutate, isPending } = useMutation({
    mutationFn: () => restorePurchases(runtime),
    onSuccess: showResult,
    onError: showFailure,
  });
  return { startRestore: () => mutate(), isRestoring: isPending };
}
