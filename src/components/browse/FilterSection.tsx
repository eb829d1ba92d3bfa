import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { FilterChip } from '../common/FilterChip';
import type { FilterChoice, FilterDefinition } from './filterDefinitions';

interface FilterSectionProps extends Pick<ViewProps, 'onLayout'> {
  definition: FilterDefinition;
  value: FilterChoice['value'] | undefined;
  isInitiallyExpanded: boolean;
  onChange: (value: FilterChoice['value'] | undefined) => void;
}

const COLLAPSED_CHOICE_COUNT = 6;

export function FilterSection({
  definition: { label, choices },
  value,
  isInitiallyExpanded,
  onChange,
  onLayout,
}: FilterSectionProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const visibleChoices = choices.filter(
    (choice, index) =>
      isExpanded || index < COLLAPSED_CHOICE_COUNT || choice.value === value,
  );

  return (
    <View
      role="group"
      aria-label={label}
      onLayout={onLayout}
      style={styles.section}
    >
      <AppText variant="overline" color="textSecondary" role="heading">
        {label}
      </AppText>
      <View style={styles.chips}>
        {visibleChoices.map(choice => {
          const isSelected = choice.value === value;
          return (
            <FilterChip
              key={choice.value}
              role="checkbox"
              aria-checked={isSelected}
              label={choice.label}
              isOnSheet
              isSelected={isSelected}
              leadingIcon={isSelected ? Check : undefined}
              onPress={() => onChange(isSelected ? undefined : choice.value)}
            />
          );
        })}
        {visibleChoices.length < choices.length && (
          <FilterChip
            label="More"
            aria-label={`More ${label.toLowerCase()}s`}
            isOnSheet
            trailingIcon={ChevronDown}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
