import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import type { LucideIcon } from './icons';
import { Touchable } from './Touchable';

const BUTTON_COLORS = {
  primary: { backgroundColor: colors.primary, labelColor: colors.textInverse },
  light: { backgroundColor: colors.text, labelColor: colors.textInverse },
  secondary: { backgroundColor: colors.control, labelColor: colors.text },
  danger: { backgroundColor: applyOpacity(colors.danger), labelColor: colors.danger },
};

interface ButtonProps {
  label: string;
  /** A second, smaller line of the label. */
  note?: string;
  onPress: () => void;
  variant?: keyof typeof BUTTON_COLORS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isRepeatable?: boolean;
}

export function Button({
  label,
  note,
  onPress,
  variant = 'primary',
  icon: Icon,
  isCompact,
  isDisabled,
  isBusy,
  isRepeatable,
}: ButtonProps): ReactElement {
  const { backgroundColor, labelColor } = BUTTON_COLORS[isDisabled ? 'secondary' : variant];

  return (
    <Touchable
      aria-label={note === undefined ? label : `${label}. ${note}`}
      aria-busy={isBusy}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }]}
    >
      {variant === 'primary' && !isDisabled && (
        <LinearGradient colors={[colors.primary, colors.primaryDeep]} style={StyleSheet.absoluteFill} />
      )}
      <View style={[styles.content, isBusy && styles.hidden]}>
        {Icon && <Icon size={18} color={labelColor} strokeWidth={2.4} />}
        <AppText variant={isCompact ? 'row' : 'button'} color={labelColor} isCentered>
          {label}
        </AppText>
      </View>
      {note !== undefined && (
        <AppText variant="caption" color={labelColor} isCentered>
          {note}
        </AppText>
      )}
      {isBusy && <ActivityIndicator aria-hidden color={labelColor} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.hero,
    overflow: 'hidden',
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  hidden: { opacity: 0 },
});
