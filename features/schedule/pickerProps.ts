export interface PickerProps {
  label: string;
  /** A date is `YYYY-MM-DD`, from today on, and a time is `HH:mm`. */
  mode: 'date' | 'time';
  value: string;
  /** In a browser, what is typed may be unfinished (empty) or in the past. */
  onChange: (value: string) => void;
}
