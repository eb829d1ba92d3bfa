import { buildCards, createChat, TITLES } from '../../../test/testChat';
import {
  selectConversation,
  selectConversationSummaries,
} from '../../database/conversations';
import { eraseAllData } from '../session/sessionManager';
import { removeConversation, skipTitle } from './conversationEdits';

test('a summary lists each title once, without the skipped ones', async () => {
  const chat = await createChat();
  await chat.sendText('Anything');
  await skipTitle(chat.session, chat.id, 'heat');
  chat.assistant.enqueueReply({
    intent: 'identify',
    cards: buildCards('jaws'),
    subjectTitleIds: ['jaws', 'fargo'],
    titles: TITLES,
  });
  await chat.sendText('The one with the shark');

  expect(await selectConversationSummaries(chat.session.database)).toEqual([
    expect.objectContaining({ titleIds: ['alien', 'jaws', 'fargo'] }),
  ]);
});

test('undoing a deletion restores the messages and skips', async () => {
  const chat = await createChat();
  await chat.sendText('Anything');
  await skipTitle(chat.session, chat.id, 'heat');
  const original = await selectConversation(chat.session.database, chat.id);

  const undoDeletion = await removeConversation(chat.session, chat.id);
  await undoDeletion();

  expect(await selectConversation(chat.session.database, chat.id)).toEqual(
    original,
  );
});

test.each([
  ['deleting', chat => removeConversation(chat.session, chat.id)],
  ['erasing', chat => eraseAllData(chat.session)],
])('%s leaves no message behind', async (_name, removeData) => {
  const chat = await createChat();
  await chat.sendText('Anything');

  await removeData(chat);

  expect(await chat.driver.selectRows('SELECT * FROM messages')).toEqual([]);
});
