import { useNavigation } from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { StyleSheet, View } from 'react-native';

import {
  colors,
  MAX_BAR_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../../constants/theme';
import type { SessionFilters } from '../../types/sessionFilters';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ScalePressable } from '../common/ScalePressable';
import { ScreenHeader } from '../common/ScreenHeader';
import { describeSessionFilters } from '../sessionFilters/sessionFilterText';

interface TonightHeaderProps {
  filters: SessionFilters;
  onOpenFilters: () => void;
}

export function TonightHeader({ filters, onOpenFilters }: TonightHeaderProps) {
  const summary = describeSessionFilters(filters);
  const navigation = useNavigation();

  return (
    <>
      <ScreenHeader
        onClose={navigation.goBack}
        buttonVariant="overlay"
        action={
          <IconButton
            icon={SlidersHorizontal}
            variant={summary ? 'tinted' : 'overlay'}
            accessibilityLabel="Filters"
            onPress={() => onOpenFilters()}
          />
        }
      >
        <View style={styles.pill}>
          <AppText
            variant="subheading"
            role="heading"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            Tonight
          </AppText>
        </View>
      </ScreenHeader>
      {summary !== '' && (
        <ScalePressable
          aria-label={`Filters: ${summary}`}
          onPress={() => onOpenFilters()}
          style={styles.summaryTarget}
        >
          <View style={styles.summary}>
            <AppText
              variant="label"
              color="accentText"
              align="center"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {summary}
            </AppText>
          </View>
        </ScalePressable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summaryTarget: {
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.gutter,
  },
  summary: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentSurface,
  },
  pill: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.artworkOverlay,
  },
});
