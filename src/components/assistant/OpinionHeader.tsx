import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Scale from 'lucide-react-native/icons/scale';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useOpenTitle } from '../../hooks/useOpenTitle';
import type { Title } from '../../types/catalogue';
import type { Opinion } from '../../types/conversation';
import { describeTitle } from '../../utils/formatTitle';
import { AppText } from '../common/AppText';
import { Gradient } from '../common/Gradient';
import { Icon } from '../common/Icon';
import { LogoMark } from '../common/LogoMark';
import { ScalePressable } from '../common/ScalePressable';
import { Backdrop } from '../title/Backdrop';
import { TitleMeta } from '../title/TitleMeta';

const HEIGHT = 212;
/** The artwork's subject is above its centre, so the excess is cropped at the bottom. */
const ARTWORK_HEIGHT = 280;
const SCRIM_COLORS = [
  `${colors.surface}00`,
  `${colors.surface}d9`,
  colors.surface,
];

const VERDICTS = {
  'must-see': {
    label: 'Must-see',
    icon: BadgeCheck,
    color: 'success',
    fill: colors.successSurface,
  },
  'worth-it': {
    label: 'Worth it',
    icon: ThumbsUp,
    color: 'success',
    fill: colors.successSurface,
  },
  mixed: {
    label: 'Mixed',
    icon: Scale,
    color: 'rating',
    fill: colors.warningSurface,
  },
  skip: {
    label: 'Skip it',
    icon: ThumbsDown,
    color: 'dangerText',
    fill: colors.dangerSurface,
  },
} as const;

interface OpinionHeaderProps {
  title: Title;
  verdict: Opinion['verdict'];
}

/** The artwork, verdict and name of an opinion. It opens the title. */
export function OpinionHeader({ title, verdict }: OpinionHeaderProps) {
  const openTitle = useOpenTitle();
  const { label, icon, color, fill } = VERDICTS[verdict];

  return (
    <ScalePressable
      aria-label={`${label}: ${describeTitle(title)}`}
      onPress={() => openTitle(title)}
      style={styles.header}
    >
      <Backdrop
        title={title}
        height={ARTWORK_HEIGHT}
        scrim="bottom"
        bottomScrimHeight={0}
        style={styles.backdrop}
      />
      <View style={styles.badges}>
        <View style={[styles.verdict, { backgroundColor: fill }]}>
          <Icon icon={icon} size={sizes.iconSmall} color={color} />
          <AppText variant="label" color={color}>
            {label}
          </AppText>
        </View>
        <View style={styles.logo}>
          <LogoMark size={20} />
        </View>
      </View>
      <Gradient
        colors={SCRIM_COLORS}
        locations={[0, 0.5, 1]}
        style={styles.caption}
      >
        <AppText variant="title" numberOfLines={4} maxFontSizeMultiplier={1.2}>
          {title.name}
        </AppText>
        <TitleMeta title={title} />
      </Gradient>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  header: {
    overflow: 'hidden',
    minHeight: HEIGHT,
    justifyContent: 'space-between',
  },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0 },
  badges: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: spacing.md,
  },
  verdict: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 32,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
  },
  logo: {
    padding: 6,
    borderRadius: radii.full,
    backgroundColor: colors.artworkOverlay,
  },
  caption: { gap: spacing.xs, paddingHorizontal: 14, paddingTop: 56 },
});
