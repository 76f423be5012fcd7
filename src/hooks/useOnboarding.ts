import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { BackHandler } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { getDefaultTrainingWeekdays } from '@/domain/training/weekSchedule';
import { completeOnboarding } from '@/services/profile/completeOnboarding';
import type { LocaleSettings } from '@/types/preferences';
import type { ProfileAnswers } from '@/types/profile';

import { useServiceMutation } from './useServiceMutation';

const DEFAULT_TRAINING_DAYS_PER_WEEK = 2;

interface Onboarding {
  form: UseFormReturn<ProfileAnswers>;
  stepIndex: number;
  isSaving: boolean;
  submitStep: () => void;
  skipStep: (skippedValues: Partial<ProfileAnswers>) => void;
  showPreviousStep: () => void;
}

/** NaN is the value of a number field that is empty or holds no number. */
function createDefaultValues({ usesImperialUnits }: LocaleSettings): ProfileAnswers {
  return {
    units: usesImperialUnits ? 'lb' : 'kg',
    heightUnit: usesImperialUnits ? 'ft' : 'cm',
    heightCm: NaN,
    startWeightKg: NaN,
    goalWeightKg: NaN,
    wakeTime: '07:00',
    bedTime: '22:30',
    trainingWeekdays: getDefaultTrainingWeekdays(DEFAULT_TRAINING_DAYS_PER_WEEK),
    equipment: [],
    floorWork: true,
    cycleEnabled: false,
    lastPeriodStart: null,
    cycleLengthDays: null,
    bodyPatterns: [],
  };
}

/** Holds the answers of all steps in one form, which is saved after the last step. */
export function useOnboarding(stepCount: number): Onboarding {
  const { locale } = useServices();
  const form = useForm({ defaultValues: createDefaultValues(locale) });
  const [stepIndex, setStepIndex] = useState(0);
  const { mutate: saveAnswers, isPending } = useServiceMutation(completeOnboarding);

  function showStep(nextStepIndex: number, changedValues: Partial<ProfileAnswers> = {}): void {
    // Resetting keeps the values and drops this step's validation rules and errors.
    form.reset({ ...form.getValues(), ...changedValues });
    setStepIndex(nextStepIndex);
  }

  function showPreviousStep(): void {
    if (stepIndex === 0) router.dismissTo('/onboarding');
    else showStep(stepIndex - 1);
  }

  const handleBackButton = useEffectEvent(showPreviousStep);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackButton();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return {
    form,
    stepIndex,
    isSaving: isPending,
    submitStep: form.handleSubmit((answers) =>
      stepIndex === stepCount - 1 ? saveAnswers(answers) : showStep(stepIndex + 1),
    ),
    skipStep: (skippedValues) => showStep(stepIndex + 1, skippedValues),
    showPreviousStep,
  };
}
