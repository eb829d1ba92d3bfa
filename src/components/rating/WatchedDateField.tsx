import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { useToday } from '../../store/session/useToday';
import {
  addDays,
  formatShortDate,
  parseCalendarDate,
  toCalendarDate,
} from '../../utils/calendarDate';
import { AppText } from '../common/AppText';
import { DateTimePicker } from '../common/DateTimePicker';
import { FilterChip } from '../common/FilterChip';
import { Icon } from '../common/Icon';
import { ScalePressable } from '../common/ScalePressable';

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

  function toggleOptions() {
    Keyboard.dismiss();
    setMode(mode === 'closed' ? 'presets' : 'closed');
  }

  function selectPreset(date: string | null) {
    onChange(date);
    setMode('closed');
  }

  return (
    <View style={styles.field}>
      <ScalePressable
        aria-expanded={mode !== 'closed'}
        onPress={toggleOptions}
        style={styles.summary}
      >
        <Icon icon={Calendar} size={18} color="textSecondary" />
        <AppText style={styles.label}>Watched on</AppText>
        <AppText variant="label" color="accentText">
          {formatWatchedDate(value, today)}
        </AppText>
      </ScalePressable>
      {mode !== 'closed' && (
        <View style={styles.presets}>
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
        </View>
      )}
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
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.controlBackground,
  },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.gridGap,
    paddingHorizontal: 14,
    paddingVertical: 13,
  },
  label: { flexGrow: 1 },
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: 14,
    paddingBottom: spacing.sm,
  },
});
