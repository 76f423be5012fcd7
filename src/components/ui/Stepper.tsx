import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import type { Limit } from '@/constants/limits';
import { triggerHaptic } from '@/utils/haptics';
import { clampNumber } from '@/utils/numbers';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { MinusIcon, PlusIcon } from './icons';
import { Row } from './Row';

interface StepperProps {
  /** Completes the button labels "Decrease …" and "Increase …". */
  label: string;
  value: number;
  limit: Limit;
  step: number;
  suffix?: string;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, limit, step, suffix = '', onChange }: StepperProps): ReactElement {
  function handleStep(change: number): void {
    triggerHaptic('selection');
    const changedValue = clampNumber(value + change, limit.min, limit.max);
    AccessibilityInfo.announceForAccessibility(`${changedValue}${suffix}`);
    onChange(changedValue);
  }

  return (
    <Row gap="xs">
      <IconButton
        isRepeatable
        icon={MinusIcon}
        label={`Decrease ${label}`}
        isDisabled={value <= limit.min}
        onPress={() => handleStep(-step)}
      />
      <AppText variant="cardTitle" isCentered style={styles.value}>
        {`${value}${suffix}`}
      </AppText>
      <IconButton
        isRepeatable
        icon={PlusIcon}
        label={`Increase ${label}`}
        isDisabled={value >= limit.max}
        onPress={() => handleStep(step)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 66 },
});
