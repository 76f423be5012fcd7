import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { colors } from '@/constants/theme';

import { FieldLabel, type FieldLabelProps } from './FieldLabel';

interface RatingFieldProps extends FieldLabelProps {
  /** The words for ratings 1 to 5. */
  ratingNames: readonly string[];
  value: number;
  onChange: (value: number) => void;
}

export function RatingField({ ratingNames, value, onChange, ...labelProps }: RatingFieldProps): ReactElement {
  const options = ratingNames.map((ratingName, index) => ({
    value: index + 1,
    label: String(index + 1),
    description: `${labelProps.label} ${index + 1}, ${ratingName}`,
  }));

  return (
    <Column gap="sm">
      <Row gap="xs" isSpread isWrapping>
        <FieldLabel {...labelProps} />
        <AppText variant="caption" color={colors.primary}>
          {ratingNames[value - 1]}
        </AppText>
      </Row>
      <SegmentedControl label={labelProps.label} options={options} value={value} onChange={onChange} />
    </Column>
  );
}
