import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { useCallback, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { Button } from '../common/Button';
import { DebouncedSearchField } from '../common/DebouncedSearchField';
import { FilterChip } from '../common/FilterChip';
import { Icon } from '../common/Icon';
import { ScalePressable } from '../common/ScalePressable';
import type { LibraryFilterControl } from './useLibraryFilter';

interface LibraryToolbarProps {
  filter: LibraryFilterControl;
  searchLabel: string;
  sortChip: ReactNode;
  /** Takes the place of the platform filter until search opens. */
  trailing?: ReactNode;
}

export function LibraryToolbar({
  filter: { isPlayableOnly, isSearchOpen, updateFilter },
  searchLabel,
  sortChip,
  trailing,
}: LibraryToolbarProps) {
  const updateText = useCallback(
    (text: string) => updateFilter({ text }),
    [updateFilter],
  );
  const showsTrailing =
    trailing !== undefined && !isSearchOpen && !isPlayableOnly;
  return (
    <View>
      {isSearchOpen && (
        <View style={styles.searchLine}>
          <DebouncedSearchField
            autoFocus
            placeholder={searchLabel}
            onSearch={updateText}
            style={styles.searchField}
          />
          <Button
            label="Cancel"
            variant="link"
            size="compact"
            onPress={() => updateFilter({ text: '', isSearchOpen: false })}
          />
        </View>
      )}
      <View style={styles.chipLine}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.chips}
        >
          {!isSearchOpen && (
            <ScalePressable
              aria-label={searchLabel}
              onPress={() => updateFilter({ isSearchOpen: true })}
              style={styles.searchTarget}
            >
              <View style={styles.searchPill}>
                <Icon icon={Search} size={sizes.iconSmall} />
              </View>
            </ScalePressable>
          )}
          {sortChip}
          {!showsTrailing && (
            <FilterChip
              role="checkbox"
              aria-checked={isPlayableOnly}
              label="On my platforms"
              isSelected={isPlayableOnly}
              leadingIcon={isPlayableOnly ? Check : undefined}
              onPress={() => updateFilter({ isPlayableOnly: !isPlayableOnly })}
            />
          )}
        </ScrollView>
        {showsTrailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  searchLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  searchField: { flex: 1 },
  chips: {
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  chipLine: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xs,
  },
  trailing: { paddingLeft: spacing.sm, paddingRight: spacing.gutter },
  searchTarget: { width: sizes.touchTarget, paddingVertical: spacing.xs },
  searchPill: {
    alignItems: 'center',
    justifyContent: 'center',
    height: 36,
    borderRadius: radii.full,
    backgroundColor: colors.controlBackground,
  },
});
