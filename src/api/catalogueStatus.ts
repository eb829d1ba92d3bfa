import { useQuery } from '@tanstack/react-query';

import { PERSISTED_QUERY_OPTIONS } from '../config/queryClient';
import { useServices } from '../hooks/useServices';

export function useIsSampleCatalogue(): boolean {
  const { catalogue } = useServices();
  const { data } = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['is-sample-catalogue'],
    queryFn: () => catalogue.isSampleCatalogue(),
  });
  return data ?? false;
}
