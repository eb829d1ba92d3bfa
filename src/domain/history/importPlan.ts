import type { History } from '../../types/history';
import type { LibraryChange } from '../../types/records';
import { getNextPosition } from '../library/listChanges';
import { getRecordKey } from '../library/records';
import {
  planGroup,
  type GroupStatus,
  type PlannedGroup,
  type PlanningState,
} from './groupPlan';
import { getImportedListId, getRowReference } from './importedChanges';
import { compareEpisodes } from './importedProgress';
import type { RowGroup } from './rowGroups';

export interface ImportPlan {
  groups: PlannedGroup[];
  changes: LibraryChange[];
  /** These add up to the rows of the file. */
  rowCounts: Record<GroupStatus | 'skipped', number>;
}

export type ImportSummary = Omit<ImportPlan, 'changes'>;

export interface ImportPlanInput extends PlanningState {
  history: History;
  groups: readonly RowGroup[];
  timestamp: number;
}

function buildListChanges({
  history,
  library,
  records,
  timestamp,
}: ImportPlanInput): LibraryChange[] {
  const lists = new Map(
    history.rows.flatMap(({ target }) =>
      typeof target === 'string' ? [] : [[target.name, target] as const],
    ),
  );
  return [...lists.values()].map(({ name, note }, index) => {
    const position = getNextPosition(library.lists) + index;
    const id = getImportedListId(history.source, name);
    const current = records.get(getRecordKey({ type: 'list', id }));
    const value = current?.value ?? {
      name,
      addedAt: timestamp,
      position,
      note,
    };
    return { type: 'list', id, value, isImported: true } as LibraryChange;
  });
}

/** Two groups can share a title, and then a record. The further progress stands. */
function removeRepeatedChanges(changes: LibraryChange[]): LibraryChange[] {
  const changesByKey = new Map<string, LibraryChange>();
  for (const change of changes) {
    const key = getRecordKey(change);
    const earlier = changesByKey.get(key);
    const isFurther =
      earlier?.type === 'progress' &&
      change.type === 'progress' &&
      compareEpisodes(change.value!.episode, earlier.value!.episode) > 0;
    changesByKey.set(key, !earlier || isFurther ? change : earlier);
  }
  return [...changesByKey.values()];
}

function countRows(
  history: History,
  groups: readonly PlannedGroup[],
): ImportPlan['rowCounts'] {
  const rowCounts = {
    matched: 0,
    undecided: 0,
    unmatched: 0,
    skipped: history.skippedRows.length,
  };
  for (const { status, group } of groups) {
    rowCounts[status] += group.rows.length;
  }
  return rowCounts;
}

/** Returns `plan` with `revisedGroups` in place of their earlier plans. */
export function reviseGroups(
  history: History,
  plan: ImportSummary,
  revisedGroups: readonly PlannedGroup[],
): ImportSummary {
  const revisions = new Map(
    revisedGroups.map(planned => [planned.group, planned]),
  );
  const groups = plan.groups.map(
    planned => revisions.get(planned.group) ?? planned,
  );
  return { groups, rowCounts: countRows(history, groups) };
}

export function buildImportPlan(input: ImportPlanInput): ImportPlan {
  const { history, timestamp } = input;
  const rowIndexes = new Map(history.rows.map((row, index) => [row, index]));
  const groups = input.groups.map((group, index) =>
    planGroup(
      {
        source: history.source,
        group,
        title: null,
        reference: getRowReference(group),
        // Consecutive timestamps keep the file's order in the lists.
        addedAt: timestamp - input.groups.length + index + 1,
        rowIndexes,
      },
      input,
    ),
  );
  return {
    groups,
    changes: removeRepeatedChanges([
      ...buildListChanges(input),
      ...groups.flatMap(({ changes }) => changes),
    ]),
    rowCounts: countRows(history, groups),
  };
}
