import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { loadProfile } from '@/services/profile/loadProfile';
import type { Profile } from '@/types/profile';

/** The first query of a launch. Its data is null before onboarding, and its error is a database that did not open. */
export function useProfileQuery(): UseQueryResult<Profile | null> {
  const services = useServices();
  return useQuery({ queryKey: ['profile'], queryFn: () => loadProfile(services), throwOnError: false });
}

export function useProfile(): Profile | undefined {
  return useProfileQuery().data ?? undefined;
}
