import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, type ColorName } from '../../constants/theme';
import { formatNumber } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ScalePressable } from '../common/ScalePressable';
import type { PreviewSection, SectionName } from './previewSections';

const TABS: { name: SectionName; icon: LucideIcon; color: ColorName }[] = [
  { name: 'matched', icon: CircleCheck, color: 'success' },
  { name: 'undecided', icon: CircleQuestionMark, color: 'rating' },
  { name: 'notFound', icon: SearchX, color: 'textSecondary' },
  { name: 'skipped', icon: CircleMinus, color: 'textSecondary' },
];

interface SectionTabsProps {
  sections: Record<SectionName, PreviewSection>;
  selectedName: SectionName;
  onSelect: (name: SectionName) => void;
}

export function SectionTabs({
  sections,
  selectedName,
  onSelect,
}: SectionTabsProps) {
  return (
    <View role="tablist" style={styles.tabs}>
      {TABS.map(({ name, icon, color }) => {
        const { label, items } = sections[name];
        const count = formatNumber(items.length);
        const isSelected = name === selectedName;
        return (
          <ScalePressable
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={`${label}, ${count}`}
            onPress={() => onSelect(name)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <View style={styles.countLine}>
              <AppText variant="heading" maxFontSizeMultiplier={1.4}>
                {count}
              </AppText>
              <Icon icon={icon} color={items.length ? color : 'textTertiary'} />
            </View>
            <AppText
              variant={isSelected ? 'label' : 'caption'}
              color={isSelected ? 'textPrimary' : 'textSecondary'}
            >
              {label}
            </AppText>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gridGap },
  tab: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.gridGap,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selectedTab: {
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
  countLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
