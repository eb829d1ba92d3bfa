import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildTitle } from '../test/builders';
import { pressControl } from '../test/pressControl';
import { launchApp, renderApp } from '../test/renderApp';

const fightClub = buildTitle({
  name: 'Fight Club',
  minAge: 17,
  ageRating: 'R',
  runtimeMin: 139,
});
const unrated = buildTitle({ name: 'Unrated', minAge: null, runtimeMin: null });
const coco = buildTitle({ name: 'Coco', minAge: 7, runtimeMin: 105 });
const bluey = buildTitle({
  name: 'Bluey',
  kind: 'series',
  minAge: 0,
  runtimeMin: 7,
  moods: ['cosy'],
});
const titles = [fightClub, unrated, coco, bluey];

function expectName(testId, name) {
  return waitFor(() =>
    expect(screen.getByTestId(testId)).toHaveTextContent(name),
  );
}

async function chooseForTonight(role, name) {
  await screen.findByTestId('tonight-pick');
  await pressControl('button', 'Filters');
  await pressControl(role, name);
  await pressControl('button', 'Show my pick');
}

async function dealCards() {
  await userEvent.paste(await screen.findByLabelText('Second player'), 'Sam');
  await pressControl('button', /^Deal/);
}

describe('Tonight', () => {
  test.each([
    ['tab', '2 hours', 'Coco'],
    ['tab', 'Series', 'Bluey'],
    ['checkbox', 'Cosy', 'Bluey'],
    ['button', 'Set an age', 'Coco'],
  ])('verifies the %s "%s" on the phone', async (role, name, expectedName) => {
    await renderApp({ titles, path: 'tonight' });

    await chooseForTonight(role, name);

    await expectName('tonight-name', expectedName);
  });

  test('keeps the age limit after a restart offline', async () => {
    const { services } = await renderApp({ titles, path: 'tonight' });
    await chooseForTonight('button', 'Set an age');
    await expectName('tonight-name', 'Coco');
    await screen.unmountAsync();
    services.catalogueData.isReachable = false;

    await launchApp({ ...services }, 'tonight');

    await expectName('tonight-name', 'Bluey');
    expect(screen.getByLabelText('Filters: Age 10')).toBeVisible();
  });

  test('applies a filter set offline to the saved picks', async () => {
    const { services } = await renderApp({ titles, path: 'tonight' });
    await screen.findByTestId('tonight-pick');
    services.catalogueData.isReachable = false;

    await chooseForTonight('tab', 'Series');

    await expectName('tonight-name', 'Bluey');
  });

  test('offers to change filters that nothing fits', async () => {
    await renderApp({ titles: [fightClub], path: 'tonight' });

    await chooseForTonight('button', 'Set an age');

    expect(await screen.findByText('Change filters')).toBeVisible();
  });
});

describe('movie night', () => {
  test('counts the titles that fit', async () => {
    await renderApp({ titles, path: 'movie-night' });

    await pressControl('button', 'Set an age');

    expect(
      await screen.findByText('2 titles on your platforms fit tonight'),
    ).toBeVisible();
  });

  test('does not deal when nothing fits', async () => {
    await renderApp({ titles: [fightClub], path: 'movie-night' });

    await pressControl('button', 'Set an age');

    await screen.findByText(/^Nothing fits/);
    expect(screen.getByRole('button', { name: /^Deal/ })).toBeDisabled();
  });

  test('shows the suitable age on a card without a certificate', async () => {
    await renderApp({ titles, path: 'movie-night' });
    await pressControl('button', 'Set an age');

    await dealCards();

    await expectName('movie-night-name', 'Coco');
    expect(screen.getByText(/7\+/)).toBeVisible();
  });

  test('applies a new age limit to a resumed game', async () => {
    const { services } = await renderApp({ titles, path: 'movie-night' });
    await dealCards();
    await expectName('movie-night-name', 'Fight Club');
    await screen.unmountAsync();
    await launchApp({ ...services }, 'movie-night');
    await pressControl('button', 'Set an age');

    await userEvent.press(screen.getByText('Resume your game'));

    await expectName('movie-night-name', 'Coco');
  });
});
