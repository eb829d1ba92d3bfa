import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { Button, type ButtonProps } from '../common/Button';
import { PinnedFooter } from '../common/PinnedFooter';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

interface OnboardingStepProps {
  stepNumber: number;
  /** A line above the pinned button. */
  status?: string;
  action: ButtonProps;
  onSkip?: () => void;
  /** The step's scrolling content. */
  children: ReactNode;
}

const STEP_NUMBERS = [1, 2, 3, 4];

export function OnboardingStep({
  stepNumber,
  status,
  action,
  onSkip,
  children,
}: OnboardingStepProps) {
  const navigation = useNavigation();
  return (
    <Screen hasHeaderGradient>
      <ScreenHeader
        buttonVariant="plain"
        onBack={navigation.goBack}
        action={
          onSkip && (
            <Button
              label="Skip"
              variant="plain"
              size="compact"
              onPress={onSkip}
              style={styles.skip}
            />
          )
        }
      >
        <View
          accessible
          role="progressbar"
          aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}
          style={styles.progress}
        >
          {STEP_NUMBERS.map(number => (
            <View
              key={number}
              style={[
                styles.segment,
                number <= stepNumber && styles.completedSegment,
              ]}
            />
          ))}
        </View>
      </ScreenHeader>
      <View style={styles.content}>{children}</View>
      <PinnedFooter status={status} action={action} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skip: { paddingHorizontal: spacing.xs },
  progress: { flexDirection: 'row', gap: 6, width: '75%', maxWidth: 194 },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.controlBackgroundRaised,
  },
  completedSegment: { backgroundColor: colors.accent },
  content: { flex: 1 },
});
