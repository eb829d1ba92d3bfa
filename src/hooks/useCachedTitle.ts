import { useStore } from 'zustand';

import type { Title } from '../types/catalogue';
import { useRuntime } from './useRuntime';

/** Returns a title that is already loaded into the title cache. It sends no request. */
export function useCachedTitle(titleId: string | undefined): Title | undefined {
  return useStore(useRuntime().titleCache.state, cachedTitles =>
    titleId === undefined ? undefined : cachedTitles.get(titleId)?.title,
  );
}
