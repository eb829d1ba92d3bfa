import type { TitleList } from '../../types/library';
import { MAX_LIST_NAME_LENGTH } from '../../types/records';

/** Returns the message for an unusable `name`, or `null`. `otherLists` excludes the list being renamed. */
export function findListNameError(
  name: string,
  otherLists: readonly Pick<TitleList, 'name'>[],
): string | null {
  const trimmedName = name.trim();
  if (trimmedName === '') {
    return 'Give your list a name.';
  }
  if (trimmedName.length > MAX_LIST_NAME_LENGTH) {
    return `Keep it to ${MAX_LIST_NAME_LENGTH} characters.`;
  }
  return otherLists.some(
    other => other.name.toLowerCase() === trimmedName.toLowerCase(),
  )
    ? 'You already have a list with that name.'
    : null;
}
