import { buildTitle } from '../../../test/builders';
import { createTestSession } from '../../../test/createTestSession';
import { buildWatchedChange } from '../../../test/libraryChanges';
import { fetchSuggestions } from './fetchSuggestions';

const TITLES = Array.from({ length: 700 }, (_, index) =>
  buildTitle({ id: `t${index}` }),
);

/** Watches the first `watchedCount` titles in order, and ranks as the server does. */
async function fetchWithJournal(watchedCount) {
  const { session } = await createTestSession({
    library: TITLES.slice(0, watchedCount).map((title, addedAt) =>
      buildWatchedChange(title, { addedAt }),
    ),
  });
  const sendRequest = jest.fn(async ({ context, excludedTitleIds }) => {
    const knownIds = new Set([...context.watchedTitleIds, ...excludedTitleIds]);
    const items = TITLES.filter(({ id }) => !knownIds.has(id))
      .slice(0, 60)
      .map(title => ({ title }));
    return { items };
  });
  const { items } = await fetchSuggestions(session, sendRequest);
  return { suggestions: items, sendRequest };
}

test('asks again when older watched titles crowd out the response', async () => {
  const { suggestions } = await fetchWithJournal(600);
  expect(suggestions[0].title.id).toBe('t600');
});

test('sends no more of the journal while enough unwatched titles arrive', async () => {
  const { sendRequest } = await fetchWithJournal(510);
  expect(sendRequest).toHaveBeenCalledTimes(1);
});
