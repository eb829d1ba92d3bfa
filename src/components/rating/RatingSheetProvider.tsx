import { useCallback, useState, type ReactNode } from 'react';

import { RatingSheetContext } from '../../hooks/useRatingSheet';
import type { Title } from '../../types/catalogue';
import { RatingSheet } from './RatingSheet';

interface RatingRequest {
  title: Title;
  /** Differs for each opening, so that the form starts afresh. */
  key: number;
}

/** Hosts the one rating sheet that `useRatingSheet` opens. */
export function RatingSheetProvider({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<RatingRequest>();
  const [visible, setVisible] = useState(false);
  const openRatingSheet = useCallback((title: Title) => {
    setRequest(previous => ({ title, key: (previous?.key ?? 0) + 1 }));
    setVisible(true);
  }, []);

  return (
    <RatingSheetContext value={openRatingSheet}>
      {children}
      {request && (
        <RatingSheet
          key={request.key}
          title={request.title}
          visible={visible}
          onClose={() => setVisible(false)}
        />
      )}
    </RatingSheetContext>
  );
}
