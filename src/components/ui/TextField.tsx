import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, fonts, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { surfaceStyles } from './surfaceStyles';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  suffix?: string;
  isInvalid?: boolean;
}

export function TextField({ label, suffix, isInvalid, style, ...inputProps }: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[surfaceStyles.control, styles.field, isFocused && styles.focused, isInvalid && styles.invalid]}>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        returnKeyType="done"
        maxFontSizeMultiplier={1.6}
        placeholderTextColor={colors.outline}
        selectionColor={colors.primaryDeep}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, style]}
        {...inputProps}
      />
      {suffix !== undefined && <AppText style={styles.suffix}>{suffix}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.lg },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  suffix: { flexShrink: 0 },
});
