import { listAlertTitleIds } from '../domain/alerts/alerts';
import { useLibrary } from './useLibrary';

/** True when any title's alert is on. */
export function useHasAlerts(): boolean {
  return useLibrary(library => listAlertTitleIds(library).length > 0);
}
