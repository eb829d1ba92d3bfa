import FastImage from '@d11/react-native-fast-image';
import SystemDateTimePicker from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';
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

function PhoneGradient({
  colors: stopColors,
  locations,
  ...props
}: NativeGradientProps) {
  return (
    <LinearGradient
      {...props}
      colors={[...stopColors]}
      locations={locations && [...locations]}
    />
  );
}

function PhoneDateTimePicker({
  onChange,
  onClose,
  ...props
}: NativeDateTimePickerProps) {
  if (Platform.OS === 'android') {
    return (
      <SystemDateTimePicker
        {...props}
        onValueChange={(_event, value) => {
          onClose();
          onChange(value);
        }}
        onDismiss={onClose}
      />
    );
  }
  return (
    <SystemDateTimePicker
      {...props}
      display="spinner"
      themeVariant="dark"
      accentColor={colors.accent}
      style={styles.inlinePicker}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}

export const phoneNativeViews: NativeViews = {
  Image: PhoneImage,
  Gradient: PhoneGradient,
  DateTimePicker: PhoneDateTimePicker,
};

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});
