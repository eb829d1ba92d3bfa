import {
  buildAccess,
  buildOffer,
  buildTitle,
  TEST_TODAY,
} from '../../../test/builders';
import { addDays } from '../../utils/calendarDate';
import { getPlatformOffers, isOfferNew } from './titleOffers';

function getOffers(...availability) {
  return getPlatformOffers(buildTitle({ availability }), buildAccess());
}

test('lists playable offers, then other subscriptions, then paid offers', () => {
  const offers = getOffers(
    buildOffer({ platformId: 'prime-video', offerType: 'rent' }),
    buildOffer({ platformId: 'mubi' }),
    buildOffer({ platformId: 'netflix' }),
  );

  expect(offers).toMatchObject([
    { offer: { platformId: 'netflix' }, isPlayable: true },
    { offer: { platformId: 'mubi' }, isPlayable: false },
    { offer: { platformId: 'prime-video' }, isPlayable: false },
  ]);
});

test('lists a platform once, with its included offer', () => {
  const offers = getOffers(buildOffer({ offerType: 'buy' }), buildOffer());

  expect(offers).toMatchObject([{ offer: { offerType: 'subscription' } }]);
});

test('leaves out expired offers and those of other regions', () => {
  const offers = getOffers(
    buildOffer({ leavingOn: addDays(TEST_TODAY, -1) }),
    buildOffer({ region: 'US' }),
  );

  expect(offers).toEqual([]);
});

test.each([
  [addDays(TEST_TODAY, -30), true],
  [addDays(TEST_TODAY, -31), false],
  [null, false],
])('an offer added on %s is new: %s', (addedOn, expected) => {
  expect(isOfferNew(buildOffer({ addedOn }), TEST_TODAY)).toBe(expected);
});
