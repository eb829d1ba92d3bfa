import { StyleSheet, View } from 'react-native';

import { colors, fonts } from '../../constants/theme';
import type { TitleReference } from '../../types/records';
import { formatKind, getInitial } from '../../utils/formatTitle';
import { getFallbackGradient } from '../../utils/titleGradient';
import { AppText } from '../common/AppText';
import { Gradient } from '../common/Gradient';

interface PosterFallbackProps {
  title: Pick<TitleReference, 'name' | 'kind' | 'year'> & { id: string };
  /** Replaces the kind. */
  label?: string;
  width: number;
}

/** Below this width the name would be too small to read. */
const MIN_WIDTH_FOR_TEXT = 80;
/** The width of an average heading glyph, as a fraction of the font size. */
const GLYPH_WIDTH_RATIO = 0.6;
const MIN_FONT_SIZE = 11;
const NAME_LINE_COUNT = 4;
/** Above this width the kind and the year grow with the poster. */
const MAX_WIDTH_FOR_SMALL_TEXT = 180;

/** Returns a font size at which the longest word fits a line, and the name its lines. */
function getNameFontSize(name: string, lineWidth: number): number {
  const wordLengths = name.split(/[\s-]+/).map(word => word.length);
  const lineLength = Math.max(
    ...wordLengths,
    name.length / (NAME_LINE_COUNT - 1),
    9,
  );
  return Math.max(MIN_FONT_SIZE, lineWidth / lineLength / GLYPH_WIDTH_RATIO);
}

/** A typographic poster that fills its parent. */
export function PosterFallback({ title, label, width }: PosterFallbackProps) {
  const gradient = getFallbackGradient(title.id);
  const initial = getInitial(title.name.replace(/^(the|an?) |^\W(?=\w)/i, ''));

  if (width < MIN_WIDTH_FOR_TEXT) {
    return (
      <Gradient colors={gradient} style={[styles.fill, styles.thumbnail]}>
        <AppText
          variant="display"
          color="textBody"
          allowFontScaling={false}
          style={{ fontSize: width * 0.5, lineHeight: width * 0.62 }}
        >
          {initial}
        </AppText>
        <View style={[styles.rule, { width: width * 0.24 }]} />
      </Gradient>
    );
  }
  const padding = width * 0.09;
  const fontSize = getNameFontSize(title.name, width - 2 * padding);
  const largeCaptionStyle = width > MAX_WIDTH_FOR_SMALL_TEXT && {
    fontSize: width * 0.06,
    lineHeight: width * 0.08,
  };

  return (
    <Gradient colors={gradient} style={[styles.fill, { padding }]}>
      <AppText
        variant="display"
        color="posterInitial"
        allowFontScaling={false}
        style={[
          styles.initial,
          { fontSize: width * 1.1, lineHeight: width * 1.15 },
        ]}
      >
        {initial}
      </AppText>
      <AppText
        variant={label ? 'micro' : 'overline'}
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.kind, largeCaptionStyle]}
      >
        {label ??
          (title.kind === 'documentary' ? 'Doc' : formatKind(title.kind))}
      </AppText>
      <View style={{ gap: width * 0.04 }}>
        <View style={[styles.rule, { width: width * 0.15 }]} />
        <AppText
          allowFontScaling={false}
          numberOfLines={NAME_LINE_COUNT}
          style={[styles.name, { fontSize, lineHeight: fontSize * 1.14 }]}
        >
          {title.name}
        </AppText>
        <AppText
          variant="captionSmall"
          color="textSecondary"
          allowFontScaling={false}
          style={largeCaptionStyle}
        >
          {title.year}
        </AppText>
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0 },
  thumbnail: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  initial: { position: 'absolute', top: 0, right: 0 },
  kind: { marginBottom: 'auto' },
  rule: { height: 2, backgroundColor: colors.accent },
  name: { fontFamily: fonts.headingBold },
});
