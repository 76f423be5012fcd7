import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, sizes } from '@/constants/theme';

import { AppText } from './AppText';
import type { LucideIcon } from './icons';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  color?: string;
  isExpanded?: boolean;
}

export function TextButton({
  label,
  onPress,
  icon: Icon,
  color = colors.textSecondary,
  isExpanded,
}: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} aria-expanded={isExpanded} onPress={() => onPress()} style={styles.button}>
      {Icon && <Icon size={16} color={color} />}
      <AppText variant="chip" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
