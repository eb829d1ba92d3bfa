import { buildTitle, TEST_TODAY } from '../../../test/builders';
import { createTestSession } from '../../../test/createTestSession';
import { buildWatchedChange } from '../../../test/libraryChanges';
import { enableDigest } from '../../../test/notifications';
import { selectDigests } from '../../database/digests';
import { updateProfile } from '../profile/viewer';
import { eraseAllData } from '../session/sessionManager';
import { SessionEndedError } from '../session/sessionScope';
import { fetchUpcomingDigests, loadDigest } from './digestContent';

const titles = ['Alien', 'Jaws', 'Heat'].map(name => buildTitle({ name }));

let app, getDigests;

function markWatched(titleIds) {
  return app.session.library.applyChanges(
    titleIds.map(id => buildWatchedChange({ id })),
  );
}

function getLastRequest() {
  return getDigests.mock.lastCall[0];
}

beforeEach(async () => {
  app = await createTestSession({ titles });
  getDigests = jest.spyOn(app.services.recommendations, 'getDigests');
});

test('fetches nothing for a free viewer', async () => {
  expect(await loadDigest(app.session, TEST_TODAY)).toBeNull();
  expect(getDigests).not.toHaveBeenCalled();
});

test('fetches only today’s digest while notifications are off', async () => {
  await enableDigest(app, { frequency: 'off' });

  await fetchUpcomingDigests(app.session);

  expect(getLastRequest().dates).toEqual([TEST_TODAY]);
});

test('stores nothing from a response that arrives after an erase', async () => {
  await enableDigest(app);
  const digests = await app.services.recommendations.getDigests({
    context: { region: 'GB' },
    dates: [TEST_TODAY],
  });
  getDigests.mockImplementation(async () => {
    await eraseAllData(app.session);
    return digests;
  });

  await expect(fetchUpcomingDigests(app.session)).rejects.toThrow(
    SessionEndedError,
  );

  expect(await selectDigests(app.driver)).toEqual([]);
});

describe('with 30 days stored', () => {
  beforeEach(async () => {
    await enableDigest(app);
    await fetchUpcomingDigests(app.session);
  });

  test('sends no further request on the same day', async () => {
    await fetchUpcomingDigests(app.session);

    expect(getDigests).toHaveBeenCalledTimes(1);
  });

  test('asks for the one new date, with the used picks and stories', async () => {
    app.services.clock.setNow(new Date(2026, 10, 27, 12));

    await fetchUpcomingDigests(app.session);

    expect(getLastRequest()).toMatchObject({
      dates: ['2026-12-26'],
      usedPickTitleIds: ['alien'],
      usedStoryTitleIds: ['heat'],
    });
  });

  test('fetches the later dates again when the platforms change', async () => {
    await updateProfile(app.session, () => ({ platformIds: ['prime-video'] }));

    await fetchUpcomingDigests(app.session);

    expect(getLastRequest().dates).toHaveLength(29);
  });

  test('counts an alternate that replaced a watched pick as used', async () => {
    await markWatched(['alien']);

    await fetchUpcomingDigests(app.session);

    expect(getLastRequest().usedPickTitleIds).toEqual(['alien', 'jaws']);
  });

  test('counts the 501st most recently watched title as used', async () => {
    await markWatched(Array.from({ length: 501 }, (_, index) => `t${index}`));

    await fetchUpcomingDigests(app.session);

    expect(getLastRequest().usedPickTitleIds).toContain('t500');
  });

  test('withholds a digest that is days ahead', async () => {
    expect(await loadDigest(app.session, '2026-12-01')).toBeNull();
  });
});
