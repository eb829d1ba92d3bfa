import * as v from 'valibot';

import { createMemorySettingsStorage } from '../../../test/memorySettingsStorage';
import { loadSettingsStore } from './settingsStore';

const countSetting = {
  key: 'viewer.count',
  schema: v.number(),
  defaultValue: 0,
} as const;

test('keeps a value across a restart', async () => {
  const storage = createMemorySettingsStorage();
  await (await loadSettingsStore(storage)).setValue(countSetting, 3);

  expect((await loadSettingsStore(storage)).getValue(countSetting)).toBe(3);
});

test.each(['{"truncated', '"text"'])(
  'reads the invalid text %s as the default',
  async text => {
    const storage = createMemorySettingsStorage();
    await storage.setItem(countSetting.key, text);

    expect((await loadSettingsStore(storage)).getValue(countSetting)).toBe(0);
  },
);

test('applies concurrent updates in order', async () => {
  const settings = await loadSettingsStore(createMemorySettingsStorage());

  await Promise.all(
    [1, 2].map(digit =>
      settings.updateValue(countSetting, count => count * 10 + digit),
    ),
  );

  expect(settings.getValue(countSetting)).toBe(12);
});

test('keeps the previous value when the write fails', async () => {
  const settings = await loadSettingsStore({
    ...createMemorySettingsStorage(),
    setItem: () => Promise.reject(new Error('disk full')),
  });

  await expect(settings.setValue(countSetting, 3)).rejects.toThrow('disk full');

  expect(settings.getValue(countSetting)).toBe(0);
});
