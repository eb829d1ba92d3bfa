import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, MAX_BAR_FONT_SCALE, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MAX_VIEWER_AGE, MIN_VIEWER_AGE } from '../../types/sessionFilters';
import { blockRepeatPress } from '../../utils/repeatPress';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';

interface AgeStepperProps {
  viewerAge: number | undefined;
  onChange: (
    update: (viewerAge: number | undefined) => number | undefined,
  ) => void;
}

const INITIAL_VIEWER_AGE = 10;
/** With less room than this, at normal text size, the control wraps below the text. */
const MIN_TEXT_WIDTH = 110;

function decrementAge(viewerAge = MAX_VIEWER_AGE + 1): number {
  return Math.max(MIN_VIEWER_AGE, viewerAge - 1);
}

/** One above `MAX_VIEWER_AGE` removes the limit. */
function incrementAge(viewerAge = MAX_VIEWER_AGE): number | undefined {
  return viewerAge < MAX_VIEWER_AGE ? viewerAge + 1 : undefined;
}

export function AgeStepper({ viewerAge, onChange }: AgeStepperProps) {
  const { fontScale } = useWindowDimensions();
  const hasLimit = viewerAge !== undefined;
  const description = hasLimit
    ? `Nothing rated over ${viewerAge}`
    : 'No age limit';
  useAnnouncement(hasLimit ? description : undefined);

  return (
    <Card style={styles.card}>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText variant="label">Youngest viewer</AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
      {hasLimit ? (
        <View style={styles.stepper}>
          <IconButton
            icon={Minus}
            accessibilityLabel="Younger"
            disabled={viewerAge <= MIN_VIEWER_AGE}
            onPress={() => onChange(decrementAge)}
            style={styles.stepButton}
          />
          <View testID="viewer-age" style={styles.value}>
            <AppText
              variant="heading"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {viewerAge}
            </AppText>
            <AppText
              variant="micro"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              years
            </AppText>
          </View>
          <IconButton
            icon={Plus}
            accessibilityLabel="Older"
            onPress={() => {
              if (viewerAge >= MAX_VIEWER_AGE) {
                blockRepeatPress();
              }
              onChange(incrementAge);
            }}
            style={styles.stepButton}
          />
        </View>
      ) : (
        <Button
          label="Set an age"
          variant="secondary"
          size="compact"
          onPress={() => {
            blockRepeatPress();
            onChange(() => INITIAL_VIEWER_AGE);
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 11,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  stepButton: { backgroundColor: colors.controlBackground },
  value: { alignItems: 'center', paddingHorizontal: spacing.sm },
});
