import fc from 'fast-check';

import { buildOffer, buildTitle, TEST_TODAY } from '../../../test/builders';
import {
  createMovieNight,
  findUndoIndex,
  getMovieNightStage,
  reduceMovieNight,
} from '../movieNight/movieNight';
import {
  createTonightSession,
  listTonightPicks,
  rankTonightCandidates,
} from '../tonight/tonight';
import { verifyTitle } from './verification';

const TITLE_IDS = Array.from({ length: 12 }, (_, index) => `title-${index}`);
const PLATFORM_IDS = ['netflix', 'prime-video', 'mubi'];
const RUN_OPTIONS = { seed: 9, numRuns: 300 };

const regionArbitrary = fc.constantFrom('GB', 'US');
const dateArbitrary = fc.constantFrom(
  null,
  null,
  '2026-11-25',
  TEST_TODAY,
  '2026-11-27',
);
const offerArbitrary = fc
  .record({
    platformId: fc.constantFrom(...PLATFORM_IDS),
    region: regionArbitrary,
    offerType: fc.constantFrom('subscription', 'free', 'rent', 'buy'),
    viaBundleId: fc.constantFrom(null, 'sky'),
    addedOn: dateArbitrary,
    leavingOn: dateArbitrary,
  })
  .map(buildOffer);
const catalogueArbitrary = fc.tuple(
  ...TITLE_IDS.map(id =>
    fc
      .record({
        availability: fc.array(offerArbitrary, { maxLength: 6 }),
        // A title cached by release 1.0 has no `minAge`.
        minAge: fc.oneof(
          fc.constantFrom(undefined, null),
          fc.integer({ min: 0, max: 18 }),
        ),
      })
      .map(fields => buildTitle({ id, ...fields })),
  ),
);
const listArbitrary = fc
  .subarray(TITLE_IDS, { maxLength: 6 })
  .map(titleIds => new Map(titleIds.map(id => [id, {}])));
const viewerArbitrary = fc.record({
  watched: listArbitrary,
  progress: listArbitrary,
  dismissed: listArbitrary,
  filters: fc.record(
    { viewerAge: fc.integer({ min: 2, max: 17 }) },
    { requiredKeys: [] },
  ),
  access: fc.record({
    region: regionArbitrary,
    platformIds: fc.subarray(PLATFORM_IDS),
    bundleRoute: fc.boolean(),
    date: fc.constant(TEST_TODAY),
  }),
});
/** The journal, platforms, region, bundle setting and age limit change before every step. */
const stepsArbitrary = fc.array(
  fc.record({
    viewer: viewerArbitrary,
    input: fc.constantFrom('yes', 'yes', 'no', 'undo'),
  }),
  { minLength: 5, maxLength: 20 },
);

/** The specification's rule, written independently of `verifyTitle`. */
function isSuggestible(
  title,
  { watched, progress, dismissed, access, filters },
) {
  const isAvailable = title.availability.some(
    offer =>
      offer.region === access.region &&
      !['rent', 'buy'].includes(offer.offerType) &&
      offer.addedOn !== '2026-11-27' &&
      offer.leavingOn !== '2026-11-25' &&
      (access.platformIds.includes(offer.platformId) ||
        (access.bundleRoute && offer.viaBundleId === 'sky')),
  );
  const isSuitable =
    filters.viewerAge === undefined ||
    (Number.isInteger(title.minAge) && title.minAge <= filters.viewerAge);
  return (
    isAvailable &&
    isSuitable &&
    ![watched, progress, dismissed].some(list => list.has(title.id))
  );
}

function getNextAction(game, stage, input, isEligible) {
  const choiceIndex = findUndoIndex(game, isEligible);
  if (input === 'undo' && choiceIndex !== null) {
    return { type: 'undo', choiceIndex };
  }
  const { phase, player, titleId } = stage;
  return phase === 'match'
    ? { type: 'continue', matchTitleId: titleId }
    : { type: 'choose', choice: { player, titleId, accepted: input !== 'no' } };
}

test('Tonight never shows a watched, started, dismissed, unsuitable or unavailable title', () => {
  let shownCount = 0;
  fc.assert(
    fc.property(catalogueArbitrary, stepsArbitrary, (titles, steps) => {
      const suggestions = titles
        .slice(0, 8)
        .map(title => ({ title, reason: '', score: 0.5 }));
      const watchlistTitles = titles.slice(6);
      const session = createTonightSession([]);
      for (const { viewer, input } of steps) {
        const picks = listTonightPicks(
          rankTonightCandidates(suggestions, watchlistTitles, viewer.access),
          session,
          viewer,
        );
        expect(
          picks.filter(({ title }) => !isSuggestible(title, viewer)),
        ).toEqual([]);
        const [pick] = picks;
        if (pick) {
          shownCount += 1;
          session.picks = [...new Set([...session.picks, pick])];
          if (input === 'no') {
            session.skippedTitleIds.push(pick.title.id);
          }
        }
      }
    }),
    RUN_OPTIONS,
  );
  expect(shownCount).toBeGreaterThan(RUN_OPTIONS.numRuns);
});

test('movie night never shows a watched, started, dismissed, unsuitable or unavailable title', () => {
  let shownCount = 0;
  fc.assert(
    fc.property(catalogueArbitrary, stepsArbitrary, (titles, steps) => {
      const findTitle = titleId => titles.find(({ id }) => id === titleId);
      let game = reduceMovieNight(createMovieNight(['Maya', 'Sam'], 1), {
        type: 'deal',
        titleIds: TITLE_IDS,
        reserveTitleIds: [],
      });
      for (const { viewer, input } of steps) {
        const isEligible = titleId => verifyTitle(findTitle(titleId), viewer);
        const stage = getMovieNightStage(game, isEligible);
        const shownIds = [stage.titleId, stage.nextTitleId].filter(Boolean);
        expect(
          shownIds.filter(id => !isSuggestible(findTitle(id), viewer)),
        ).toEqual([]);
        shownCount += shownIds.length;
        game = reduceMovieNight(
          game,
          getNextAction(game, stage, input, isEligible),
        );
      }
    }),
    RUN_OPTIONS,
  );
  expect(shownCount).toBeGreaterThan(RUN_OPTIONS.numRuns);
});
