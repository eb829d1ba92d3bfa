import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, fonts, radii } from '../../constants/theme';
import { getInitial } from '../../utils/formatTitle';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface AvatarProps {
  /** Shown as its initial. A blank name shows a person icon. */
  name?: string | null;
  size?: number;
  color?: 'playerOne' | 'playerTwo';
  style?: StyleProp<ViewStyle>;
}

export function Avatar({
  name,
  size = 32,
  color = 'playerOne',
  style,
}: AvatarProps) {
  const initial = getInitial(name ?? '');
  const circle = { width: size, height: size, backgroundColor: colors[color] };

  return (
    <View aria-hidden style={[styles.avatar, circle, style]}>
      {initial === '' ? (
        <Icon icon={UserRound} size={size * 0.52} color="onAccent" />
      ) : (
        <AppText
          color="onAccent"
          allowFontScaling={false}
          style={[
            styles.initial,
            { fontSize: size * 0.42, lineHeight: size * 0.6 },
          ]}
        >
          {initial}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  initial: { fontFamily: fonts.bold },
});
