import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { phoneNativeViews } from './phoneNativeViews';

jest.mock('@d11/react-native-fast-image', () => 'FastImage');
jest.mock('@react-native-community/datetimepicker', () => 'SystemPicker');
jest.mock('react-native-linear-gradient', () => 'LinearGradient');

const { Image, Gradient, DateTimePicker } = phoneNativeViews;
const SELECTED_DATE = new Date(2026, 6, 20);

function renderPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(
    <DateTimePicker
      mode="date"
      value={new Date(2026, 10, 26)}
      accessibilityLabel="Date watched"
      {...handlers}
    />,
  );
  return handlers;
}

afterEach(() => jest.restoreAllMocks());

test('covers the parent with the image', () => {
  const source = { uri: 'https://nightreel.example/alien.webp' };

  render(<Image source={source} />);

  expect(screen.root.props).toMatchObject({ source, resizeMode: 'cover' });
  expect(screen.root).toHaveStyle({ position: 'absolute', top: 0, bottom: 0 });
});

test('passes the stops and the direction to the gradient', () => {
  const props = {
    colors: ['red', 'blue'],
    locations: [0.2, 1],
    start: { x: 0, y: 0 },
    end: { x: 1, y: 0 },
  };

  render(<Gradient {...props} />);

  expect(screen.root.props).toMatchObject(props);
});

test('reports a date and stays open on iOS', () => {
  const { onChange, onClose } = renderPicker('ios');

  fireEvent(screen.root, 'valueChange', {}, SELECTED_DATE);

  expect(onChange).toHaveBeenCalledWith(SELECTED_DATE);
  expect(onClose).not.toHaveBeenCalled();
});

test('reports a date and closes on Android', () => {
  const { onChange, onClose } = renderPicker('android');

  fireEvent(screen.root, 'valueChange', {}, SELECTED_DATE);

  expect(onChange).toHaveBeenCalledWith(SELECTED_DATE);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('closes without a date when the Android dialog is dismissed', () => {
  const { onChange, onClose } = renderPicker('android');

  fireEvent(screen.root, 'dismiss');

  expect(onChange).not.toHaveBeenCalled();
  expect(onClose).toHaveBeenCalledTimes(1);
});
