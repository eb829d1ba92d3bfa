import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { useLibraryActions } from '../../hooks/useLibraryActions';
import type { TitleList } from '../../types/library';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { ListLabel } from './ListLabel';

interface ListOrderSheetProps {
  lists: readonly TitleList[];
  visible: boolean;
  onClose: () => void;
}

export function ListOrderSheet({
  lists,
  visible,
  onClose,
}: ListOrderSheetProps) {
  const { moveList } = useLibraryActions();

  return (
    <Sheet
      visible={visible}
      title="Reorder your lists"
      onClose={onClose}
      footer={<Button label="Done" onPress={() => onClose()} />}
    >
      {lists.map((list, index) => (
        <View key={list.id} style={styles.row}>
          <ListLabel list={list} />
          <IconButton
            icon={ArrowUp}
            accessibilityLabel={`Move ${list.name} up`}
            disabled={index === 0}
            onPress={() => moveList(list.id, index - 1)}
            style={styles.button}
          />
          <IconButton
            icon={ArrowDown}
            accessibilityLabel={`Move ${list.name} down`}
            disabled={index === lists.length - 1}
            onPress={() => moveList(list.id, index + 1)}
            style={styles.button}
          />
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { backgroundColor: colors.controlBackgroundRaised },
});
