import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import { getInitial } from '../../utils/formatTitle';
import { getFallbackGradient } from '../../utils/titleGradient';
import { AppText } from '../common/AppText';
import { Gradient } from '../common/Gradient';

interface PersonAvatarProps {
  name: string;
  size: number;
}

/** Returns the initials of the first and last words, without a suffix such as "Jr.". */
function getInitials(name: string): string {
  const [first = '', ...others] = name
    .replace(/,? (Jr\.?|Sr\.?|II|III)$/, '')
    .split(/\s+/);
  return getInitial(first) + getInitial(others.at(-1) ?? '');
}

export function PersonAvatar({ name, size }: PersonAvatarProps) {
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Gradient
        colors={getFallbackGradient(name)}
        direction="diagonal"
        style={StyleSheet.absoluteFill}
      />
      <AppText variant="heading" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.posterEdge,
  },
});
