import { useNavigation } from '@react-navigation/native';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import { IconButton } from '../common/IconButton';
import { Wordmark } from '../common/Wordmark';

export function HomeHeader() {
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <Wordmark />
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
