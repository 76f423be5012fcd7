import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
  isCentered?: boolean;
}

export function Column({ gap, isFlexible, isCentered, style, ...viewProps }: ColumnProps): ReactElement {
  return (
    <View
      style={[gap && { gap: spacing[gap] }, isFlexible && styles.flexible, isCentered && styles.centered, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
