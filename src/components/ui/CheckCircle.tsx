import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/theme';

import { CheckIcon } from './icons';

interface CheckCircleProps {
  isChecked: boolean;
}

export function CheckCircle({ isChecked }: CheckCircleProps): ReactElement {
  return (
    <View aria-hidden style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <CheckIcon size={16} color={colors.textInverse} strokeWidth={3} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
});
