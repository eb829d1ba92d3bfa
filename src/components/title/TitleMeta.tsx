import Star from 'lucide-react-native/icons/star';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { fonts, typography } from '../../constants/theme';
import type { Title } from '../../types/catalogue';
import {
  formatAgeRating,
  formatGenre,
  formatLength,
  formatRating,
  joinMeta,
  KIND_LABELS,
  META_SEPARATOR,
} from '../../utils/formatTitle';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const FIELD_FORMATTERS = {
  year: (title: Title) => title.year,
  kind: (title: Title) => KIND_LABELS[title.kind],
  genre: ({ genres: [genre] }: Title) => genre && formatGenre(genre),
  // A no-break space keeps "5 seasons" or "1h 48m" on one line.
  length: (title: Title) => formatLength(title)?.replace(' ', '\u00a0'),
  episodeLength: ({ runtimeMin }: Title) => runtimeMin && `${runtimeMin}m/ep`,
  ageRating: formatAgeRating,
};

interface TitleMetaProps {
  title: Title;
  /** What follows the rating. Absent values are left out. */
  fields?: readonly (keyof typeof FIELD_FORMATTERS)[];
  /** The one-line, 12-point form that fits under a poster. */
  isCompact?: boolean;
  /** Limits the text size, because a centred line would wrap off centre. */
  isCentered?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A line such as "★ 8.0 · 2021 · Film · 2h 35m". */
export function TitleMeta({
  title,
  fields = ['year', 'kind', 'length'],
  isCompact = false,
  isCentered = false,
  style,
}: TitleMetaProps) {
  const details = joinMeta(fields.map(field => FIELD_FORMATTERS[field](title)));
  const separator = isCompact ? ' ' : META_SEPARATOR;
  const variant = isCompact ? 'captionSmall' : 'caption';
  const maxFontSizeMultiplier = isCompact || isCentered ? 1.4 : 2;
  const { fontScale } = useWindowDimensions();
  const lineHeight =
    typography[variant].lineHeight * Math.min(fontScale, maxFontSizeMultiplier);

  return (
    <View style={[styles.line, style]}>
      {title.rating !== null && (
        <View style={[styles.star, { height: lineHeight }]}>
          <Icon icon={Star} size={12} color="rating" isFilled />
        </View>
      )}
      <AppText
        variant={variant}
        color="textSecondary"
        numberOfLines={isCompact ? 1 : undefined}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.text}
      >
        {title.rating !== null && (
          <AppText
            variant={variant}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            style={styles.rating}
          >
            {formatRating(title.rating)}
          </AppText>
        )}
        {title.rating !== null && details !== '' && separator}
        {details}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexShrink: 1, gap: 3 },
  star: { justifyContent: 'center' },
  text: { flexShrink: 1 },
  rating: { fontFamily: fonts.semiBold },
});
