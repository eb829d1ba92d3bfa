import { buildAccess, buildOffer, buildTitle } from '../../../test/builders';
import { getPlayableOffers, getWatchUrls } from './offers';

describe('getPlayableOffers', () => {
  test.each([
    ['in another region', { region: 'US' }],
    ['on another platform', { platformId: 'hulu' }],
    ['to rent', { offerType: 'rent' }],
    ['to buy', { offerType: 'buy' }],
    ['that left yesterday', { leavingOn: '2026-11-25' }],
    ['that arrives tomorrow', { addedOn: '2026-11-27' }],
    ['in a bundle that is off', { platformId: 'hbo-max', viaBundleId: 'sky' }],
  ])('excludes an offer %s', (_description, fields) => {
    const title = buildTitle({ availability: [buildOffer(fields)] });

    expect(getPlayableOffers(title, buildAccess())).toEqual([]);
  });

  test.each([
    ['that is free', { offerType: 'free' }],
    ['that leaves today', { leavingOn: '2026-11-26' }],
    ['that arrived today', { addedOn: '2026-11-26' }],
  ])('includes an offer %s', (_description, fields) => {
    const offer = buildOffer(fields);

    expect(
      getPlayableOffers(buildTitle({ availability: [offer] }), buildAccess()),
    ).toEqual([offer]);
  });

  test('lists a direct offer before a bundled one', () => {
    const bundled = buildOffer({ platformId: 'hbo-max', viaBundleId: 'sky' });
    const direct = buildOffer({ viaBundleId: 'sky' });
    const title = buildTitle({ availability: [bundled, direct] });

    expect(
      getPlayableOffers(title, buildAccess({ bundleRoute: true })),
    ).toEqual([direct, bundled]);
  });
});

describe('getWatchUrls', () => {
  test('returns the deep link before the web page', () => {
    const offer = buildOffer({ deepLinkUrl: 'nflx://title/1' });

    expect(getWatchUrls(offer, 'nflx')).toEqual(['nflx://title/1', offer.url]);
  });

  test.each([
    'http://netflix.example',
    'tel:123',
    'hulu://title/1',
    'nflx2://a',
  ])('omits the deep link %s', deepLinkUrl => {
    const offer = buildOffer({ deepLinkUrl });

    expect(getWatchUrls(offer, 'nflx')).toEqual([offer.url]);
  });
});
