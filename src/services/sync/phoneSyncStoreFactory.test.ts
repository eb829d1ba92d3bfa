import { Platform } from 'react-native';

import { createPhoneSyncStoreFactory } from './phoneSyncStoreFactory';

describe('createPhoneSyncStoreFactory', () => {
  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['ios', ['icloud', 'webdav']],
    ['android', ['webdav']],
  ])('on %s offers %j', (operatingSystem, expectedProviders) => {
    jest.replaceProperty(Platform, 'OS', operatingSystem);

    expect(createPhoneSyncStoreFactory().providers).toEqual(expectedProviders);
  });
});
