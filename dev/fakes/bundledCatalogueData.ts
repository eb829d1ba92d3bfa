import referenceData from '../../server/nightreel/catalogue/platforms.json';
import type { Availability, TitleKind } from '../../src/types/catalogue';
import bundledTitles from './bundledTitles.json';
import type { FakeCatalogueData } from './fakeCatalogueData';
import { EMPTY_TITLE_FIELDS } from './emptyTitleFields';

const { regions, platforms, bundles } = referenceData;

/** Distributes the titles over each region's platforms by `titleIndex`. */
function buildOffers(name: string, titleIndex: number): Availability[] {
  return regions.map(({ code }) => {
    const regionPlatforms = platforms.filter(platform =>
      platform.regions.includes(code),
    );
    const platform = regionPlatforms[titleIndex % regionPlatforms.length]!;
    return {
      platformId: platform.id,
      region: code,
      offerType: 'subscription',
      url: platform.searchUrl.replace('{name}', encodeURIComponent(name)),
      deepLinkUrl: null,
      viaBundleId: null,
      addedOn: null,
      leavingOn: null,
    };
  });
}

/** Returns the fake catalogue of the dev panel: basic facts, without artwork or a server. */
export function createBundledCatalogueData(): FakeCatalogueData {
  return {
    titles: bundledTitles.map((title, titleIndex) => ({
      ...EMPTY_TITLE_FIELDS,
      ...title,
      kind: title.kind as TitleKind,
      availability: buildOffers(title.name, titleIndex),
    })),
    regions,
    platforms: { items: platforms, bundle: bundles[0] ?? null },
    isReachable: true,
  };
}
