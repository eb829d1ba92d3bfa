import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { TitleList } from '../../types/library';
import { Icon } from '../common/Icon';
import { ScalePressable } from '../common/ScalePressable';
import { ListLabel } from './ListLabel';

interface ListChoiceRowProps {
  list: TitleList;
  isChecked: boolean;
  onPress: () => void;
}

export function ListChoiceRow({
  list,
  isChecked,
  onPress,
}: ListChoiceRowProps) {
  return (
    <ScalePressable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={list.name}
      onPress={() => onPress()}
      style={styles.row}
    >
      <ListLabel list={list} />
      <Icon
        icon={isChecked ? CircleCheck : Circle}
        size={24}
        color={isChecked ? 'accent' : 'textTertiary'}
      />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
