import { buildTitle, TEST_CITY } from '../../../test/builders';
import {
  createTestSession,
  loadViewerSession,
} from '../../../test/createTestSession';
import { buildWatchedChange } from '../../../test/libraryChanges';
import { citySetting } from '../profile/profileSettings';
import { eraseAllData } from './sessionManager';
import { SessionEndedError } from './sessionScope';

async function createErasedSession() {
  const testSession = await createTestSession({
    library: [buildWatchedChange({ id: 'alien' })],
  });
  await testSession.session.titleRepository.saveTitles([buildTitle()], 'GB');
  testSession.session.queryClient.setQueryData(['search', 'alien'], []);
  await eraseAllData(testSession.session);
  return testSession;
}

test.each(['records', 'titles'])('empties the %s table', async table => {
  const { driver } = await createErasedSession();

  expect(await driver.selectRows(`SELECT * FROM ${table}`)).toEqual([]);
});

test('keeps only the device settings', async () => {
  const { services } = await createErasedSession();

  expect(await services.settingsStorage.getAllKeys()).toEqual([
    'device.id',
    'device.sync',
  ]);
});

test('empties the query cache', async () => {
  const { services } = await createErasedSession();
  const session = await loadViewerSession(services);

  expect(session.queryClient.getQueryCache().getAll()).toEqual([]);
});

test('clears the downloaded posters', async () => {
  const { services } = await createErasedSession();

  expect(services.imageCache.getClearCount()).toBe(1);
});

test('rejects a setting from the ended session', async () => {
  const { session } = await createErasedSession();

  await expect(
    session.settings.setValue(citySetting, TEST_CITY),
  ).rejects.toThrow(SessionEndedError);
});

test('keeps the city after an erase on another device', async () => {
  const { session, services } = await createTestSession();
  await session.settings.setValue(citySetting, TEST_CITY);

  await session.eraseStorage('synced');

  expect(
    (await loadViewerSession(services)).settings.getValue(citySetting),
  ).toEqual(TEST_CITY);
});
