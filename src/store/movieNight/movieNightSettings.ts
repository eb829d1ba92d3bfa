import * as v from 'valibot';

import { movieNightSchema, type MovieNight } from '../../types/movieNight';
import type { Setting } from '../session/settingsStore';

/** The current or last game. */
export const movieNightSetting: Setting<MovieNight | null> = {
  key: 'viewer.movieNight',
  schema: v.nullable(movieNightSchema),
  defaultValue: null,
};
