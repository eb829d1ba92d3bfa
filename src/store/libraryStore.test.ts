import { buildWatchedEntry, TEST_NOW } from '../../test/builders';
import { createTestRuntime } from '../../test/createTestRuntime';
import { loadAppRuntime } from '../runtime/appRuntime';

const entry = buildWatchedEntry({ stars: 4, note: '"It’s" 100% \\ good\n🎬' });
const rating = { list: 'watched', titleId: 'alien', value: entry } as const;
const deletion = { ...rating, value: null } as const;

test('keeps an entry across a restart', async () => {
  const { services } = await createTestRuntime({ library: [rating] });

  const restarted = await loadAppRuntime({ ...services });

  expect(restarted.library.state.getState().watched.get('alien')).toEqual(
    entry,
  );
});

test('stores a deletion as a tombstone', async () => {
  const { services } = await createTestRuntime({ library: [rating, deletion] });

  const restarted = await loadAppRuntime({ ...services });

  expect(restarted.library.getRecords()).toMatchObject([deletion]);
});

test('returns changes that undo an edit', async () => {
  const { runtime } = await createTestRuntime({ library: [rating] });

  await runtime.library.applyChanges(
    await runtime.library.applyChanges([deletion]),
  );

  expect(runtime.library.state.getState().watched.get('alien')).toEqual(entry);
});

test('changes nothing when the write fails', async () => {
  const { runtime, driver } = await createTestRuntime({ library: [rating] });
  driver.setReadOnly(true);

  await expect(runtime.library.applyChanges([deletion])).rejects.toThrow(
    'readonly',
  );

  expect(runtime.library.state.getState().watched.get('alien')).toEqual(entry);
});

test('rejects a batch with an invalid entry whole', async () => {
  const { runtime } = await createTestRuntime();
  const invalid = { ...rating, titleId: 'jaws', value: { ...entry, stars: 6 } };

  await expect(runtime.library.applyChanges([rating, invalid])).rejects.toThrow(
    '<=5',
  );

  expect(runtime.library.getRecords()).toEqual([]);
});

test('versions an edit after a record from a device with a faster clock', async () => {
  const { runtime } = await createTestRuntime();
  const updatedAt = TEST_NOW.getTime() + 3_600_000;
  await runtime.library.replaceRecords(() => [
    { ...rating, updatedAt, deviceId: 'other' },
  ]);

  await runtime.library.applyChanges([deletion]);

  expect(runtime.library.getRecords()).toMatchObject([
    { updatedAt: updatedAt + 1 },
  ]);
});

test('removes the records that a replacement omits', async () => {
  const { runtime, services } = await createTestRuntime({ library: [rating] });

  await runtime.library.replaceRecords(() => []);

  expect((await loadAppRuntime({ ...services })).library.getRecords()).toEqual(
    [],
  );
});
