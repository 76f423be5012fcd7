import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { triggerHaptic } from '@/utils/haptics';

import { AppText } from './AppText';
import { surfaceStyles } from './surfaceStyles';
import { Touchable } from './Touchable';

const MIN_WIDTH_FOR_EQUAL_SEGMENTS = 375;

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** Read by screen readers in place of label. */
  description?: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isCompact?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isCompact,
}: SegmentedControlProps<Value>): ReactElement {
  // In a narrow layout each segment takes the width of its label, and the row can wrap.
  const isNarrow = useIsNarrowLayout(MIN_WIDTH_FOR_EQUAL_SEGMENTS);

  function handleSelect(selectedValue: Value): void {
    triggerHaptic('selection');
    onChange(selectedValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.description ?? option.label}
            aria-checked={isSelected}
            onPress={() => handleSelect(option.value)}
            style={[
              surfaceStyles.control,
              styles.segment,
              isCompact && styles.compact,
              !isNarrow && styles.equalWidth,
              isSelected && surfaceStyles.selected,
            ]}
          >
            <AppText
              variant={isCompact ? 'chip' : 'control'}
              color={isSelected ? colors.primaryLight : colors.textOnHero}
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  equalWidth: { flexBasis: 0 },
  compact: { borderRadius: radii.pill, paddingHorizontal: spacing.xs },
});
