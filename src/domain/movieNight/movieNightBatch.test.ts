import { buildTitle } from '../../../test/builders';
import { BATCH_SIZE, orderByAcceptances } from './movieNightBatch';

function buildTitles(count, ...genres) {
  return Array.from({ length: count }, (_, index) =>
    buildTitle({ name: `${genres.join(' ')} ${index}`, genres }),
  );
}

const candidates = [
  ...buildTitles(20, 'war'),
  ...buildTitles(20, 'horror'),
  ...buildTitles(20, 'comedy'),
];
const acceptances = [buildTitles(5, 'horror'), buildTitles(1, 'comedy')];

test('keeps the server’s order while nobody has accepted anything', () => {
  expect(orderByAcceptances(candidates, [[], []])).toEqual(candidates);
});

test.each(['horror', 'comedy'])(
  'gives at least a third of a batch to the player who accepted %s',
  genre => {
    const batch = orderByAcceptances(candidates, acceptances).slice(
      0,
      BATCH_SIZE,
    );
    const genreTitles = batch.filter(({ genres }) => genres.includes(genre));
    expect(genreTitles.length).toBeGreaterThanOrEqual(
      Math.floor(BATCH_SIZE / 3),
    );
  },
);

test('leads with a title that suits both players', () => {
  const [sharedTitle] = buildTitles(1, 'horror', 'comedy');
  const [firstTitle] = orderByAcceptances(
    [...candidates, sharedTitle],
    acceptances,
  );
  expect(firstTitle).toBe(sharedTitle);
});
