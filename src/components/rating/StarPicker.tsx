import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { ScalePressable } from '../common/ScalePressable';
import { STAR_VALUES } from '../common/Stars';

interface StarPickerProps {
  value: number | null;
  onChange: (value: number | null) => void;
}

/** Indexed by the star count, with 0 for no rating. */
const VERDICTS = [
  ['Tap to rate', 'Or save it without stars.'],
  ['Not for me', 'Noted. It won’t come up again.'],
  ['It was so-so', 'Noted. It won’t come up again.'],
  ['Liked it', 'An evening well spent.'],
  ['Really liked it', 'We’ll find you more like this.'],
  ['Loved it', 'We’ll find you more like this.'],
] as const;

/** Pressing the chosen star again clears the rating. */
export function StarPicker({ value, onChange }: StarPickerProps) {
  const starCount = value ?? 0;
  const [verdict, explanation] = VERDICTS[starCount] ?? VERDICTS[0];

  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Your rating" style={styles.stars}>
        {STAR_VALUES.map(starValue => {
          const isFilled = starValue <= starCount;
          const isChosen = starValue === value;
          return (
            <ScalePressable
              key={starValue}
              role="radio"
              aria-checked={isChosen}
              aria-label={formatCount(starValue, 'star')}
              accessibilityHint={isChosen ? 'Clears your rating' : undefined}
              onPress={() => onChange(isChosen ? null : starValue)}
              style={styles.star}
            >
              <Star
                size={42}
                strokeWidth={1.25}
                color={isFilled ? colors.rating : colors.textTertiary}
                fill={isFilled ? colors.rating : 'none'}
              />
            </ScalePressable>
          );
        })}
      </View>
      <AppText variant="subheading" align="center" aria-live="polite">
        {verdict}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {explanation}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.sm },
  stars: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 6,
    marginBottom: spacing.xs,
  },
  star: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    width: 54,
    height: 54,
  },
});
