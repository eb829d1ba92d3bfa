import { useWindowDimensions } from 'react-native';

import { spacing } from '../constants/theme';

const MIN_COLUMN_COUNT = 3;
const TARGET_COLUMN_WIDTH = 140;

interface GridLayout {
  columnCount: number;
  itemWidth: number;
}

/** Returns the columns of a grid between the screen gutters: three on a phone. */
export function useGridLayout(): GridLayout {
  const gridWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(gridWidth / TARGET_COLUMN_WIDTH),
  );
  const gapsWidth = (columnCount - 1) * spacing.gridGap;
  return {
    columnCount,
    itemWidth: Math.floor((gridWidth - gapsWidth) / columnCount),
  };
}
