import { TEST_NOW } from '../../../test/builders';
import {
  createTestSession,
  loadViewerSession,
} from '../../../test/createTestSession';
import { buildWatchedChange } from '../../../test/libraryChanges';

const entry = { stars: 4.5, note: '"It’s" 100% \\ good\n🎬' };
const rating = buildWatchedChange({ id: 'alien' }, entry);
const deletion = { ...rating, value: null };

test('keeps an entry across a restart', async () => {
  const { services } = await createTestSession({ library: [rating] });

  const restarted = await loadViewerSession({ ...services });

  expect(restarted.library.state.getState().watched.get('alien')).toMatchObject(
    entry,
  );
});

test('stores a deletion as a tombstone', async () => {
  const { services } = await createTestSession({ library: [rating, deletion] });

  const restarted = await loadViewerSession({ ...services });

  expect([...restarted.library.getRecords().values()]).toMatchObject([
    deletion,
  ]);
});

test('returns changes that undo an edit', async () => {
  const { session } = await createTestSession({ library: [rating] });

  await session.library.applyChanges(
    await session.library.applyChanges([deletion]),
  );

  expect(session.library.state.getState().watched.get('alien')).toMatchObject(
    entry,
  );
});

test('changes nothing when the write fails', async () => {
  const { session, driver } = await createTestSession({ library: [rating] });
  driver.setReadOnly(true);

  await expect(session.library.applyChanges([deletion])).rejects.toThrow(
    'readonly',
  );

  expect(session.library.state.getState().watched.get('alien')).toMatchObject(
    entry,
  );
});

test('rejects a batch with an invalid entry whole', async () => {
  const { session } = await createTestSession();
  const invalid = buildWatchedChange({ id: 'jaws' }, { stars: 6 });

  await expect(session.library.applyChanges([rating, invalid])).rejects.toThrow(
    '<=5',
  );

  expect([...session.library.getRecords().values()]).toEqual([]);
});

test('versions an edit after a record from a device with a faster clock', async () => {
  const { session } = await createTestSession();
  const updatedAt = TEST_NOW.getTime() + 3_600_000;
  await session.library.replaceRecords(() => [
    { ...rating, updatedAt, deviceId: 'other' },
  ]);

  await session.library.applyChanges([deletion]);

  expect([...session.library.getRecords().values()]).toMatchObject([
    { updatedAt: updatedAt + 1 },
  ]);
});

test('removes the records that a replacement omits', async () => {
  const { session, services } = await createTestSession({ library: [rating] });

  await session.library.replaceRecords(() => []);

  expect([
    ...(await loadViewerSession({ ...services })).library.getRecords().values(),
  ]).toEqual([]);
});

test('keeps the identity of what an edit leaves alone', async () => {
  const { session } = await createTestSession({ library: [rating] });
  const previous = session.library.state.getState();

  await session.library.applyChanges([buildWatchedChange({ id: 'jaws' })]);

  const { watched, watchlist } = session.library.state.getState();
  expect(watched.get('alien')).toBe(previous.watched.get('alien'));
  expect(watchlist).toBe(previous.watchlist);
});
