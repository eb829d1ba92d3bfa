import type { PersonDetails, Title } from '../../src/types/catalogue';
import { groupBy } from '../../src/utils/groupBy';

export const MAX_PEOPLE_COUNT = 3;

/** Returns everyone whom `titles` credit, each with their titles in order. */
export function listPeople(titles: readonly Title[]): PersonDetails[] {
  const credits = titles.flatMap(title => [
    ...title.directors.map(name => ({
      name,
      title,
      role: 'director' as const,
    })),
    ...title.cast.map(name => ({ name, title, role: 'cast' as const })),
  ]);
  return [...groupBy(credits, credit => credit.name)].map(
    ([name, ownCredits]) => {
      const ownTitles = [...new Set(ownCredits.map(({ title }) => title))];
      return {
        name,
        roles: [...new Set(ownCredits.map(({ role }) => role))],
        titleCount: ownTitles.length,
        knownFor: ownTitles[0]!.name,
        titles: ownTitles,
      };
    },
  );
}
