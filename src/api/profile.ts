import { useMutation } from '@tanstack/react-query';

import { eraseAllData } from '../store/session/sessionManager';
import { useSession } from '../store/session/useSession';
import { showToast } from '../store/toast';

export function useEraseData() {
  const session = useSession();
  return useMutation({
    mutationFn: () => eraseAllData(session),
    onError: () =>
      showToast({
        tone: 'error',
        message: 'Couldn’t erase everything. Try again.',
      }),
  });
}
