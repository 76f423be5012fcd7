import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Column } from '@/components/ui/Column';
import { ErrorText } from '@/components/ui/ErrorText';
import { NumberField } from '@/components/ui/NumberField';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { getHeightError } from '@/domain/validation';
import { useProfileField } from '@/hooks/useProfileField';
import type { ProfileAnswers } from '@/types/profile';
import { convertToCm, convertToFeetAndInches, INCHES_PER_FOOT } from '@/utils/units';

type HeightInputProps = ReturnType<typeof useProfileField<'heightCm'>>;

function MetricHeightInput({ value, setValue, registerInput, errorMessage }: HeightInputProps): ReactElement {
  return (
    <NumberField
      ref={registerInput}
      label="Height"
      suffix="cm"
      isInvalid={errorMessage !== undefined}
      initialText={Number.isNaN(value) ? '' : String(Number(value.toFixed(1)))}
      onChangeNumber={(heightCm) => setValue(heightCm)}
    />
  );
}

function ImperialHeightInput({ value, setValue, registerInput, errorMessage }: HeightInputProps): ReactElement {
  const isEmpty = Number.isNaN(value);
  const [height, setHeight] = useState(isEmpty ? { feet: NaN, inches: 0 } : convertToFeetAndInches(value));

  function handleChange(feet: number, inches: number): void {
    setHeight({ feet, inches });
    // "5.4" feet usually means 5 ft 4 in, so fractional feet are rejected and not converted.
    setValue(Number.isInteger(feet) && inches < INCHES_PER_FOOT ? convertToCm(feet, inches) : NaN);
  }

  return (
    <Row>
      <Column isFlexible>
        <NumberField
          ref={registerInput}
          label="Height, feet"
          suffix="ft"
          inputMode="numeric"
          isInvalid={errorMessage !== undefined}
          initialText={isEmpty ? '' : String(height.feet)}
          onChangeNumber={(feet) => handleChange(feet, height.inches)}
        />
      </Column>
      <Column isFlexible>
        <NumberField
          label="Height, inches"
          suffix="in"
          isInvalid={errorMessage !== undefined}
          initialText={isEmpty ? '' : String(height.inches)}
          onChangeNumber={(inches, text) => handleChange(height.feet, text.trim() === '' ? 0 : inches)}
        />
      </Column>
    </Row>
  );
}

export function HeightField(): ReactElement {
  const heightUnit = useWatch<ProfileAnswers, 'heightUnit'>({ name: 'heightUnit' });
  const field = useProfileField('heightCm', getHeightError);

  return (
    <Section title="Height">
      <ErrorText message={field.errorMessage} />
      {heightUnit === 'cm' ? <MetricHeightInput {...field} /> : <ImperialHeightInput {...field} />}
    </Section>
  );
}
