import ListVideo from 'lucide-react-native/icons/list-video';

import { colors } from '../../constants/theme';
import type { Title } from '../../types/catalogue';
import type { TitleList } from '../../types/library';
import { getTitleGradient } from '../../utils/titleGradient';
import { PosterStack } from '../title/PosterStack';

interface ListCoverProps {
  list: TitleList;
  findTitle: (titleId: string) => Title | undefined;
  posterWidth: number;
}

/** Returns the cached titles of `list`, in order. */
function findCoverTitles({
  list,
  findTitle,
}: Omit<ListCoverProps, 'posterWidth'>): Title[] {
  return list.items.flatMap(
    ({ title }) => (title.id && findTitle(title.id)) || [],
  );
}

/** Returns the tint of the front poster. */
export function getListTint(
  list: TitleList,
  findTitle: ListCoverProps['findTitle'],
): string {
  const [frontTitle] = findCoverTitles({ list, findTitle });
  return frontTitle ? getTitleGradient(frontTitle)[0] : colors.accentSurface;
}

/** The first three titles of `list`, the first in front. */
export function ListCover({ posterWidth, ...props }: ListCoverProps) {
  const [front, left, right] = findCoverTitles(props);
  return (
    <PosterStack
      content={front ? [left, front, right] : ListVideo}
      width={posterWidth}
    />
  );
}
