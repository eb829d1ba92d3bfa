import {
  buildUnderstanding,
  createChat,
  HORROR,
  UNDER_TWO_HOURS,
} from '../../../test/testChat';
import {
  insertConversation,
  selectConversation,
} from '../../database/conversations';
import { sendMessage } from './messaging';

async function startChat() {
  const chat = await createChat();
  chat.assistant.enqueueReply(buildUnderstanding(UNDER_TWO_HOURS, HORROR));
  await chat.sendText('A short horror');
  return chat;
}

async function getName({ session, id }) {
  return (await selectConversation(session.database, id)).originalRequest;
}

test('sends back the state of the latest reply', async () => {
  const chat = await startChat();

  await chat.sendText('More');

  expect(chat.assistant.requests[1].state).toEqual({
    criteria: [UNDER_TWO_HOURS, HORROR],
  });
});

test('keeps the state when nothing passes verification', async () => {
  const chat = await startChat();
  chat.assistant.setMode('unverifiable');

  expect((await chat.sendText('More')).chips).toMatchObject([
    UNDER_TWO_HOURS,
    HORROR,
  ]);
});

test('resumes a conversation of release 1.0 without a state', async () => {
  const chat = await createChat();
  const [conversation] =
    require('../../../test/fixtures/release-1.0/backup.json').conversations;
  await insertConversation(chat.session.database, conversation);
  chat.id = conversation.id;

  const reply = await chat.sendText('More');

  expect(reply.cards).toHaveLength(3);
  expect(chat.assistant.requests[0]).not.toHaveProperty('state');
  expect(await getName(chat)).toBe('something tense');
});

test('a removed chip sends the state without it, on Retry too', async () => {
  const chat = await startChat();
  chat.assistant.setMode('refusal');
  const failedMessage = await chat.removeCriterion(UNDER_TWO_HOURS);
  chat.assistant.setMode('canned');

  await sendMessage(chat.session, chat.id, failedMessage, null);
  await chat.waitForMessages();

  const request = chat.assistant.requests.at(-1);
  expect(request).toMatchObject({
    state: { criteria: [HORROR] },
    isStateEdited: true,
  });
  expect(request.messages.at(-1).text).toBe('Drop “Under 2 hours”');
});

test('is named after its first request, not a greeting or a follow-up', async () => {
  const chat = await createChat();
  chat.assistant.enqueueReply({ intent: 'chat', cards: [] });
  await chat.sendText('hi');
  await chat.sendText('I’ve got 90 minutes');
  await chat.sendText('More');

  expect(await getName(chat)).toBe('I’ve got 90 minutes');
});
