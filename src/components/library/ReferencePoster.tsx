import { useCachedTitle } from '../../api/titles';
import { getTitleKey } from '../../domain/library/titleReference';
import type { TitleReference } from '../../types/records';
import { Poster } from '../title/Poster';
import { PosterFallback } from '../title/PosterFallback';
import { PosterFrame } from '../title/PosterFrame';

interface ReferencePosterProps {
  title: TitleReference;
  width: number;
}

/** The poster of a library title, which needs neither the cache nor the catalogue. */
export function ReferencePoster({ title, width }: ReferencePosterProps) {
  const cachedTitle = useCachedTitle(title.id ?? undefined);

  return cachedTitle ? (
    <Poster title={cachedTitle} width={width} />
  ) : (
    <PosterFrame width={width}>
      {title.id === null && (
        <PosterFallback
          title={{ ...title, id: getTitleKey(title) }}
          label="Imported"
          width={width}
        />
      )}
      {title.id !== null && title.name !== '' && (
        <PosterFallback title={{ ...title, id: title.id }} width={width} />
      )}
    </PosterFrame>
  );
}
