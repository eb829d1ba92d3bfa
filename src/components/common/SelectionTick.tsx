import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import { Icon } from './Icon';

/** The tick on a selected tile, `inset` points inside its top right corner. */
export function SelectionTick({ inset }: { inset: number }) {
  return (
    <View style={[styles.tick, { top: inset, right: inset }]}>
      <Icon icon={Check} size={14} color="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  tick: {
    position: 'absolute',
    padding: 3,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
});
