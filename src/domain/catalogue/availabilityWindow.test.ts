import { buildAccess, buildOffer, buildTitle } from '../../../test/builders';
import { getAvailabilityBadge } from './availabilityWindow';

const access = buildAccess({ platformIds: ['netflix', 'prime-video'] });

function getBadgeLabel(...offers) {
  const title = buildTitle({ availability: offers.map(buildOffer) });
  return getAvailabilityBadge(title, access)?.label;
}

test.each([
  ['2026-11-26', 'Leaves today'],
  ['2026-11-27', 'Leaves tomorrow'],
  ['2026-11-30', 'Leaves 30 Nov'],
  ['2026-12-26', 'Leaves 26 Dec'],
  ['2026-12-27', undefined],
  ['2026-11-25', undefined],
])('labels an offer that leaves on %s as %s', (leavingOn, expected) => {
  expect(getBadgeLabel({ leavingOn })).toBe(expected);
});

test('does not warn when the title stays on another of the platforms', () => {
  expect(
    getBadgeLabel({ leavingOn: '2026-11-30' }, { platformId: 'prime-video' }),
  ).toBeUndefined();
});

test('warns when the title stays only on a platform that the viewer lacks', () => {
  expect(
    getBadgeLabel({ leavingOn: '2026-11-30' }, { platformId: 'mubi' }),
  ).toBe('Leaves 30 Nov');
});

test('labels a recent offer as just arrived', () => {
  expect(getBadgeLabel({ addedOn: '2026-11-20' })).toBe('Just arrived');
});

test('does not label an arrival that was already playable elsewhere', () => {
  expect(
    getBadgeLabel({ addedOn: '2026-11-20' }, { platformId: 'prime-video' }),
  ).toBeUndefined();
});

test('prefers the leaving date to the arrival', () => {
  expect(
    getBadgeLabel({ addedOn: '2026-11-20', leavingOn: '2026-11-30' }),
  ).toBe('Leaves 30 Nov');
});
