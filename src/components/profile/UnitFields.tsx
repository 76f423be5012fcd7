import type { ReactElement } from 'react';

import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import { useProfileField } from '@/hooks/useProfileField';
import type { HeightUnit, WeightUnit } from '@/types/profile';

const HEIGHT_UNIT_OPTIONS: SegmentOption<HeightUnit>[] = [
  { value: 'cm', label: 'cm', description: 'Centimetres' },
  { value: 'ft', label: 'ft, in', description: 'Feet and inches' },
];

const WEIGHT_UNIT_OPTIONS: SegmentOption<WeightUnit>[] = [
  { value: 'kg', label: 'kg', description: 'Kilograms' },
  { value: 'lb', label: 'lb', description: 'Pounds' },
];

export function UnitFields(): ReactElement {
  const heightUnit = useProfileField('heightUnit');
  const units = useProfileField('units');

  return (
    <Row gap="xl">
      <Column isFlexible>
        <SegmentedControl
          label="Height unit"
          options={HEIGHT_UNIT_OPTIONS}
          value={heightUnit.value}
          onChange={heightUnit.setValue}
        />
      </Column>
      <Column isFlexible>
        <SegmentedControl
          label="Weight unit"
          options={WEIGHT_UNIT_OPTIONS}
          value={units.value}
          onChange={units.setValue}
        />
      </Column>
    </Row>
  );
}
