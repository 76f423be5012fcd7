import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../interfaces/dateTimePicker';

// The library's Android component reopens its dialog whenever a callback prop changes, so it is opened once here.
function DialogPicker({ mode, value, maximumDate, uses24HourClock, onChange, onClose }: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      is24Hour: uses24HourClock,
      onDismiss: onClose,
      onValueChange: (_event, selectedValue) => {
        onClose();
        onChange(selectedValue);
      },
    }),
  );

  useEffect(() => openDialog(), []);
  return null;
}

function InlinePicker({ mode, label, value, maximumDate, onChange }: DateTimePickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      aria-label={label}
      mode={mode}
      display="spinner"
      themeVariant="dark"
      value={value}
      maximumDate={maximumDate}
      onValueChange={(_event, selectedValue) => onChange(selectedValue)}
      style={styles.picker}
    />
  );
}

export const SystemDateTimePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
