import type {
  PersonDetails,
  Platform,
  Title,
  ViewerAccess,
} from '../../types/catalogue';
import type { TitleList } from '../../types/library';
import type { TitleReference } from '../../types/records';
import { joinMeta } from '../../utils/formatTitle';
import { formatNumber, joinWords } from '../../utils/text';
import { getWatchUrls, isOfferIncluded } from '../catalogue/offers';
import { getPlatformOffers } from '../catalogue/titleOffers';

/** Keeps a message within what chat apps accept. */
export const MAX_SHARED_TITLE_COUNT = 100;
const SIGNATURE = 'Shared from Nightreel';

export interface ShareContext {
  access: ViewerAccess;
  platforms: readonly Platform[];
}

interface WhereToWatch {
  description: string;
  url: string | undefined;
}

function formatNameAndYear({
  name,
  year,
}: Pick<TitleReference, 'name' | 'year'>): string {
  return year === null ? name : `${name} (${year})`;
}

/** Covers every platform of the region, since the recipient's differ from the viewer's. */
function findWhereToWatch(
  title: Title,
  { access, platforms }: ShareContext,
): WhereToWatch | null {
  const offers = getPlatformOffers(title, access).flatMap(({ offer }) => {
    const platform = platforms.find(({ id }) => id === offer.platformId);
    return platform ? { ...offer, platformName: platform.name } : [];
  });
  const includedOffers = offers.filter(isOfferIncluded);
  const listedOffers = includedOffers.length > 0 ? includedOffers : offers;
  const [firstOffer] = listedOffers;
  if (!firstOffer) {
    return null;
  }
  const names = joinWords(
    listedOffers.map(({ platformName }) => platformName),
    'or',
  );
  const paidVerb = firstOffer.offerType === 'rent' ? 'Rent' : 'Buy';
  return {
    description: `${isOfferIncluded(firstOffer) ? 'Watch' : paidVerb} on ${names}`,
    url: getWatchUrls(firstOffer, null).at(-1),
  };
}

function joinParagraphs(paragraphs: (string | null | undefined)[][]): string {
  return [...paragraphs, [SIGNATURE]]
    .map(lines => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

export function buildTitleShareText(
  title: Title,
  context: ShareContext,
): string {
  const whereToWatch = findWhereToWatch(title, context);
  return joinParagraphs([
    [formatNameAndYear(title), title.pitch],
    [whereToWatch?.description, whereToWatch?.url],
  ]);
}

function buildNumberedShareText<Item>(
  heading: string,
  items: readonly Item[],
  formatItem: (item: Item) => string,
): string {
  const lines = items
    .slice(0, MAX_SHARED_TITLE_COUNT)
    .map((item, index) => `${index + 1}. ${formatItem(item)}`);
  const omittedCount = items.length - lines.length;
  return joinParagraphs([
    [heading],
    [
      ...lines,
      omittedCount > 0 ? `…and ${formatNumber(omittedCount)} more` : null,
    ],
  ]);
}

function formatTitleLine(title: Title, context: ShareContext): string {
  return joinMeta([
    formatNameAndYear(title),
    findWhereToWatch(title, context)?.description,
  ]);
}

/** Leaves out the notes of `list` and of its items, which are private. */
export function buildListShareText(
  list: TitleList,
  findTitle: (titleId: string) => Title | undefined,
  context: ShareContext,
): string {
  return buildNumberedShareText(
    list.name,
    list.items,
    ({ title: reference }) => {
      const title = reference.id === null ? undefined : findTitle(reference.id);
      return title
        ? formatTitleLine(title, context)
        : formatNameAndYear(reference);
    },
  );
}

export function buildPersonShareText(
  { name, titles }: PersonDetails,
  context: ShareContext,
): string {
  return buildNumberedShareText(name, titles, title =>
    formatTitleLine(title, context),
  );
}
