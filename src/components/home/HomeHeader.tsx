import { useNavigation } from '@react-navigation/native';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import { IconButton } from '../common/IconButton';
import { Wordmark } from '../common/Wordmark';

interface HomeHeaderProps {
  /** Offered to screen readers in place of pulling the list down. */
  onRefresh?: () => void;
}

const REFRESH_ACTIONS = [{ name: 'refresh', label: 'Refresh' }];

export function HomeHeader({ onRefresh }: HomeHeaderProps) {
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <View
        accessible
        role="heading"
        accessibilityActions={onRefresh && REFRESH_ACTIONS}
        onAccessibilityAction={() => onRefresh?.()}
      >
        <Wordmark />
      </View>
      <IconButton
        icon={Newspaper}
        accessibilityLabel="Evening digest"
        onPress={() => navigation.navigate('Digest')}
        style={styles.digestButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: sizes.headerHeight,
    paddingHorizontal: spacing.gutter,
  },
  digestButton: { backgroundColor: colors.translucentControl },
});
