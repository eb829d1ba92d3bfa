import type { StyleProp, ViewStyle } from 'react-native';

import { useImageSource } from '../../hooks/useImageSource';
import type { Title } from '../../types/catalogue';
import { Image } from '../common/Image';
import { PosterFallback } from './PosterFallback';
import { PosterFrame } from './PosterFrame';

interface PosterProps {
  title: Title;
  width: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** The title's poster, or `PosterFallback` when it is absent or fails to load. */
export function Poster({ title, ...frameProps }: PosterProps) {
  const { source, markSourceFailed } = useImageSource([title.posterUrl]);

  return (
    <PosterFrame {...frameProps}>
      {source === undefined ? (
        <PosterFallback title={title} width={frameProps.width} />
      ) : (
        <Image key={source} source={source} onError={markSourceFailed} />
      )}
    </PosterFrame>
  );
}
