import * as v from 'valibot';

import type { BrowseSort } from '../../types/browse';
import type { Setting } from '../session/settingsStore';

export const BROWSE_SORTS = [
  'popular',
  'rating',
  'newest',
  'shortest',
] as const;

export const browseSortSetting: Setting<BrowseSort> = {
  key: 'viewer.browseSort',
  schema: v.picklist(BROWSE_SORTS),
  defaultValue: 'popular',
};

export const hideSeenSetting: Setting<boolean> = {
  key: 'viewer.browseHidesSeen',
  schema: v.boolean(),
  defaultValue: false,
};
