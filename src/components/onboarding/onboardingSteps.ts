import type { ComponentType } from 'react';

import { BodyPatternFields } from '@/components/profile/BodyPatternFields';
import { CycleFields } from '@/components/profile/CycleFields';
import { DisclaimerList } from '@/components/profile/DisclaimerList';
import { EquipmentFields } from '@/components/profile/EquipmentFields';
import { SleepScheduleFields } from '@/components/profile/SleepScheduleFields';
import { TrainingDayFields } from '@/components/profile/TrainingDayFields';
import type { ProfileAnswers } from '@/types/profile';

import { MeasurementFields } from './MeasurementFields';
import { PlanSummary } from './PlanSummary';

interface OnboardingStep {
  title: string;
  subtitle: string;
  Fields: ComponentType;
  submitLabel?: string;
  /** Makes the step optional. Skipping it stores these values. */
  skippedValues?: Partial<ProfileAnswers>;
}

export const ONBOARDING_STEPS: readonly OnboardingStep[] = [
  {
    title: 'Before we begin',
    subtitle: 'Evenday is wellness support, not medical care.',
    Fields: DisclaimerList,
    submitLabel: 'I understand and agree',
  },
  { title: 'Where are you starting?', subtitle: 'These numbers stay on this phone.', Fields: MeasurementFields },
  {
    title: 'When do you wake and sleep?',
    subtitle: 'Your plan follows your hours, night shifts included.',
    Fields: SleepScheduleFields,
  },
  {
    title: 'How often can you train?',
    subtitle: 'Short strength sessions. Choose what fits a busy week, rather than a perfect one.',
    Fields: TrainingDayFields,
  },
  { title: 'What can you train with?', subtitle: 'Sessions use only what you choose here.', Fields: EquipmentFields },
  {
    title: 'Plan around your cycle?',
    subtitle: 'Optional. Period days get gentler, and water weight gets explained.',
    Fields: CycleFields,
    skippedValues: { cycleEnabled: false, lastPeriodStart: null, cycleLengthDays: null },
  },
  {
    title: 'Do any of these sound like you?',
    subtitle: 'Optional. Each one changes what Evenday suggests.',
    Fields: BodyPatternFields,
    skippedValues: { bodyPatterns: [] },
  },
  {
    title: 'Your plan is ready',
    subtitle: 'You can change any of it in Settings.',
    Fields: PlanSummary,
    submitLabel: 'Start my plan',
  },
];
