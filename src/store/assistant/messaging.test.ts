import { buildOffer, buildTitle } from '../../../test/builders';
import { loadViewerSession } from '../../../test/createTestSession';
import { buildWatchedChange } from '../../../test/libraryChanges';
import { buildCards, createChat, TITLES } from '../../../test/testChat';
import { selectConversation } from '../../database/conversations';
import { skipTitle } from './conversationEdits';
import { sendMessage, startConversation } from './messaging';

function getCardIds(message) {
  return message.cards.map(card => card.titleId);
}

describe('verification', () => {
  test('keeps the first three cards that pass', async () => {
    const chat = await createChat({
      library: [buildWatchedChange({ id: 'heat' })],
    });
    const reply = await chat.sendText('Anything');

    expect(getCardIds(reply)).toEqual(['alien', 'jaws', 'rocky']);
  });

  test('drops unknown, unavailable and repeated cards without asking again', async () => {
    const chat = await createChat();
    const rental = buildTitle({
      name: 'Tenet',
      availability: [buildOffer({ offerType: 'rent' })],
    });
    chat.assistant.enqueueReply({
      cards: buildCards('unknown', 'tenet', 'jaws', 'jaws'),
      titles: [rental, ...TITLES],
    });

    expect(getCardIds(await chat.sendText('Anything'))).toEqual(['jaws']);
    expect(chat.assistant.requests).toHaveLength(1);
  });

  test('asks again without the dropped titles, and stores only the second reply', async () => {
    const chat = await createChat();
    chat.assistant.enqueueReply({ text: 'First', cards: buildCards('bogus') });
    chat.assistant.enqueueReply({ text: 'Second', cards: buildCards('jaws') });

    await chat.sendText('Anything');

    expect(chat.assistant.requests[1].excludedTitleIds).toEqual(['bogus']);
    expect((await chat.waitForMessages()).map(({ text }) => text)).toEqual([
      'Anything',
      'Second',
    ]);
  });

  test('asks exactly once more, then says that nothing fitting was found', async () => {
    const chat = await createChat();
    chat.assistant.setMode('unverifiable');

    const reply = await chat.sendText('Anything');

    expect(chat.assistant.requests).toHaveLength(2);
    expect(reply).toMatchObject({
      text: expect.stringContaining('nothing fitting'),
      cards: [],
    });
  });

  test('does not ask again when a reply has no cards', async () => {
    const chat = await createChat();
    chat.assistant.enqueueReply({ intent: 'chat', text: 'Hello', cards: [] });

    expect((await chat.sendText('hi')).text).toBe('Hello');
    expect(chat.assistant.requests).toHaveLength(1);
  });

  test('keeps the answer about a watched title, without its card', async () => {
    const chat = await createChat({
      library: [buildWatchedChange({ id: 'heat' })],
    });
    chat.assistant.enqueueReply({
      intent: 'opinion',
      text: 'Yes.',
      cards: buildCards('heat'),
      subjectTitleIds: ['heat'],
    });

    expect(await chat.sendText('Is Heat good?')).toMatchObject({
      text: 'Yes.',
      cards: [],
      subjectTitleIds: ['heat'],
    });
  });

  test('drops the 501st most recently watched title, which the server is not told', async () => {
    const recentChanges = Array.from({ length: 500 }, (_, index) =>
      buildWatchedChange(
        { id: `recent-${index}` },
        { watchedOn: '2026-01-01' },
      ),
    );
    const oldChange = buildWatchedChange(
      { id: 'alien' },
      { watchedOn: '2001-01-01' },
    );
    const chat = await createChat({ library: [oldChange, ...recentChanges] });

    const reply = await chat.sendText('Anything');

    expect(JSON.stringify(chat.assistant.requests)).not.toContain('alien');
    expect(getCardIds(reply)).not.toContain('alien');
  });

  test('drops a skipped title from later replies', async () => {
    const chat = await createChat();
    await chat.sendText('Anything');
    await skipTitle(chat.session, chat.id, 'alien');

    expect(getCardIds(await chat.sendText('More'))).toEqual(['rocky', 'fargo']);
  });
});

