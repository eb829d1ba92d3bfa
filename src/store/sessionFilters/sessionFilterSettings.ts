import {
  sessionFiltersSchema,
  type SessionFilters,
} from '../../types/sessionFilters';
import type { Setting } from '../session/settingsStore';

function createFiltersSetting(
  key: Setting<SessionFilters>['key'],
): Setting<SessionFilters> {
  return { key, schema: sessionFiltersSchema, defaultValue: {} };
}

export const tonightFiltersSetting = createFiltersSetting(
  'viewer.tonightFilters',
);

/** Also applies to a resumed game, whatever it was dealt under. */
export const movieNightFiltersSetting = createFiltersSetting(
  'viewer.movieNightFilters',
);
