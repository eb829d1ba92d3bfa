import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import type { ImportPlan } from '../../domain/history/importPlan';
import type { RowGroup } from '../../domain/history/rowGroups';
import type { Title } from '../../types/catalogue';
import { joinMeta } from '../../utils/formatTitle';
import { formatNumber } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ChoiceRow } from './ChoiceRow';
import { GroupRow } from './GroupRow';
import { SKIP_REASON_LABELS } from './importText';
import { SECTIONS, type ReviewItem, type SectionName } from './reviewItems';

interface ReviewListItemProps {
  item: ReviewItem;
  rowCounts: ImportPlan['rowCounts'];
  isSectionOpen: boolean;
  onOpenSection: (section: SectionName | null) => void;
  onChoose: (group: RowGroup, title: Title) => void;
  onSearch: (group: RowGroup) => void;
}

export function ReviewListItem({
  item,
  rowCounts,
  isSectionOpen,
  onOpenSection,
  onChoose,
  onSearch,
}: ReviewListItemProps) {
  if (item.type === 'heading') {
    const { heading, color } = SECTIONS[item.section];
    return (
      <View style={styles.heading}>
        <AppText
          variant="overline"
          color={color}
          role="heading"
          style={styles.headingText}
        >
          {joinMeta([heading, formatNumber(rowCounts[item.section])])}
        </AppText>
        {(item.hasMore || isSectionOpen) && (
          <Button
            label={isSectionOpen ? 'Show less' : 'See all'}
            accessibilityLabel={
              isSectionOpen ? undefined : `See all: ${heading}`
            }
            variant="link"
            size="compact"
            onPress={() => onOpenSection(isSectionOpen ? null : item.section)}
          />
        )}
      </View>
    );
  }
  return (
    <View
      style={[
        styles.row,
        item.isFirst && styles.firstRow,
        item.isLast && styles.lastRow,
      ]}
    >
      {item.type === 'choice' && (
        <ChoiceRow
          planned={item.planned}
          onChoose={title => onChoose(item.planned.group, title)}
          onSearch={() => onSearch(item.planned.group)}
        />
      )}
      {item.type === 'group' && (
        <GroupRow
          planned={item.planned}
          onSearch={() => onSearch(item.planned.group)}
        />
      )}
      {item.type === 'skipped' && (
        <>
          <AppText variant="label">“{item.row.text}”</AppText>
          <AppText variant="captionSmall" color="textSecondary">
            {SKIP_REASON_LABELS[item.row.reason]}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginTop: spacing.xs,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.gutter - spacing.xs,
  },
  headingText: { flex: 1, paddingVertical: spacing.xs },
  row: {
    gap: 2,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
