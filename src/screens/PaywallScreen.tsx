import { StackActions, useFocusEffect } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRestorePurchases } from '../api/billing';
import { CheckoutForm } from '../components/billing/CheckoutForm';
import { PremiumBenefits } from '../components/billing/PremiumBenefits';
import { Button } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { PosterCollage } from '../components/title/PosterCollage';
import { colors, sizes, spacing } from '../constants/theme';
import { useCheckout } from '../hooks/useCheckout';
import { useOpenAsk } from '../hooks/useOpenAsk';
import type { RootScreenProps } from '../routes/types';
import { useEntitlement } from '../store/billing/useEntitlement';

export function PaywallScreen({
  navigation,
  route,
}: RootScreenProps<'Paywall'>) {
  const destination = route.params?.destination;
  const insets = useSafeAreaInsets();
  const checkout = useCheckout();
  const openAsk = useOpenAsk();
  const { isPremium } = useEntitlement();
  const { startRestore, isRestoring } = useRestorePurchases();
  const [isScrolled, setIsScrolled] = useState(false);

  // Runs when a purchase, a restore or a later approval sets `isPremium`.
  useFocusEffect(
    useCallback(() => {
      if (!isPremium) {
        return;
      }
      if (!destination) {
        navigation.goBack();
      } else if (destination.screen === 'Ask') {
        openAsk();
      } else {
        navigation.dispatch(
          StackActions.replace(destination.screen, destination.params),
        );
      }
    }, [destination, isPremium, navigation, openAsk]),
  );

  return (
    <Screen edges={['bottom']}>
      <ScrollView
        bounces={false}
        scrollEventThrottle={100}
        onScroll={event =>
          setIsScrolled(event.nativeEvent.contentOffset.y > sizes.headerHeight)
        }
        contentContainerStyle={styles.content}
      >
        <PosterCollage
          minHeight={insets.top + sizes.headerHeight + spacing.md}
          style={styles.collage}
        />
        <View style={styles.offer}>
          <PremiumBenefits trialPeriod={checkout.trialPeriod} />
          <CheckoutForm checkout={checkout} />
        </View>
        <View style={styles.links}>
          <Button
            label="Restore purchases"
            variant="plain"
            size="compact"
            isLoading={isRestoring}
            onPress={startRestore}
          />
          {(['Terms', 'Privacy'] as const).map(screen => (
            <Button
              key={screen}
              label={screen}
              variant="plain"
              size="compact"
              onPress={() => navigation.navigate(screen)}
            />
          ))}
        </View>
      </ScrollView>
      {isScrolled && (
        <View style={[styles.statusBarCover, { height: insets.top }]} />
      )}
      <IconButton
        icon={X}
        variant="overlay"
        accessibilityLabel="Close"
        onPress={() => navigation.goBack()}
        style={[styles.closeButton, { top: insets.top + 6 }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  collage: { marginBottom: -spacing.md },
  offer: { gap: spacing.xxl, paddingHorizontal: spacing.gutter },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  statusBarCover: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
  },
  closeButton: { position: 'absolute', right: spacing.lg },
});
