import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { fonts } from '@/constants/theme';
import { parseDecimal } from '@/utils/numbers';

import { TextField, type TextFieldProps } from './TextField';

interface NumberFieldProps extends TextFieldProps {
  initialText: string;
  /** Receives NaN for text that is not a number. */
  onChangeNumber: (value: number, text: string) => void;
}

/** Keeps the text as typed, and reports its numeric value. Change its key to reset the text. */
export function NumberField({ initialText, onChangeNumber, ...fieldProps }: NumberFieldProps): ReactElement {
  const [text, setText] = useState(initialText);

  function handleChangeText(changedText: string): void {
    setText(changedText);
    onChangeNumber(parseDecimal(changedText), changedText);
  }

  return (
    <TextField inputMode="decimal" value={text} onChangeText={handleChangeText} style={styles.input} {...fieldProps} />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fonts.bold, fontSize: 20 },
});
