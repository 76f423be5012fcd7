import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '@/constants/theme';

import type { LucideIcon } from './icons';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** Makes it large and white, for the main control of a player. */
  isProminent?: boolean;
  isDisabled?: boolean;
  isRepeatable?: boolean;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon: Icon, label, onPress, isProminent, isDisabled, isRepeatable } = props;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      style={[styles.button, isProminent && styles.prominent]}
    >
      <Icon size={isProminent ? 24 : 20} color={isProminent ? colors.textInverse : colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  prominent: { width: 60, height: 60, backgroundColor: colors.text },
});
