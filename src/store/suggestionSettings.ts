import * as v from 'valibot';

import { movieNightSchema, type MovieNight } from '../types/movieNight';
import type { Setting } from './settingsStore';

/** The ids of the last Tonight picks, the oldest first. */
export const recentPicksSetting: Setting<string[]> = {
  key: 'viewer.recentTonightPicks',
  schema: v.array(v.string()),
  defaultValue: [],
};

/** The current or last game. */
export const movieNightSetting: Setting<MovieNight | null> = {
  key: 'viewer.movieNight',
  schema: v.nullable(movieNightSchema),
  defaultValue: null,
};
