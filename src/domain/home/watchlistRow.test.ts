import {
  buildAccess,
  buildOffer,
  buildTitle,
  TEST_TODAY,
} from '../../../test/builders';
import { getCountdownBadge, selectWatchlistRow } from './watchlistRow';

function buildListedTitle(name, offerFields = {}) {
  return buildTitle({ name, availability: [buildOffer(offerFields)] });
}

test('orders playable titles by urgency, then as given', () => {
  const titles = [
    buildListedTitle('Latest'),
    buildListedTitle('Elsewhere', { platformId: 'mubi' }),
    buildListedTitle('Earlier'),
    buildListedTitle('Leaves later', { leavingOn: '2026-12-20' }),
    buildListedTitle('Arrived', { addedOn: TEST_TODAY }),
    buildListedTitle('Leaves soon', { leavingOn: '2026-11-28' }),
  ];

  expect(
    selectWatchlistRow(titles, buildAccess()).map(({ name }) => name),
  ).toEqual(['Leaves soon', 'Arrived', 'Leaves later', 'Latest', 'Earlier']);
});

test.each([
  [{ leavingOn: TEST_TODAY }, 'Last day'],
  [{ leavingOn: '2026-11-27' }, '1 day left'],
  [{ leavingOn: '2026-11-30' }, '4 days left'],
  [{ addedOn: TEST_TODAY }, 'Just arrived'],
  [{}, undefined],
])('labels the offer %j as %s', (offerFields, expectedLabel) => {
  const title = buildListedTitle('Alien', offerFields);

  expect(getCountdownBadge(title, buildAccess())?.label).toBe(expectedLabel);
});
