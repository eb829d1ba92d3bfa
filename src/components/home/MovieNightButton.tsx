import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { useProfile } from '../../hooks/useProfile';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { ScalePressable } from '../common/ScalePressable';

export function MovieNightButton({ width }: { width: DimensionValue }) {
  const navigation = useNavigation();
  const { firstName } = useProfile();

  return (
    <ScalePressable
      aria-label="Movie night"
      accessibilityHint="A game for two people to agree on a title"
      onPress={() => navigation.navigate('MovieNight')}
      style={[styles.button, { width }]}
    >
      <View style={styles.avatars}>
        <Avatar name={firstName} size={28} />
        <Avatar color="playerTwo" size={32} style={styles.secondAvatar} />
      </View>
      <AppText variant="label">Movie night</AppText>
      <AppText variant="captionSmall" color="textSecondary">
        Play for two
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceRaised,
  },
  avatars: { flexDirection: 'row', alignItems: 'center', marginBottom: 2 },
  secondAvatar: {
    marginLeft: -spacing.sm,
    borderWidth: 2,
    borderColor: colors.surfaceRaised,
  },
});
