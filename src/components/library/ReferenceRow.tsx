import type { ReactElement } from 'react';

import { getTitleKey } from '../../domain/library/titleReference';
import type { ListTitles } from '../../hooks/useListTitles';
import type { Title } from '../../types/catalogue';
import type { TitleReference } from '../../types/records';
import { AbsentTitleRow } from './AbsentTitleRow';

interface ReferenceRowProps {
  reference: TitleReference;
  titles: ListTitles;
  posterWidth: number;
  onRemove: (titleKey: string) => void;
  renderTitle: (title: Title) => ReactElement;
}

/** Calls `renderTitle` when `titles` holds the title of `reference`, else shows `AbsentTitleRow`. */
export function ReferenceRow({
  reference,
  titles,
  posterWidth,
  onRemove,
  renderTitle,
}: ReferenceRowProps) {
  const titleKey = getTitleKey(reference);
  const title = titles.findTitle(titleKey);

  return title ? (
    renderTitle(title)
  ) : (
    <AbsentTitleRow
      title={reference}
      absence={titles.absence ?? 'loading'}
      posterWidth={posterWidth}
      onRemove={() => onRemove(titleKey)}
    />
  );
}
