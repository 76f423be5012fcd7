import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii, sizes } from '@/constants/theme';

import type { LucideIcon } from './icons';

export interface IconTileProps {
  icon: LucideIcon;
  color?: string;
}

export const IconTile = memo(function IconTile({ icon: Icon, color = colors.primary }: IconTileProps): ReactElement {
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: applyOpacity(color) }]}>
      <Icon size={20} color={color} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
