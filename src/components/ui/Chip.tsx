import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import type { LucideIcon } from './icons';

export interface ChipProps {
  label: string;
  icon?: LucideIcon;
  color?: string;
}

export function Chip({ label, icon: Icon, color = colors.primary }: ChipProps): ReactElement {
  return (
    <View style={[styles.chip, { backgroundColor: applyOpacity(color), borderColor: applyOpacity(color, 0.25) }]}>
      {Icon && <Icon size={14} color={color} />}
      <AppText variant="chip" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.card,
    borderWidth: 1,
  },
});
