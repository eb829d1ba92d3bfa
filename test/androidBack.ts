import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Switches to Android, and returns a function that presses back. `jest.restoreAllMocks` undoes it. */
export function mockAndroidBack() {
  const listeners = new Set<BackListener>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_name, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  // As on a phone, the latest listener runs first, and a true result ends the press.
  return () =>
    act(async () => {
      [...listeners]
        .reverse()
        .some(listener =>
          listener({ type: 'hardwareBackPress', timeStamp: 0 }),
        );
    });
}
