import { useWindowDimensions } from 'react-native';

const MAX_HEIGHT = 400;
const WINDOW_HEIGHT_RATIO = 0.48;

/** The vertical overlap of `TitleSummary` and the backdrop. */
export const SUMMARY_OVERLAP = 130;

export function useBackdropHeight(): number {
  const { height } = useWindowDimensions();
  return Math.min(MAX_HEIGHT, Math.round(height * WINDOW_HEIGHT_RATIO));
}
