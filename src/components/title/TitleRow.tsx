import { useOpenTitle } from '../../hooks/useOpenTitle';
import { usePlayableOffer } from '../../hooks/usePlayableOffer';
import type { Title } from '../../types/catalogue';
import { describeTitle } from '../../utils/formatTitle';
import { PlatformLine } from './PlatformLine';
import { Poster } from './Poster';
import { PosterRow, type PosterRowProps } from './PosterRow';
import { TitleMeta } from './TitleMeta';

interface TitleRowProps extends Omit<
  PosterRowProps,
  'poster' | 'name' | 'onPress'
> {
  title: Title;
  posterWidth?: number;
  /** Defaults to opening Title detail. */
  onPress?: () => void;
}

/** Without `children`, the metadata and platform lines follow the name. */
export function TitleRow({
  title,
  posterWidth = 54,
  onPress,
  children,
  ...rowProps
}: TitleRowProps) {
  const openTitle = useOpenTitle();
  const { platform } = usePlayableOffer(title);

  return (
    <PosterRow
      accessibilityLabel={describeTitle(title, platform?.name)}
      {...rowProps}
      poster={<Poster title={title} width={posterWidth} />}
      name={title.name}
      onPress={onPress ?? (() => openTitle(title))}
    >
      {children ?? (
        <>
          <TitleMeta title={title} />
          <PlatformLine title={title} />
        </>
      )}
    </PosterRow>
  );
}
