import * as v from 'valibot';

import {
  JOURNAL_SORTS,
  WATCHLIST_SORTS,
  type JournalSort,
  type WatchlistSort,
} from '../../domain/library/libraryItems';
import type { Setting } from '../session/settingsStore';

export const watchlistSortSetting: Setting<WatchlistSort> = {
  key: 'viewer.watchlistSort',
  schema: v.picklist(WATCHLIST_SORTS),
  defaultValue: 'recent',
};

export const journalSortSetting: Setting<JournalSort> = {
  key: 'viewer.journalSort',
  schema: v.picklist(JOURNAL_SORTS),
  defaultValue: 'recent',
};

export const journalLayoutSetting: Setting<'rows' | 'wall'> = {
  key: 'viewer.journalLayout',
  schema: v.picklist(['rows', 'wall']),
  defaultValue: 'rows',
};
