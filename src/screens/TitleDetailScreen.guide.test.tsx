import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildTitle } from '../../test/builders';
import { pressControl } from '../../test/pressControl';
import { renderApp } from '../../test/renderApp';

const ADVISORIES = {
  violence: 2,
  gore: 3,
  scares: 3,
  sex: 0,
  language: 1,
  minAge: 15,
  notices: ['a pet dies'],
};

async function renderDetail(titleFields = {}) {
  await renderApp({
    titles: [{ ...buildTitle(), ...titleFields }],
    path: 'titles/alien',
  });
  await screen.findByRole('heading', { name: 'Alien' });
}

test('shows each advisory, and the notices only after a tap', async () => {
  await renderDetail({ advisories: ADVISORIES, minAge: 15 });
  expect(screen.getByLabelText('Gore: Strong')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sex: None')).toBeOnTheScreen();
  expect(screen.queryByText('A pet dies')).toBeNull();

  await pressControl('button', /Show: may spoil/);

  expect(screen.getByText('A pet dies')).toBeOnTheScreen();
});

test('hides every section whose data is unknown', async () => {
  await renderDetail({ directors: [], cast: [] });

  expect(
    screen.queryByText(
      /In a line|What to expect|Director|cast|franchise|episodes/i,
    ),
  ).toBeNull();
  expect(screen.queryByTestId('descriptors')).toBeNull();
});

test('lists a director who is also in the cast once', async () => {
  await renderDetail({
    directors: ['Clint Eastwood'],
    cast: ['Clint Eastwood'],
  });

  expect(
    screen.getAllByRole('button', { name: /^Clint Eastwood/ }),
  ).toHaveLength(1);
});

test.each([
  ['https://video.example/1', 'https://video.example/1'],
  [null, 'https://www.youtube.com/results?search_query=Alien%201979%20trailer'],
])('with the trailerUrl %s, Trailer opens %s', async (trailerUrl, expected) => {
  await renderDetail({ trailerUrl });

  await pressControl('button', 'Trailer');

  expect(Linking.openURL).toHaveBeenLastCalledWith(expected);
});

test('says so when the trailer does not open', async () => {
  await renderDetail();
  Linking.openURL.mockRejectedValueOnce(new Error('No handler'));

  await pressControl('button', 'Trailer');

  expect(
    await screen.findByText('Couldn’t open the trailer.'),
  ).toBeOnTheScreen();
});
