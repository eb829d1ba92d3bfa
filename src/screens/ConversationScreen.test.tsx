import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildTitle } from '../../test/builders';
import { createTestSession } from '../../test/createTestSession';
import {
  buildProgressChange,
  buildWatchedChange,
} from '../../test/libraryChanges';
import { pressControl } from '../../test/pressControl';
import { launchApp } from '../../test/renderApp';
import {
  buildCards,
  buildListReply,
  buildUnderstanding,
  HORROR,
  TITLES,
  UNDER_TWO_HOURS,
} from '../../test/testChat';
import { refreshEntitlement } from '../store/billing/entitlement';

const OPINION_REPLY = {
  intent: 'opinion',
  text: 'The plain answer.',
  cards: buildCards('heat'),
  subjectTitleIds: ['heat'],
  titles: TITLES,
  opinion: {
    titleId: 'heat',
    verdict: 'must-see',
    summary: 'Yes, clear the evening.',
    strength: 'The diner scene.',
    reservation: 'It is long.',
    audience: 'patient viewers',
  },
};

async function showReply(reply, library = []) {
  const testSession = await createTestSession({ titles: TITLES, library });
  testSession.services.billing.setState('active');
  testSession.services.assistant.enqueueReply(reply);
  await refreshEntitlement(testSession.session);
  await launchApp(testSession.services, 'ask');
  await pressControl('button', '70s horror');
  await screen.findByTestId('assistant-message');
  return testSession;
}

test('a tapped chip is dropped, and only the latest reply’s chips can be tapped', async () => {
  await showReply(buildUnderstanding(UNDER_TWO_HOURS, HORROR));

  await pressControl('button', 'Drop Under 2 hours');

  await waitFor(() => expect(screen.getAllByText('Horror')).toHaveLength(2));
  await screen.findByRole('button', { name: 'Drop Horror' });
  expect(screen.getByText('Drop “Under 2 hours”')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Drop / })).toHaveLength(1);
});

describe('an opinion', () => {
  test('is one card, whose summary replaces the text', async () => {
    await showReply(OPINION_REPLY);

    expect(screen.getByTestId('opinion-card')).toHaveTextContent(
      /Must-see.*clear the evening.*diner.*long.*Patient viewers\./,
    );
    expect(
      await screen.findByRole('button', { name: 'Watch on Netflix' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('The plain answer.')).not.toBeOnTheScreen();
    expect(screen.queryByTestId('suggestion-card')).not.toBeOnTheScreen();
  });

  test.each([
    ['You’ve seen it', {}, [buildWatchedChange({ id: 'heat' })]],
    [
      'Not on your platforms',
      { titles: [buildTitle({ name: 'Heat', availability: [] })] },
      [],
    ],
  ])('says “%s” in place of Watch', async (status, fields, library) => {
    await showReply({ ...OPINION_REPLY, ...fields }, library);

    expect(await screen.findByText(status)).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /^Watch on/ }),
    ).not.toBeOnTheScreen();
  });
});

describe('when every card is skipped', () => {
  const REPLY = {
    text: 'Start with this.',
    cards: buildCards('heat'),
    followUpPrompts: ['Is the first one any good?'],
  };

  test.each([
    ['suggestions', {}, 'Show me more'],
    [
      'guesses',
      { intent: 'identify', subjectTitleIds: ['heat'] },
      'None of those',
    ],
  ])('%s give way to an offer of more', async (_name, fields, prompt) => {
    await showReply({ ...REPLY, ...fields });

    await pressControl('button', 'Skip: Heat');

    await screen.findByRole('button', { name: prompt });
    expect(
      screen.queryByText(/Start with this|the first one/),
    ).not.toBeOnTheScreen();
  });

  test('the answer to a question stays', async () => {
    await showReply({ ...REPLY, intent: 'fact', subjectTitleIds: ['heat'] });

    await pressControl('button', 'Skip: Heat');

    await waitFor(() =>
      expect(screen.queryByLabelText('Skip: Heat')).not.toBeOnTheScreen(),
    );
    expect(screen.getByText('Start with this.')).toBeOnTheScreen();
  });
});

test('a series in progress gets a card when it is to be continued', async () => {
  await showReply(buildListReply('continue'), [
    buildProgressChange({ id: 'fargo' }),
  ]);

  expect(await screen.findByTestId('suggestion-card')).toHaveTextContent(
    /Fargo.*season 1, episode 1/,
  );
});

test('a save can be undone', async () => {
  const { session } = await showReply({
    ...buildListReply('save', { titleIds: ['heat'] }),
    subjectTitleIds: ['heat'],
  });
  const getWatchlistSize = () =>
    session.library.state.getState().watchlist.size;
  expect(getWatchlistSize()).toBe(1);

  await fireEventAsync.press(
    await screen.findByRole('button', { name: 'Undo' }),
  );

  await waitFor(() => expect(getWatchlistSize()).toBe(0));
});
