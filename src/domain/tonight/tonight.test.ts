import { buildAccess, buildOffer, buildTitle } from '../../../test/builders';
import { EMPTY_LIBRARY } from '../library/library';
import {
  appendRecentPick,
  createTonightSession,
  explainPick,
  listTonightPicks,
  rankTonightCandidates,
  suggestFromHomeRows,
} from './tonight';

const access = buildAccess();
const criteria = { access, ...EMPTY_LIBRARY };

const JAWS_LISTED = { watchlist: new Map([['jaws', {}]]), watched: new Map() };

function buildSuggestion(name, score, leavingOn = null) {
  const title = buildTitle({ name, availability: [buildOffer({ leavingOn })] });
  return { title, score, reason: 'From the server.' };
}

function getNames(suggestions) {
  return suggestions.map(({ title }) => title.name);
}

const heat = buildSuggestion('Heat', 0.95);
const fargo = buildSuggestion('Fargo', 0.8);

describe('ranking', () => {
  test('boosts a watchlist title that leaves soon, and says why', () => {
    const jaws = buildSuggestion('Jaws', 0.6, '2026-11-30');
    const [pick] = rankTonightCandidates([heat, jaws], [jaws.title], access);
    expect(explainPick(pick, JAWS_LISTED, access)).toBe(
      'It’s on your watchlist, and it leaves your platforms on 30 Nov.',
    );
  });

  test('adds a leaving watchlist title that the server did not suggest', () => {
    const { title } = buildSuggestion('Jaws', 0, '2026-11-27');
    const [pick] = rankTonightCandidates([heat, fargo], [title], access);
    expect(pick.title).toBe(title);
    expect(explainPick(pick, JAWS_LISTED, access)).toContain(
      'leaves your platforms tomorrow',
    );
  });

  test('boosts a distant leaving date only slightly', () => {
    const jaws = buildSuggestion('Jaws', 0.6, '2026-12-24');
    expect(
      getNames(rankTonightCandidates([heat, jaws], [jaws.title], access)),
    ).toEqual(['Heat', 'Jaws']);
  });

  test('does not boost a leaving title that is not on the watchlist', () => {
    const jaws = buildSuggestion('Jaws', 0.6, '2026-11-27');
    expect(rankTonightCandidates([heat, jaws], [], access)).toEqual([
      heat,
      jaws,
    ]);
  });

  test('trusts the server’s offers over those of the cached title', () => {
    const staleFargo = buildSuggestion('Fargo', 0, '2026-11-27').title;
    expect(rankTonightCandidates([heat, fargo], [staleFargo], access)).toEqual([
      heat,
      fargo,
    ]);
  });
});

describe('picks', () => {
  test('omits the picks of earlier visits', () => {
    const session = createTonightSession(['heat']);
    expect(listTonightPicks([heat, fargo], session, criteria)).toEqual([fargo]);
  });

  test('keeps the shown pick first when the candidates change', () => {
    const session = { ...createTonightSession([]), picks: [fargo] };
    expect(listTonightPicks([heat], session, criteria)).toEqual([fargo, heat]);
  });

  test('remembers the last ten picks', () => {
    const titleIds = Array.from({ length: 12 }, (_, index) => `t${index}`);
    expect(titleIds.reduce(appendRecentPick, [])).toEqual(titleIds.slice(2));
  });
});

test('ranks Home’s titles similar to a liked title above better-rated ones', () => {
  const classic = buildTitle({ name: 'Casablanca', rating: 9 });
  const sequel = buildTitle({ name: 'Aliens', rating: 7 });

  const suggestions = suggestFromHomeRows([
    { seedTitle: buildTitle({ name: 'Alien' }), items: [sequel] },
    { seedTitle: null, items: [classic, sequel] },
  ]);

  expect(rankTonightCandidates(suggestions, [], access)).toMatchObject([
    { title: sequel, reason: 'You liked Alien, so give this a try.' },
    { title: classic, reason: 'Viewers rate it 9.0 out of 10.' },
  ]);
});
