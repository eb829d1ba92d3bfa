import type { Title } from '../../types/catalogue';

export const BATCH_SIZE = 20;
/** The share of a card's score that comes from the server's order. */
const RANK_WEIGHT = 0.15;

function getTraits(title: Title): Set<string> {
  return new Set([...title.genres, ...title.moods, ...title.directors]);
}

/** The Jaccard index of the genres, moods and directors of two titles. */
function computeSimilarity(first: Title, second: Title): number {
  const firstTraits = getTraits(first);
  const secondTraits = getTraits(second);
  const sharedCount = [...firstTraits].filter(trait =>
    secondTraits.has(trait),
  ).length;
  const unionSize = firstTraits.size + secondTraits.size - sharedCount;
  return unionSize === 0 ? 0 : sharedCount / unionSize;
}

function computeMeanSimilarity(title: Title, acceptedTitles: Title[]): number {
  const similaritySum = acceptedTitles.reduce(
    (sum, accepted) => sum + computeSimilarity(title, accepted),
    0,
  );
  return similaritySum / Math.max(1, acceptedTitles.length);
}

/**
 * Orders `candidates` (best first) by what the players accepted. It takes in
 * rotation the best title for both, for the first and for the second, so that
 * both players' scores get equal weight. Without acceptances the order is kept.
 */
export function orderByAcceptances(
  candidates: readonly Title[],
  [firstAccepted, secondAccepted]: [Title[], Title[]],
): Title[] {
  const remaining = candidates.map((title, index) => {
    const first = computeMeanSimilarity(title, firstAccepted);
    const second = computeMeanSimilarity(title, secondAccepted);
    const joint = (first + second) / 4 + Math.min(first, second);
    const rankScore = RANK_WEIGHT * (1 - index / candidates.length);
    return {
      title,
      scores: [joint, first, second].map(affinity => affinity + rankScore),
    };
  });
  return candidates.map((_, position) => {
    const scores = remaining.map(
      item => item.scores[position % item.scores.length]!,
    );
    return remaining.splice(scores.indexOf(Math.max(...scores)), 1)[0]!.title;
  });
}
