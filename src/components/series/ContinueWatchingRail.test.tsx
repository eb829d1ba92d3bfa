import { screen } from '@testing-library/react-native';

import { buildTitle, TEST_TODAY } from '../../../test/builders';
import { buildProgressChange } from '../../../test/libraryChanges';
import { pressControl } from '../../../test/pressControl';
import { renderApp } from '../../../test/renderApp';
import { addDays } from '../../utils/calendarDate';

const [dark, lost] = ['Dark', 'Lost'].map(name =>
  buildTitle({ name, kind: 'series', episodeCounts: [3] }),
);

function renderHome(darkEpisodeNumber = 1) {
  return renderApp({
    titles: [dark, lost, buildTitle()],
    library: [
      buildProgressChange(
        dark,
        { season: 1, number: darkEpisodeNumber },
        addDays(TEST_TODAY, -5),
      ),
      buildProgressChange(lost, undefined, addDays(TEST_TODAY, -1)),
    ],
  });
}

test('a tick does not move its card', async () => {
  await renderHome();

  await pressControl('button', 'Tick Dark, season 1, episode 2');

  await screen.findByLabelText('Tick Dark, season 1, episode 3');
  expect(screen.getAllByTestId('continue-watching-card')[1]).toHaveTextContent(
    /Dark/,
  );
});

test('the last episode removes the card and opens the rating sheet', async () => {
  await renderHome(2);

  await pressControl('button', 'Tick Dark, season 1, episode 3');

  expect(await screen.findByText('How was Dark?')).toBeOnTheScreen();
  expect(
    screen.getAllByTestId('continue-watching-card', {
      includeHiddenElements: true,
    }),
  ).toHaveLength(1);
});
