import type { CheckIn } from './checkIn';
import type { Completion, PriorityChoice, StoredDayPlan } from './dayPlan';
import type { MealAnalysis } from './meal';
import type { Plan, StageChange } from './plan';
import type { Preferences } from './preferences';
import type { Profile } from './profile';
import type { Reminder } from './reminder';
import type { WeeklyReview } from './review';
import type { WeightEntry } from './weight';
import type { WorkoutLog } from './workout';

/** Everything that moves to a new phone. It leaves out what is derived or belongs to one device or store account. */
export interface UserData {
  profile: Profile;
  plan: Plan;
  preferences: Preferences;
  stageChanges: StageChange[];
  dayPlans: StoredDayPlan[];
  completions: Completion[];
  priorityChoices: PriorityChoice[];
  checkIns: CheckIn[];
  weightEntries: WeightEntry[];
  weeklyReviews: WeeklyReview[];
  workoutLogs: WorkoutLog[];
  reminders: Omit<Reminder, 'notificationIds'>[];
  mealAnalyses: Omit<MealAnalysis, 'photoUri'>[];
}
