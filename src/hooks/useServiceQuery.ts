import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';

import { useServices } from '@/contexts/ServicesContext';
import type { Services } from '@/services/interfaces';

export interface ServiceQueryOptions {
  /** Set by a caller outside any screen, so that it does not make the query count as visible. */
  isBackground?: boolean;
}

/** Returns the result of load, or undefined until it first resolves. A failed first load reaches the error boundary. */
export function useServiceQuery<Result>(
  queryKey: QueryKey,
  load: (services: Services) => Promise<Result>,
  { isBackground }: ServiceQueryOptions = {},
): Result | undefined {
  const services = useServices();
  const navigation = useNavigation();
  const meta = { isVisible: () => !isBackground && navigation.isFocused() };
  return useQuery({ queryKey, queryFn: () => load(services), placeholderData: keepPreviousData, meta }).data;
}
