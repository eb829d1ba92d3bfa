import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface NativeImageProps {
  /** An absolute URL, or the module id of a bundled image. */
  source: { uri: string } | number;
  onLoad?: () => void;
  onError?: () => void;
}

/** A point in the unit square: `{ x: 0, y: 0 }` is the top left corner. */
interface GradientPoint {
  x: number;
  y: number;
}

export interface NativeGradientProps {
  colors: readonly string[];
  /** One offset from 0 to 1 per colour. Evenly spaced when absent. */
  locations?: readonly number[];
  start: GradientPoint;
  end: GradientPoint;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface NativeDateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  accessibilityLabel: string;
  onChange: (value: Date) => void;
  /** Called when a picker that is a system dialog closes. Unmount it then. */
  onClose: () => void;
}

/** The views that need native code. */
export interface NativeViews {
  /** A decorative image that fills and covers its parent. */
  Image: ComponentType<NativeImageProps>;
  Gradient: ComponentType<NativeGradientProps>;
  /** Open while mounted: inline on iOS, a system dialog on Android. */
  DateTimePicker: ComponentType<NativeDateTimePickerProps>;
}
