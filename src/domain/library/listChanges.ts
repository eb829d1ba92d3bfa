import type { TitleList } from '../../types/library';
import type { LibraryChange, TitleReference } from '../../types/records';
import { buildDeletions, buildUpdates } from './libraryChanges';
import { getTitleKey } from './titleReference';

interface Positioned {
  position: number;
}

export function getNextPosition(items: readonly Positioned[]): number {
  return (items.at(-1)?.position ?? 0) + 1;
}

export function getListItemId(listId: string, titleKey: string): string {
  return `${listId}/${titleKey}`;
}

/**
 * Moves `item` to `index`. Only its position changes, unless its new neighbours
 * share one, as two devices' additions can.
 */
function buildMove<Item extends Positioned>(
  items: readonly Item[],
  item: Item,
  index: number,
  setPosition: (item: Item, position: number) => LibraryChange[],
): LibraryChange[] {
  const others = items.filter(other => other !== item);
  const earlier = others.slice(0, Math.max(0, index));
  const later = others.slice(earlier.length);
  const lower = earlier.at(-1)?.position ?? (later[0]?.position ?? 0) - 2;
  const upper = later[0]?.position ?? lower + 2;
  const position = (lower + upper) / 2;
  return lower < position && position < upper
    ? setPosition(item, position)
    : [...earlier, item, ...later].flatMap(setPosition);
}

export function buildListUpdate({
  id,
  name,
  addedAt,
  position,
  note,
}: Omit<TitleList, 'items'>): LibraryChange[] {
  return [{ type: 'list', id, value: { name, addedAt, position, note } }];
}

export function buildListMove(
  lists: readonly TitleList[],
  list: TitleList,
  index: number,
): LibraryChange[] {
  return buildMove(lists, list, index, (other, position) =>
    buildListUpdate({ ...other, position }),
  );
}

export function buildListDeletion({ id, items }: TitleList): LibraryChange[] {
  return [{ type: 'list', id, value: null }, ...items.flatMap(buildDeletions)];
}

export function findListItem(
  { items }: Pick<TitleList, 'items'>,
  titleKey: string,
): TitleList['items'][number] | undefined {
  return items.find(item => getTitleKey(item.title) === titleKey);
}

function buildListItemChange(
  listId: string,
  title: TitleReference,
  addedAt: number,
  position: number,
): LibraryChange {
  return {
    type: 'listItem',
    id: getListItemId(listId, getTitleKey(title)),
    value: { title, addedAt, listId, position, note: null },
  };
}

/** Appends `title`, unless `list` has it. */
export function buildListAddition(
  list: Pick<TitleList, 'id' | 'items'>,
  title: TitleReference,
  addedAt: number,
): LibraryChange[] {
  return findListItem(list, getTitleKey(title))
    ? []
    : [
        buildListItemChange(
          list.id,
          title,
          addedAt,
          getNextPosition(list.items),
        ),
      ];
}

/** Creates `list` with `titles` in it, in order. */
export function buildNewList(
  list: Omit<TitleList, 'items'>,
  titles: readonly TitleReference[],
): LibraryChange[] {
  return [
    ...buildListUpdate(list),
    ...titles.map((title, index) =>
      buildListItemChange(list.id, title, list.addedAt, index + 1),
    ),
  ];
}

export function buildListItemMove(
  list: TitleList,
  titleKey: string,
  index: number,
): LibraryChange[] {
  const item = findListItem(list, titleKey);
  return item
    ? buildMove(list.items, item, index, (other, position) =>
        buildUpdates(other, { position }),
      )
    : [];
}
