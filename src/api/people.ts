import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useViewerAccess } from '../store/profile/useViewerAccess';
import { useServices } from '../store/session/useServices';
import type { PersonDetails } from '../types/catalogue';

export function usePerson(name: string): UseQueryResult<PersonDetails> {
  const { catalogue } = useServices();
  const { region } = useViewerAccess();
  return useQuery({
    queryKey: ['person', name, region],
    meta: { sources: ['catalogue'] },
    queryFn: () => catalogue.getPerson(name, region),
  });
}