describe('the request', () => {
  test('holds the listed context and nothing else', async () => {
    const chat = await createChat({
      library: [
        buildWatchedChange({ id: 'heat' }, { stars: 5, note: 'Private' }),
      ],
    });
    await chat.loadWeather();

    await chat.sendText('Anything');

    expect(chat.assistant.requests).toEqual([
      {
        context: {
          firstName: 'Maya',
          likedTitleIds: ['heat'],
          watchedTitleIds: ['heat'],
          platformIds: ['netflix'],
          region: 'GB',
          bundleRoute: false,
          date: '2026-11-26',
          weekday: 'thursday',
          season: 'autumn',
          weather: 'rain, 12°C',
        },
        originalRequest: 'Anything',
        messages: [{ role: 'user', text: 'Anything', cardTitleIds: [] }],
        excludedTitleIds: [],
      },
    ]);
  });

  test('omits the weather after it fails', async () => {
    const chat = await createChat();
    chat.services.weather.setMode('failure');
    await chat.loadWeather();

    await chat.sendText('Anything');

    expect(chat.assistant.requests[0].context).not.toHaveProperty('weather');
  });

  test('does not wait for weather that is still loading', async () => {
    const chat = await createChat();
    chat.services.weather.setMode('no-response');
    void chat.loadWeather();

    expect((await chat.sendText('Anything')).role).toBe('assistant');
  });

  test('after 30 messages, holds the original request, the last 20 and every skip', async () => {
    const chat = await createChat();
    await chat.sendText('70s horror');
    await skipTitle(chat.session, chat.id, 'alien');
    for (let turn = 2; turn <= 16; turn++) {
      await chat.sendText(`Turn ${turn}`);
    }

    const request = chat.assistant.requests.at(-1);
    expect(request.originalRequest).toBe('70s horror');
    expect(request.messages).toHaveLength(20);
    expect(request.messages.at(-1).text).toBe('Turn 16');
    expect(request.excludedTitleIds).toContain('alien');
  });

  test('lists the cards that are still on screen, so that "the second one" resolves', async () => {
    const chat = await createChat();
    await chat.sendText('Anything');
    await skipTitle(chat.session, chat.id, 'alien');

    await chat.sendText('Is the second one good?');

    expect(chat.assistant.requests[1].messages[1].cardTitleIds).toEqual([
      'heat',
      'jaws',
    ]);
  });

  test('leaves out an earlier message that failed', async () => {
    const chat = await createChat();
    await chat.sendText('First');
    chat.assistant.setMode('refusal');
    await chat.sendText('Lost');
    chat.assistant.setMode('canned');

    await chat.sendText('Third');

    expect(JSON.stringify(chat.assistant.requests.at(-1))).not.toContain(
      'Lost',
    );
  });
});

describe('failures', () => {
  test('a retried message is answered and appears once', async () => {
    const chat = await createChat();
    chat.assistant.setMode('refusal');
    const failedMessage = await chat.sendText('Anything');
    chat.assistant.setMode('canned');

    await sendMessage(chat.session, chat.id, failedMessage);

    expect(failedMessage.status).toBe('failed');
    expect(await chat.waitForMessages()).toMatchObject([
      { role: 'user', status: 'done' },
      { role: 'assistant', status: 'done' },
    ]);
  });

  test('a message is failed after the app closes mid-send', async () => {
    const { session, services } = await createChat();
    services.assistant.setMode('no-response');
    const id = await startConversation(session, 'Anything');

    const restarted = await loadViewerSession({ ...services });

    expect(restarted.sendingMessageIds.getState()).toEqual({});
    expect(await selectConversation(restarted.database, id)).toMatchObject({
      messages: [{ text: 'Anything', status: 'failed' }],
    });
  });

  test('a message that cannot be stored is not sent', async () => {
    const chat = await createChat();
    chat.driver.setReadOnly(true);

    await expect(chat.sendText('Anything')).rejects.toThrow();
    expect(chat.assistant.requests).toEqual([]);
  });
});

test('logs the error that failed a message', async () => {
  const chat = await createChat();
  const error = new TypeError('cards is undefined');
  chat.assistant.getReply = () => Promise.reject(error);

  await chat.sendText('Anything');

  expect(chat.services.logger.entries).toEqual([
    { operation: 'storeReply', error },
  ]);
});
