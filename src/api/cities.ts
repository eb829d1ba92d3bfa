import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { indexCities, searchCities } from '../domain/profile/citySearch';
import { useServices } from '../store/session/useServices';
import type { City } from '../types/city';

export interface CitySearch {
  text: string;
  setText: (text: string) => void;
  isSearching: boolean;
  /** `undefined` until the bundled list has loaded. */
  cities: City[] | undefined;
  isError: boolean;
  refetch: () => void;
}

/** Searches the bundled list, so `text` never leaves the phone. */
export function useCitySearch(region: string): CitySearch {
  const [text, setText] = useState('');
  const services = useServices();
  const {
    data: index,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['cities'],
    queryFn: async () => indexCities(await services.cities.loadCities()),
    staleTime: Infinity,
    structuralSharing: false,
  });
  const cities = useMemo(
    () => index && searchCities(index, text, region),
    [index, text, region],
  );
  return {
    text,
    setText,
    isSearching: text.trim() !== '',
    cities,
    isError,
    refetch,
  };
}
