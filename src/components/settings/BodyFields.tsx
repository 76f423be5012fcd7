import type { ReactElement } from 'react';

import { HeightField } from '@/components/profile/HeightField';
import { UnitFields } from '@/components/profile/UnitFields';
import { WeightField } from '@/components/profile/WeightField';
import { AppText } from '@/components/ui/AppText';
import { getWeightError } from '@/domain/validation';

export function BodyFields(): ReactElement {
  return (
    <>
      <UnitFields />
      <HeightField />
      <WeightField
        name="startWeightKg"
        label="Starting weight"
        getError={(answers) => getWeightError(answers.startWeightKg, answers.units)}
      />
      <AppText variant="caption">Your path is measured from this weight. Your weigh-ins stay as they are.</AppText>
    </>
  );
}
