import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Ban from 'lucide-react-native/icons/ban';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Drama from 'lucide-react-native/icons/drama';
import Globe from 'lucide-react-native/icons/globe';
import Heart from 'lucide-react-native/icons/heart';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Layers from 'lucide-react-native/icons/layers';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Timer from 'lucide-react-native/icons/timer';
import Tv from 'lucide-react-native/icons/tv';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { colors, fonts, radii, spacing } from '../../constants/theme';
import type { Criterion } from '../../types/conversation';
import { blockRepeatPress } from '../../utils/repeatPress';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ScalePressable } from '../common/ScalePressable';

const ICONS: Record<Criterion['type'], LucideIcon> = {
  runtime: Timer,
  total_runtime: Timer,
  seasons: Layers,
  weekend: CalendarDays,
  era: CalendarDays,
  kind: Tv,
  genre: Drama,
  origin: Globe,
  person: User,
  platform: Tv,
  age: Baby,
  content: ShieldCheck,
  arrival: Sparkles,
  departure: Hourglass,
  quality: Sparkles,
  company: Users,
  title: Heart,
};
const ICON_SIZE = 14;

interface ConstraintChipProps {
  criterion: Criterion;
  /** Without it, the chip is inert. */
  onRemove?: (criterion: Criterion) => void;
}

/** One thing that the assistant understood: a 32-point pill inside a 44-point target. */
export function ConstraintChip({ criterion, onRemove }: ConstraintChipProps) {
  const { type, label, isNegated } = criterion;
  const pill = (
    <View style={[styles.pill, !onRemove && styles.inertPill]}>
      <Icon
        icon={isNegated && type !== 'content' ? Ban : ICONS[type]}
        size={ICON_SIZE}
        color={onRemove ? 'accentText' : 'textTertiary'}
      />
      <AppText
        variant="caption"
        color={onRemove ? 'textPrimary' : 'textSecondary'}
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
      {onRemove && <Icon icon={X} size={ICON_SIZE} color="textSecondary" />}
    </View>
  );

  return onRemove ? (
    <ScalePressable
      aria-label={`Drop ${label}`}
      onPress={() => {
        blockRepeatPress();
        onRemove(criterion);
      }}
      style={styles.target}
    >
      {pill}
    </ScalePressable>
  ) : (
    <View style={styles.target}>{pill}</View>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: 6 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 32,
    paddingHorizontal: spacing.gridGap,
    paddingVertical: spacing.xs,
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentSurface,
  },
  inertPill: { borderColor: colors.border, backgroundColor: colors.surface },
  label: { flexShrink: 1, fontFamily: fonts.medium },
});
