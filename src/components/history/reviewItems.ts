import type { ColorName } from '../../constants/theme';
import type { PlannedGroup } from '../../domain/history/groupPlan';
import type {
  ImportPlan,
  ImportSummary,
} from '../../domain/history/importPlan';
import type { History, SkippedRow } from '../../types/history';

export type SectionName = keyof ImportPlan['rowCounts'];

export const SECTIONS: Record<
  SectionName,
  { heading: string; color: ColorName; previewCount: number }
> = {
  undecided: { heading: 'Needs a choice', color: 'rating', previewCount: 1 },
  unmatched: {
    heading: 'Kept without a match',
    color: 'textSecondary',
    previewCount: 2,
  },
  matched: { heading: 'Matched', color: 'success', previewCount: 3 },
  skipped: { heading: 'Skipped', color: 'textSecondary', previewCount: 2 },
};

export type ReviewRow =
  | { type: 'choice' | 'group'; planned: PlannedGroup }
  | { type: 'skipped'; row: SkippedRow };

export type ReviewItem =
  | { type: 'heading'; section: SectionName; hasMore: boolean }
  | (ReviewRow & { isFirst: boolean; isLast: boolean });

function listRows(
  section: SectionName,
  history: History,
  plan: ImportSummary,
): ReviewRow[] {
  return section === 'skipped'
    ? history.skippedRows.map(row => ({ type: 'skipped', row }))
    : plan.groups
        .filter(({ status }) => status === section)
        .map(planned => ({
          type: section === 'undecided' ? 'choice' : 'group',
          planned,
        }));
}

/** Lists the first rows of every section, or all the rows of `openSection`. */
export function buildReviewItems(
  history: History,
  plan: ImportSummary,
  openSection: SectionName | null,
): ReviewItem[] {
  const sections = openSection
    ? [openSection]
    : (Object.keys(SECTIONS) as SectionName[]);
  return sections.flatMap((section): ReviewItem[] => {
    const rows = listRows(section, history, plan);
    const shownRows = openSection
      ? rows
      : rows.slice(0, SECTIONS[section].previewCount);
    if (rows.length === 0) {
      return [];
    }
    return [
      { type: 'heading', section, hasMore: rows.length > shownRows.length },
      ...shownRows.map((row, index) => ({
        ...row,
        isFirst: index === 0,
        isLast: index === shownRows.length - 1,
      })),
    ];
  });
}
