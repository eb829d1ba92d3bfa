import { buildOffer, buildTitle, TEST_TODAY } from '../../../test/builders';
import { createTestSession } from '../../../test/createTestSession';
import {
  buildBellChange,
  prepareNotifications,
} from '../../../test/notifications';
import { addDays } from '../../utils/calendarDate';
import { updateProfile } from '../profile/viewer';
import { updateAlertBaselines } from './alerts';

const PRIME_OFFER = buildOffer({ platformId: 'prime-video' });

/** A Netflix viewer in GB who has turned on the bell of each title in `names`. */
async function createViewer(offers, names = ['Alien']) {
  const titles = names.map(name => buildTitle({ name, availability: offers }));
  const app = await createTestSession({
    titles,
    library: titles.map(({ id }) => buildBellChange(id)),
  });
  const notifications = await prepareNotifications(app);
  await app.session.titleRepository.saveTitles(titles, 'GB');
  await updateAlertBaselines(app.session);
  return {
    ...app,
    ...notifications,
    getHeadlines: () => notifications.getDelivered().map(({ title }) => title),
    setOffers(availability) {
      app.services.catalogueData.titles = titles.map(title => ({
        ...title,
        availability,
      }));
    },
    runTaskAfterDays(dayCount) {
      notifications.setClock(addDays(TEST_TODAY, dayCount), 18);
      return notifications.runTask();
    },
  };
}

test('names the platform of an arrival and links to the title', async () => {
  const app = await createViewer([]);
  app.setOffers([buildOffer()]);

  await app.runTask();

  expect(app.getDelivered()).toMatchObject([
    {
      title: 'Alien has arrived',
      body: 'It’s on Netflix now.',
      target: { screen: 'TitleDetail', titleId: 'alien' },
    },
  ]);
});

test('notifies when a title has left', async () => {
  const app = await createViewer([buildOffer()]);
  app.setOffers([]);

  await app.runTask();

  expect(app.getHeadlines()).toEqual(['Alien has left your platforms']);
});

test('sends one alert when two refreshes overlap and nothing changes the next day', async () => {
  const app = await createViewer([]);
  app.setOffers([buildOffer()]);

  await Promise.all([app.runTask(), app.runTask()]);
  await app.runTaskAfterDays(1);

  expect(app.getDelivered()).toHaveLength(1);
});

test('warns once about a title that leaves in 7 days', async () => {
  const app = await createViewer([buildOffer({ leavingOn: '2026-12-03' })]);

  for (let dayCount = 0; dayCount <= 7; dayCount++) {
    await app.runTaskAfterDays(dayCount);
  }

  expect(app.getDelivered()).toMatchObject([
    {
      title: 'Alien is leaving soon',
      body: 'Its last day on Netflix is 3 Dec.',
    },
  ]);
});

test('does not warn about a title that leaves in 8 days', async () => {
  const app = await createViewer([buildOffer({ leavingOn: '2026-12-04' })]);

  await app.runTask();

  expect(app.getDelivered()).toEqual([]);
});

test('does not warn while another of the viewer’s platforms keeps the title', async () => {
  const app = await createViewer([]);
  await updateProfile(app.session, () => ({
    platformIds: ['netflix', 'prime-video'],
  }));
  app.setOffers([PRIME_OFFER]);
  await app.runTask();

  app.setOffers([PRIME_OFFER, buildOffer({ leavingOn: '2026-11-30' })]);
  await app.runTaskAfterDays(1);

  expect(app.getHeadlines()).toEqual(['Alien has arrived']);
});

test('joins an arrival and its early end in one alert', async () => {
  const app = await createViewer([]);
  app.setOffers([buildOffer({ leavingOn: '2026-11-30' })]);

  await app.runTask();
  await app.runTaskAfterDays(1);

  expect(app.getDelivered()).toMatchObject([
    { body: 'It’s on Netflix now, but its last day is 30 Nov.' },
  ]);
});

