import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, typography } from '@/constants/theme';

type TextVariant = keyof typeof typography;

const DEFAULT_MAX_FONT_SCALE = 2;

// Large text scales less, as the systems' own styles do, and five tab labels share one row.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.2, title: 1.3, cardTitle: 1.4, tab: 1.2 };

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  isCentered?: boolean;
  /** Gives digits equal widths, for a value that changes in place. */
  isTabular?: boolean;
}

function getDefaultColor(variant: TextVariant): string {
  return variant === 'body' || variant === 'caption' || variant === 'label' ? colors.textSecondary : colors.text;
}

export function AppText({
  variant = 'body',
  color = getDefaultColor(variant),
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        variantStyles[variant],
        styles.text,
        { color },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
