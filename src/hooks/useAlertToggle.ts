import { isAlertOn } from '../domain/alerts/alerts';
import type { Title } from '../types/catalogue';
import { useLibrary } from './useLibrary';
import { useLibraryActions } from './useLibraryActions';
import { useNotificationPermission } from './useNotificationPermission';

interface AlertToggle {
  isOn: boolean;
  /** Resolves to `blocked` when the alert was turned on but notifications are not allowed. */
  toggleAlert(): Promise<'done' | 'blocked'>;
}

export function useAlertToggle(title: Title): AlertToggle {
  const isOn = useLibrary(library => isAlertOn(library, title.id));
  const { setAlert } = useLibraryActions();
  const { requestPermission } = useNotificationPermission();
  return {
    isOn,
    async toggleAlert() {
      const isBlocked = !isOn && !(await requestPermission());
      const isSaved = await setAlert(title, !isOn);
      return isBlocked && isSaved ? 'blocked' : 'done';
    },
  };
}
