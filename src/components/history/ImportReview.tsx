import { FlashList } from '@shopify/flash-list';
import FileX from 'lucide-react-native/icons/file-x';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useApplyImport } from '../../api/history';
import { spacing } from '../../constants/theme';
import type { Choices } from '../../domain/history/groupPlan';
import { reviseGroups } from '../../domain/history/importPlan';
import type { RowGroup } from '../../domain/history/rowGroups';
import { planImport } from '../../store/history/importWrites';
import { useSession } from '../../store/session/useSession';
import type { Title } from '../../types/catalogue';
import type { History } from '../../types/history';
import { blockRepeatPress } from '../../utils/repeatPress';
import { formatNumber } from '../../utils/text';
import { Button } from '../common/Button';
import { LeaveDialog } from '../common/LeaveDialog';
import { PinnedFooter } from '../common/PinnedFooter';
import { Sheet } from '../common/Sheet';
import { SheetHeader } from '../common/SheetHeader';
import { TitleSearch } from '../library/TitleSearch';
import { ImportSummaryCard } from './ImportSummaryCard';
import { formatGroupName } from './importText';
import { buildReviewItems, type SectionName } from './reviewItems';
import { ReviewListItem } from './ReviewListItem';

interface ImportReviewProps {
  history: History;
  groups: RowGroup[];
  onImported: (titleCount: number) => void;
}

export function ImportReview({
  history,
  groups,
  onImported,
}: ImportReviewProps) {
  const session = useSession();
  const [choices, setChoices] = useState<Choices>(new Map());
  const [requestedSection, setRequestedSection] = useState<SectionName | null>(
    null,
  );
  const [sheet, setSheet] = useState<{ group: RowGroup; isOpen: boolean }>();
  // Neither a sync nor the import's own write reshuffles the rows on screen.
  const [firstPlan] = useState(() =>
    planImport(session, { history, groups, choices }),
  );
  // Planning thousands of rows is slow, so a choice plans only the chosen groups again.
  const plan = useMemo(() => {
    const chosenGroups = groups.filter(({ key }) => choices.has(key));
    const revision = planImport(session, {
      history,
      groups: chosenGroups,
      choices,
    });
    return reviseGroups(history, firstPlan, revision.groups);
  }, [session, history, groups, firstPlan, choices]);
  const { rowCounts } = plan;
  const openSection =
    requestedSection && rowCounts[requestedSection] > 0
      ? requestedSection
      : null;
  const items = useMemo(
    () => buildReviewItems(history, plan, openSection),
    [history, plan, openSection],
  );
  const { mutate: confirmImport, isPending } = useApplyImport();
  const closeSheet = () => setSheet(sheet && { ...sheet, isOpen: false });

  function chooseTitle(group: RowGroup, title: Title | null): void {
    // The next question moves under the finger.
    blockRepeatPress();
    setChoices(new Map(choices).set(group.key, title));
    closeSheet();
  }

  return (
    <>
      <FlashList
        // Another section starts at the top.
        key={openSection}
        testID="import-review"
        data={items}
        getItemType={item => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <ReviewListItem
            item={item}
            rowCounts={rowCounts}
            isSectionOpen={openSection !== null}
            onOpenSection={setRequestedSection}
            onChoose={chooseTitle}
            onSearch={group => setSheet({ group, isOpen: true })}
          />
        )}
        ListHeaderComponent={
          <ImportSummaryCard
            fileName={history.fileName}
            rowCounts={rowCounts}
          />
        }
      />
      <PinnedFooter
        status="Every row keeps its stars and date."
        action={{
          label: `Import ${rowCounts.skipped > 0 ? '' : 'all '}${formatNumber(history.rows.length)}`,
          disabled: history.rows.length === 0,
          isLoading: isPending,
          onPress: () =>
            confirmImport(
              { history, groups, choices },
              { onSuccess: onImported },
            ),
        }}
      />
      {sheet && (
        <Sheet
          visible={sheet.isOpen}
          title={formatGroupName(sheet.group)}
          onClose={closeSheet}
          header={
            <SheetHeader
              overline="Which one is it?"
              title={formatGroupName(sheet.group)}
              onClose={closeSheet}
            />
          }
          footer={
            <Button
              label="Keep it without a match"
              variant="secondary"
              onPress={() => chooseTitle(sheet.group, null)}
            />
          }
        >
          <TitleSearch
            key={sheet.group.key}
            name={sheet.group.query.name}
            candidates={sheet.group.candidates}
            onChoose={title => chooseTitle(sheet.group, title)}
          />
        </Sheet>
      )}
      <LeaveDialog
        hasUnsavedInput={!isPending && choices.size > 0}
        icon={FileX}
        title="Leave without importing?"
        message="The choices you made won’t be kept."
      />
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.xl } });
