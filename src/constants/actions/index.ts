import type { DailyAction } from '@/types/action';

import { ACTIVE_WALK_ACTIONS } from './activeWalks';
import { CYCLE_COMFORT_ACTIONS } from './cycleComfort';
import { EASY_WALK_ACTIONS } from './easyWalks';
import { EATING_ENOUGH_ACTIONS } from './eatingEnough';
import { FIBRE_MEAL_ACTIONS } from './fibreMeals';
import { GUIDED_WIND_DOWN_ACTIONS } from './guidedWindDowns';
import { MEAL_ROUTINE_ACTIONS } from './mealRoutines';
import { PORTION_ACTIONS } from './portions';
import { PROTEIN_MEAL_ACTIONS } from './proteinMeals';
import { RESTART_ACTIONS } from './restart';
import { SCHEDULE_ACTIONS } from './schedules';
import { SLEEP_ROUTINE_ACTIONS } from './sleepRoutines';
import { SNACK_AND_DRINK_ACTIONS } from './snacksAndDrinks';
import { TRAVEL_ACTIONS } from './travel';
import { VEGETABLE_MEAL_ACTIONS } from './vegetableMeals';

export const DAILY_ACTIONS: readonly DailyAction[] = [
  ...PROTEIN_MEAL_ACTIONS,
  ...VEGETABLE_MEAL_ACTIONS,
  ...FIBRE_MEAL_ACTIONS,
  ...PORTION_ACTIONS,
  ...SNACK_AND_DRINK_ACTIONS,
  ...MEAL_ROUTINE_ACTIONS,
  ...EATING_ENOUGH_ACTIONS,
  ...EASY_WALK_ACTIONS,
  ...ACTIVE_WALK_ACTIONS,
  ...GUIDED_WIND_DOWN_ACTIONS,
  ...SLEEP_ROUTINE_ACTIONS,
  ...CYCLE_COMFORT_ACTIONS,
  ...TRAVEL_ACTIONS,
  ...SCHEDULE_ACTIONS,
  ...RESTART_ACTIONS,
];
