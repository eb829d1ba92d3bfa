import {
  buildAccess,
  buildOffer,
  buildPlatform,
  buildTitle,
} from '../../../test/builders';
import type { Title, ViewerAccess } from '../../types/catalogue';
import { computePlatformValue } from './platformValue';

const PLATFORMS = ['Netflix', 'Hulu', 'MUBI'].map(name =>
  buildPlatform({ name }),
);

function buildTitleOn(...platformIds: string[]): Title {
  return buildTitle({
    runtimeMin: 100,
    availability: platformIds.map(platformId => buildOffer({ platformId })),
  });
}

function computeValue(titles: Title[], access: Partial<ViewerAccess> = {}) {
  return computePlatformValue(titles, PLATFORMS, ['hulu'], buildAccess(access));
}

test('counts the titles and minutes that a platform holds', () => {
  const { owned } = computeValue([
    buildTitleOn('netflix'),
    buildTitleOn('netflix', 'hulu'),
    buildTitleOn('hulu'),
  ]);

  expect(owned[0]!.held).toMatchObject({ titles: [{}, {}], minuteCount: 200 });
});

test('names an own platform that holds nothing', () => {
  expect(computeValue([buildTitleOn('hulu')]).unused).toMatchObject([
    { id: 'netflix' },
  ]);
});

test('recommends the platform that unlocks the most, not the one that holds the most', () => {
  const { bestAddition } = computeValue([
    buildTitleOn('netflix', 'hulu'),
    buildTitleOn('netflix', 'hulu'),
    buildTitleOn('mubi'),
  ]);

  expect(bestAddition?.platform.id).toBe('mubi');
});

test('recommends nothing when everything is playable', () => {
  const value = computeValue([buildTitleOn('netflix', 'hulu')]);

  expect(value.bestAddition).toBeNull();
});

test.each([
  { offerType: 'rent' as const },
  { leavingOn: '2020-01-01' },
  { region: 'US' },
])('does not count an offer with %j', fields => {
  const title = buildTitle({ availability: [buildOffer(fields)] });

  expect(computeValue([title]).owned[0]!.held.titles).toEqual([]);
});

test('takes a bundled platform as the viewer’s, and never as one to pause', () => {
  const value = computeValue([buildTitleOn('netflix')], { bundleRoute: true });

  expect(value.owned[1]).toMatchObject({ route: 'bundle' });
  expect(value.unused).toEqual([]);
});

test('does not count one episode as the length of a series', () => {
  const series = buildTitle({ kind: 'series', runtimeMin: 45 });

  expect(computeValue([series]).playable).toMatchObject({
    minuteCount: 0,
    hasUnknownLength: true,
  });
});

test('does not name a platform that has a pending title', () => {
  const { unused } = computePlatformValue(
    [buildTitleOn('hulu')],
    PLATFORMS,
    [],
    buildAccess(),
    [buildTitleOn('netflix')],
  );

  expect(unused).toEqual([]);
});
