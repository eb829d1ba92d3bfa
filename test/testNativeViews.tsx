import { View } from 'react-native';

import type { NativeViews } from '../src/services/nativeViews/nativeViews';

/** Host views that keep their props, so that tests can fire the views' events. */
export const testNativeViews: NativeViews = {
  Image: props => <View testID="native-image" {...props} />,
  Gradient: props => <View {...props} />,
  DateTimePicker: props => <View testID="native-date-time-picker" {...props} />,
};
