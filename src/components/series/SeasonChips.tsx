import Check from 'lucide-react-native/icons/check';
import { useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import type { Season } from '../../domain/series/seriesStatus';
import { AppText } from '../common/AppText';
import { HorizontalScroll } from '../common/HorizontalScroll';
import { Icon } from '../common/Icon';
import { ScalePressable } from '../common/ScalePressable';

interface SeasonChipsProps {
  seasons: readonly Season[];
  selectedNumber: number;
  onSelect: (seasonNumber: number) => void;
}

/** The distance from the screen's edge at which the selected chip comes to rest. */
const SELECTED_OFFSET = 140;

export function SeasonChips({
  seasons,
  selectedNumber,
  onSelect,
}: SeasonChipsProps) {
  const scrollRef = useRef<ScrollView>(null);

  function revealChip({ nativeEvent }: LayoutChangeEvent) {
    scrollRef.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - SELECTED_OFFSET),
      animated: false,
    });
  }

  return (
    <HorizontalScroll ref={scrollRef} role="tablist" aria-label="Seasons">
      {seasons.map(({ number, isFinished }) => {
        const isSelected = number === selectedNumber;
        return (
          <ScalePressable
            key={number}
            role="tab"
            aria-selected={isSelected}
            aria-label={`Season ${number}${isFinished ? ', watched' : ''}`}
            onLayout={event => isSelected && revealChip(event)}
            onPress={() => onSelect(number)}
            style={styles.target}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              {isFinished && <Icon icon={Check} size={14} color="success" />}
              <AppText
                variant="label"
                color={isSelected ? 'accentText' : 'textPrimary'}
              >
                {isSelected ? `Season ${number}` : `S${number}`}
              </AppText>
            </View>
          </ScalePressable>
        );
      })}
    </HorizontalScroll>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.controlBackground,
    backgroundColor: colors.controlBackground,
  },
  selectedPill: {
    paddingHorizontal: spacing.xl,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentSelected,
  },
});
