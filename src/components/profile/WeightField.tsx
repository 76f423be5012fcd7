import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { ErrorText } from '@/components/ui/ErrorText';
import { NumberField } from '@/components/ui/NumberField';
import { Section } from '@/components/ui/Section';
import { useProfileField, type ProfileValidator } from '@/hooks/useProfileField';
import type { ProfileAnswers } from '@/types/profile';
import { convertToKg, formatWeightValue } from '@/utils/units';

interface WeightFieldProps {
  name: 'startWeightKg' | 'goalWeightKg';
  label: string;
  getError: ProfileValidator;
}

export function WeightField({ name, label, getError }: WeightFieldProps): ReactElement {
  const units = useWatch<ProfileAnswers, 'units'>({ name: 'units' });
  const { value: weightKg, setValue, registerInput, errorMessage } = useProfileField(name, getError);

  return (
    <Section title={label}>
      {/* Above the input, where neither the keyboard nor the footer can cover it. */}
      <ErrorText message={errorMessage} />
      <NumberField
        key={units}
        ref={registerInput}
        label={label}
        suffix={units}
        isInvalid={errorMessage !== undefined}
        initialText={Number.isNaN(weightKg) ? '' : formatWeightValue(weightKg, units)}
        onChangeNumber={(weight) => setValue(convertToKg(weight, units))}
      />
    </Section>
  );
}
