import { screen, userEvent } from '@testing-library/react-native';

import { buildTitle } from '../../test/builders';
import { createTestSession } from '../../test/createTestSession';
import { buildWatchedChange } from '../../test/libraryChanges';
import { pressControl } from '../../test/pressControl';
import { launchApp, renderApp } from '../../test/renderApp';

const directors = ['Ridley Scott'];
const [alien, gladiator] = ['Alien', 'Gladiator'].map(name =>
  buildTitle({ name, directors }),
);
const legend = buildTitle({ name: 'Legend', directors, availability: [] });
const titles = [legend, alien, gladiator];
const PATH = 'people/Ridley%20Scott';

test('lists playable titles first, the unseen ones leading', async () => {
  await renderApp({
    titles,
    library: [buildWatchedChange(alien, { stars: 4.5 })],
    path: PATH,
  });

  const posters = await screen.findAllByTestId('person-poster');

  expect(posters).toHaveLength(3);
  expect(posters[0]).toHaveAccessibleName(/^Gladiator.*Not seen/);
  expect(posters[1]).toHaveAccessibleName(/^Alien.*Seen, 4.5/);
  expect(screen.getByText('1 of 3 seen')).toBeOnTheScreen();
});

test('shares the person’s titles with where to watch each', async () => {
  const { services } = await createTestSession({ titles: [legend, alien] });
  const shareText = jest.spyOn(services.documents, 'shareText');
  await launchApp(services, PATH);
  await screen.findByText('0 of 2 seen');

  await pressControl('button', 'Share');

  const [text] = shareText.mock.calls[0];
  expect(text).toMatch(/^Ridley Scott\n/);
  expect(text).toMatch(/^\d\. Alien \(\d+\) · Watch on Netflix$/m);
  expect(text).toMatch(/^\d\. Legend \(\d+\)$/m);
});

test('says so when the catalogue lacks the person', async () => {
  await renderApp({ titles, path: 'people/Nobody' });

  expect(await screen.findByText('No titles for this name')).toBeOnTheScreen();
});

test('loads the person on retry after an error', async () => {
  const { services } = await createTestSession({ titles });
  services.catalogueData.isReachable = false;
  await launchApp(services, PATH);
  await screen.findByText('Try again');
  services.catalogueData.isReachable = true;

  await pressControl('button', 'Try again');

  expect(await screen.findByText('0 of 3 seen')).toBeOnTheScreen();
});

test('search shows a person whose name matches no title', async () => {
  await renderApp({ titles, path: 'browse' });

  await userEvent.type(await screen.findByRole('searchbox'), 'ridley');
  await pressControl('button', /^Ridley Scott/);

  expect(await screen.findByText('0 of 3 seen')).toBeOnTheScreen();
});
