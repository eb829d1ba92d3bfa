import type { ImportPlan, PlannedEntry } from '../../domain/history/importPlan';
import type { RowGroup } from '../../domain/history/rowGroups';
import type { History, SkippedRow } from '../../types/history';

export type SectionName = 'matched' | 'undecided' | 'notFound' | 'skipped';

export type PreviewItem =
  | { type: 'entry'; entry: PlannedEntry }
  | { type: 'group'; group: RowGroup }
  | { type: 'skipped'; row: SkippedRow };

export interface PreviewSection {
  label: string;
  /** What happens to the items or, when there are none, that fact. */
  description: string;
  items: PreviewItem[];
}

function describeMatches(history: History): string {
  return [
    'Tap a title if we got it wrong.',
    history.hasRoundedRatings &&
      (history.source === 'imdb'
        ? 'Ratings out of 10 are halved, and halves round up.'
        : 'Half stars round up.'),
    history.hasShortenedNotes && 'Very long reviews are shortened.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function buildPreviewSections(
  history: History,
  plan: ImportPlan,
): Record<SectionName, PreviewSection> {
  const listEntries = (entries: PlannedEntry[]) =>
    entries.map((entry): PreviewItem => ({ type: 'entry', entry }));
  const listGroups = (groups: RowGroup[]) =>
    groups.map((group): PreviewItem => ({ type: 'group', group }));
  const skippedItems = [
    ...history.skippedRows.map((row): PreviewItem => ({
      type: 'skipped',
      row,
    })),
    ...listEntries(plan.unchanged),
  ];

  return {
    matched: {
      label: 'Matched',
      description: plan.matched.length
        ? describeMatches(history)
        : 'There’s nothing new to add.',
      items: listEntries(plan.matched),
    },
    undecided: {
      label: 'Needs a choice',
      description: plan.undecided.length
        ? 'We won’t guess. Tap one to say which you meant.'
        : 'Nothing needs a choice.',
      items: listGroups(plan.undecided),
    },
    notFound: {
      label: 'Not found',
      description: plan.notFound.length
        ? 'These stay listed here after the import, so none gets lost.'
        : 'We found everything.',
      items: listGroups(plan.notFound),
    },
    skipped: {
      label: 'Skipped',
      description: skippedItems.length
        ? 'These won’t change your library.'
        : 'Nothing was skipped.',
      items: skippedItems,
    },
  };
}
