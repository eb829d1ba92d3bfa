import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Title } from '../../types/catalogue';
import { darkenColor, getTitleGradient } from '../../utils/titleGradient';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Gradient } from '../common/Gradient';
import { LogoMark } from '../common/LogoMark';
import { Backdrop } from '../title/Backdrop';

const ARTWORK_WIDTH = 104;
const ARTWORK_HEIGHT = 220;
const TINT_BRIGHTNESS = 0.3;
/** With less room for the text, at normal text size, the artwork is left out. */
const MIN_TEXT_WIDTH = 200;
const MAX_SHORT_LENGTH = 70;

/** Renders nothing for a title without a pitch. */
export function PitchCard({ title }: { title: Title }) {
  const { width, fontScale } = useWindowDimensions();
  const hasArtwork =
    width - 2 * spacing.gutter - ARTWORK_WIDTH >= MIN_TEXT_WIDTH * fontScale;
  const tint = darkenColor(getTitleGradient(title)[0], TINT_BRIGHTNESS);

  if (!title.pitch) {
    return null;
  }
  return (
    <Card
      testID="pitch-card"
      style={[
        styles.card,
        hasArtwork && styles.cardWithArtwork,
        { backgroundColor: tint },
      ]}
    >
      {hasArtwork && (
        <View style={styles.artwork}>
          <Backdrop
            title={title}
            height={ARTWORK_HEIGHT}
            scrim="bottom"
            bottomScrimHeight={0}
          />
          <Gradient
            colors={[tint, `${tint}00`]}
            locations={[0, 0.6]}
            direction="horizontal"
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <View style={styles.overline}>
        <LogoMark size={14} />
        <AppText variant="overline" color="accentText">
          In a line
        </AppText>
      </View>
      <AppText
        variant="heading"
        style={
          title.pitch.length > MAX_SHORT_LENGTH
            ? styles.longPitch
            : styles.pitch
        }
      >
        {title.pitch}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', gap: 6, minHeight: 100, padding: 14 },
  cardWithArtwork: { paddingRight: ARTWORK_WIDTH - spacing.xs },
  artwork: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    width: ARTWORK_WIDTH,
  },
  overline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  pitch: { fontSize: 18, lineHeight: 23 },
  longPitch: { fontSize: 16, lineHeight: 21 },
});
