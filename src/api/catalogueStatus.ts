import { useQuery } from '@tanstack/react-query';

import { getPersistedOptions } from '../store/session/queryClient';
import { useServices } from '../store/session/useServices';

export function useIsSampleCatalogue(): boolean {
  const { catalogue } = useServices();
  const { data } = useQuery({
    ...getPersistedOptions('catalogue'),
    queryKey: ['is-sample-catalogue'],
    queryFn: () => catalogue.isSampleCatalogue(),
  });
  return data ?? false;
}
