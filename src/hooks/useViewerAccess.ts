import { useMemo } from 'react';

import { buildViewerAccess } from '../domain/viewerContext';
import type { ViewerAccess } from '../types/catalogue';
import { useProfile } from './useProfile';
import { useToday } from './useToday';

export function useViewerAccess(): ViewerAccess {
  const profile = useProfile();
  const today = useToday();
  return useMemo(() => buildViewerAccess(profile, today), [profile, today]);
}
