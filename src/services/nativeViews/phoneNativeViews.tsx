import FastImage from '@d11/react-native-fast-image';
import SystemDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

import { colors } from '../../constants/theme';
import type {
  NativeDateTimePickerProps,
  NativeGradientProps,
  NativeImageProps,
  NativeViews,
} from './nativeViews';

function PhoneImage(props: NativeImageProps) {
  return (
    <FastImage {...props} resizeMode="cover" style={StyleSheet.absoluteFill} />
  );
}

/**
 * On iOS the library's view is laid out inside its own padding, which would
 * inset the gradient and offset the children twice. A plain view takes both.
 */
function PhoneGradient({
  colors: stopColors,
  locations,
  style,
  children,
  ...direction
}: NativeGradientProps) {
  return (
    <View style={[styles.gradientFrame, style]}>
      <LinearGradient
        {...direction}
        colors={[...stopColors]}
        locations={locations && [...locations]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

/** The library's component resets an open dialog to `value` whenever a callback changes identity. */
function AndroidDateTimePicker({
  mode,
  value,
  maximumDate,
  onChange,
  onClose,
}: NativeDateTimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      onValueChange(_event, selectedValue) {
        onClose();
        onChange(selectedValue);
      },
      onDismiss: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function PhoneDateTimePicker(props: NativeDateTimePickerProps) {
  if (Platform.OS === 'android') {
    return <AndroidDateTimePicker {...props} />;
  }
  const { mode, value, maximumDate, accessibilityLabel, onChange } = props;
  return (
    <SystemDateTimePicker
      mode={mode}
      value={value}
      maximumDate={maximumDate}
      accessibilityLabel={accessibilityLabel}
      display="spinner"
      themeVariant="dark"
      accentColor={colors.accent}
      style={styles.inlinePicker}
      onValueChange={(_event, selectedValue) => onChange(selectedValue)}
    />
  );
}

export const phoneNativeViews: NativeViews = {
  Image: PhoneImage,
  Gradient: PhoneGradient,
  DateTimePicker: PhoneDateTimePicker,
};

const styles = StyleSheet.create({
  gradientFrame: { overflow: 'hidden' },
  inlinePicker: { alignSelf: 'center' },
});
