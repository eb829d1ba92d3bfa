import { focusManager } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { getTimeZone } from 'react-native-localize';

import { reloadOnTimeZoneChange } from './reloadOnTimeZoneChange';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));

const isDeferred = jest.fn();
let unsubscribe;

beforeEach(() => {
  reloadAppAsync.mockClear();
  getTimeZone.mockReturnValue('Europe/London');
  isDeferred.mockReturnValue(false);
  unsubscribe = reloadOnTimeZoneChange(isDeferred);
  focusManager.setFocused(false);
});

afterEach(() => unsubscribe());

test('reloads on entering the foreground in another time zone', () => {
  getTimeZone.mockReturnValue('Asia/Tokyo');

  focusManager.setFocused(true);

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('keeps running on entering the foreground in the same time zone', () => {
  focusManager.setFocused(true);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('does not reload over unsaved input', () => {
  getTimeZone.mockReturnValue('Asia/Tokyo');
  isDeferred.mockReturnValue(true);

  focusManager.setFocused(true);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
