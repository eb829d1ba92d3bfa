import { buildTitle } from '../../test/builders';
import { createTestRuntime } from '../../test/createTestRuntime';
import { buildWatchedChange } from '../../test/libraryChanges';
import { eraseLocalData } from './eraseLocalData';

async function createErasedRuntime() {
  const testRuntime = await createTestRuntime({
    library: [buildWatchedChange({ id: 'alien' })],
  });
  await testRuntime.runtime.titleCache.saveTitles([buildTitle()], 'GB');
  testRuntime.runtime.queryClient.setQueryData(['search', 'alien'], []);
  await eraseLocalData(testRuntime.runtime);
  return testRuntime;
}

test.each(['library_records', 'titles'])(
  'empties the %s table',
  async table => {
    const { driver } = await createErasedRuntime();

    expect(await driver.selectRows(`SELECT * FROM ${table}`)).toEqual([]);
  },
);

test('keeps only the device settings', async () => {
  const { services } = await createErasedRuntime();

  expect(await services.settingsStorage.getAllKeys()).toEqual(['device.id']);
});

test('empties the query cache', async () => {
  const { runtime } = await createErasedRuntime();

  expect(runtime.queryClient.getQueryCache().getAll()).toEqual([]);
});

test('clears the downloaded posters', async () => {
  const { services } = await createErasedRuntime();

  expect(services.imageCache.getClearCount()).toBe(1);
});
