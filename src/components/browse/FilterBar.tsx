import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { blockRepeatPress } from '../../utils/repeatPress';
import { Button } from '../common/Button';
import { FilterChip } from '../common/FilterChip';
import type {
  ActiveFilter,
  FilterDefinition,
  FilterName,
} from './filterDefinitions';

interface FilterBarProps {
  definitions: FilterDefinition[];
  activeFilters: ActiveFilter[];
  onRemove: (name: FilterName) => void;
  onClear: () => void;
  onOpenFilter: (name: FilterName) => void;
}

/** Active filters come first, so that none hides beyond the screen's edge. */
export function FilterBar({
  definitions,
  activeFilters,
  onRemove,
  onClear,
  onOpenFilter,
}: FilterBarProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {activeFilters.map(({ name, label }) => (
        <FilterChip
          key={name}
          label={label}
          aria-label={`Remove filter: ${label}`}
          isSelected
          trailingIcon={X}
          onPress={() => {
            blockRepeatPress();
            onRemove(name);
          }}
        />
      ))}
      {activeFilters.length > 1 && (
        <Button
          label="Clear"
          variant="link"
          size="compact"
          onPress={() => onClear()}
        />
      )}
      {definitions
        .filter(
          ({ name }) => !activeFilters.some(filter => filter.name === name),
        )
        .map(({ name, label }) => (
          <FilterChip
            key={name}
            label={label}
            trailingIcon={ChevronDown}
            onPress={() => onOpenFilter(name)}
          />
        ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
