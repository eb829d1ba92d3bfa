import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { phoneNativeViews } from './phoneNativeViews';

jest.mock('@d11/react-native-fast-image', () => 'FastImage');
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemPicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-linear-gradient', () => 'LinearGradient');

const { Image, Gradient, DateTimePicker } = phoneNativeViews;
const SELECTED_DATE = new Date(2026, 6, 20);
const GRADIENT_PROPS = {
  colors: ['red', 'blue'],
  locations: [0.2, 1],
  start: { x: 0, y: 0 },
  end: { x: 1, y: 0 },
};

function buildPicker(handlers) {
  return (
    <DateTimePicker
      mode="date"
      value={new Date(2026, 10, 26)}
      accessibilityLabel="Date watched"
      {...handlers}
    />
  );
}

function renderPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(buildPicker(handlers));
  return handlers;
}

function getAndroidDialog() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

afterEach(() => jest.restoreAllMocks());

test('covers the parent with the image', () => {
  const source = { uri: 'https://nightreel.example/alien.webp' };

  render(<Image source={source} />);

  expect(screen.root.props).toMatchObject({ source, resizeMode: 'cover' });
  expect(screen.root).toHaveStyle({ position: 'absolute', top: 0, bottom: 0 });
});

test('passes the stops and the direction to the gradient', () => {
  render(<Gradient {...GRADIENT_PROPS} />);

  expect(screen.UNSAFE_getByType('LinearGradient').props).toMatchObject(
    GRADIENT_PROPS,
  );
});

test('keeps padding off the native gradient, which iOS would inset', () => {
  render(<Gradient {...GRADIENT_PROPS} style={{ padding: 16 }} />);

  expect(screen.root).toHaveStyle({ padding: 16 });
  expect(screen.UNSAFE_getByType('LinearGradient')).not.toHaveStyle({
    padding: 16,
  });
});

test('reports a date and stays open on iOS', () => {
  const { onChange, onClose } = renderPicker('ios');

  fireEvent(screen.root, 'valueChange', {}, SELECTED_DATE);

  expect(onChange).toHaveBeenCalledWith(SELECTED_DATE);
  expect(onClose).not.toHaveBeenCalled();
});

test('reports a date and closes on Android', () => {
  const { onChange, onClose } = renderPicker('android');

  getAndroidDialog().onValueChange({}, SELECTED_DATE);

  expect(onChange).toHaveBeenCalledWith(SELECTED_DATE);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('closes without a date when the Android dialog is dismissed', () => {
  const { onChange, onClose } = renderPicker('android');

  getAndroidDialog().onDismiss();

  expect(onChange).not.toHaveBeenCalled();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('leaves the Android dialog alone when its parent renders again', () => {
  renderPicker('android');

  screen.rerender(buildPicker({ onChange: jest.fn(), onClose: jest.fn() }));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('dismisses the Android dialog on unmount', () => {
  renderPicker('android');

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
