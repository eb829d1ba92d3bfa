import { createContext, useContext } from 'react';

import type { Title } from '../types/catalogue';

export const RatingSheetContext = createContext<
  ((title: Title) => void) | null
>(null);

/** Returns a function that opens the rating sheet, on the title's journal entry if it has one. */
export function useRatingSheet(): (title: Title) => void {
  const openRatingSheet = useContext(RatingSheetContext);
  if (!openRatingSheet) {
    throw new Error('useRatingSheet requires a RatingSheetProvider');
  }
  return openRatingSheet;
}
