import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { Services } from '@/services/interfaces';

/** Returns the result of load, or undefined until it first resolves. A failed first load reaches the error boundary. */
export function useServiceQuery<Result>(
  queryKey: QueryKey,
  load: (services: Services) => Promise<Result>,
): Result | undefined {
  const services = useServices();
  return useQuery({ queryKey, queryFn: () => load(services), placeholderData: keepPreviousData }).data;
}
