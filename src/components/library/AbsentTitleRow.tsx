import Trash from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { TitleAbsence } from '../../hooks/useListTitles';
import type { TitleReference } from '../../types/records';
import { joinMeta } from '../../utils/formatTitle';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { FindTitleButton } from './FindTitleButton';
import { ReferencePoster } from './ReferencePoster';
import { RowDivider } from './RowDivider';
import { formatReferenceName } from './viewingText';

interface AbsentTitleRowProps {
  title: TitleReference;
  absence: TitleAbsence;
  posterWidth: number;
  onRemove: () => void;
}

const EXPLANATIONS: Record<TitleAbsence, string | null> = {
  loading: null,
  offline: 'More once back online',
  unlisted: 'No longer in the catalogue',
};

/** The row of a listed title that is unmatched, or that the cache does not hold. */
export function AbsentTitleRow({
  title,
  absence,
  posterWidth,
  onRemove,
}: AbsentTitleRowProps) {
  const isUnmatched = title.id === null;
  const name = formatReferenceName(title);

  return (
    <View testID="absent-title-row" style={styles.row}>
      <ReferencePoster title={title} width={posterWidth} />
      <View style={styles.text}>
        <AppText variant="subheading">{name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {joinMeta([
            title.year,
            isUnmatched ? 'Imported' : EXPLANATIONS[absence],
          ])}
        </AppText>
        {isUnmatched && <FindTitleButton title={title} />}
      </View>
      <IconButton
        icon={Trash}
        variant="plain"
        iconColor="textTertiary"
        accessibilityLabel={`Remove ${title.name || 'this title'}`}
        onPress={() => onRemove()}
      />
      <RowDivider posterWidth={posterWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 9.5,
  },
  text: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
