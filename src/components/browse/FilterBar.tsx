import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { BrowseSelection } from '../../types/browse';
import { FilterChip } from '../common/FilterChip';
import type { FilterDefinition, FilterName } from './filterDefinitions';

interface FilterBarProps {
  definitions: FilterDefinition[];
  filters: BrowseSelection;
  onChange: (filters: BrowseSelection) => void;
  onOpenFilter: (name: FilterName) => void;
}

/** Active filters come first, so that none hides beyond the screen's edge. */
export function FilterBar({
  definitions,
  filters,
  onChange,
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
      {filters.descriptor !== undefined && (
        <FilterChip
          label={filters.descriptor}
          aria-label={`Remove filter: ${filters.descriptor}`}
          isSelected
          trailingIcon={X}
          onPress={() => onChange({ ...filters, descriptor: undefined })}
        />
      )}
      {definitions.flatMap(({ name, choices }) =>
        choices
          .filter(({ value }) => value === filters[name])
          .map(({ label }) => (
            <FilterChip
              key={name}
              label={label}
              aria-label={`Remove filter: ${label}`}
              isSelected
              trailingIcon={X}
              onPress={() => onChange({ ...filters, [name]: undefined })}
            />
          )),
      )}
      {definitions
        .filter(({ name }) => filters[name] === undefined)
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
