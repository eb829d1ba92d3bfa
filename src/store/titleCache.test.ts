import { buildOffer, buildTitle, TEST_NOW } from '../../test/builders';
import { createTestRuntime } from '../../test/createTestRuntime';
import { HOUR_MS } from '../constants/time';
import { loadAppRuntime } from '../runtime/appRuntime';

const alien = buildTitle();

async function createRuntimeWithOutdatedTitle() {
  const testRuntime = await createTestRuntime({ titles: [alien] });
  await testRuntime.runtime.titleCache.saveTitles(
    [{ ...alien, availability: [] }],
    'GB',
  );
  return testRuntime;
}

function getOffers(runtime) {
  return runtime.titleCache.state.getState().get(alien.id).title.availability;
}

test('serves a fetched title offline after a restart', async () => {
  const { runtime, services } = await createTestRuntime({ titles: [alien] });
  await runtime.titleCache.refreshTitles([alien.id], 'GB');
  services.catalogueData.isReachable = false;

  const restarted = await loadAppRuntime({ ...services });
  await restarted.titleCache.refreshTitles([alien.id], 'GB');

  expect(restarted.titleCache.state.getState().get(alien.id).title).toEqual(
    alien,
  );
});

test('keeps a title that is younger than maxAgeMs', async () => {
  const { runtime } = await createRuntimeWithOutdatedTitle();

  await runtime.titleCache.refreshTitles([alien.id], 'GB', HOUR_MS);

  expect(getOffers(runtime)).toEqual([]);
});

test('refetches a title that has reached maxAgeMs', async () => {
  const { runtime, services } = await createRuntimeWithOutdatedTitle();
  services.clock.setNow(new Date(TEST_NOW.getTime() + HOUR_MS));

  await runtime.titleCache.refreshTitles([alien.id], 'GB', HOUR_MS);

  expect(getOffers(runtime)).toEqual(alien.availability);
});

test('refetches a title that was cached for another region', async () => {
  const { runtime, services } = await createRuntimeWithOutdatedTitle();
  const offer = buildOffer({ region: 'US' });
  services.catalogueData.titles = [{ ...alien, availability: [offer] }];

  await runtime.titleCache.refreshTitles([alien.id], 'US', HOUR_MS);

  expect(getOffers(runtime)).toEqual([offer]);
});

test('drops the offers of a title that has left the catalogue', async () => {
  const { runtime } = await createTestRuntime();
  await runtime.titleCache.saveTitles([alien], 'GB');

  await runtime.titleCache.refreshTitles([alien.id], 'GB', 0);

  expect(getOffers(runtime)).toEqual([]);
});