test.each([
  ['in another region', buildOffer({ region: 'US' })],
  ['on another platform', PRIME_OFFER],
  ['only for rent', buildOffer({ offerType: 'rent' })],
  ['from a later date', buildOffer({ addedOn: '2026-12-01' })],
])('sends no alert for a title that arrives %s', async (_, offer) => {
  const app = await createViewer([]);
  app.setOffers([offer]);

  await app.runTask();

  expect(app.getDelivered()).toEqual([]);
});

test.each([
  ['adds its platform', [PRIME_OFFER], { platformIds: ['prime-video'] }],
  ['drops its platform', [buildOffer()], { platformIds: [] }],
  ['moves to its region', [buildOffer({ region: 'US' })], { region: 'US' }],
  ['leaves its region', [buildOffer()], { region: 'US' }],
  [
    'keeps only a platform that it is leaving',
    [buildOffer(), { ...PRIME_OFFER, leavingOn: '2026-11-30' }],
    { platformIds: ['prime-video'] },
  ],
])('sends no alert when the viewer %s', async (_, offers, profileFields) => {
  const app = await createViewer(offers);
  await app.runTask();

  await updateProfile(app.session, () => profileFields);
  await app.runTaskAfterDays(1);
  await app.runTaskAfterDays(2);

  expect(app.getDelivered()).toEqual([]);
});

test('sends no alert when a refresh fails', async () => {
  const app = await createViewer([buildOffer()]);
  app.services.catalogueData.isReachable = false;

  await expect(app.runTask()).rejects.toThrow('isReachable');

  expect(app.getDelivered()).toEqual([]);
});

test('does not wait 12 hours after a failed refresh', async () => {
  const app = await createViewer([]);
  app.setOffers([buildOffer()]);
  app.services.catalogueData.isReachable = false;
  await Promise.allSettled([app.runTask()]);

  app.services.catalogueData.isReachable = true;
  await app.runTask();

  expect(app.getDelivered()).toHaveLength(1);
});

test('asks for all titles in one request, at most every 12 hours', async () => {
  const app = await createViewer([], ['Alien', 'Jaws']);
  const getTitlesByIds = jest.spyOn(app.services.catalogue, 'getTitlesByIds');

  await app.runTask();
  app.setClock('2026-11-27', 5, 59);
  await app.runTask();
  app.setClock('2026-11-27', 6);
  await app.runTask();

  expect(getTitlesByIds.mock.calls).toEqual(
    Array(2).fill([['alien', 'jaws'], 'GB']),
  );
});

test('sends no alert for a bell that is off', async () => {
  const app = await createViewer([]);
  await app.session.library.applyChanges([buildBellChange('alien', false)]);
  app.setOffers([buildOffer()]);

  await app.runTask();

  expect(app.getDelivered()).toEqual([]);
});

test('holds an arrival until notifications are allowed', async () => {
  const app = await createViewer([]);
  app.setOffers([buildOffer()]);
  app.services.notifier.state.setState({ permission: 'denied' });
  await app.runTask();

  app.services.notifier.state.setState({ permission: 'granted' });
  await app.runTask();

  expect(app.getHeadlines()).toEqual(['Alien has arrived']);
});

test('sums up the changes beyond the first four', async () => {
  const app = await createViewer([], [...'ABCDEFG']);
  app.setOffers([buildOffer()]);

  await app.runTask();

  expect(app.getDelivered().slice(4)).toMatchObject([
    {
      title: '3 more changes on your watchlist',
      target: { screen: 'Library' },
    },
  ]);
});

test('notifies of an arrival although an unrelated platform was added since', async () => {
  const app = await createViewer([]);
  app.setOffers([buildOffer()]);
  await app.session.titleRepository.refreshTitles(['alien'], 'GB', 0);
  await updateProfile(app.session, () => ({
    platformIds: ['netflix', 'prime-video'],
  }));

  await app.runTask();

  expect(app.getHeadlines()).toEqual(['Alien has arrived']);
});
