import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { getYearlySavingPercent } from '../../domain/billing/plans';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Checkout } from '../../hooks/useCheckout';
import type { PurchaseResult } from '../../services/billing/billing';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { LoadingView } from '../common/LoadingView';
import { Notice } from '../common/Notice';
import { Skeleton } from '../common/Skeleton';
import { PLAN_LABELS } from './planLabels';
import { PLAN_OPTION_HEIGHT, PlanOption } from './PlanOption';

const STORE_NAME = Platform.OS === 'android' ? 'Google Play' : 'App Store';

const PURCHASE_NOTICES: Partial<
  Record<PurchaseResult['status'], ComponentProps<typeof Notice>>
> = {
  pending: {
    icon: Hourglass,
    title: 'Waiting for the store',
    message: 'Premium starts as soon as the payment is approved.',
  },
  refused: {
    icon: CircleAlert,
    tone: 'danger',
    title: 'That didn’t go through',
    message: 'Check your payment details in the store, then try again.',
  },
  unreachable: {
    icon: WifiOff,
    title: 'Couldn’t reach the store',
    message: 'Check your connection, then try again.',
  },
};

function CheckoutSkeleton() {
  return (
    <LoadingView label="Loading plans" style={styles.form}>
      <View style={styles.plans}>
        {Object.keys(PLAN_LABELS).map(planId => (
          <View key={planId} style={styles.planSkeleton}>
            <Skeleton height={PLAN_OPTION_HEIGHT} radius={radii.card} />
          </View>
        ))}
      </View>
      <Skeleton height={sizes.button} radius={radii.control} />
      <Skeleton width="80%" height={18} style={styles.termsSkeleton} />
    </LoadingView>
  );
}

export function CheckoutForm({ checkout }: { checkout: Checkout }) {
  const { plans, selectedPlan, trialPeriod, purchaseStatus } = checkout;
  const notice = purchaseStatus && PURCHASE_NOTICES[purchaseStatus];
  useAnnouncement(notice?.title);

  if (checkout.arePlansUnavailable) {
    return (
      <Notice
        icon={WifiOff}
        title="Plans are unavailable"
        message="The store isn’t answering. Browsing and your lists still work."
      >
        <Button label="Try again" onPress={checkout.reloadPlans} />
      </Notice>
    );
  }
  if (!selectedPlan) {
    return <CheckoutSkeleton />;
  }

  const price = `${selectedPlan.displayPrice} ${PLAN_LABELS[selectedPlan.id].period}`;
  return (
    <View style={styles.form}>
      <View role="radiogroup" aria-label="Plan" style={styles.plans}>
        {plans.map(plan => (
          <PlanOption
            key={plan.id}
            plan={plan}
            savingPercent={
              plan.id === 'yearly' ? getYearlySavingPercent(plans) : null
            }
            isSelected={plan === selectedPlan}
            onSelect={() => checkout.selectPlan(plan.id)}
          />
        ))}
      </View>
      {notice && <Notice {...notice} />}
      <Button
        label={
          trialPeriod
            ? `Start ${trialPeriod.count}-${trialPeriod.unit} free trial`
            : 'Subscribe'
        }
        isLoading={checkout.isPurchasing}
        disabled={checkout.isAwaitingApproval}
        onPress={() => checkout.startPurchase(selectedPlan)}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {trialPeriod ? `Then ${price}` : price}. Renews until you cancel, which
        you can do any time in your {STORE_NAME} subscriptions.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  plans: { flexDirection: 'row', gap: spacing.gridGap },
  planSkeleton: { flex: 1 },
  termsSkeleton: { alignSelf: 'center' },
});
