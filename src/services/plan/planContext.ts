import type { Access } from '@/domain/access';
import type { LocalDate } from '@/types/calendar';
import type { Plan } from '@/types/plan';
import type { LocaleSettings } from '@/types/preferences';
import type { Profile } from '@/types/profile';
import type { WeeklyReview } from '@/types/review';
import type { TrendPoint } from '@/types/weight';

/** The state that every plan-related use case starts from. `plan.currentDate` is the plan day. */
export interface PlanContext {
  now: Date;
  locale: LocaleSettings;
  profile: Profile;
  plan: Plan;
  access: Access;
  lastOpenDate: LocalDate | null;
  /** The most recent weigh-in days, oldest first. */
  points: TrendPoint[];
  /** The latest trend, or the start weight when every entry has been deleted. */
  trendKg: number;
  /** The review of the last opened week before this one, when it exists. */
  latestReview: WeeklyReview | null;
}
