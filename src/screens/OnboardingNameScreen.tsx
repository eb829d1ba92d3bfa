import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Icon } from '../components/common/Icon';
import { Screen } from '../components/common/Screen';
import { Wordmark } from '../components/common/Wordmark';
import { FirstNameField } from '../components/profile/FirstNameField';
import { RestoreOffer } from '../components/sync/RestoreOffer';
import { PosterCollage } from '../components/title/PosterCollage';
import { sizes, spacing } from '../constants/theme';
import type { OnboardingScreenProps } from '../routes/types';
import type { OnboardingAnswers } from '../store/onboarding/completeOnboarding';

/** In a narrower window, "More watching." would wrap in the display size. */
const MIN_WINDOW_WIDTH_FOR_DISPLAY = 360;

export function OnboardingNameScreen({
  navigation,
}: OnboardingScreenProps<'OnboardingName'>) {
  const { field } = useController<OnboardingAnswers, 'firstName'>({
    name: 'firstName',
  });
  const headingVariant =
    useWindowDimensions().width < MIN_WINDOW_WIDTH_FOR_DISPLAY
      ? 'title'
      : 'display';
  const insets = useSafeAreaInsets();
  const openNextStep = () => navigation.navigate('OnboardingPlatforms');

  return (
    <Screen edges={['bottom']}>
      <KeyboardAwareScrollView
        bottomOffset={sizes.button + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <PosterCollage
          minHeight={insets.top + 2 * sizes.headerHeight}
          style={styles.collage}
        />
        <Wordmark />
        <AppText variant={headingVariant} role="heading">
          Less scrolling.{'\n'}
          <AppText variant={headingVariant} color="accent">
            More watching.
          </AppText>
        </AppText>
        <AppText color="textSecondary">
          All your streaming platforms in one guide, with a film expert on call.
        </AppText>
        <FirstNameField
          value={field.value}
          onChangeText={field.onChange}
          returnKeyType="next"
          onSubmitEditing={openNextStep}
          style={styles.field}
        />
        <Button label="Get started" onPress={openNextStep} />
        <View>
          <RestoreOffer />
          <View style={styles.promise}>
            <Icon icon={ShieldCheck} size={14} color="textTertiary" />
            <AppText
              variant="caption"
              color="textTertiary"
              style={styles.promiseText}
            >
              No account. No ads. No trackers.
            </AppText>
          </View>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  field: { marginTop: spacing.md },
  collage: { marginHorizontal: -spacing.gutter, marginBottom: -spacing.xxxl },
  promise: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  promiseText: { flexShrink: 1 },
});
