import {
  CameraIcon,
  DumbbellIcon,
  MoonIcon,
  ScaleIcon,
  SparklesIcon,
  SunIcon,
  type LucideIcon,
} from '@/components/ui/icons';
import { colors } from '@/constants/theme';
import type { ReminderDestination } from '@/types/reminder';

export const DESTINATION_APPEARANCES: Record<ReminderDestination, { title: string; icon: LucideIcon; color: string }> =
  {
    today: { title: 'Today', icon: SunIcon, color: colors.primary },
    checkIn: { title: 'Check-in', icon: SparklesIcon, color: colors.primary },
    weighIn: { title: 'Weigh-in', icon: ScaleIcon, color: colors.strength },
    mealPhoto: { title: 'Meal photo', icon: CameraIcon, color: colors.meals },
    train: { title: 'Train', icon: DumbbellIcon, color: colors.strength },
    windDown: { title: 'Wind-down', icon: MoonIcon, color: colors.sleep },
  };
