import { act, screen, userEvent } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { buildTitle } from '../../test/builders';
import {
  buildDismissedChange,
  buildWatchedChange,
} from '../../test/libraryChanges';
import { pressControl } from '../../test/pressControl';
import { launchApp, renderApp } from '../../test/renderApp';
import { movieNightSetting } from '../store/movieNight/movieNightSettings';

const TITLES = ['Alien', 'Heat'].map(name => buildTitle({ name }));

function renderMovieNight() {
  return renderApp({ titles: TITLES, path: 'movie-night' });
}

async function submitSecondName(name) {
  await userEvent.paste(await screen.findByLabelText('Second player'), name);
  await pressControl('button', 'Deal the cards');
}

async function startGame() {
  const testSession = await renderMovieNight();
  await submitSecondName('Sam');
  await expectTurn('Maya', 'Alien');
  return testSession;
}

async function expectTurn(playerName, titleName) {
  await screen.findByRole('heading', { name: `${playerName}’s turn` });
  expect(screen.getByTestId('movie-night-name')).toHaveTextContent(titleName);
}

async function playCard(firstChoice, secondChoice) {
  await screen.findByText('Maya’s turn');
  await pressControl('button', firstChoice);
  await screen.findByText('Sam’s turn');
  await pressControl('button', secondChoice);
}

test.each([
  ['  ', 'Add a name, so we know whose turn it is.'],
  ['maya ', 'Use two different names.'],
])('refuses the second name "%s"', async (name, expectedError) => {
  await renderMovieNight();
  await submitSecondName(name);
  expect(await screen.findByText(expectedError)).toBeVisible();
});

test('celebrates a title that both players accept', async () => {
  const { services } = await startGame();
  await playCard('Yes', 'Yes');
  await screen.findByText('It’s a match');
  expect(services.haptics.playedFeedback).toEqual([
    'light',
    'light',
    'success',
  ]);
});

test('returns the card to the second player on undoing a match', async () => {
  await startGame();
  await playCard('Yes', 'Yes');
  await screen.findByText('It’s a match');
  await pressControl('button', 'Undo');
  await expectTurn('Sam', 'Alien');
});

test('moves to the next card on Keep playing', async () => {
  await startGame();
  await playCard('Yes', 'Yes');
  await pressControl('button', 'Keep playing');
  await expectTurn('Maya', 'Heat');
});

test.each([
  [400, true],
  [-400, false],
])('takes a swipe of %i as accepted = %s', async (translationX, accepted) => {
  const { session } = await startGame();
  fireGestureHandler(getByGestureTestId('movie-night-swipe'), [
    { state: State.END, translationX },
  ]);
  await expectTurn('Sam', 'Alien');
  expect(session.settings.getValue(movieNightSetting).choices).toEqual([
    { player: 0, titleId: 'alien', accepted },
  ]);
});

test('keeps the turn and shows an error when a choice fails to save', async () => {
  const { services } = await startGame();
  jest
    .spyOn(services.settingsStorage, 'setItem')
    .mockRejectedValueOnce(new Error('disk full'));
  await pressControl('button', 'Yes');
  await screen.findByText('Couldn’t save that. Try again.');
  await expectTurn('Maya', 'Alien');
  await pressControl('button', 'Yes');
  await expectTurn('Sam', 'Alien');
});

test.each([
  ['watched', buildWatchedChange],
  ['dismissed', buildDismissedChange],
])('drops a card that is %s during the game', async (_, buildChange) => {
  const { session } = await startGame();
  await act(() => session.library.applyChanges([buildChange(TITLES[0])]));
  await expectTurn('Maya', 'Heat');
});

test('resumes offline after a restart', async () => {
  const { services } = await startGame();
  await pressControl('button', 'Yes');
  await expectTurn('Sam', 'Alien');
  await screen.unmountAsync();
  services.catalogueData.isReachable = false;
  await launchApp({ ...services }, 'movie-night');
  await pressControl('button', /^Resume your game/);
  await expectTurn('Sam', 'Alien');
});

test('says so when no title is left', async () => {
  await startGame();
  await playCard('Yes', 'No');
  await playCard('No', 'Yes');
  expect(await screen.findByText('That’s the whole deck')).toBeVisible();
});

test('deals on a retry after a failed request', async () => {
  const { services } = await renderMovieNight();
  services.catalogueData.isReachable = false;
  await submitSecondName('Sam');
  await screen.findByRole('button', { name: 'Try again' });
  services.catalogueData.isReachable = true;
  await pressControl('button', 'Try again');
  await expectTurn('Maya', 'Alien');
});

test('keeps the saved game when a new one cannot be dealt', async () => {
  const { session, services } = await startGame();
  const savedGame = session.settings.getValue(movieNightSetting);
  await pressControl('button', 'Close');
  services.catalogueData.isReachable = false;
  await pressControl('button', 'Movie night');

  await pressControl('button', 'Deal a new game');

  await screen.findByRole('button', { name: 'Try again' });
  expect(session.settings.getValue(movieNightSetting)).toEqual(savedGame);
});

test.each(['Yes', 'No'])('hides the side of an undone %s', async choice => {
  await startGame();
  await pressControl('button', choice);
  await expectTurn('Sam', 'Alien');

  await pressControl('button', 'Undo');

  await expectTurn('Maya', 'Alien');
  const { transform } =
    screen.getByTestId('movie-night-card').props.jestAnimatedStyle.value;
  expect(transform[0]).toEqual({ translateX: 0 });
});
