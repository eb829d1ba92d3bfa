import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { getTitleKey } from '../../domain/library/titleReference';
import type { TitleList } from '../../types/library';
import { joinMeta } from '../../utils/formatTitle';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';

interface ListsHeaderProps {
  lists: readonly TitleList[];
  onCreate: () => void;
  onReorder: () => void;
}

export function ListsHeader({ lists, onCreate, onReorder }: ListsHeaderProps) {
  const titleKeys = new Set(
    lists.flatMap(({ items }) => items.map(({ title }) => getTitleKey(title))),
  );

  return (
    <View style={styles.header}>
      <View>
        <AppText variant="heading" role="heading">
          Your lists
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {joinMeta([
            formatCount(lists.length, 'list'),
            formatCount(titleKeys.size, 'title'),
          ])}
        </AppText>
      </View>
      <View style={styles.buttons}>
        {lists.length > 1 && (
          <IconButton
            icon={ArrowUpDown}
            accessibilityLabel="Reorder lists"
            onPress={() => onReorder()}
          />
        )}
        <Button
          label="New list"
          icon={Plus}
          size="compact"
          onPress={() => onCreate()}
          style={styles.createButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingBottom: spacing.gridGap,
  },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  createButton: { paddingHorizontal: spacing.md },
});
