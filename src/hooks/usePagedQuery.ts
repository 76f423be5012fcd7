import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';

import { useServices } from '@/contexts/ServicesContext';
import type { Services } from '@/services/interfaces';
import { PAGE_ROW_COUNT } from '@/services/pagination';

export interface PagedRows<Row> {
  /** Undefined until the first page has loaded. */
  rows: Row[] | undefined;
  loadNextPage: () => void;
}

export function usePagedQuery<Row>(
  queryKey: QueryKey,
  loadPage: (services: Services, rowOffset: number) => Promise<Row[]>,
): PagedRows<Row> {
  const services = useServices();
  const navigation = useNavigation();
  const { data: rows, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(services, pageParam),
    initialPageParam: 0,
    meta: { isVisible: () => navigation.isFocused() },
    getNextPageParam: (lastPage, pages) => (lastPage.length === PAGE_ROW_COUNT ? pages.length * PAGE_ROW_COUNT : null),
    select: (data) => data.pages.flat(),
  });
  return { rows, loadNextPage: () => void fetchNextPage({ cancelRefetch: false }) };
}
