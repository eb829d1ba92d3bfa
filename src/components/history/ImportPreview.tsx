import { FlashList } from '@shopify/flash-list';
import FileX from 'lucide-react-native/icons/file-x';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApplyImport } from '../../api/history';
import { spacing } from '../../constants/theme';
import type { ImportBaseline } from '../../domain/history/importLog';
import { buildImportPlan } from '../../domain/history/importPlan';
import type { RowGroup } from '../../domain/history/rowGroups';
import { useSession } from '../../store/session/useSession';
import type { History } from '../../types/history';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { LeaveDialog } from '../common/LeaveDialog';
import { PinnedFooter } from '../common/PinnedFooter';
import { ChoiceSheet } from './ChoiceSheet';
import { SOURCE_NAMES } from './importText';
import { PreviewRow } from './PreviewRow';
import { buildPreviewSections, type SectionName } from './previewSections';
import { SectionTabs } from './SectionTabs';

interface ImportPreviewProps {
  history: History;
  groups: RowGroup[];
  baseline: ImportBaseline;
  onImported: (titleCount: number) => void;
}

export function ImportPreview({
  history,
  groups,
  baseline,
  onImported,
}: ImportPreviewProps) {
  const session = useSession();
  const [choices, setChoices] = useState<ImportBaseline['choices']>({});
  const [sectionName, setSectionName] = useState<SectionName>('matched');
  const [sheet, setSheet] = useState<{ groups: RowGroup[]; isOpen: boolean }>();
  // Neither a sync nor the import's own write reshuffles the rows on screen.
  const [shownInput] = useState(() => getCurrentInput());
  const plan = useMemo(
    () => buildImportPlan({ ...shownInput, choices }),
    [shownInput, choices],
  );
  const sections = useMemo(
    () => buildPreviewSections(history, plan),
    [history, plan],
  );
  const { mutate: applyImport, isPending } = useApplyImport(history.source);

  function confirmImport(): void {
    const finalPlan = buildImportPlan({ ...getCurrentInput(), choices });
    applyImport(finalPlan, {
      onSuccess: () => onImported(finalPlan.matched.length),
    });
  }

  function getCurrentInput() {
    return {
      groups,
      baseline,
      library: session.library.state.getState(),
      timestamp: session.services.clock.getNow().getTime(),
    };
  }

  function chooseTitle(sheetGroups: RowGroup[], titleId: string | null): void {
    const entries = sheetGroups.map(({ key }) => [key, titleId]);
    setChoices({ ...choices, ...Object.fromEntries(entries) });
    const index = plan.undecided.indexOf(sheetGroups[0]!);
    const nextGroup = index < 0 ? undefined : plan.undecided[index + 1];
    setSheet({
      groups: nextGroup ? [nextGroup] : sheetGroups,
      isOpen: nextGroup !== undefined,
    });
  }

  const { description, items } = sections[sectionName];
  const matchCount = plan.matched.length;
  const itemCount = Object.values(sections).reduce(
    (count, section) => count + section.items.length,
    0,
  );

  return (
    <>
      <FlashList
        testID="import-preview"
        data={items}
        getItemType={item => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <PreviewRow
            item={item}
            onOpen={rowGroups => setSheet({ groups: rowGroups, isOpen: true })}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <AppText variant="overline" color="accentText" role="heading">
              {formatCount(itemCount, 'title')} from{' '}
              {SOURCE_NAMES[history.source]}
            </AppText>
            <SectionTabs
              sections={sections}
              selectedName={sectionName}
              onSelect={setSectionName}
            />
            <AppText variant="caption" color="textSecondary" aria-live="polite">
              {description}
            </AppText>
          </View>
        }
      />
      <PinnedFooter
        status={
          plan.undecided.length > 0
            ? `Without a choice, ${formatCount(plan.undecided.length, 'title')} will be left out`
            : undefined
        }
        action={{
          label:
            matchCount > 0
              ? `Import ${formatCount(matchCount, 'title')}`
              : 'Finish',
          isLoading: isPending,
          onPress: () => confirmImport(),
        }}
      />
      {sheet && (
        <ChoiceSheet
          visible={sheet.isOpen}
          group={sheet.groups[0]!}
          onChoose={titleId => chooseTitle(sheet.groups, titleId)}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
      <LeaveDialog
        hasUnsavedInput={!isPending && Object.keys(choices).length > 0}
        icon={FileX}
        title="Leave without importing?"
        message="The choices you made won’t be kept."
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
