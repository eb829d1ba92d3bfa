import { setGenericPassword } from 'react-native-keychain';

import { keychainSecureStorage } from './keychainSecureStorage';

jest.mock('react-native-keychain', () => {
  const items = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only' },
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      items.set(service, { username, password });
      return { service };
    }),
    getGenericPassword: async ({ service }) => items.get(service) ?? false,
    resetGenericPassword: async ({ service }) => items.delete(service),
  };
});

describe('keychainSecureStorage', () => {
  test('keeps a separate value for each key', async () => {
    await keychainSecureStorage.setItem('first', 'one');
    await keychainSecureStorage.setItem('second', 'two');

    expect(await keychainSecureStorage.getItem('first')).toBe('one');
  });

  test('reads a removed key as null', async () => {
    await keychainSecureStorage.setItem('key', 'value');

    await keychainSecureStorage.removeItem('key');

    expect(await keychainSecureStorage.getItem('key')).toBeNull();
  });

  test('keeps values out of backups and other devices', async () => {
    await keychainSecureStorage.setItem('key', 'value');

    expect(setGenericPassword).toHaveBeenLastCalledWith(
      'key',
      'value',
      expect.objectContaining({ accessible: 'this-device-only' }),
    );
  });

  test('rejects when the keychain refuses a value', async () => {
    setGenericPassword.mockResolvedValueOnce(false);

    await expect(keychainSecureStorage.setItem('key', 'value')).rejects.toThrow(
      'did not store key "key"',
    );
  });
});
