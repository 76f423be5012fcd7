export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  maximumDate?: Date;
  uses24HourClock: boolean;
  onChange: (value: Date) => void;
  /** Called when a picker that is a dialog closes. An inline picker never calls it. */
  onClose: () => void;
}
