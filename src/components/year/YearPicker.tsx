import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import type { SummaryYear } from '../../domain/year/yearSummary';
import { FilterChip } from '../common/FilterChip';
import { OptionRow } from '../common/OptionRow';
import { SettingsGroup } from '../common/SettingsGroup';
import { Sheet } from '../common/Sheet';
import { formatYear } from './yearText';

interface YearPickerProps {
  years: readonly SummaryYear[];
  year: SummaryYear;
  onChange: (year: SummaryYear) => void;
}

export function YearPicker({ years, year, onChange }: YearPickerProps) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <FilterChip
        label={formatYear(year)}
        accessibilityLabel={`Change year, ${formatYear(year)}`}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title="Which year?"
        onClose={() => setIsOpen(false)}
      >
        <SettingsGroup>
          {years.map(option => (
            <OptionRow
              key={formatYear(option)}
              label={formatYear(option)}
              isSelected={option === year}
              onPress={() => {
                setIsOpen(false);
                onChange(option);
              }}
            />
          ))}
        </SettingsGroup>
      </Sheet>
    </>
  );
}
