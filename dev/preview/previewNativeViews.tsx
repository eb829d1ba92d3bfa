import { Asset } from 'expo-asset';
import type { CSSProperties, ReactElement } from 'react';
import { View } from 'react-native';

import {
  colors,
  fonts,
  radii,
  sizes,
  spacing,
} from '../../src/constants/theme';
import type {
  NativeDateTimePickerProps,
  NativeGradientProps,
  NativeImageProps,
  NativeViews,
} from '../../src/services/nativeViews/nativeViews';
import {
  parseCalendarDate,
  toCalendarDate,
} from '../../src/utils/calendarDate';

function PreviewImage({
  source,
  onLoad,
  onError,
}: NativeImageProps): ReactElement {
  const { uri } =
    typeof source === 'number' ? Asset.fromModule(source) : source;
  return (
    <img
      alt=""
      draggable={false}
      src={uri}
      style={styles.image}
      onLoad={onLoad}
      onError={onError}
    />
  );
}

/** Reads only the direction of `start` and `end`: an edge or a corner. */
function formatGradient({
  colors: stopColors,
  locations,
  start,
  end,
}: NativeGradientProps): string {
  const vertical = ['top', '', 'bottom'][Math.sign(end.y - start.y) + 1];
  const horizontal = ['left', '', 'right'][Math.sign(end.x - start.x) + 1];
  const stops = stopColors.map((color, index) => {
    const location = locations?.[index] ?? index / (stopColors.length - 1);
    return `${color} ${location * 100}%`;
  });
  return `linear-gradient(to ${vertical} ${horizontal}, ${stops.join(', ')})`;
}

function PreviewGradient(props: NativeGradientProps): ReactElement {
  const background = formatGradient(props);
  return (
    <View style={props.style}>
      <div style={{ ...styles.gradient, background }} />
      {props.children}
    </View>
  );
}

function replaceTime(date: Date, time: string): Date {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return new Date(new Date(date).setHours(hours, minutes, 0, 0));
}

function PreviewDateTimePicker({
  mode,
  value,
  maximumDate,
  accessibilityLabel,
  onChange,
}: NativeDateTimePickerProps): ReactElement {
  const isDateMode = mode === 'date';
  return (
    <input
      aria-label={accessibilityLabel}
      type={mode}
      required
      defaultValue={
        isDateMode ? toCalendarDate(value) : value.toTimeString().slice(0, 5)
      }
      max={maximumDate && toCalendarDate(maximumDate)}
      style={styles.picker}
      onChange={({ target }) => {
        if (target.validity.valid) {
          onChange(
            isDateMode
              ? parseCalendarDate(target.value)
              : replaceTime(value, target.value),
          );
        }
      }}
    />
  );
}

export const previewNativeViews: NativeViews = {
  Image: PreviewImage,
  Gradient: PreviewGradient,
  DateTimePicker: PreviewDateTimePicker,
};

const styles = {
  image: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: 'cover',
  },
  gradient: {
    position: 'absolute',
    inset: 0,
    zIndex: -1,
    borderRadius: 'inherit',
    pointerEvents: 'none',
  },
  picker: {
    height: sizes.button,
    padding: `0 ${spacing.lg}px`,
    border: 0,
    borderRadius: radii.control,
    background: colors.controlBackground,
    color: colors.textPrimary,
    font: `16px ${fonts.regular}`,
  },
} satisfies Record<string, CSSProperties>;
