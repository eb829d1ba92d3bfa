import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

export type SettingsStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'setItem' | 'multiRemove'
>;
