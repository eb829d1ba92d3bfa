import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';

import { buildTitle } from '../../test/builders';
import { createTestSession } from '../../test/createTestSession';
import { buildWatchedChange } from '../../test/libraryChanges';
import { pressControl } from '../../test/pressControl';
import { launchApp } from '../../test/renderApp';
import { hasSentMessageSetting } from '../store/assistant/assistantSettings';
import { refreshEntitlement } from '../store/billing/entitlement';
import { updateProfile } from '../store/profile/viewer';
import { hasUnsavedInput } from '../store/unsavedInput';
import { MAX_MESSAGE_LENGTH } from '../types/conversation';

const TITLES = ['Alien', 'Heat', 'Jaws', 'Rocky'].map(name =>
  buildTitle({ name }),
);

async function launchAsSubscriber({ path = 'ask', ...options } = {}) {
  const testSession = await createTestSession({ titles: TITLES, ...options });
  testSession.services.billing.setState('active');
  await refreshEntitlement(testSession.session);
  await launchApp(testSession.services, path);
  return testSession;
}

async function typeMessage(text) {
  await fireEventAsync.changeText(
    await screen.findByLabelText('Message'),
    text,
  );
}

async function startChat(options) {
  const testSession = await launchAsSubscriber(options);
  await pressControl('button', '70s horror');
  await screen.findByRole('button', { name: 'Skip: Alien' });
  return testSession;
}

function waitForCardRemoval(titleName) {
  return waitFor(() =>
    expect(screen.queryByLabelText(`Skip: ${titleName}`)).not.toBeOnTheScreen(),
  );
}

