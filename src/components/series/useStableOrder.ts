import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { getTitleKey } from '../../domain/library/titleReference';
import type { SeriesProgress } from '../../types/library';
/**
 * Keeps the order of `entries` while the screen has focus and none is added,
 * so that ticking an episode does not move its button.
 */
export function useStableOrder(
  entries: readonly SeriesProgress[],
): SeriesProgress[] {
  const isFocused = useIsFocused();
  const [orderedKeys, setOrderedKeys] = useState<string[]>([]);
  const entriesByKey = useMemo(
    () => new Map(entries.map(entry => [getTitleKey(entry.title), entry])),
    [entries],
  );
  const keys = [...entriesByKey.keys()];
  const knownKeys = new Set(orderedKeys);
  const isOutdated = isFocused
    ? keys.some(key => !knownKeys.has(key))
    : keys.some((key, index) => key !== orderedKeys[index]);
  if (isOutdated) {
    setOrderedKeys(keys);
  }
  return useMemo(
    () => orderedKeys.flatMap(key => entriesByKey.get(key) ?? []),
    [orderedKeys, entriesByKey],
  );
}
