import type { ComponentType } from 'react';

import { BodyPatternFields } from '@/components/profile/BodyPatternFields';
import { CycleFields } from '@/components/profile/CycleFields';
import { EquipmentFields } from '@/components/profile/EquipmentFields';
import {
  describeBodyPatterns,
  describeCycle,
  describeEquipment,
  describeSleepSchedule,
} from '@/components/profile/profileDescriptions';
import { SleepScheduleFields } from '@/components/profile/SleepScheduleFields';
import { TrainingDayFields } from '@/components/profile/TrainingDayFields';
import {
  CalendarIcon,
  DropletIcon,
  DumbbellIcon,
  FlagIcon,
  HeartIcon,
  MoonIcon,
  RulerIcon,
  type LucideIcon,
} from '@/components/ui/icons';
import { colors } from '@/constants/theme';
import type { LocaleSettings } from '@/types/preferences';
import type { Profile } from '@/types/profile';
import { formatWeekdays } from '@/utils/dateFormat';
import { formatHeight, formatWeight } from '@/utils/units';

import { BodyFields } from './BodyFields';
import { GoalFields } from './GoalFields';

/** A row of Settings and the editor that it opens. */
export interface ProfileSection {
  id: string;
  group: 'plan' | 'body';
  title: string;
  subtitle: string;
  icon: LucideIcon;
  color: string;
  Fields: ComponentType;
  describeValue: (profile: Profile, locale: LocaleSettings) => string;
}

export const PROFILE_SECTIONS: readonly ProfileSection[] = [
  {
    id: 'goal',
    group: 'plan',
    title: 'Goal',
    subtitle: 'Yours to change, whenever it stops fitting.',
    icon: FlagIcon,
    color: colors.primary,
    Fields: GoalFields,
    describeValue: ({ goalWeightKg, units }) => formatWeight(goalWeightKg, units),
  },
  {
    id: 'sleep',
    group: 'plan',
    title: 'Wake and bed times',
    subtitle: 'Your plan follows them, and so does a bedtime reminder at its default time.',
    icon: MoonIcon,
    color: colors.sleep,
    Fields: SleepScheduleFields,
    describeValue: describeSleepSchedule,
  },
  {
    id: 'training-days',
    group: 'plan',
    title: 'Training days',
    subtitle: 'Choose what fits a busy week, rather than a perfect one.',
    icon: CalendarIcon,
    color: colors.strength,
    Fields: TrainingDayFields,
    describeValue: ({ trainingWeekdays }) => formatWeekdays(trainingWeekdays),
  },
  {
    id: 'equipment',
    group: 'plan',
    title: 'Equipment and floor work',
    subtitle: 'Sessions use only what you choose here.',
    icon: DumbbellIcon,
    color: colors.strength,
    Fields: EquipmentFields,
    describeValue: describeEquipment,
  },
  {
    id: 'profile',
    group: 'body',
    title: 'Profile and units',
    subtitle: 'Changing units converts every figure, and loses nothing.',
    icon: RulerIcon,
    color: colors.meals,
    Fields: BodyFields,
    describeValue: ({ heightCm, heightUnit, units }) => `${formatHeight(heightCm, heightUnit)}, weights in ${units}`,
  },
  {
    id: 'cycle',
    group: 'body',
    title: 'Cycle context',
    subtitle: 'Period days get gentler, and water weight gets explained.',
    icon: DropletIcon,
    color: colors.cycle,
    Fields: CycleFields,
    describeValue: describeCycle,
  },
  {
    id: 'body-patterns',
    group: 'body',
    title: 'Body patterns',
    subtitle: 'Each one changes what Evenday suggests.',
    icon: HeartIcon,
    color: colors.cycle,
    Fields: BodyPatternFields,
    describeValue: describeBodyPatterns,
  },
];
