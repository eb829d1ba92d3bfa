import Crown from 'lucide-react-native/icons/crown';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Entitlement } from '../../domain/billing/entitlement';
import { lastPurchaseSetting } from '../../store/billing/billingSettings';
import { useEntitlement } from '../../store/billing/useEntitlement';
import { useSetting } from '../../store/session/useSetting';
import { useToday } from '../../store/session/useToday';
import { formatShortDate, toCalendarDate } from '../../utils/calendarDate';
import { joinMeta } from '../../utils/formatTitle';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

function describeRenewal(
  { expiresAt, purchasedAt, plan, willRenew }: Entitlement,
  trialEndsOn: string | null | undefined,
  today: string,
): string {
  if (trialEndsOn && today < trialEndsOn) {
    return `free trial ends ${formatShortDate(trialEndsOn, today)}`;
  }
  // With `purchasedAt`, `expiresAt` is an estimate and is not shown.
  if (expiresAt === null || purchasedAt) {
    return willRenew ? `renews ${plan}` : 'won’t renew';
  }
  const expiryDate = toCalendarDate(new Date(expiresAt));
  if (expiryDate < today) {
    return 'waiting for the store';
  }
  return `${willRenew ? 'renews' : 'ends'} ${formatShortDate(expiryDate, today)}`;
}

export function SubscriptionStatus() {
  const { entitlement, isPremium } = useEntitlement();
  const today = useToday();
  const trialEndsOn = useSetting(lastPurchaseSetting)?.trialEndsOn;

  return (
    <View style={styles.status}>
      {isPremium && <Icon icon={Crown} size={14} color="rating" isFilled />}
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {isPremium && entitlement
          ? joinMeta([
              'Premium',
              describeRenewal(entitlement, trialEndsOn, today),
            ])
          : 'Free plan'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
