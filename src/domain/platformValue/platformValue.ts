import type { Platform, Title, ViewerAccess } from '../../types/catalogue';
import {
  getPlayableOffers,
  hasPlayableOffer,
  isOfferCurrent,
  isOfferIncluded,
} from '../catalogue/offers';
import { getTotalRuntime } from '../catalogue/titleLength';

export interface TitleTotals {
  titles: Title[];
  minuteCount: number;
  /** True when `minuteCount` leaves out a title of unknown length. */
  hasUnknownLength: boolean;
}

export interface PlatformShare {
  platform: Platform;
  route: 'direct' | 'bundle' | 'none';
  /** The watchlist titles that the platform includes. */
  held: TitleTotals;
  /** Those of them that the viewer can watch on no other platform of theirs. */
  exclusive: TitleTotals;
}

export interface PlatformValue {
  playable: TitleTotals;
  /** The viewer's platforms, by decreasing title count. */
  owned: PlatformShare[];
  /** The other platforms that hold a title, by decreasing count of titles unlocked. */
  others: PlatformShare[];
  /** The viewer's own paid subscriptions that hold no watchlist title and no pending one. */
  unused: Platform[];
  /** The platform that would unlock the most, if any unlocks a title. */
  bestAddition: PlatformShare | null;
}

/** True for a subscription that the viewer could pause. */
export function isPaidDirectly({
  platform,
  route,
}: Pick<PlatformShare, 'platform' | 'route'>): boolean {
  return route === 'direct' && !platform.isFree;
}

function computeTotals(titles: Title[]): TitleTotals {
  const runtimes = titles.map(getTotalRuntime);
  return {
    titles,
    minuteCount: runtimes.reduce<number>(
      (sum, runtime) => sum + (runtime ?? 0),
      0,
    ),
    hasUnknownLength: runtimes.includes(null),
  };
}

function compareTotals(first: TitleTotals, second: TitleTotals): number {
  return (
    second.titles.length - first.titles.length ||
    second.minuteCount - first.minuteCount
  );
}

/** `pendingTitles` are the others that the viewer means to watch: series in progress, and unseen titles of their lists. */
export function computePlatformValue(
  watchlistTitles: readonly Title[],
  platforms: readonly Platform[],
  bundlePlatformIds: readonly string[],
  access: ViewerAccess,
  pendingTitles: readonly Title[] = [],
): PlatformValue {
  function getRoute({ id }: Platform): PlatformShare['route'] {
    if (access.platformIds.includes(id)) {
      return 'direct';
    }
    return access.bundleRoute && bundlePlatformIds.includes(id)
      ? 'bundle'
      : 'none';
  }

  function buildShare(platform: Platform): PlatformShare {
    const held = watchlistTitles.filter(title =>
      title.availability.some(
        offer =>
          offer.platformId === platform.id &&
          isOfferCurrent(offer, access) &&
          isOfferIncluded(offer),
      ),
    );
    const exclusive = held.filter(title =>
      getPlayableOffers(title, access).every(
        offer => offer.platformId === platform.id,
      ),
    );
    return {
      platform,
      route: getRoute(platform),
      held: computeTotals(held),
      exclusive: computeTotals(exclusive),
    };
  }

  const activePlatformIds = pendingTitles
    .flatMap(title => getPlayableOffers(title, access))
    .map(({ platformId }) => platformId);
  const shares = platforms
    .map(buildShare)
    .sort((first, second) => compareTotals(first.held, second.held));
  const owned = shares.filter(({ route }) => route !== 'none');
  const others = shares
    .filter(({ route, held }) => route === 'none' && held.titles.length > 0)
    .sort((first, second) => compareTotals(first.exclusive, second.exclusive));
  return {
    playable: computeTotals(
      watchlistTitles.filter(title => hasPlayableOffer(title, access)),
    ),
    owned,
    others,
    unused: owned
      .filter(
        ({ platform, route, held }) =>
          isPaidDirectly({ platform, route }) &&
          held.titles.length === 0 &&
          !activePlatformIds.includes(platform.id),
      )
      .map(({ platform }) => platform),
    bestAddition: others[0]?.exclusive.titles.length ? others[0] : null,
  };
}
