import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

interface StarsProps {
  count: number;
  size?: number;
}

/** A read-only rating out of five. */
export function Stars({ count, size = 14 }: StarsProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={`${count} out of ${STAR_VALUES.length} stars`}
      style={styles.row}
    >
      {STAR_VALUES.map(value => (
        <Icon
          key={value}
          icon={Star}
          size={size}
          color={value <= count ? 'rating' : 'textTertiary'}
          isFilled={value <= count}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
});
