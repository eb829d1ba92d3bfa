import { fireEvent, screen } from '@testing-library/react-native';

import { buildTitle } from '../../../test/builders';
import { createTestSession } from '../../../test/createTestSession';
import { renderWithSession } from '../../../test/renderApp';
import { Poster } from './Poster';

const HIDDEN = { includeHiddenElements: true };

async function renderPoster(posterUrl) {
  const { session } = await createTestSession();
  await renderWithSession(
    <Poster title={buildTitle({ posterUrl })} width={130} />,
    session,
  );
}

test.each([
  ['/artwork/alien.webp', 'https://nightreel.example/artwork/alien.webp'],
  ['https://images.example/alien.jpg', 'https://images.example/alien.jpg'],
])('loads %s from %s', async (posterUrl, uri) => {
  await renderPoster(posterUrl);

  expect(screen.getByTestId('native-image', HIDDEN)).toHaveProp('source', {
    uri,
  });
});

test('shows the name of a title without a poster', async () => {
  await renderPoster(null);

  expect(screen.getByText('Alien', HIDDEN)).toBeOnTheScreen();
});

test('shows the name when the poster fails to load', async () => {
  await renderPoster('/artwork/alien.webp');

  fireEvent(screen.getByTestId('native-image', HIDDEN), 'error');

  expect(screen.getByText('Alien', HIDDEN)).toBeOnTheScreen();
});
