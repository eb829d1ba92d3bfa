import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';

import { useToday } from '../../store/session/useToday';
import {
  addDays,
  formatShortDate,
  parseCalendarDate,
  toCalendarDate,
} from '../../utils/calendarDate';
import { DateTimePicker } from '../common/DateTimePicker';
import { FilterChip } from '../common/FilterChip';
import { ExpandableField } from './ExpandableField';

interface WatchedDateFieldProps {
  /** A calendar date, or `null` when the viewer does not remember it. */
  value: string | null;
  onChange: (value: string | null) => void;
}

const UNKNOWN_DATE_LABEL = 'Date unknown';

function formatWatchedDate(date: string | null, today: string): string {
  if (date === null) {
    return UNKNOWN_DATE_LABEL;
  }
  const shortDate = formatShortDate(date, today);
  return date === today ? `Today, ${shortDate}` : shortDate;
}

export function WatchedDateField({ value, onChange }: WatchedDateFieldProps) {
  const today = useToday();
  const [mode, setMode] = useState<'closed' | 'presets' | 'picker'>('closed');
  const presets = [
    { label: 'Today', date: today },
    { label: 'Yesterday', date: addDays(today, -1) },
    { label: UNKNOWN_DATE_LABEL, date: null },
  ];

  function selectPreset(date: string | null) {
    onChange(date);
    setMode('closed');
  }

  return (
    <ExpandableField
      icon={Calendar}
      label="Watched on"
      value={formatWatchedDate(value, today)}
      isExpanded={mode !== 'closed'}
      onToggle={() => setMode(mode === 'closed' ? 'presets' : 'closed')}
      chips={
        <>
          {presets.map(({ label, date }) => (
            <FilterChip
              key={label}
              label={label}
              aria-label={date === value ? `${label}, selected` : label}
              isOnSheet
              isSelected={date === value}
              leadingIcon={date === value ? Check : undefined}
              onPress={() => selectPreset(date)}
            />
          ))}
          <FilterChip
            label="Pick a date"
            isOnSheet
            leadingIcon={Calendar}
            onPress={() => setMode('picker')}
          />
        </>
      }
    >
      {mode === 'picker' && (
        <DateTimePicker
          mode="date"
          accessibilityLabel="Date watched"
          value={parseCalendarDate(value ?? today)}
          maximumDate={parseCalendarDate(today)}
          onChange={date => onChange(toCalendarDate(date))}
          onClose={() => setMode('closed')}
        />
      )}
    </ExpandableField>
  );
}
