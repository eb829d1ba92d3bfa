import { createContext, useContext } from 'react';

import type { Title } from '../types/catalogue';
import type { Viewing } from '../types/library';

export interface RatingSheetControl {
  /** Opens the sheet on a new viewing of `title`. */
  logViewing(title: Title): void;
  openViewing(viewing: Viewing): void;
}

export const RatingSheetContext = createContext<RatingSheetControl | null>(
  null,
);

export function useRatingSheet(): RatingSheetControl {
  const control = useContext(RatingSheetContext);
  if (!control) {
    throw new Error('useRatingSheet requires a RatingSheetProvider');
  }
  return control;
}
