import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildOffer, buildTitle, TEST_TODAY } from '../../test/builders';
import { createTestSession } from '../../test/createTestSession';
import { buildWatchedChange } from '../../test/libraryChanges';
import { pressControl } from '../../test/pressControl';
import { launchApp, renderApp } from '../../test/renderApp';
import { ApiError } from '../services/http/client';
import { addDays } from '../utils/calendarDate';

const alien = buildTitle();
const PATH = `titles/${alien.id}`;

async function renderDetail(titleFields = {}, options = {}) {
  const testSession = await renderApp({
    titles: [{ ...alien, ...titleFields }],
    path: PATH,
    ...options,
  });
  await screen.findByRole('heading', { name: 'Alien' });
  return testSession;
}

test('opens the deep link of the viewer’s platform', async () => {
  await renderDetail({
    availability: [
      buildOffer({ platformId: 'prime-video' }),
      buildOffer({ deepLinkUrl: 'nflx://title/1' }),
    ],
  });

  await pressControl('button', 'Watch on Netflix');

  expect(Linking.openURL).toHaveBeenLastCalledWith('nflx://title/1');
});

test('lists the other platforms of a title that the viewer cannot play', async () => {
  await renderDetail({
    availability: [buildOffer({ platformId: 'prime-video' })],
  });

  expect(screen.getByText('Not on your platforms')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: 'Prime Video' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Watch on/ })).toBeNull();
});

test.each([
  ['Rent', [{ offerType: 'rent' }]],
  ['Buy', [{ offerType: 'buy' }]],
  ['Rent or buy', [{ offerType: 'buy' }, { offerType: 'rent' }]],
  ['Free', [{ offerType: 'free' }]],
  ['Leaves 30 Nov', [{ leavingOn: '2026-11-30' }]],
])('labels an offer "%s"', async (expectedLabel, offers) => {
  await renderDetail({ availability: offers.map(buildOffer) });

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('names the bundle through which the viewer has an offer', async () => {
  await renderDetail(
    { availability: [buildOffer({ viaBundleId: 'sky' })] },
    { profile: { platformIds: [], bundleRoute: true } },
  );

  expect(await screen.findByText('via Sky')).toBeOnTheScreen();
});

test('adds the title to the watchlist', async () => {
  await renderDetail();

  await pressControl('button', 'Watchlist');

  expect(await screen.findByText('In watchlist')).toBeOnTheScreen();
});

test('shows the rating that the viewer saves', async () => {
  await renderDetail();

  await pressControl('button', 'Mark watched');
  await userEvent.press(screen.getByRole('radio', { name: '4 stars' }));
  await pressControl('button', 'Save to journal');

  expect(await screen.findByLabelText('4 out of 5 stars')).toBeOnTheScreen();
});

test('hides the title from suggestions, and restores it', async () => {
  const { session } = await renderDetail();
  const getDismissedIds = () => [
    ...session.library.state.getState().dismissed.keys(),
  ];

  await pressControl('button', 'Not interested');
  await waitFor(() => expect(getDismissedIds()).toEqual([alien.id]));

  await pressControl('button', 'Restore');
  await waitFor(() => expect(getDismissedIds()).toEqual([]));
});

test('leaves watched titles out of the similar ones', async () => {
  const [jaws, carrie] = ['Jaws', 'Carrie'].map(name => buildTitle({ name }));

  await renderApp({
    titles: [alien, jaws, carrie],
    library: [buildWatchedChange(jaws)],
    path: PATH,
  });

  await screen.findByText('More like this');
  expect(screen.getByTestId('poster-card')).toHaveAccessibleName(/^Carrie/);
});

test('asks the assistant for its opinion by name and year', async () => {
  const { services } = await createTestSession({ titles: [alien] });
  services.billing.setState('active');
  await launchApp(services, PATH);

  await pressControl('button', /Is it worth my evening/);

  expect(
    await screen.findByDisplayValue('Is Alien (1979) worth my evening?'),
  ).toBeOnTheScreen();
});

test('says so when the catalogue lacks the title', async () => {
  await renderApp({ path: 'titles/zorblax-9' });

  expect(await screen.findByText('We can’t find that title')).toBeOnTheScreen();
});

test('loads the title on retry after an error', async () => {
  const { services } = await createTestSession({ titles: [alien] });
  services.catalogueData.isReachable = false;
  await launchApp(services, PATH);
  const retryButton = await screen.findByText('Try again');
  services.catalogueData.isReachable = true;

  await userEvent.press(retryButton);

  expect(await screen.findByRole('heading', { name: 'Alien' })).toBeVisible();
});

test('does not blame the connection for a title that has left the catalogue', async () => {
  const title = buildTitle();
  const { session, services } = await createTestSession();
  await session.titleRepository.saveTitles([title], 'GB');
  services.catalogue.getSimilarTitles = () => Promise.reject(new ApiError(404));

  await launchApp(services, `titles/${title.id}`);

  await screen.findByText('Not on your platforms');
  await waitFor(() =>
    expect(screen.queryByLabelText('Loading similar titles')).toBeNull(),
  );
  expect(screen.queryByText('Check your connection.')).toBeNull();
});

test('offers Watch on the platform that keeps the title', async () => {
  const availability = [
    buildOffer({ leavingOn: addDays(TEST_TODAY, 7) }),
    buildOffer({ platformId: 'prime-video' }),
  ];

  await renderApp({
    titles: [buildTitle({ availability })],
    profile: { platformIds: ['netflix', 'prime-video'] },
    path: 'titles/alien',
  });

  expect(
    await screen.findByRole('button', { name: 'Watch on Prime Video' }),
  ).toBeVisible();
});
