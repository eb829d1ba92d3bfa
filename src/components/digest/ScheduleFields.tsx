import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useDigestSettings } from '../../hooks/useDigestSettings';
import { formatTimeOfDay } from '../../utils/formatTime';
import { DateTimePicker } from '../common/DateTimePicker';
import { SegmentedControl } from '../common/SegmentedControl';
import { SettingsRow } from '../common/SettingsRow';

const FREQUENCY_OPTIONS = [
  { value: 'daily', label: 'Daily' },
  { value: 'thriceWeekly', label: 'Mon, Wed, Fri' },
  { value: 'off', label: 'Off' },
] as const;

export function ScheduleFields() {
  const { settings, saveTime, saveFrequency } = useDigestSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View>
      <SettingsRow
        icon={Clock}
        label="Arrives at"
        value={formatTimeOfDay(settings)}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
      />
      <View style={styles.controls}>
        {isPickerOpen && (
          <DateTimePicker
            mode="time"
            accessibilityLabel="Digest time"
            // Any date serves, provided that daylight saving skips none of its hours.
            value={new Date(2024, 0, 15, settings.hour, settings.minute)}
            onChange={saveTime}
            onClose={() => setIsPickerOpen(false)}
          />
        )}
        <SegmentedControl
          accessibilityLabel="Digest frequency"
          options={FREQUENCY_OPTIONS}
          value={settings.frequency}
          onChange={saveFrequency}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
});
