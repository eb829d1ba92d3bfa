import { focusManager } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { getTimeZone } from 'react-native-localize';

/**
 * Hermes caches the time zone for the life of its runtime, and React Native never
 * resets that cache. After a flight, `Date` would keep the previous zone's calendar
 * date and digest time, so the next foreground event starts a new runtime,
 * unless `isDeferred` returns true.
 * Returns the unsubscribe function.
 */
export function reloadOnTimeZoneChange(isDeferred: () => boolean): () => void {
  const launchTimeZone = getTimeZone();
  return focusManager.subscribe(isFocused => {
    if (isFocused && getTimeZone() !== launchTimeZone && !isDeferred()) {
      void reloadAppAsync('The time zone changed');
    }
  });
}
