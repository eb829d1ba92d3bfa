import { buildOffer, buildTitle, TEST_NOW } from '../../../test/builders';
import {
  createTestSession,
  loadViewerSession,
} from '../../../test/createTestSession';
import { HOUR_MS } from '../../constants/time';

const alien = buildTitle();

async function createRuntimeWithOutdatedTitle() {
  const testSession = await createTestSession({ titles: [alien] });
  await testSession.session.titleRepository.saveTitles(
    [{ ...alien, availability: [] }],
    'GB',
  );
  return testSession;
}

function getOffers(session) {
  return session.titleRepository.state.getState().get(alien.id).title
    .availability;
}

test('serves a fetched title offline after a restart', async () => {
  const { session, services } = await createTestSession({ titles: [alien] });
  await session.titleRepository.refreshTitles([alien.id], 'GB');
  services.catalogueData.isReachable = false;

  const restarted = await loadViewerSession({ ...services });
  await restarted.titleRepository.refreshTitles([alien.id], 'GB');

  expect(
    restarted.titleRepository.state.getState().get(alien.id).title,
  ).toEqual(alien);
});

test('keeps a title that is younger than maxAgeMs', async () => {
  const { session } = await createRuntimeWithOutdatedTitle();

  await session.titleRepository.refreshTitles([alien.id], 'GB', HOUR_MS);

  expect(getOffers(session)).toEqual([]);
});

test('refetches a title that has reached maxAgeMs', async () => {
  const { session, services } = await createRuntimeWithOutdatedTitle();
  services.clock.setNow(new Date(TEST_NOW.getTime() + HOUR_MS));

  await session.titleRepository.refreshTitles([alien.id], 'GB', HOUR_MS);

  expect(getOffers(session)).toEqual(alien.availability);
});

test('refetches a title that was cached for another region', async () => {
  const { session, services } = await createRuntimeWithOutdatedTitle();
  const offer = buildOffer({ region: 'US' });
  services.catalogueData.titles = [{ ...alien, availability: [offer] }];

  await session.titleRepository.refreshTitles([alien.id], 'US', HOUR_MS);

  expect(getOffers(session)).toEqual([offer]);
});

test('drops the offers of a title that has left the catalogue', async () => {
  const { session } = await createTestSession();
  await session.titleRepository.saveTitles([alien], 'GB');

  await session.titleRepository.refreshTitles([alien.id], 'GB', 0);

  expect(getOffers(session)).toEqual([]);
});

test('keeps a title’s details when a list’s copy is saved', async () => {
  const { session } = await createTestSession();
  await session.titleRepository.saveTitles(
    [{ ...buildTitle(), descriptors: ['deep space'] }],
    'GB',
  );

  await session.titleRepository.saveTitles([buildTitle({ rating: 9 })], 'GB');

  expect(session.titleRepository.findTitle('alien')).toMatchObject({
    rating: 9,
    descriptors: ['deep space'],
  });
});
