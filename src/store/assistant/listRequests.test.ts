import { buildOffer, buildTitle } from '../../../test/builders';
import {
  buildDismissedChange,
  buildProgressChange,
  buildWatchlistChange,
} from '../../../test/libraryChanges';
import {
  buildListReply,
  buildUnderstanding,
  createChat,
  HORROR,
  TITLES,
  UNDER_TWO_HOURS,
} from '../../../test/testChat';

const NO_GORE = {
  type: 'content',
  label: 'No gore',
  value: 'gore',
  maximum: 1,
  isNegated: true,
};
const CONTENT_TOPICS = [{ id: 'gore', scales: ['gore'], notices: [] }];

function createChatWithWatchlist(titles, library = []) {
  return createChat({
    titles: [...titles, buildTitle({ name: 'Unlisted' })],
    library: [...titles.map(title => buildWatchlistChange(title)), ...library],
  });
}

function requestPick(chat, ...criteria) {
  chat.assistant.enqueueReply({
    ...buildListReply('pick', { contentTopics: CONTENT_TOPICS }),
    ...buildUnderstanding(...criteria),
  });
  return chat.sendText('Pick from my watchlist');
}

function getCardIds({ cards }) {
  return cards.map(card => card.titleId);
}

describe('pick', () => {
  test('offers only verified watchlist titles', async () => {
    const chat = await createChatWithWatchlist(
      [
        buildTitle({ name: 'Alien' }),
        buildTitle({ name: 'Heat' }),
        buildTitle({ name: 'Jaws', availability: [] }),
      ],
      [buildDismissedChange({ id: 'heat' })],
    );

    expect(getCardIds(await requestPick(chat))).toEqual(['alien']);
  });

  test('says that the watchlist is empty', async () => {
    const reply = await requestPick(await createChatWithWatchlist([]));

    expect(reply.text).toContain('watchlist is empty');
  });

  test('offers a title under a content limit only when its advisories pass', async () => {
    const chat = await createChatWithWatchlist([
      buildTitle({ name: 'Gory', advisories: { gore: 2, notices: [] } }),
      buildTitle({ name: 'Mild', advisories: { gore: 1, notices: [] } }),
      buildTitle({ name: 'Unknown' }),
    ]);

    const reply = await requestPick(chat, NO_GORE);

    expect(getCardIds(reply)).toEqual(['mild']);
    expect(reply.text).toContain('couldn’t check for “No gore”');
  });

  test('moves on to other titles when it is asked again', async () => {
    const chat = await createChatWithWatchlist(TITLES);
    const firstIds = getCardIds(await requestPick(chat));

    const secondIds = getCardIds(await requestPick(chat));

    expect([...firstIds, ...secondIds].sort()).toEqual(
      TITLES.map(({ id }) => id).sort(),
    );
  });

  test('stays on the watchlist when a chip is removed', async () => {
    const chat = await createChatWithWatchlist([
      buildTitle({ name: 'Heat', runtimeMin: 170 }),
    ]);
    await requestPick(chat, UNDER_TWO_HOURS, HORROR);

    const reply = await chat.removeCriterion(UNDER_TWO_HOURS);

    expect(reply).toMatchObject({
      cards: [{ titleId: 'heat' }],
      chips: [HORROR],
      state: { criteria: [HORROR] },
    });
  });

  test('fails the message, for Retry, when the titles cannot be fetched', async () => {
    const chat = await createChatWithWatchlist(TITLES);
    jest
      .spyOn(chat.services.catalogue, 'getTitlesByIds')
      .mockRejectedValue(new Error('Offline'));

    expect((await requestPick(chat)).status).toBe('failed');
  });
});

test('leaving lists the watchlist’s departures, soonest first', async () => {
  const chat = await createChatWithWatchlist(
    Object.entries({
      Later: '2026-12-20',
      Sooner: '2026-11-30',
      Staying: null,
    }).map(([name, leavingOn]) =>
      buildTitle({ name, availability: [buildOffer({ leavingOn })] }),
    ),
  );
  chat.assistant.enqueueReply(buildListReply('leaving'));

  expect((await chat.sendText('What’s leaving?')).cards).toMatchObject([
    { titleId: 'sooner', reason: 'Your last chance is 30 Nov.' },
    { titleId: 'later' },
  ]);
});

test('continue lists the series in progress, latest first', async () => {
  const chat = await createChat({
    library: [
      buildProgressChange(
        { id: 'heat' },
        { season: 1, number: 2 },
        '2026-10-01',
      ),
      buildProgressChange(
        { id: 'fargo' },
        { season: 2, number: 3 },
        '2026-11-20',
      ),
    ],
  });
  chat.assistant.enqueueReply(buildListReply('continue'));

  expect((await chat.sendText('What was I watching?')).cards).toMatchObject([
    { titleId: 'fargo', reason: 'You’d got to season 2, episode 3.' },
    { titleId: 'heat' },
  ]);
});

test('save adds only what the watchlist lacks, and says which', async () => {
  const chat = await createChat({
    library: [buildWatchlistChange({ id: 'jaws' })],
  });
  const titleIds = ['heat', 'jaws'];
  chat.assistant.enqueueReply({
    ...buildListReply('save', { titleIds }),
    subjectTitleIds: titleIds,
  });

  const reply = await chat.sendText('Save those');

  expect(reply.text).toBe(
    'I’ve added Heat to your watchlist. You already had Jaws on your watchlist.',
  );
  expect(chat.session.library.state.getState().watchlist.has('heat')).toBe(
    true,
  );
});
