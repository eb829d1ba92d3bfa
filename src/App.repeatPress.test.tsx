import { act, screen, userEvent } from '@testing-library/react-native';

import { buildTitle } from '../test/builders';
import { createTestSession } from '../test/createTestSession';
import { buildDismissedChange } from '../test/libraryChanges';
import { pressControl, tapControl } from '../test/pressControl';
import { launchApp, renderApp } from '../test/renderApp';
import { SECOND_MS } from './constants/time';
import { startConversation } from './store/assistant/messaging';

const titles = ['Alien', 'Heat', 'Jaws'].map(name => buildTitle({ name }));

// One fake clock serves all tests, because a block is timed across them.
beforeAll(() => jest.useFakeTimers());
beforeEach(() => jest.advanceTimersByTime(SECOND_MS));
afterAll(() => jest.useRealTimers());

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function openConversations() {
  const { session, services } = await createTestSession({ titles });
  await startConversation(session, 'First', null);
  await startConversation(session, 'Second', null);
  await launchApp(services, 'ask');
  await pressControl('button', 'Close');
  await pressControl('button', 'Conversations');
}

async function startMovieNight() {
  await renderApp({ titles, path: 'movie-night' });
  await userEvent.paste(await screen.findByLabelText('Second player'), 'Sam');
  await pressControl('button', 'Deal the cards');
  await screen.findByText('Maya’s turn');
  await advanceTime(SECOND_MS);
}

describe('a double tap', () => {
  test('deletes one conversation', async () => {
    await openConversations();

    await tapControl('Delete: Second');
    await advanceTime(150);
    await tapControl('Delete: First');
    await advanceTime(150);

    expect(screen.getAllByTestId('conversation-row')).toHaveLength(1);
  });

  test('hides one Tonight pick', async () => {
    const { session } = await renderApp({ titles, path: 'tonight' });

    await tapControl('Not interested');
    await advanceTime(150);
    await tapControl('Not interested');
    await advanceTime(150);

    expect(session.library.state.getState().dismissed.size).toBe(1);
  });

  test('restores one title', async () => {
    const { session } = await renderApp({
      titles,
      library: titles.map(title => buildDismissedChange(title)),
      path: 'settings',
    });
    await pressControl('button', /^Not interested/);

    await tapControl('Restore Alien');
    await advanceTime(150);
    await tapControl('Restore Heat');
    await advanceTime(150);

    expect(session.library.state.getState().dismissed.size).toBe(2);
  });

  test('answers for one player', async () => {
    await startMovieNight();

    await tapControl('Yes');
    await advanceTime(330);
    await tapControl('Yes');
    await advanceTime(SECOND_MS);

    expect(screen.getByText('Sam’s turn')).toBeVisible();
  });

  test('does not confirm the dialog that it opens', async () => {
    await renderApp({ titles, path: 'settings' });

    await tapControl('Erase my data');
    await advanceTime(150);
    await tapControl('Erase');
    await advanceTime(150);

    expect(screen.getByText('Erase all your data?')).toBeVisible();
  });
});

test('accepts a later tap at the same position', async () => {
  const { session } = await renderApp({ titles, path: 'tonight' });

  await tapControl('Not interested');
  await advanceTime(0);
  await advanceTime(SECOND_MS);
  await tapControl('Not interested');
  await advanceTime(0);

  expect(session.library.state.getState().dismissed.size).toBe(2);
});

test('keeps the Undo of each removal', async () => {
  await openConversations();
  await pressControl('button', 'Delete: Second');
  await pressControl('button', 'Delete: First');
  await screen.findByText('No conversations yet');

  await pressControl('button', 'Undo');
  await pressControl('button', 'Undo');

  expect(await screen.findByText('Second')).toBeVisible();
});
