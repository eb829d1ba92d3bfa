import Newspaper from 'lucide-react-native/icons/newspaper';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import type { TrialPeriod } from '../../domain/billing/plans';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { LogoMark } from '../common/LogoMark';

const BENEFITS = [
  {
    icon: Sparkles,
    title: 'Ask for anything',
    detail: 'A mood, a time limit, a half-remembered scene',
  },
  {
    icon: ShieldCheck,
    title: 'Honest takes, no spoilers',
    detail: 'Only titles you can play on your platforms',
  },
  {
    icon: Newspaper,
    title: 'Your evening digest',
    detail: 'A pick, an anniversary and a story',
  },
];

/** On a short window the benefits shrink to one line each, to keep the plans in view. */
export function PremiumBenefits({
  trialPeriod,
}: {
  trialPeriod: TrialPeriod | null;
}) {
  const isShortWindow = useIsShortWindow();
  const headlineVariant = isShortWindow ? 'title' : 'display';

  return (
    <View style={styles.pitch}>
      <View style={styles.brandLine}>
        <View style={styles.brand}>
          <LogoMark size={22} />
          <AppText variant="overline" color="accentText" style={styles.text}>
            Nightreel Premium
          </AppText>
        </View>
        {trialPeriod && (
          <Badge
            tone="success"
            label={`${formatCount(trialPeriod.count, trialPeriod.unit)} free`}
          />
        )}
      </View>
      <AppText variant={headlineVariant} role="heading">
        A film expert{'\n'}
        <AppText variant={headlineVariant} color="accent">
          in your pocket
        </AppText>
      </AppText>
      {BENEFITS.map(({ icon, title, detail }) => (
        <View key={title} style={styles.benefit}>
          <View style={!isShortWindow && styles.iconTile}>
            <Icon icon={icon} size={sizes.icon} color="accentText" />
          </View>
          <View style={styles.text}>
            <AppText variant={isShortWindow ? 'label' : 'subheading'}>
              {title}
            </AppText>
            {!isShortWindow && (
              <AppText variant="caption" color="textSecondary">
                {detail}
              </AppText>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { gap: spacing.md },
  brandLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  brand: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
  },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconTile: {
    padding: 9,
    borderRadius: spacing.gridGap,
    backgroundColor: colors.accentSurface,
  },
  text: { flexShrink: 1 },
});
