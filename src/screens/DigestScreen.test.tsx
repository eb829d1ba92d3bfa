import { act, screen, waitFor } from '@testing-library/react-native';

import { buildOffer, buildTitle, TEST_TODAY } from '../../test/builders';
import { createTestSession } from '../../test/createTestSession';
import { buildWatchedChange } from '../../test/libraryChanges';
import { enableDigest, prepareNotifications } from '../../test/notifications';
import { pressControl } from '../../test/pressControl';
import { launchApp } from '../../test/renderApp';
import { patchDigest } from '../database/digests';
import { loadDigestHistory } from '../store/digest/digestContent';

const titles = ['Alien', 'Jaws', 'Heat'].map(name => buildTitle({ name }));

let app;

function markWatched(...titleIds) {
  return app.session.library.applyChanges(
    titleIds.map(id => buildWatchedChange({ id })),
  );
}

function findPick(name) {
  return screen.findByRole('button', {
    name: new RegExp(`^Your pick: ${name},`),
  });
}

beforeEach(async () => {
  const testSession = await createTestSession({ titles });
  await enableDigest(testSession);
  app = { ...testSession, ...(await prepareNotifications(testSession)) };
  await app.runTask();
});

test('shows the pick, the anniversary and the story', async () => {
  await launchApp(app.services, 'digest');

  expect(await findPick('Alien')).toBeVisible();
  expect(screen.getByTestId('digest-anniversary')).toHaveTextContent(
    /Heat has an anniversary/,
  );
  expect(screen.getByText('A story about Heat.')).toBeVisible();
});

test('shows another pick when the first was watched after it was fetched', async () => {
  await markWatched('alien');

  await launchApp(app.services, 'digest');

  expect(await findPick('Jaws')).toBeVisible();
});

test('shows another pick when the first has left the viewer’s platforms', async () => {
  app.services.catalogueData.titles = [
    buildTitle({ availability: [buildOffer({ platformId: 'hulu' })] }),
    ...titles.slice(1),
  ];
  app.setClock(TEST_TODAY, 20);

  await launchApp(app.services, 'digest');

  expect(await findPick('Jaws')).toBeVisible();
});

test('fetches new picks when every stored one was watched', async () => {
  await markWatched('alien', 'jaws', 'heat');
  app.services.catalogueData.titles = [buildTitle({ name: 'Up' }), ...titles];

  await launchApp(app.services, 'digest');

  expect(await findPick('Up')).toBeVisible();
});

test('says so when no pick remains', async () => {
  await markWatched('alien', 'jaws', 'heat');

  await launchApp(app.services, 'digest');

  expect(await screen.findByText('No pick this time')).toBeVisible();
});

test('falls back to the anniversary when a new pick cannot be fetched', async () => {
  await markWatched('alien', 'jaws', 'heat');
  app.services.catalogueData.isReachable = false;

  await launchApp(app.services, 'digest');

  expect(await screen.findByText('Your pick needs a connection')).toBeVisible();
  expect(screen.getByTestId('digest-anniversary')).toBeVisible();
});

test('opens the date of the notification that launched the app', async () => {
  app.setClock('2026-11-29', 9);
  app.services.notifier.pressNotification(app.getDelivered()[1]);

  await launchApp(app.services);

  expect(await screen.findByText('Friday 27 November')).toBeVisible();
});

test('opens today’s digest for a link with a malformed date', async () => {
  await launchApp(app.services, 'digest/2026-13-45');

  expect(await screen.findByText('Thursday 26 November')).toBeVisible();
});

test('keeps the history readable after Premium expires', async () => {
  app.services.billing.setState('expired');
  await app.runTask();
  app.setClock('2026-12-05', 12);
  await launchApp(app.services, 'digest');

  await pressControl('button', 'Read past digests');
  await pressControl('button', /^Thursday 26 November/);

  expect(await screen.findByText('A story about Heat.')).toBeVisible();
});

test('cancels the schedule when Premium expires with the app open', async () => {
  await launchApp(app.services, 'digest');
  await findPick('Alien');

  await act(async () => app.services.billing.setState('expired'));

  await waitFor(() => expect(app.getPending()).toEqual([]));
});

test('keeps a past pick after it is watched', async () => {
  await markWatched('alien');
  app.setClock('2026-11-27', 12);

  await launchApp(app.services, `digest/${TEST_TODAY}`);

  expect(await findPick('Alien')).toBeVisible();
});

test('keeps the alternate that was shown on the day', async () => {
  await markWatched('alien');
  await launchApp(app.services, 'digest');
  await findPick('Jaws');
  await screen.unmountAsync();
  await markWatched('jaws');
  app.setClock('2026-11-27', 12);

  await launchApp({ ...app.services }, `digest/${TEST_TODAY}`);

  expect(await findPick('Jaws')).toBeVisible();
});

test('leaves a day with the digest off out of the history', async () => {
  await enableDigest(app, { frequency: 'off' });
  await app.runTask();
  app.setClock('2026-11-27', 12);
  await app.runTask();

  const digests = await loadDigestHistory(app.session, '2026-11-28');

  expect(digests.map(({ date }) => date)).not.toContain('2026-11-27');
});

test('does not cite a title that is no longer liked', async () => {
  const likeClaim = { titleId: 'alien', likedTitleId: 'heat' };
  await patchDigest(app.session.database, TEST_TODAY, {
    picks: [{ ...likeClaim, reason: 'You liked Heat.' }],
    story: { ...likeClaim, label: 'Behind a film you liked' },
  });

  await launchApp(app.services, 'digest');

  await findPick('Alien');
  expect(screen.queryAllByText(/you liked/i)).toEqual([]);
});
