import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { fonts, gradients, radii, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Gradient } from '../common/Gradient';
import { LogoMark } from '../common/LogoMark';
import { ScalePressable } from '../common/ScalePressable';

/** Below this window width, at normal text size, the mark would touch the text. */
const MIN_WINDOW_WIDTH_FOR_MARK = 360;

export function TonightButton() {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const hasMark = width / fontScale >= MIN_WINDOW_WIDTH_FOR_MARK;

  return (
    <ScalePressable
      aria-label="Tonight"
      accessibilityHint="Picks one title for you"
      onPress={() => navigation.navigate('Tonight')}
      style={styles.button}
    >
      <Gradient
        colors={gradients.tonight}
        direction="horizontal"
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.text}>
        <AppText
          variant="title"
          color="onAccent"
          maxFontSizeMultiplier={1.3}
          style={styles.heading}
        >
          Tonight
        </AppText>
        <AppText variant="caption" color="onAccent" style={styles.caption}>
          One tap, one pick
        </AppText>
      </View>
      {hasMark && <LogoMark size={width > 380 ? 68 : 48} color="onAccent" />}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 92,
    overflow: 'hidden',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
  heading: { fontFamily: fonts.headingExtraBold },
  caption: { fontFamily: fonts.semiBold },
});
