import type { ReactElement } from 'react';

import { HeightField } from '@/components/profile/HeightField';
import { UnitFields } from '@/components/profile/UnitFields';
import { WeightField } from '@/components/profile/WeightField';
import { getGoalError, getWeightError } from '@/domain/validation';

export function MeasurementFields(): ReactElement {
  return (
    <>
      <UnitFields />
      <HeightField />
      <WeightField
        name="startWeightKg"
        label="Current weight"
        getError={(answers) => getWeightError(answers.startWeightKg, answers.units)}
      />
      <WeightField
        name="goalWeightKg"
        label="Goal weight"
        getError={(answers) => getGoalError(answers, { currentWeightKg: answers.startWeightKg })}
      />
    </>
  );
}
