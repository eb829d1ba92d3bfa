import type { Title, ViewerAccess } from '../../types/catalogue';
import type { TitleList } from '../../types/library';
import { hasPlayableOffer } from '../catalogue/offers';

export interface ListAvailability {
  playableCount: number;
  /** False when the offers of some title are unknown, so `playableCount` is a lower bound. */
  isComplete: boolean;
}

export function getListTitleIds(lists: readonly TitleList[]): Set<string> {
  return new Set(
    lists.flatMap(({ items }) => items.flatMap(({ title }) => title.id ?? [])),
  );
}

/** `findTitle` returns `undefined` while a title's offers are unknown, and `null` if the catalogue lacks it. */
export function computeListAvailability(
  list: TitleList,
  findTitle: (titleId: string) => Title | null | undefined,
  access: ViewerAccess,
): ListAvailability {
  const titles = [...getListTitleIds([list])].map(findTitle);
  return {
    playableCount: titles.filter(
      title => title && hasPlayableOffer(title, access),
    ).length,
    isComplete: !titles.includes(undefined),
  };
}
