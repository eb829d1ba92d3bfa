import fc from 'fast-check';

import { buildAccess, buildOffer, buildTitle } from '../../../test/builders';
import { pickFromWatchlist } from './watchlistPick';

const KOREAN = {
  id: 'Korean',
  languages: ['ko'],
  countries: ['KR'],
  isComplement: false,
};

function pickTitles(titles, ...criteria) {
  return pickFromWatchlist({
    titles,
    criteria: criteria.map(criterion => ({ label: 'Label', ...criterion })),
    access: buildAccess(),
    listRequest: { action: 'pick', titleIds: [], origins: [KOREAN] },
    shownTitleIds: [],
    getAdvisories: async () => null,
  });
}

test.each([
  [{ type: 'runtime', maximum: 90 }, { runtimeMin: 90 }, { runtimeMin: 91 }],
  [
    { type: 'runtime', maximum: 90 },
    { runtimeMin: 90 },
    { runtimeMin: 30, kind: 'series' },
  ],
  [
    { type: 'total_runtime', maximum: 300 },
    { totalRuntimeMin: 300 },
    { totalRuntimeMin: 301 },
  ],
  [{ type: 'seasons', maximum: 2 }, { seasons: 2 }, { seasons: 3 }],
  [
    { type: 'weekend' },
    { kind: 'series', seasons: 1 },
    { kind: 'series', seasons: 5 },
  ],
  [
    { type: 'era', minimum: 1970, maximum: 1979 },
    { year: 1970 },
    { year: 1980 },
  ],
  [{ type: 'kind', value: 'series' }, { kind: 'series' }, {}],
  [
    { type: 'genre', value: 'crime comedy' },
    { genres: ['comedy', 'crime'] },
    { genres: ['crime'] },
  ],
  [
    { type: 'genre', value: 'horror', isNegated: true },
    { genres: ['crime'] },
    {},
  ],
  [
    { type: 'origin', value: 'Korean' },
    { language: null, countries: ['KR'] },
    { countries: ['KR'] },
  ],
  [
    { type: 'person', value: 'Bong Joon-ho' },
    { directors: ['Bong Joon Ho'] },
    { cast: ['Al Pacino'] },
  ],
  [
    { type: 'platform', value: 'netflix' },
    {},
    { availability: [buildOffer({ platformId: 'hulu' })] },
  ],
  [{ type: 'age', maximum: 6 }, { minAge: 6 }, { minAge: 7 }],
  [
    { type: 'departure' },
    { availability: [buildOffer({ leavingOn: '2026-12-01' })] },
    {},
  ],
])(
  '%j admits %j and excludes %j',
  async (criterion, passingFields, failingFields) => {
    const { cards } = await pickTitles(
      [
        buildTitle({ name: 'Fails', ...failingFields }),
        buildTitle({ name: 'Passes', ...passingFields }),
      ],
      criterion,
    );

    expect(cards.map(card => card.titleId)).toEqual(['passes']);
  },
);

test('treats two limits of one type as alternatives', async () => {
  const { cards } = await pickTitles(
    [buildTitle()],
    { type: 'genre', value: 'western' },
    { type: 'genre', value: 'horror' },
  );

  expect(cards).toHaveLength(1);
});

test('names the limit that a missing value left unchecked', async () => {
  const answer = await pickTitles([buildTitle()], {
    type: 'age',
    label: 'Suits age 6',
    maximum: 6,
  });

  expect(answer).toMatchObject({
    cards: [],
    text: expect.stringContaining('couldn’t check for “Suits age 6”'),
  });
});

test('prefers a mood without requiring it', async () => {
  const { cards } = await pickTitles(
    [
      buildTitle({ name: 'Alien' }),
      buildTitle({ name: 'Paddington', rating: 7, moods: ['cosy'] }),
    ],
    { type: 'quality', label: 'Cosy', value: 'cosy' },
  );

  expect(cards).toMatchObject([
    { titleId: 'paddington', highlights: ['Cosy'] },
    { titleId: 'alien' },
  ]);
});

test('admits that no pick is known for a mood', async () => {
  const { text } = await pickTitles([buildTitle()], {
    type: 'quality',
    label: 'Cosy',
    value: 'cosy',
  });

  expect(text).toContain('can’t vouch for “Cosy”');
});

test('offers exactly the titles within a time limit, up to three', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.option(fc.integer({ min: 1, max: 240 }))),
      fc.integer({ min: 1, max: 240 }),
      async (runtimes, maximum) => {
        const titles = runtimes.map((runtimeMin, index) =>
          buildTitle({ id: String(index), runtimeMin }),
        );
        const fittingIds = titles
          .filter(({ runtimeMin }) => runtimeMin && runtimeMin <= maximum)
          .map(({ id }) => id);

        const { cards } = await pickTitles(titles, {
          type: 'runtime',
          maximum,
        });

        expect(cards.map(card => card.titleId)).toEqual(fittingIds.slice(0, 3));
      },
    ),
    { seed: 1 },
  ));
