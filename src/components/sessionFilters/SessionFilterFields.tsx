import type { LucideIcon } from 'lucide-react-native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Timer from 'lucide-react-native/icons/timer';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import type { SessionFilters } from '../../types/sessionFilters';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { SegmentedControl } from '../common/SegmentedControl';
import { AgeStepper } from './AgeStepper';
import { MoodPicker } from './MoodPicker';
import { KIND_OPTIONS, RUNTIME_OPTIONS } from './sessionFilterText';

export type UpdateSessionFilters = (
  update: (filters: SessionFilters) => SessionFilters,
) => void;

interface SessionFilterFieldsProps {
  filters: SessionFilters;
  isOnSheet?: boolean;
  onChange: UpdateSessionFilters;
}

interface FieldProps {
  icon: LucideIcon;
  label: string;
  children: ReactNode;
}

function Field({ icon, label, children }: FieldProps) {
  return (
    <View style={styles.field}>
      <View style={styles.label}>
        <Icon icon={icon} size={sizes.iconSmall} color="accentText" />
        <AppText variant="overline" color="textSecondary" role="heading">
          {label}
        </AppText>
      </View>
      {children}
    </View>
  );
}

export function SessionFilterFields({
  filters,
  isOnSheet = false,
  onChange,
}: SessionFilterFieldsProps) {
  const trackStyle = isOnSheet && styles.trackOnSheet;

  function setFields(fields: SessionFilters) {
    onChange(current => ({ ...current, ...fields }));
  }

  return (
    <View style={styles.fields}>
      <Field
        icon={Timer}
        label={filters.kind === 'series' ? 'Time for an episode' : 'Time'}
      >
        <SegmentedControl
          accessibilityLabel="Time"
          hasTick
          options={RUNTIME_OPTIONS}
          value={filters.maxRuntimeMin}
          onChange={maxRuntimeMin => setFields({ maxRuntimeMin })}
          style={trackStyle}
        />
      </Field>
      <Field icon={Tv} label="Films or series">
        <SegmentedControl
          accessibilityLabel="Films or series"
          hasTick
          options={KIND_OPTIONS}
          value={filters.kind}
          onChange={kind => setFields({ kind })}
          style={trackStyle}
        />
      </Field>
      <Field icon={Sparkles} label="Mood">
        <MoodPicker
          mood={filters.mood}
          viewerAge={filters.viewerAge}
          onChange={mood => setFields({ mood })}
        />
      </Field>
      <AgeStepper
        viewerAge={filters.viewerAge}
        onChange={update =>
          onChange(current => ({
            ...current,
            viewerAge: update(current.viewerAge),
          }))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  field: { gap: 6 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  trackOnSheet: { backgroundColor: colors.surface },
});
