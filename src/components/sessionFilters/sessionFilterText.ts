import type { FittingTitles } from '../../api/sessionFilters';
import type { SessionFilters } from '../../types/sessionFilters';
import {
  formatKindCount,
  formatViewerAge,
  joinMeta,
} from '../../utils/formatTitle';
import { capitalizeText } from '../../utils/text';

export const RUNTIME_OPTIONS = [
  { value: 90, label: '90 min' },
  { value: 120, label: '2 hours' },
  { value: 180, label: '3 hours' },
  { value: undefined, label: 'Any' },
] as const;

export const KIND_OPTIONS = [
  { value: 'movie', label: 'Films' },
  { value: 'series', label: 'Series' },
  { value: undefined, label: 'Either' },
] as const;

/** Returns "Age 9 · 2 hours · Films · Cosy", or "" when no filter is set. */
export function describeSessionFilters({
  maxRuntimeMin,
  kind,
  mood,
  viewerAge,
}: SessionFilters): string {
  return joinMeta([
    viewerAge && formatViewerAge(viewerAge),
    maxRuntimeMin &&
      RUNTIME_OPTIONS.find(({ value }) => value === maxRuntimeMin)?.label,
    kind && KIND_OPTIONS.find(({ value }) => value === kind)?.label,
    mood && capitalizeText(mood),
  ]);
}

export function formatFittingCount(
  { totalCount, isError }: FittingTitles,
  kind: SessionFilters['kind'],
): string {
  if (totalCount === undefined) {
    return isError
      ? 'We can’t count the titles just now'
      : 'Counting what fits…';
  }
  if (totalCount === 0) {
    return 'Nothing fits all of that. Loosen one?';
  }
  return `${formatKindCount(totalCount, kind)} on your platforms ${totalCount === 1 ? 'fits' : 'fit'} tonight`;
}
