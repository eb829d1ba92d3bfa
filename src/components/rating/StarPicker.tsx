import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { STAR_STEP } from '../../types/records';
import { AppText } from '../common/AppText';
import { ScalePressable } from '../common/ScalePressable';
import { STAR_VALUES, StarShapes } from '../common/Stars';
import { StatusText } from '../common/StatusText';
import { formatStars } from '../library/viewingText';

interface StarPickerProps {
  value: number | null;
  onChange: (value: number | null) => void;
}

/** Indexed by the whole stars, with 0 for no rating. */
const VERDICTS = [
  ['Tap to rate', 'Tap again for a half, or save it without stars.'],
  ['Not for me', 'Noted. It won’t come up again.'],
  ['It was so-so', 'Noted. It won’t come up again.'],
  ['Liked it', 'An evening well spent.'],
  ['Really liked it', 'We’ll find you more like this.'],
  ['Loved it', 'We’ll find you more like this.'],
] as const;

/** A press on a star gives it whole, a second gives half of it, and a third clears the rating. */
function getNextValue(value: number | null, starValue: number): number | null {
  if (value === starValue) {
    return starValue - STAR_STEP;
  }
  return value === starValue - STAR_STEP ? null : starValue;
}

export function StarPicker({ value, onChange }: StarPickerProps) {
  const starCount = value ?? 0;
  const [verdict, explanation] =
    VERDICTS[value ? Math.max(1, Math.floor(value)) : 0]!;

  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Your rating" style={styles.stars}>
        {STAR_VALUES.map(starValue => {
          const isChosen = starValue === Math.ceil(starCount);
          const nextValue = getNextValue(value, starValue);
          const hint = nextValue
            ? `Gives ${formatStars(nextValue)}`
            : 'Clears your rating';
          return (
            <ScalePressable
              key={starValue}
              role="radio"
              aria-checked={isChosen}
              aria-label={formatStars(isChosen ? starCount : starValue)}
              accessibilityHint={isChosen ? hint : undefined}
              onPress={() => onChange(nextValue)}
              style={styles.star}
            >
              <StarShapes
                starCount={1}
                filledCount={Math.min(1, starCount - starValue + 1)}
                size={42}
              />
            </ScalePressable>
          );
        })}
      </View>
      <StatusText variant="subheading" color="textPrimary" align="center">
        {verdict}
      </StatusText>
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
