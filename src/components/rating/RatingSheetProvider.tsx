import { useMemo, useState, type ReactNode } from 'react';

import {
  RatingSheetContext,
  type RatingSheetControl,
} from '../../hooks/useRatingSheet';
import { RatingSheet, type RatingSubject } from './RatingSheet';

interface RatingRequest {
  subject: RatingSubject;
  /** Differs for each opening, so that the form starts afresh. */
  key: number;
}

/** Hosts the one rating sheet that `useRatingSheet` opens. */
export function RatingSheetProvider({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<RatingRequest>();
  const [visible, setVisible] = useState(false);
  const control = useMemo((): RatingSheetControl => {
    function openSheet(subject: RatingSubject): void {
      setRequest(previous => ({ subject, key: (previous?.key ?? 0) + 1 }));
      setVisible(true);
    }
    return {
      logViewing: title => openSheet({ title }),
      openViewing: viewing => openSheet({ title: viewing.title, viewing }),
    };
  }, []);

  return (
    <RatingSheetContext value={control}>
      {children}
      {request && (
        <RatingSheet
          key={request.key}
          subject={request.subject}
          visible={visible}
          onSelectViewing={control.openViewing}
          onClose={() => setVisible(false)}
        />
      )}
    </RatingSheetContext>
  );
}
