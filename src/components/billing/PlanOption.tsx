import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import {
  formatYearlyPricePerMonth,
  type Plan,
} from '../../domain/billing/plans';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { ScalePressable } from '../common/ScalePressable';
import { PLAN_LABELS } from './planLabels';

interface PlanOptionProps {
  plan: Plan;
  savingPercent: number | null;
  isSelected: boolean;
  onSelect: () => void;
}

export const PLAN_OPTION_HEIGHT = 102;

/** A price of more characters takes a smaller size, to fit half of a 320-point screen. */
const MAX_LARGE_PRICE_LENGTH = 7;

export function PlanOption({
  plan,
  savingPercent,
  isSelected,
  onSelect,
}: PlanOptionProps) {
  const { name, period } = PLAN_LABELS[plan.id];
  const savingLabel = savingPercent === null ? '' : `Save ${savingPercent}%`;
  const isPriceLong = plan.displayPrice.length > MAX_LARGE_PRICE_LENGTH;

  return (
    <ScalePressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${plan.displayPrice} ${period}. ${savingLabel}`.trim()}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      {savingLabel !== '' && (
        <Badge tone="accent" label={savingLabel} style={styles.saving} />
      )}
      <View style={styles.nameLine}>
        <AppText variant="label" maxFontSizeMultiplier={1.4}>
          {name}
        </AppText>
        <View style={[styles.radio, isSelected && styles.selectedRadio]}>
          {isSelected && <Icon icon={Check} size={14} color="onAccent" />}
        </View>
      </View>
      <AppText
        variant={isPriceLong ? 'button' : 'titleSmall'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        adjustsFontSizeToFit
      >
        {plan.displayPrice}
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.4}
      >
        {plan.id === 'yearly'
          ? `${formatYearlyPricePerMonth(plan)} a month`
          : 'Billed monthly'}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    gap: 3,
    minHeight: PLAN_OPTION_HEIGHT,
    paddingHorizontal: 14,
    paddingTop: 14,
    paddingBottom: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: {
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
  saving: {
    position: 'absolute',
    top: 0,
    left: spacing.md,
    transform: [{ translateY: '-55%' }],
  },
  nameLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  radio: {
    width: sizes.icon,
    height: sizes.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.textTertiary,
  },
  selectedRadio: { borderColor: colors.accent, backgroundColor: colors.accent },
});