describe('the Ask tab', () => {
  test('says what is sent until the first message has gone', async () => {
    await launchAsSubscriber();
    await screen.findByText(/Never your city/);

    await pressControl('button', '70s horror');
    await pressControl('button', 'New conversation');

    await screen.findByText(/Evening, Maya/);
    expect(screen.queryByText(/Never your city/)).not.toBeOnTheScreen();
  });

  test('offers a prompt from the latest liked title', async () => {
    await launchAsSubscriber({
      library: [buildWatchedChange({ id: 'heat' }, { stars: 5 })],
    });

    await pressControl('button', 'Like Heat');

    expect(
      await screen.findByRole('heading', {
        name: 'Something like Heat (1979)',
      }),
    ).toBeOnTheScreen();
  });

  test.each([
    ['blank', '  \n '],
    ['too long', 'a'.repeat(MAX_MESSAGE_LENGTH + 1)],
  ])('does not send a message that is %s', async (_name, text) => {
    await launchAsSubscriber();
    await typeMessage(text);

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('keeps the text of a message that cannot be stored', async () => {
    const { driver } = await launchAsSubscriber();
    await typeMessage('A comedy');
    driver.setReadOnly(true);

    await pressControl('button', 'Send');

    await screen.findByText('Couldn’t save that. Try again.');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('A comedy');
  });
});

describe('a conversation', () => {
  test('adds a card’s title to the watchlist', async () => {
    const { session } = await startChat();

    await pressControl('button', 'Watchlist: Heat');

    await screen.findByRole('button', { name: 'Saved: Heat' });
    expect(session.library.state.getState().watchlist.has('heat')).toBe(true);
  });

  test('brings a skipped card back on Undo', async () => {
    await startChat();
    await pressControl('button', 'Skip: Heat');
    await waitForCardRemoval('Heat');

    await pressControl('button', 'Undo');

    expect(await screen.findByLabelText('Skip: Heat')).toBeOnTheScreen();
  });

  test('hides stored cards once their platform is dropped', async () => {
    const { session } = await startChat();

    await act(() => updateProfile(session, () => ({ platformIds: ['hulu'] })));

    await waitFor(() =>
      expect(screen.queryAllByTestId('suggestion-card').length).toBe(0),
    );
  });

  test('puts a watched best guess before the cards of weaker guesses', async () => {
    const { services } = await launchAsSubscriber({
      library: [buildWatchedChange({ id: 'jaws' })],
    });
    services.assistant.enqueueReply({
      intent: 'identify',
      subjectTitleIds: ['jaws', 'alien'],
      cards: [{ titleId: 'alien', reason: 'It has teeth.' }],
    });

    await pressControl('button', 'Name a film from one scene');

    expect(await screen.findByTestId('assistant-message')).toHaveTextContent(
      /Jaws.*You’ve seen it.*Alien.*It has teeth/,
    );
  });

  test('sends a follow-up chip as a message', async () => {
    await startChat();
    await pressControl('button', 'More like these');

    expect(await screen.findByLabelText('Skip: Rocky')).toBeOnTheScreen();
  });

  test('marks a refused message failed, and answers it on Retry', async () => {
    const { services } = await launchAsSubscriber();
    services.assistant.setMode('refusal');
    await pressControl('button', '70s horror');
    await screen.findByText('No reply came through');

    services.assistant.setMode('canned');
    await pressControl('button', 'Retry');

    await screen.findByLabelText('Skip: Alien');
    expect(screen.queryByText('No reply came through')).not.toBeOnTheScreen();
  });

  test('keeps a draft while the viewer is on another screen', async () => {
    await startChat();
    await typeMessage('Half a thou');

    await pressControl('button', 'Back');
    await pressControl('button', 'Conversations');
    await pressControl('button', /^70s horror/);

    expect(await screen.findByDisplayValue('Half a thou')).toBeOnTheScreen();
  });

  test('resumes at its last six turns, and shows earlier ones on request', async () => {
    await startChat();
    for (let turn = 2; turn <= 7; turn++) {
      await typeMessage(`Turn ${turn}`);
      await waitFor(() => expect(screen.getByLabelText('Send')).toBeEnabled());
      await pressControl('button', 'Send');
    }
    await pressControl('button', 'Back');
    await pressControl('button', 'Conversations');
    await pressControl('button', /^70s horror/);
    await screen.findByText('Turn 2');
    expect(screen.queryByLabelText('Skip: Alien')).not.toBeOnTheScreen();

    await pressControl('button', 'Show earlier messages');

    expect(screen.getByLabelText('Skip: Alien')).toBeOnTheScreen();
  });

  test('gives way to the paywall when Premium ends', async () => {
    const { services } = await startChat();

    await act(async () => services.billing.setState('expired'));

    expect(await screen.findByText('Nightreel Premium')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Skip: Alien')).not.toBeOnTheScreen();
  });
});

describe('a question from Title detail', () => {
  test('waits in the composer when it is the viewer’s first message', async () => {
    const { services } = await launchAsSubscriber({ path: 'titles/heat' });

    await pressControl('button', /^Is it worth my evening/);

    await screen.findByDisplayValue('Is Heat (1979) worth my evening?');
    expect(screen.getByText(/Never your city/)).toBeOnTheScreen();
    expect(services.assistant.requests).toEqual([]);
  });

  test('is sent at once, and only once, after that', async () => {
    const { session, services } = await launchAsSubscriber({
      path: 'titles/heat',
    });
    await session.settings.setValue(hasSentMessageSetting, true);

    await pressControl('button', /^Is it worth my evening/);

    await screen.findByTestId('assistant-message');
    expect(services.assistant.requests).toMatchObject([
      { originalRequest: 'Is Heat (1979) worth my evening?' },
    ]);
  });
});

test('a deleted conversation leaves the list, and Undo brings it back', async () => {
  await startChat();
  await pressControl('button', 'Back');
  await pressControl('button', 'Conversations');

  await pressControl('button', 'Delete: 70s horror');
  await screen.findByText('No conversations yet');
  await pressControl('button', 'Undo');

  expect(await screen.findByText('Today · 3 titles')).toBeOnTheScreen();
});

test('counts typed text as unsaved input', async () => {
  await launchAsSubscriber();

  await typeMessage('Something like');

  expect(hasUnsavedInput()).toBe(true);
});

test('keeps an unsent reply across a restart', async () => {
  const { services } = await startChat();
  await typeMessage('Something older');
  await pressControl('button', 'Back');
  await screen.unmountAsync();

  await launchApp({ ...services }, 'ask');
  await pressControl('button', 'Conversations');
  await pressControl('button', /^70s horror/);

  expect(await screen.findByDisplayValue('Something older')).toBeVisible();
});
