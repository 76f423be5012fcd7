import { usePathname } from 'expo-router';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { recordWeight, type RecordWeightResult } from '@/services/weight/recordWeight';
import { closeSheet } from '@/stores/sheetStore';
import { setWeighInMessage } from '@/stores/weighInMessageStore';
import type { LocalDate } from '@/types/calendar';
import type { WeightUnit } from '@/types/profile';
import type { DatedWeight } from '@/types/weight';
import { triggerHaptic } from '@/utils/haptics';
import { navigateToTab } from '@/utils/navigation';
import { parseDecimal } from '@/utils/numbers';
import { convertFromKg, convertToKg, formatWeightValue } from '@/utils/units';

import { describeError, useServiceMutation } from './useServiceMutation';

export interface WeighInDefaults extends DatedWeight {
  /** Set when an existing entry is edited. */
  id?: number;
}

interface WeighInForm {
  weightText: string;
  date: LocalDate;
  errorMessage: string | undefined;
  confirmation: Extract<RecordWeightResult, { status: 'needsConfirmation' }> | null;
  isSaving: boolean;
  setWeightText: (weightText: string) => void;
  stepWeight: (change: number) => void;
  setDate: (date: LocalDate) => void;
  submitWeight: () => void;
  cancelConfirmation: () => void;
}

function showSavedWeight(result: RecordWeightResult, currentPath: string): void {
  if (result.status !== 'saved') return;
  triggerHaptic('success');
  setWeighInMessage(result.message);
  closeSheet();
  // Navigating renders every mounted tab again, also when the destination is already shown.
  if (currentPath !== '/progress') navigateToTab('/progress');
}

export function useWeighInForm(defaults: WeighInDefaults, units: WeightUnit): WeighInForm {
  const defaultText = formatWeightValue(defaults.weightKg, units);
  const { control } = useForm({ defaultValues: { weightText: defaultText, date: defaults.date } });
  const { value: weightText, onChange: changeWeightText } = useController({ control, name: 'weightText' }).field;
  const { value: date, onChange: setDate } = useController({ control, name: 'date' }).field;
  const currentPath = usePathname();
  const mutation = useServiceMutation(recordWeight, {
    onSuccess: (result) => showSavedWeight(result, currentPath),
    isErrorInline: true,
    isExclusive: true,
  });
  const confirmation = mutation.data?.status === 'needsConfirmation' ? mutation.data : null;

  function setWeightText(changedText: string): void {
    mutation.reset();
    changeWeightText(changedText);
  }

  function stepWeight(change: number): void {
    const typedWeight = parseDecimal(weightText);
    const weight = Number.isNaN(typedWeight) ? convertFromKg(defaults.weightKg, units) : typedWeight;
    triggerHaptic('selection');
    setWeightText(Math.max(0, weight + change).toFixed(1));
  }

  function submitWeight(): void {
    Keyboard.dismiss();
    // Unchanged text keeps the stored value, which is more precise than its display.
    const weightKg = weightText === defaultText ? defaults.weightKg : convertToKg(parseDecimal(weightText), units);
    mutation.mutate({ weightKg, date, entryId: defaults.id, isConfirmed: confirmation !== null });
  }

  return {
    weightText,
    date,
    errorMessage: mutation.error ? describeError(mutation.error) : undefined,
    confirmation,
    isSaving: mutation.isPending || mutation.data?.status === 'saved',
    setWeightText,
    stepWeight,
    setDate,
    submitWeight,
    cancelConfirmation: mutation.reset,
  };
}
