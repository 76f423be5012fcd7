import { useServices } from '@/contexts/ServicesContext';
import type { LocalDate } from '@/types/calendar';
import { toLocalDate } from '@/utils/localDate';

/** Returns today's calendar date, which differs from the plan day between midnight and the middle of sleep. */
export function useCalendarDate(): LocalDate {
  return toLocalDate(useServices().clock.getNow());
}
