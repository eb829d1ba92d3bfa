import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/common/AppText';
import { FilterChip } from '../../src/components/common/FilterChip';
import { spacing } from '../../src/constants/theme';
import { usePolledValue } from './usePolledValue';

interface PanelChoiceProps<Option extends string> {
  label: string;
  options: readonly Option[];
  getValue: () => Option;
  onSelect: (option: Option) => void;
}

export function PanelChoice<Option extends string>({
  label,
  options,
  getValue,
  onSelect,
}: PanelChoiceProps<Option>): ReactElement {
  const value = usePolledValue(getValue);
  return (
    <View>
      <AppText variant="caption" color="textTertiary">
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map(option => (
          <FilterChip
            key={option}
            role="radio"
            aria-checked={option === value}
            label={option}
            isSelected={option === value}
            onPress={() => onSelect(option)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
